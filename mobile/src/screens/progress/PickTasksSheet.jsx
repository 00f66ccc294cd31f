import { byDeadline } from '@tcb/domain/tasks';
import { useTasksIn } from '../../hooks/useTasks';
import { spanText } from '../../utils/taskWords';
import { FromProjectSheet } from '../spaces/sharing/FromProjectSheet';
import { SharePreview } from './SharePreview';

const TASKS = {
    type: 'task',
    useUnshared(projectId, spaceId) {
        const tasks = useTasksIn('project', projectId);
        const unshared = tasks.items.filter((task) => task.version && !task.sharedSpaceIds.includes(spaceId));
        return { ...tasks, items: unshared.sort(byDeadline) };
    },
    rowOf: (task) => ({ title: task.title, detail: spanText(task) }),
    renderPreview: (tasks) => <SharePreview tasks={tasks} />,
};

export const PickTasksSheet = ({ space, onClose }) => <FromProjectSheet space={space} kind={TASKS} onClose={onClose} />;
