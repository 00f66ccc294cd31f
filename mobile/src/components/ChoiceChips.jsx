import { View } from 'react-native';
import { Chip, chipRow } from './Chip';

/** One of `options`, each `{ value, label }`. With `columns` they stand in an even grid. In a form, use `ChoiceField`. */
export function ChoiceChips({ label, options, value, columns, onChange }) {
    // Just too wide for one more to fit in the row.
    const width = columns && { flexGrow: 1, flexBasis: `${100 / (columns + 1)}%` };
    return (
        <View role="radiogroup" aria-label={label} style={chipRow}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    title={option.label}
                    isOn={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={width}
                />
            ))}
        </View>
    );
}
