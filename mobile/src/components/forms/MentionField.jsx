import { useMentionPicker } from '../../hooks/useMentions';
import { MentionSuggestions } from '../MentionSuggestions';
import { useField } from './Form';
import { Labelled } from './Labelled';
import { TextBox } from './TextBox';

/** Several lines of text in which an @ suggests `people`. */
export function MentionField({ name, label, hint, people, ...props }) {
    const { value, onChange, focusRef, error } = useField(name);
    const { suggestions, onChangeText, pick } = useMentionPicker(value, onChange, people);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <TextBox
                ref={focusRef}
                multiline
                label={label}
                value={value}
                onChangeText={onChangeText}
                isInvalid={Boolean(error)}
                {...props}
            />
            <MentionSuggestions suggestions={suggestions} onPick={pick} />
        </Labelled>
    );
}
