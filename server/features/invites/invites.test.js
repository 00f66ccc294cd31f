import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addColleague, Client, signUp, signUpAdmin } from '../../testing/client.js';
import { startMailbox } from '../../testing/mailbox.js';
import { useServer } from '../../testing/server.js';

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
