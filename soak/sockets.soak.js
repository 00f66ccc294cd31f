import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { smallTeam } from '../server/testing/client.js';
import { spawnServer } from '../server/testing/process.js';
import { ROOT } from '../server/testing/tcb.js';
import { SIZE } from './support/size.js';

const megabytesOf = ({ pid }) => Math.round(execFileSync('ps', ['-o', 'rss=', '-p', String(pid)]) / 1024);

async function teamOnOwnServer(t) {
    const server = await spawnServer(ROOT);
    t.after(server.remove);
    return { server, ...(await smallTeam(server)) };
}

test(`${SIZE.sockets} sockets reconnect at once, catch up, and hear the next message`, async (t) => {
    const { server, admin, sam, threadId } = await teamOnOwnServer(t);
    const { cursor } = await sam.get('/changes');
    async function connectAndCatchUp() {
        const socket = await sam.connect();
        await sam.get(`/changes?cursor=${cursor}`);
        return socket;
    }
    const connectAll = () => Promise.all(Array.from({ length: SIZE.sockets }, connectAndCatchUp));
    await connectAll();
    await server.stop();
    await server.start();

    const start = performance.now();
    const sockets = await connectAll();
    t.diagnostic(`back in ${Math.round(performance.now() - start)} ms, with the server at ${megabytesOf(server)} MB`);
    await admin.post(`/threads/${threadId}/messages`, { text: 'Everyone back?' });
    for (const socket of sockets)
        assert.equal((await socket.next(({ message }) => message)).message.text, 'Everyone back?');
});

test('a client that never reads is dropped, and the others hear everything', async (t) => {
    const { server, admin, sam, threadId } = await teamOnOwnServer(t);
    const [stuck, sender] = [await sam.connect(), await admin.connect()];
    stuck.webSocket.pause();
    const before = megabytesOf(server);
    const [rounds, perRound] = [40, 25];
    for (let round = 0; round < rounds; round++) {
        await Promise.all(Array.from({ length: perRound }, () => sender.sendMessage(threadId, '회'.repeat(10_000))));
    }
    t.diagnostic(`30 MB of messages took the server from ${before} to ${megabytesOf(server)} MB`);

    stuck.webSocket.resume();
    assert.equal(await stuck.closed, 1006);
    assert.ok(stuck.frames.length < (rounds * perRound) / 2);
    await sender.next(({ type, message }) => type === 'message.new' && message.seq === rounds * perRound);
});

test('the heartbeat finds a dead socket and spares a quiet one', async (t) => {
    const { admin, sam, threadId } = await teamOnOwnServer(t);
    const [dead, quiet] = [await sam.connect({ autoPong: false }), await admin.connect()];
    const start = performance.now();
    assert.equal(await dead.closed, 1006);
    t.diagnostic(`dropped after ${Math.round((performance.now() - start) / 1000)} s`);
    assert.equal((await quiet.sendMessage(threadId, 'Still here')).type, 'ack');
});
