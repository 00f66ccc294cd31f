import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { QueryList } from '../../components/QueryList';
import { colors, radii, space } from '../../constants/theme';
import { shortDay } from '../../utils/dates';
import { TaskRow } from '../tasks/TaskRow';
import { EventRow } from './EventRow';

function rowsOf(days, shownDays) {
    return shownDays.flatMap((day) => {
        const entries = days.get(day);
        const placed = entries.map((entry, index) => ({
            ...entry,
            isFirst: index === 0,
            isLast: index === entries.length - 1,
        }));
        return placed.length > 0 ? [{ id: day, day }, ...placed] : [];
    });
}

/** The entries of `shownDays`, each day as a card under its heading. A card is cut into rows so that they recycle. */
export function DayList({ month, shownDays, today, ...props }) {
    const { t } = useTranslation();

    function renderRow({ day, event, task, isFirst, isLast }) {
        if (day) {
            return (
                <AppText variant="strong" role="heading" aria-level={2} style={styles.heading}>
                    {day === today ? `${t('common.today')} · ${shortDay(day)}` : shortDay(day)}
                </AppText>
            );
        }
        return (
            <View style={[styles.entry, isFirst && styles.first, isLast && styles.last]}>
                {event ? <EventRow event={event} /> : <TaskRow task={task} showsPlace />}
            </View>
        );
    }

    return (
        <QueryList
            list={{ ...month, items: rowsOf(month.days, shownDays) }}
            renderRow={renderRow}
            getItemType={({ day, event }) => (day && 'day') || (event ? 'event' : 'task')}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.sm },
    entry: {
        marginHorizontal: space.sm,
        paddingHorizontal: space.xs,
        borderWidth: 1,
        borderTopWidth: 0,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
