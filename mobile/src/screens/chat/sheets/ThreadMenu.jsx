import { useTranslation } from 'react-i18next';
import { MUTE } from '@tcb/domain/chat';
import { threadsApi } from '../../../api/threads';
import { MenuSheet } from '../../../components/MenuSheet';
import { useQueue } from '../../../hooks/useQueue';
import { useThreadName } from '../../../hooks/useThreads';

const MUTE_ICONS = { [MUTE.off]: 'bell', [MUTE.exceptMentions]: 'at-sign', [MUTE.all]: 'bell-off' };

/** Marking as read, pinning and muting, after any `items` of the screen that opened it. */
export function ThreadMenu({ thread, items = [], onClose }) {
    const { t } = useTranslation();
    const queue = useQueue();
    const setting = (icon, title, settings) => ({
        icon,
        title,
        onPress: () => queue(threadsApi.changeSettings(thread.id, settings)),
    });
    const settings = [
        thread.unreadCount > 0 && {
            icon: 'check',
            title: t('chat.markRead'),
            onPress: () => queue(threadsApi.markRead(thread.id, thread.lastSeq)),
        },
        setting('bookmark', t(thread.isPinned ? 'chat.unpinThread' : 'chat.pinThread'), { isPinned: !thread.isPinned }),
        ...Object.values(MUTE)
            .filter((mute) => mute !== thread.mute)
            .map((mute) => setting(MUTE_ICONS[mute], t(`chat.mute.${mute}`), { mute })),
    ];
    return <MenuSheet title={useThreadName(thread)} items={[...items, ...settings]} onClose={onClose} />;
}
