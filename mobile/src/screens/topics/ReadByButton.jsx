import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { colors, sizes, space } from '../../constants/theme';
import { weights } from '../../constants/typography';

export function ReadByButton({ counts: { readCount, readerCount }, hasIcon, onPress }) {
    const { t } = useTranslation();
    return (
        <Tappable onPress={onPress} style={styles.button}>
            {hasIcon && <Glyph name="eye" size={14} />}
            <AppText variant="caption" color={colors.primary} style={weights.medium}>
                {t('topics.readBy', { readCount, readerCount })}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    // A thumb's height that takes the room of one line.
    button: {
        minHeight: sizes.touch,
        marginVertical: -space.md,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
    },
});
