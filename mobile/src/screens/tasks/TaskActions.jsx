import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canSteerProgress } from '@tcb/domain/progress';
import { canDeleteTask, canEditTask } from '@tcb/domain/tasks';
import { tasksApi } from '../../api/tasks';
import { MenuSheet } from '../../components/MenuSheet';
import { RoundButton } from '../../components/RoundButton';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useLayout';
import { useSheet } from '../../hooks/useSheet';
import { useContainer } from '../../hooks/useTopics';
import { useWorkspace } from '../../hooks/useWorkspace';
import { ShareTaskSheet } from '../progress/ShareTaskSheet';
import { TaskEditor } from './TaskEditor';

/** The buttons in a task's header, with the sheets behind them. */
export function TaskActions({ task, viewer }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const navigation = useNavigation();
    const openScreen = useOpenScreen();
    const { containerType, containerId } = task;
    const container = useContainer({ containerType, containerId });
    const { sheet, show } = useSheet({ task, containerType, container });

    const remove = useAction(() => perform(tasksApi.remove(task.id)).then(() => navigation.goBack()), {
        title: t('tasks.deleteTitle', { title: task.title }),
        message: t(task.sharedSpaceIds.length > 0 ? 'tasks.deleteSharedNote' : 'tasks.deleteNote'),
        action: t('tasks.delete'),
        isDestructive: true,
    });

    const isInProject = containerType === 'project';
    const isStored = Boolean(task.version);
    const items = [
        {
            icon: isInProject ? 'briefcase' : 'globe',
            title: t('tasks.openContainer', { name: task.containerName }),
            onPress: () => openScreen(isInProject ? 'Project' : 'Space', { id: containerId }),
        },
        isStored &&
            isInProject &&
            canSteerProgress(viewer) && {
                icon: 'share-2',
                title: t('progress.shareWithGuests'),
                onPress: () => show(ShareTaskSheet),
            },
        isStored &&
            canDeleteTask(viewer, task) && {
                icon: 'trash-2',
                title: t('tasks.delete'),
                isDanger: true,
                onPress: remove.onPress,
            },
    ];
    return (
        <>
            {canEditTask(viewer, task) && (
                <RoundButton icon="edit-2" label={t('tasks.edit')} onPress={() => show(TaskEditor)} />
            )}
            <RoundButton
                icon="more-vertical"
                label={t('tasks.options')}
                onPress={() => show(MenuSheet, { title: task.title, items })}
            />
            {sheet}
        </>
    );
}
