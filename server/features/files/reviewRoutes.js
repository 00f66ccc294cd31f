import { paging } from '@tcb/domain/schemas/fields';
import * as schemas from '@tcb/domain/schemas/files';
import { askApproval, cancelApproval, decideApproval } from './approvals.js';
import { addComment, deleteComment, editComment, listComments } from './comments.js';
import { listHolders, remindHolders } from './receipts.js';
import { askForFile, cancelRequest, listRequests } from './requests.js';

export const reviewRoutes = [
    {
        method: 'GET',
        path: '/files/:id/comments',
        summary: 'List the comments on a file or a share, newest first',
        access: 'member',
        query: paging,
        read: listComments,
    },
    {
        method: 'POST',
        path: '/files/:id/comments',
        summary: 'Comment on a file or a share',
        access: 'member',
        body: schemas.fileCommentSchema,
        creates: 'fileComment',
        write: addComment,
    },
    {
        method: 'PATCH',
        path: '/file-comments/:id',
        summary: 'Edit my comment on a file',
        access: 'member',
        body: schemas.fileCommentSchema.omit({ id: true }),
        answers: 'fileComment',
        write: editComment,
    },
    {
        method: 'DELETE',
        path: '/file-comments/:id',
        summary: 'Delete a comment on a file',
        access: 'member',
        write: deleteComment,
    },
    {
        method: 'POST',
        path: '/files/:id/approvals',
        summary: "Ask people to approve a file's current version",
        access: 'staff',
        body: schemas.approvalAskSchema,
        answers: 'file',
        write: askApproval,
    },
    {
        method: 'POST',
        path: '/file-approvals/:id/decision',
        summary: 'Approve a version, or request changes',
        access: 'member',
        body: schemas.decisionSchema,
        answers: 'fileApproval',
        write: decideApproval,
    },
    {
        method: 'DELETE',
        path: '/file-approvals/:id',
        summary: 'Take back an unanswered request for approval',
        access: 'staff',
        write: cancelApproval,
    },
    {
        method: 'GET',
        path: '/files/:id/holders',
        summary: 'Who has which version of a file',
        access: 'staff',
        read: listHolders,
    },
    {
        method: 'POST',
        path: '/files/:id/reminders',
        summary: 'Remind those who lack the current version',
        access: 'staff',
        body: schemas.reminderSchema,
        answers: 'file',
        write: remindHolders,
    },
    {
        method: 'GET',
        path: '/spaces/:id/file-requests',
        summary: 'List the files that guests have yet to upload, soonest due first',
        access: 'member',
        query: paging,
        read: listRequests,
    },
    {
        method: 'POST',
        path: '/spaces/:id/file-requests',
        summary: 'Ask a guest for a file. They answer with an upload that has its `requestId`',
        access: 'staff',
        body: schemas.newFileRequestSchema,
        creates: 'fileRequest',
        write: askForFile,
    },
    {
        method: 'GET',
        path: '/file-requests/:id',
        summary: 'Read a request for a file',
        access: 'member',
        read: (scope, { params }) => scope.record('fileRequest', params.id),
    },
    {
        method: 'DELETE',
        path: '/file-requests/:id',
        summary: 'Take back a request for a file',
        access: 'staff',
        write: cancelRequest,
    },
];
