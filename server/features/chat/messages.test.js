import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smallTeam } from '../../testing/client.js';
import { upload } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

async function chat() {
    const team = await smallTeam(server);
    const path = `/threads/${team.threadId}`;
    const say = (person, text, more) => person.post(`${path}/messages`, { text, ...more });
    return { ...team, path, say };
}

const alertsOf = async (person) =>
    (await person.all('/notifications?unread=true')).map(({ kind, text }) => `${kind}: ${text}`);

test('only the sender edits or deletes, and an edit is marked', async () => {
    const { admin, sam, jo, say } = await chat();
    const { id } = await say(sam, 'Plumber at 10');
    assert.equal(await admin.status('PATCH', `/messages/${id}`, { text: 'Mine now' }), 403);
    assert.equal(await admin.status('DELETE', `/messages/${id}`), 403);
    assert.equal(await jo.status('POST', `/messages/${id}/reactions`, { emoji: '👍' }), 404);
    const edited = await sam.patch(`/messages/${id}`, { text: 'Plumber at 11' });
    assert.ok(edited.editedAt);
    const stale = await sam.request('PATCH', `/messages/${id}`, {
        text: 'Plumber at 9',
        editedAt: '2020-01-01T00:00:00Z',
    });
    assert.deepEqual([stale.status, stale.body.current], [409, edited]);
});

test('an edit reaches quotes, search and notifications, and a deletion leaves the text nowhere', async () => {
    const { admin, sam, path, say } = await chat();
    const file = await upload(admin, { name: 'secret.txt' });
    const { id } = await say(admin, '@Sam the code is hunter2', { attachmentIds: [file.id], isNotice: true });
    await sam.post(`/messages/${id}/pin`, { isPinned: true });
    await say(sam, 'Got it', { replyToId: id });
    const { cursor } = await sam.get('/changes');
    async function placesWith(word) {
        const places = [
            `${path}/messages`,
            `${path}/pins`,
            path,
            `/search?q=${word}`,
            '/notifications',
            `/changes?cursor=${cursor}`,
        ];
        const answers = await Promise.all(places.map((place) => sam.get(place)));
        return places.filter((place, index) => JSON.stringify(answers[index]).includes(word)).length;
    }

    await admin.patch(`/messages/${id}`, { text: '@Sam the code is swordfish' });
    assert.deepEqual([await placesWith('hunter2'), await placesWith('swordfish')], [0, 6]);

    await admin.delete(`/messages/${id}`);
    assert.deepEqual([await placesWith('swordfish'), await placesWith('secret')], [0, 0]);
    assert.equal(await sam.status('GET', `/files/${file.id}/content`), 404);
    const { mentionCount, pinnedCount, notices, lastMessage } = await sam.get(path);
    assert.deepEqual([mentionCount, pinnedCount, notices, lastMessage.quote.isDeleted], [0, 0, [], true]);
    assert.ok((await say(admin, 'Again', { id })).deletedAt);
});

test('a reply or a forward cannot reach into a thread that the sender is not in', async () => {
    const { admin, sam, jo, say } = await chat();
    const direct = await sam.post('/threads', { type: 'direct', memberIds: [jo.id] });
    const hidden = await jo.post(`/threads/${direct.id}/messages`, { text: 'Between us' });
    await assert.rejects(say(admin, '', { forwardOfId: hidden.id }), /400/);
    await assert.rejects(say(admin, 'Hm', { replyToId: hidden.id }), /400/);
    await assert.rejects(say(sam, 'Hm', { replyToId: hidden.id }), /400/);
});

test('a forward has its own copy of the files and mentions nobody', async () => {
    const { admin, sam, jo, say } = await chat();
    const file = await upload(admin, { name: 'plan.txt', bytes: Buffer.from('plan') });
    const original = await say(admin, '@all see the plan', { attachmentIds: [file.id] });
    const group = await sam.post('/threads', { type: 'group', memberIds: [jo.id] });
    const forward = await sam.post(`/threads/${group.id}/messages`, { forwardOfId: original.id });
    await admin.delete(`/messages/${original.id}`);
    assert.deepEqual([forward.text, forward.forwardedFromId, group.name], ['@all see the plan', admin.id, 'Sam, Jo']);
    assert.equal(String((await jo.request('GET', `/files/${forward.attachmentIds[0]}/content`)).bytes), 'plan');
    assert.deepEqual(await alertsOf(jo), []);
});

test('reactions keep who reacted, and a repeat counts once', async () => {
    const { admin, sam, say } = await chat();
    const { id } = await say(admin, 'Done');
    const react = (person, emoji, isOn) => person.post(`/messages/${id}/reactions`, { emoji, isOn });
    for (const person of [sam, sam, admin]) await react(person, '👍');
    await react(sam, '❤️');
    assert.deepEqual((await react(sam, '❤️', false)).reactions, [{ emoji: '👍', memberIds: [sam.id, admin.id] }]);
    await assert.rejects(react(sam, '<b>'), /Choose an emoji/);
});

test('a mention counts and notifies until it is read, and only for members of the thread', async () => {
    const { admin, sam, jo, path, say } = await chat();
    const { id, seq } = await say(admin, 'Who has the key?');
    await admin.patch(`/messages/${id}`, { text: '@Sam Lee @Jo who has the key?' });
    assert.equal((await sam.get(path)).mentionCount, 1);
    assert.deepEqual([await alertsOf(sam), await alertsOf(jo)], [['mention: @Sam Lee @Jo who has the key?'], []]);
    assert.equal((await sam.post(`${path}/read`, { seq })).mentionCount, 0);
    assert.deepEqual(await alertsOf(sam), []);
});

test('muting holds back direct messages, and mentions only if it is whole', async () => {
    const { admin, sam } = await chat();
    const path = `/threads/${(await admin.post('/threads', { type: 'direct', memberIds: [sam.id] })).id}`;
    async function alertsUnder(mute) {
        await sam.post(`${path}/read`, { seq: 999 });
        await sam.patch(`${path}/settings`, { mute });
        for (const text of ['Hello', '@Sam hello']) await admin.post(`${path}/messages`, { text });
        return (await alertsOf(sam)).sort();
    }
    assert.deepEqual(await alertsUnder('off'), ['direct: Hello', 'mention: @Sam hello']);
    assert.deepEqual(await alertsUnder('exceptMentions'), ['mention: @Sam hello']);
    assert.deepEqual(await alertsUnder('all'), []);
    assert.equal((await admin.get(path)).mute, 'off');
});

test('deleting the latest message leaves its notification on the earlier unread ones that it stood for', async () => {
    const { admin, sam } = await chat();
    const path = `/threads/${(await admin.post('/threads', { type: 'direct', memberIds: [sam.id] })).id}`;
    const say = (text, more) => admin.post(`${path}/messages`, { text, ...more });
    async function alertsWithout({ id }) {
        await admin.delete(`/messages/${id}`);
        return (await alertsOf(sam)).sort();
    }
    await sam.post(`${path}/read`, { seq: (await say('Read long ago')).seq });
    const [first, second] = [await say('First'), await say('Second')];
    await sam.post(`${path}/messages`, { text: 'Written in the basement' });
    const [mention, laterMention] = [await say('@Sam one'), await say('@Sam two')];
    const [notice, laterNotice] = [await say('Hats', { isNotice: true }), await say('Boots', { isNotice: true })];
    const third = await say('Third');

    await alertsWithout(second);
    assert.deepEqual(await alertsWithout(third), ['direct: First', 'mention: @Sam two', 'notice: Boots']);
    assert.deepEqual(await alertsWithout(laterMention), ['direct: First', 'mention: @Sam one', 'notice: Boots']);
    assert.deepEqual(await alertsWithout(laterNotice), ['direct: First', 'mention: @Sam one', 'notice: Hats']);
    for (const message of [notice, mention]) await alertsWithout(message);
    assert.deepEqual(await alertsWithout(first), []);

    await say('Dismissed in the inbox');
    await sam.post('/notifications/read');
    assert.deepEqual(await alertsWithout(await say('Oops')), []);
});

test('sending does not mark as read what the sender never saw', async () => {
    const { admin, sam, path, say } = await chat();
    await say(admin, 'Stop work');
    await say(sam, 'Written in the basement');
    assert.equal((await sam.get(path)).unreadCount, 1);
    assert.deepEqual((await admin.get(`${path}/read`)).items, [{ memberId: admin.id, seq: 1 }]);
    assert.equal((await sam.post(`${path}/read`, { seq: 1 })).unreadCount, 0);
});

test('a message that waited says when it was written', async () => {
    const { sam, say } = await chat();
    const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
    const writtenAt = ago(40);
    assert.equal((await say(sam, 'Late', { writtenAt })).writtenAt, writtenAt);
    assert.equal((await say(sam, 'Prompt', { writtenAt: ago(1) })).writtenAt, undefined);
});

test('a notice stays with each person until they confirm it', async () => {
    const { admin, sam, jo, project, path, say } = await chat();
    await admin.patch(`/projects/${project.id}`, { addMemberIds: [jo.id] });
    const { id } = await say(admin, 'Hard hats from Monday', { isNotice: true });
    const openFor = async (person) => (await person.get(path)).notices.length;
    await sam.post(`/messages/${id}/confirm`);
    assert.deepEqual([await openFor(admin), await openFor(sam), await openFor(jo)], [1, 0, 1]);
    assert.equal(await admin.status('PATCH', `/messages/${id}`, { text: 'Pay cut from Monday' }), 403);

    assert.equal(await sam.status('POST', `/messages/${id}/remind`), 403);
    await admin.post(`/messages/${id}/remind`);
    assert.deepEqual([await alertsOf(sam), await alertsOf(jo)], [[], ['reminder: Hard hats from Monday']]);

    const { notice } = await jo.post(`/messages/${id}/confirm`);
    assert.deepEqual(
        [notice.confirmations.map(({ memberId }) => memberId), await openFor(admin)],
        [[sam.id, jo.id], 0],
    );
});

test('search and links stay within their thread', async () => {
    const { admin, sam, path, say } = await chat();
    const direct = await admin.post('/threads', { type: 'direct', memberIds: [sam.id] });
    await admin.post(`/threads/${direct.id}/messages`, { text: 'Tiles at https://tiles.example/a' });
    const here = await say(admin, 'Tiles at www.tiles.com');
    await say(admin, 'plan.md is not a link');
    assert.deepEqual([await sam.all(`${path}/search?q=tiles`), await sam.all(`${path}/links`)], [[here], [here]]);
});
