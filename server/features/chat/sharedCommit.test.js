import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

/** Sends each `[socket, fields]` in turn while the write queue is held, so that they all share one commit. */
async function sendTogether(workspaceId, sends) {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await new Promise((isHeld) => server.services.write(workspaceId, () => (isHeld(), held)));
    for (const [socket, fields] of sends) {
        socket.frames.length = 0;
        socket.send({ type: 'message.send', id: randomUUID(), ...fields });
        socket.send({ type: 'ping' });
        await socket.next(({ type }) => type === 'pong');
    }
    release();
    await server.services.finishWrites();
}

test('messages that share a commit count as read and unread as if sent one by one', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    const [mine, sams] = [await admin.connect(), await sam.connect()];
    const states = () =>
        Promise.all(
            [admin, sam].map(async (person) => {
                const { readSeq, unreadCount } = await person.get(`/threads/${threadId}`);
                return { readSeq, unreadCount };
            }),
        );
    const sendInOrder = (sockets) =>
        sendTogether(
            admin.workspaceId,
            sockets.map((socket) => [socket, { threadId, text: 'Hello' }]),
        );

    await sendInOrder([mine, mine, sams, mine, sams]);
    assert.deepEqual(await states(), [
        { readSeq: 2, unreadCount: 2 },
        { readSeq: 0, unreadCount: 3 },
    ]);
    await sam.post(`/threads/${threadId}/read`, { seq: 5 });
    await sendInOrder([sams, mine, mine, sams]);
    assert.deepEqual(await states(), [
        { readSeq: 2, unreadCount: 4 },
        { readSeq: 6, unreadCount: 2 },
    ]);
});

test('each message of a shared commit is checked and notified as its own sender', async () => {
    const { admin, sam, jo, threadId } = await smallTeam(server);
    const direct = await jo.post('/threads', { type: 'direct', memberIds: [sam.id] });
    const [mine, jos] = [await admin.connect(), await jo.connect()];
    const texts = async (id) => (await sam.all(`/threads/${id}/messages`)).map(({ text }) => text);

    await sendTogether(admin.workspaceId, [
        [jos, { threadId: direct.id, text: 'Lunch?' }],
        [mine, { threadId, text: '@all Site visit' }],
    ]);
    const kindsFor = async (person) => (await person.all('/notifications')).map(({ kind }) => kind).sort();
    assert.deepEqual(await Promise.all([admin, sam, jo].map(kindsFor)), [[], ['direct', 'mention'], []]);

    await sendTogether(admin.workspaceId, [
        [mine, { threadId, text: 'At nine' }],
        [jos, { threadId, text: 'Not my project' }],
    ]);
    assert.equal((await jos.next(({ type }) => type === 'error')).error.status, 404);
    assert.deepEqual(await texts(threadId), ['@all Site visit', 'At nine']);
});

test('a message may be repeated and answered within its own commit', async () => {
    const { admin, threadId } = await smallTeam(server);
    const socket = await admin.connect();
    const question = { id: randomUUID(), threadId, text: 'Which tiles?' };
    await sendTogether(admin.workspaceId, [
        [socket, question],
        [socket, question],
        [socket, { threadId, text: 'Green', replyToId: question.id }],
    ]);
    const stored = await admin.all(`/threads/${threadId}/messages`);
    assert.deepEqual(
        stored.map(({ seq, text, quote }) => [seq, text, quote?.text]),
        [
            [1, 'Which tiles?', undefined],
            [2, 'Green', 'Which tiles?'],
        ],
    );
});
