import { can } from '@tcb/domain/access';
import { pick, rowsById } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { retract } from '../notifications/notify.js';

const FIELDS = [
    'id',
    'workspaceId',
    'siteName',
    'siteType',
    'externalId',
    'kind',
    'customerName',
    'email',
    'phone',
    'summary',
    'amount',
    'currency',
    'state',
    'note',
    'receivedAt',
    'version',
];

const KIND_NAMES = { order: 'Order', application: 'Application', inquiry: 'Inquiry' };

export const presentRequest = (row) => pick(row, FIELDS);

export const requestType = {
    name: 'siteRequest',
    load: (db, ids) => rowsById(db, 'siteRequests', ids),
    canView: (viewer) => can(viewer, 'view', 'website'),
    present: presentRequest,
    describe: (row) => ({
        title: `${KIND_NAMES[row.kind]} from ${row.customerName || row.siteName}`,
        text: row.summary,
        link: `/website/${row.id}`,
    }),
};

function allRequests(scope) {
    scope.demand('view', 'website');
    return scope.db.selectFrom('siteRequests').where('workspaceId', '=', scope.viewer.workspaceId);
}

export function listRequests(scope, { query: { cursor, limit, ...filters } }) {
    const matching = allRequests(scope).where((eb) => eb.and(filters));
    return scope.page('siteRequest', matching, { cursor, limit }, { by: 'receivedAt', direction: 'desc' });
}

export async function summariseRequests(scope) {
    const { count } = await allRequests(scope)
        .select((eb) => eb.fn.countAll().as('count'))
        .where('state', '=', 'new')
        .executeTakeFirstOrThrow();
    return { newCount: Number(count) };
}

export async function editRequest(tx, { params, body: { baseVersion, ...changes } }) {
    const request = await tx.row('siteRequest', params.id);
    tx.demand('edit', 'website');
    if (baseVersion !== undefined && baseVersion !== request.version) {
        throw conflict('Somebody else has changed this request', presentRequest(request));
    }
    const { state } = await tx.update('siteRequests', 'siteRequest', request, changes);
    // Somebody has taken it up, so nobody else needs to be reminded of it.
    if (state !== 'new') await retract(tx, { type: 'siteRequest', id: request.id });
    return request.id;
}

export async function deleteRequest(tx, { params }) {
    const request = await tx.row('siteRequest', params.id);
    tx.demand('delete', 'website');
    await tx.db.deleteFrom('siteRequests').where('id', '=', request.id).execute();
    tx.changed('siteRequest', request.id, request.audience);
    await retract(tx, { type: 'siteRequest', id: request.id });
}
