import { z } from 'zod';
import { attachmentIds, instant, position } from './fields.js';

/** What an edit of a task or a topic carries so that it can be merged with someone else's. */
export const mergingFields = {
    attachmentIds: attachmentIds.optional(),
    seenAttachmentIds: attachmentIds.optional().describe('What the editor saw. Files attached since then stay.'),
    baseVersion: position.optional().describe('The `version` that the editor saw. A 409 if it has moved.'),
    editedAt: instant.optional().describe("When the edit was made, by the server's clock"),
    merge: z.boolean().default(false).describe('After a 409: keep both sides, and the later edit of one field'),
};
