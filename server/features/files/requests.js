import { mayViewFiles } from '@tcb/domain/files';
import { LIMITS } from '@tcb/domain/limits';
import { STATUS_COLORS } from '@tcb/domain/status';
import { pick, rowsById } from '../../platform/database/rows.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { markGroupRead, notify, refreshNotices, retract } from '../notifications/notify.js';
import { findOpenContainer } from '../projects/containers.js';
import { logActivity } from '../spaces/activity.js';
import { findPlace, isNotArchived } from './finding.js';
import { ifViewable } from './listing.js';

const FIELDS = [
    'id',
    'spaceId',
    'folderId',
    'title',
    'dueDate',
    'guestId',
    'askedBy',
    'fileId',
    'createdAt',
    'fulfilledAt',
    'version',
];

const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

const openInSight = (scope) =>
    ifViewable(scope.db.selectFrom('fileRequests'), scope.viewer)
        .where('fulfilledAt', 'is', null)
        .where('audience', 'in', scope.audiences);

const stillAsked = (scope) => openInSight(scope).where(isNotArchived('fileRequests.spaceId'));

export const requestType = {
    name: 'fileRequest',
    load: (db, ids) => rowsById(db, 'fileRequests', ids),
    canView: mayViewFiles,
    present: (row) => pick(row, FIELDS),
    describe: ({ id, title, dueDate, fileId, spaceId }) => ({
        title,
        text: fileId ? 'The file has arrived' : `Please upload it by ${dayFormat.format(new Date(dueDate))}`,
        link: fileId ? `/files/${fileId}` : `/file-requests/${id}`,
        pill: { label: 'Upload', color: STATUS_COLORS.amber },
        spaceId,
    }),
    waitingIds: (scope) =>
        stillAsked(scope)
            .select(['id', 'createdAt as since'])
            .where('guestId', '=', scope.viewer.id)
            .orderBy('createdAt')
            .limit(LIMITS.waitingPerType)
            .execute(),
    countInSpaces: (scope, spaceIds) =>
        stillAsked(scope)
            .select(({ fn }) => ['spaceId', fn.countAll().as('waitingOnGuests')])
            .where('spaceId', 'in', spaceIds)
            .groupBy('spaceId')
            .execute(),
    async peopleLeft(tx, memberIds, container) {
        const unanswered = await tx.db
            .selectFrom('fileRequests')
            .selectAll()
            .where('guestId', 'in', memberIds)
            .where('fulfilledAt', 'is', null)
            .$if(Boolean(container), (all) => all.where('spaceId', '=', container.id))
            .execute();
        for (const request of unanswered) await eraseRequest(tx, request, { verb: 'fileRequestLapsed', actorId: null });
    },
    async containerDeleted(tx, space) {
        const gone = await tx.db.deleteFrom('fileRequests').where('spaceId', '=', space.id).returning('id').execute();
        await retract(tx, { type: 'fileRequest', ids: gone.map(({ id }) => id) });
    },
};

const noticeOf = ({ id }) => ({ kind: 'fileRequest', about: { type: 'fileRequest', id }, group: `fileRequest:${id}` });

export async function listRequests(scope, { params, query }) {
    const space = await scope.row('space', params.id);
    return scope.page('fileRequest', openInSight(scope).where('spaceId', '=', space.id), query, { by: 'dueDate' });
}

export async function askForFile(tx, { params, body }) {
    const space = await findOpenContainer(tx, 'extranet', params.id);
    tx.demand('create', 'file');
    if (!space.guestIds.includes(body.guestId)) throw invalid('guestId', `Choose a guest of ${space.name}`);
    await findPlace(tx, space, body.folderId);
    const { audience } = space;
    await tx.db
        .insertInto('fileRequests')
        .values({ ...body, audience, spaceId: space.id, askedBy: tx.viewer.id, createdAt: tx.now })
        .execute();
    tx.changed('fileRequest', body.id, audience);
    await notify(tx, { ...noticeOf(body), to: [body.guestId] });
    await logActivity(tx, space.id, { verb: 'fileRequested', subject: body.title });
    return body.id;
}

async function eraseRequest(tx, request, activity) {
    await tx.db.deleteFrom('fileRequests').where('id', '=', request.id).execute();
    tx.changed('fileRequest', request.id, request.audience);
    await retract(tx, noticeOf(request).about);
    await logActivity(tx, request.spaceId, { ...activity, subject: request.title });
}

export async function cancelRequest(tx, { params }) {
    const request = await tx.row('fileRequest', params.id);
    await findOpenContainer(tx, 'extranet', request.spaceId);
    if (request.askedBy !== tx.viewer.id) tx.demand('delete', 'file');
    await eraseRequest(tx, request, { verb: 'fileRequestCancelled' });
}

export async function findRequestToAnswer(tx, id) {
    const request = await tx.row('fileRequest', id);
    if (request.guestId !== tx.viewer.id) throw forbidden('This file was asked of someone else');
    return request;
}

/** The first file closes the request. Any more are simply added to the space. */
export async function fulfilRequest(tx, request, file) {
    if (request.fulfilledAt) return;
    await tx.update('fileRequests', 'fileRequest', request, { fileId: file.id, fulfilledAt: tx.now });
    const notice = noticeOf(request);
    await markGroupRead(tx, tx.viewer.id, notice.group);
    await refreshNotices(tx, notice.about);
    await notify(tx, { ...notice, to: [request.askedBy] });
}
