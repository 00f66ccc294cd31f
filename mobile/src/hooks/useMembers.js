import { t } from 'i18next';
import { useMemo } from 'react';
import { recordOf } from '../store/workspace/records';
import { byName } from '../utils/people';
import { useRecords } from './useRecords';
import { useWorkspaceState } from './useWorkspace';

/** A guest has no record of someone who has left their spaces. */
export const useMemberName = (id) =>
    useWorkspaceState(
        (state) =>
            recordOf(state, 'member', id)?.displayName ??
            (id && state.records.member?.size ? t('common.formerMember') : ''),
    );

/** The active members with these ids, or all of them, by name. */
export function useActiveMembers(ids) {
    const members = useRecords('member', ids);
    return useMemo(() => members.filter((member) => member.active).sort(byName), [members]);
}

/** Everyone on the staff but me. */
export function useColleagues(myId) {
    const members = useActiveMembers();
    return useMemo(() => members.filter((member) => !member.isGuest && member.id !== myId), [members, myId]);
}
