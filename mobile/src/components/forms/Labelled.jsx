import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { AppText, Caption } from '../AppText';

export function FieldError({ message }) {
    if (!message) return null;
    return (
        <Caption role="alert" color={colors.errorText}>
            {message}
        </Caption>
    );
}

/** A label above a control, and its error or hint below. */
export function Labelled({ label, hint, error, children }) {
    return (
        <View style={styles.field}>
            <AppText variant="item">{label}</AppText>
            {children}
            {error ? <FieldError message={error} /> : Boolean(hint) && <Caption>{hint}</Caption>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
});
