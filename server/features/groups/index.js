import { paging } from '@tcb/domain/schemas/fields';
import { groupEditSchema, newGroupSchema } from '@tcb/domain/schemas/groups';
import { createGroup, deleteGroup, editGroup } from './commands.js';
import { groupType, listGroups } from './record.js';

export const groups = {
    recordTypes: [groupType],
    routes: [
        {
            method: 'GET',
            path: '/groups',
            summary: 'List the work groups',
            access: 'staff',
            query: paging,
            read: listGroups,
        },
        {
            method: 'POST',
            path: '/groups',
            summary: 'Create a work group and its chat thread',
            access: 'admin',
            body: newGroupSchema,
            creates: 'group',
            write: createGroup,
        },
        {
            method: 'PATCH',
            path: '/groups/:id',
            summary: 'Edit a work group or its members',
            access: 'admin',
            body: groupEditSchema,
            answers: 'group',
            write: editGroup,
        },
        {
            method: 'DELETE',
            path: '/groups/:id',
            summary: 'Delete a work group; its chat lives on as an ad hoc one',
            access: 'admin',
            write: deleteGroup,
        },
    ],
};
