import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Glyph } from './Glyph';

/** A card for what guests cannot see, in a place where they see the rest. */
export function InternalCard({ label, end, style, children, ...props }) {
    const { t } = useTranslation();
    return (
        <Card style={[styles.card, style]} {...props}>
            <View style={styles.heading}>
                <Glyph name="lock" size={12} color={tones.internal.ink} />
                <AppText variant="label" color={tones.internal.ink} style={styles.label}>
                    {label ?? t('spaces.staffOnly')}
                </AppText>
                {end}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        paddingVertical: space.md,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: tones.internal.edge,
        backgroundColor: tones.internal.ground,
        boxShadow: '',
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    label: { flex: 1 },
});
