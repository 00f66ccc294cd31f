import { audiences } from '@tcb/domain/audiences';
import { addToAudience, removeFromAudience } from '../../platform/audiences.js';
import { peopleLeft } from '../projects/containers.js';

/** Guests know only the people in their spaces, so whoever comes or goes is a change to them. */
async function announcePeople(tx, space, memberIds) {
    if (memberIds.length === 0) return;
    await tx.update('spaces', 'space', space, {});
    for (const id of memberIds) tx.changed('member', id, space.audience);
}

/** Returns the ids of those who were not in the space yet. */
export async function addToSpace(tx, space, memberIds, { asStaff }) {
    const added = await addToAudience(tx, space.audience, memberIds);
    if (asStaff) await addToAudience(tx, audiences.spaceStaff(space.id), memberIds);
    await announcePeople(tx, space, added);
    return added;
}

/** Returns the ids of those who were in the space. */
export async function removeFromSpace(tx, space, memberIds) {
    const removed = await removeFromAudience(tx, space.audience, memberIds);
    await removeFromAudience(tx, audiences.spaceStaff(space.id), memberIds);
    await announcePeople(tx, space, removed);
    if (removed.length > 0) await peopleLeft(tx, removed, space);
    return removed;
}
