import { membersOfAudiences } from '../../platform/audiences.js';
import { pageOfIds } from '../../platform/database/paging.js';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';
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

/** For admins: only the `fields` of the projects or the spaces that they are not in, newest first. */
export const joinableIn = (table, fields) =>
    async function listJoinable({ db, viewer, audiences }, { query }) {
        const others = db
            .selectFrom(table)
            .where('workspaceId', '=', viewer.workspaceId)
            .where('audience', 'not in', audiences);
        const { ids, next } = await pageOfIds(others, query, { by: 'createdAt', direction: 'desc' });
        const withId = groupRows(await rowsById(db, table, ids), 'id');
        return { items: ids.flatMap(withId).map((row) => pick(row, fields)), next };
    };

const tellRecordTypes =
    (hook) =>
    async (tx, ...about) => {
        for (const type of tx.services.records.types) await type[hook]?.(tx, ...about);
    };

/** When more records than this change at once, it is quicker for devices to fetch afresh what they show. */
export const MOST_TOLD_ONE_BY_ONE = 200;

export const startAfresh = async (tx, audiences) =>
    tx.accessLost(audiences.flatMap(await membersOfAudiences(tx.db, audiences)));

async function holdsMany({ db }, { audience }) {
    const tallies = await db.selectFrom('statusTallies').select('count').where('audience', '=', audience).execute();
    return tallies.reduce((sum, { count }) => sum + count, 0) > MOST_TOLD_ONE_BY_ONE;
}

/**
 * After an edit. The hook `containerChanged` is for record types that show their container's name, or whether
 * it is archived, to the people in it. `archivingChanged` is for shares, which others may see.
 */
export async function containerChanged(tx, before, after) {
    if (after.archived !== before.archived) await tellRecordTypes('archivingChanged')(tx, after);
    else if (after.name === before.name) return;
    if (await holdsMany(tx, after)) await startAfresh(tx, [after.audience]);
    else await tellRecordTypes('containerChanged')(tx, after);
}

/** Each record type removes what it kept in the container. */
export const containerDeleted = tellRecordTypes('containerDeleted');

/**
 * `peopleLeft(tx, memberIds, container)`: each record type stops waiting on those who have just left the
 * container or, without one, the workspace.
 */
export const peopleLeft = tellRecordTypes('peopleLeft');
