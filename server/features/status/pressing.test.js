import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { UNDO_MS } from '@tcb/domain/status';
import { smallTeam } from '../../testing/client.js';
import { picture, upload } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace } from '../../testing/spaces.js';
import { historyOf, idsByLabel, makeSet, setNamed } from '../../testing/status.js';
import { postTopic, pressLabel } from '../../testing/topics.js';

const server = useServer();

const undo = (person, topic, body = {}) => person.request('POST', `/topics/${topic.id}/status/undo`, body);

const statusNotices = async (person) =>
    (await person.all('/notifications'))
        .filter(({ group }) => group?.startsWith('status:'))
        .map(({ kind, text }) => `${kind}: ${text}`);

test('of presses made at once on the same status, one wins and the others get the topic as it is', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const { Doing, Done } = idsByLabel(await setNamed(admin, 'Work'));
    const topic = await postTopic(sam, project);
    const press = (person, statusId) =>
        person.request('POST', `/topics/${topic.id}/status`, {
            statusId,
            fromStatusId: topic.statusId,
            statusVersion: topic.statusVersion,
        });
    const [won, lost] = (await Promise.all([press(admin, Doing), press(sam, Done)])).sort(
        (a, b) => a.status - b.status,
    );
    assert.deepEqual([won.status, lost.status, lost.body.current.statusId], [200, 409, won.body.statusId]);

    await pressLabel(admin, topic, 'To do');
    assert.equal((await press(sam, Done)).status, 409, 'the same status at a later version is still unseen');
});

test('a repeated press is kept once, and history keeps the labels of its time', async () => {
    const { admin, project } = await smallTeam(server);
    const work = await setNamed(admin, 'Work');
    const topic = await postTopic(admin, project);
    const body = { statusId: idsByLabel(work).Doing, fromStatusId: topic.statusId, note: ' Started ' };
    const headers = { 'idempotency-key': randomUUID() };
    for (const attempt of [1, 2]) {
        assert.equal(
            (await admin.call('POST', `/topics/${topic.id}/status`, body, headers)).statusVersion,
            2,
            `try ${attempt}`,
        );
    }
    await admin.patch(`/status-sets/${work.id}`, {
        buttons: work.buttons.map((button) => ({ ...button, label: `${button.label}!` })),
    });
    await pressLabel(admin, topic, 'Done!');
    assert.deepEqual(await historyOf(admin, topic), ['press To do > Doing: Started', 'press Doing! > Done!']);
});

test('a photo rule takes a picture of the presser’s own, which then follows the topic', async () => {
    const { admin, sam, jo, project } = await smallTeam(server);
    const set = await makeSet(admin, 'Snag', { Found: {}, Fixed: { needsPhoto: true } });
    await assert.rejects(
        postTopic(sam, project, { statusSetId: set.id, statusId: idsByLabel(set).Fixed }),
        /needs a photo/,
    );
    const topic = await postTopic(sam, project, { statusSetId: set.id });
    const fix = (...files) => pressLabel(sam, topic, 'Fixed', { attachmentIds: files.map(({ id }) => id) });
    const bytes = await picture();
    await assert.rejects(fix(), /needs a photo/);
    await assert.rejects(fix(await upload(sam, { name: 'wall.txt', mime: 'text/plain' })), /needs a photo/);
    await assert.rejects(fix(await upload(admin, { name: 'theirs.jpg', bytes })), / 40[04] /);

    const photo = await upload(sam, { name: 'wall.jpg', bytes });
    await fix(photo);
    const content = `/files/${photo.id}/content`;
    assert.deepEqual([await admin.status('GET', content), await jo.status('GET', content)], [200, 404]);
    assert.equal(await jo.status('GET', `/topics/${topic.id}/status/history`), 404);
    await sam.delete(`/topics/${topic.id}`);
    assert.equal(await admin.status('GET', content), 404);
});

test("a press that takes its topic's id leaves the topic's own files alone", async () => {
    const { admin, sam, project } = await smallTeam(server);
    const [plan, mine] = [await upload(admin), await upload(sam)];
    const topic = await postTopic(admin, project, { attachmentIds: [plan.id], ownerId: sam.id });
    await pressLabel(sam, topic, 'Doing', { pressId: topic.id, attachmentIds: [mine.id] });
    assert.equal(await admin.status('GET', `/files/${plan.id}/content`), 200);
});

test('an undo restores the status before my own last press, and is an entry too', async (t) => {
    const { admin, sam, project } = await smallTeam(server);
    const set = await makeSet(admin, 'One way', { Open: { next: ['Shut'] }, Shut: { next: ['Gone'] }, Gone: {} });
    const topic = await postTopic(sam, project, { statusSetId: set.id });
    assert.equal((await undo(sam, topic)).status, 409);
    await pressLabel(admin, topic, 'Shut');
    assert.equal((await undo(sam, topic)).status, 409);
    const { body: restored } = await undo(admin, topic);
    assert.deepEqual([restored.statusId, restored.statusAt], [topic.statusId, topic.statusAt]);
    assert.equal((await undo(admin, topic)).status, 409);
    assert.deepEqual(await historyOf(sam, topic), ['press Open > Shut', 'undo Shut > Open']);
    assert.deepEqual(await statusNotices(sam), ['status: Moved back to “Open”']);

    const { statusChangeId: pressId } = await pressLabel(sam, topic, 'Shut');
    await pressLabel(sam, topic, 'Gone');
    assert.match((await undo(sam, topic, { pressId })).body.error.message, /nothing has followed/);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + UNDO_MS.accepted + 1000 });
    assert.match((await undo(sam, topic)).body.error.message, /too late/);
});

test('followers hear of a press, and whoever it now waits on hears that it is their turn', async () => {
    const { admin, sam, jo, project } = await smallTeam(server);
    await admin.patch(`/projects/${project.id}`, { addMemberIds: [jo.id] });
    const topic = await postTopic(sam, project, {
        statusSetId: (await setNamed(admin, 'Issue')).id,
        ownerId: admin.id,
    });
    await jo.put(`/topics/${topic.id}/following`, { isFollowing: true });
    await pressLabel(admin, topic, 'Fixed', { note: 'New valve' });
    const text = 'Moved from “Open” to “Fixed”: New valve';
    assert.deepEqual(await Promise.all([admin, sam, jo].map(statusNotices)), [
        [],
        [`turn: ${text}`],
        [`status: ${text}`],
    ]);
});

test("a press's note tells those whom it mentions, and an undo takes that back", async () => {
    const { admin, sam, project } = await smallTeam(server);
    const topic = await postTopic(sam, project);
    await pressLabel(sam, topic, 'Doing', { note: '@Mina has the key' });
    assert.deepEqual(await statusNotices(admin), ['mention: Moved from “To do” to “Doing”: @Mina has the key']);
    await undo(sam, topic);
    assert.deepEqual(await statusNotices(admin), []);
});

test("a press's note is found by those who see its topic, for as long as that lasts", async () => {
    const { admin, guest, space, project } = await teamWithSpace(server);
    const found = async (person) => (await person.get('/search?q=brass')).comments.map(({ hit }) => hit);
    const request = await postTopic(admin, space, { title: 'Handles' });
    await pressLabel(admin, request, 'Ask customer', { note: 'Brass or steel?' });
    await pressLabel(admin, await postTopic(admin, project), 'Doing', { note: 'Brass is dear' });
    const hit = { title: '#1 Handles', excerpt: 'Brass or steel?', link: `/topics/${request.id}` };
    assert.deepEqual(await found(guest), [hit]);
    assert.equal((await found(admin)).length, 2);
    await admin.delete(`/topics/${request.id}`);
    assert.deepEqual([(await found(guest)).length, (await found(admin)).length], [0, 1]);
});

test('guests meet only their wording: in sets, history, notifications, refusals and frames', async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const set = await makeSet(admin, 'SECRET name', {
        'SECRET triage': { guestLabel: 'Received', who: 'level', minLevel: 3 },
        'SECRET chase': { guestLabel: 'Over to you', who: 'level', minLevel: 3, turn: 'requester', stuckAfterHours: 4 },
        'SECRET invoice': { guestLabel: 'Accepted', who: 'guests', isDone: true },
    });
    const ids = idsByLabel(set);
    const [socket, { cursor }] = [await guest.connect(), await guest.get('/changes')];
    await admin.patch(`/spaces/${space.id}`, { statusSetId: set.id });
    const topic = await postTopic(guest, space);
    await pressLabel(sam, topic, 'SECRET chase');

    const press = (statusId, fromStatusId) =>
        guest.request('POST', `/topics/${topic.id}/status`, { statusId, fromStatusId });
    const stale = await press(ids['SECRET invoice'], ids['SECRET triage']);
    const closed = await press(ids['SECRET triage'], ids['SECRET chase']);
    assert.deepEqual([stale.status, closed.body.error.message], [409, 'Only staff may press “Received”']);
    assert.deepEqual(await statusNotices(guest), ['turn: Moved from “Received” to “Over to you”']);
    const waiting = await guest.get('/waiting');
    await pressLabel(guest, topic, 'Accepted');
    assert.deepEqual(await historyOf(guest, topic), ['press Received > Over to you', 'press Over to you > Accepted']);
    assert.equal((await historyOf(sam, topic))[1], 'press SECRET chase > SECRET invoice');

    await socket.next((frame) => JSON.stringify(frame).includes('"seq":3'));
    socket.close();
    const reads = await Promise.all(['/status-sets', `/changes?cursor=${cursor}`, '/notifications'].map(guest.get));
    assert.doesNotMatch(JSON.stringify([reads, waiting, stale.body, socket.frames]), /SECRET|minLevel|stuckAfter/);
    assert.equal(await guest.status('GET', '/board'), 404);
});

test('guests have a set only while something in their space uses it', async () => {
    const { admin, guest, space, project } = await teamWithSpace(server);
    const [issue, work] = [await setNamed(admin, 'Issue'), await setNamed(admin, 'Work')];
    const held = async () => (await guest.all('/status-sets')).map(({ id }) => id).sort();
    await admin.post('/spaces', { name: 'Another', statusSetId: issue.id });
    assert.deepEqual(await held(), [space.statusSetId]);
    assert.equal(await guest.status('GET', `/status-sets/${issue.id}`), 404);

    const topic = await postTopic(admin, space, { statusSetId: issue.id });
    const task = await admin.post('/tasks', { projectId: project.id, title: 'Paint' });
    await admin.post(`/spaces/${space.id}/shares`, { itemType: 'task', itemId: task.id });
    assert.deepEqual(await held(), [space.statusSetId, issue.id, work.id].sort());

    const { cursor } = await guest.get('/changes');
    await admin.delete(`/topics/${topic.id}`);
    await admin.delete(`/spaces/${space.id}/shares/task/${task.id}`);
    assert.deepEqual(await held(), [space.statusSetId]);
    const { items } = await guest.get(`/changes?cursor=${cursor}`);
    assert.deepEqual(
        items.filter(({ type }) => type === 'statusSet').map(({ record }) => record),
        [null, null],
    );
});
