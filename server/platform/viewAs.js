import { canViewAsGuest } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { forbidden, notFound } from './errors.js';

/**
 * "View as this guest". `named` is `<spaceId>.<memberId>`. The result is that guest's own viewer with
 * every audience but this space taken away, so the routes answer as they would to the guest.
 */
export async function viewAsGuest({ db, viewers }, { viewer: staff, feed }, named) {
    const [spaceId, memberId = ''] = named.toLowerCase().split('.');
    if (!staff.audiences.has(audiences.spaceStaff(spaceId))) throw notFound();
    if (!canViewAsGuest(staff)) throw forbidden('Your level may not view all that a guest can');
    const space = audiences.space(spaceId);
    const guest = await viewers.get(db, feed, memberId);
    if (!guest?.isGuest || !guest.audiences.has(space)) throw notFound();
    const inThisSpace = new Set([audiences.everyone(guest.workspaceId), space]);
    // `previewLevel` is for what only some staff may read, such as the guest's form submissions.
    return { ...guest, isPreview: true, previewLevel: staff.level, audiences: inThisSpace };
}

/** A read may note something on the side, such as a download. In a preview that comes to nothing. */
export const withoutWrites = (services, feed) => ({ ...services, write: async () => ({ feed }) });
