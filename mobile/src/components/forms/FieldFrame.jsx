import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';

/** The rounded outline around whatever takes an answer. Its children stand in a row. */
export function FieldFrame({ isFocused, isInvalid, style, ...props }) {
    const edge = (isInvalid && colors.error) || (isFocused && colors.primary) || colors.outline;
    return (
        <View
            style={[styles.frame, { borderColor: edge }, isFocused && { boxShadow: `0 0 0 1px ${edge}` }, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    frame: {
        minHeight: sizes.field,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderRadius: radii.control,
        backgroundColor: colors.page,
    },
});
