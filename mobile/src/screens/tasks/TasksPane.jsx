import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { Prompt } from '../../components/Prompt';
import { space } from '../../constants/theme';
import { useTasksIn } from '../../hooks/useTasks';
import { useContainer } from '../../hooks/useTopics';
import { useCan } from '../../hooks/useViewer';
import { AssigneeFilter, isFor } from './AssigneeFilter';
import { LeftBehind } from './LeftBehind';
import { TaskEditor } from './TaskEditor';
import { TaskGroups } from './TaskGroups';
import { TaskRow } from './TaskRow';

export function TasksPane({ containerType, containerId, header }) {
    const { t } = useTranslation();
    const container = useContainer({ containerType, containerId });
    const tasks = useTasksIn(containerType, containerId);
    const isOpen = container?.archived === false;
    const canCreate = useCan('create', 'task') && isOpen;
    const canEdit = useCan('edit', 'task') && isOpen;
    const [isCreating, setIsCreating] = useState(false);
    const [assigneeId, setAssigneeId] = useState(null);
    const items = useMemo(() => tasks.items.filter(isFor(assigneeId)), [tasks.items, assigneeId]);
    const create = () => setIsCreating(true);
    const hasTasks = tasks.items.length > 0;

    const empty = hasTasks ? (
        <Prompt
            icon="user-check"
            title={t('tasks.noneAssigned')}
            action={t('tasks.showAll')}
            onAction={() => setAssigneeId(null)}
        />
    ) : (
        <Prompt
            icon="check-square"
            title={t('tasks.noneYet')}
            message={t(canCreate ? 'tasks.addFirst' : 'tasks.othersAdd')}
            action={t('tasks.new')}
            onAction={canCreate ? create : undefined}
        />
    );
    return (
        <>
            <TaskGroups
                list={{ ...tasks, items }}
                hasAddButton={canCreate}
                header={
                    <View style={styles.header}>
                        {header}
                        {canEdit && <LeftBehind tasks={tasks.items} container={container} />}
                        {hasTasks && <AssigneeFilter tasks={tasks.items} value={assigneeId} onChange={setAssigneeId} />}
                    </View>
                }
                empty={empty}
                renderTask={(task) => <TaskRow task={task} />}
            />
            {canCreate && hasTasks && <AddButton label={t('tasks.new')} onPress={create} />}
            {isCreating && (
                <TaskEditor containerType={containerType} container={container} onClose={() => setIsCreating(false)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: space.md, marginBottom: space.xs },
});
