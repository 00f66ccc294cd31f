import { can } from '@tcb/domain/access';
import { mayViewFiles, nameKeyOf } from '@tcb/domain/files';
import { findContainer } from '../projects/containers.js';
import { findPlace } from './finding.js';

const ORDERS = {
    name: { by: 'nameKey' },
    newest: { by: 'updatedAt', direction: 'desc' },
    largest: { by: 'sizeBytes', direction: 'desc', kind: 'number' },
};

/** Leaves nothing of a query to staff whose level may not view files. */
export const ifViewable = (query, viewer) =>
    query.$if(!mayViewFiles(viewer), (all) => all.where((eb) => eb.lit(false)));

async function inContainer(scope, files, { containerType, containerId, folderId, name }) {
    const container = await findContainer(scope, containerType, containerId);
    const placeId = folderId && (await findPlace(scope, container, folderId === 'top' ? null : folderId));
    const listed = ifViewable(files, scope.viewer)
        .where(placeId ? 'placeId' : 'containerId', '=', placeId ?? containerId)
        .where('state', '=', 'listed');
    // Apart from the sorting, or SQLite would walk the whole folder in that order.
    return name ? files.where('id', 'in', listed.select('id').where('nameKey', '=', nameKeyOf(name))) : listed;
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

const PARENTS_BY_RESOURCE = {
    topic: ['topic', 'comment', 'statusChange'],
    task: ['task', 'taskReport', 'progressUpdate', 'statusChange'],
    form: ['formSubmission'],
};

/** Leaves out attachments whose parent is hidden inside a visible audience, so that pages come full. */
const parentInSight = (viewer) => (eb) => {
    const mayView = (resource) =>
        viewer.isGuest ? !(viewer.isPreview && resource === 'form') : can(viewer, 'view', resource);
    const hidden = Object.entries(PARENTS_BY_RESOURCE).flatMap(([resource, types]) => (mayView(resource) ? [] : types));
    const submission = eb
        .selectFrom('formSubmissions')
        .select('formSubmissions.id')
        .whereRef('formSubmissions.id', '=', 'files.parentId')
        .where((row) =>
            row.or([row('submitterId', '=', viewer.id), row('approverLevel', '<=', viewer.isGuest ? 0 : viewer.level)]),
        );
    const isAllowed = eb.or([eb('parentType', '!=', 'formSubmission'), eb.exists(submission)]);
    return eb.or([eb('parentType', 'is', null), eb.and([eb('parentType', 'not in', hidden), isAllowed])]);
};

/** Staff see much of the workspace, so its index fills their page soonest. A guest's few audiences have their own. */
const inSight = ({ viewer, audiences }, files, kind) =>
    files
        .where('audience', 'in', audiences)
        .$if(!(viewer.isGuest && kind), (all) => all.where('workspaceId', '=', viewer.workspaceId));

async function anywhere(scope, files, { projectId, kind }) {
    const within = projectId
        ? files.where('audience', '=', (await scope.row('project', projectId)).audience)
        : inSight(scope, files, kind);
    const sourceInSight = ({ selectFrom }) =>
        selectFrom('files as source')
            .select('source.id')
            .whereRef('source.id', '=', 'files.sourceId')
            .where('source.audience', 'in', scope.audiences);
    return within
        .where(parentInSight(scope.viewer))
        .where('state', 'not in', ['upload', 'binned', 'withdrawn', ...(mayViewFiles(scope.viewer) ? [] : ['listed'])])
        .where((eb) => eb.or([eb('sourceId', 'is', null), eb.not(eb.exists(sourceInSight))]));
}

/** Staff see a container's whole bin, and guests what they put there themselves. */
export async function listBin(scope, { query }) {
    const { viewer } = scope;
    const container = await findContainer(scope, query.containerType, query.containerId);
    const binned = ifViewable(scope.db.selectFrom('files'), viewer)
        .where('containerId', '=', container.id)
        .where('state', '=', 'binned')
        .$if(viewer.isGuest, (all) => all.where('deletedBy', '=', viewer.id));
    return scope.page('file', binned, query, { by: 'deletedAt', direction: 'desc' });
}

export async function listFiles(scope, { query }) {
    const files = scope.db
        .selectFrom('files')
        .$if(Boolean(query.kind), (all) => all.where('hasThumbnail', '=', query.kind === 'image'));
    if (query.containerId) return scope.page('file', await inContainer(scope, files, query), query, ORDERS[query.sort]);
    const gathered = await (query.threadId ? inThread : anywhere)(scope, files, query);
    return scope.page('file', gathered, query, { by: 'createdAt', direction: 'desc' });
}
