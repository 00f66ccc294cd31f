import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client, eventually, smallTeam } from '../../server/testing/client.js';
import { uploadForm } from '../../server/testing/files.js';
import { placeOf, postTopic } from '../../server/testing/topics.js';
import { Follower } from './Follower.js';

const MOST_WRITES_PER_LANE = 20_000;
const MOST_TRIES = 2000;

/**
 * Messages, presses and uploads against whichever of `servers` answers, each repeated under its key
 * until it is acknowledged. `verify()` stops it and checks that nothing was lost or doubled.
 */
export async function startLoad(servers) {
    const { admin, sam, project, threadId } = await smallTeam(servers[0]);
    const topic = await postTopic(admin, project);
    const { buttons } = await admin.get(`/status-sets/${topic.statusSetId}`);
    const acknowledged = { messageIds: [], presses: 0, files: new Map() };
    const faults = new Set();
    let isRunning = true;
    let turn = 0;

    const anywhere = ({ accessToken }) => new Client(servers[turn++ % servers.length].url, { accessToken });

    async function persist(person, ...call) {
        for (let tries = 0; tries < MOST_TRIES; tries++) {
            const answer = await anywhere(person)
                .request(...call)
                .catch(() => null);
            if (answer?.status === 200) return answer.body;
            assert.ok(!answer || answer.status >= 500, `${call[1]}: ${answer?.bytes}`);
            if (answer) faults.add(answer.body.error.code);
            await sleep(50);
        }
        throw new Error(`${call[1]} never went through`);
    }

    async function sendMessage(person) {
        const id = randomUUID();
        await persist(person, 'POST', `/threads/${threadId}/messages`, { id, text: `Message ${id}` });
        acknowledged.messageIds.push(id);
    }

    async function press() {
        const [fromStatusId, statusId] = [0, 1].map(
            (step) => buttons[(acknowledged.presses + step) % buttons.length].id,
        );
        await persist(
            admin,
            'POST',
            `/topics/${topic.id}/status`,
            { statusId, fromStatusId },
            { 'idempotency-key': randomUUID() },
        );
        acknowledged.presses++;
    }

    async function uploadFile() {
        const [id, bytes] = [randomUUID(), randomBytes(20_000)];
        await persist(sam, 'POST', '/files', ...uploadForm({ id, ...placeOf(project), name: `${id}.bin`, bytes }));
        acknowledged.files.set(id, bytes);
    }

    async function lane(write) {
        for (let count = 0; isRunning && count < MOST_WRITES_PER_LANE; count++) await write();
    }

    const followers = [admin, sam].map((person) => new Follower(() => anywhere(person), threadId));
    await eventually(() => followers.every(({ socket }) => socket));
    const lanes = Promise.all([
        ...[admin, admin, sam, sam].map((person) => lane(() => sendMessage(person))),
        lane(press),
        lane(uploadFile),
    ]);

    async function expectStored(reader) {
        const messages = await reader.all(`/threads/${threadId}/messages?after=0&limit=200`);
        assert.deepEqual(messages.map(({ id }) => id).sort(), acknowledged.messageIds.toSorted());
        assert.equal(messages.at(-1).seq, messages.length);
        assert.equal((await reader.all(`/topics/${topic.id}/status/history?limit=200`)).length, acknowledged.presses);
        const files = await reader.all(`/files?projectId=${project.id}&limit=200`);
        assert.deepEqual(files.map(({ id }) => id).sort(), [...acknowledged.files.keys()].sort());
        for (const [id, bytes] of acknowledged.files)
            assert.ok((await reader.request('GET', `/files/${id}/content`)).bytes.equals(bytes));
        return messages;
    }

    return {
        faults,

        /** Resolves once more of every kind of write has been acknowledged. */
        async progress() {
            const counts = () => [acknowledged.messageIds.length, acknowledged.presses, acknowledged.files.size];
            const before = counts();
            await Promise.race([
                lanes,
                eventually(() => counts().every((count, kind) => count > before[kind]), 60_000),
            ]);
        },

        async verify() {
            isRunning = false;
            try {
                await lanes;
                const reader = anywhere(admin);
                const messages = await expectStored(reader);
                const { version, statusId } = await reader.get(`/topics/${topic.id}`);
                for (const follower of followers) {
                    await eventually(
                        () =>
                            follower.messages.size === messages.length &&
                            follower.topics.get(topic.id).version === version,
                    );
                    assert.deepEqual(
                        messages.map(({ seq }) => follower.messages.get(seq)),
                        messages,
                    );
                    assert.equal(follower.topics.get(topic.id).statusId, statusId);
                }
            } finally {
                await Promise.all(followers.map((follower) => follower.stop()));
            }
            return `${acknowledged.messageIds.length} messages, ${acknowledged.presses} presses and ${acknowledged.files.size} uploads`;
        },
    };
}
