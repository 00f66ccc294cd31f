import { mayReadTopics } from '@tcb/domain/topics';
import { invalid } from '../../platform/errors.js';

/** Checks a new owner or requester. Staff cannot make themselves the requester, and so sign off for a guest. */
export async function demandPeopleFit(tx, { audience, containerType, authorId }, { ownerId, requesterId }) {
    async function readerOf(memberId) {
        const person = await tx.viewerOf(memberId);
        return person?.audiences.has(audience) && mayReadTopics(person, containerType) ? person : null;
    }
    if (ownerId && !(await readerOf(ownerId))) throw invalid('ownerId', 'Choose someone who can see this topic');
    if (requesterId && requesterId !== authorId && !(await readerOf(requesterId))?.isGuest) {
        throw invalid('requesterId', 'Choose its author or a guest of its space');
    }
}
