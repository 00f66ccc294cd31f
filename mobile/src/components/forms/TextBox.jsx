import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { textStyles } from '../../constants/typography';
import { canHover, growsWithText, noFocusRing, SheetTextInput } from '../../device/inputs';
import { Glyph } from '../Glyph';
import { InSheetContext } from '../Sheet';
import { FieldFrame } from './FieldFrame';

// On a touch screen the return key puts the keyboard away. At a desk that would only lose one's place.
const ON_RETURN = canHover ? { blurOnSubmit: false } : null;

/**
 * The rounded box that text is typed in. `label` is what a screen reader calls it. A `multiline` one grows with its
 * text, from three lines, or from one if it `startsShort`.
 */
export function TextBox({ label, icon, end, isInvalid, multiline, startsShort, style, ...props }) {
    const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldFrame isFocused={isFocused} isInvalid={isInvalid} style={style}>
            {icon && <Glyph name={icon} size={18} color={colors.muted} style={styles.icon} />}
            <Input
                aria-label={label}
                aria-invalid={isInvalid}
                multiline={multiline}
                placeholderTextColor={colors.muted}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.input,
                    multiline && [styles.growing, growsWithText, !startsShort && styles.tall],
                    noFocusRing,
                ]}
                {...ON_RETURN}
                {...props}
            />
            {end}
        </FieldFrame>
    );
}

export function SearchBox({ label, placeholder = label, ...props }) {
    return (
        <TextBox
            icon="search"
            label={label}
            placeholder={placeholder}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    icon: { marginLeft: space.md },
    input: { ...textStyles.input, flex: 1, minWidth: 0, padding: space.md, color: colors.text },
    growing: { maxHeight: 5 * sizes.field, textAlignVertical: 'top' },
    tall: { minHeight: 2 * sizes.field },
});
