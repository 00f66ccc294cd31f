import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useOpenScreen } from '../../hooks/useLayout';
import { useDueTasks } from '../../hooks/useTasks';
import { TodoRow } from './TodoRow';

const MOST_ROWS = 4;

/** Home's section: my open tasks, the overdue ones and today's first. */
export function MyTodos() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const { open } = useDueTasks();
    if (open.length === 0) return null;
    return (
        <Section title={t('tasks.myTodos')} onAction={() => openScreen('Todos')}>
            <RowCard>
                {open.slice(0, MOST_ROWS).map((task) => (
                    <TodoRow key={task.id} task={task} />
                ))}
            </RowCard>
        </Section>
    );
}
