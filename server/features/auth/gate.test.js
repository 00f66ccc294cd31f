import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client, PASSWORD, signUpAdmin } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer({ SIGN_UPS: 'invite' });

test('with closed sign-ups, only the first account and the invited get in, and only admins found workspaces', async () => {
    const options = () => new Client(server.url).get('/auth/options');
    assert.equal((await options()).needsInvite, false);
    const admin = await signUpAdmin(server);
    assert.equal((await options()).needsInvite, true);
    const signUp = (inviteCode) =>
        new Client(server.url).request('POST', '/auth/signup', {
            email: 'sam@example.com',
            password: PASSWORD,
            displayName: 'Sam',
            inviteCode,
        });
    const [revoked, open] = [await admin.post('/invites'), await admin.post('/invites')];
    await admin.delete(`/invites/${revoked.id}`);
    for (const code of [undefined, 'AAAA-AAAA-AAAA', revoked.code])
        assert.match((await signUp(code)).body.error.message, /by invite only/);

    const sam = new Client(server.url, (await signUp(open.code)).body);
    await sam.post('/workspaces/join', { code: open.code });
    assert.equal(await sam.status('POST', '/workspaces', { name: 'Mine' }), 403);
    assert.equal(await admin.status('POST', '/workspaces', { name: 'Second' }), 200);
});
