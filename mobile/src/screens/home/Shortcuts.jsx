import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { can } from '@tcb/domain/access';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { radii, shadows, sizes, space, tones } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useIsAdmin, useViewer } from '../../hooks/useViewer';
import { InviteSheet } from '../members/InviteSheet';
import { SHORTCUTS } from './shortcutList';

const useNoCount = () => 0;

function Shortcut({ icon, title, count, onPress }) {
    const { t } = useTranslation();
    const label = count > 0 ? t('home.withCount', { title, count }) : title;
    return (
        <Tappable label={label} onPress={onPress} style={styles.shortcut}>
            <View style={styles.tile}>
                <Glyph name={icon} size={22} />
                <CountBadge count={count} isOnCorner />
            </View>
            <AppText variant="caption" numberOfLines={1}>
                {title}
            </AppText>
        </Tappable>
    );
}

function ScreenShortcut({ screen, title, icon, useCount = useNoCount }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    return <Shortcut icon={icon} title={t(title)} count={useCount()} onPress={() => openScreen(screen)} />;
}

export function Shortcuts() {
    const { t } = useTranslation();
    const viewer = useViewer();
    const isAdmin = useIsAdmin();
    const [isInviting, setIsInviting] = useState(false);
    if (!viewer) return null;
    const isOffered = ({ resource, isForAdmins }) =>
        (!resource || can(viewer, 'view', resource)) && (!isForAdmins || isAdmin);
    return (
        <Card style={styles.card}>
            {SHORTCUTS.filter(isOffered).map((shortcut) => (
                <ScreenShortcut key={shortcut.screen} {...shortcut} />
            ))}
            {isAdmin && <Shortcut icon="user-plus" title={t('members.invite')} onPress={() => setIsInviting(true)} />}
            {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        paddingHorizontal: space.xs,
        paddingVertical: space.md,
        columnGap: 0,
    },
    // Five to a row on a phone, and all in one row on a tablet.
    shortcut: { width: '20%', minWidth: 68, maxWidth: 80, alignItems: 'center', gap: space.xs },
    tile: {
        width: sizes.field,
        height: sizes.field,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: tones.blue.ground,
        boxShadow: shadows.card,
    },
});
