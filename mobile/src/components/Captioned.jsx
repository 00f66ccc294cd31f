import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { AppText, Caption } from './AppText';

/** Something to read under its label: a `text` that can be selected, or `children`. */
export function Captioned({ label, text, children, style }) {
    return (
        <View style={[styles.entry, style]}>
            <Caption>{label}</Caption>
            {children ?? <AppText selectable>{text}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { gap: space.xxs },
});
