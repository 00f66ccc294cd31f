import { listQuery } from './queries';
import { READERSHIP } from './topics';

export const commentsApi = {
    newest: (topicId) => listQuery('comment', `/topics/${topicId}/comments`, { order: 'newest' }, READERSHIP),
    add(id, topicId, { body, internal, attachments }) {
        const attachmentIds = attachments.map((attachment) => attachment.id);
        return {
            kind: 'comment',
            method: 'POST',
            path: `/topics/${topicId}/comments`,
            type: 'comment',
            id,
            creates: true,
            needs: attachmentIds,
            body: { id, body, internal, attachmentIds },
            patch: { topicId, attachments },
        };
    },
    edit: (id, body) => ({ method: 'PATCH', path: `/comments/${id}`, body, type: 'comment', id, patch: body }),
    remove: (id) => ({ method: 'DELETE', path: `/comments/${id}`, type: 'comment', id }),
};
