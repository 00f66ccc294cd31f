import { allQuery, listQuery, recordQuery } from './queries';

export const progressApi = {
    sharedTasks: (spaceId) => ({
        ...allQuery('sharedTask', '/shared-tasks'),
        params: { spaceId, limit: 200 },
        where: { spaceId },
    }),
    sharedTask: (id) => recordQuery('sharedTask', id, `/shared-tasks/${encodeURIComponent(id)}`),

    /** `filter` names a `spaceId`, a `taskId` or a `sharedTaskId`. */
    reports: (filter) => listQuery('taskReport', '/reports', filter),
    sendReport: (share, { attachments, ...fields }) => ({
        method: 'POST',
        path: `/shared-tasks/${share.id}/reports`,
        body: { ...fields, attachmentIds: attachments.map(({ id }) => id) },
        type: 'taskReport',
        id: fields.id,
        kind: 'newReport',
        creates: true,
        needs: attachments.map(({ id }) => id),
        patch: { attachments, sharedTaskId: share.id, spaceId: share.spaceId, title: share.title },
    }),
    accept: (id) => ({ method: 'POST', path: `/reports/${id}/accept`, type: 'taskReport' }),
    sendBack: (id, body) => ({ method: 'POST', path: `/reports/${id}/send-back`, body, type: 'taskReport' }),

    updates: (spaceId) => listQuery('progressUpdate', `/spaces/${spaceId}/updates`),
    postUpdate: (spaceId, body) => ({
        method: 'POST',
        path: `/spaces/${spaceId}/updates`,
        body,
        type: 'progressUpdate',
    }),
    removeUpdate: (id) => ({ method: 'DELETE', path: `/updates/${id}`, type: 'progressUpdate', id }),
};
