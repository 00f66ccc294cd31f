import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UNDO_MS } from '@tcb/domain/status';
import { colors, radii, shadows, sizes, space, tones } from '../../constants/theme';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { queueUndo, usePresses } from '../../store/presses';
import { showError } from '../../utils/feedback';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

// Clear of the tab bar and of a composer.
const FOOT_ROOM = 2 * sizes.tabBar;

/** Offers to undo my press for a few seconds, unless something follows it first. */
export function UndoBar({ press }) {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const workspace = useWorkspace();
    const item = useRecord(press.type, press.id);
    useEffect(() => {
        const timer = setTimeout(() => usePresses.setState({ undoable: null }), UNDO_MS.offered);
        return () => clearTimeout(timer);
    }, []);
    if (item?.statusChangeId !== press.entry.id) return null;

    return (
        <Portal>
            <View style={[styles.place, { bottom: bottom + FOOT_ROOM }]}>
                <View role="status" aria-live="polite" style={styles.bar}>
                    <AppText color={colors.onDark} numberOfLines={1} style={styles.text}>
                        {t('status.movedTo', { label: press.entry.to.label })}
                    </AppText>
                    <Tappable onPress={() => queueUndo(workspace, press).catch(showError)} style={styles.undo}>
                        <AppText variant="strong" color={tones.blue.ground}>
                            {t('status.undo')}
                        </AppText>
                    </Tappable>
                </View>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
    bar: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.lg,
        borderRadius: radii.round,
        backgroundColor: colors.text,
        boxShadow: shadows.floating,
    },
    text: { flexShrink: 1 },
    undo: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.lg },
});
