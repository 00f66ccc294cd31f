import { View } from 'react-native';
import { takesEnter } from '../../device/inputs';
import { useMentionPicker } from '../../hooks/useMentions';
import { MentionSuggestions } from '../MentionSuggestions';
import { useField } from './Form';
import { Labelled } from './Labelled';
import { TextBox } from './TextBox';

/** Several lines of text in which an @ suggests `people`. With `submitsOnEnter`, Enter acts as in a composer. */
export function MentionField({ name, label, hint, people, submitsOnEnter, ...props }) {
    const { value, onChange, focusRef, error, submit } = useField(name);
    const mentions = useMentionPicker(value, onChange, people);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <TextBox
                ref={focusRef}
                multiline
                label={label}
                value={value}
                onChangeText={mentions.onChangeText}
                onKeyPress={(event) => mentions.takesKey(event) || (submitsOnEnter && takesEnter(event) && submit())}
                isInvalid={Boolean(error)}
                {...props}
            />
            {mentions.chosen && (
                <View>
                    <MentionSuggestions picker={mentions} />
                </View>
            )}
        </Labelled>
    );
}
