import { randomUUID } from 'node:crypto';
import { mayManageFile, mayViewFiles } from '@tcb/domain/files';
import { LIMITS } from '@tcb/domain/limits';
import { STATUS_COLORS } from '@tcb/domain/status';
import { pick, rowsById } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { markGroupRead, notify, refreshNotices, retract } from '../notifications/notify.js';
import { findChangeable, isNotArchived } from './finding.js';
import { ifViewable } from './listing.js';
import { insertReceipts } from './receipts.js';
import { loadWithFile } from './record.js';
import { spaceIdOf } from './rows.js';
import { logInSpace, withSomeStaff, withVersion } from './telling.js';

const FIELDS = [
    'id',
    'fileId',
    'versionNumber',
    'approverId',
    'askedBy',
    'message',
    'state',
    'comment',
    'askedAt',
    'decidedAt',
    'version',
];

const WORDS = {
    pending: () => 'Please approve',
    approved: (name) => `${name} approved`,
    changesRequested: (name) => `${name} requested changes to`,
    superseded: () => 'A newer one has replaced',
    lapsed: (name) => `${name} has left without deciding on`,
};

const pendingInSight = (scope) =>
    ifViewable(scope.db.selectFrom('fileApprovals'), scope.viewer)
        .innerJoin('files', 'files.id', 'fileApprovals.fileId')
        .where('fileApprovals.state', '=', 'pending')
        .where('files.deletedAt', 'is', null)
        .where('files.state', '!=', 'withdrawn')
        .where('files.audience', 'in', scope.audiences)
        .where(isNotArchived('files.containerId'));

export const approvalType = {
    name: 'fileApproval',
    load: loadWithFile('fileApprovals', 'approverId'),
    canView: mayViewFiles,
    present: (row) => pick(row, FIELDS),
    describe(row) {
        const remark = row.state === 'pending' ? row.message : row.comment;
        return {
            title: row.fileName,
            text: `${WORDS[row.state](row.personName)} version ${row.versionNumber}${remark && `: ${remark}`}`,
            link: `/files/${row.fileId}`,
            pill: { label: 'Approve', color: STATUS_COLORS.amber },
            spaceId: spaceIdOf(row),
        };
    },
    peopleLeft: lapseApprovals,
    waitingIds: (scope) =>
        pendingInSight(scope)
            .select(['fileApprovals.id', 'askedAt as since'])
            .where('approverId', '=', scope.viewer.id)
            .orderBy('askedAt')
            .limit(LIMITS.waitingPerType)
            .execute(),
    async countInSpaces(scope, spaceIds) {
        const rows = await pendingInSight(scope)
            .innerJoin('members', 'members.id', 'approverId')
            .select(({ fn }) => ['containerId as spaceId', 'isGuest', fn.countAll().as('count')])
            .where('containerId', 'in', spaceIds)
            .groupBy(['containerId', 'isGuest'])
            .execute();
        return rows.map(({ spaceId, isGuest, count }) => ({
            spaceId,
            [isGuest ? 'waitingOnGuests' : 'waitingOnStaff']: count,
        }));
    },
};

const pendingOn = (db, file) =>
    db.selectFrom('fileApprovals').selectAll().where('fileId', '=', file.id).where('state', '=', 'pending');

const noticeOf = ({ id }) => ({ about: { type: 'fileApproval', id }, group: `fileApproval:${id}` });

/** A file's record says where its approval stands, and so does that of the project's file behind a share. */
async function touchFile(tx, file) {
    for (const each of [file, file.source].filter(Boolean)) await tx.update('files', 'file', each, {});
}

async function demandApprovers(tx, file, approverIds) {
    for (const id of approverIds) {
        const approver = await tx.viewerOf(id);
        if (!approver || !tx.services.records.isVisible(approver, 'file', file)) {
            throw invalid('approverIds', 'Choose only people who can see this file');
        }
    }
}

export async function askApproval(tx, { params, body: { versionNumber, approverIds, message } }) {
    const file = await findChangeable(tx, params.id, mayManageFile);
    if (versionNumber !== file.versionNumber) {
        throw conflict(`The current version is now ${file.versionNumber}. Look at it first.`, tx.present('file', file));
    }
    await demandApprovers(tx, file, approverIds);
    const pending = await pendingOn(tx.db, file).execute();
    for (const approverId of approverIds) {
        // Asking someone who has yet to answer reminds them.
        const { id = randomUUID() } = pending.find((each) => each.approverId === approverId) ?? {};
        const asked = { askedBy: tx.viewer.id, message };
        await tx.db
            .insertInto('fileApprovals')
            .values({ id, fileId: file.id, versionNumber, approverId, state: 'pending', askedAt: tx.now, ...asked })
            .onConflict((clash) =>
                clash.column('id').doUpdateSet({ ...asked, version: (eb) => eb('fileApprovals.version', '+', 1) }),
            )
            .execute();
        tx.changed('fileApproval', id, file.audience);
        await notify(tx, { kind: 'approval', to: [approverId], ...noticeOf({ id }) });
    }
    await touchFile(tx, file);
    await logInSpace(tx, file, 'fileApprovalAsked', withVersion(file));
    return file.id;
}

/** A decision is never applied unseen: once the request has moved on, the answer is a 409. */
function demandPending(tx, approval) {
    if (approval.state === 'pending') return;
    const reasons = {
        superseded: `A newer version has replaced version ${approval.versionNumber}`,
        lapsed: 'This request ended when the person asked left',
    };
    throw conflict(reasons[approval.state] ?? 'This has already been decided', tx.present('fileApproval', approval));
}

export async function decideApproval(tx, { params, body: { decision, comment } }) {
    const approval = await tx.row('fileApproval', params.id);
    const file = await findChangeable(tx, approval.fileId);
    if (approval.approverId !== tx.viewer.id) throw forbidden('Only the person who was asked may decide');
    demandPending(tx, approval);
    await tx.update('fileApprovals', 'fileApproval', approval, { state: decision, comment, decidedAt: tx.now });
    await touchFile(tx, file);
    // A picture can be judged from its preview, which leaves no receipt.
    await insertReceipts(tx, [file], 'opened');
    const notice = noticeOf(approval);
    await markGroupRead(tx, tx.viewer.id, notice.group);
    await refreshNotices(tx, notice.about);
    await notify(tx, { kind: 'approval', to: await withSomeStaff(tx, file, [approval.askedBy]), ...notice });
    await logInSpace(tx, file, decision === 'approved' ? 'fileApproved' : 'fileChangesRequested', withVersion(file));
    return approval.id;
}

/** Only a request that nobody has answered can be taken back. */
export async function cancelApproval(tx, { params }) {
    const approval = await tx.row('fileApproval', params.id);
    const isAsker = approval.askedBy === tx.viewer.id;
    const file = await findChangeable(tx, approval.fileId, (...whose) => isAsker || mayManageFile(...whose));
    demandPending(tx, approval);
    await tx.db.deleteFrom('fileApprovals').where('id', '=', approval.id).execute();
    tx.changed('fileApproval', approval.id, approval.audience);
    await touchFile(tx, file);
    await retract(tx, noticeOf(approval).about);
}

/** Closes what was asked of people who have left, and tells those who asked. The version keeps the record of it. */
async function lapseApprovals(tx, memberIds, container) {
    const unanswered = await tx.db
        .selectFrom('fileApprovals')
        .innerJoin('files', 'files.id', 'fileApprovals.fileId')
        .select(['fileApprovals.id', 'askedBy', 'fileId', 'files.sourceId', 'files.audience'])
        .where('approverId', 'in', memberIds)
        .where('fileApprovals.state', '=', 'pending')
        .$if(Boolean(container), (all) => all.where('files.containerId', '=', container.id))
        .execute();
    for (const approval of unanswered) {
        await tx.update('fileApprovals', 'fileApproval', approval, { state: 'lapsed', decidedAt: tx.now });
        const notice = noticeOf(approval);
        await retract(tx, notice.about);
        await notify(tx, { kind: 'approval', to: [approval.askedBy], ...notice });
    }
    const fileIds = unanswered.flatMap(({ fileId, sourceId }) => [fileId, sourceId]).filter(Boolean);
    for (const file of await rowsById(tx.db, 'files', fileIds)) {
        if (file.state !== 'withdrawn') await tx.update('files', 'file', file, {});
    }
}

/** Closes what was asked about earlier versions and never answered. Decisions stay as they are. */
export async function supersedeApprovals(tx, file) {
    for (const { id } of await pendingOn(tx.db, file).where('versionNumber', '<', file.versionNumber).execute()) {
        await tx.update('fileApprovals', 'fileApproval', { id, audience: file.audience }, { state: 'superseded' });
        await retract(tx, noticeOf({ id }).about);
    }
}
