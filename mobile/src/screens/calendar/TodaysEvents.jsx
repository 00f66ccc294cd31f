import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { Section } from '../../components/Section';
import { useTodaysEvents } from '../../hooks/useEvents';
import { useOpenScreen } from '../../hooks/useLayout';
import { EventRow } from './EventRow';

const MOST_ON_HOME = 3;

/** Home's section. On a free day the figure above it says enough. */
export function TodaysEvents() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const { items } = useTodaysEvents();
    if (items.length === 0) return null;
    return (
        <Section title={t('calendar.todaysEvents')} onAction={() => openScreen('TodaysEvents')}>
            <RowCard>
                {items.slice(0, MOST_ON_HOME).map((event) => (
                    <EventRow key={event.id} event={event} />
                ))}
            </RowCard>
        </Section>
    );
}

export function TodaysEventsScreen() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    return (
        <Page title={t('calendar.todaysEvents')}>
            <QueryList
                list={useTodaysEvents()}
                renderRow={(event) => <EventRow event={event} />}
                empty={
                    <Prompt
                        icon="calendar"
                        title={t('calendar.noneToday')}
                        action={t('calendar.open')}
                        onAction={() => openScreen('Calendar')}
                    />
                }
            />
        </Page>
    );
}
