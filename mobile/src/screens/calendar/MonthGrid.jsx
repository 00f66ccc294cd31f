import moment from 'moment';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tappable } from '../../components/Tappable';
import { colors, radii, sizes, space, tones } from '../../constants/theme';
import { TIGHT_TEXT_SCALE } from '../../utils/largeText';

const MONDAY = 1;
const MOST_MARKS = 3;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library memoises its days by their props, so what changes reaches them by context.
const GridContext = createContext(null);

const WeekdayNames = () => (
    <View aria-hidden style={styles.weekdays}>
        {[0, 1, 2, 3, 4, 5, 6].map((offset) => (
            <Caption key={offset} isCentered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.weekday}>
                {moment.weekdaysShort((MONDAY + offset) % 7)}
            </Caption>
        ))}
    </View>
);

/** Events are round and blue, deadlines square and amber. */
const Marks = ({ entries }) => (
    <View style={styles.marks}>
        {entries.slice(0, MOST_MARKS).map(({ id, event }) => (
            <View key={id} style={[styles.mark, event && styles.eventMark]} />
        ))}
    </View>
);

function Titles({ entries }) {
    const shown = entries.length > MOST_MARKS ? entries.slice(0, MOST_MARKS - 1) : entries;
    return (
        <View style={styles.titles}>
            {shown.map(({ id, event, task }) => {
                const { ground, ink } = event ? tones.blue : tones.amber;
                return (
                    <AppText
                        key={id}
                        variant="tiny"
                        color={ink}
                        numberOfLines={1}
                        style={[styles.title, { backgroundColor: ground }]}
                    >
                        {(event ?? task).title}
                    </AppText>
                );
            })}
            {shown.length < entries.length && (
                <AppText variant="tiny" color={colors.muted} isCentered>
                    +{entries.length - shown.length}
                </AppText>
            )}
        </View>
    );
}

function Day({ date: { dateString: day, day: number } }) {
    const { t } = useTranslation();
    const { days, chosen, today, hasTitles, onChoose } = useContext(GridContext);
    const entries = days.get(day) ?? [];
    const name = [
        moment(day).format('dddd D MMMM'),
        entries.length > 0 && t('calendar.entries', { count: entries.length }),
    ];
    const isChosen = day === chosen;
    return (
        <Tappable
            role="radio"
            label={name.filter(Boolean).join(', ')}
            aria-checked={isChosen}
            onPress={() => onChoose(day)}
            style={[styles.day, hasTitles && styles.tallDay]}
        >
            <View style={[styles.disc, day === today && styles.today, isChosen && styles.chosen]}>
                <AppText
                    variant={isChosen || day === today ? 'strong' : 'body'}
                    color={isChosen ? colors.onDark : colors.text}
                    maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                >
                    {number}
                </AppText>
            </View>
            {hasTitles ? <Titles entries={entries} /> : <Marks entries={entries} />}
        </Tappable>
    );
}

/** The month of the `chosen` day. `days` comes from `useMonth`. */
export function MonthGrid(grid) {
    const month = grid.chosen.slice(0, 7);
    return (
        <Card role="radiogroup" aria-label={moment(month).format('MMMM YYYY')} style={styles.card}>
            <GridContext value={grid}>
                <Calendar
                    key={month}
                    current={`${month}-15`}
                    firstDay={MONDAY}
                    hideExtraDays
                    customHeader={WeekdayNames}
                    dayComponent={Day}
                    theme={THEME}
                />
            </GridContext>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: 0, paddingTop: space.md, paddingBottom: space.xs },
    weekdays: { flexDirection: 'row', marginBottom: space.xs },
    weekday: { flex: 1 },
    day: { alignSelf: 'stretch', minHeight: sizes.touch, alignItems: 'center', gap: 1 },
    tallDay: { minHeight: 2 * sizes.field, paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
    disc: {
        minWidth: space.xxl,
        minHeight: space.xxl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
    },
    today: { backgroundColor: tones.blue.ground },
    chosen: { backgroundColor: colors.primary },
    marks: { flexDirection: 'row', gap: space.xxs },
    mark: { width: 6, height: 6, backgroundColor: colors.warning },
    eventMark: { borderRadius: radii.round, backgroundColor: colors.accent },
    titles: { alignSelf: 'stretch', gap: space.xxs, padding: space.xxs },
    title: { paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: space.xs, overflow: 'hidden' },
});
