import assert from 'node:assert/strict';
import { test } from 'node:test';
import { picture, upload } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';
import { addGuest, teamWithSpace } from '../../testing/spaces.js';
import { addComment, placeOf, postTopic, pressLabel, readTopic, topicsPath } from '../../testing/topics.js';

const server = useServer();

const waitingOn = async (person) => (await person.all('/waiting')).map(({ title, pill }) => `${title}: ${pill.label}`);

test("a topic that staff wrote for themselves never counts as waiting on the space's guests", async () => {
    const { sam, space } = await teamWithSpace(server);
    const topic = await postTopic(sam, space);
    for (const label of ['In progress', 'Ready to sign off']) await pressLabel(sam, topic, label);
    const [{ waitingOnStaff, waitingOnGuests }] = await sam.all('/spaces/summaries');
    assert.deepEqual([waitingOnStaff, waitingOnGuests], [1, 0]);
});

test('a request that staff write down for a guest is theirs to sign off, and nobody else can', async () => {
    const { admin, sam, guest, space, project } = await teamWithSpace(server);
    const request = await postTopic(sam, space, { title: 'By phone', requesterId: guest.id, ownerId: sam.id });
    assert.equal((await guest.all('/notifications'))[0].title, '#1 By phone');
    for (const label of ['In progress', 'Ready to sign off']) await pressLabel(sam, request, label);
    assert.deepEqual([await waitingOn(guest), await waitingOn(sam)], [['#1 By phone: Ready for your sign-off'], []]);
    assert.equal((await sam.all('/spaces/summaries'))[0].waitingOnGuests, 1);
    await assert.rejects(pressLabel(sam, request, 'Signed off'), /Only the requester/);
    await pressLabel(guest, request, 'Signed off');

    const stranger = await addGuest(admin, (await admin.post('/spaces', { name: 'Oak & Co' })).id, 'Tom Oakley');
    for (const requesterId of [admin.id, stranger.id]) {
        assert.equal(await admin.status('PATCH', `/topics/${request.id}`, { requesterId }), 400);
    }
    assert.equal(await sam.status('POST', '/topics', { ...placeOf(project), title: 'A', requesterId: guest.id }), 400);
});

test("a departed requester's turn falls to the owner, who names another guest", async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const ben = await addGuest(admin, space.id, 'Ben Carter');
    const request = await postTopic(guest, space, { title: 'Drip' });
    await admin.patch(`/topics/${request.id}`, { ownerId: sam.id });
    for (const label of ['In progress', 'Ready to sign off']) await pressLabel(sam, request, label);
    await admin.delete(`/spaces/${space.id}/members/${guest.id}`);
    assert.deepEqual(await waitingOn(sam), ['#1 Drip: Ready to sign off']);

    await sam.patch(`/topics/${request.id}`, { requesterId: ben.id });
    assert.deepEqual([await waitingOn(sam), (await ben.all('/notifications'))[0].kind], [[], 'turn']);
    await pressLabel(ben, request, 'Signed off');
});

test('any of the staff may take a request that has no owner, and only then', async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const [free, owned] = [await postTopic(guest, space), await postTopic(guest, space)];
    await admin.patch(`/topics/${owned.id}`, { ownerId: admin.id });
    const edit = (topic, fields) => sam.status('PATCH', `/topics/${topic.id}`, fields);
    assert.equal(await edit(owned, { ownerId: sam.id }), 403);
    assert.equal(await edit(free, { ownerId: admin.id }), 403);
    assert.equal(await edit(free, { ownerId: sam.id, title: 'Mine' }), 403);
    assert.equal(await edit(free, { ownerId: sam.id }), 200);
});

test('a guest whose earlier edit arrives late keeps its words, and staff do not get them', async () => {
    const { admin, guest, space } = await teamWithSpace(server);
    const { id, version: baseVersion, createdAt } = await postTopic(guest, space);
    await admin.patch(`/topics/${id}`, { title: 'Door closer' });
    const edit = { title: 'Door', baseVersion, editedAt: new Date(Date.parse(createdAt) - 1).toISOString() };
    assert.equal((await guest.patch(`/topics/${id}`, { ...edit, merge: true })).title, 'Door closer');
    const [lost] = await guest.all('/lost-edits');
    assert.deepEqual([lost.values, await admin.all('/lost-edits')], [{ title: 'Door' }, []]);
    await guest.delete(`/lost-edits/${lost.id}`);
});

test('a request goes from the guest to the staff and back, each in their own wording', async () => {
    const { admin, sam, jo, guest, space } = await teamWithSpace(server);
    const photo = await upload(guest, { name: 'door.jpg', bytes: await picture() });
    const request = await postTopic(guest, space, { title: 'Door sticks', attachmentIds: [photo.id] });
    assert.equal(await sam.status('GET', `/files/${photo.id}/content`), 200);
    assert.equal((await sam.all('/notifications'))[0].title, '#1 Door sticks');
    const everyone = () => Promise.all([admin, sam, jo, guest].map(waitingOn));
    assert.deepEqual(await everyone(), [['#1 Door sticks: Received'], ['#1 Door sticks: Received'], [], []]);

    await admin.patch(`/topics/${request.id}`, { ownerId: sam.id });
    await pressLabel(sam, request, 'In progress');
    assert.deepEqual(await everyone(), [[], ['#1 Door sticks: In progress'], [], []]);
    await pressLabel(sam, request, 'Ready to sign off');
    assert.deepEqual(await everyone(), [[], [], [], ['#1 Door sticks: Ready for your sign-off']]);
    const [{ unread, waitingOnStaff, waitingOnGuests }] = await sam.all('/spaces/summaries');
    assert.deepEqual([unread, waitingOnStaff, waitingOnGuests], [1, 0, 1]);

    await pressLabel(guest, request, 'Signed off');
    assert.deepEqual(await everyone(), [[], [], [], []]);
    await pressLabel(guest, request, 'Back to the team', { note: 'It sticks again' });
    assert.deepEqual(await waitingOn(sam), ['#1 Door sticks: Back with us']);

    await admin.patch(`/spaces/${space.id}`, { archived: true });
    assert.deepEqual(await waitingOn(sam), []);
    assert.equal(await guest.status('POST', `/topics/${request.id}/comments`, { body: 'Hello?' }), 403);
    await readTopic(sam, request);
});

test('a request whose owner has left falls to the rest of the staff', async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const request = await postTopic(guest, space, { title: 'Drip' });
    await admin.patch(`/topics/${request.id}`, { ownerId: sam.id });
    await readTopic(admin, request);
    await addComment(guest, request, 'Any news?');
    assert.deepEqual([await waitingOn(admin), await admin.all('/notifications?unread=true')], [[], []]);

    await admin.patch(`/members/${sam.id}`, { active: false });
    await addComment(guest, request, 'Hello?');
    assert.deepEqual(await waitingOn(admin), ['#1 Drip: Received']);
    assert.equal((await admin.all('/notifications?unread=true'))[0].text, 'Ana Ruiz: Hello?');
});

test('a guest changes only their own words', async () => {
    const { admin, guest, space, project } = await teamWithSpace(server);
    const [own, other] = [await postTopic(guest, space), await postTopic(admin, space)];
    await guest.patch(`/topics/${own.id}`, { title: 'Better' });
    const refused = [
        ['POST', '/topics', { ...placeOf(space), title: 'Mine', ownerId: admin.id }],
        ['POST', '/topics', { ...placeOf(space), title: 'Mine', statusSetId: null }],
        ['PATCH', `/topics/${own.id}`, { ownerId: guest.id }],
        ['POST', '/topics', { ...placeOf(space), title: 'Mine', requesterId: admin.id }],
        ['PATCH', `/topics/${other.id}`, { requesterId: guest.id }],
        ['PATCH', `/topics/${own.id}`, { isPinned: true }],
        ['PATCH', `/topics/${other.id}`, { title: 'Mine' }],
        ['DELETE', `/topics/${other.id}`],
        ['POST', `/topics/${own.id}/comments`, { body: 'Secret', internal: true }],
    ];
    for (const call of refused) assert.equal(await guest.status(...call), 403, JSON.stringify(call));
    assert.equal(await guest.status('POST', '/topics', { ...placeOf(project), title: 'Mine' }), 404);
});

test('internal notes change nothing that a guest can read or is sent', async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const request = await postTopic(guest, space);
    const reply = await addComment(sam, request, 'Tomorrow');
    await readTopic(guest, request, [reply]);
    await postTopic(guest, space);
    const paths = [
        ...[{}, { unread: true }].map((filter) => topicsPath(space, filter)),
        topicsPath(space, {}, '/counts'),
        ...['', '/comments', '/comments?limit=1', '/receipts'].map((part) => `/topics/${request.id}${part}`),
        ...['/topics', '/topics/unread-count', '/waiting', '/notifications', '/spaces/summaries', '/search?q=warranty'],
    ];
    const guestsView = () => Promise.all(paths.map(guest.get));
    const before = await guestsView();
    const { cursor } = await guest.get('/changes');
    const socket = await guest.connect();

    const file = await upload(admin, { name: 'warranty.txt' });
    const fields = { internal: true, attachmentIds: [file.id] };
    const note = await addComment(admin, request, 'Under warranty, @Ana Ruiz @all', fields);
    assert.equal((await sam.get(`/topics/${request.id}`)).isUnread, true);
    await admin.post(`/comments/${note.id}/reminders`);
    await sam.post(`/topics/${request.id}/receipts`, { commentIds: [note.id] });
    await guest.post(`/topics/${request.id}/receipts`, { commentIds: [note.id] });
    await admin.patch(`/comments/${note.id}`, { body: 'Still under warranty' });
    await admin.delete(`/comments/${(await addComment(admin, request, 'warranty', { internal: true })).id}`);

    assert.deepEqual(await guestsView(), before);
    assert.deepEqual((await guest.get(`/changes?cursor=${cursor}`)).items, []);
    socket.send({ type: 'ping' });
    await socket.next(({ type }) => type === 'pong');
    socket.close();
    assert.equal(socket.frames.length, 2);
    for (const path of [`/comments/${note.id}/receipts`, `/files/${file.id}/content`]) {
        assert.deepEqual([await guest.status('GET', path), await sam.status('GET', path)], [404, 200]);
    }
    const [, listed] = await sam.all(`/topics/${request.id}/comments`);
    assert.deepEqual([listed.internal, listed.readCount, listed.readerCount], [true, 1, 1]);
});

test('a deleted request that only internal notes answered is gone for guests and kept for staff', async () => {
    const { sam, guest, space } = await teamWithSpace(server);
    const request = await postTopic(guest, space);
    await addComment(guest, request, 'Never mind');
    await addComment(sam, request, 'Do not invoice', { internal: true });
    const { cursor } = await guest.get('/changes');
    assert.equal(await guest.status('DELETE', `/topics/${request.id}`), 204);
    assert.deepEqual(await guest.all(topicsPath(space)), []);
    const { items } = await guest.get(`/changes?cursor=${cursor}`);
    assert.equal(items.find(({ id }) => id === request.id).record, null);
    assert.ok((await sam.all(topicsPath(space)))[0].deletedAt);
    assert.deepEqual(
        (await sam.all(`/topics/${request.id}/comments`)).map(({ body }) => body),
        ['Do not invoice'],
    );
});

test("case 11: a guest's receipts and mentions reach only the people of their space", async () => {
    const { admin, jo, guest, space } = await teamWithSpace(server);
    const other = await admin.post('/spaces', { name: 'Oak & Co', memberIds: [jo.id] });
    const tom = await addGuest(admin, other.id, 'Tom Oakley');
    const request = await postTopic(guest, space, { body: '@Jo Okafor @Tom Oakley @all' });
    const { items } = await guest.get(`/topics/${request.id}/receipts`);
    assert.deepEqual(
        items.map(({ displayName }) => displayName),
        ['Mina Park', 'Sam Lee'],
    );
    assert.doesNotMatch(JSON.stringify(items), /level|email/);
    for (const outsider of [jo, tom]) assert.deepEqual(await outsider.all('/notifications'), []);
    assert.equal(await tom.status('GET', `/topics/${request.id}/receipts`), 404);
});

test("the staff hear of a guest's press on a request that has no owner", async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const request = await postTopic(guest, space);
    await pressLabel(sam, request, 'In progress');
    await pressLabel(sam, request, 'Ready to sign off');
    const latestOf = async (person) => (await person.all('/notifications')).map(({ kind, text }) => [kind, text])[0];
    await pressLabel(guest, request, 'Signed off');
    assert.deepEqual(await latestOf(sam), ['status', 'Moved from “Ready to sign off” to “Signed off”']);
    await pressLabel(guest, request, 'Back to the team', { note: 'Again' });
    assert.deepEqual(await latestOf(admin), ['turn', 'Moved from “Signed off” to “Back with us”: Again']);
});

test("deleting a request keeps the notes of other people's presses", async () => {
    const { sam, guest, space } = await teamWithSpace(server);
    const request = await postTopic(guest, space);
    await pressLabel(sam, request, 'Closed', { note: 'Not covered' });
    await guest.delete(`/topics/${request.id}`);
    for (const person of [sam, guest]) {
        assert.equal((await person.all(`/topics/${request.id}/status/history`))[0].note, 'Not covered');
    }
});

test("a request that stays for staff alone takes its history off the guests' devices", async () => {
    const { sam, guest, space } = await teamWithSpace(server);
    const request = await postTopic(guest, space);
    await pressLabel(sam, request, 'In progress');
    await pressLabel(sam, request, 'Ready to sign off');
    const file = await upload(guest, { name: 'receipt.txt' });
    const { statusChangeId } = await pressLabel(guest, request, 'Signed off', { attachmentIds: [file.id] });
    await addComment(sam, request, 'Do not invoice', { internal: true });
    const { cursor } = await guest.get('/changes');
    await guest.delete(`/topics/${request.id}`);
    const { items } = await guest.get(`/changes?cursor=${cursor}`);
    assert.equal(items.find(({ id }) => id === statusChangeId)?.record, null);
    assert.equal((await sam.all(`/topics/${request.id}/status/history`)).length, 3);
    const path = `/files/${file.id}/content`;
    assert.deepEqual([await guest.status('GET', path), await sam.status('GET', path)], [404, 200]);
});
