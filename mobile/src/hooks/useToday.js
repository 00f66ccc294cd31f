import { useMemo } from 'react';
import { dateIn } from '@tcb/domain/dates';
import { useMinute } from './useMinute';
import { useRecord } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Today's date in the workspace's time zone. It turns over at midnight there. */
export function useToday() {
    const timeZone = useRecord('workspace', useWorkspace().workspaceId)?.timeZone;
    // The last instant of this minute, since the next one may be tomorrow's.
    const now = useMinute() - 1;
    return useMemo(() => dateIn(timeZone, now), [timeZone, now]);
}
