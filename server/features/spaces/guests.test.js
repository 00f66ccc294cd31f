import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, dateIn } from '@tcb/domain/dates';
import { Client, eventually, signUp, signUpAdmin } from '../../testing/client.js';
import { startMailbox } from '../../testing/mailbox.js';
import { useServer } from '../../testing/server.js';
import { addGuest, teamWithSpace } from '../../testing/spaces.js';
import { endingAccess } from './guests.js';

const mailbox = await startMailbox();
after(mailbox.close);
const server = useServer(mailbox.settings, { accessTokenSeconds: 10 * 86_400 });

const newAddress = () => `${randomUUID()}@example.com`;
const join = async (code) => (await signUp(server)).request('POST', '/workspaces/join', { code });

test('several guests are invited at once, each by a mailed link that works once', async () => {
    const { admin, sam, space } = await teamWithSpace(server);
    const [lu, max] = [newAddress(), newAddress()];
    const emails = `"Chen, Lu" <${lu.toUpperCase()}>;\n${max}, ${lu}`;
    assert.equal(await sam.status('POST', `/spaces/${space.id}/invites/batch`, { emails }), 403);
    const { items } = await admin.post(`/spaces/${space.id}/invites/batch`, { emails });
    assert.deepEqual(
        items.map(({ email }) => email),
        [lu, max],
    );
    const [{ code, url }] = items;
    const mail = await mailbox.take(lu);
    assert.deepEqual([mail.subject, mail.text.includes(url)], ['Join Harbour Cafe at Acme', true]);
    assert.equal((await new Client(server.url).post('/invites/preview', { code })).spaceName, 'Harbour Cafe');

    const answers = await Promise.all([join(url), join(url)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
    const { isGuest, spaceId, guestSpaceIds } = answers.find(({ status }) => status === 200).body;
    assert.deepEqual([isGuest, spaceId, guestSpaceIds], [true, space.id, [space.id]]);
    assert.equal((await admin.all(`/spaces/${space.id}/invites`)).length, 1);
    assert.deepEqual(await admin.all('/invites'), []);
});

test('a list with a colleague, a guest or a typo in it names that address and invites nobody', async () => {
    const { admin, jo, guest, space } = await teamWithSpace(server);
    const refusalOf = async (address) =>
        (await admin.request('POST', `/spaces/${space.id}/invites/batch`, { emails: `${newAddress()} ${address}` }))
            .body.error.fields.emails;
    assert.match(await refusalOf(jo.email), /is on your staff/);
    assert.match(await refusalOf(guest.email), /already a guest/);
    assert.match(await refusalOf('lu@example'), /“lu@example” is not an email address/);
    assert.deepEqual(await admin.all(`/spaces/${space.id}/invites`), []);
});

test('an invite can be resent, replaced and revoked, and staff cannot spend it', async (t) => {
    const { admin, jo, space } = await teamWithSpace(server);
    const email = newAddress();
    const replaced = await admin.post(`/spaces/${space.id}/invites`, { email });
    const invite = await admin.post(`/spaces/${space.id}/invites`, { email });
    assert.match((await join(replaced.code)).body.error.message, /withdrawn/);
    assert.equal(await jo.status('POST', '/workspaces/join', { code: invite.code }), 400);
    await eventually(() => mailbox.mails.filter(({ recipients }) => recipients.includes(email)).length === 2);

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 86_400_000 });
    const resent = await admin.post(`/invites/${invite.id}/resend`);
    t.mock.timers.reset();
    assert.deepEqual([resent.code, resent.expiresAt > invite.expiresAt], [invite.code, true]);
    await eventually(() => mailbox.mails.filter(({ text }) => text.includes(invite.url)).length === 2);

    await admin.delete(`/invites/${invite.id}`);
    assert.match((await join(invite.code)).body.error.message, /withdrawn/);
    assert.equal(await admin.status('POST', `/invites/${invite.id}/resend`, {}), 400);
});

test('an invite whose last day has passed is not sent again', async (t) => {
    const { admin, space } = await teamWithSpace(server);
    const accessEndsOn = addDays(dateIn('UTC'), 1);
    const { id } = await admin.post(`/spaces/${space.id}/invites`, { email: newAddress(), accessEndsOn });
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 3 * 86_400_000 });
    await assert.rejects(admin.post(`/invites/${id}/resend`), /last day of access has passed/);
});

test('a spent link lets its guest back in, until they are removed', async () => {
    const { admin, space } = await teamWithSpace(server);
    const { code } = await admin.post(`/spaces/${space.id}/invites`, { email: newAddress() });
    const guest = await signUp(server);
    const { id } = await guest.post('/workspaces/join', { code });
    assert.equal((await guest.post('/workspaces/join', { code })).spaceId, space.id);
    await admin.delete(`/spaces/${space.id}/members/${id}`);
    assert.equal(await guest.status('POST', '/workspaces/join', { code }), 400);
});

test("access ends at midnight after the last day, in the workspace's zone, with or without a request", async (t) => {
    const admin = await signUpAdmin(server, 'Mina Park', { timeZone: 'Asia/Seoul' });
    const space = await admin.post('/spaces', { name: 'Harbour Cafe' });
    const [ana, ben] = [await addGuest(admin, space.id), await addGuest(admin, space.id, 'Ben Carter')];
    const setLastDay = ({ id }, accessEndsOn) =>
        admin.status('PATCH', `/spaces/${space.id}/members/${id}`, { accessEndsOn });
    const tomorrow = addDays(dateIn('Asia/Seoul'), 1);
    assert.equal(await setLastDay(ana, addDays(tomorrow, -2)), 400);
    await setLastDay(ana, tomorrow);
    await setLastDay(ben, addDays(tomorrow, 1));
    const socket = await ben.connect();

    const midnight = Date.parse(`${addDays(tomorrow, 1)}T00:00:00+09:00`);
    t.mock.timers.enable({ apis: ['Date'], now: midnight - 1 });
    assert.equal(await ana.status('GET', `/spaces/${space.id}`), 200);
    t.mock.timers.setTime(midnight);
    assert.equal(await ana.status('GET', `/spaces/${space.id}`), 404);
    assert.equal(await ben.status('GET', `/spaces/${space.id}`), 200);

    t.mock.timers.setTime(midnight + 86_400_000);
    await endingAccess.run(server.services);
    t.mock.timers.reset();
    await socket.next(({ type }) => type === 'access');
    socket.close();
    assert.deepEqual(await admin.all(`/spaces/${space.id}/guests`), []);
    const [{ verb, subject, actorId }] = await admin.all(`/spaces/${space.id}/activity`);
    assert.deepEqual([verb, subject, actorId], ['accessEnded', 'Ben Carter', null]);
});

test('deactivating a guest withdraws the links that are out to them', async () => {
    const { admin, guest } = await teamWithSpace(server);
    const second = await admin.post('/spaces', { name: 'Second site' });
    const { code } = await admin.post(`/spaces/${second.id}/invites`, { email: guest.email });
    await admin.patch(`/members/${guest.id}`, { active: false });
    assert.match((await join(code)).body.error.message, /withdrawn/);
});

test('staff see when a guest last came', async (t) => {
    const { sam, guest, space } = await teamWithSpace(server);
    const later = new Date(Date.now() + 3_600_000);
    t.mock.timers.enable({ apis: ['Date'], now: later });
    await guest.post('/spaces/visits');
    assert.equal((await sam.all(`/spaces/${space.id}/guests`))[0].lastVisitAt, later.toISOString());
});

test('a guest has no level, and one who is hired leaves their spaces', async () => {
    const { admin, guest, space } = await teamWithSpace(server);
    assert.equal(await admin.status('PATCH', `/members/${guest.id}`, { level: 10 }), 400);
    const hired = await guest.post('/workspaces/join', await admin.post('/invites', { level: 5 }));
    assert.deepEqual([hired.isGuest, hired.level, await guest.all('/spaces')], [false, 5, []]);
    assert.deepEqual((await admin.get(`/spaces/${space.id}`)).guestIds, []);
});

test("the matrix hides spaces from staff below the extranet's view level, but not from guests", async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    await admin.patch('/workspace/permissions', { extranet: { view: 5 } });
    assert.equal(await sam.status('GET', `/spaces/${space.id}`), 404);
    assert.equal(await guest.status('GET', `/spaces/${space.id}`), 200);
});
