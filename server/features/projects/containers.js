import { forbidden } from '../../platform/errors.js';

/** Topics, tasks and files live in a project or in an extranet space. */
const RECORD_TYPES = { project: 'project', extranet: 'space' };

/** The container's row, with its `audience`, `name` and `statusSetId`. A 404 if the viewer is not in it. */
export const findContainer = (scope, containerType, containerId) => scope.row(RECORD_TYPES[containerType], containerId);

/** The same, for a write: an archived container is read-only. */
export async function findOpenContainer(tx, containerType, containerId) {
    const container = await findContainer(tx, containerType, containerId);
    if (container.archived) throw forbidden(`${container.name} is archived, so it cannot be changed`);
    return container;
}

const tellRecordTypes =
    (hook) =>
    async (tx, ...about) => {
        for (const type of tx.services.records.types) await type[hook]?.(tx, ...about);
    };

/** For record types that show their container's name, or whether it is archived. */
export const containerChanged = tellRecordTypes('containerChanged');

/** Each record type removes what it kept in the container. */
export const containerDeleted = tellRecordTypes('containerDeleted');

/**
 * `peopleLeft(tx, memberIds, container)`: each record type stops waiting on those who have just left the
 * container or, without one, the workspace.
 */
export const peopleLeft = tellRecordTypes('peopleLeft');
