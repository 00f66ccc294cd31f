import { View } from 'react-native';
import { Chip, chipRow } from '../Chip';
import { useField } from './Form';
import { Labelled } from './Labelled';

/** One of a few `options`, each `{ value, label }`. */
export function ChoiceField({ name, label, hint, options }) {
    const { value, onChange, error } = useField(name);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <View role="radiogroup" aria-label={label} style={chipRow}>
                {options.map((option) => (
                    <Chip
                        key={String(option.value)}
                        role="radio"
                        title={option.label}
                        isOn={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </Labelled>
    );
}
