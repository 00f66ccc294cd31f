import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setWarnings } from '@tcb/domain/status';
import { signUpAdmin, smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { historyOf, idsByLabel, makeSet, setNamed } from '../../testing/status.js';
import { postTopic, pressLabel } from '../../testing/topics.js';

const server = useServer();

const OWN_BUTTONS = [
    { label: 'To decide', color: '#F59E0B' },
    { label: 'Sage', color: '#84CC16', isDone: true },
];

const namesOf = async (person) => (await person.all('/status-sets')).map((set) => set.name);

test('a new workspace has four sets, none of which draws a warning', async () => {
    const sets = await (await signUpAdmin(server)).all('/status-sets');
    assert.deepEqual(
        sets.map((set) => set.name),
        ['Work', 'Service request', 'Approval', 'Issue'],
    );
    assert.deepEqual(
        sets[0].buttons.map(({ label, isDone, hasRules }) => [label, isDone, hasRules]),
        [
            ['To do', false, false],
            ['Doing', false, false],
            ['Done', true, false],
        ],
    );
    assert.deepEqual(sets.flatMap(setWarnings), []);
});

test('only admins keep the master, and its mistakes are named', async () => {
    const { admin, sam } = await smallTeam(server);
    const work = await setNamed(sam, 'Work');
    const path = `/status-sets/${work.id}`;
    assert.equal(await sam.status('POST', '/status-sets', { name: 'Mine', buttons: OWN_BUTTONS }), 403);
    assert.equal(await sam.status('PATCH', path, { name: 'Mine' }), 403);
    assert.equal(await sam.status('DELETE', path, {}), 403);

    const refusal = async (buttons, fields) =>
        (await admin.request('POST', '/status-sets', { name: 'New', buttons, ...fields })).body.error.message;
    const [first] = OWN_BUTTONS;
    assert.match(await refusal([]), /Add a button/);
    assert.match(await refusal([first, { ...first, label: ' to  DECIDE' }]), /its own label/);
    assert.match(await refusal([{ ...first, color: 'green' }]), /colour like/);
    assert.match(await refusal([{ ...first, who: 'level' }]), /Choose a level/);
    assert.match(await refusal([{ ...first, nextIds: [work.startId] }]), /buttons of this set/);
    assert.match(await refusal([first], { startId: work.startId }), /to start with/);

    await admin.patch(path, { name: 'Jobs', baseVersion: work.version });
    const { status, body } = await admin.request('PATCH', path, { name: 'Late', baseVersion: work.version });
    assert.deepEqual([status, body.current.name], [409, 'Jobs']);
});

test("another workspace's sets and buttons can be neither used nor taken over", async () => {
    const { admin, project } = await smallTeam(server);
    const stranger = await signUpAdmin(server);
    const [ours, theirs] = [await setNamed(admin, 'Work'), await setNamed(stranger, 'Work')];
    await assert.rejects(postTopic(admin, project, { statusSetId: theirs.id }), /400/);
    await assert.rejects(postTopic(admin, project, { statusId: theirs.startId }), /400/);
    assert.equal(await admin.status('PATCH', `/status-sets/${theirs.id}`, { name: 'Mine' }), 404);
    assert.equal(await admin.status('PATCH', `/status-sets/${ours.id}`, { buttons: theirs.buttons }), 409);
    assert.deepEqual([await setNamed(admin, 'Work'), await setNamed(stranger, 'Work')], [ours, theirs]);
});

test('case 17: a button that only archived items use needs reassignment, and nothing is deleted', async () => {
    const { admin, project } = await smallTeam(server);
    const work = await setNamed(admin, 'Work');
    const { Doing, Done } = idsByLabel(work);
    const topic = await pressLabel(admin, await postTopic(admin, project), 'Doing');
    const task = await admin.post('/tasks', { projectId: project.id, title: 'Paint', statusId: Doing });
    await admin.patch(`/projects/${project.id}`, { archived: true });

    const path = `/status-sets/${work.id}`;
    const buttons = work.buttons.filter(({ id }) => id !== Doing);
    const { status, body } = await admin.request('PATCH', path, { buttons });
    assert.deepEqual([status, body.error.code, body.current], [409, 'in_use', { inUse: { [Doing]: 2 } }]);
    assert.equal(await admin.status('PATCH', path, { buttons, reassign: { [Doing]: Doing } }), 400);
    assert.deepEqual(await admin.get(path), work);
    assert.equal((await admin.get(`/topics/${topic.id}`)).statusId, Doing);

    await admin.patch(path, { buttons, reassign: { [Doing]: Done } });
    for (const item of [`/topics/${topic.id}`, `/tasks/${task.id}`])
        assert.equal((await admin.get(item)).statusId, Done);
    assert.equal((await admin.get(`/projects/${project.id}`)).progress, 100);
    assert.deepEqual(await historyOf(admin, topic), ['press To do > Doing', 'reassign Doing > Done']);
});

test('devices start afresh after a large reassignment, and after a large project is renamed', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const work = await setNamed(admin, 'Work');
    const [toDo, ...buttons] = work.buttons;
    await Promise.all(Array.from({ length: 201 }, () => postTopic(admin, project)));
    const [socket, { cursor }] = [await sam.connect(), await sam.get('/changes')];
    await admin.patch(`/status-sets/${work.id}`, { buttons, reassign: { [toDo.id]: buttons[0].id } });
    await socket.next((frame) => frame.type === 'access');
    socket.close();
    const afterMove = await sam.get(`/changes?cursor=${cursor}`);
    assert.equal(afterMove.reset, true);
    assert.equal((await sam.all(`/topics?statusId=${buttons[0].id}`)).length, 201);

    await admin.patch(`/projects/${project.id}`, { name: 'Renamed' });
    assert.equal((await sam.get(`/changes?cursor=${afterMove.cursor}`)).reset, true);
});

test('deleting a set moves its projects, its items and its place as the default', async () => {
    const { admin, project } = await smallTeam(server);
    const [work, issue] = [await setNamed(admin, 'Work'), await setNamed(admin, 'Issue')];
    const topic = await postTopic(admin, project);
    const path = `/status-sets/${work.id}`;
    assert.equal(await admin.status('DELETE', path, {}), 409);
    assert.equal(await admin.status('DELETE', path, { replacementId: issue.id }), 409);
    await admin.delete(path, { replacementId: issue.id, reassign: { [work.startId]: issue.startId } });

    assert.equal((await admin.get(`/projects/${project.id}`)).statusSetId, issue.id);
    assert.equal((await admin.post('/projects', { name: 'Next' })).statusSetId, issue.id);
    assert.deepEqual(await historyOf(admin, topic), ['reassign To do > Open']);

    for (const name of ['Approval', 'Service request'])
        await admin.delete(`/status-sets/${(await setNamed(admin, name)).id}`);
    assert.equal((await admin.post('/spaces', { name: 'Cafe' })).statusSetId, issue.id);
    assert.equal(await admin.status('DELETE', `/status-sets/${issue.id}`, {}), 403);
});

test("buttons made on the spot are their topic's alone, until an admin saves them as a set", async () => {
    const { admin, sam, jo, project } = await smallTeam(server);
    const topic = await postTopic(sam, project, { buttons: OWN_BUTTONS });
    const path = `/status-sets/${topic.statusSetId}`;
    assert.equal(await jo.status('GET', path), 404);
    assert.equal((await namesOf(sam)).length, 4);
    await assert.rejects(postTopic(sam, project, { statusSetId: topic.statusSetId }), /400/);

    const { buttons } = await sam.get(path);
    await sam.patch(path, { buttons: [...buttons, { label: 'Bottle green', color: '#10B981' }] });
    await pressLabel(sam, topic, 'Bottle green');
    assert.equal(await sam.status('POST', `${path}/keep`, { name: 'Tiles' }), 403);
    await admin.post(`${path}/keep`, { name: 'Tiles' });
    assert.equal((await namesOf(jo)).at(-1), 'Tiles');
    assert.equal(await sam.status('PATCH', path, { name: 'Mine' }), 403);
    await sam.delete(`/topics/${topic.id}`);
    assert.equal(await jo.status('GET', path), 200);
});

test("an author may swap a topic's buttons, but not to get out of an admin's rules", async () => {
    const { admin, sam, project } = await smallTeam(server);
    const strict = await makeSet(admin, 'Strict', { Asked: {}, Granted: { who: 'level', minLevel: 7 } });
    const topic = await postTopic(sam, project);
    const path = `/topics/${topic.id}/status-set`;
    const { statusSetId: ownId } = await sam.put(path, { buttons: OWN_BUTTONS });
    await sam.put(path, { statusSetId: strict.id });
    assert.equal(await sam.status('GET', `/status-sets/${ownId}`), 404);
    assert.equal(await sam.status('PUT', path, { buttons: [{ label: 'Granted', color: '#10B981' }] }), 403);
    assert.equal((await admin.put(path, { statusSetId: null })).statusId, null);
    assert.deepEqual(await historyOf(sam, topic), [
        'switch To do > To decide',
        'switch To decide > Asked',
        'switch Asked > undefined',
    ]);
});

test('rules that someone else wrote for one topic bind its author too', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const strict = [OWN_BUTTONS[0], { ...OWN_BUTTONS[1], who: 'level', minLevel: 7 }];
    const given = await postTopic(sam, project);
    const { statusSetId } = await admin.put(`/topics/${given.id}/status-set`, { buttons: strict });
    assert.equal(await sam.status('PUT', `/topics/${given.id}/status-set`, { buttons: OWN_BUTTONS }), 403);

    const loosen = async (id) => {
        const { buttons } = await sam.get(`/status-sets/${id}`);
        const loose = buttons.map((button) => ({ ...button, who: 'involved' }));
        return sam.status('PATCH', `/status-sets/${id}`, { buttons: loose });
    };
    assert.equal(await loosen(statusSetId), 403);
    const own = await postTopic(sam, project, { buttons: strict });
    assert.equal(await loosen(own.statusSetId), 200);
    const { buttons } = await admin.get(`/status-sets/${own.statusSetId}`);
    const tightened = buttons.map((button) => ({ ...button, needsNote: true }));
    await admin.patch(`/status-sets/${own.statusSetId}`, { buttons: tightened });
    assert.equal(await loosen(own.statusSetId), 403);
});

test('other buttons tell the followers, and whoever the new start waits on', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const topic = await postTopic(admin, project, { ownerId: sam.id, statusSetId: null });
    const latest = async () => (await sam.all('/notifications')).map(({ kind, text }) => `${kind}: ${text}`)[0];
    await admin.put(`/topics/${topic.id}/status-set`, { statusSetId: (await setNamed(admin, 'Approval')).id });
    assert.equal(await latest(), 'turn: Moved to “In review”');
    await admin.put(`/topics/${topic.id}/status-set`, { statusSetId: null });
    assert.equal(await latest(), 'status: No longer has a status');
});
