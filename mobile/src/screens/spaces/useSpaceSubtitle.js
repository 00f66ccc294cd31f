import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { useGuestsOf } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Staff read what kind of space it is and how many guests it has. A guest reads whose it is. */
export function useSpaceSubtitle(space) {
    const { t } = useTranslation();
    const { isGuest, workspaceId } = useWorkspace();
    const host = useRecord('workspace', workspaceId);
    const count = useGuestsOf(space).length;
    if (isGuest) return host && t('spaces.withHost', { name: host.name });
    return space && `${t(`spaces.kindOfSpace.${space.kind}`)} · ${t('spaces.guestCount', { count })}`;
}
