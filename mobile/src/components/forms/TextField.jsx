import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { canHover } from '../../device/inputs';
import { RoundButton } from '../RoundButton';
import { useField } from './Form';
import { Labelled } from './Labelled';
import { TextBox } from './TextBox';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** The keyboard and autofill for each kind of text. */
const KINDS = {
    text: {},
    name: { autoComplete: 'name', autoCapitalize: 'words' },
    email: { ...VERBATIM, autoComplete: 'email', inputMode: 'email' },
    url: { ...VERBATIM, inputMode: 'url' },
    // The decimal pad of iOS has no minus, and in some regions no point.
    number: { ...VERBATIM, keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }) },
    code: { ...VERBATIM, autoComplete: 'one-time-code' },
    password: { ...VERBATIM, autoComplete: 'current-password', isSecret: true },
    newPassword: { ...VERBATIM, autoComplete: 'new-password', isSecret: true },
};

/**
 * At a desk, Enter submits the form from any field of one line. On a touch screen it does so only from the one that
 * `isLast`. An emptied `isOptional` field has no value.
 */
export function TextField({ name, label, hint, kind = 'text', isLast, isOptional, ...props }) {
    const { t } = useTranslation();
    const { value, onChange, focusRef, error, submit } = useField(name);
    const { isSecret, ...keyboard } = KINDS[kind];
    const [isRevealed, setIsRevealed] = useState(false);
    const reveal = isSecret && (
        <RoundButton
            look="quiet"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hideSecret' : 'common.showSecret')}
            onPress={() => setIsRevealed(!isRevealed)}
        />
    );
    return (
        <Labelled label={label} hint={hint} error={error}>
            <TextBox
                ref={focusRef}
                label={label}
                value={value ?? ''}
                onChangeText={(text) => onChange(isOptional && !text.trim() ? null : text)}
                onSubmitEditing={isLast || canHover ? submit : undefined}
                enterKeyHint={isLast ? 'go' : undefined}
                isInvalid={Boolean(error)}
                secureTextEntry={isSecret && !isRevealed}
                end={reveal}
                {...keyboard}
                {...props}
            />
        </Labelled>
    );
}
