import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { colors, radii, sizes, space } from '../constants/theme';
import { holdFocus, onDismissKey } from '../device/keys';
import { putKeyboardAway, revealFocusedField } from '../device/sheets';
import { holdLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { createSheetLayer } from './sheetLayer';

const CLOSE_AGAIN_MS = 600;

export const InSheetContext = createContext(false);

/**
 * A bottom sheet, open for as long as it is mounted. It renders through a portal, a moment behind
 * its parent, so state that changes with each key press must live in its children.
 */
export function Sheet({ title, onClose, canSwipeAway = true, children }) {
    const { top } = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const modal = useRef(null);
    const [presence] = useState(() => createStore(() => ({ isOpen: true })));
    const [{ Layer, raise }] = useState(createSheetLayer);
    const close = useEffectEvent(() => onClose());

    useEffect(holdLayout, []);
    useEffect(() => raise(), [raise]);
    useEffect(() => {
        putKeyboardAway();
        modal.current.present();
        const stopListening = onDismissKey(close);
        return () => {
            presence.setState({ isOpen: false });
            stopListening();
        };
    }, [presence]);

    const renderBackdrop = useCallback(
        (props) => (
            <BottomSheetBackdrop
                {...props}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                pressBehavior="none"
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                accessibilityHint={null}
            >
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            </BottomSheetBackdrop>
        ),
        [onClose],
    );

    return (
        <BottomSheetModal
            ref={modal}
            stackBehavior="push"
            topInset={top + space.xl}
            enablePanDownToClose={canSwipeAway}
            enableContentPanningGesture={false}
            // The room for an over-drag hangs below the window, and a browser would scroll to it for a focused field.
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            onDismiss={() => presence.getState().isOpen && onClose()}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            containerComponent={Layer}
            backdropComponent={renderBackdrop}
            backgroundComponent={Ground}
            handleComponent={Handle}
            style={{ marginHorizontal: Math.max(0, (width - sizes.sheet) / 2) }}
        >
            <Content title={title} onClose={onClose} presence={presence}>
                {children}
            </Content>
        </BottomSheetModal>
    );
}

/** The portal keeps this on screen while the sheet slides away, when it must no longer take taps. */
function Content({ title, onClose, presence, children }) {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const isOpen = useStore(presence, (state) => state.isOpen);
    const dialog = useRef(null);
    const scroller = useRef(null);
    const { forceClose } = useBottomSheet();
    useEffect(() => {
        // The library ignores a dismissal that comes before the sheet has begun to slide up.
        const timer = !isOpen && setInterval(() => forceClose(), CLOSE_AGAIN_MS);
        return () => clearInterval(timer);
    }, [isOpen, forceClose]);
    useEffect(() => (isOpen ? holdFocus(dialog.current) : undefined), [isOpen]);
    return (
        <BottomSheetScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent: { layout } }) =>
                dialog.current && revealFocusedField(scroller.current, dialog.current, layout.height)
            }
        >
            <View
                ref={dialog}
                role="dialog"
                aria-label={title}
                aria-modal={isOpen}
                aria-hidden={!isOpen}
                style={[styles.content, { paddingBottom: bottom + space.xl }, !isOpen && styles.leaving]}
            >
                <View style={styles.heading}>
                    <AppText variant="heading" role="heading" aria-level={2} numberOfLines={3} style={styles.title}>
                        {title}
                    </AppText>
                    <RoundButton look="quiet" icon="x" label={t('common.close')} onPress={onClose} />
                </View>
                <InSheetContext value>{children}</InSheetContext>
            </View>
        </BottomSheetScrollView>
    );
}

const Ground = ({ style }) => <View style={[style, styles.ground]} />;

const Handle = () => (
    <View style={styles.handle}>
        <View style={styles.grip} />
    </View>
);

const styles = StyleSheet.create({
    ground: {
        backgroundColor: colors.card,
        borderTopLeftRadius: radii.header,
        borderTopRightRadius: radii.header,
        pointerEvents: 'none',
    },
    handle: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.sm },
    grip: { width: 40, height: space.xs, borderRadius: radii.round, backgroundColor: colors.outline },
    content: { paddingHorizontal: space.xl, gap: space.lg },
    heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, marginBottom: -space.sm },
    title: { flex: 1, minWidth: 0 },
    leaving: { pointerEvents: 'none' },
});
