import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { textStyles } from '../../constants/typography';
import { noFocusRing, SheetTextInput } from '../../device/inputs';
import { Glyph } from '../Glyph';
import { InSheetContext } from '../Sheet';

/** The rounded box that text is typed in. `label` is what a screen reader calls it. */
export function TextBox({ label, icon, end, isInvalid, multiline, style, ...props }) {
    const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
            {icon && <Glyph name={icon} size={18} color={colors.muted} style={styles.icon} />}
            <Input
                aria-label={label}
                aria-invalid={isInvalid}
                multiline={multiline}
                placeholderTextColor={colors.muted}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[styles.input, multiline && styles.tall, noFocusRing]}
                {...props}
            />
            {end}
        </View>
    );
}

export function SearchBox({ label, ...props }) {
    return (
        <TextBox
            icon="search"
            label={label}
            placeholder={label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    box: {
        minHeight: sizes.field,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.control,
        backgroundColor: colors.page,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error },
    icon: { marginLeft: space.md },
    input: { ...textStyles.input, flex: 1, minWidth: 0, padding: space.md, color: colors.text },
    tall: { minHeight: 2 * sizes.field, textAlignVertical: 'top' },
});
