import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canViewAsGuest } from '@tcb/domain/access';
import { spacesApi } from '../../api/spaces';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { MenuSheet } from '../../components/MenuSheet';
import { RoundButton } from '../../components/RoundButton';
import { colors, tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useLayout';
import { useSheet } from '../../hooks/useSheet';
import { useGuestsOf } from '../../hooks/useSpaces';
import { useCan, useIsAdmin, useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { startGuestPreview } from '../../store/guestPreview';
import { InviteGuestsSheet } from './InviteGuestsSheet';
import { SpaceSheet } from './SpaceSheet';

function ViewAsSheet({ space, onClose }) {
    const { t } = useTranslation();
    const items = useGuestsOf(space).map((guest) => ({
        key: guest.id,
        start: <Avatar name={guest.displayName} tone={tones.violet} />,
        title: guest.displayName,
        detail: guest.email,
        onPress: () => startGuestPreview(space.id, guest),
    }));
    return (
        <MenuSheet title={t('spaces.viewAsGuest')} items={items} onClose={onClose}>
            <AppText color={colors.muted}>{t('spaces.viewAsHint')}</AppText>
        </MenuSheet>
    );
}

function SpaceMenu({ space, show, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const openScreen = useOpenScreen();
    const isAdmin = useIsAdmin();
    const canEdit = useCan('edit', 'extranet');
    const canDelete = useCan('delete', 'extranet');
    const navigation = useNavigation();
    const { id, name, archived } = space;

    const asking = (key, isDestructive) => ({
        title: t(`spaces.${key}Title`, { name }),
        message: t(`spaces.${key}Warning`),
        action: t(`spaces.${key}`),
        isDestructive,
    });
    const andGo = (call) => () => perform(call).then(() => navigation.navigate('Extranet'));
    const toggleArchived = useAction(
        () => perform(spacesApi.edit(id, { archived: !archived })),
        asking(archived ? 'reopen' : 'archive'),
    );
    const leave = useAction(
        andGo(spacesApi.removeMember(id, memberId)),
        asking(space.staffIds.length > 1 ? 'leave' : 'leaveLast', true),
    );
    const remove = useAction(andGo(spacesApi.remove(id)), asking('delete', true));

    const items = [
        { icon: 'users', title: t('spaces.people'), onPress: () => openScreen('SpacePeople', { id }) },
        isAdmin &&
            !archived && { icon: 'user-plus', title: t('spaces.invite'), onPress: () => show(InviteGuestsSheet) },
        { icon: 'activity', title: t('spaces.activityTitle'), onPress: () => openScreen('SpaceActivity', { id }) },
        canEdit && !archived && { icon: 'edit-2', title: t('spaces.edit'), onPress: () => show(SpaceSheet) },
        canEdit && {
            icon: archived ? 'rotate-ccw' : 'archive',
            title: t(archived ? 'spaces.reopen' : 'spaces.archive'),
            onPress: toggleArchived.onPress,
        },
        { icon: 'log-out', title: t('spaces.leave'), isDanger: true, onPress: leave.onPress },
        canDelete &&
            archived && { icon: 'trash-2', title: t('spaces.delete'), isDanger: true, onPress: remove.onPress },
    ];
    return <MenuSheet title={name} items={items} onClose={onClose} />;
}

/** The buttons in a space's header. */
export function SpaceActions({ space }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const viewer = useViewer();
    const openScreen = useOpenScreen();
    const hasGuests = useGuestsOf(space).length > 0;
    const { sheet, show } = useSheet({ space });
    if (isGuest) {
        return (
            <RoundButton
                icon="users"
                label={t('spaces.people')}
                onPress={() => openScreen('SpacePeople', { id: space.id })}
            />
        );
    }
    return (
        <>
            {hasGuests && viewer && canViewAsGuest(viewer) && (
                <RoundButton icon="eye" label={t('spaces.viewAsGuest')} onPress={() => show(ViewAsSheet)} />
            )}
            <RoundButton icon="more-vertical" label={t('spaces.menu')} onPress={() => show(SpaceMenu)} />
            {sheet}
        </>
    );
}
