import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../constants/theme';
import { initialsOf } from '../utils/people';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

const PEOPLE_TONES = [tones.green, tones.amber, tones.blue, tones.pink, tones.teal];

const toneOf = (name) =>
    PEOPLE_TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % PEOPLE_TONES.length];

/** A person's initials, or an `icon` for something that is not a person. */
export function Avatar({ name = '', icon, size = sizes.touch, tone = icon ? tones.blue : toneOf(name), style }) {
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tone.ground }, style]}>
            {icon ? (
                <Glyph name={icon} size={size * 0.42} color={tone.ink} />
            ) : (
                <AppText variant={size < sizes.touch ? 'label' : 'strong'} color={tone.ink} allowFontScaling={false}>
                    {initialsOf(name)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
