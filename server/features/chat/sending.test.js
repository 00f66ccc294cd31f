import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

const isNew = (frame) => frame.type === 'message.new';
const texts = (messages) => messages.map((message) => message.text);

/** Frames arrive in order, so after this round trip nothing earlier is still on its way. */
async function settle(socket) {
    socket.send({ type: 'ping' });
    await socket.next((frame) => frame.type === 'pong');
}

test("a message reaches every socket of the thread's members and no other", async () => {
    const { admin, sam, jo, threadId } = await smallTeam(server);
    const sockets = await Promise.all([admin, admin, sam, jo].map((person) => person.connect()));
    const outsider = sockets.pop();
    const { message } = await sockets[0].sendMessage(threadId, '안녕하세요');
    for (const socket of sockets) assert.deepEqual((await socket.next(isNew)).message, message);
    await settle(outsider);
    assert.deepEqual(outsider.frames.filter(isNew), []);
    assert.equal((await outsider.sendMessage(threadId, 'Let me in')).error.code, 'not_found');
});

test('someone who is removed stops receiving and sending at once', async () => {
    const { admin, sam, project, threadId } = await smallTeam(server);
    const socket = await sam.connect();
    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    await admin.post(`/threads/${threadId}/messages`, { text: 'After Sam' });
    assert.equal((await socket.sendMessage(threadId, 'Still here?')).error.code, 'not_found');
    await socket.next(({ type }) => type === 'access');
    assert.deepEqual(socket.frames.filter(isNew), []);
});

test('a repeat after a restart, by either route, stores one message', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    const id = randomUUID();
    const { message } = await (await admin.connect()).sendMessage(threadId, 'Once', id);
    await server.restart();
    assert.deepEqual((await (await admin.connect()).sendMessage(threadId, 'Once', id)).message, message);
    assert.deepEqual(await admin.post(`/threads/${threadId}/messages`, { id, text: 'Once' }), message);
    assert.equal(await sam.status('POST', `/threads/${threadId}/messages`, { id, text: 'Mine' }), 409);
    assert.deepEqual(await sam.all(`/threads/${threadId}/messages`), [message]);
});

test('a burst keeps its order and has no gaps, though some of it is refused', async () => {
    const { admin, threadId } = await smallTeam(server);
    const socket = await admin.connect();
    const answers = await Promise.all(
        Array.from({ length: 300 }, (_, n) => socket.sendMessage(n % 3 === 0 ? randomUUID() : threadId, `n${n}`)),
    );
    const stored = await admin.all(`/threads/${threadId}/messages?after=0`);
    assert.deepEqual(
        stored,
        answers.filter(({ type }) => type === 'ack').map(({ message }) => message),
    );
    assert.deepEqual(
        stored.map(({ seq }) => seq),
        Array.from({ length: 200 }, (_, n) => n + 1),
    );
});

test('pages go back from the newest, and forward from `since` inclusive', async (t) => {
    const { admin, threadId } = await smallTeam(server);
    const path = `/threads/${threadId}/messages`;
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const sent = [];
    for (const [text, elapsed] of [
        ['a', 5],
        ['b', 5],
        ['c', 0],
        ['d', 5],
        ['e', 5],
    ]) {
        t.mock.timers.tick(elapsed);
        sent.push(await admin.post(path, { text }));
    }
    assert.deepEqual(texts(await admin.all(`${path}?limit=2`)), ['d', 'e', 'b', 'c', 'a']);
    assert.deepEqual(texts(await admin.all(`${path}?limit=2&since=${sent[2].sentAt}`)), ['b', 'c', 'd', 'e']);
    assert.deepEqual(await admin.get(`${path}?since=2999-01-01T00:00:00%2B09:00`), { items: [], next: null });
    assert.equal(await admin.status('GET', `${path}?cursor=nonsense`), 400);
});

test("`sentAt` does not go back with the server's clock", async (t) => {
    const { admin, threadId } = await smallTeam(server);
    const first = await admin.post(`/threads/${threadId}/messages`, { text: 'First' });
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() - 60_000 });
    assert.equal((await admin.post(`/threads/${threadId}/messages`, { text: 'Second' })).sentAt, first.sentAt);
});

test('unread counts follow a read position that never moves back or past the end', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    const send = (text) => admin.post(`/threads/${threadId}/messages`, { text });
    const readTo = async (seq) => (await sam.post(`/threads/${threadId}/read`, { seq })).unreadCount;
    for (const text of ['a', 'b', 'c']) await send(text);
    assert.equal((await admin.all('/threads'))[0].unreadCount, 0);
    assert.deepEqual([await readTo(0), await readTo(2), await readTo(1), await readTo(99)], [3, 1, 1, 0]);
    await send('d');
    assert.equal((await sam.all('/threads'))[0].unreadCount, 1);
});

test('two people have one direct thread, even when both open it at once', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const open = (from, to) => from.post('/threads', { type: 'direct', memberIds: [to.id] });
    const [first, second] = await Promise.all([open(sam, jo), open(jo, sam)]);
    assert.equal(first.id, second.id);
    assert.equal(await admin.status('GET', `/threads/${first.id}/messages`), 404);
});

test('a bad frame gets an error that names the cause, and the socket lives on', async () => {
    const { admin, threadId } = await smallTeam(server);
    const socket = await admin.connect();
    for (const raw of ['{', 'null', '[]', '{"type":"constructor"}']) socket.webSocket.send(raw);
    assert.match((await socket.sendMessage(threadId, 'x'.repeat(10_001))).error.fields.text, /10,000/);
    assert.match((await socket.sendMessage(threadId, ' \n ')).error.fields.text, /Write a message/);
    assert.equal((await socket.sendMessage(threadId, 'Fine')).type, 'ack');
    assert.equal(socket.frames.filter(({ type }) => type === 'error').length, 6);
});

test('a socket without a valid token is closed', async () => {
    const { admin } = await smallTeam(server);
    const socket = await Object.assign(admin, { accessToken: 'forged' }).connect();
    assert.equal(await socket.closed, 4401);
});
