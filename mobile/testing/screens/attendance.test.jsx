import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';
import { addPlace, metresAway, startSharedDay } from '../../../server/testing/attendance';
import { signOut, useSession } from '../../src/store/session';
import { fill, launchApp, see, tap } from '../support/app';
import { phonePosition } from '../support/position';
import { eventually, runServer, smallTeam } from '../support/server';

const MINUTE_MS = 60_000;

const server = runServer();

const realNow = Date.now;
const skipAhead = (minutes) => (Date.now = () => realNow() + minutes * MINUTE_MS);
afterEach(() => {
    Date.now = realNow;
});

const trackingStops = () => eventually(() => phonePosition.tracking.size === 0);

/** Sam has opted in and checked in on this phone. It is around midday in the workspace, whenever this runs. */
async function sharingPhone() {
    const team = await smallTeam(server.current);
    const hoursPastNoon = new Date().getUTCHours() - 12;
    await team.admin.patch('/workspace', { timeZone: `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}` });
    await addPlace(team.admin, [team.sam]);
    await team.sam.patch('/attendance/me', { sharesLocation: true });
    phonePosition.position = metresAway(30);
    await launchApp(team.sam);
    await tap('Attendance', 'tab');
    await see('Starts when you check in');
    expect(phonePosition.timesAsked).toBe(0);
    await tap('Check in');
    await see('Last location shared');
    await see('Sharing now');

    /** Hands the app a position, and resolves with whether the server got it. */
    async function isReported(metres, ageMs) {
        await act(() => phonePosition.deliver(metresAway(metres), ageMs));
        const { lastPing } = (await team.sam.get('/attendance/me')).latest;
        return Math.abs(lastPing.lat - metresAway(metres).lat) < 1e-9;
    }
    return { ...team, isReported };
}

test('a denied permission disables check-in until it is allowed in the settings', async () => {
    const { admin, sam } = await smallTeam(server.current);
    await addPlace(admin, [sam]);
    Object.assign(phonePosition, { answer: 'denied', position: metresAway(400) });
    await launchApp(sam);
    await tap('Attendance', 'tab');
    await tap('Check in');
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getAllByRole('button', { name: 'Check in' }).at(-1)).toBeDisabled();

    Object.assign(phonePosition, { permission: 'granted', isOn: false });
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await waitFor(() => expect(screen.queryByText('Open settings')).toBeNull());
    await tap('Check in');
    await see('Location is turned off on this device');
    phonePosition.isOn = true;
    await tap('Check in');
    await see('Not at a check-in place (400 m away)');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not at a check-in place (400 m away)');
    phonePosition.position = metresAway(30);
    await tap('Check in');
    await see(/^Since /);
    expect(phonePosition.tracking.size).toBe(0);
});

test('a fresh position goes out every ten minutes, and stops at opt-out and at check-out', async () => {
    const { isReported } = await sharingPhone();
    expect([...phonePosition.tracking.values()]).toMatchObject([
        { pausesUpdatesAutomatically: false, foregroundService: { notificationTitle: 'Sharing your location' } },
    ]);
    skipAhead(9);
    expect(await isReported(900)).toBe(false);
    skipAhead(10);
    expect(await isReported(950, 60 * MINUTE_MS)).toBe(false);
    skipAhead(11);
    expect(await isReported(1100)).toBe(true);
    skipAhead(20);
    expect(await isReported(2000)).toBe(false);

    await tap('Share my location', 'switch');
    await trackingStops();
    await waitFor(() => expect(useSession.getState().workspace.store.getState().writes).toEqual([]));
    await tap('Share my location', 'switch');
    await see('Sharing now');
    expect(phonePosition.tracking.size).toBe(1);
    await tap('Check out');
    await see('Check out for today?');
    await tap('Check out');
    await see('Done for today');
    await trackingStops();
});

test('sharing stops when another device opts out, and at sign-out', async () => {
    const { sam } = await sharingPhone();
    await sam.patch('/attendance/me', { sharesLocation: false });
    await trackingStops();
    await sam.patch('/attendance/me', { sharesLocation: true });
    await see('This device is not sharing');
    await tap('Share from this device');
    await see('Sharing now');
    await act(signOut);
    await trackingStops();
});

test("a manager sees the team on the system's map, or on the plan where Android has no key", async () => {
    const { admin, sam } = await smallTeam(server.current);
    await addPlace(admin, [sam]);
    await startSharedDay(sam);
    await launchApp(admin);
    await tap('Attendance', 'tab');
    await tap('Team', 'tab');
    await see(/^Last location \d\d:\d\d$/);
    await tap('Places', 'tab');
    await tap(/Riverside site/);
    await fill({ 'Radius in metres': '150' });
    const { lat, lng } = metresAway(75);
    if (Platform.OS === 'ios') {
        const nativeEvent = { coordinate: { latitude: lat, longitude: lng } };
        await act(async () => fireEvent.press(screen.getAllByTestId('system-map').at(-1), { nativeEvent }));
    } else {
        expect(screen.queryByTestId('system-map')).toBeNull();
        // 450 m on 225 points, so the tap is 75 m north of the middle.
        const layout = { width: 340, height: 225 };
        fireEvent(screen.getAllByTestId('plan-frame').at(-1), 'layout', { nativeEvent: { layout } });
        const plan = screen.getByTestId('plan', { includeHiddenElements: true });
        await act(async () => fireEvent.press(plan, { nativeEvent: { locationX: 170, locationY: 75 } }));
    }
    await tap('Save');
    await see('150 m · 1 member');
    expect(await admin.all('/attendance/places')).toMatchObject([{ lat: expect.closeTo(lat, 5), lng }]);
});

// Last, because the task that it loads takes the place of the app's own.
test('the task reports when the system starts it without the screens, and stops itself at midnight', async () => {
    const { isReported } = await sharingPhone();
    await useSession.getState().workspace.close();
    screen.unmount();
    // A new process: the disk and the keychain are all that it has.
    jest.isolateModules(() => require('../../src/store/location/sharing'));
    skipAhead(10);
    expect(await isReported(700)).toBe(true);
    skipAhead(13 * 60);
    expect(await isReported(800)).toBe(false);
    expect(phonePosition.tracking.size).toBe(0);
});
