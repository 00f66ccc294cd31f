import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes, space, tones } from '../constants/theme';
import { useWorkspace, useWorkspaceState } from '../hooks/useWorkspace';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

export function OfflineBanner({ style }) {
    const { t } = useTranslation();
    const { connection } = useWorkspace();
    const isOffline = useWorkspaceState((state) => state.connection === 'offline');
    if (!isOffline) return null;
    return (
        <Tappable onPress={connection.tryNow} aria-live="polite" style={[styles.banner, style]}>
            <Glyph name="wifi-off" size={16} color={tones.amber.ink} />
            <AppText variant="caption" color={tones.amber.ink} style={styles.message}>
                {t('common.offline')}
            </AppText>
            <AppText variant="label" color={tones.amber.ink}>
                {t('common.retry')}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        marginHorizontal: space.lg,
        marginTop: space.sm,
        paddingHorizontal: space.md,
        borderRadius: radii.control,
        backgroundColor: tones.amber.ground,
    },
    message: { flex: 1 },
});
