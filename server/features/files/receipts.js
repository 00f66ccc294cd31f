import { mayManageFile } from '@tcb/domain/files';
import { inChunks } from '../../platform/database/rows.js';
import { markGroupRead, notify } from '../notifications/notify.js';
import { findChangeable, findListed } from './finding.js';
import { staffAudienceOf } from './rows.js';
import { logInSpace, withVersion } from './telling.js';

/** Only a signal, by container, that has staff read "who has which version" again. */
export const receiptsType = { name: 'fileReceipts', load: async () => [] };

/** Notes that the viewer has each file's `versionNumber`: 'uploaded', 'opened' or 'downloaded'. All share a container. */
export async function insertReceipts(tx, files, action) {
    const receiptOf = ({ id, versionNumber }) => ({
        fileId: id,
        number: versionNumber,
        memberId: tx.viewer.id,
        action,
        at: tx.now,
    });
    for (const chunk of inChunks(files)) {
        await tx.db
            .insertInto('fileReceipts')
            .values(chunk.map(receiptOf))
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
    if (files.length > 0) tx.changed('fileReceipts', files[0].containerId, staffAudienceOf(files[0]));
}

const hasReceipt = ({ db, viewer }, file, action) =>
    db
        .selectFrom('fileReceipts')
        .select('at')
        .where((eb) => eb.and({ fileId: file.id, memberId: viewer.id, number: file.versionNumber, action }))
        .executeTakeFirst();

/** Only the first time is a write. */
export async function noteReceipt(scope, file, action) {
    const { services, viewer } = scope;
    if (file.state !== 'listed' || (await hasReceipt(scope, file, action))) return;
    await services.write(viewer.workspaceId, async (tx) => {
        await tx.actAs(viewer.id);
        const { versionNumber: current } = await tx.row('file', file.id);
        if (await hasReceipt(tx, file, action)) return;
        await insertReceipts(tx, [file], action);
        await logInSpace(tx, file, action === 'opened' ? 'fileOpened' : 'fileDownloaded', withVersion(file));
        if (file.versionNumber === current) await markGroupRead(tx, viewer.id, `file:${file.id}`);
    });
}

/**
 * The latest version that each person has had of the file, or of its shares in the viewer's spaces. Guests
 * who have had none are listed too. `fileId` is the file or share through which the person sees it.
 */
async function holdersOf(scope, file) {
    const copies = [file, ...file.shares.filter((share) => scope.viewer.audiences.has(share.audience))];
    const people = await scope.db
        .selectFrom('audienceMembers')
        .innerJoin('members', 'members.id', 'memberId')
        .select(['memberId', 'audience', 'isGuest'])
        .where(
            'audience',
            'in',
            copies.map((copy) => copy.audience),
        )
        .where('active', '=', true)
        .orderBy('displayName')
        .execute();
    const receipts = await scope.db
        .selectFrom('fileReceipts')
        .selectAll()
        .where(
            'fileId',
            'in',
            copies.map((copy) => copy.id),
        )
        .orderBy('number')
        .orderBy('at')
        .execute();
    const latestOf = new Map(receipts.map((receipt) => [receipt.memberId, receipt]));

    const holders = new Map();
    for (const copy of copies) {
        for (const { memberId, isGuest } of people.filter((person) => person.audience === copy.audience)) {
            const { number = null, action = null, at = null } = latestOf.get(memberId) ?? {};
            if (holders.has(memberId) || memberId === scope.viewer.id || !(isGuest || number)) continue;
            const isCurrent = number >= copy.versionNumber;
            holders.set(memberId, { memberId, fileId: copy.id, versionNumber: number, action, at, isCurrent });
        }
    }
    return [...holders.values()];
}

export const listHolders = async (scope, { params }) => ({
    items: await holdersOf(scope, await findListed(scope, params.id)),
    next: null,
});

export async function remindHolders(tx, { params, body: { memberIds } }) {
    const file = await findChangeable(tx, params.id, mayManageFile);
    const isMeant = (holder) => (memberIds ? memberIds.includes(holder.memberId) : holder.versionNumber);
    for (const { memberId, fileId } of (await holdersOf(tx, file)).filter((each) => !each.isCurrent && isMeant(each))) {
        await notify(tx, {
            kind: 'reminder',
            to: [memberId],
            about: { type: 'file', id: fileId },
            group: `file:${fileId}`,
        });
    }
    return file.id;
}
