import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addColleague, smallTeam } from '../../testing/client.js';
import { upload } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';
import { buttonIds } from '../../testing/tasks.js';

const server = useServer();

async function teamWithTask(fields) {
    const team = await smallTeam(server);
    const add = (more) => team.admin.post('/tasks', { projectId: team.project.id, title: 'Tiles', ...more });
    const task = await add(fields);
    return { ...team, add, task, path: `/tasks/${task.id}`, buttons: await buttonIds(team.admin, team.project) };
}

const titles = (tasks) => tasks.map((task) => task.title);
const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

test('dates are checked on creating and on editing, with a message that names the cause', async () => {
    const { admin, project, path } = await teamWithTask({ startDate: '2027-06-03', endDate: '2027-06-07' });
    const errors = async (...call) => (await admin.request(...call)).body.error.fields;
    const create = (dates) => errors('POST', '/tasks', { projectId: project.id, title: 'x', ...dates });
    const outOfOrder = { endDate: 'End date must be on or after start' };
    assert.deepEqual(await create({ startDate: '2027-06-07', endDate: '2027-06-03' }), outOfOrder);
    assert.deepEqual(await errors('PATCH', path, { endDate: '2027-06-02' }), outOfOrder);
    assert.match((await create({ endDate: '2027-02-30' })).endDate, /date like/);
    assert.match((await create({ endDate: '0027-06-03' })).endDate, /year in full/);
    assert.equal((await admin.patch(path, { endDate: '9999-12-31' })).dueDate, '9999-12-31');
    assert.equal((await admin.patch(path, { endDate: null })).dueDate, '2027-06-03');
});

test('it takes the level and the project to see, create, edit or delete a task', async () => {
    const { admin, sam, jo, project, path, buttons } = await teamWithTask();
    const junior = await addColleague(admin, 'Kit', { level: 1 });
    await admin.patch(`/projects/${project.id}`, { addMemberIds: [junior.id] });
    assert.deepEqual([await jo.all('/tasks'), (await jo.get('/search?q=tiles')).tasks], [[], []]);
    assert.equal(await jo.status('GET', path), 404);
    assert.equal(await jo.status('GET', `/tasks?projectId=${project.id}`), 404);
    assert.equal(await sam.status('POST', '/tasks', { projectId: project.id, title: 'Mine' }), 403);
    assert.equal(await sam.status('DELETE', path), 403);
    assert.equal(await junior.status('PATCH', path, { title: 'Mine' }), 403);
    assert.equal(await junior.status('PATCH', path, { statusId: buttons.Doing }), 403);
    assert.equal(await sam.status('PATCH', path, { assigneeIds: [jo.id] }), 400);

    await sam.patch(path, { assigneeIds: [junior.id] });
    assert.equal((await junior.patch(path, { statusId: buttons.Doing })).statusId, buttons.Doing);
});

test('progress follows statuses and deletions, live', async () => {
    const { admin, sam, project, add, path, buttons } = await teamWithTask();
    const progress = async () => (await sam.get(`/projects/${project.id}`)).progress;
    assert.equal(project.progress, 0);
    await add({ statusId: buttons.Done });
    const third = await add();
    assert.equal(await progress(), 33);
    const socket = await sam.connect();
    await admin.patch(path, { statusId: buttons.Done });
    await socket.next(({ items }) => items?.some(({ record }) => record?.progress === 67));
    socket.close();
    await admin.delete(`/tasks/${third.id}`);
    assert.equal(await progress(), 100);
});

test('only new assignees are notified, and search and the inbox follow an edit and a deletion', async () => {
    const { admin, sam, path } = await teamWithTask({ notes: '주간회의를 준비' });
    const inbox = async () => (await sam.all('/notifications')).map(({ kind, title, link }) => [kind, title, link]);
    await admin.patch(path, { assigneeIds: [sam.id] });
    await admin.patch(path, { assigneeIds: [sam.id, admin.id], title: 'Ceiling' });
    assert.deepEqual(await inbox(), [['assignment', 'Ceiling', path]]);
    const found = async (q) => titles((await sam.get(`/search?q=${encodeURIComponent(q)}`)).tasks);
    assert.deepEqual([await found('회의'), await found('ceil'), await found('tiles')], [['Ceiling'], ['Ceiling'], []]);
    await admin.delete(path);
    assert.deepEqual([await inbox(), await found('ceil')], [[], []]);
});

test('lists filter by assignee and by deadline, and page', async () => {
    const { sam, add } = await teamWithTask();
    await add({ title: 'Late June', endDate: '2027-06-30', assigneeIds: [sam.id] });
    await add({ title: 'Early June', startDate: '2027-06-01' });
    await add({ title: 'July', startDate: '2027-06-20', endDate: '2027-07-01' });
    assert.deepEqual(titles(await sam.all('/tasks?dueFrom=2027-06-01&dueTo=2027-06-30&limit=1')), [
        'Early June',
        'Late June',
    ]);
    assert.deepEqual(titles(await sam.all(`/tasks?assigneeId=${sam.id}&current=true`)), ['Late June']);
});

test('a stale edit is a 409; merged, both sides are kept and the later edit of a field wins', async () => {
    const { admin, sam, path, task } = await teamWithTask();
    await admin.patch(path, { title: 'Mina', endDate: '2027-06-07', baseVersion: 1, editedAt: minutesAgo(10) });
    const edit = { title: 'Sam', notes: 'Grey', baseVersion: 1, editedAt: minutesAgo(5) };
    const { status, body } = await sam.request('PATCH', path, edit);
    assert.deepEqual([status, body.current.title], [409, 'Mina']);

    const { title, notes, endDate } = await sam.patch(path, { ...edit, merge: true });
    assert.deepEqual([title, notes, endDate], ['Sam', 'Grey', '2027-06-07']);
    const [lost] = await admin.all('/lost-edits');
    assert.deepEqual([lost.itemId, lost.winnerId, lost.values], [task.id, sam.id, { title: 'Mina' }]);
    assert.match((await admin.all('/notifications'))[0].text, /Sam Lee replaced yours/);
    assert.deepEqual(await sam.all('/lost-edits'), []);
    assert.equal(await sam.status('DELETE', `/lost-edits/${lost.id}`), 404);
    await admin.delete(`/lost-edits/${lost.id}`);
    assert.deepEqual([await admin.all('/lost-edits'), await admin.all('/notifications')], [[], []]);
});

test('an earlier edit that arrives later gives way, and a clock in the future wins nothing', async () => {
    const { admin, sam, path } = await teamWithTask();
    await admin.patch(path, { title: 'Mina', baseVersion: 1, editedAt: '2999-01-01T00:00:00Z' });
    const merge = { baseVersion: 1, merge: true };
    assert.equal((await sam.patch(path, { ...merge, title: 'Sam', editedAt: minutesAgo(5) })).title, 'Mina');
    assert.deepEqual((await sam.all('/lost-edits'))[0].values, { title: 'Sam' });
    assert.equal((await sam.patch(path, { ...merge, title: 'Sam again' })).title, 'Sam again');
});

test('files attached by two editors are both kept, and go with the task', async () => {
    const { admin, sam, path } = await teamWithTask();
    const [plan, photo] = [await upload(admin), await upload(sam)];
    const unseen = { seenAttachmentIds: [], baseVersion: 1, merge: true };
    await admin.patch(path, { ...unseen, attachmentIds: [plan.id] });
    assert.deepEqual((await sam.patch(path, { ...unseen, attachmentIds: [photo.id] })).attachmentIds, [
        plan.id,
        photo.id,
    ]);
    assert.equal(await sam.status('GET', `/files/${plan.id}/content`), 200);
    await admin.delete(path);
    assert.equal(await sam.status('GET', `/files/${photo.id}/content`), 404);
});

test("changing a project's set first moves its tasks", async () => {
    const { admin, project, path, buttons } = await teamWithTask();
    const done = [{ label: 'Shipped', color: '#10B981', isDone: true }];
    const set = await admin.post('/status-sets', { name: 'Simple', buttons: done });
    const change = { statusSetId: set.id };
    assert.equal((await admin.request('PATCH', `/projects/${project.id}`, change)).body.error.code, 'in_use');
    const reassign = { [buttons['To do']]: set.startId };
    assert.equal((await admin.patch(`/projects/${project.id}`, { ...change, reassign })).progress, 100);
    assert.equal((await admin.get(path)).statusId, set.startId);
});

test('an archived project is read-only until it is restored', async () => {
    const { admin, sam, project, threadId, path, buttons } = await teamWithTask();
    const projectPath = `/projects/${project.id}`;
    const writes = async () => [
        await sam.status('PATCH', path, { title: 'Later' }),
        await sam.status('PATCH', path, { statusId: buttons.Doing }),
        await admin.status('POST', '/tasks', { projectId: project.id, title: 'More' }),
        await admin.status('PATCH', projectPath, { name: 'Renamed' }),
        await sam.status('POST', `/threads/${threadId}/messages`, { text: 'Hello' }),
    ];
    assert.equal(await sam.status('PATCH', projectPath, { archived: true }), 403);
    await admin.patch(projectPath, { archived: true });
    assert.equal((await sam.get(path)).archived, true);
    assert.deepEqual(await writes(), [403, 403, 403, 403, 403]);
    await admin.patch(projectPath, { archived: false });
    assert.deepEqual(await writes(), [200, 200, 200, 200, 200]);
    assert.equal((await sam.get(path)).containerName, 'Renamed');
});

test('deleting a project takes its tasks, chat and notifications out of sight', async () => {
    const { admin, sam, project, threadId, path } = await teamWithTask();
    await admin.patch(path, { assigneeIds: [sam.id] });
    const { cursor } = await sam.get('/changes');
    assert.equal(await sam.status('DELETE', `/projects/${project.id}`), 403);
    await admin.delete(`/projects/${project.id}`);
    for (const gone of [`/projects/${project.id}`, path, `/threads/${threadId}`]) {
        assert.equal(await admin.status('GET', gone), 404);
    }
    for (const list of ['/projects', '/tasks', '/threads', '/notifications']) assert.deepEqual(await sam.all(list), []);
    assert.deepEqual([(await sam.get('/search?q=tiles')).tasks, await admin.all('/projects/joinable')], [[], []]);
    assert.equal((await sam.get(`/changes?cursor=${cursor}`)).reset, true);
});
