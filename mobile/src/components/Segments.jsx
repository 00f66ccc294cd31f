import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { TIGHT_TEXT_SCALE } from '../utils/largeText';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** The pill control inside a header. `options` are `{ value, label }`. */
export function Segments({ options, value, onChange }) {
    return (
        <View role="tablist" style={styles.track}>
            {options.map((option) => {
                const isActive = option.value === value;
                return (
                    <Tappable
                        key={option.value}
                        role="tab"
                        aria-selected={isActive}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, isActive && styles.active]}>
                            <AppText
                                variant="item"
                                color={isActive ? colors.primary : colors.onDark}
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        maxWidth: sizes.sheet,
        borderRadius: radii.round,
        backgroundColor: colors.shade,
        boxShadow: `inset 0 0 0 2px ${colors.onDark}`,
    },
    target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, padding: 1, borderRadius: radii.round },
    segment: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderRadius: radii.round,
    },
    active: { backgroundColor: colors.card },
});
