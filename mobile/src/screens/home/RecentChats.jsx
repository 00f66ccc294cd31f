import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useOpenScreen } from '../../hooks/useLayout';
import { useThreads } from '../../hooks/useThreads';
import { ThreadRow } from '../chat/ThreadRow';

const MOST_ROWS = 3;

export function RecentChats() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const threads = useThreads().items.filter((thread) => thread.lastMessage);
    if (threads.length === 0) return null;
    return (
        <Section title={t('home.recentChats')} onAction={() => openScreen('Chat')}>
            <RowCard>
                {threads.slice(0, MOST_ROWS).map((thread) => (
                    <ThreadRow key={thread.id} thread={thread} />
                ))}
            </RowCard>
        </Section>
    );
}
