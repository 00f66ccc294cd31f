import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { audiences } from '@tcb/domain/audiences';
import { smallTeam } from '../../testing/client.js';
import { upload } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';
import { addComment, postTopic } from '../../testing/topics.js';

const server = useServer();

const search = (person, query) => person.get(`/search?q=${encodeURIComponent(query)}`);
const messagesFor = async (person, query) => (await search(person, query)).messages.map(({ text }) => text);

test('case 16: two Korean characters are found inside a word', async () => {
    const { admin, sam, jo, threadId } = await smallTeam(server);
    await admin.post(`/threads/${threadId}/messages`, { text: '주간회의를 시작합니다' });
    assert.deepEqual(await messagesFor(sam, '회의'), ['주간회의를 시작합니다']);
    assert.deepEqual(await messagesFor(jo, '회의'), []);
});

test('hidden hits do not crowd out visible ones, and a type gives its newest 50', async () => {
    const { admin, jo, threadId } = await smallTeam(server);
    const direct = await admin.post('/threads', { type: 'direct', memberIds: [jo.id] });
    const socket = await admin.connect();
    await socket.sendMessage(direct.id, 'Invoice for Jo');
    await Promise.all(Array.from({ length: 150 }, (_, n) => socket.sendMessage(threadId, `invoice ${n}`)));
    assert.deepEqual(await messagesFor(jo, 'INVO'), ['Invoice for Jo']);
    const newest = await messagesFor(admin, 'invoice');
    assert.deepEqual([newest.length, newest[0], newest[49]], [50, 'invoice 149', 'invoice 100']);
});

test('comments on topics and on files share their 50 by age', async () => {
    const { admin, project } = await smallTeam(server);
    const topic = await postTopic(admin, project, { title: 'Doors' });
    const file = await upload(admin, { containerType: 'project', containerId: project.id });
    const onFile = (body) => admin.post(`/files/${file.id}/comments`, { body });
    for (let n = 0; n < 50; n++) await onFile(`Hinge ${n}`);
    for (let n = 50; n < 100; n++) await addComment(admin, topic, `Hinge ${n}`);
    await onFile('Hinge 100');
    const bodies = (await search(admin, 'hinge')).comments.map(({ body }) => body);
    assert.deepEqual([bodies.length, bodies[0], bodies[49]], [50, 'Hinge 100', 'Hinge 51']);
});

test('an old hit is found behind thousands of newer entries, after the new hits', async () => {
    const { admin, threadId } = await smallTeam(server);
    await admin.post(`/threads/${threadId}/messages`, { text: 'Old quote' });
    const audience = audiences.staff(admin.workspaceId);
    await server.services.write(admin.workspaceId, (tx) => {
        for (let n = 0; n < 9000; n++)
            tx.index('message', { id: randomUUID(), audience, text: n < 200 ? 'quote' : 'ok' });
    });
    await admin.post(`/threads/${threadId}/messages`, { text: 'New quote' });
    assert.deepEqual(await messagesFor(admin, 'quote'), ['New quote', 'Old quote']);
});

test('the answer has every group, and a hit says how to show it and where it opens', async () => {
    const { admin, project } = await smallTeam(server);
    const topic = await postTopic(admin, project, { title: 'Tiles', body: 'Green for the café' });
    const answer = await search(admin, 'CAFE');
    assert.deepEqual(Object.keys(answer), ['tasks', 'topics', 'comments', 'messages', 'files', 'forms', 'members']);
    assert.deepEqual(answer.topics[0].hit, {
        title: '#1 Tiles',
        excerpt: 'Green for the café',
        link: `/topics/${topic.id}`,
    });
});

test('query syntax is text, and one character is too few', async () => {
    const { admin, sam } = await smallTeam(server);
    assert.deepEqual(
        (await search(admin, '"sam" (lee*')).members.map(({ id }) => id),
        [sam.id],
    );
    assert.deepEqual((await search(admin, 'sam OR jo')).members, []);
    assert.equal(await admin.status('GET', '/search?q=s'), 400);
});
