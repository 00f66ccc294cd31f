import { pathOfType } from '@tcb/domain/status';
import { allQuery } from './queries';

export const idsOf = (attachments) => attachments.map(({ id }) => id);

export const editsApi = {
    /** For the outbox. `seen` is the task or topic as the editor saw it. */
    edit: (type, seen, { attachments, ...changes }) => ({
        method: 'PATCH',
        path: `${pathOfType(type)}/${seen.id}`,
        body: {
            ...changes,
            ...(attachments && { attachmentIds: idsOf(attachments), seenAttachmentIds: idsOf(seen.attachments) }),
            baseVersion: seen.version ?? 1,
        },
        type,
        id: seen.id,
        kind: 'edit',
        needs: idsOf(attachments ?? []),
        patch: { ...changes, ...(attachments && { attachments }) },
    }),
    lost: () => allQuery('lostEdit', '/lost-edits'),
    dismiss: (id) => ({ method: 'DELETE', path: `/lost-edits/${id}`, type: 'lostEdit', id }),
};
