import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii } from '../constants/theme';

export function HeaderBackdrop({ style }) {
    return (
        <LinearGradient
            {...gradients.header}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={[styles.backdrop, style]}
        >
            <View style={[styles.circle, styles.topRight]} />
            <View style={[styles.circle, styles.bottomLeft]} />
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    backdrop: {
        ...StyleSheet.absoluteFill,
        overflow: 'hidden',
        borderBottomLeftRadius: radii.header,
        borderBottomRightRadius: radii.header,
    },
    circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.glassFaint },
    topRight: { width: 120, height: 120, top: -30, right: -40 },
    bottomLeft: { width: 90, height: 90, top: 100, left: -30 },
});
