import { View } from 'react-native';
import { Chip, chipRow } from './Chip';

/** One of `options`, each `{ value, label }`. In a form, use `ChoiceField`. */
export function ChoiceChips({ label, options, value, onChange }) {
    return (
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
    );
}
