import { Phone, settles } from '../support/Phone';
import { eventually, runServer, smallTeam } from '../support/server';

const server = runServer();

async function samOnHisPhone() {
    const team = await smallTeam(server.current);
    const stored = async (threadId = team.threadId) =>
        (await team.admin.all(`/threads/${threadId}/messages`)).map(({ text }) => text);
    return { ...team, stored, phone: await Phone.signedInAs(team.sam, server.current) };
}

test('case 1: a lost acknowledgement and a server restart leave one message, shown as sent', async () => {
    const { phone, threadId, stored } = await samOnHisPhone();
    phone.link.losesAnswers = true;
    await phone.say(threadId, 'Once');
    await eventually(async () => (await stored()).length === 1);
    expect(phone.transcript(threadId)).toEqual(['Once: pending']);

    phone.kill();
    await server.current.stop();
    await server.current.start();
    phone.link.losesAnswers = false;
    await phone.launch();

    await settles(() => expect([phone.transcript(threadId), phone.state.writes]).toEqual([['Once: sent'], []]));
    expect(await stored()).toEqual(['Once']);
});

test('case 2: a missed message takes its place before one that arrived live', async () => {
    const { phone, admin, threadId } = await samOnHisPhone();
    const say = (text) => admin.post(`/threads/${threadId}/messages`, { text });
    await say('Seen');
    await settles(() => expect(phone.transcript(threadId)).toEqual(['Seen: sent']));
    phone.setOnline(false);
    await say('Missed');

    let release;
    phone.link.httpHold = new Promise((resolve) => (release = resolve));
    phone.setOnline(true);
    await eventually(() => phone.state.connection === 'online');
    await say('Live');
    await settles(() => expect(phone.transcript(threadId)).toEqual(['Seen: sent', 'Live: sent']));

    release();
    await settles(() => expect(phone.transcript(threadId)).toEqual(['Seen: sent', 'Missed: sent', 'Live: sent']));
    expect(phone.link.requests).toContainEqual(expect.stringContaining('messages?since='));
});

test('case 3: a refused message keeps its text and does not hold up the queue', async () => {
    const { phone, admin, sam, threadId, stored } = await samOnHisPhone();
    const other = await admin.post('/projects', { name: 'Other', memberIds: [sam.id] });
    phone.setOnline(false);
    await phone.say(threadId, 'A');
    await phone.say(other.threadId, 'B');
    await phone.say(threadId, 'C');
    await admin.patch(`/projects/${other.id}`, { removeMemberIds: [sam.id] });

    await phone.restart();
    phone.setOnline(true);

    await settles(() => expect(phone.transcript(threadId)).toEqual(['A: sent', 'C: sent']));
    expect(await stored()).toEqual(['A', 'C']);
    await phone.restart();
    expect(phone.transcript(other.threadId)).toEqual(['B: failed']);

    await admin.patch(`/projects/${other.id}`, { addMemberIds: [sam.id] });
    await phone.workspace.outbox.retry(phone.state.writes[0].key);
    await settles(async () => expect(await stored(other.threadId)).toEqual(['B']));
});

test('case 9: on a full device the cache gives way to a queued message', async () => {
    const { phone, admin, threadId, stored } = await samOnHisPhone();
    await admin.post(`/threads/${threadId}/messages`, { text: 'x'.repeat(5000) });
    await eventually(() => phone.hardware.used() > 10_000);
    await phone.workspace.savedCache.saveNow();
    phone.hardware.capacity = phone.hardware.used();

    phone.setOnline(false);
    await phone.say(threadId, 'Must survive');
    await phone.restart();

    expect(phone.transcript(threadId)).toEqual(['Must survive: pending']);
    phone.setOnline(true);
    await settles(async () => expect(await stored()).toContain('Must survive'));
});

test('a message that the device cannot keep is refused, not shown as pending', async () => {
    const { phone, threadId } = await samOnHisPhone();
    phone.hardware.capacity = 0;
    await expect(phone.say(threadId, 'No room')).rejects.toThrow('full');
    expect(phone.transcript(threadId)).toEqual([]);
});

test('a message that is taken back before it left never reaches the server', async () => {
    const { phone, threadId, stored } = await samOnHisPhone();
    phone.link.losesAnswers = true;
    await phone.say(threadId, 'Already there');
    await eventually(async () => (await stored()).length === 1);
    phone.setOnline(false);
    await phone.say(threadId, 'Regretted');
    const takenBack = await Promise.all(phone.state.writes.map(({ id }) => phone.workspace.outbox.takeBack(id)));
    expect(takenBack).toEqual([false, true]);
    phone.setOnline(true);
    await settles(() => expect(phone.state.writes).toEqual([]));
    expect(await stored()).toEqual(['Already there']);
});

test("after an offline start, writes are still dated by the server's clock", async () => {
    const realNow = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() - 3_600_000);
    const { phone } = await samOnHisPhone();
    phone.setOnline(false);
    await phone.restart();
    await settles(() => expect(realNow() - Date.parse(phone.workspace.connection.now())).toBeLessThan(60_000));
    clock.mockRestore();
});

test('the last sync can be read after an offline start', async () => {
    const { phone, admin, threadId } = await samOnHisPhone();
    await admin.post(`/threads/${threadId}/messages`, { text: 'Gate code 4711' });
    await settles(() => expect([...phone.hardware.disk.values()].join()).toContain('4711'));
    phone.setOnline(false);
    await phone.restart();
    expect(phone.transcript(threadId)).toEqual(['Gate code 4711: sent']);
});

test('a long list is kept in pieces, and is read again if one of them is lost', async () => {
    const { admin, sam } = await smallTeam(server.current);
    await Promise.all(
        Array.from({ length: 300 }, () => admin.post('/threads', { type: 'group', memberIds: [sam.id] })),
    );
    const phone = await Phone.signedInAs(sam, server.current);
    await phone.workspace.savedCache.saveNow();
    phone.setOnline(false);
    await phone.restart();
    expect(phone.state.records.thread.size).toBe(301);

    phone.kill();
    phone.hardware.disk.delete([...phone.hardware.disk.keys()].find((key) => /\/threads\?.*\|1$/.test(key)));
    await phone.launch();
    expect(phone.state.records.thread.size).toBe(250);
    phone.setOnline(true);
    await settles(() => expect(phone.state.records.thread.size).toBe(301));
});

test('losing a thread takes its messages off the device', async () => {
    const { phone, admin, sam, project, threadId } = await samOnHisPhone();
    await admin.post(`/threads/${threadId}/messages`, { text: 'Confidential' });
    const onDisk = () => [...phone.hardware.disk.values()].join();
    await settles(() => expect(onDisk()).toContain('Confidential'));
    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    await settles(() => expect([phone.messages(threadId), onDisk().includes('Confidential')]).toEqual([[], false]));
});
