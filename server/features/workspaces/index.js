import { newWorkspaceSchema } from '@tcb/domain/schemas/workspaces';
import { createWorkspace } from './commands.js';
import { workspaceType } from './record.js';

export const workspaces = {
    recordTypes: [workspaceType],
    routes: [
        {
            method: 'POST',
            path: '/workspaces',
            summary: 'Create a workspace and become its admin',
            access: 'account',
            body: newWorkspaceSchema,
            handle: createWorkspace,
        },
        {
            method: 'GET',
            path: '/workspace',
            summary: 'The chosen workspace, with its permission matrix',
            access: 'member',
            read: (scope) => scope.record('workspace', scope.viewer.workspaceId),
        },
    ],
};
