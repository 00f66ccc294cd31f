import { useMemo } from 'react';
import { dateIn } from '@tcb/domain/dates';
import { useMinute } from './useMinute';
import { useRecord } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Today's date in the workspace's time zone. It turns over at midnight there. */
export function useToday() {
    const timeZone = useRecord('workspace', useWorkspace().workspaceId)?.timeZone;
    const now = useMinute();
    return useMemo(() => dateIn(timeZone, now), [timeZone, now]);
}
