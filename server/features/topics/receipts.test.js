import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { addComment, postTopic, pressLabel, readTopic } from '../../testing/topics.js';

const server = useServer();

const readBy = ({ readCount, readerCount }) => `${readCount}/${readerCount}`;

async function teamOfThree() {
    const team = await smallTeam(server);
    await team.admin.patch(`/projects/${team.project.id}`, { addMemberIds: [team.jo.id] });
    return { ...team, topic: await postTopic(team.admin, team.project) };
}

test('a receipt keeps its first time, and a batch passes over what it cannot see', async () => {
    const { admin, sam, project, topic } = await teamOfThree();
    const elsewhere = await addComment(admin, await postTopic(admin, project), 'Elsewhere');
    const receipts = () => admin.get(`/topics/${topic.id}/receipts`);
    await readTopic(admin, topic);
    await readTopic(sam, topic, [elsewhere, { id: randomUUID() }]);
    const first = await receipts();
    assert.equal(readBy(first), '1/2');
    assert.deepEqual(
        first.items.map(({ displayName, readAt }) => [displayName, Boolean(readAt)]),
        [
            ['Sam Lee', true],
            ['Jo Okafor', false],
        ],
    );
    await readTopic(sam, topic);
    assert.deepEqual(await receipts(), first);
    assert.equal(readBy(await admin.get(`/comments/${elsewhere.id}/receipts`)), '0/2');
});

test('"Read by n/m" counts the active people who can see the post today, less its author', async () => {
    const { admin, sam, jo, project, topic } = await teamOfThree();
    const comment = await addComment(sam, topic, 'Seen?');
    await readTopic(jo, topic, [comment]);
    async function expectReadBy(expected) {
        const [listed] = await admin.all(`/topics/${topic.id}/comments`);
        assert.deepEqual([listed, await admin.get(`/comments/${comment.id}/receipts`)].map(readBy), [
            expected,
            expected,
        ]);
    }
    await expectReadBy('1/2');
    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    await expectReadBy('1/2');
    await admin.patch(`/members/${jo.id}`, { active: false });
    await expectReadBy('0/1');
});

test('a topic is unread until its newest post is read, and a deleted comment leaves no mark', async () => {
    const { admin, sam, topic } = await teamOfThree();
    async function expectUnread(isUnread) {
        assert.equal((await sam.get(`/topics/${topic.id}`)).isUnread, isUnread);
        assert.equal((await sam.all('/topics?unread=true')).length, Number(isUnread));
        assert.deepEqual(await sam.get('/topics/unread-count'), { count: Number(isUnread) });
    }
    assert.equal((await admin.get(`/topics/${topic.id}`)).isUnread, false);
    await expectUnread(true);
    const [first, second] = [await addComment(admin, topic, 'One'), await addComment(admin, topic, 'Two')];
    await readTopic(sam, topic);
    await admin.delete(`/comments/${second.id}`);
    await expectUnread(true);
    await readTopic(sam, topic, [first]);
    await expectUnread(false);
    await admin.delete(`/comments/${(await addComment(admin, topic, 'Oops')).id}`);
    await expectUnread(false);
    await addComment(admin, topic, 'Three');
    await addComment(sam, topic, 'Answered');
    await expectUnread(false);
});

test('receipts that waited offline leave the notifications about what came later', async () => {
    const { admin, sam, topic } = await teamOfThree();
    const unreadKinds = async () => (await sam.all('/notifications?unread=true')).map(({ kind }) => kind).sort();
    const report = (body) => sam.post(`/topics/${topic.id}/receipts`, { hasReadTopic: true, ...body });
    await admin.patch(`/topics/${topic.id}`, { ownerId: sam.id });
    const mention = await addComment(admin, topic, '@Sam Lee today, please');
    const { version } = await pressLabel(admin, topic, 'Doing');

    await report({ seenVersion: topic.version });
    assert.deepEqual(await unreadKinds(), ['assignment', 'mention', 'status']);
    await report({ seenVersion: version });
    assert.deepEqual(await unreadKinds(), ['mention']);
    await report({ commentIds: [mention.id] });
    assert.deepEqual(await unreadKinds(), []);
});

test('a reminder goes to those who have not read, from the author, and not twice in a row', async () => {
    const { admin, sam, jo, topic } = await teamOfThree();
    const path = `/topics/${topic.id}/reminders`;
    await readTopic(sam, topic);
    assert.equal(await sam.status('POST', path, {}), 403);
    await admin.post(path);
    assert.deepEqual(await sam.all('/notifications'), []);
    assert.equal((await jo.all('/notifications?unread=true'))[0].kind, 'reminder');
    assert.equal(await admin.status('POST', path, {}), 409);
    await readTopic(jo, topic);
    assert.deepEqual(await jo.all('/notifications?unread=true'), []);
});
