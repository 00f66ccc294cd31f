import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addColleague, Client, signUp, signUpAdmin, smallTeam } from '../../testing/client.js';
import { startMailbox } from '../../testing/mailbox.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace } from '../../testing/spaces.js';

const mailbox = await startMailbox();
after(mailbox.close);
const server = useServer({ ...mailbox.settings, PUBLIC_URL: 'https://team.example.com/' });

const join = async (code) => (await signUp(server)).request('POST', '/workspaces/join', { code });

test('an invite admits at its level, by code or by link', async () => {
    const admin = await signUpAdmin(server);
    const usual = await admin.post('/invites');
    assert.equal(usual.url, `https://team.example.com/join/${usual.code}`);
    assert.equal((await join(usual.url)).body.level, 3);
    assert.equal((await join((await admin.post('/invites', { level: 7 })).code.toLowerCase())).body.level, 7);
});

test('only admins make or see invites', async () => {
    const admin = await signUpAdmin(server);
    const manager = await addColleague(admin, 'Sam', { level: 9 });
    const { cursor } = await manager.get('/changes');
    await admin.post('/invites');
    assert.equal(await manager.status('POST', '/invites', {}), 403);
    assert.equal(await manager.status('GET', '/invites'), 403);
    assert.deepEqual((await manager.get(`/changes?cursor=${cursor}`)).items, []);
});

test('an invite admits no more people than it allows, even at once', async () => {
    const admin = await signUpAdmin(server);
    const { code } = await admin.post('/invites', { maxUses: 2 });
    const answers = await Promise.all([1, 2, 3, 4].map(() => join(code)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 400, 400]);
    assert.deepEqual(await admin.all('/invites'), []);
});

test('joining twice uses the invite once and changes no level', async () => {
    const admin = await signUpAdmin(server);
    const { code } = await admin.post('/invites', { maxUses: 1 });
    assert.equal((await admin.post('/workspaces/join', { code })).level, 10);
    const sam = await signUp(server);
    assert.deepEqual(await sam.post('/workspaces/join', { code }), await sam.post('/workspaces/join', { code }));
});

const tryJoining = (person, { code }) => person.status('POST', '/workspaces/join', { code });

test('someone who left comes back by a later invite, at its level, and not by an earlier one', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    await admin.patch(`/members/${sam.id}`, { level: 10 });
    const earlier = await admin.post('/invites');
    await sam.post('/workspace/leave');
    const [fresh, revoked] = [await admin.post('/invites', { maxUses: 1 }), await admin.post('/invites')];
    await admin.delete(`/invites/${revoked.id}`);
    assert.deepEqual([await tryJoining(sam, earlier), await tryJoining(sam, revoked)], [400, 400]);
    assert.equal(await sam.status('GET', '/threads'), 404);

    const { id, level, active, leftAt } = await sam.post('/workspaces/join', fresh);
    assert.deepEqual([id, level, active, leftAt], [sam.id, 3, true, null]);
    assert.deepEqual(
        [await sam.status('GET', `/threads/${threadId}`), await sam.status('GET', '/invites')],
        [200, 403],
    );
    assert.equal((await join(fresh.code)).status, 400);
});

test('no invite lets a deactivated member back in, even one who once left', async () => {
    const { admin, sam } = await smallTeam(server);
    await sam.post('/workspace/leave');
    const open = await admin.post('/invites');
    await sam.post('/workspaces/join', open);
    await admin.patch(`/members/${sam.id}`, { active: false });
    assert.deepEqual([await tryJoining(sam, open), await tryJoining(sam, await admin.post('/invites'))], [403, 403]);
    await assert.rejects(admin.post('/invites', { email: sam.email }), /Restore them/);
});

test('a guest who left gets back only the space of the new invite, and former staff do not become guests', async () => {
    const { admin, sam, guest } = await teamWithSpace(server);
    const other = await admin.post('/spaces', { name: 'Tilers' });
    const invite = (email) => admin.post(`/spaces/${other.id}/invites`, { email });
    for (const person of [guest, sam]) await person.post('/workspace/leave');
    await assert.rejects(invite(sam.email), /was on your staff/);
    const fresh = await invite(guest.email);
    assert.deepEqual([await tryJoining(sam, fresh), await sam.status('GET', '/threads')], [400, 404]);
    await guest.post('/workspaces/join', fresh);
    assert.deepEqual(
        (await guest.all('/spaces')).map(({ name }) => name),
        ['Tilers'],
    );
});

test('a revoked, expired or mistyped invite says which it is', async (t) => {
    const admin = await signUpAdmin(server);
    const [revoked, brief] = [await admin.post('/invites'), await admin.post('/invites', { validDays: 1 })];
    await admin.delete(`/invites/${revoked.id}`);
    assert.match((await join(revoked.code)).body.error.fields.code, /withdrawn/);
    assert.match((await join('AAAA-AAAA-AAAA')).body.error.fields.code, /No invite/);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 25 * 3_600_000 });
    assert.match((await join(brief.code)).body.error.fields.code, /expired/);
});

test('an invite with an address is mailed, and names stay text', async () => {
    const admin = await signUpAdmin(server, 'Mina', { name: '아크메\r\nBcc: other@example.com' });
    const { url, code } = await admin.post('/invites', { email: 'sam@example.com' });
    const mail = await mailbox.take('sam@example.com');
    assert.deepEqual(mail.recipients, ['sam@example.com']);
    assert.equal(mail.subject, 'Join 아크메 Bcc: other@example.com');
    assert.ok(mail.text.includes(url));
    assert.equal((await new Client(server.url).post('/invites/preview', { code })).email, 'sam@example.com');
});
