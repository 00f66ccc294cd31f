import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { Button } from '../Button';
import { ChoiceChips } from '../ChoiceChips';
import { RoundButton } from '../RoundButton';
import { SCALES } from './timeline';

/** The arrows are for a mouse, which cannot swipe sideways. */
export function GanttToolbar({ scaleName, onScale, onToday, onStep }) {
    const { t } = useTranslation();
    const isWide = useIsWide();
    return (
        <View style={styles.toolbar}>
            <View style={styles.scales}>
                <ChoiceChips
                    label={t('tasks.scale')}
                    options={Object.keys(SCALES).map((value) => ({ value, label: t(`tasks.scales.${value}`) }))}
                    value={scaleName}
                    onChange={onScale}
                />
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
