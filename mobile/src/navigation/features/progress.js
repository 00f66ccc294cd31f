import { SharedTaskScreen } from '../../screens/progress/SharedTaskScreen';
import { SpaceTasksScreen } from '../../screens/progress/SpaceTasksScreen';

export const progress = {
    screens: [
        { name: 'SharedTask', path: 'shared-tasks/:id', component: SharedTaskScreen },
        { name: 'SpaceTasks', path: 'spaces/:id/tasks', component: SpaceTasksScreen },
    ],
};
