import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { Button } from '../Button';
import { Chip, chipRow } from '../Chip';
import { RoundButton } from '../RoundButton';
import { SCALES } from './timeline';

/** The arrows are for a mouse, which cannot swipe sideways. */
export function GanttToolbar({ scaleName, onScale, onToday, onStep }) {
    const { t } = useTranslation();
    const isWide = useIsWide();
    return (
        <View style={styles.toolbar}>
            <View role="radiogroup" aria-label={t('tasks.scale')} style={[chipRow, styles.scales]}>
                {Object.keys(SCALES).map((name) => (
                    <Chip
                        key={name}
                        role="radio"
                        title={t(`tasks.scales.${name}`)}
                        isOn={name === scaleName}
                        onPress={() => onScale(name)}
                    />
                ))}
            </View>
            {isWide && (
                <RoundButton look="plain" icon="chevron-left" label={t('tasks.earlier')} onPress={() => onStep(-1)} />
            )}
            <Button look="plain" title={t('common.today')} onPress={onToday} />
            {isWide && (
                <RoundButton look="plain" icon="chevron-right" label={t('tasks.later')} onPress={() => onStep(1)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingVertical: space.sm },
    scales: { flex: 1 },
});
