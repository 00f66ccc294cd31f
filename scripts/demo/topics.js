import { addDays, dateIn } from '@tcb/domain/dates';
import { STATUS_COLORS } from '@tcb/domain/status';
import { upload } from '../../server/testing/files.js';
import { addComment, postTopic, pressLabel, readTopic } from '../../server/testing/topics.js';
import { counterPhoto } from './drawings.js';

const inDays = (days) => addDays(dateIn('UTC'), days);

async function seedRiverside({ mina, sam, jo, jiho }, riverside) {
    const rules = await postTopic(mina, riverside, {
        title: 'Site rules',
        body: 'Please read before your first day, @all.\n\n- Sign in at the cabin\n- **No drilling before 08:00**\n- Lock the side gate',
        statusSetId: null,
    });
    await mina.patch(`/topics/${rules.id}`, { isPinned: true });
    await readTopic(sam, rules);
    await readTopic(jo, rules);

    const skip = await postTopic(sam, riverside, { title: 'Skip permit', ownerId: jo.id, dueDate: inDays(-6) });
    await pressLabel(jo, skip, 'Done');
    await readTopic(mina, skip);

    const tiles = await postTopic(jo, riverside, {
        title: 'Which tiles behind the counter?',
        body: 'The sage ones are out of stock until March. Bottle green can be here on Friday.',
        ownerId: mina.id,
        dueDate: inDays(-1),
        buttons: [
            { label: 'To decide', color: STATUS_COLORS.amber, turn: 'owner' },
            { label: 'Sage', color: STATUS_COLORS.lime, isDone: true },
            { label: 'Bottle green', color: STATUS_COLORS.green, isDone: true },
        ],
    });
    await addComment(jiho, tiles, 'Bottle green sits better with the oak.');

    const messages = await sam.all(`/threads/${riverside.threadId}/messages`);
    const leak = await postTopic(mina, riverside, {
        title: 'Leak, east wall',
        body: 'Water behind the east wall. The power is off on that side.',
        ownerId: sam.id,
        dueDate: inDays(2),
        fromMessageId: (messages.find(({ text }) => text.startsWith('Water')) ?? messages[0]).id,
    });
    await pressLabel(sam, leak, 'Doing');
    const cause = await addComment(sam, leak, 'A split joint on the cold feed. It needs two days to dry, @Mina Park.');
    await readTopic(sam, leak);
    await readTopic(jo, leak, [cause]);
    return { rules, tiles, leak };
}

async function seedHarbour({ mina, sam, ana, ben }, harbour) {
    const shelf = await postTopic(ben, harbour, { title: 'A shelf for the grinder', body: 'About 40 cm deep.' });
    await mina.patch(`/topics/${shelf.id}`, { ownerId: sam.id });
    for (const label of ['In progress', 'Ready to sign off']) await pressLabel(sam, shelf, label);
    await pressLabel(ben, shelf, 'Signed off');
    await readTopic(mina, shelf);

    const dimmer = await postTopic(ana, harbour, {
        title: 'Window lights flicker',
        body: 'Only when they are dimmed.',
    });
    await sam.patch(`/topics/${dimmer.id}`, { ownerId: sam.id });
    await pressLabel(sam, dimmer, 'In progress');
    await pressLabel(sam, dimmer, 'Ready to sign off', { note: 'We changed the dimmer. Could you try it tonight?' });

    const door = await postTopic(ana, harbour, {
        title: 'Door closer sticks',
        body: 'The front door stays open in the wind.',
    });
    await mina.patch(`/topics/${door.id}`, { ownerId: sam.id });
    await pressLabel(sam, door, 'In progress');
    const note = await addComment(mina, door, 'Part is under warranty, do not invoice.', { internal: true });
    const reply = await addComment(sam, door, 'A new closer arrives tomorrow.');
    await readTopic(sam, door, [note]);
    for (const reader of [mina, ben]) await readTopic(reader, door, [reply]);

    const photo = await upload(ben, { name: 'counter.jpg', bytes: await counterPhoto('#DCE3DA') });
    await postTopic(ben, harbour, {
        title: 'Scratch on the counter',
        body: 'Next to the till, about a hand long.',
        attachmentIds: [photo.id],
    });
    return { door, dimmer };
}

export async function seedTopics({ people, projects, spaces }) {
    await postTopic(people.jiho, projects.showroom, {
        title: '조명 샘플 검토',
        body: '목요일 주간회의 전에 의견 부탁드립니다.',
        ownerId: people.sam.id,
        dueDate: inDays(3),
    });
    const topics = {
        ...(await seedRiverside(people, projects.riverside)),
        ...(await seedHarbour(people, spaces.harbour)),
    };
    return { topics };
}
