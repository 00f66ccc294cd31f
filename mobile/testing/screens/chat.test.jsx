import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { fill, launchApp, see, tap } from '../support/app';
import { eventually, runServer, smallTeam } from '../support/server';

const server = runServer();

async function holdOn(text, choice) {
    const target = (await screen.findAllByText(text)).at(-1);
    await act(async () => fireEvent(target, 'longPress'));
    await tap(choice);
}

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
