import { Chip } from '../../Chip';
import { useField } from '../../forms/Form';

export const CheckChip = ({ isOn, ...props }) => (
    <Chip role="checkbox" icon={isOn ? 'check-square' : 'square'} isOn={isOn} {...props} />
);

/** A yes-or-no field, as a chip. */
export function FlagChip({ name, title }) {
    const { value, onChange } = useField(name);
    return <CheckChip title={title} isOn={value} onPress={() => onChange(!value)} />;
}
