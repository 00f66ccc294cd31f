import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLORS } from '@tcb/domain/status';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { useField } from '../../forms/Form';
import { Labelled } from '../../forms/Labelled';
import { Glyph } from '../../Glyph';
import { Tappable } from '../../Tappable';
import { ButtonPill } from '../ButtonPill';

/** A button's colour, with its pill as it will look. */
export function ColorField() {
    const { t } = useTranslation();
    const { value, onChange, error } = useField('color');
    const label = useField('label').value.trim();
    return (
        <Labelled label={t('status.colour')} error={error}>
            <View role="radiogroup" aria-label={t('status.colour')} style={styles.swatches}>
                {Object.entries(STATUS_COLORS).map(([name, color]) => (
                    <Tappable
                        key={name}
                        role="radio"
                        label={t(`status.colours.${name}`)}
                        aria-checked={color === value}
                        onPress={() => onChange(color)}
                        style={styles.target}
                    >
                        <View style={[styles.swatch, { backgroundColor: color }]}>
                            {color === value && <Glyph name="check" color={colors.onDark} />}
                        </View>
                    </Tappable>
                ))}
                {Boolean(label) && <ButtonPill button={{ label, color: value }} style={styles.sample} />}
            </View>
        </Labelled>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -space.xs },
    target: { width: sizes.touch, height: sizes.touch, padding: space.xs },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
    sample: { marginLeft: space.sm },
});
