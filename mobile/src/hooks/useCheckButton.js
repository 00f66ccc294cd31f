import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attendanceApi } from '../api/attendance';
import { feelSuccess } from '../device/haptics';
import { confirm } from '../store/confirm';
import { locate } from '../store/location/permission';
import { startSharing, stopSharing } from '../store/location/sharing';
import { problemNamed } from '../utils/attendanceWords';
import { useAttempt } from './useLocating';
import { useViewer } from './useViewer';
import { useWorkspace } from './useWorkspace';

/** The one button: it checks in, or out. Neither is ever queued, since the time is the server's. */
export function useCheckButton(mine) {
    const { t } = useTranslation();
    const { perform, store, connection, workspaceId } = useWorkspace();
    const viewer = useViewer();
    const { run, isBusy, failure, code } = useAttempt();
    const [failedIn, setFailedIn] = useState(null);

    function demandConnection(name) {
        if (store.getState().connection !== 'offline') return;
        connection.tryNow();
        throw problemNamed(name);
    }

    // Also after a failure: the answer may have been lost, or another device may have come first.
    const performAndReload = (call) => perform(call).finally(mine.reload);

    async function checkIn() {
        demandConnection('checkInOffline');
        const position = await locate();
        const day = await performAndReload(attendanceApi.checkIn(position));
        feelSuccess();
        setFailedIn('in');
        if (mine.sharesLocation) await startSharing(viewer, day, position);
    }

    async function checkOut() {
        demandConnection('checkOutOffline');
        const question = {
            title: t('attendance.checkOutTitle'),
            message: t('attendance.checkOutNote'),
            action: t('attendance.checkOut'),
        };
        if (!(await confirm(question))) return;
        await performAndReload(attendanceApi.checkOut());
        feelSuccess();
        await stopSharing(workspaceId);
    }

    function onPress() {
        setFailedIn(mine.state);
        return run(mine.state === 'in' ? checkOut : checkIn);
    }

    // A failure is about the state that it happened in, and goes once that has changed, here or on another screen.
    const stillHolds = failedIn === mine.state && !(code === 'no_place' && mine.places.length > 0);
    return { onPress, isBusy, failure: stillHolds ? failure : null, lacksPlace: stillHolds && code === 'no_place' };
}
