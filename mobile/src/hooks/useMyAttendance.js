import { currentRecord } from '@tcb/domain/attendance';
import { dateIn } from '@tcb/domain/dates';
import { attendanceApi } from '../api/attendance';
import { useMinute } from './useMinute';
import { useOne } from './useQuery';
import { useViewer } from './useViewer';
import { useWorkspace } from './useWorkspace';

/** The server's time, and the workspace's date. Both move on by themselves. */
export function useWorkClock() {
    const { connection } = useWorkspace();
    const timeZone = useViewer()?.timeZone;
    useMinute();
    const now = connection.now();
    return { now, today: dateIn(timeZone, now) };
}

/** A `useOne` result with my `day` (null until I check in), `state`, `places` and `sharesLocation`. */
export function useMyAttendance() {
    const { record: mine, ...query } = useOne(attendanceApi.mine(useWorkspace().memberId));
    const day = currentRecord(mine?.latest, useWorkClock().today);
    return { ...query, ...mine, isLoaded: Boolean(mine), day, state: day?.state ?? 'out' };
}
