import { ChoiceChips } from '../ChoiceChips';
import { useField } from './Form';
import { Labelled } from './Labelled';

/** One of a few `options`, each `{ value, label }`. `above` and `below` stand around them. */
export function ChoiceField({ name, label, hint, options, columns, above, below }) {
    const { value, onChange, error } = useField(name);
    return (
        <Labelled label={label} hint={hint} error={error}>
            {above}
            <ChoiceChips label={label} options={options} columns={columns} value={value} onChange={onChange} />
            {below}
        </Labelled>
    );
}
