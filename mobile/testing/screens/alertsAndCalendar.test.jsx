import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSession } from '../../src/store/session';
import { fill, launchApp, see, tap } from '../support/app';
import { settles } from '../support/Phone';
import { runServer, smallTeam } from '../support/server';
import { phoneSystem } from '../support/system';

const server = runServer();

const say = (person, threadId, text) => person.post(`/threads/${threadId}/messages`, { text });
const tray = () => [...phoneSystem.tray.values()].map(({ request }) => request.content.body);

beforeEach(() => {
    AppState.currentState = 'active';
});

async function launchWithAlerts(person) {
    await launchApp(person);
    await see('Alerts on this device');
    expect(phoneSystem.timesAsked).toBe(0);
    await tap('Turn on');
    await settles(() => expect(screen.queryByText('Turn on')).toBeNull());
}

test('an alert rings once, follows an edit, opens its message when tapped, and goes at sign-out', async () => {
    const { admin, sam, threadId } = await smallTeam(server.current);
    await launchWithAlerts(sam);
    const { id } = await say(admin, threadId, '@Sam Lee code 1234');
    await settles(() => expect(tray()).toEqual(['@Sam Lee code 1234']));
    await admin.patch(`/messages/${id}`, { text: '@Sam Lee ask me' });
    await settles(() => expect(tray()).toEqual(['@Sam Lee ask me']));

    await act(async () => phoneSystem.tap([...phoneSystem.tray.keys()][0]));
    await screen.findByLabelText('Message');
    await say(admin, threadId, '@Sam Lee while you look');
    await see(/while you look/);
    await tap('Back');
    expect(phoneSystem.rung).toEqual(['@Sam Lee code 1234']);

    await say(admin, threadId, '@Sam Lee one more');
    await settles(() => expect(tray()).toEqual(['@Sam Lee one more']));
    await tap('Home', 'tab');
    await tap('Profile');
    await tap('Sign out');
    await settles(() => expect([tray(), phoneSystem.scheduledTasks.size]).toEqual([[], 0]));
});

test('with the app closed, the background check raises what is new and unmuted, once', async () => {
    const { admin, sam, project, threadId } = await smallTeam(server.current);
    await launchWithAlerts(sam);
    await sam.patch('/notifications/settings', { mute: ['direct'] });
    screen.unmount();
    await useSession.getState().workspace.close();
    useSession.setState(useSession.getInitialState());
    phoneSystem.scheduledTasks.add('inbox-check');
    AppState.currentState = 'background';

    await say(admin, threadId, '@Sam Lee gate code 1234');
    await say(admin, (await admin.post('/threads', { type: 'direct', memberIds: [sam.id] })).id, 'Lunch?');
    await phoneSystem.runTasks();
    await phoneSystem.runTasks();
    expect(phoneSystem.rung).toEqual(['@Sam Lee gate code 1234']);

    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    await phoneSystem.runTasks();
    expect(tray()).toEqual([]);
});

test('an admin adds an event, a rank and a permission', async () => {
    const { admin } = await smallTeam(server.current);
    await launchApp(admin);
    await tap('Calendar', 'tab');
    await tap('New event');
    await fill({ Title: 'Opening day' });
    await tap('All day', 'switch');
    await tap('Save');
    await tap(/Opening day/);
    await see('Everyone on the staff');
    await tap('Back');

    await tap('Home', 'tab');
    await tap('Events today: 1');
    await tap('Back');
    await tap('Admin');
    await tap(/Ranks/);
    await tap('New rank');
    await fill({ Name: 'Foreman' });
    await tap('Save');
    await see('Foreman');
    await tap('Back');
    await tap(/Permissions/);
    await tap('Tasks: Edit, level 3');
    await tap('5', 'radio');
    await tap('Save');
    await screen.findByRole('button', { name: 'Tasks: Edit, level 5' });
});
