import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../components/Glyph';
import { Tappable } from '../components/Tappable';
import { colors, radii, shadows, sizes, space } from '../constants/theme';

/** The round button that stands out of the middle of the tab bar. */
export function RaisedTab({ section: { title, icon }, isActive, onPress, style }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.slot, style]}>
            <Tappable
                role="tab"
                label={t(title)}
                aria-selected={isActive}
                onPress={onPress}
                style={[styles.ring, isActive && styles.active]}
            >
                <LinearGradient
                    colors={[colors.primary, colors.accent]}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 1 }}
                    style={styles.disc}
                >
                    <Glyph name={icon} size={26} color={colors.onDark} />
                </LinearGradient>
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    slot: { alignItems: 'center' },
    ring: {
        width: sizes.addButton + space.sm,
        height: sizes.addButton + space.sm,
        marginTop: -space.lg,
        padding: space.xs,
        borderRadius: radii.round,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
    active: { boxShadow: `0 0 0 2px ${colors.primary}, ${shadows.floating}` },
    disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
