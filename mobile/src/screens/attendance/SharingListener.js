import { useEffect } from 'react';
import { attendanceApi } from '../../api/attendance';
import { useOne } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { resumeSharing, stopSharing, useSharedDays } from '../../store/location/sharing';

/** Resumes location sharing when the app opens, and stops it as soon as another device checks out or opts out. */
export function SharingListener() {
    const { workspaceId, memberId } = useWorkspace();
    const recordId = useSharedDays(({ days }) => days.find((day) => day.workspaceId === workspaceId)?.recordId);
    const { record: mine } = useOne(recordId && attendanceApi.mine(memberId));
    const hasEnded = recordId && mine?.latest?.id === recordId && (mine.latest.state !== 'in' || !mine.sharesLocation);

    useEffect(() => {
        resumeSharing();
    }, []);

    useEffect(() => {
        if (hasEnded) stopSharing(workspaceId);
    }, [hasEnded, workspaceId]);

    return null;
}
