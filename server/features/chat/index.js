import * as schemas from '@tcb/domain/schemas/chat';
import { id, paging } from '@tcb/domain/schemas/fields';
import { listMessages, messageType } from './messageRecord.js';
import { markRead, markReadByFrame } from './reading.js';
import { sendByFrame, sendByRequest } from './sending.js';
import { listThreads, threadType } from './threadRecord.js';
import { createThread } from './threads.js';

export const chat = {
    recordTypes: [threadType, messageType],
    routes: [
        {
            method: 'GET',
            path: '/threads',
            summary: 'List my threads',
            access: 'staff',
            query: paging,
            read: listThreads,
        },
        {
            method: 'POST',
            path: '/threads',
            summary: 'Start a group thread, or open the direct thread with someone',
            access: 'staff',
            body: schemas.newThreadSchema,
            creates: 'thread',
            write: createThread,
        },
        {
            method: 'GET',
            path: '/threads/:id',
            summary: 'Read a thread',
            access: 'staff',
            read: (scope, { params }) => scope.record('thread', params.id),
        },
        {
            method: 'GET',
            path: '/threads/:id/messages',
            summary: 'Page through messages; each page is oldest first',
            access: 'staff',
            query: schemas.messagePageSchema,
            read: listMessages,
        },
        {
            method: 'POST',
            path: '/threads/:id/messages',
            summary: 'Send a message',
            access: 'staff',
            body: schemas.newMessageSchema,
            handle: sendByRequest,
        },
        {
            method: 'POST',
            path: '/threads/:id/read',
            summary: 'Mark the messages up to a `seq` as read',
            access: 'staff',
            body: schemas.readPositionSchema,
            answers: 'thread',
            write: (tx, { params, body }) => markRead(tx, params.id, body.seq),
        },
    ],
    frames: [
        {
            type: 'message.send',
            access: 'staff',
            body: schemas.newMessageSchema.safeExtend({ id, threadId: id }),
            handle: sendByFrame,
        },
        {
            type: 'read',
            access: 'staff',
            body: schemas.readPositionSchema.extend({ threadId: id }),
            handle: markReadByFrame,
        },
    ],
};
