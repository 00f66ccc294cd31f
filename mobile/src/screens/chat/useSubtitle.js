import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../hooks/useMembers';
import { useTypists } from '../../hooks/useTyping';

/** Who is typing, or else what kind of thread it is. In the header, typing moves no message. */
export function useSubtitle({ id, type }, memberCount) {
    const { t } = useTranslation();
    const typistIds = useTypists(id);
    const name = useMemberName(typistIds[0]);
    if (typistIds.length > 0) return t('chat.typing', { name, count: typistIds.length });
    const kind = t(`chat.types.${type}`);
    return type === 'direct' ? kind : `${kind} · ${t('common.members', { count: memberCount })}`;
}
