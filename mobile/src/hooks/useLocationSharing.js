import { attendanceApi } from '../api/attendance';
import { locate } from '../store/location/permission';
import { startSharing, stopSharing, useSharedDays } from '../store/location/sharing';
import { useAttempt } from './useLocating';
import { useQueue } from './useQueue';
import { useViewer } from './useViewer';
import { useWorkspace } from './useWorkspace';

/** Takes the result of `useMyAttendance`. */
export function useLocationSharing({ id, day, state }) {
    const { perform, workspaceId } = useWorkspace();
    const queue = useQueue();
    const viewer = useViewer();
    const { run, isBusy, failure } = useAttempt();
    const isSharingHere = useSharedDays(({ days }) => days.some(({ recordId }) => recordId === day?.id));

    async function turnOn() {
        const position = state === 'in' && (await locate());
        await perform(attendanceApi.setSharing(id, true));
        if (position) await startSharing(viewer, day, position);
    }

    /** Takes effect on this device at once, with or without a connection. */
    async function turnOff() {
        queue(attendanceApi.setSharing(id, false));
        await stopSharing(workspaceId);
    }

    return { isSharingHere, isBusy, failure, setSharing: (isOn) => run(isOn ? turnOn : turnOff) };
}
