import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Awaiting } from '../../components/Awaiting';
import { Gantt } from '../../components/gantt/Gantt';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { SegmentPager } from '../../components/SegmentPager';
import { Segments } from '../../components/Segments';
import { SharedBanner } from '../../components/SharedBanner';
import { space as spacing } from '../../constants/theme';
import { isShare, useCanSteer, useOpenTask, useSpaceTasks } from '../../hooks/useProgress';
import { useSpace } from '../../hooks/useSpaces';
import { LeftBehind } from '../tasks/LeftBehind';
import { TaskGroups } from '../tasks/TaskGroups';
import { TaskRow } from '../tasks/TaskRow';
import { AddTasks } from './AddTasks';

/** All of a space's tasks, as a list and as the read-only Gantt chart. */
export function SpaceTasksScreen({ route }) {
    const { t } = useTranslation();
    const { id } = route.params;
    const query = useSpace(id);
    const space = query.record;
    const tasks = useSpaceTasks(id);
    const canSteer = useCanSteer(space);
    const openTask = useOpenTask();
    const [view, setView] = useState(route.params.view === 'timeline' ? 'timeline' : 'tasks');

    if (!space || !tasks.isLoaded) {
        return (
            <Page title={space?.name ?? t('progress.title')}>
                <Awaiting query={space ? tasks : query} />
            </Page>
        );
    }
    const list = (
        <>
            <TaskGroups
                list={tasks}
                hasAddButton={canSteer}
                header={
                    <View style={styles.header}>
                        <SharedBanner spaceId={id} />
                        {canSteer && (
                            <LeftBehind tasks={tasks.items.filter((task) => !isShare(task))} container={space} />
                        )}
                    </View>
                }
                empty={<Prompt icon="check-square" title={t('tasks.noneYet')} message={t('progress.noTasks')} />}
                renderTask={(task) => <TaskRow task={task} />}
            />
            {canSteer && <AddTasks space={space} />}
        </>
    );
    const segments = [
        { value: 'tasks', content: list },
        { value: 'timeline', content: <Gantt tasks={tasks.items} onOpen={openTask} />, scrollsSideways: true },
    ].map((each) => ({ ...each, label: t(`progress.views.${each.value}`) }));
    return (
        <Page
            title={space.name}
            subtitle={t('progress.title')}
            below={<Segments options={segments} value={view} onChange={setView} />}
        >
            <SegmentPager segments={segments} value={view} onChange={setView} />
        </Page>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, marginBottom: spacing.xs },
});
