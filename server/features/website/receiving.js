import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { USUAL_KIND } from '@tcb/domain/website';
import { rowsById } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { Scope } from '../../platform/scope.js';
import { activeStaff } from '../members/staff.js';
import { notify } from '../notifications/notify.js';
import { readDelivery } from './deliveries.js';
import { presentRequest } from './requests.js';
import { newSecret } from './sites.js';
import { sampleRequest } from './standIn.js';
import { isSetUpPing } from './wooCommerce.js';

const IGNORED = { outcome: 'ignored' };

async function findSite(db, id, workspaceId) {
    const [site] = await rowsById(db, 'sites', [id]);
    if (!site || (workspaceId && site.workspaceId !== workspaceId)) throw notFound('No site is linked at this address');
    return site;
}

async function deskStaffIds({ db, workspaceId }) {
    const [{ permissions }] = await rowsById(db, 'workspaces', [workspaceId]);
    const staff = await activeStaff(db, workspaceId)
        .select('id')
        .where('level', '>=', permissions.website.view)
        .execute();
    return staff.map(({ id }) => id);
}

async function storeRequest(tx, site, { siteType = site.siteType, kind = USUAL_KIND[siteType], ...delivery }) {
    const identity = { siteId: site.id, kind, externalId: delivery.externalId };
    const earlier = await tx.db
        .selectFrom('siteDeliveries')
        .select('id')
        .where((eb) => eb.and(identity))
        .executeTakeFirst();
    if (earlier) return { outcome: 'duplicate', id: earlier.id };

    const id = randomUUID();
    await tx.db
        .insertInto('siteDeliveries')
        .values({ ...identity, id })
        .execute();
    const request = await tx.db
        .insertInto('siteRequests')
        .values({
            ...delivery,
            id,
            workspaceId: site.workspaceId,
            audience: site.audience,
            siteName: site.name,
            siteType,
            kind,
            customerName: delivery.customerName ?? '',
            state: 'new',
            note: '',
            receivedAt: tx.now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    tx.changed('siteRequest', id, request.audience);

    // The desk is open by level, which no audience stands for, so each reader gets the frame by name.
    const readerIds = await deskStaffIds(tx);
    const frame = { type: 'site.request', request: presentRequest(request) };
    for (const memberId of readerIds) tx.announce(audiences.member(memberId), frame);
    await notify(tx, { kind: 'siteRequest', to: readerIds, about: { type: 'siteRequest', id } });
    return { outcome: 'stored', id };
}

export async function receiveDelivery(services, { params, body: bytes = Buffer.alloc(0), request }) {
    if (isSetUpPing(bytes)) return findSite(services.db, params.id).then(() => IGNORED);
    // An address that is not linked gets the answer of a wrong secret.
    const [{ workspaceId, secret } = { secret: newSecret() }] = await rowsById(services.db, 'sites', [params.id]);
    const delivery = readDelivery(secret, bytes, request.headers);
    if (!delivery) return IGNORED;
    const { result } = await services.write(workspaceId, async (tx) => {
        // It may have been unlinked meanwhile.
        const site = await findSite(tx.db, params.id);
        await tx.update('sites', 'site', site, { lastDeliveryAt: tx.now });
        return storeRequest(tx, site, delivery);
    });
    return result;
}

/** Written as nobody, so that whoever asked is notified like everyone else. */
export async function sendTestRequest(services, { viewer, params }) {
    new Scope(services, services.db, viewer).demand('create', 'website');
    const { result } = await services.write(viewer.workspaceId, async (tx) =>
        storeRequest(tx, await findSite(tx.db, params.id, tx.workspaceId), sampleRequest()),
    );
    return result;
}
