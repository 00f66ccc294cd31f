import { t } from 'i18next';
import { useMemberName } from './useMembers';
import { useRecord } from './useRecords';

/** Whether a member is deactivated, or out of a project or space. A project lists none of the guests on its tasks. */
export function hasLeft({ id, active, isGuest }, container) {
    const wouldBeListed = Boolean(container) && (!isGuest || Boolean(container.guestIds));
    return !active || (wouldBeListed && !container.memberIds.includes(id));
}

/** A member's name where work is handed out, which says if they are a guest or can no longer do it. */
export function labelOf(member, container) {
    const name = member.displayName;
    if (hasLeft(member, container)) return t('tasks.asLeaver', { name });
    return member.isGuest ? t('tasks.asGuest', { name }) : name;
}

/** An owner, requester or assignee. Their `name` is empty without an `id`, and says so if they have left. */
export function usePerson(id, container) {
    const member = useRecord('member', id);
    const name = useMemberName(id);
    const isGone = Boolean(member) && hasLeft(member, container);
    return { name: isGone ? labelOf(member, container) : name, hasLeft: isGone };
}
