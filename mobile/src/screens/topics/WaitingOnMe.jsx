import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useOpenScreen } from '../../hooks/useLayout';
import { useWaiting } from '../../hooks/useTopics';
import { WaitingRow } from './WaitingRow';

const MOST_ROWS = 3;

/** A section of Home, or of a page that wants `only` some items. It takes no room while nothing waits. */
export function WaitingOnMe({ only }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const waiting = useWaiting();
    const items = only ? waiting.items.filter(only) : waiting.items;
    const hasFailed = !only && !waiting.isLoaded && Boolean(waiting.error);
    if (items.length === 0 && !hasFailed) return null;
    return (
        <Section title={t('topics.waiting')} onAction={() => openScreen('Waiting')}>
            {hasFailed ? (
                <Awaiting query={waiting} />
            ) : (
                <RowCard>
                    {items.slice(0, MOST_ROWS).map((item) => (
                        <WaitingRow key={item.id} item={item} />
                    ))}
                </RowCard>
            )}
        </Section>
    );
}
