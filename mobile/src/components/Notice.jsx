import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../constants/theme';
import { AppText, Caption } from './AppText';
import { Glyph } from './Glyph';

/** A tinted note that stays on screen. `children` stand under its words, and `end` beside them. */
export function Notice({ icon, tone = tones.amber, role = 'status', title, message, end, children }) {
    return (
        <View role={role} style={[styles.notice, { backgroundColor: tone.ground }]}>
            <Glyph name={icon} color={tone.ink} />
            <View style={styles.words}>
                <AppText variant="item" color={tone.ink}>
                    {title}
                </AppText>
                {Boolean(message) && <Caption color={tone.ink}>{message}</Caption>}
                {children}
            </View>
            {end}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.control },
    words: { flex: 1 },
});
