import { useTranslation } from 'react-i18next';
import { threadsApi } from '../../api/threads';
import { AppText } from '../../components/AppText';
import { MenuSheet } from '../../components/MenuSheet';
import { newId } from '../../device/ids';
import { useOpenScreen } from '../../hooks/useLayout';
import { useSpaces } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showError } from '../../utils/feedback';

/** Where to meet someone whom a search found: in a direct chat, or in a space that you share. */
export function PersonSheet({ person, onClose }) {
    const { t } = useTranslation();
    const { perform, isGuest, memberId } = useWorkspace();
    const openScreen = useOpenScreen();
    const shared = useSpaces().items.filter(({ memberIds }) => memberIds.includes(person.id));
    const canChat = !isGuest && !person.isGuest && person.active && person.id !== memberId;

    const openChat = () =>
        perform(threadsApi.create({ id: newId(), type: 'direct', memberIds: [person.id] })).then(
            ({ id }) => openScreen('Thread', { id }),
            showError,
        );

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
