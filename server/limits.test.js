import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { MEGABYTE } from '@tcb/domain/limits';
import { smallTeam } from './testing/client.js';
import { tryUpload, upload } from './testing/files.js';
import { spawnServer } from './testing/process.js';
import { ROOT } from './testing/tcb.js';
import { placeOf, postTopic } from './testing/topics.js';

const letters = (count) => '가'.repeat(count);

test('each limit is refused by name, by a server whose heap is capped at 128 MB', async (t) => {
    const server = await spawnServer(ROOT, { NODE_OPTIONS: '--max-old-space-size=128' });
    t.after(server.remove);
    const { admin, project, threadId } = await smallTeam(server);
    const topic = await postTopic(admin, project);
    const messages = `/threads/${threadId}/messages`;
    const post = (path, body) => admin.request('POST', path, body);

    async function eleventhLevel(path, fields) {
        let parentId;
        for (let level = 0; level < 10; level++)
            parentId = (await admin.post(path, { ...fields, name: `Level ${level}`, parentId })).id;
        return post(path, { ...fields, name: 'Too deep', parentId });
    }

    const refusals = [
        [/200/, await post('/projects', { name: letters(201) })],
        [/10,000/, await post(messages, { text: letters(10_001) })],
        [/10,000/, await post(`/topics/${topic.id}/comments`, { body: letters(10_001) })],
        [/50,000/, await post('/topics', { ...placeOf(project), title: 'Long', body: letters(50_001) })],
        [/50,000/, await post('/tasks', { projectId: project.id, title: 'Long', notes: letters(50_001) })],
        [/20/, await post(messages, { attachmentIds: Array.from({ length: 21 }, () => randomUUID()) })],
        [/1 MB/, await post(messages, { text: 'x'.repeat(MEGABYTE) })],
        [/20 MB/, await tryUpload(admin, { bytes: Buffer.alloc(20 * MEGABYTE + 1) })],
        [/10/, await eleventhLevel('/folders', placeOf(project))],
        [/10/, await eleventhLevel('/departments')],
    ];
    for (const [limit, { status, body }] of refusals) {
        assert.ok([400, 413].includes(status), `${limit} answered ${status}`);
        assert.match(body.error.message, limit);
    }

    const socket = await admin.connect();
    socket.send({ type: 'message.send', text: 'x'.repeat(MEGABYTE) });
    await socket.closed;

    const huge = sharp({ create: { width: 10_001, height: 10_000, channels: 3, background: 'white' } });
    assert.equal((await upload(admin, { name: 'huge.png', bytes: await huge.png().toBuffer() })).hasThumbnail, false);
    assert.equal((await admin.post(messages, { text: letters(10_000) })).seq, 1);
});
