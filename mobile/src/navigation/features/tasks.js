import { TaskScreen } from '../../screens/tasks/TaskScreen';
import { TodosScreen } from '../../screens/tasks/TodosScreen';

export const tasks = {
    screens: [
        { name: 'Task', path: 'tasks/:id', component: TaskScreen, isForStaff: true },
        { name: 'Todos', path: 'todos', component: TodosScreen, isForStaff: true },
    ],
};
