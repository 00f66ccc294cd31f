import fc from 'fast-check';
import { projectsApi } from '../../../src/api/projects';
import { threadsApi } from '../../../src/api/threads';

export const PEOPLE = 3;

const person = fc.nat(PEOPLE - 1);
const choice = fc.nat(99);

export const oneOf = (items, index) => items[index % items.length];

export const step = (name, weight, inputs, run) => ({
    weight,
    arbitrary: fc
        .tuple(...inputs)
        .map((values) => ({ run: (world) => run(world, ...values), toString: () => `${name}(${values})` })),
});

/** What people do. Some of it will be refused, because a phone may act on what it no longer has. */
const ACTIONS = [
    step('say', 8, [person, choice], (world, who, thread) => world.say(who, oneOf(world.threadIds, thread))),
    step('burst', 1, [choice], async ({ admin, threadIds }, thread) => {
        const path = `/threads/${oneOf(threadIds, thread)}/messages`;
        await Promise.all(Array.from({ length: 60 }, (_, n) => admin.request('POST', path, { text: `burst ${n}` })));
    }),
    step('read', 3, [person, choice], async ({ phones, threadIds }, who, thread) => {
        const id = oneOf(threadIds, thread);
        const seq = phones[who].messages(id).findLast((message) => message.seq)?.seq;
        if (seq) await phones[who].workspace.outbox.add(threadsApi.markRead(id, seq));
    }),
    step('open', 2, [person, choice], ({ phones, threadIds, projects }, who, index) => {
        phones[who].workspace.timelines.watch(oneOf(threadIds, index));
        phones[who].workspace.queries.watch(projectsApi.one(oneOf(projects, index).id));
        phones[who].workspace.queries.watch(projectsApi.list());
    }),
    step('createProject', 1, [person], (world, who) => world.createProject([world.people[who].id])),
    step('startDirect', 1, [person, person], async ({ people, threadIds }, from, to) => {
        if (from !== to)
            threadIds.push((await people[from].post('/threads', { type: 'direct', memberIds: [people[to].id] })).id);
    }),
    step('rename', 2, [choice, choice], ({ admin, projects }, project, name) =>
        admin.patch(`/projects/${oneOf(projects, project).id}`, { name: `Name ${name}` }),
    ),
    step('membership', 4, [person, choice, fc.boolean()], ({ admin, people, projects }, who, project, isIn) =>
        admin.patch(`/projects/${oneOf(projects, project).id}`, {
            [isIn ? 'addMemberIds' : 'removeMemberIds']: [people[who].id],
        }),
    ),
    step('level', 1, [person, choice], ({ admin, people }, who, level) =>
        admin.patch(`/members/${people[who].id}`, { level: (level % 10) + 1 }),
    ),
];

const FAULTS = [
    step('offline', 2, [person], ({ phones }, who) => phones[who].setOnline(false)),
    step('online', 4, [person], ({ phones }, who) => {
        if (phones[who].link.losesAnswers) phones[who].setOnline(false);
        phones[who].setOnline(true);
    }),
    step('loseAnswers', 1, [person], ({ phones }, who) => (phones[who].link.losesAnswers = true)),
    step('save', 3, [person], ({ phones }, who) => phones[who].workspace.savedCache.saveNow()),
    step('heartbeat', 3, [person], ({ phones }, who) => phones[who].workspace.connection.tryNow()),
    step('restartApp', 2, [person], ({ phones }, who) => phones[who].restart()),
    step('wait', 4, [choice], (world, ms) => new Promise((resolve) => setTimeout(resolve, 2 * ms))),
];

export const anyStep = fc.oneof(...ACTIONS, ...FAULTS);
