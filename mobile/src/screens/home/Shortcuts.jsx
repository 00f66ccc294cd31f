import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { can } from '@tcb/domain/access';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { radii, shadows, sizes, space, tones } from '../../constants/theme';
import { useIsWide, useOpenScreen } from '../../hooks/useLayout';
import { useIsAdmin, useViewer } from '../../hooks/useViewer';
import { InviteSheet } from '../members/InviteSheet';
import { SHORTCUTS } from './shortcutList';

/** Below this width, five names side by side would be cut. */
const FIVE_FIT_FROM = 380;

const useNoCount = () => 0;

function useColumns(count) {
    const { width } = useWindowDimensions();
    return useIsWide() || (count === 5 && width >= FIVE_FIT_FROM) ? count : 4;
}

function Shortcut({ icon, title, count, width, onPress }) {
    const { t } = useTranslation();
    const label = count > 0 ? t('home.withCount', { title, count }) : title;
    return (
        <Tappable label={label} onPress={onPress} style={[styles.shortcut, { width }]}>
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

function ScreenShortcut({ screen, title, icon, width, useCount = useNoCount }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    return (
        <Shortcut icon={icon} title={t(title)} count={useCount()} width={width} onPress={() => openScreen(screen)} />
    );
}

export function Shortcuts() {
    const { t } = useTranslation();
    const viewer = useViewer();
    const isAdmin = useIsAdmin();
    const [isInviting, setIsInviting] = useState(false);
    const isOffered = ({ resource, isForAdmins }) =>
        (!resource || can(viewer, 'view', resource)) && (!isForAdmins || isAdmin);
    const offered = viewer ? SHORTCUTS.filter(isOffered) : [];
    const columns = useColumns(offered.length + Number(isAdmin));
    // Rounded down, so that the last of a row never wraps.
    const width = `${Math.floor(1000 / columns) / 10}%`;
    if (!viewer) return null;
    return (
        <Card style={styles.card}>
            {offered.map((shortcut) => (
                <ScreenShortcut key={shortcut.screen} {...shortcut} width={width} />
            ))}
            {isAdmin && (
                <Shortcut
                    icon="user-plus"
                    title={t('members.invite')}
                    width={width}
                    onPress={() => setIsInviting(true)}
                />
            )}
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
    shortcut: { alignItems: 'center', gap: space.xs },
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
