import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

test('a newcomer sees the history without it counting as unread, or as read', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const path = `/threads/${(await sam.post('/threads', { type: 'group', name: 'Site', memberIds: [jo.id] })).id}`;
    await sam.post(`${path}/messages`, { text: 'Earlier' });
    await jo.patch(path, { addMemberIds: [admin.id], name: 'Site team' });
    const { name, unreadCount } = await admin.get(path);
    assert.deepEqual([name, unreadCount, (await admin.all(`${path}/messages`)).length], ['Site team', 0, 1]);
    assert.deepEqual(
        (await sam.all(`${path}/read`)).map(({ memberId }) => memberId),
        [sam.id],
    );
});

test('anyone may leave a group, and only its starter or a manager removes others', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const path = `/threads/${(await sam.post('/threads', { type: 'group', memberIds: [jo.id, admin.id] })).id}`;
    assert.equal(await jo.status('PATCH', path, { removeMemberIds: [admin.id] }), 403);
    assert.equal(await jo.status('PATCH', path, { removeMemberIds: [jo.id] }), 204);
    assert.equal(await jo.status('PATCH', path, { addMemberIds: [jo.id] }), 404);
    assert.deepEqual((await sam.patch(path, { removeMemberIds: [admin.id] })).memberIds, [sam.id]);
});

test('nobody joins a project or a direct thread through the chat', async () => {
    const { admin, sam, jo, threadId } = await smallTeam(server);
    const direct = await admin.post('/threads', { type: 'direct', memberIds: [sam.id] });
    for (const id of [threadId, direct.id])
        assert.equal(await admin.status('PATCH', `/threads/${id}`, { addMemberIds: [jo.id] }), 403);
});

test("a work group's thread follows its members, and outlives it", async () => {
    const { admin, sam, jo } = await smallTeam(server);
    assert.equal(await sam.status('POST', '/groups', { name: 'Joiners' }), 403);
    const { id, threadId } = await admin.post('/groups', { name: 'Joiners', memberIds: [sam.id] });
    const path = `/threads/${threadId}`;
    await sam.post(`${path}/messages`, { text: 'Oak is in' });
    assert.equal(await admin.status('GET', path), 404);

    await admin.patch(`/groups/${id}`, { name: 'Joinery', addMemberIds: [jo.id], removeMemberIds: [sam.id] });
    assert.deepEqual([(await jo.get(path)).name, await sam.status('GET', path)], ['Joinery', 404]);
    assert.deepEqual((await jo.get('/me')).member.groupIds, [id]);

    await admin.delete(`/groups/${id}`);
    assert.deepEqual([await jo.all('/groups'), (await jo.get('/me')).member.groupIds], [[], []]);
    assert.equal((await jo.patch(path, { addMemberIds: [sam.id] })).lastMessage.text, 'Oak is in');
});

test("typing reaches the thread's members and nobody else", async () => {
    const { admin, sam, jo, threadId } = await smallTeam(server);
    const [minas, sams, jos] = await Promise.all([admin, sam, jo].map((person) => person.connect()));
    sams.send({ type: 'typing', threadId });
    assert.equal((await minas.next(({ type }) => type === 'typing')).memberId, sam.id);
    jos.send({ type: 'typing', threadId });
    await jos.next(({ type }) => type === 'error');
    assert.deepEqual(
        jos.frames.map(({ type }) => type),
        ['ready', 'error'],
    );
});

test('a meeting is the linked room, or a new one on the service, and always https', async () => {
    const { admin, sam, jo, threadId } = await smallTeam(server);
    const meet = async () => (await sam.request('POST', '/meetings', { threadId })).body;
    assert.equal((await meet()).error.code, 'no_meeting_service');

    assert.equal(await sam.status('PUT', '/meeting-service', { name: 'Jitsi', roomAddress: 'meet.example.com' }), 403);
    await admin.put('/meeting-service', { name: 'Jitsi', roomAddress: ' meet.example.com/ ' });
    const [first, second] = [await meet(), await meet()];
    assert.match(first.meetingUrl, /^https:\/\/meet\.example\.com\/[a-z0-9]{20}$/);
    assert.notEqual(first.meetingUrl, second.meetingUrl);

    for (const meetingUrl of [
        'http://rooms.example/1',
        'javascript:alert(1)',
        'https://meet.example.com@evil.example',
    ]) {
        assert.equal(await sam.status('PATCH', `/threads/${threadId}`, { meetingUrl }), 400);
        assert.equal(await sam.status('POST', `/threads/${threadId}/messages`, { meetingUrl }), 400);
    }
    await sam.patch(`/threads/${threadId}`, { meetingUrl: 'https://rooms.example/1?pwd=x' });
    assert.equal((await meet()).meetingUrl, 'https://rooms.example/1?pwd=x');
    assert.equal(await jo.status('POST', '/meetings', { threadId }), 404);
});
