import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STAYS_IN_A_MEDIAN } from '@tcb/domain/schemas/status';
import { boardApi } from '../../api/status';
import { AppText, Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Sheet } from '../../components/Sheet';
import { radii, space, tones } from '../../constants/theme';
import { useAnswer } from '../../hooks/useQuery';
import { roughDuration } from '../../utils/statusWords';

function Bar({ share, color, text }) {
    return (
        <View style={styles.half}>
            <View style={styles.track}>
                <View style={[styles.bar, { width: `${100 * (share || 0)}%`, backgroundColor: color }]} />
            </View>
            <Caption>{text}</Caption>
        </View>
    );
}

/** For each button of a set: how many topics stand there now, and the median time that topics spent there. */
export function SetChartSheet({ set, scope, onClose }) {
    const { t } = useTranslation();
    const chart = useAnswer(boardApi.chart(set.id, scope));
    const figures = chart.answer?.buttons ?? [];
    const most = (name) => Math.max(...figures.map((each) => each[name]));

    function renderButton({ id, label, color }) {
        const { count = 0, medianMs = null } = figures.find((each) => each.id === id) ?? {};
        const topics = t('status.topicCount', { count });
        const median = medianMs === null ? t('status.noMedian') : roughDuration(medianMs);
        return (
            <View key={id} accessible role="img" aria-label={t('status.chartLine', { label, topics, median })}>
                <AppText variant="item" numberOfLines={1}>
                    {label}
                </AppText>
                <View style={styles.halves}>
                    <Bar share={count / most('count')} color={color} text={topics} />
                    <Bar share={medianMs / most('medianMs')} color={color} text={median} />
                </View>
            </View>
        );
    }

    return (
        <Sheet title={set.name} onClose={onClose}>
            {chart.isLoaded ? (
                <View style={styles.chart}>
                    <View style={styles.halves}>
                        {['status.chartCount', 'status.chartMedian'].map((heading) => (
                            <AppText key={heading} variant="label" color={tones.grey.ink} style={styles.half}>
                                {t(heading)}
                            </AppText>
                        ))}
                    </View>
                    {set.buttons.map(renderButton)}
                    <Caption>{t('status.chartHint', { stays: STAYS_IN_A_MEDIAN })}</Caption>
                </View>
            ) : (
                <Awaiting query={chart} />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    chart: { gap: space.md },
    halves: { flexDirection: 'row', gap: space.lg },
    half: { flex: 1, gap: space.xxs },
    track: { height: space.md, borderRadius: radii.round, backgroundColor: tones.grey.ground },
    bar: { height: '100%', borderRadius: radii.round },
});
