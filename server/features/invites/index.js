import { paging } from '@tcb/domain/schemas/fields';
import { guestInviteSchema, guestListSchema } from '@tcb/domain/schemas/spaces';
import { inviteCodeSchema, newInviteSchema } from '@tcb/domain/schemas/workspaces';
import { createInvite } from './creating.js';
import { inviteGuest, inviteGuests, listGuestInvites, resendInvite } from './guestInvites.js';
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
            summary: 'List the invites to colleagues that are neither revoked nor used up',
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
            path: '/spaces/:id/invites',
            summary: 'Invite a guest to a space. The link works once.',
            access: 'admin',
            body: guestInviteSchema,
            creates: 'invite',
            write: inviteGuest,
        },
        {
            method: 'POST',
            path: '/spaces/:id/invites/batch',
            summary: 'Invite every address in a pasted list, each with a link of its own',
            access: 'admin',
            body: guestListSchema,
            handle: inviteGuests,
        },
        {
            method: 'GET',
            path: '/spaces/:id/invites',
            summary: "List a space's invites that are neither revoked nor used",
            access: 'admin',
            query: paging,
            read: listGuestInvites,
        },
        {
            method: 'POST',
            path: '/invites/:id/resend',
            summary: "Renew a guest's invite and mail it again",
            access: 'admin',
            answers: 'invite',
            write: resendInvite,
        },
        {
            method: 'POST',
            path: '/invites/preview',
            summary: 'Name the workspace, and the space, that a code leads to',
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
