import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { colors, radii, sizes, space } from '../constants/theme';

const ROW_WIDTHS = ['70%', '50%', '80%', '60%'];

/** Shimmers whatever grey shapes it holds. */
export function Skeleton({ style, children }) {
    const { t } = useTranslation();
    return (
        <Animated.View
            role="progressbar"
            aria-label={t('common.loading')}
            style={[styles.skeleton, motion.shimmer, style]}
        >
            {children}
        </Animated.View>
    );
}

export const Bone = ({ style, ...shape }) => <View style={[styles.bone, shape, style]} />;

export function LoadingRows() {
    return (
        <Skeleton>
            {ROW_WIDTHS.map((width) => (
                <View key={width} style={styles.row}>
                    <Bone width={sizes.touch} height={sizes.touch} borderRadius={radii.round} />
                    <View style={styles.lines}>
                        <Bone width={width} />
                        <Bone width="35%" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}

const motion = css.create({
    shimmer: {
        animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
        animationDuration: 800,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
    },
});

const styles = StyleSheet.create({
    skeleton: { padding: space.lg, gap: space.lg },
    bone: { height: space.md, borderRadius: radii.tail, backgroundColor: colors.line },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    lines: { flex: 1, gap: space.sm },
});
