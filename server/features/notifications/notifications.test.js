import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@tcb/domain/dates';
import { smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace, viewingAs } from '../../testing/spaces.js';
import { addComment, postTopic } from '../../testing/topics.js';
import { forgetOld } from './reading.js';

const server = useServer();

const say = (person, threadId, text, more) => person.post(`/threads/${threadId}/messages`, { text, ...more });
const inboxOf = async (person, query = '') =>
    (await person.all(`/notifications${query}`)).map(({ kind, text }) => `${kind}: ${text}`);
const countOf = async (person) => (await person.get('/notifications/count')).unread;

test('a conversation keeps one unread notification of each kind, and sockets hear only of new ones', async () => {
    const { admin, sam } = await smallTeam(server);
    const { id: threadId } = await admin.post('/threads', { type: 'direct', memberIds: [sam.id] });
    const socket = await sam.connect();
    await say(admin, threadId, '@Sam Lee the gate');
    await say(admin, threadId, 'One');
    const last = await say(admin, threadId, 'Two');
    await admin.patch(`/messages/${last.id}`, { text: 'Two,\n  reworded' });

    await socket.next(({ items }) => items?.some(({ record }) => record?.kind && record.text === 'Two, reworded'));
    assert.equal(socket.frames.filter(({ type }) => type === 'notification.new').length, 3);
    assert.deepEqual(await inboxOf(sam), ['direct: Two, reworded', 'mention: @Sam Lee the gate']);
    assert.deepEqual([await countOf(sam), await countOf(admin)], [2, 0]);
    socket.close();
});

test('in a group a reply tells the person answered, and a meeting all who have not muted it', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const { id: threadId } = await admin.post('/threads', { type: 'group', memberIds: [sam.id, jo.id] });
    await sam.patch(`/threads/${threadId}/settings`, { mute: 'exceptMentions' });
    const { id: replyToId } = await say(sam, threadId, 'Which gate?');
    await say(admin, threadId, 'North', { replyToId });
    await admin.delete(`/messages/${(await say(admin, threadId, 'South', { replyToId })).id}`);
    await say(admin, threadId, '@Sam Lee by the cabin', { replyToId });
    await say(admin, threadId, '', { meetingUrl: 'https://meet.example.com/gate' });

    assert.deepEqual(await inboxOf(sam), ['mention: @Sam Lee by the cabin', 'reply: North']);
    assert.deepEqual([await inboxOf(jo), await inboxOf(admin)], [['meeting: https://meet.example.com/gate'], []]);
});

test('marking as read spares what came later, and touches no one else', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    await say(admin, threadId, '@Sam Lee first');
    const [seen] = await sam.all('/notifications');
    await say(admin, threadId, `@Sam Lee ${'😀'.repeat(300)}`);

    assert.equal(await admin.post('/notifications/read', { id: seen.id }), undefined);
    assert.equal(await admin.status('GET', `/notifications/${seen.id}`), 404);
    const later = await sam.post('/notifications/read', { id: seen.id, upTo: seen.createdAt });
    assert.deepEqual([later.unread, later.text], [true, `@Sam Lee ${'😀'.repeat(190)}…`]);

    await sam.post('/notifications/read');
    assert.deepEqual([await countOf(sam), await inboxOf(sam, '?unread=true'), (await inboxOf(sam)).length], [0, [], 1]);
});

test('lost access takes a notification out of the list, the count and the feed', async () => {
    const { admin, sam, project, threadId } = await smallTeam(server);
    await say(admin, threadId, '@Sam Lee the safe code is 4711');
    await postTopic(admin, project, { body: '@Sam Lee look' });
    const [, { id }] = await sam.all('/notifications');

    await admin.patch('/workspace/permissions', { topic: { view: 5 } });
    assert.deepEqual([await countOf(sam), await inboxOf(sam)], [1, ['mention: @Sam Lee the safe code is 4711']]);

    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    assert.deepEqual([await countOf(sam), await sam.get('/notifications')], [0, { items: [], next: null }]);
    assert.equal(await sam.status('GET', `/notifications/${id}`), 404);
    const { cursor } = await sam.get('/changes');
    await sam.post('/notifications/read');
    assert.doesNotMatch(JSON.stringify(await sam.get(`/changes?cursor=${cursor}`)), /4711/);
});

test('a guest has an inbox and mutes, which hold nothing internal and which a preview does not show', async () => {
    const { admin, space, guest } = await teamWithSpace(server);
    const topic = await postTopic(guest, space);
    await addComment(admin, topic, 'On our way');
    await addComment(admin, topic, `@${guest.displayName} never pays`, { internal: true });
    const inbox = await inboxOf(guest);
    assert.equal(inbox.length, 1);
    assert.match(inbox[0], /^comment: .*On our way/);
    assert.deepEqual(await inboxOf(await viewingAs(admin, space.id, guest)), []);

    await guest.patch('/notifications/settings', { mute: ['status', 'comment'] });
    const settings = await guest.patch('/notifications/settings', { unmute: ['status'], mail: false });
    assert.deepEqual([settings.mutedKinds, settings.mail], [['comment'], false]);
    assert.deepEqual((await admin.get('/notifications/settings')).mutedKinds, []);
    assert.equal(await guest.status('PATCH', '/notifications/settings', { mute: ['everything'] }), 400);
});

test('notifications are forgotten after 90 days', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    await say(admin, threadId, '@Sam Lee hello');
    await forgetOld(server.services, Date.now() + 89 * DAY_MS);
    assert.equal(await countOf(sam), 1);
    await forgetOld(server.services, Date.now() + 91 * DAY_MS);
    assert.equal(await countOf(sam), 0);
});
