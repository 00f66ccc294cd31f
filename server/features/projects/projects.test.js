import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addColleague, signUpAdmin, smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

test('a project and its thread exist only for their members', async () => {
    const { admin, sam, jo, project, threadId } = await smallTeam(server);
    assert.deepEqual(project.memberIds, [admin.id, sam.id].sort());
    assert.deepEqual(await sam.all('/projects'), [project]);
    assert.equal((await sam.get(`/threads/${threadId}`)).name, project.name);
    assert.deepEqual([await jo.all('/projects'), await jo.all('/threads')], [[], []]);
    assert.equal(await jo.status('GET', `/projects/${project.id}`), 404);
    assert.equal(await jo.status('PATCH', `/projects/${project.id}`, { name: 'Mine' }), 404);
    assert.equal(await sam.status('PATCH', `/projects/${project.id}`, { name: 'Mine' }), 403);
});

test("the thread follows the project's name and members", async () => {
    const { admin, sam, jo, project, threadId } = await smallTeam(server);
    await admin.patch(`/projects/${project.id}`, { name: 'Harbour', addMemberIds: [jo.id], removeMemberIds: [sam.id] });
    const { name, memberIds } = await jo.get(`/threads/${threadId}`);
    assert.deepEqual([name, memberIds], ['Harbour', [admin.id, jo.id].sort()]);
    assert.equal(await sam.status('GET', `/threads/${threadId}/messages`), 404);
});

test('any member may leave a project, and change nothing else on the way out', async () => {
    const { admin, sam, jo, project } = await smallTeam(server);
    const leave = (more) => sam.status('PATCH', `/projects/${project.id}`, { removeMemberIds: [sam.id], ...more });
    for (const more of [{ archived: true }, { addMemberIds: [jo.id] }, { removeMemberIds: [sam.id, admin.id] }]) {
        assert.equal(await leave(more), 403);
    }
    assert.equal(await leave(), 204);
    assert.deepEqual([await sam.all('/projects'), await sam.all('/threads')], [[], []]);
});

test('a member of another workspace cannot be added', async () => {
    const [admin, stranger] = [await signUpAdmin(server), await signUpAdmin(server)];
    const { body } = await admin.request('POST', '/projects', { name: 'Leak', memberIds: [stranger.id] });
    assert.match(body.error.fields.memberIds, /active staff/);
    assert.deepEqual(await admin.all('/threads'), []);
});

test('an admin sees the names of other projects and joins them in plain sight', async () => {
    const { admin, project } = await smallTeam(server);
    const second = await addColleague(admin, 'Ana', { level: 10 });
    assert.equal(await second.status('GET', `/projects/${project.id}`), 404);
    assert.deepEqual(await second.all('/projects/joinable'), [{ id: project.id, name: project.name }]);
    assert.equal(await (await signUpAdmin(server)).status('POST', `/projects/${project.id}/join`), 404);
    await second.post(`/projects/${project.id}/join`);
    assert.ok((await admin.get(`/projects/${project.id}`)).memberIds.includes(second.id));
});

test('a repeated write does nothing and answers with the record as it is now', async () => {
    const admin = await signUpAdmin(server);
    const create = { id: randomUUID(), name: 'First' };
    const rename = () => admin.call('PATCH', `/projects/${create.id}`, { name: 'Second' }, { 'idempotency-key': key });
    const key = randomUUID();
    await admin.post('/projects', create);
    await rename();
    await admin.patch(`/projects/${create.id}`, { name: 'Third' });
    assert.equal((await admin.post('/projects', create)).name, 'Third');
    assert.equal((await rename()).name, 'Third');
    assert.equal((await admin.all('/projects')).length, 1);
});

test("another person's id is a conflict that reveals nothing", async () => {
    const { project, threadId } = await smallTeam(server);
    const stranger = await signUpAdmin(server);
    const answers = [
        await stranger.request('POST', '/projects', { id: project.id, name: 'Mine' }),
        await stranger.request('POST', '/threads', { id: threadId, type: 'group', name: 'Mine', memberIds: [] }),
    ];
    for (const { status, body } of answers) {
        assert.deepEqual([status, body], [409, { error: { code: 'conflict', message: 'This id is already in use' } }]);
    }
});
