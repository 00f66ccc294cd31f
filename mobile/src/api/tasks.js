import { idsOf } from './edits';
import { allQuery, listQuery, recordQuery } from './queries';

/** Fetched once and then kept in step by the feed, so that one edit never refetches a long list. */
const tasksWhere = (where, params) => ({ ...allQuery('task', '/tasks'), params: { ...params, limit: 200 }, where });

const containerField = (containerType, id) => ({ [containerType === 'project' ? 'projectId' : 'spaceId']: id });

export const tasksApi = {
    inContainer: (containerType, containerId) =>
        tasksWhere({ containerId }, containerField(containerType, containerId)),
    assignedTo: (assigneeId) => tasksWhere({ assigneeIds: assigneeId }, { assigneeId, current: true }),
    dueBetween: (dueFrom, dueTo) => listQuery('task', '/tasks', { dueFrom, dueTo, limit: 200 }),
    one: (id) => recordQuery('task', id, `/tasks/${encodeURIComponent(id)}`),

    /** `fields` has the starting `statusId`, so that the task can be shown and pressed while it is queued. */
    create: (id, containerType, container, { attachments, ...fields }) => ({
        method: 'POST',
        path: '/tasks',
        body: { id, ...containerField(containerType, container.id), ...fields, attachmentIds: idsOf(attachments) },
        type: 'task',
        id,
        kind: 'newTask',
        creates: true,
        needs: idsOf(attachments),
        patch: {
            attachments,
            containerType,
            containerId: container.id,
            containerName: container.name,
            statusSetId: container.statusSetId,
        },
    }),
    remove: (id) => ({ method: 'DELETE', path: `/tasks/${id}`, type: 'task', id }),
};
