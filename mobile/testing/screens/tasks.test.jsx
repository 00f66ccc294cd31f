import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { teamWithPartner } from '../../../server/testing/tasks';
import { fill, launchApp, see, tap } from '../support/app';
import { runServer, smallTeam } from '../support/server';

const server = runServer();

/** Picks a day of June 2031 as each system's picker would. */
async function pickDay(label, day) {
    const date = new Date(2031, 5, day, 23, 30);
    if (Platform.OS === 'android') {
        dateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime() });
        return tap(label);
    }
    await tap(label);
    const picker = await screen.findByLabelText(label);
    await act(async () => fireEvent(picker, 'change', { nativeEvent: { timestamp: date.getTime() } }));
}

test('a task gets its dates from the system picker, and a swipe to the Gantt page shows its bar', async () => {
    const { admin } = await smallTeam(server.current);
    await launchApp(admin);
    await tap('Projects', 'tab');
    await tap(/^Riverside fit-out/);
    await tap('New task');
    await fill({ Title: 'Tiles' });
    await pickDay('Start date', 3);
    await pickDay('End date', 7);
    await tap('Create task');
    await see('0 of 1 task done');
    expect(await admin.all('/tasks')).toMatchObject([{ startDate: '2031-06-03', endDate: '2031-06-07' }]);

    const [pager] = screen.UNSAFE_root.findAll(({ props }) => props.onPageSelected);
    await act(async () => pager.props.onPageSelected({ nativeEvent: { position: 2 } }));
    expect(screen.getByRole('tab', { name: 'Gantt', selected: true })).toBeTruthy();
    const layout = { width: 390, height: 600 };
    await act(async () => fireEvent(screen.getByTestId('gantt'), 'layout', { nativeEvent: { layout } }));
    await tap('Tiles, 3 Jun – 7 Jun 2031, To do');
    await see('Nobody is assigned');
});

test('a partner prints the progress and reports on their task', async () => {
    const { admin, partner, task } = await teamWithPartner(server.current);
    await launchApp(partner);
    await tap(/^Oak & Co/);
    await tap('Print report');
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('<h1>Oak &#38; Co</h1>') });

    await tap(/^Joinery, .*Assigned to you/);
    await tap('Report progress');
    await fill({ 'Percent done': '7o' });
    await tap('Send report');
    await see('Enter a whole number from 0 to 100');
    await tap('50%');
    await tap('Send report');
    await see('Awaiting review');
    await waitFor(async () => expect(await admin.all(`/reports?taskId=${task.id}`)).toMatchObject([{ percent: 50 }]));
});
