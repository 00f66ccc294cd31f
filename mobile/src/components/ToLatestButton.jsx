import { StyleSheet } from 'react-native';
import { colors, shadows, space } from '../constants/theme';
import { RoundButton } from './RoundButton';

/** Floats at the foot of a conversation whose end is out of sight. */
export const ToLatestButton = (props) => (
    <RoundButton look="plain" icon="chevrons-down" style={styles.button} {...props} />
);

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: space.lg,
        bottom: space.md,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
});
