import { findOpenContainer } from '../projects/containers.js';
import { logActivity } from './activity.js';

/**
 * A record type that can be shared has `sharing: { share, withdraw }`. Each takes `(tx, space, itemId)`,
 * checks the caller's right to the item, and resolves with the item's name, or with nothing if it
 * changed nothing.
 */
const sharingOf = (tx, itemType) => tx.services.records.types.find(({ name }) => name === itemType).sharing;

export async function shareItem(tx, { params, body: { itemType, itemId } }) {
    const space = await findOpenContainer(tx, 'extranet', params.id);
    const subject = await sharingOf(tx, itemType).share(tx, space, itemId);
    if (subject) await logActivity(tx, space.id, { verb: 'shared', subject });
}

/** This works in an archived space too, since it only takes something away from guests. */
export async function withdrawItem(tx, itemType, { id, itemId }) {
    const space = await tx.row('space', id);
    const subject = await sharingOf(tx, itemType).withdraw(tx, space, itemId);
    if (subject) await logActivity(tx, space.id, { verb: 'withdrew', subject });
}
