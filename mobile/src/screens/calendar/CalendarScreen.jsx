import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { SearchButton } from '../../components/SearchButton';
import { Segments } from '../../components/Segments';
import { colors, sizes, space } from '../../constants/theme';
import { useMonth } from '../../hooks/useEvents';
import { useToday } from '../../hooks/useToday';
import { useCan } from '../../hooks/useViewer';
import { shortDay } from '../../utils/dates';
import { DayList } from './DayList';
import { EventSheet } from './EventSheet';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';

function MonthView({ month, day, today, onChoose, stepper }) {
    const { t } = useTranslation();
    const { width } = useWindowDimensions();
    const isBeside = width >= 3 * sizes.listPane;
    // An empty grid would say that the month is free.
    const hasFailed = !month.isLoaded && Boolean(month.error);
    const grid = (
        <MonthGrid
            days={month.days}
            chosen={day}
            today={today}
            hasTitles={width >= sizes.wideFrom}
            onChoose={onChoose}
        />
    );
    const list = (
        <DayList
            hasAddButton
            month={month}
            shownDays={hasFailed ? [] : [day]}
            today={today}
            header={isBeside || hasFailed ? null : <View style={styles.gridAbove}>{grid}</View>}
            empty={
                <AppText color={colors.muted} style={styles.freeDay}>
                    {t('calendar.nothingOn', { day: shortDay(day) })}
                </AppText>
            }
        />
    );
    if (!isBeside || hasFailed) {
        return (
            <>
                {stepper}
                {list}
            </>
        );
    }
    return (
        <View style={styles.panes}>
            <View style={styles.fill}>
                {stepper}
                <ScrollView contentContainerStyle={styles.gridBeside}>{grid}</ScrollView>
            </View>
            <View style={styles.dayPane}>{list}</View>
        </View>
    );
}

/** This month's agenda starts today. */
function AgendaView({ month, today, stepper }) {
    const { t } = useTranslation();
    const [showsPast, setShowsPast] = useState(false);
    const days = [...month.days.keys()];
    const isHidden = (day) => !showsPast && month.days.has(today) && day < today;
    const hidesEntries = days.some((day) => isHidden(day) && month.days.get(day).length > 0);
    return (
        <View style={styles.column}>
            {stepper}
            <DayList
                key={days[0]}
                hasAddButton
                month={month}
                shownDays={days.filter((day) => !isHidden(day))}
                today={today}
                header={
                    hidesEntries ? (
                        <Button look="plain" title={t('calendar.showPast')} onPress={() => setShowsPast(true)} />
                    ) : null
                }
                empty={
                    <Prompt icon="calendar" title={t('calendar.nothingPlanned')} message={t('calendar.whatShows')} />
                }
            />
        </View>
    );
}

export function CalendarScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const [view, setView] = useState('month');
    const [chosen, setChosen] = useState(null);
    const [isCreating, setIsCreating] = useState(false);
    const day = chosen ?? today;
    const month = useMonth(day);
    const mayCreate = [useCan('create', 'event'), useCan('view', 'event')].every(Boolean);

    const views = ['month', 'agenda'].map((value) => ({ value, label: t(`calendar.${value}`) }));
    const Body = view === 'month' ? MonthView : AgendaView;
    const stepper = <MonthStepper day={day} today={today} onChange={setChosen} />;
    return (
        <Page
            title={t('calendar.title')}
            actions={<SearchButton />}
            below={<Segments options={views} value={view} onChange={setView} />}
        >
            <Body month={month} day={day} today={today} onChoose={setChosen} stepper={stepper} />
            {mayCreate && <AddButton label={t('calendar.new')} onPress={() => setIsCreating(true)} />}
            {isCreating && <EventSheet day={day} onClose={() => setIsCreating(false)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { flex: 1, width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
    panes: { flex: 1, flexDirection: 'row' },
    dayPane: { width: sizes.listPane },
    freeDay: { paddingHorizontal: space.sm, paddingTop: space.md },
    gridAbove: { paddingHorizontal: space.sm },
    gridBeside: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
});
