import { useCallback } from 'react';
import { taskEditSchema } from '@tcb/domain/schemas/tasks';
import { shiftedDates } from '@tcb/domain/tasks';
import { editsApi } from '../../api/edits';
import { Awaiting } from '../../components/Awaiting';
import { Gantt } from '../../components/gantt/Gantt';
import { StaleBanner } from '../../components/OfflineBanner';
import { useOpenTask } from '../../hooks/useProgress';
import { useSheet } from '../../hooks/useSheet';
import { useTasksIn } from '../../hooks/useTasks';
import { useContainer } from '../../hooks/useTopics';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showError } from '../../utils/feedback';
import { TaskEditor } from './TaskEditor';

export function GanttPane({ containerType, containerId }) {
    const { outbox } = useWorkspace();
    const container = useContainer({ containerType, containerId });
    const tasks = useTasksIn(containerType, containerId);
    const canMove = useCan('edit', 'task') && container?.archived === false;
    const canCreate = useCan('create', 'task') && container?.archived === false;
    const { sheet, show } = useSheet({ containerType, container });
    const openTask = useOpenTask();
    const move = useCallback(
        (task, days) => {
            const dates = shiftedDates(task, days);
            const [problem] = taskEditSchema.safeParse(dates).error?.issues ?? [];
            if (problem) return showError({ status: 400, message: problem.message });
            outbox.add(editsApi.edit('task', task, dates)).catch(showError);
        },
        [outbox],
    );
    // Until the list has loaded, the cache may hold a few of its tasks, and the chart would open at the wrong place.
    if (!tasks.isLoaded && (!tasks.error || tasks.items.length === 0)) return <Awaiting query={tasks} />;
    return (
        <>
            {tasks.error && <StaleBanner query={tasks} />}
            <Gantt
                tasks={tasks.items}
                onOpen={openTask}
                onMove={canMove ? move : undefined}
                onAdd={canCreate ? () => show(TaskEditor) : undefined}
            />
            {sheet}
        </>
    );
}
