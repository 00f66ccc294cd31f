import { can } from '@tcb/domain/access';
import { nameKeyOf } from '@tcb/domain/files';
import { findContainer } from '../projects/containers.js';

const ORDERS = {
    name: { by: 'nameKey' },
    newest: { by: 'updatedAt', direction: 'desc' },
    largest: { by: 'sizeBytes', direction: 'desc', kind: 'number' },
};

const mayViewFiles = (viewer) => viewer.isGuest || can(viewer, 'view', 'file');

async function inContainer(scope, files, { containerType, containerId, folderId, name }) {
    const { audience } = await findContainer(scope, containerType, containerId);
    const placeId = folderId === 'top' ? containerId : folderId;
    return files
        .where('state', 'in', mayViewFiles(scope.viewer) ? ['listed'] : [])
        .where('audience', '=', audience)
        .$if(Boolean(placeId), (all) => all.where('placeId', '=', placeId).where('state', '=', 'listed'))
        .$if(Boolean(name), (all) => all.where('nameKey', '=', nameKeyOf(name)));
}

async function inThread(scope, files, { threadId }) {
    const { audience } = await scope.row('thread', threadId);
    // A project's thread shares its audience with the project's topics and tasks.
    return files
        .where('audience', '=', audience)
        .where(({ exists, selectFrom }) =>
            exists(
                selectFrom('messages')
                    .select('messages.id')
                    .whereRef('messages.id', '=', 'files.parentId')
                    .where('messages.threadId', '=', threadId),
            ),
        );
}

async function anywhere(scope, files, { projectId }) {
    const within = projectId
        ? files.where('audience', '=', (await scope.row('project', projectId)).audience)
        : files.where('workspaceId', '=', scope.viewer.workspaceId).where('audience', 'in', scope.audiences);
    return within.where('state', 'in', mayViewFiles(scope.viewer) ? ['attachment', 'listed'] : ['attachment']);
}

export async function listFiles(scope, { query }) {
    const files = scope.db
        .selectFrom('files')
        .$if(Boolean(query.kind), (all) => all.where('hasThumbnail', '=', query.kind === 'image'));
    if (query.containerId) return scope.page('file', await inContainer(scope, files, query), query, ORDERS[query.sort]);
    const gathered = await (query.threadId ? inThread : anywhere)(scope, files, query);
    return scope.page('file', gathered, query, { by: 'createdAt', direction: 'desc' });
}
