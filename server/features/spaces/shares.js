import { findOpenContainer } from '../projects/containers.js';

/**
 * A record type that can be shared has `share(tx, space, itemId)` and `unshare(tx, space, itemId)`. They
 * check the caller's right to the item and log the activity. `share` resolves with the id of the share,
 * which is a record of the type `shareType`, or else of the item's own.
 */
const typeNamed = ({ records }, itemType) => records.types.find(({ name }) => name === itemType);

export const typeOfShare = (services, { body: { itemType } }) => typeNamed(services, itemType).shareType ?? itemType;

export async function shareItem(tx, { params, body: { itemType, itemId } }) {
    const space = await findOpenContainer(tx, 'extranet', params.id);
    return typeNamed(tx.services, itemType).share(tx, space, itemId);
}

/** This works in an archived space too, since it only takes something away from guests. */
export async function withdrawItem(tx, itemType, { id, itemId }) {
    const space = await tx.row('space', id);
    await typeNamed(tx.services, itemType).unshare(tx, space, itemId);
}
