import { paging } from '@tcb/domain/schemas/fields';
import { memberEditSchema } from '@tcb/domain/schemas/workspaces';
import { editMember, leaveWorkspace } from './commands.js';
import { listMembers, memberType } from './record.js';

export const members = {
    recordTypes: [memberType],
    routes: [
        {
            method: 'GET',
            path: '/members',
            summary: 'List the members, deactivated ones included',
            access: 'member',
            query: paging,
            read: listMembers,
        },
        {
            method: 'GET',
            path: '/members/:id',
            summary: 'Read a member',
            access: 'member',
            read: (scope, { params }) => scope.record('member', params.id),
        },
        {
            method: 'PATCH',
            path: '/members/:id',
            summary: "Change a member's level, or deactivate or reactivate them",
            access: 'admin',
            body: memberEditSchema,
            answers: 'member',
            write: editMember,
        },
        {
            method: 'POST',
            path: '/workspace/leave',
            summary: 'Leave the workspace',
            access: 'member',
            write: leaveWorkspace,
        },
    ],
};
