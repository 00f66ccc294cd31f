import { membersOfAudience } from '../../platform/audiences.js';
import { notify, refreshNotices, retract } from '../notifications/notify.js';
import { logActivity } from '../spaces/activity.js';
import { containerAudienceOf, spaceIdOf, staffAudienceOf } from './rows.js';

const DEPENDENTS = { fileComment: 'fileComments', fileApproval: 'fileApprovals' };

/** Adds a line to the activity log, if the file is in a space. */
export async function logInSpace(tx, file, verb, subject = file.name) {
    if (spaceIdOf(file)) await logActivity(tx, file.containerId, { verb, subject });
}

export const withVersion = (file, number = file.versionNumber) => `${file.name} (v${number})`;

/** For when a file's name changes, or who can see it: its comments, approvals and notifications follow. */
export async function refreshDependents(tx, file) {
    await refreshNotices(tx, { type: 'file', id: file.id });
    for (const [type, table] of Object.entries(DEPENDENTS)) {
        const rows = await tx.db.selectFrom(table).select('id').where('fileId', '=', file.id).execute();
        for (const { id } of rows) tx.changed(type, id, containerAudienceOf(file));
        await refreshNotices(tx, { type, ids: rows.map(({ id }) => id) });
    }
}

/** For files that are about to be erased: their comments leave the search index, and their notifications go. */
export async function forgetDependents(tx, fileIds) {
    await retract(tx, { type: 'file', ids: fileIds });
    for (const [type, table] of Object.entries(DEPENDENTS)) {
        const rows = await tx.db.selectFrom(table).select('id').where('fileId', 'in', fileIds).execute();
        for (const { id } of rows) tx.unindex(type, id);
        await retract(tx, { type, ids: rows.map(({ id }) => id) });
    }
}

/** These people, and all the staff of the file's place if none of those is among them, so that someone there hears. */
export async function withSomeStaff(tx, file, memberIds) {
    const audience = staffAudienceOf(file);
    for (const id of memberIds) if ((await tx.viewerOf(id))?.audiences.has(audience)) return memberIds;
    return [...memberIds, ...(await membersOfAudience(tx.db, audience))];
}

/** Tells the other side of a space that a file has arrived. A batch of files is one notification. */
export async function announceArrival(tx, file, space) {
    const to = tx.viewer.isGuest ? space.staffIds : space.guestIds;
    await notify(tx, { kind: 'fileVersion', to, about: { type: 'file', id: file.id }, group: `files:${space.id}` });
}

/** Everyone in a space hears of a new version. In a project, those who have an earlier one do. */
export async function announceVersion(tx, file) {
    const holders = tx.db.selectFrom('fileReceipts').select('memberId').where('fileId', '=', file.id);
    const to = spaceIdOf(file)
        ? await membersOfAudience(tx.db, file.audience)
        : (await holders.execute()).map((row) => row.memberId);
    await notify(tx, { kind: 'fileVersion', to, about: { type: 'file', id: file.id }, group: `file:${file.id}` });
    await logInSpace(tx, file, 'fileVersioned', withVersion(file));
}
