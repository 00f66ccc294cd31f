import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { MenuSheet } from '../../components/MenuSheet';
import { useDirectChat } from '../../hooks/useDirectChat';
import { useOpenScreen } from '../../hooks/useLayout';
import { useSpaces } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showError } from '../../utils/feedback';

/** Where to meet someone: in a direct chat, or in a space that you share. */
export function PersonSheet({ person, onClose }) {
    const { t } = useTranslation();
    const { isGuest, memberId } = useWorkspace();
    const directChatWith = useDirectChat();
    const openScreen = useOpenScreen();
    const shared = useSpaces().items.filter(({ memberIds }) => memberIds.includes(person.id));
    const canChat = !isGuest && !person.isGuest && person.active && person.id !== memberId;

    const openChat = () => directChatWith(person.id).then(({ id }) => openScreen('Thread', { id }), showError);

    const items = [
        canChat && { icon: 'message-circle', title: t('search.message'), onPress: openChat },
        ...shared.map(({ id, name }) => ({
            icon: 'globe',
            title: name,
            onPress: () => openScreen('SpacePeople', { id }),
        })),
    ];
    return (
        <MenuSheet title={person.displayName} items={items} onClose={onClose}>
            {Boolean(person.email) && <AppText selectable>{person.email}</AppText>}
        </MenuSheet>
    );
}
