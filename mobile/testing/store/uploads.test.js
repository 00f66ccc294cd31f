import { randomUUID } from 'node:crypto';
import { Phone, settles } from '../support/Phone';
import { phoneFiles, pickerCopy } from '../support/phoneFiles';
import { eventually, runServer, smallTeam } from '../support/server';

const server = runServer();

beforeEach(() => phoneFiles.clear());

const filesUnder = (folder) => [...phoneFiles.keys()].filter((uri) => uri.includes(folder) && !uri.endsWith('/'));

/** What the current launch has loaded. */
function modules() {
    require('../../src/locales');
    return {
        ...require('../../src/store/files/uploads'),
        ...require('../../src/store/files/downloads'),
        ...require('../../src/store/files/transfers'),
        ...require('../../src/store/files/housekeeping'),
        ...require('../../src/device/downloads'),
        ...require('../../src/api/messages'),
    };
}

async function samOnHisPhone() {
    const team = await smallTeam(server.current);
    const phone = await Phone.signedInAs(team.sam, server.current);

    async function sendFile(name, bytes = 'bytes') {
        const { queueUploads, messagesApi } = modules();
        const file = { id: randomUUID(), name, mime: 'image/jpeg', sizeBytes: bytes.length };
        const uri = pickerCopy(bytes);
        await queueUploads(phone.workspace, [{ file, source: { uri } }]);
        await phone.workspace.outbox.add(
            messagesApi.send(randomUUID(), team.threadId, { text: 'See this', attachments: [file] }),
        );
        // The system may empty the picker's folder at any time.
        phoneFiles.delete(uri);
        return file;
    }
    const stored = () => team.admin.all(`/threads/${team.threadId}/messages`);
    const shows = (...lines) => settles(() => expect(phone.transcript(team.threadId)).toEqual(lines));
    return { ...team, phone, sendFile, stored, shows };
}

test('case 14: a queued file survives a restart, keeps its name, and its copy goes once it is stored', async () => {
    const { phone, admin, sendFile, stored, shows } = await samOnHisPhone();
    phone.setOnline(false);
    const file = await sendFile('이름변경-2.jpg', 'site photo');
    await phone.restart();
    await shows('See this: pending');
    expect(filesUnder('/unsent/')).toHaveLength(1);

    phone.setOnline(true);
    await shows('See this: sent');
    expect(await stored()).toMatchObject([{ attachments: [{ id: file.id, name: '이름변경-2.jpg' }] }]);
    expect(String((await admin.request('GET', `/files/${file.id}/content`)).bytes)).toBe('site photo');
    expect(filesUnder('/unsent/')).toEqual([]);

    const { loadPicture, contentOf } = modules();
    const uri = await loadPicture(contentOf(phone.workspace, file));
    expect([uri.split('/').at(-1), String(phoneFiles.get(uri))]).toEqual(['이름변경-2.jpg', 'site photo']);
});

test('saving a file that the phone already holds still counts as a download', async () => {
    const { phone, admin, project } = await samOnHisPhone();
    const { openFile, shareFile, contentOf } = modules();
    const place = { containerType: 'project', containerId: project.id };
    const file = { id: randomUUID(), name: 'Plan.pdf', mime: 'application/pdf' };
    await modules().queueUploads(phone.workspace, [{ file, source: { uri: pickerCopy('plan') } }], place);
    await eventually(() => phone.state.writes.length === 0);
    await openFile(contentOf(phone.workspace, file));
    await shareFile(contentOf(phone.workspace, file, 'download'));
    await eventually(async () => (await admin.all(`/files/${file.id}/holders`))[0].action === 'downloaded');
});

test('a cancelled upload fails its message and holds up nothing, and a retry sends both', async () => {
    const { phone, threadId, sendFile, stored, shows } = await samOnHisPhone();
    const { useTransfers, cancelUpload } = modules();
    let release;
    phone.link.httpHold = new Promise((resolve) => (release = resolve));
    const file = await sendFile('wall.jpg');
    await phone.say(threadId, 'Next');
    await eventually(() => useTransfers.getState()[file.id]?.progress > 0);
    await cancelUpload(phone.workspace, phone.state.writes[0]);
    release();
    await shows('Next: sent', 'See this: failed');
    expect(useTransfers.getState()).toEqual({});

    await phone.workspace.outbox.retry(phone.state.writes.at(-1).key);
    await shows('Next: sent', 'See this: sent');
    expect((await stored())[1].attachments).toHaveLength(1);
});

test('a slow upload holds up only what depends on it, and that keeps its order', async () => {
    const { phone, threadId, sendFile, stored, shows } = await samOnHisPhone();
    let release;
    phone.link.httpHold = new Promise((resolve) => (release = resolve));
    await sendFile('walkthrough.mp4');
    const { id } = phone.state.writes.at(-1);
    await phone.workspace.outbox.add(modules().messagesApi.edit(id, 'See this one', phone.workspace.connection.now()));
    for (const text of ['First', 'Second']) await phone.say(threadId, text);
    await shows('First: sent', 'Second: sent', 'See this one: pending');

    release();
    await shows('First: sent', 'Second: sent', 'See this one: sent');
    expect((await stored())[2]).toMatchObject({ text: 'See this one', attachments: [{ name: 'walkthrough.mp4' }] });
});

test('a transfer may take any time while it moves, and fails after 15 s without progress', async () => {
    const { runTransfer } = modules();
    jest.useFakeTimers();
    let transfer;
    const outcome = runTransfer({ signal: new AbortController().signal }, 'id', (signal, onProgress) => {
        transfer = { signal, onProgress };
        return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Stalled'))));
    });
    for (let step = 1; step <= 10; step++) {
        jest.advanceTimersByTime(14_000);
        transfer.onProgress(step / 20);
    }
    expect(transfer.signal.aborted).toBe(false);
    jest.advanceTimersByTime(15_000);
    jest.useRealTimers();
    await expect(outcome).rejects.toThrow('Stalled');
});

test('losing access wipes the downloads, and signing out wipes the unsent copies too', async () => {
    const { phone, admin, sam, project, sendFile, shows } = await samOnHisPhone();
    const { keepFilesTidy, loadPicture, contentOf } = modules();
    keepFilesTidy();
    await phone.app.signOut();
    await phone.signIn(sam);
    const file = await sendFile('wall.jpg');
    await shows('See this: sent');
    await loadPicture(contentOf(phone.workspace, file));
    expect(filesUnder('/downloads/')).toHaveLength(1);

    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    await eventually(() => filesUnder('/downloads/').length === 0);
    await expect(loadPicture(contentOf(phone.workspace, file))).rejects.toMatchObject({ status: 404 });
    expect(filesUnder('/downloads/')).toEqual([]);

    phone.setOnline(false);
    await sendFile('unsent.jpg');
    expect(filesUnder('/unsent/')).toHaveLength(1);
    pickerCopy('picked, and never sent');
    await phone.app.signOut();
    await eventually(() => filesUnder('file:').length === 0);
});
