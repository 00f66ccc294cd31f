import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConversation } from '../messages/ConversationContext';
import { ThreadMenu } from './ThreadMenu';

export function ConversationMenu({ thread, show, onClose }) {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { isClosed } = useConversation();
    const { id, type, refId } = thread;
    const items = [
        { icon: 'info', title: t('chat.details'), onPress: () => navigate('ThreadDetails', { id }) },
        { icon: 'search', title: t('chat.search'), onPress: () => navigate('ThreadSearch', { id }) },
        type === 'project' && {
            icon: 'briefcase',
            title: t('chat.openProject'),
            onPress: () => navigate('Project', { id: refId }),
        },
        !isClosed && { icon: 'check-square', title: t('chat.noticeAction'), onPress: () => show('notice') },
    ];
    return <ThreadMenu thread={thread} items={items} onClose={onClose} />;
}
