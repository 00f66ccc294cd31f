import { StyleSheet } from 'react-native';
import { shadows, sizes, space } from '../constants/theme';
import { useFootRoom } from '../hooks/useFootRoom';
import { RoundButton } from './RoundButton';

/** Floats over a list, which makes room for it with `hasAddButton`. */
export function AddButton({ icon = 'plus', ...props }) {
    return <RoundButton look="solid" icon={icon} style={[styles.button, { bottom: useFootRoom() }]} {...props} />;
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: space.lg,
        width: sizes.addButton,
        height: sizes.addButton,
        boxShadow: shadows.floating,
    },
});
