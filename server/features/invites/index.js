import { paging } from '@tcb/domain/schemas/fields';
import { inviteCodeSchema, newInviteSchema } from '@tcb/domain/schemas/workspaces';
import { createInvite } from './creating.js';
import { joinWorkspace, previewInvite } from './joining.js';
import { inviteType, listInvites } from './record.js';
import { revokeInvite } from './revoking.js';

export const invites = {
    recordTypes: [inviteType],
    routes: [
        {
            method: 'POST',
            path: '/invites',
            summary: 'Invite colleagues, and mail the link if an address is given',
            access: 'admin',
            body: newInviteSchema,
            creates: 'invite',
            write: createInvite,
        },
        {
            method: 'GET',
            path: '/invites',
            summary: 'List the invites that are neither revoked nor used up',
            access: 'admin',
            query: paging,
            read: listInvites,
        },
        {
            method: 'DELETE',
            path: '/invites/:id',
            summary: 'Revoke an invite',
            access: 'admin',
            answers: 'invite',
            write: revokeInvite,
        },
        {
            method: 'POST',
            path: '/invites/preview',
            summary: 'Name the workspace that a code leads to',
            access: 'public',
            body: inviteCodeSchema,
            handle: previewInvite,
        },
        {
            method: 'POST',
            path: '/workspaces/join',
            summary: 'Join a workspace with an invite code or link',
            access: 'account',
            body: inviteCodeSchema,
            handle: joinWorkspace,
        },
    ],
};
