import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { useSession } from '../../src/store/session';
import { fill, launchApp, see, tap } from '../support/app';
import { pickerCopy } from '../support/phoneFiles';
import { eventually, runServer, smallTeam } from '../support/server';

const server = runServer();

async function holdOn(text, choice) {
    const target = (await screen.findAllByText(text)).at(-1);
    await act(async () => fireEvent(target, 'longPress'));
    await tap(choice);
}

/** Both presses land before the screen renders again. */
async function doubleTap(name) {
    const target = (await screen.findAllByRole('button', { name })).at(-1);
    await act(async () => [1, 2].forEach(() => fireEvent.press(target)));
}

const outboxEmpties = () => eventually(() => useSession.getState().workspace.store.getState().writes.length === 0);

test('a phone confirms a notice, reacts, replies with a mention, joins a meeting and looks through the details', async () => {
    const { admin, sam, threadId } = await smallTeam(server.current);
    const path = `/threads/${threadId}/messages`;
    await admin.put('/meeting-service', { name: 'Jitsi', roomAddress: 'meet.example.com' });
    await admin.post(path, { text: 'Hard hats from Monday', isNotice: true });
    await admin.post(path, { text: '**Drawings** at example.com/plans' });
    await launchApp(sam);
    await tap(/^Chat/, 'tab');
    await tap(/^Riverside fit-out, /);
    await see('2 new messages');

    await tap('Confirm');
    await holdOn('Drawings', '👍');
    await holdOn('Drawings', 'Reply');
    await fill({ Message: 'Thanks @m' });
    await tap('@Mina Park');
    await tap('Send');
    await see(/ · sent$/);
    expect(await admin.all(path)).toMatchObject([
        { notice: { waitingIds: [] } },
        { reactions: [{ emoji: '👍', memberIds: [sam.id] }] },
        { text: 'Thanks @Mina Park', quote: { seq: 2 } },
    ]);

    await tap('Start a video meeting');
    await see('Join');
    await eventually(() => openBrowserAsync.mock.calls.length > 0);
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/^https:\/\/meet\.example\.com\//));

    await tap('Chat options');
    await tap('Details');
    await tap('Links', 'tab');
    await see('http://example.com/plans');
});

test('files stay in the composer on leaving a thread, and a double tap sends once', async () => {
    const { admin, sam, threadId } = await smallTeam(server.current);
    await launchApp(sam);
    await tap(/^Chat/, 'tab');
    await tap(/^Riverside fit-out, /);
    const picked = { uri: pickerCopy('plan'), name: 'Plan.pdf', mimeType: 'application/pdf' };
    getDocumentAsync.mockResolvedValueOnce({ assets: [picked] });
    await tap('Attach');
    await tap('Document');
    await screen.findByRole('button', { name: 'Remove Plan.pdf' });
    await tap('Back');
    await waitFor(() => expect(screen.queryByLabelText('Message', { includeHiddenElements: true })).toBeNull());
    await tap(/^Riverside fit-out, /);
    await screen.findByRole('button', { name: 'Remove Plan.pdf' });

    await doubleTap('Send');
    await see(/ · sent$/);
    await fill({ Message: 'Only once' });
    await doubleTap('Send');
    await tap('Chat options');
    await tap('Send a notice');
    await fill({ Notice: 'Hard hats' });
    await doubleTap('Send notice');
    await see(/^Your notice waits/);
    await outboxEmpties();
    expect(await admin.all(`/threads/${threadId}/messages`)).toMatchObject([
        { attachments: [{ name: 'Plan.pdf' }] },
        { text: 'Only once' },
        { text: 'Hard hats' },
    ]);
});

test('a chat is found by name and marked as read, and closes when the other person leaves', async () => {
    const { admin, sam, jo } = await smallTeam(server.current);
    for (let n = 0; n < 8; n++) await admin.post('/threads', { type: 'group', name: `Site ${n}`, memberIds: [sam.id] });
    const path = `/threads/${(await jo.post('/threads', { type: 'direct', memberIds: [sam.id] })).id}`;
    await jo.post(`${path}/messages`, { text: 'My last day' });
    await launchApp(sam);
    await tap(/^Chat/, 'tab');
    await fill({ 'Find a chat': 'oka' });
    expect(screen.queryByText('Site 7')).toBeNull();
    await holdOn('Jo Okafor', 'Mark as read');
    await eventually(async () => (await sam.get(path)).unreadCount === 0);

    await tap(/^Jo Okafor, /);
    await screen.findByLabelText('Message');
    await jo.post('/workspace/leave');
    await see('Jo Okafor is no longer in this workspace.');
    expect(screen.queryByLabelText('Message')).toBeNull();
});

test("an invite goes out through the phone's share sheet", async () => {
    const { admin } = await smallTeam(server.current);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await launchApp(admin);
    await tap('Invite');
    await tap('Create invite');
    await tap('Share');
    expect(share).toHaveBeenCalledWith({ message: (await admin.all('/invites'))[0].url });
});
