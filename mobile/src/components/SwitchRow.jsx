import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Row } from './Row';

/** A `Row` that is one switch as a whole, so that its full width can be tapped and it is read out once. */
export function SwitchRow({ isOn, onChange, ...props }) {
    return (
        <Row
            role="switch"
            lines={2}
            aria-checked={isOn}
            label={props.title}
            onPress={() => onChange(!isOn)}
            end={
                <View style={[styles.track, isOn && styles.on]}>
                    <View style={styles.knob} />
                </View>
            }
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    track: { width: 46, padding: space.xxs + 1, borderRadius: radii.round, backgroundColor: colors.muted },
    on: { alignItems: 'flex-end', backgroundColor: colors.primary },
    knob: { width: 20, height: 20, borderRadius: radii.round, backgroundColor: colors.card },
});
