import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { addColleague, Client, smallTeam } from '../../testing/client.js';
import { linkSite } from '../../testing/forms.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace } from '../../testing/spaces.js';
import { signedHeaders } from './standIn.js';

const server = useServer();

const ORDER = { externalId: '1042', customerName: 'Ana Ruiz', summary: '2 × Oak stool', amount: 240, currency: 'EUR' };

const WOO_ORDER = {
    id: 727,
    number: '727',
    status: 'processing',
    currency: 'KRW',
    total: '29350.50',
    customer_note: 'Ring twice',
    billing: { first_name: '지호', last_name: '김', company: '', email: 'jiho@example.com', phone: '' },
    shipping: { first_name: 'Jo', last_name: 'Okafor', address_1: '9 Quay St', address_2: '', city: 'Leeds' },
    line_items: [{ name: 'Lamp / brass', quantity: 2 }],
};

const post = (site, body, headers) =>
    new Client(server.url).request('POST', `/sites/${site.id}/webhook`, Buffer.from(body), headers);

function postAsWoo(site, payload, { topic = 'order.created', secret = site.secret } = {}) {
    // PHP escapes slashes and all that is not ASCII, so the signature fits only the bytes as they were sent.
    const escape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
    const body = JSON.stringify(payload)
        .replaceAll('/', '\\/')
        .replace(/[^ -~]/g, escape);
    return post(site, body, {
        'content-type': 'application/json',
        'x-wc-webhook-topic': topic,
        'x-wc-webhook-delivery-id': 'the same for all within a second',
        'x-wc-webhook-signature': createHmac('sha256', secret).update(body).digest('base64'),
    });
}

test('only admins link sites or learn a secret, and unlinking keeps the requests', async () => {
    const { admin } = await smallTeam(server);
    const manager = await addColleague(admin, 'Max Roth', { level: 9 });
    const linkOf = async (person) => (await person.get('/workspace')).websiteLink;
    await assert.rejects(linkSite(manager), /403/);
    const { cursor } = await admin.get('/changes');
    const site = await linkSite(admin, { siteType: 'booking' });
    assert.ok(
        !JSON.stringify([await admin.get('/sites'), await admin.get(`/changes?cursor=${cursor}`)]).includes('whsec'),
    );
    assert.equal(await manager.status('GET', `/sites/${site.id}/secret`), 403);
    const { admin: stranger } = await smallTeam(server);
    assert.equal(await stranger.status('GET', `/sites/${site.id}/secret`), 404);
    assert.equal(await stranger.status('POST', `/sites/${site.id}/test`), 404);

    await admin.post(`/sites/${site.id}/test`);
    assert.equal((await admin.all('/notifications'))[0].title, 'Application from Test customer');
    assert.deepEqual(await linkOf(manager), { siteId: site.id, connected: true });
    assert.equal((await admin.all('/sites'))[0].lastDeliveryAt, null);

    await admin.delete(`/sites/${site.id}`);
    await assert.rejects(site.send(ORDER), /401 .* Check the address and the secret/);
    assert.equal((await post(site, 'webhook_id=1', { 'content-type': 'text/plain' })).status, 404);
    assert.deepEqual(await linkOf(manager), { siteId: null, connected: false });
    assert.deepEqual(await manager.get('/site-requests/summary'), { newCount: 1 });
});

test('a request arrives live and notifies only those who may see it', async () => {
    const { admin, sam, guest } = await teamWithSpace(server);
    const clerk = await addColleague(admin, 'Max Roth', { level: 5 });
    const site = await linkSite(admin);
    const sockets = await Promise.all([clerk, sam, guest].map((person) => person.connect()));
    const { id } = await site.send(ORDER);
    const { request } = await sockets[0].next((frame) => frame.type === 'site.request');
    assert.deepEqual(request, await clerk.get(`/site-requests/${id}`));
    assert.deepEqual([request.state, request.kind, request.siteType, request.amount], ['new', 'order', 'shop', 240]);
    const [notification] = await clerk.all('/notifications');
    assert.deepEqual([notification.kind, notification.link], ['siteRequest', `/website/${id}`]);

    await admin.patch('/workspace', { name: 'A later change' });
    for (const socket of sockets.slice(1)) {
        await socket.next((frame) => JSON.stringify(frame).includes('A later change'));
        assert.doesNotMatch(JSON.stringify(socket.frames), new RegExp(`${id}|site\\.request|Oak stool`));
    }
    for (const socket of sockets) socket.close();
    assert.deepEqual(
        [await sam.status('GET', '/site-requests'), await guest.status('GET', '/site-requests')],
        [403, 404],
    );
    assert.equal(await sam.status('PATCH', `/site-requests/${id}`, { state: 'done' }), 404);
    assert.equal(await (await smallTeam(server)).admin.status('GET', `/site-requests/${id}`), 404);
});

test('a bad signature is refused and stores nothing', async () => {
    const { admin } = await smallTeam(server);
    const [site, other] = [await linkSite(admin), await linkSite(admin)];
    const body = JSON.stringify(ORDER);
    const refused = [
        await post(site, body, { 'content-type': 'application/json' }),
        await post(site, '', {}),
        await post(site, body, signedHeaders(other.secret, body)),
        await post(site, `${body} `, signedHeaders(site.secret, body)),
        await post(site, body, signedHeaders(site.secret, body, new Date(Date.now() - 600_000))),
        await post(site, body, { 'content-type': 'application/json', 'x-wc-webhook-signature': '' }),
        await postAsWoo(site, WOO_ORDER, { secret: other.secret }),
    ];
    for (const { status, body: answer } of refused)
        assert.deepEqual([status, answer.error.code], [401, 'bad_signature']);
    assert.deepEqual(await admin.all('/site-requests'), []);
    assert.deepEqual(await admin.all('/notifications'), []);
});

test('a repeat is stored once, even at the same moment or after a deletion', async () => {
    const { admin } = await smallTeam(server);
    const [site, other] = [await linkSite(admin), await linkSite(admin)];
    const answers = await Promise.all([site.send(ORDER), site.send({ ...ORDER, externalId: 1042 })]);
    assert.deepEqual(answers.map(({ outcome }) => outcome).sort(), ['duplicate', 'stored']);
    assert.equal((await other.send(ORDER)).outcome, 'stored');
    assert.equal((await site.send({ ...ORDER, kind: 'inquiry' })).outcome, 'stored');

    await admin.delete(`/site-requests/${answers[0].id}`);
    assert.equal((await site.send(ORDER)).outcome, 'duplicate');
    assert.equal((await admin.all('/site-requests')).length, 2);
    assert.equal((await admin.all('/notifications')).length, 2);
});

test('bodies are taken as sites write them, or refused with the cause', async () => {
    const { admin } = await smallTeam(server);
    const site = await linkSite(admin);
    const data = { externalId: 7, kind: ' Ｉnquiry', siteType: 'EDUCATION', customerName: null, phone: 5550100 };
    const body = `\ufeff${JSON.stringify({ type: 'form.sent', data: { ...data, summary: 'Hi\0', amount: '1,200.50', email: '' } })}`;
    const { body: answer } = await post(site, body, {
        ...signedHeaders(site.secret, body),
        'content-type': 'text/plain',
    });
    const stored = await admin.get(`/site-requests/${answer.id}`);
    assert.deepEqual(
        [stored.kind, stored.siteType, stored.customerName, stored.phone, stored.email, stored.amount],
        ['inquiry', 'education', '', '5550100', null, 1200.5],
    );

    assert.equal(stored.summary, 'Hi');

    await assert.rejects(site.send({ ...ORDER, amount: '12,50' }), /400 amount: Use a point/);
    await assert.rejects(site.send({ ...ORDER, externalId: 2 ** 60 }), /400 externalId: .* as text/);
    await assert.rejects(site.send({ ...ORDER, kind: 'refund' }), /400 kind: Use one of order/);
    await assert.rejects(site.send([ORDER]), /one JSON object/);
    const latin1 = Buffer.from(JSON.stringify(ORDER), 'latin1');
    assert.match((await post(site, latin1, signedHeaders(site.secret, latin1))).body.error.message, /UTF-8/);
});

test("WooCommerce's ping and order webhook work as they are", async () => {
    const { admin } = await smallTeam(server);
    const site = await linkSite(admin);
    const ping = await post(site, 'webhook_id=12', { 'content-type': 'application/x-www-form-urlencoded' });
    const passedOver = [
        ping,
        await postAsWoo(site, { ...WOO_ORDER, status: 'checkout-draft' }),
        await postAsWoo(site, { id: 727 }, { topic: 'order.deleted' }),
        await postAsWoo(site, { id: 727, name: 'Lamp' }, { topic: 'product.created' }),
    ];
    for (const { status, body } of passedOver) assert.deepEqual([status, body.outcome], [200, 'ignored']);

    const { body: first } = await postAsWoo(site, WOO_ORDER);
    assert.equal((await postAsWoo(site, WOO_ORDER, { topic: 'order.updated' })).body.outcome, 'duplicate');
    const long = { ...WOO_ORDER, id: 728, billing: { first_name: '😀'.repeat(150), last_name: 'x' }, line_items: [] };
    assert.equal((await postAsWoo(site, long)).body.outcome, 'stored');
    const order = await admin.get(`/site-requests/${first.id}`);
    assert.deepEqual(
        [order.externalId, order.customerName, order.email, order.amount, order.currency],
        ['727', '지호 김', 'jiho@example.com', 29350.5, 'KRW'],
    );
    assert.equal(order.summary, "2 × Lamp / brass\nCustomer's note: Ring twice\nShip to: Jo Okafor, 9 Quay St, Leeds");
});

test('the desk filters, and keeps a state and a note', async () => {
    const { admin } = await smallTeam(server);
    const clerk = await addColleague(admin, 'Max Roth', { level: 5 });
    const site = await linkSite(admin);
    const order = await site.send(ORDER);
    const inquiry = await site.send({ externalId: 'q1', siteType: 'web', summary: 'Do you deliver?' });
    const at = `/site-requests/${order.id}`;
    await clerk.patch(at, { state: 'in_progress' });
    const edited = await clerk.patch(at, { note: 'Called her' });
    assert.deepEqual([edited.state, edited.note], ['in_progress', 'Called her']);
    const stale = await admin.request('PATCH', at, { note: 'Mailed her', baseVersion: 1 });
    assert.deepEqual([stale.status, stale.body.current.note], [409, 'Called her']);

    const idsFor = async (filter) => (await clerk.all(`/site-requests?limit=1&${filter}`)).map(({ id }) => id);
    assert.deepEqual(await idsFor(''), [inquiry.id, order.id]);
    assert.deepEqual(await idsFor('state=new'), [inquiry.id]);
    assert.deepEqual(await idsFor('kind=order&siteType=shop'), [order.id]);
    assert.deepEqual(await idsFor('kind=order&siteType=web'), []);
    assert.equal((await clerk.all('/notifications')).length, 1);

    assert.equal(await clerk.status('DELETE', at), 403);
    await admin.patch('/workspace/permissions', { website: { edit: 6 } });
    assert.equal(await clerk.status('PATCH', at, { state: 'done' }), 403);
});
