import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { space } from '../../constants/theme';
import { dayOf } from '../../utils/calendar';

export function MonthStepper({ day, today, onChange }) {
    const { t } = useTranslation();
    function step(months) {
        const month = moment(day).add(months, 'month');
        onChange(month.isSame(today, 'month') ? today : dayOf(month.startOf('month')));
    }
    return (
        <View style={styles.stepper}>
            <AppText
                variant="subheading"
                role="heading"
                aria-level={2}
                aria-live="polite"
                numberOfLines={1}
                style={styles.month}
            >
                {moment(day).format('MMMM YYYY')}
            </AppText>
            {day !== today && <Button look="plain" title={t('common.today')} onPress={() => onChange(today)} />}
            <RoundButton look="plain" icon="chevron-left" label={t('calendar.previous')} onPress={() => step(-1)} />
            <RoundButton look="plain" icon="chevron-right" label={t('calendar.next')} onPress={() => step(1)} />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.lg,
        paddingRight: space.sm,
        paddingTop: space.sm,
    },
    month: { flex: 1 },
});
