import { useTranslation } from 'react-i18next';
import { entriesOf } from '../../store/workspace/records';
import { useWorkspaceState } from '../../hooks/useWorkspace';

/** Returns a function that says why nothing more can be written in a thread, or gives null. */
export function useClosedBecause() {
    const { t } = useTranslation();
    const members = useWorkspaceState((state) => entriesOf(state, 'member'));
    return ({ archived, type, memberIds }) => {
        if (archived) return t('chat.archived');
        const gone =
            type === 'direct' && memberIds.map((id) => members.get(id)?.record).find((each) => each?.active === false);
        return gone ? t('chat.personGone', { name: gone.displayName }) : null;
    };
}
