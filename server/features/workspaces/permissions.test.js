import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { RESOURCES, RIGHTS } from '@tcb/domain/access';
import { addColleague, signUpAdmin, smallTeam } from '../../testing/client.js';
import { tryUpload } from '../../testing/files.js';
import { COST_FIELD, linkSite } from '../../testing/forms.js';
import { useServer } from '../../testing/server.js';
import { placeOf } from '../../testing/topics.js';

const server = useServer();

const MINIMUM = 6;

const posts = (path, fieldsOf) => (person, world) => person.request('POST', path, fieldsOf(world));

/** By resource: how to `create` one, the `path` under which the other rights are used, and an `edit`. */
const RESOURCE_CALLS = {
    project: {
        path: '/projects',
        create: posts('/projects', ({ memberIds }) => ({ name: 'Annex', memberIds })),
        edit: { name: 'Renamed' },
    },
    task: {
        path: '/tasks',
        create: posts('/tasks', ({ project }) => ({ projectId: project.id, title: 'Order tiles' })),
        edit: { title: 'Renamed' },
    },
    topic: {
        path: '/topics',
        create: posts('/topics', ({ project }) => ({ ...placeOf(project), title: 'Leak' })),
        edit: { title: 'Renamed' },
    },
    event: {
        path: '/events',
        create: posts('/events', () => ({ title: 'Opening', allDay: true, start: '2027-06-03', end: '2027-06-03' })),
        edit: { title: 'Renamed' },
    },
    file: {
        path: '/files',
        create: (person, { project }) => tryUpload(person, { name: 'plan.txt', bytes: 'plan', ...placeOf(project) }),
        edit: { name: 'renamed.txt' },
    },
    extranet: {
        path: '/spaces',
        create: posts('/spaces', ({ memberIds }) => ({ name: 'Harbour Cafe', memberIds })),
        beforeDelete: { archived: true },
        edit: { name: 'Renamed' },
    },
    form: {
        path: '/forms',
        create: posts('/forms', () => ({ name: 'Purchase request', category: 'Purchases', fields: [COST_FIELD] })),
        edit: { name: 'Renamed' },
    },
    website: {
        path: '/site-requests',
        // Real requests come from the site. A member creates one by sending a test.
        create: (person, { site }) => person.request('POST', `/sites/${site.id}/test`, {}),
        edit: { state: 'done' },
    },
};

/** Uses a right on a record that the admin made, and resolves with the status. */
async function use(person, right, { path, create, edit, beforeDelete }, world) {
    if (right === 'create') return (await create(person, world)).status;
    const { id } = (await create(world.admin, world)).body;
    if (right === 'delete' && beforeDelete) await world.admin.patch(`${path}/${id}`, beforeDelete);
    const [method, body] = { view: ['GET'], edit: ['PATCH', edit], delete: ['DELETE'] }[right];
    return person.status(method, `${path}/${id}`, body);
}

describe('every cell of the matrix refuses one level below it, and allows its own', () => {
    const allOpen = Object.fromEntries(RIGHTS.map((right) => [right, 1]));
    const world = {};

    before(async () => {
        const admin = await signUpAdmin(server);
        const below = await addColleague(admin, 'Below', { level: MINIMUM - 1 });
        const atMinimum = await addColleague(admin, 'At the minimum', { level: MINIMUM });
        const memberIds = [admin.id, below.id, atMinimum.id];
        const project = await admin.post('/projects', { name: 'Riverside', memberIds });
        Object.assign(world, { admin, below, atMinimum, memberIds, project, site: await linkSite(admin) });
    });

    for (const resource of RESOURCES) {
        const calls = RESOURCE_CALLS[resource];
        for (const right of RIGHTS) {
            test(`${right} ${resource}`, async () => {
                await world.admin.patch('/workspace/permissions', {
                    ...Object.fromEntries(RESOURCES.map((each) => [each, allOpen])),
                    [resource]: { ...allOpen, [right]: MINIMUM },
                });
                assert.equal(await use(world.below, right, calls, world), right === 'view' ? 404 : 403);
                assert.match(String(await use(world.atMinimum, right, calls, world)), /^20[04]$/);
            });
        }
    }
});

test('a change reaches open sockets, and resets only those who lose sight of something', async () => {
    const { admin, sam } = await smallTeam(server);
    const socket = await sam.connect();
    const { cursor } = await sam.get('/changes');
    const isReset = async (person) => (await person.get(`/changes?cursor=${cursor}`)).reset;

    await admin.patch('/workspace/permissions', { task: { edit: 4 } });
    await socket.next(({ items }) => items?.[0].record?.permissions?.task.edit === 4);
    assert.equal(await isReset(sam), false);

    const { permissions } = await admin.patch('/workspace/permissions', { task: { view: 4 } });
    assert.deepEqual(permissions.task, { create: 7, view: 4, edit: 4, delete: 7 });
    assert.deepEqual([await isReset(sam), await isReset(admin)], [true, false]);
    socket.close();

    for (const cells of [{ task: { view: 11 } }, { task: { own: 1 } }, { payroll: { view: 1 } }]) {
        assert.equal(await admin.status('PATCH', '/workspace/permissions', cells), 400);
    }
});
