import { editsAfter, MERGED_FIELDS, mergeEdit } from '@tcb/domain/edits';
import { pick } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { recordLosses } from './lostEdits.js';

// `item` is a task's or a topic's row, and `body` an edit with the `mergingFields` of its schema.

export function demandSeen(tx, type, item, { baseVersion = item.version, merge }) {
    if (baseVersion !== item.version && !merge) {
        throw conflict(`Someone else has changed this ${type}`, tx.present(type, item));
    }
}

/** Files merge by difference, so that nobody's upload is lost to an edit that never saw it. */
function attachmentIdsAfter({ attachments }, { attachmentIds, seenAttachmentIds }) {
    const current = attachments.map(({ id }) => id);
    const seen = seenAttachmentIds ?? current;
    const kept = current.filter((id) => attachmentIds.includes(id) || !seen.includes(id));
    return [...new Set([...kept, ...attachmentIds.filter((id) => !seen.includes(id))])];
}

/**
 * Merges an edit with those that it had not seen, and tells whoever loses a field. Returns what the caller
 * stores: the `changes` that stand, the item's new `edits`, and its `attachmentIds` if the edit has any.
 */
export async function settleEdit(tx, type, item, body) {
    const { baseVersion = item.version, editedAt = tx.now } = body;
    const given = MERGED_FIELDS[type].filter((field) => body[field] !== undefined);
    // A clock that runs ahead must not win every conflict to come.
    const at = editedAt < tx.now ? editedAt : tx.now;
    const edit = { changes: pick(body, given), baseVersion, at, by: tx.viewer.id };
    const { changes, losses } = mergeEdit(item, edit);
    await recordLosses(tx, type, item, losses);
    return {
        changes,
        edits: editsAfter(item, changes, edit),
        attachmentIds: body.attachmentIds && attachmentIdsAfter(item, body),
    };
}
