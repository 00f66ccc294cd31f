import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';

/** The rounded outline around whatever takes an answer. Its children stand in a row. */
export function FieldFrame({ isFocused, isInvalid, style, ...props }) {
    return <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]} {...props} />;
}

const styles = StyleSheet.create({
    frame: {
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
});
