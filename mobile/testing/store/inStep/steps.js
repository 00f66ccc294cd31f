import fc from 'fast-check';
import { messagesApi } from '../../../src/api/messages';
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

/** A step that queues a write about one of the messages that a phone shows. */
const onMessage = (name, weight, callFor, { onlyMine } = {}) =>
    step(name, weight, [person, choice, choice], async ({ phones, people, threadIds }, who, index, variant) => {
        const { outbox, connection } = phones[who].workspace;
        const shown = threadIds.flatMap((id) => phones[who].messages(id).slice(-3));
        const messages = shown.filter(
            ({ senderId, deletedAt }) => !deletedAt && (!onlyMine || senderId === people[who].id),
        );
        if (messages.length > 0) await outbox.add(callFor(oneOf(messages, index), variant, connection.now()));
    });

/** What people do. Some of it will be refused, because a phone may act on what it no longer has. */
const ACTIONS = [
    step('say', 8, [person, choice], (world, who, thread) =>
        world.say(who, oneOf(world.threadIds, thread), { isReply: thread % 3 === 0 }),
    ),
    step('burst', 1, [choice], async ({ admin, threadIds }, thread) => {
        const path = `/threads/${oneOf(threadIds, thread)}/messages`;
        await Promise.all(Array.from({ length: 60 }, (_, n) => admin.request('POST', path, { text: `burst ${n}` })));
    }),
    onMessage(
        'edit',
        3,
        ({ id }, variant, now) => messagesApi.edit(id, `edited for @Person ${variant % PEOPLE}`, now),
        { onlyMine: true },
    ),
    onMessage('delete', 2, ({ id }, variant, now) => messagesApi.remove(id, now), { onlyMine: true }),
    onMessage('react', 3, ({ id }, variant) => messagesApi.react(id, oneOf(['👍', '✅'], variant), variant % 3 > 0)),
    onMessage('pin', 1, ({ id }, variant, now) => messagesApi.pin(id, variant % 3 > 0 ? now : null)),
    step('notice', 1, [choice], ({ admin, threadIds }, thread) =>
        admin.request('POST', `/threads/${oneOf(threadIds, thread)}/messages`, { text: '@all notice', isNotice: true }),
    ),
    onMessage('confirm', 1, ({ id }) => messagesApi.confirm(id)),
    step('mute', 1, [person, choice], ({ phones, threadIds }, who, thread) =>
        phones[who].workspace.outbox.add(threadsApi.changeSettings(oneOf(threadIds, thread), { mute: 'all' })),
    ),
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
