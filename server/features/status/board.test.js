import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace } from '../../testing/spaces.js';
import { ageTopics, historyOf, idsByLabel, setNamed } from '../../testing/status.js';
import { placeOf, postTopic, pressLabel } from '../../testing/topics.js';

const server = useServer();

const HOUR_MS = 3_600_000;

test('a board counts and lists only what its reader can see, and marks what is stuck', async () => {
    const { admin, sam, jo, project, space } = await teamWithSpace(server);
    const issue = await setNamed(admin, 'Issue');
    const [hidden, archived] = [
        await admin.post('/projects', { name: 'Hidden' }),
        await admin.post('/spaces', { name: 'Old' }),
    ];
    const topics = [];
    for (const [title, container] of Object.entries({ project, space, hidden, archived })) {
        topics.push(await postTopic(admin, container, { title, statusSetId: issue.id }));
    }
    await admin.patch(`/spaces/${archived.id}`, { archived: true });
    await ageTopics(server, admin, topics.slice(1), 73);

    async function boardOf(person, filter) {
        const query = new URLSearchParams(filter);
        const [{ count, stuckCount }] = (await person.get(`/board/sets/${issue.id}?${query}`)).buttons;
        const column = await person.all(`/board/columns/${issue.startId}?limit=1&${query}`);
        assert.equal((await person.get(`/board?${query}`)).topicsBySet[issue.id] ?? 0, count);
        return [count, stuckCount, ...column.map(({ title }) => title).sort()];
    }
    assert.deepEqual(await boardOf(admin), [3, 2, 'hidden', 'project', 'space']);
    assert.deepEqual(await boardOf(sam), [2, 1, 'project', 'space']);
    assert.deepEqual(await boardOf(sam, { stuck: true }), [2, 1, 'space']);
    assert.deepEqual(await boardOf(sam, placeOf(project)), [1, 0, 'project']);
    assert.deepEqual(await boardOf(admin, placeOf(archived)), [1, 1, 'archived']);
    assert.deepEqual(await boardOf(jo), [0, 0]);
    assert.equal(await sam.status('GET', `/board?containerId=${hidden.id}`), 404);
});

test('topics with buttons of their own have a board of open and done', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const post = (title, stuckAfterHours, container = project) =>
        postTopic(admin, container, {
            title,
            buttons: [
                { label: 'To decide', color: '#F59E0B', stuckAfterHours },
                { label: 'Decided', color: '#10B981', isDone: true },
            ],
        });
    const topics = [await post('Stuck', 1), await post('Patient', 24), await post('Decided')];
    await post('Hidden', 1, await admin.post('/projects', { name: 'Hidden' }));
    await postTopic(admin, project, { title: 'Usual' });
    const titles = async (query) =>
        (await sam.all(`/board/own/topics?limit=1&${query}`)).map(({ title }) => title).sort();
    assert.deepEqual(await titles('stuck=true'), []);
    await ageTopics(server, admin, topics, 2);
    await pressLabel(admin, topics[2], 'Decided');

    assert.equal((await sam.get('/board')).topicsBySet.own, 3);
    assert.deepEqual((await sam.get('/board/own')).buttons, [
        { id: 'open', count: 2, stuckCount: 1 },
        { id: 'done', count: 1, stuckCount: 0 },
    ]);
    assert.deepEqual(await Promise.all(['', 'stuck=true', 'done=true'].map(titles)), [
        ['Patient', 'Stuck'],
        ['Stuck'],
        ['Decided'],
    ]);
});

test('the chart gives the median of finished stays, without those that were undone or are out of sight', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const work = await setNamed(admin, 'Work');
    async function stay(container, hours) {
        const topic = await postTopic(admin, container);
        await ageTopics(server, admin, [topic], hours);
        return pressLabel(admin, topic, 'Doing');
    }
    for (const hours of [1, 2, 4, 50]) await stay(project, hours);
    await stay(await admin.post('/projects', { name: 'Hidden' }), 900);
    await admin.post(`/topics/${(await stay(project, 900)).id}/status/undo`);

    const { buttons } = await sam.get(`/board/sets/${work.id}/chart`);
    assert.deepEqual(
        buttons.map(({ count, medianMs }) => [count, medianMs && Math.round(medianMs / HOUR_MS)]),
        [
            [1, 3],
            [4, null],
            [0, null],
        ],
    );
});

test('moving several reports each refusal and moves the rest, once', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const { Done } = idsByLabel(await setNamed(admin, 'Work'));
    const [mine, stale, theirs] = [
        await postTopic(sam, project),
        await postTopic(sam, project),
        await postTopic(admin, project),
    ];
    const hidden = await postTopic(admin, await admin.post('/projects', { name: 'Hidden' }));
    await pressLabel(admin, stale, 'Doing');

    const topics = [mine, stale, theirs, hidden].map(({ id, statusId }) => ({
        id,
        fromStatusId: statusId,
        pressId: randomUUID(),
    }));
    const move = () => sam.post('/board/moves', { statusId: Done, note: 'Tidying up', topics });
    const report = await move();
    assert.deepEqual(report.movedIds, [mine.id]);
    assert.deepEqual(
        report.refused.map(({ id, code }) => [id, code]),
        [
            [stale.id, 'conflict'],
            [theirs.id, 'forbidden'],
            [hidden.id, 'not_found'],
        ],
    );
    assert.deepEqual(await move(), report);
    assert.deepEqual(await historyOf(sam, mine), ['press To do > Done: Tidying up']);
});
