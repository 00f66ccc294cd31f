import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUpAdmin, smallTeam } from '../../testing/client.js';
import { upload } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';
import { setNamed } from '../../testing/status.js';
import { addComment, placeOf, postTopic, pressLabel, topicsPath } from '../../testing/topics.js';

const server = useServer();

const titlesAt = async (person, path) => (await person.all(path)).map(({ title }) => title);
const inboxOf = async (person) => (await person.all('/notifications')).map(({ kind, title }) => `${kind} ${title}`);

test('topics are numbered within their project, and a deleted number is not used again', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const posted = await Promise.all([sam, admin, sam].map((person) => postTopic(person, project)));
    assert.deepEqual(posted.map(({ number }) => number).sort(), [1, 2, 3]);
    await admin.delete(`/topics/${posted.find(({ number }) => number === 3).id}`);
    assert.equal((await postTopic(sam, project)).number, 4);
    assert.equal((await postTopic(admin, await admin.post('/projects', { name: 'Other' }))).number, 1);
});

test('nothing of a topic exists for someone outside its project', async () => {
    const { admin, jo, project } = await smallTeam(server);
    const topic = await postTopic(admin, project, { title: 'Asbestos' });
    const comment = await addComment(admin, topic, 'Asbestos again');
    const calls = [
        ['GET', topicsPath(project)],
        ['GET', topicsPath(project, {}, '/counts')],
        ['POST', '/topics', { ...placeOf(project), title: 'Mine' }],
        ...['', '/comments', '/receipts'].map((part) => ['GET', `/topics/${topic.id}${part}`]),
        ['POST', `/topics/${topic.id}/comments`, { body: 'Hello' }],
        ['POST', `/topics/${topic.id}/receipts`, { hasReadTopic: true }],
        ['PUT', `/topics/${topic.id}/following`, { isFollowing: true }],
        ['GET', `/comments/${comment.id}/receipts`],
        ['DELETE', `/comments/${comment.id}`],
    ];
    for (const outsider of [jo, await signUpAdmin(server)]) {
        for (const call of calls) assert.equal(await outsider.status(...call), 404, call.join(' '));
        const { topics, comments } = await outsider.get('/search?q=asbestos');
        assert.deepEqual([await outsider.all('/topics'), topics, comments], [[], [], []]);
    }
    const { body } = await admin.request('PATCH', `/topics/${topic.id}`, { ownerId: jo.id });
    assert.match(body.error.fields.ownerId, /can see this topic/);
});

test("authors change their own posts at any level, and other people's take the right", async () => {
    const { admin, sam, project } = await smallTeam(server);
    const [hers, his] = [await postTopic(admin, project), await postTopic(sam, project)];
    const [herComment, hisComment] = [await addComment(admin, hers, 'Hers'), await addComment(sam, hers, 'His')];
    assert.equal(await sam.status('PATCH', `/topics/${hers.id}`, { title: 'Mine' }), 403);
    assert.equal(await sam.status('PATCH', `/topics/${hers.id}`, { ownerId: sam.id }), 403);
    assert.equal(await sam.status('PATCH', `/topics/${his.id}`, { isPinned: true }), 403);
    assert.equal(await sam.status('DELETE', `/topics/${hers.id}`), 403);
    assert.equal(await sam.status('DELETE', `/comments/${herComment.id}`), 403);
    assert.equal(await admin.status('PATCH', `/comments/${hisComment.id}`, { body: 'Not his' }), 403);

    assert.equal((await sam.patch(`/topics/${his.id}`, { dueDate: '2027-06-03' })).editedAt, null);
    assert.ok((await sam.patch(`/topics/${his.id}`, { body: 'More' })).editedAt);
    await admin.patch(`/topics/${his.id}`, { title: 'Reworded' });
    assert.deepEqual(await inboxOf(sam), ['update #2 Reworded']);
    assert.ok((await sam.patch(`/comments/${hisComment.id}`, { body: 'His, better' })).editedAt);
    assert.equal(await sam.status('PATCH', `/comments/${hisComment.id}`, { body: ' ' }), 400);
    assert.equal(await sam.status('DELETE', `/topics/${his.id}`), 204);
    await admin.delete(`/comments/${hisComment.id}`);
    assert.equal((await sam.get(`/topics/${hers.id}`)).commentCount, 1);
});

test('a stale edit is a 409; merged, both sides are kept, the later edit of a field wins and the other is told', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const { id, version: baseVersion } = await postTopic(sam, project, { title: 'Leak' });
    const [path, plan, photo] = [`/topics/${id}`, await upload(admin), await upload(sam)];
    await admin.patch(path, { title: 'East wall', ownerId: sam.id, attachmentIds: [plan.id], baseVersion });
    const edit = { title: 'Drip', body: 'By the sink', attachmentIds: [photo.id], seenAttachmentIds: [], baseVersion };
    const { status, body } = await sam.request('PATCH', path, edit);
    assert.deepEqual([status, body.current.title], [409, 'East wall']);

    const merged = await sam.patch(path, { ...edit, merge: true });
    assert.deepEqual(
        [merged.title, merged.body, merged.ownerId, merged.attachmentIds],
        ['Drip', 'By the sink', sam.id, [plan.id, photo.id]],
    );
    assert.deepEqual((await admin.all('/lost-edits'))[0].values, { title: 'East wall' });
    assert.deepEqual(await inboxOf(admin), ['conflict #1 Drip']);

    await sam.delete(path);
    assert.deepEqual([await admin.all('/lost-edits'), await inboxOf(admin)], [[], []]);
});

test("in a project, the turn of an owner who is missing or has left falls to the topic's author", async () => {
    const { admin, sam, project } = await smallTeam(server);
    const statusSetId = (await setNamed(admin, 'Issue')).id;
    await postTopic(admin, project, { title: 'Leak', ownerId: sam.id, statusSetId });
    await postTopic(admin, project, { title: 'Nobody yet', statusSetId });
    assert.deepEqual(await titlesAt(admin, '/waiting'), ['#2 Nobody yet']);
    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    assert.deepEqual((await titlesAt(admin, '/waiting')).sort(), ['#1 Leak', '#2 Nobody yet']);
});

test('a search finds a topic by its number', async () => {
    const { admin, project } = await smallTeam(server);
    for (const title of ['Leak', 'Tiles']) await postTopic(admin, project, { title, body: 'East wall' });
    const { topics } = await admin.get('/search?q=%232');
    assert.deepEqual(
        topics.map(({ hit }) => [hit.title, hit.excerpt]),
        [['#2 Tiles', 'East wall']],
    );
});

test('deleting an answered topic leaves a placeholder with the comments and the history', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const file = await upload(sam);
    const topic = await postTopic(sam, project, { title: 'Mould', body: 'Mould @Mina Park', attachmentIds: [file.id] });
    await pressLabel(sam, topic, 'Doing');
    await addComment(admin, topic, 'On it');
    const left = await sam.delete(`/topics/${topic.id}`);
    assert.deepEqual([left.title, left.body, left.attachments, Boolean(left.deletedAt)], ['', '', [], true]);
    assert.equal((await admin.all(`/topics/${topic.id}/comments`))[0].body, 'On it');
    assert.equal((await admin.all(`/topics/${topic.id}/status/history`))[0].to.label, 'Doing');
    assert.equal(await admin.status('GET', `/files/${file.id}/content`), 404);
    assert.equal(await admin.status('POST', `/topics/${topic.id}/comments`, { body: 'More' }), 403);
    assert.deepEqual((await admin.get('/search?q=mould')).topics, []);
    for (const person of [admin, sam]) assert.doesNotMatch(String(await inboxOf(person)), /Mould/);
    assert.equal((await admin.get(topicsPath(project, {}, '/counts'))).total, 0);
});

test('a list puts pinned topics first, then the latest answered, and each filter matches its count', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const late = await postTopic(admin, project, { title: 'Late', ownerId: sam.id, dueDate: '2020-01-01' });
    const done = await postTopic(admin, project, { title: 'Done', ownerId: admin.id, dueDate: '2020-01-01' });
    const plain = await postTopic(sam, project, { title: 'Plain', statusSetId: null, dueDate: '2999-01-01' });
    const { statusId } = await pressLabel(admin, done, 'Done');
    await admin.patch(`/topics/${done.id}`, { isPinned: true, ownerId: sam.id });
    await addComment(admin, late, 'Any news?');
    const found = (filter) => titlesAt(sam, topicsPath(project, { limit: 1, ...filter }));

    assert.deepEqual(await found(), ['Done', 'Late', 'Plain']);
    assert.deepEqual(await found({ statusId }), ['Done']);
    assert.deepEqual(await found({ ownerId: sam.id }), ['Done', 'Late']);
    assert.deepEqual(await found({ ownerId: 'none' }), [plain.title]);
    assert.deepEqual(await found({ overdue: true }), ['Late']);
    assert.deepEqual(await found({ unread: true }), ['Late', 'Done']);
    assert.deepEqual(await found({ unread: true, overdue: true, ownerId: sam.id }), ['Late']);
    const { statuses, owners, ...counts } = await sam.get(topicsPath(project, {}, '/counts'));
    assert.deepEqual(counts, { total: 3, unread: 2, overdue: 1 });
    assert.deepEqual(
        statuses.map((each) => `${each.statusId} ${each.count}`),
        [`${late.statusId} 1`, `${statusId} 1`],
    );
    assert.deepEqual(Object.fromEntries(owners.map(Object.values)), { [sam.id]: 2, none: 1 });

    await pressLabel(admin, done, 'Doing');
    assert.deepEqual((await found({ overdue: true })).sort(), ['Done', 'Late']);
});

test('followers hear of comments until they stop, and a mention gets through all the same', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const topic = await postTopic(admin, project, { title: 'Tiles', ownerId: sam.id });
    const first = await addComment(admin, topic, 'First');
    assert.deepEqual((await inboxOf(sam)).sort(), ['assignment #1 Tiles', 'comment #1 Tiles']);

    await sam.post(`/topics/${topic.id}/receipts`, { hasReadTopic: true, commentIds: [first.id] });
    await sam.put(`/topics/${topic.id}/following`, { isFollowing: false });
    await addComment(sam, topic, 'Leave me out');
    const comment = await addComment(admin, topic, 'Second');
    assert.deepEqual(await sam.all('/notifications?unread=true'), []);
    await admin.patch(`/comments/${comment.id}`, { body: 'Second, @Sam Lee' });
    const [{ kind, link }] = await sam.all('/notifications?unread=true');
    assert.deepEqual([kind, link], ['mention', `/topics/${topic.id}?comment=${comment.id}`]);
    await admin.delete(`/comments/${comment.id}`);
    assert.deepEqual(await sam.all('/notifications?unread=true'), []);
});

test('comments page both ways, need words or a file, and are found by their current text', async () => {
    const { sam, project } = await smallTeam(server);
    const topic = await postTopic(sam, project, { body: '주간회의를 합니다' });
    const path = `/topics/${topic.id}/comments`;
    const first = await addComment(sam, topic, 'grout');
    await addComment(sam, topic, 'two');
    await addComment(sam, topic, '', { attachmentIds: [(await upload(sam)).id] });
    assert.equal(await sam.status('POST', path, { body: '  ' }), 400);
    assert.equal(await sam.status('POST', path, { body: 'x'.repeat(10_001) }), 400);
    const bodies = async (query) => (await sam.all(`${path}?limit=2${query}`)).map(({ body }) => body);
    assert.deepEqual(await bodies(''), ['grout', 'two', '']);
    assert.deepEqual(await bodies('&order=newest'), ['', 'two', 'grout']);

    await sam.patch(`/comments/${first.id}`, { body: 'mortar' });
    const hits = async (q, group) => (await sam.get(`/search?q=${encodeURIComponent(q)}`))[group].length;
    assert.deepEqual([await hits('grout', 'comments'), await hits('mortar', 'comments')], [0, 1]);
    assert.equal(await hits('회의', 'topics'), 1);
});

test('a message becomes a topic with copies of its files and leaves a card, for those in its thread only', async () => {
    const { admin, sam, jo, project } = await smallTeam(server);
    const thread = await jo.post('/threads', { type: 'direct', memberIds: [sam.id] });
    const file = await upload(jo, { bytes: 'Survey' });
    const message = await jo.post(`/threads/${thread.id}/messages`, { text: 'Damp', attachmentIds: [file.id] });
    const fields = { fromMessageId: message.id, attachmentIds: [file.id, (await upload(sam)).id] };
    assert.equal(await admin.status('POST', '/topics', { ...placeOf(project), title: 'Damp', ...fields }), 404);

    const topic = await postTopic(sam, project, { title: 'Secret plan', ...fields });
    const card = (await jo.all(`/threads/${thread.id}/messages`)).at(-1);
    assert.equal(card.topicId, topic.id);
    assert.doesNotMatch(JSON.stringify(card), /Secret/);
    await jo.delete(`/messages/${message.id}`);
    assert.equal(topic.attachments.length, 2);
    assert.equal(String((await admin.request('GET', `/files/${topic.attachmentIds[0]}/content`)).bytes), 'Survey');
});

test('a level below the right to view topics has none, and is not among their readers', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const topic = await postTopic(admin, project, { title: 'Budget' });
    await addComment(admin, topic, 'Budget again');
    await admin.patch('/workspace/permissions', { topic: { view: 5 } });
    assert.equal(await sam.status('GET', `/topics/${topic.id}`), 404);
    assert.equal(await sam.status('POST', '/topics', { ...placeOf(project), title: 'Mine' }), 403);
    assert.deepEqual([await sam.all(topicsPath(project)), (await sam.get('/search?q=budget')).comments], [[], []]);
    assert.equal((await sam.get(topicsPath(project, {}, '/counts'))).total, 0);
    assert.equal((await sam.get('/topics/unread-count')).count, 0);
    assert.equal((await admin.get(`/topics/${topic.id}/receipts`)).readerCount, 0);
    assert.equal((await admin.all(`/topics/${topic.id}/comments`))[0].readerCount, 0);
});

test('a deleted project takes its topics and comments with it', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const topic = await postTopic(admin, project, { ownerId: sam.id });
    const comment = await addComment(sam, topic, 'Noted');
    await admin.delete(`/projects/${project.id}`);
    const left = (table, column, id) =>
        server.services.db.selectFrom(table).selectAll().where(column, '=', id).execute();
    assert.deepEqual(await left('topics', 'id', topic.id), []);
    assert.deepEqual(await left('comments', 'id', comment.id), []);
    assert.deepEqual(await left('searchDocs', 'key', `comment:${comment.id}`), []);
    assert.deepEqual(await sam.all('/notifications'), []);
});
