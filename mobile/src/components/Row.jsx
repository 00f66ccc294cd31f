import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../constants/theme';
import { linesFor } from '../utils/largeText';
import { AppText, Caption } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

/**
 * A line of a list or a menu: something at the `start`, a title over a `detail`, and something at the `end`.
 * Each text is cut after `lines`.
 */
export function Row({ icon, start, title, detail, end, lines = 1, isStrong, isSelected, isDanger, onPress, ...props }) {
    const Container = onPress ? Tappable : View;
    const ink = isDanger ? colors.errorText : undefined;
    return (
        <Container onPress={onPress} style={[styles.row, isSelected && styles.selected]} {...props}>
            {icon ? <Glyph name={icon} color={ink} /> : start}
            <View style={styles.words}>
                <AppText variant={isStrong ? 'strong' : 'item'} color={ink} numberOfLines={linesFor(lines)}>
                    {title}
                </AppText>
                {Boolean(detail) && (
                    <Caption numberOfLines={linesFor(lines)} color={isSelected ? tones.grey.ink : colors.muted}>
                        {detail}
                    </Caption>
                )}
            </View>
            {end}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.field + space.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm + space.xxs,
        borderRadius: radii.control,
    },
    selected: { backgroundColor: tones.blue.ground },
    words: { flex: 1 },
});
