import { newTaskSchema, taskEditSchema, taskListSchema } from '@tcb/domain/schemas/tasks';
import { listSharedTasks } from '../progress/lists.js';
import { statusRoutes } from '../status/routes.js';
import { createTask, deleteTask, editTask } from './commands.js';
import { listTasks } from './lists.js';
import { taskType } from './record.js';

export const tasks = {
    recordTypes: [taskType],
    routes: [
        {
            method: 'POST',
            path: '/tasks',
            summary: 'Create a task in a project or a space',
            access: 'staff',
            body: newTaskSchema,
            creates: 'task',
            write: createTask,
        },
        {
            method: 'GET',
            path: '/tasks',
            summary: 'List tasks, oldest first or by deadline. A guest gets what is shared with them.',
            access: 'member',
            query: taskListSchema,
            read: (scope, call) => (scope.viewer.isGuest ? listSharedTasks : listTasks)(scope, call),
        },
        {
            method: 'GET',
            path: '/tasks/:id',
            summary: 'Read a task',
            access: 'staff',
            read: (scope, { params }) => scope.record('task', params.id),
        },
        {
            method: 'PATCH',
            path: '/tasks/:id',
            summary: 'Edit a task',
            access: 'staff',
            body: taskEditSchema,
            answers: 'task',
            write: editTask,
        },
        {
            method: 'DELETE',
            path: '/tasks/:id',
            summary: 'Delete a task, and withdraw it from every space',
            access: 'staff',
            write: deleteTask,
        },
        ...statusRoutes('task'),
    ],
};
