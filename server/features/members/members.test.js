import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_PERMISSIONS } from '@tcb/domain/access';
import { addColleague, signUp, signUpAdmin, smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

test('the creator of a workspace is its level-10 admin, under the default matrix', async () => {
    const mina = await signUpAdmin(server, 'Mina', { timeZone: 'Asia/Seoul' });
    assert.equal((await mina.get('/me')).member.level, 10);
    const { permissions, timeZone } = await mina.get('/workspace');
    assert.deepEqual([permissions, timeZone], [DEFAULT_PERMISSIONS, 'Asia/Seoul']);
});

test('an account with several workspaces names the one that it means', async () => {
    const [mina, other] = [await signUpAdmin(server), await signUpAdmin(server)];
    const second = await mina.post('/workspaces', { name: 'Second' });
    const readAs = (workspaceId) => Object.assign(mina, { workspaceId }).request('GET', '/workspace');
    assert.equal((await readAs(second.id)).body.name, 'Second');
    assert.equal((await readAs(undefined)).status, 400);
    assert.equal((await readAs(other.workspaceId)).status, 404);
    assert.deepEqual(
        (await mina.get('/me')).workspaces.map(({ name }) => name),
        ['Acme', 'Second'],
    );
});

test('members come in pages and never from another workspace', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const stranger = await signUpAdmin(server);
    assert.deepEqual(
        (await sam.all('/members?limit=2')).map(({ id }) => id),
        [admin.id, sam.id, jo.id],
    );
    assert.equal(await stranger.status('GET', `/members/${sam.id}`), 404);
    assert.equal(await stranger.status('PATCH', `/members/${sam.id}`, { level: 1 }), 404);
});

test('only an admin changes levels, and the change counts from the next request', async () => {
    const { admin, sam } = await smallTeam(server);
    assert.equal(await sam.status('PATCH', `/members/${sam.id}`, { level: 10 }), 403);
    assert.equal(await sam.status('POST', '/projects', { name: 'Mine' }), 403);
    await admin.patch(`/members/${sam.id}`, { level: 7 });
    assert.equal(await sam.status('POST', '/projects', { name: 'Mine' }), 200);
});

test('the last admin can be neither demoted nor deactivated, and cannot leave', async () => {
    const { admin } = await smallTeam(server);
    for (const change of [{ level: 9 }, { active: false }]) {
        assert.equal((await admin.request('PATCH', `/members/${admin.id}`, change)).body.error.code, 'last_admin');
    }
    assert.equal((await admin.request('POST', '/workspace/leave')).body.error.code, 'last_admin');
});

test('two admins who step down at once leave one', async () => {
    const mina = await signUpAdmin(server);
    const sam = await addColleague(mina, 'Sam', { level: 10 });
    await Promise.all([mina, sam].map((admin) => admin.request('PATCH', `/members/${admin.id}`, { level: 3 })));
    assert.equal((await mina.all('/members')).filter(({ level }) => level === 10).length, 1);
});

test('deactivating ends access, sockets and open invites, and keeps what they wrote', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    await admin.patch(`/members/${sam.id}`, { level: 10 });
    const invite = await sam.post('/invites', { level: 10 });
    const socket = await sam.connect();
    await socket.sendMessage(threadId, 'Last words');

    await admin.patch(`/members/${sam.id}`, { active: false });

    assert.equal(await socket.closed, 4404);
    assert.equal(await sam.status('GET', '/threads'), 404);
    assert.equal(await (await signUp(server)).status('POST', '/workspaces/join', { code: invite.code }), 400);
    assert.equal(await sam.status('POST', '/workspaces/join', await admin.post('/invites')), 403);
    assert.equal((await admin.all(`/threads/${threadId}/messages`))[0].text, 'Last words');
});

test('deactivating closes the shared link that they joined by, but no later one, and leaving closes none', async () => {
    const admin = await signUpAdmin(server);
    const join = async ({ code }) => {
        const person = await signUp(server);
        return Object.assign(person, await person.post('/workspaces/join', { code }));
    };
    const openLinks = async () => (await admin.all('/invites')).map(({ id }) => id);
    const theirs = await admin.post('/invites', { maxUses: 25 });
    const [sam, jo] = [await join(theirs), await join(theirs)];
    const later = await admin.post('/invites', { maxUses: 25 });
    await join(later);

    await jo.post('/workspace/leave');
    assert.deepEqual(await openLinks(), [later.id, theirs.id]);
    await admin.patch(`/members/${sam.id}`, { active: false });
    assert.deepEqual(await openLinks(), [later.id]);
    await assert.rejects(join(theirs), /was withdrawn/);
});
