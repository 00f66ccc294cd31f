import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { messagesApi } from '../../../src/api/messages';
import { entriesOf, recordOf, recordsIn } from '../../../src/store/workspace/records';
import { Phone, settles } from '../../support/Phone';
import { addColleague, runServer, signUpAdmin } from '../../support/server';
import { anyStep, PEOPLE } from './steps';

const server = runServer();

const SEED = Number(process.env.SEED ?? 2027);
const RUNS = Number(process.env.RUNS ?? 5);

async function createWorld(delays) {
    const admin = await signUpAdmin(server.current);
    const world = { admin, people: [], phones: [], projects: [], threadIds: [], said: [] };
    world.createProject = async (memberIds) => {
        const project = await admin.post('/projects', { name: 'Project', memberIds });
        world.projects.push(project);
        world.threadIds.push(project.threadId);
    };
    world.say = (who, threadId, { isReply }) => {
        const phone = world.phones[who];
        const replyTo = isReply ? phone.messages(threadId).findLast(({ seq }) => seq) : undefined;
        const call = messagesApi.send(randomUUID(), threadId, { text: `message ${world.said.length}`, replyTo });
        world.said.push({ who, threadId, id: call.id });
        return phone.workspace.outbox.add(call);
    };
    for (let n = 0; n < PEOPLE; n++) world.people.push(await addColleague(admin, `Person ${n}`));
    await world.createProject(world.people.map(({ id }) => id));
    let turn = 0;
    for (const person of world.people) {
        const phone = await Phone.signedInAs(person, server.current);
        phone.link.delayMs = () => delays[turn++ % delays.length];
        world.phones.push(phone);
    }
    return world;
}

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function expectQueriesFresh(phone, person) {
    for (const [key, { query, ids, at, error }] of Object.entries(phone.state.queries)) {
        // One that no screen watches is read again when it is next shown.
        if (!phone.workspace.queries.isWatched(key)) continue;
        expect({ key, error: error ?? null, isLoaded: at > 0 }).toEqual({ key, error: null, isLoaded: true });
        if (query.shape === 'record') {
            const { status, body } = await person.request('GET', query.path);
            expect(recordOf(phone.state, query.type, query.id)).toEqual(status === 200 ? body : null);
        } else {
            const fresh = await person.all(query.path);
            if (query.shape === 'all') expect(byId(recordsIn(entriesOf(phone.state, query.type)))).toEqual(byId(fresh));
            else expect(ids.map((id) => recordOf(phone.state, query.type, id))).toEqual(fresh);
        }
    }
}

async function expectRecordsFresh(phone, person) {
    const messages = [];
    for (const { id } of await person.all('/threads')) {
        const fresh = await person.all(`/threads/${id}/messages?after=0&limit=200`);
        const cached = phone.messages(id).filter(({ seq }) => seq);
        expect(cached.slice(-50)).toMatchObject(fresh.slice(-50));
        messages.push(...fresh);
    }
    for (const [type, fresh] of Object.entries({ message: messages, project: await person.all('/projects') })) {
        const freshById = byId(fresh);
        for (const record of recordsIn(entriesOf(phone.state, type))) expect(record).toEqual(freshById[record.id]);
    }
}

/** Each message is stored once and in its sender's order, or is still on the phone as failed. */
async function expectNothingLost({ admin, people, phones, projects, said }) {
    const everyone = people.map(({ id }) => id);
    const failed = phones.flatMap((phone) => phone.state.writes.filter(({ creates }) => creates).map(({ id }) => id));
    for (const { id } of projects) await admin.patch(`/projects/${id}`, { addMemberIds: everyone });
    for (const [who, person] of people.entries()) {
        for (const threadId of new Set(said.map((each) => each.threadId))) {
            const meant = said.filter(
                (each) => each.who === who && each.threadId === threadId && !failed.includes(each.id),
            );
            if (meant.length === 0) continue;
            const stored = await person.all(`/threads/${threadId}/messages?after=0&limit=200`);
            expect(stored.filter(({ senderId }) => senderId === person.id).map(({ id }) => id)).toEqual(
                meant.map(({ id }) => id),
            );
        }
    }
}

test(
    'after catch-up every cache equals a fresh read, whatever was dropped, repeated or restarted',
    () =>
        fc.assert(
            fc.asyncProperty(
                fc.array(anyStep, { minLength: 40, maxLength: 60 }),
                fc.array(fc.nat(40), { minLength: 7, maxLength: 7 }),
                async (steps, delays) => {
                    const world = await createWorld(delays);
                    for (const [index, step] of steps.entries()) {
                        await step.run(world);
                        if (index !== 20) continue;
                        await server.current.stop();
                        await server.current.start();
                    }
                    for (const phone of world.phones) {
                        // A phone that is fine stays connected, so that live frames alone must have kept it right.
                        if (phone.link.losesAnswers) phone.setOnline(false);
                        phone.setOnline(true);
                    }
                    await settles(async () => {
                        for (const [who, phone] of world.phones.entries()) {
                            expect(phone.state.writes.filter((write) => !write.failure)).toEqual([]);
                            await expectQueriesFresh(phone, world.people[who]);
                            await expectRecordsFresh(phone, world.people[who]);
                        }
                    }, 20_000);
                    await expectNothingLost(world);
                    for (const phone of world.phones) phone.dispose();
                },
            ),
            { seed: SEED, numRuns: RUNS, endOnFailure: true, includeErrorInReport: true },
        ),
    RUNS * 60_000,
);
