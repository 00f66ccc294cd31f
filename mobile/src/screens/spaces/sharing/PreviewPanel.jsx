import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { Glyph } from '../../../components/Glyph';
import { radii, space, tones } from '../../../constants/theme';

/** Frames rows of what is about to be shared, over a `note` on what stays private. */
export function PreviewPanel({ note, children }) {
    const { t } = useTranslation();
    return (
        <View testID="share-preview" style={styles.preview}>
            <View style={styles.heading}>
                <Glyph name="eye" size={14} color={tones.violet.ink} />
                <AppText variant="label" color={tones.violet.ink}>
                    {t('spaces.sharePreview')}
                </AppText>
            </View>
            <RowCard>{children}</RowCard>
            <AppText variant="caption" color={tones.violet.ink}>
                {note}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { gap: space.sm, padding: space.md, borderRadius: radii.card, backgroundColor: tones.violet.ground },
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
