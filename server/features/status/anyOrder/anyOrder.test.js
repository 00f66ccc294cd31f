import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { picture, upload } from '../../../testing/files.js';
import { useServer } from '../../../testing/server.js';
import { teamWithSpace } from '../../../testing/spaces.js';
import { postTopic, topicsPath } from '../../../testing/topics.js';
import { anyStep, KINDS } from './steps.js';

const server = useServer();

const { SEED = 4, RUNS = 3 } = process.env;

async function openWorld() {
    const { admin, sam, guest, project, space } = await teamWithSpace(server);
    await postTopic(sam, project);
    await postTopic(admin, project, { ownerId: sam.id });
    await postTopic(guest, space);
    await postTopic(admin, space);
    await admin.post('/tasks', { projectId: project.id, title: 'Paint', assigneeIds: [sam.id] });
    const bytes = await picture({ width: 8, height: 8 });
    return {
        admin,
        people: [
            Object.assign(admin, { level: 10 }),
            Object.assign(sam, { level: 3 }),
            Object.assign(guest, { isGuest: true }),
        ],
        paths: [`/projects/${project.id}`, `/spaces/${space.id}`],
        photoOf: async (person) => (await upload(person, { name: 'photo.jpg', bytes })).id,
    };
}

/** All that there is, as the admin reads it. The history of an item that is as it was in `known` is not read again. */
async function readState({ admin, paths }, known = []) {
    const containers = await Promise.all(paths.map(async (path) => ({ ...(await admin.get(path)), path })));
    const lists = [
        ...containers.map((each) => ['topic', topicsPath(each)]),
        ['task', `/tasks?projectId=${containers[0].id}`],
    ];
    const items = [];
    for (const [type, list] of lists) {
        for (const item of await admin.all(list)) items.push({ ...item, type, path: `/${type}s/${item.id}` });
    }
    items.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    for (const item of items) {
        const same = known.find(({ id, version }) => id === item.id && version === item.version);
        item.history = same?.history ?? (await admin.all(`${item.path}/status/history`));
    }
    const sets = new Map((await admin.all('/status-sets')).map((set) => [set.id, set]));
    for (const { statusSetId: id } of items)
        if (id && !sets.has(id)) sets.set(id, await admin.get(`/status-sets/${id}`));
    return { containers, items, sets, board: (await admin.get('/board')).topicsBySet };
}

/** The rules once more, written apart from `domain/status.js` so that the two check each other. */
function rulesAllow(person, item, set, { statusId, note, attachmentIds = [] }) {
    const [from, to] = [item.statusId, statusId].map((id) => set?.buttons.find((button) => button.id === id));
    if (!from || !to || from === to || from.nextIds?.includes(to.id) === false) return false;
    if ((to.needsNote && !note) || (to.needsPhoto && attachmentIds.length === 0)) return false;
    if (person.isGuest && (item.type === 'task' || item.containerType !== 'extranet')) return false;
    const owns = item.ownerId === person.id || Boolean(item.assigneeIds?.includes(person.id));
    const asked = [item.authorId, item.createdBy].includes(person.id);
    if (to.who === 'involved') return owns || asked || person.level >= (item.type === 'task' ? 3 : 5);
    return {
        team: owns || !person.isGuest,
        owner: owns,
        requester: asked,
        level: person.level >= to.minLevel,
        guests: Boolean(person.isGuest),
    }[to.who];
}

/** Where the plan must leave an item. */
function expectedStatus({ may, item: target, press, person, reassign }, item, before, isAccepted) {
    const set = before.sets.get(item.statusSetId);
    const [last] = item.history;
    if (may === 'reassign') return isAccepted ? [item.statusId, reassign[item.statusId]] : [item.statusId];
    if (target?.id !== item.id) return [item.statusId];
    if (may === 'undo') {
        const isUndoable =
            last?.kind === 'press' && last.byId === person.id && set.buttons.some(({ id }) => id === last.from.id);
        return [isUndoable ? last.from.id : item.statusId];
    }
    const isFresh = may === 'edit' || press.statusVersion === item.statusVersion;
    const isOnBoard = !(person.isGuest && !press.attachmentIds);
    return [isFresh && isOnBoard && rulesAllow(person, item, set, press) ? press.statusId : item.statusId];
}

function checkStep(plan, before, after, isAccepted) {
    const tally = {};
    for (const item of after.items) {
        const set = after.sets.get(item.statusSetId);
        assert.ok(set ? set.buttons.some(({ id }) => id === item.statusId) : !item.statusId, 'inside its set');
        if (item.type === 'task') assert.equal(item.statusSetId, after.containers[0].statusSetId);
        else if (set) {
            const board = set.topicId ? 'own' : set.id;
            tally[board] = (tally[board] ?? 0) + 1;
        }

        const earlier = before.items.find(({ id }) => id === item.id);
        if (!earlier) {
            const atStart = { ...item, statusId: set.startId };
            assert.ok(
                item.statusId === set.startId || rulesAllow(plan.person, atStart, set, item),
                'started by the rules',
            );
            continue;
        }
        const added = item.history.slice(0, item.history.length - earlier.history.length);
        assert.deepEqual(item.history.slice(added.length), earlier.history, 'history is never rewritten');
        const moves = added.map(({ from, to }) => [from?.id ?? null, to?.id ?? null]);
        assert.deepEqual(moves, item.statusId === earlier.statusId ? [] : [[earlier.statusId, item.statusId]]);

        if (plan.may === 'switch' && added.length > 0) assert.equal(item.statusId, set?.startId ?? null);
        else if (plan.may !== 'switch')
            assert.ok(expectedStatus(plan, earlier, before, isAccepted).includes(item.statusId), 'moved by the rules');
    }
    for (const { statusSetId } of after.containers) assert.ok(after.sets.has(statusSetId));
    assert.deepEqual(Object.fromEntries(Object.entries(after.board).filter(([, count]) => count !== 0)), tally);
}

test('no order of presses, undos, set edits and deletions leaves an item outside its set or skips a rule', async () => {
    const kindsSeen = new Set();
    const property = fc.asyncProperty(fc.array(anyStep, { minLength: 35, maxLength: 45 }), async (steps) => {
        const world = await openWorld();
        let before = await readState(world);
        for (const step of steps) {
            const chosen = world.people[step.person % world.people.length];
            const planned = await KINDS[step.kind].plan(world, before, step, chosen);
            if (!planned) continue;
            const plan = { person: chosen, ...planned };
            const { status } = await plan.person.request(...plan.call);
            assert.ok(status < 500);
            const after = await readState(world, plan.may === 'reassign' ? [] : before.items);
            checkStep(plan, before, after, status < 300);
            if (plan.may === 'press' && status < 300) world.latest = { itemId: plan.item.id, person: plan.person };
            for (const { history } of after.items) kindsSeen.add(history[0]?.kind);
            before = after;
        }
    });
    await fc.assert(property, { seed: Number(SEED), numRuns: Number(RUNS), endOnFailure: true });
    for (const kind of ['press', 'undo', 'reassign', 'switch'])
        assert.ok(kindsSeen.has(kind), `the runs made no ${kind}`);
});
