import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../constants/theme';
import { useGuestsOf, useSpace } from '../hooks/useSpaces';
import { useWorkspace } from '../hooks/useWorkspace';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** Tells staff that guests can see what follows: those of `spaceId`, or whoever `text` names. */
export function SharedBanner({ spaceId, text, style }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const shared = useSpace(spaceId).record;
    const guests = useGuestsOf(shared);
    if (isGuest || !(text || shared)) return null;
    return (
        <View style={[styles.banner, style]}>
            <Glyph name="globe" size={14} color={tones.violet.ink} />
            <AppText variant="label" color={tones.violet.ink} style={styles.words}>
                {text ?? t('spaces.sharedWith', { name: shared.name, count: guests.length })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radii.control,
        backgroundColor: tones.violet.ground,
    },
    words: { flex: 1 },
});
