import { useTranslation } from 'react-i18next';
import { DAYS_KEPT_IN_TODOS } from '@tcb/domain/tasks';
import { addDays } from '@tcb/domain/dates';
import { Caption } from '../../components/AppText';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { Segments } from '../../components/Segments';
import { tones } from '../../constants/theme';
import { useDueTasks } from '../../hooks/useTasks';
import { useToday } from '../../hooks/useToday';
import { TaskGroups } from './TaskGroups';
import { TodoRow } from './TodoRow';

const VIEWS = ['all', 'today', 'overdue'];

export function TodosScreen({ route, navigation }) {
    const { t } = useTranslation();
    const todos = useDueTasks();
    const keptSince = addDays(useToday(), -DAYS_KEPT_IN_TODOS);
    const view = VIEWS.find((each) => each === route.params?.due) ?? 'all';
    const open = new Set(todos.open);
    const items =
        view === 'all' ? todos.items.filter((task) => open.has(task) || task.statusAt >= keptSince) : todos[view];
    return (
        <Page
            title={t('tasks.myTodos')}
            below={
                <Segments
                    options={VIEWS.map((value) => ({ value, label: t(`tasks.views.${value}`) }))}
                    value={view}
                    onChange={(due) => navigation.setParams({ due })}
                />
            }
        >
            <TaskGroups
                list={{ ...todos, items }}
                footer={items.length > 0 && <Caption isCentered>{t('tasks.swipeHint')}</Caption>}
                empty={
                    <Prompt
                        icon="check-circle"
                        tone={tones.green}
                        title={t(`tasks.nothing.${view}`)}
                        message={t('tasks.todosHint')}
                    />
                }
                renderTask={(task) => <TodoRow key={task.id} task={task} />}
            />
        </Page>
    );
}
