import { paging } from '@tcb/domain/schemas/fields';
import {
    guestEditSchema,
    newSpaceSchema,
    SHAREABLE_TYPES,
    shareSchema,
    spaceEditSchema,
} from '@tcb/domain/schemas/spaces';
import { joinableIn } from '../projects/containers.js';
import { activityType, listActivity } from './activity.js';
import { createSpace, deleteSpace, editSpace, joinSpace, removeSpaceMember } from './commands.js';
import { editGuest, endingAccess, guestType, listGuests, noteVisit } from './guests.js';
import { listSpaces, spaceType } from './record.js';
import { shareItem, typeOfShare, withdrawItem } from './shares.js';
import { listSummaries } from './summaries.js';

export const spaces = {
    recordTypes: [spaceType, guestType, activityType],
    jobs: [endingAccess],
    routes: [
        {
            method: 'POST',
            path: '/spaces',
            summary: 'Create an extranet space',
            access: 'staff',
            body: newSpaceSchema,
            creates: 'space',
            write: createSpace,
        },
        {
            method: 'GET',
            path: '/spaces',
            summary: 'List my spaces, newest first',
            access: 'member',
            query: paging,
            read: listSpaces,
        },
        {
            method: 'GET',
            path: '/spaces/summaries',
            summary: 'Count the tasks, the unread items and what waits on whom, in each of my spaces',
            access: 'member',
            read: listSummaries,
        },
        {
            method: 'GET',
            path: '/spaces/joinable',
            summary: 'List the names of the spaces that I am not in',
            access: 'admin',
            query: paging,
            read: joinableIn('spaces', ['id', 'name', 'kind', 'archived']),
        },
        {
            method: 'POST',
            path: '/spaces/visits',
            summary: 'Note that I came, for the staff of the spaces where I am a guest',
            access: 'member',
            write: noteVisit,
        },
        {
            method: 'GET',
            path: '/spaces/:id',
            summary: 'Read a space',
            access: 'member',
            read: (scope, { params }) => scope.record('space', params.id),
        },
        {
            method: 'PATCH',
            path: '/spaces/:id',
            summary: 'Edit a space or its staff, archive it or reopen it',
            access: 'staff',
            body: spaceEditSchema,
            answers: 'space',
            write: editSpace,
        },
        {
            method: 'DELETE',
            path: '/spaces/:id',
            summary: 'Delete an archived space with all that was made in it',
            access: 'staff',
            write: deleteSpace,
        },
        {
            method: 'POST',
            path: '/spaces/:id/join',
            summary: 'Join a space as an admin, which shows in its people and its activity',
            access: 'admin',
            answers: 'space',
            write: joinSpace,
        },
        {
            method: 'GET',
            path: '/spaces/:id/guests',
            summary: "List a space's guests, with their last visits and end dates",
            access: 'staff',
            query: paging,
            read: listGuests,
        },
        {
            method: 'PATCH',
            path: '/spaces/:id/members/:memberId',
            summary: "Set or clear the last day of a guest's access",
            access: 'admin',
            body: guestEditSchema,
            answers: 'spaceGuest',
            write: editGuest,
        },
        {
            method: 'DELETE',
            path: '/spaces/:id/members/:memberId',
            summary: 'Remove a guest or a colleague from a space, or leave it',
            access: 'staff',
            write: removeSpaceMember,
        },
        {
            method: 'GET',
            path: '/spaces/:id/activity',
            summary: "Read a space's activity log, newest first",
            access: 'staff',
            query: paging,
            read: listActivity,
        },
        {
            method: 'POST',
            path: '/spaces/:id/shares',
            summary: "Share a project's task or file into a space",
            access: 'staff',
            body: shareSchema,
            answers: typeOfShare,
            write: shareItem,
        },
        ...SHAREABLE_TYPES.map((itemType) => ({
            method: 'DELETE',
            path: `/spaces/:id/shares/${itemType}/:itemId`,
            summary: `Withdraw a shared ${itemType} from a space`,
            access: 'staff',
            write: (tx, { params }) => withdrawItem(tx, itemType, params),
        })),
    ],
};
