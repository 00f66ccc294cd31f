import { isApprover, mayDecide } from '@tcb/domain/forms';
import { useActiveMembers } from './useMembers';
import { useSpace } from './useSpaces';
import { useViewer } from './useViewer';

/** Who may approve a submission, or what is filled in at `{ approverLevel, spaceId }`. Guests learn of nobody. */
export function useApprovers(submission) {
    const viewer = useViewer();
    const members = useActiveMembers();
    const space = useSpace(submission.spaceId).record;
    if (!viewer || viewer.isGuest) return [];
    return members
        .filter(({ id }) => !submission.spaceId || space?.staffIds.includes(id))
        .filter((member) => isApprover({ ...member, permissions: viewer.permissions }, submission));
}

export function useMayDecide(submission) {
    const viewer = useViewer();
    const hasOtherApprover = useApprovers(submission).some(({ id }) => id !== viewer.id);
    const isArchived = useSpace(submission.spaceId).record?.archived;
    return Boolean(viewer) && !isArchived && mayDecide(viewer, submission, hasOtherApprover);
}
