import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTreeOrder } from '@tcb/domain/organisation';
import { signUpAdmin, smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace } from '../../testing/spaces.js';

const server = useServer();

const outline = async (person, path) =>
    inTreeOrder(await person.all(path)).map(({ name, depth }) => '-'.repeat(depth) + name);

const refusalOf = async (person, ...call) => (await person.request(...call)).body.error?.message;

test('departments form a tree with no loops, even from two moves at once', async () => {
    const admin = await signUpAdmin(server);
    const [site, office] = [
        await admin.post('/departments', { name: 'Site' }),
        await admin.post('/departments', { name: 'Office' }),
    ];
    const wiring = await admin.post('/departments', { name: 'Wiring', parentId: site.id });
    for (const parent of [site, wiring]) {
        assert.match(
            await refusalOf(admin, 'PATCH', `/departments/${site.id}`, { parentId: parent.id }),
            /part of itself/,
        );
    }
    assert.match(await refusalOf(admin, 'POST', '/departments', { name: ' SITE ' }), /already one called Site/);

    const statuses = await Promise.all([
        admin.status('PATCH', `/departments/${site.id}`, { parentId: office.id }),
        admin.status('PATCH', `/departments/${office.id}`, { parentId: site.id }),
    ]);
    assert.deepEqual(statuses.sort(), [200, 400]);
    assert.equal((await outline(admin, '/departments')).length, 3);
});

test('departments go ten deep, counting those that a move takes along', async () => {
    const admin = await signUpAdmin(server);
    const chain = [];
    for (let n = 0; n < 10; n++)
        chain.push(await admin.post('/departments', { name: 'A', parentId: chain.at(-1)?.id }));
    assert.match(await refusalOf(admin, 'POST', '/departments', { name: 'B', parentId: chain[9].id }), /at most 10/);

    const branch = await admin.post('/departments', { name: 'B' });
    await admin.post('/departments', { name: 'C', parentId: branch.id });
    assert.match(await refusalOf(admin, 'PATCH', `/departments/${branch.id}`, { parentId: chain[8].id }), /at most 10/);
    await admin.patch(`/departments/${branch.id}`, { parentId: chain[7].id });
});

test('a deleted department hands its members and departments to its parent, and devices hear of it', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const site = await admin.post('/departments', { name: 'Site' });
    const trades = await admin.post('/departments', { name: 'Trades', parentId: site.id });
    await admin.post('/departments', { name: 'Wiring', parentId: trades.id });
    const rank = await admin.post('/ranks', { name: 'Lead' });
    await admin.patch(`/members/${sam.id}/placement`, { departmentId: trades.id, rankId: rank.id });
    const { cursor } = await jo.get('/changes');

    await admin.delete(`/departments/${trades.id}`);
    await admin.delete(`/ranks/${rank.id}`);
    assert.deepEqual(await outline(jo, '/departments'), ['Site', '-Wiring']);
    const { record } = (await jo.get(`/changes?cursor=${cursor}`)).items.find(({ type }) => type === 'member');
    assert.deepEqual([record.departmentId, record.rankId], [site.id, null]);
});

test('ranks keep the order that an admin gives them', async () => {
    const admin = await signUpAdmin(server);
    await admin.post('/ranks', { name: 'Lead' });
    await admin.post('/ranks', { name: 'Fitter' });
    const { id } = await admin.post('/ranks', { name: 'Director' });
    for (let n = 0; n < 3; n++) await admin.post(`/ranks/${id}/move`, { direction: 'up' });
    await admin.patch(`/ranks/${id}`, { name: 'Owner' });
    assert.deepEqual(await outline(admin, '/ranks?limit=2'), ['Owner', 'Lead', 'Fitter']);
});

test('only admins change the organisation, within their workspace, and guests see none of it', async () => {
    const { admin, sam, guest } = await teamWithSpace(server);
    const { id } = await admin.post('/departments', { name: 'Site' });
    const writes = [
        ['POST', '/ranks', { name: 'Boss' }],
        ['PATCH', `/departments/${id}`, { name: 'Mine' }],
        ['POST', `/departments/${id}/move`, { direction: 'up' }],
        ['DELETE', `/departments/${id}`],
        ['PATCH', `/members/${sam.id}/placement`, { departmentId: id }],
        ['PATCH', '/workspace', { name: 'Mine' }],
        ['PATCH', '/workspace/permissions', { project: { create: 1 } }],
    ];
    for (const call of writes) assert.deepEqual([await sam.status(...call), await guest.status(...call)], [403, 404]);
    for (const path of ['/departments', '/ranks', '/events']) assert.equal(await guest.status('GET', path), 404);
    assert.equal(await admin.status('PATCH', `/members/${guest.id}/placement`, { departmentId: id }), 400);

    const other = await signUpAdmin(server);
    assert.equal(await other.status('DELETE', `/departments/${id}`), 404);
    assert.equal(await other.status('POST', '/departments', { name: 'X', parentId: id }), 400);
    assert.equal(await other.status('PATCH', `/members/${other.id}/placement`, { departmentId: id }), 400);
});

test('a new time zone counts at once, and a new name reaches every workspace and its search', async () => {
    const { admin, sam } = await smallTeam(server);
    await admin.post('/events', { title: 'Late', start: '2027-06-02T20:00:00Z', end: '2027-06-02T21:00:00Z' });
    const onTheThird = () => sam.all('/events?from=2027-06-03&to=2027-06-03');
    assert.equal((await onTheThird()).length, 0);
    assert.equal(await admin.status('PATCH', '/workspace', { timeZone: 'Mars/Olympus' }), 400);
    assert.ok((await admin.get('/time-zones')).items.includes('Asia/Kolkata'));
    await admin.patch('/workspace', { timeZone: 'Asia/Kolkata' });
    assert.equal((await onTheThird()).length, 1);

    const other = await signUpAdmin(server);
    await sam.post('/workspaces/join', { code: (await other.post('/invites')).code });
    assert.equal((await sam.patch('/me', { displayName: ' Samuel  Quill ' })).displayName, 'Samuel Quill');
    for (const colleague of [admin, other]) {
        assert.equal((await colleague.get('/search?q=quill')).members[0].displayName, 'Samuel Quill');
    }
});
