import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Meter } from '../../components/Meter';
import { colors, space } from '../../constants/theme';

const SIZE = 76;
const RADIUS = (SIZE - space.sm) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: space.sm };

export function ProgressRing({ percent, label }) {
    return (
        <Meter percent={percent} label={label} style={styles.ring}>
            <View style={styles.fromTop}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...CIRCLE} stroke={colors.line} />
                    <Circle
                        {...CIRCLE}
                        stroke={percent === 100 ? colors.success : colors.primary}
                        strokeDasharray={[(AROUND * percent) / 100, AROUND]}
                    />
                </Svg>
            </View>
            <AppText variant="heading" allowFontScaling={false}>{`${percent}%`}</AppText>
        </Meter>
    );
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
