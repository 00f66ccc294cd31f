import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { useField } from '../../../components/forms/Form';
import { Labelled } from '../../../components/forms/Labelled';
import { Glyph } from '../../../components/Glyph';
import { Tappable } from '../../../components/Tappable';
import { colors, radii, sizes, space, tones } from '../../../constants/theme';

const ONE = { group: 'radiogroup', role: 'radio', on: 'check-circle', off: 'circle' };
const MANY = { group: 'group', role: 'checkbox', on: 'check-square', off: 'square' };

/** Rows rather than chips, since an option may be a whole sentence. A second tap takes a choice back. */
export function OptionField({ name, label, options, isMultiple }) {
    const { value, onChange, error } = useField(name);
    const { group, role, on, off } = isMultiple ? MANY : ONE;
    const isChosen = (option) => [value].flat().includes(option);
    function toggle(toggled) {
        if (isMultiple) onChange(options.filter((option) => isChosen(option) !== (option === toggled)));
        else onChange(isChosen(toggled) ? null : toggled);
    }
    return (
        <Labelled label={label} error={error}>
            <FieldFrame role={group} aria-label={label} isInvalid={Boolean(error)} style={styles.options}>
                {options.map((option) => (
                    <Tappable
                        key={option}
                        role={role}
                        label={option}
                        aria-checked={isChosen(option)}
                        onPress={() => toggle(option)}
                        style={[styles.option, isChosen(option) && styles.chosen]}
                    >
                        <Glyph
                            name={isChosen(option) ? on : off}
                            size={18}
                            color={isChosen(option) ? colors.primary : colors.muted}
                        />
                        <AppText style={styles.words}>{option}</AppText>
                    </Tappable>
                ))}
            </FieldFrame>
        </Labelled>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'column', alignItems: 'stretch', padding: space.xxs, gap: space.xxs },
    option: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radii.control - space.xxs,
    },
    chosen: { backgroundColor: tones.blue.ground },
    words: { flex: 1 },
});
