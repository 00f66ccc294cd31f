import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { chipRow } from '../../components/Chip';
import { Pill } from '../../components/Pill';
import { space, tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { doneText, nextText } from '../../utils/taskWords';
import { HealthPill } from './HealthPill';
import { ProgressRing } from './ProgressRing';

/** `health` is that of the latest update, and `hint` stands in for what is next while there are no tasks. */
export function SummaryCard({ summary, health, hint, onOpenTasks, onPrint }) {
    const { t } = useTranslation();
    const { percent, done, total, late } = summary;
    const print = useAction(onPrint);
    const detail = total === 0 ? hint : nextText(summary);
    return (
        <Card style={styles.card}>
            <View style={styles.figures}>
                <ProgressRing percent={percent} label={t('progress.title')} />
                <View style={styles.words}>
                    <AppText variant="strong">{doneText(done, total)}</AppText>
                    {Boolean(detail) && <Caption numberOfLines={2}>{detail}</Caption>}
                    <View style={[chipRow, styles.pills]}>
                        {health && <HealthPill health={health} />}
                        {late.length > 0 && (
                            <Pill tone={tones.red} label={t('progress.lateCount', { count: late.length })} />
                        )}
                    </View>
                </View>
            </View>
            {total > 0 && (
                <View style={styles.buttons}>
                    <Button look="plain" icon="list" title={t('progress.allTasks')} onPress={onOpenTasks} />
                    <Button look="plain" icon="printer" title={t('progress.print')} {...print} />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs },
    figures: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    words: { flex: 1 },
    pills: { marginTop: space.xs },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        margin: -space.md,
        marginTop: 0,
    },
});
