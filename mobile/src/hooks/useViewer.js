import { useMemo } from 'react';
import { can, isAdmin, isManager } from '@tcb/domain/access';
import { useRecord } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Me, in the shape that the rules in `domain/` take, or null until the first sync. */
export function useViewer() {
    const { memberId, workspaceId } = useWorkspace();
    const member = useRecord('member', memberId);
    const workspace = useRecord('workspace', workspaceId);
    return useMemo(
        () => member && workspace && { ...member, permissions: workspace.permissions, timeZone: workspace.timeZone },
        [member, workspace],
    );
}

export function useCan(right, resource) {
    const viewer = useViewer();
    return Boolean(viewer) && can(viewer, right, resource);
}

export function useIsAdmin() {
    const viewer = useViewer();
    return Boolean(viewer) && isAdmin(viewer);
}

export function useIsManager() {
    const viewer = useViewer();
    return Boolean(viewer) && isManager(viewer);
}
