import { permissionsEditSchema, workspaceEditSchema } from '@tcb/domain/schemas/organisation';
import { newWorkspaceSchema } from '@tcb/domain/schemas/workspaces';
import { createWorkspace } from './commands.js';
import { workspaceType } from './record.js';
import { editPermissions, editWorkspace, listTimeZones } from './settings.js';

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
        {
            method: 'PATCH',
            path: '/workspace',
            summary: 'Rename the workspace or change its time zone',
            access: 'admin',
            body: workspaceEditSchema,
            answers: 'workspace',
            write: editWorkspace,
        },
        {
            method: 'PATCH',
            path: '/workspace/permissions',
            summary: 'Change cells of the permission matrix',
            access: 'admin',
            body: permissionsEditSchema,
            answers: 'workspace',
            write: editPermissions,
        },
        { method: 'GET', path: '/time-zones', summary: 'List the time zones', access: 'admin', read: listTimeZones },
    ],
};
