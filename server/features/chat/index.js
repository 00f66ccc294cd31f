import { z } from 'zod';
import * as schemas from '@tcb/domain/schemas/chat';
import { id, paging } from '@tcb/domain/schemas/fields';
import { searchSchema } from '@tcb/domain/schemas/search';
import { deleteMessage, editMessage, pinMessage, react } from './editing.js';
import { listMarked, listMessages, searchThread } from './history.js';
import { messageType } from './messageRecord.js';
import { confirmNotice, remindOfNotice } from './notices.js';
import { announceTyping, listReadPositions, markRead, markReadByFrame } from './reading.js';
import { sendByFrame, sendByRequest } from './sending.js';
import { changeSettings, createThread, editThread } from './threadCommands.js';
import { listThreads, threadType } from './threadRecord.js';

const threadRoutes = [
    { method: 'GET', path: '/threads', summary: 'List my threads', query: paging, read: listThreads },
    {
        method: 'POST',
        path: '/threads',
        summary: 'Start a group thread, or open the direct thread with someone',
        body: schemas.newThreadSchema,
        creates: 'thread',
        write: createThread,
    },
    {
        method: 'GET',
        path: '/threads/:id',
        summary: 'Read a thread',
        read: (scope, { params }) => scope.record('thread', params.id),
    },
    {
        method: 'PATCH',
        path: '/threads/:id',
        summary: 'Link a meeting room; or rename an ad hoc group, change its members or leave it',
        body: schemas.threadEditSchema,
        answers: 'thread',
        write: editThread,
    },
    {
        method: 'PATCH',
        path: '/threads/:id/settings',
        summary: 'Pin or mute a thread for myself',
        body: schemas.threadSettingsSchema,
        answers: 'thread',
        write: changeSettings,
    },
    {
        method: 'POST',
        path: '/threads/:id/read',
        summary: 'Mark the messages up to a `seq` as read',
        body: schemas.readPositionSchema,
        answers: 'thread',
        write: (tx, { params, body }) => markRead(tx, params.id, body.seq),
    },
    { method: 'GET', path: '/threads/:id/read', summary: 'How far each member has read', read: listReadPositions },
    {
        method: 'GET',
        path: '/threads/:id/messages',
        summary: 'Page through messages; each page is oldest first',
        query: schemas.messagePageSchema,
        read: listMessages,
    },
    {
        method: 'POST',
        path: '/threads/:id/messages',
        summary: 'Send a message',
        body: schemas.newMessageSchema,
        handle: sendByRequest,
    },
    {
        method: 'GET',
        path: '/threads/:id/pins',
        summary: 'List the pinned messages',
        query: paging,
        read: listMarked('pinnedAt'),
    },
    {
        method: 'GET',
        path: '/threads/:id/links',
        summary: 'List the messages that hold links',
        query: paging,
        read: listMarked('hasLink'),
    },
    {
        method: 'GET',
        path: '/threads/:id/search',
        summary: 'Search one thread',
        query: searchSchema,
        read: searchThread,
    },
];

const messageRoutes = [
    {
        method: 'PATCH',
        path: '/messages/:id',
        summary: 'Edit my message',
        body: schemas.messageEditSchema,
        write: editMessage,
    },
    { method: 'DELETE', path: '/messages/:id', summary: 'Delete my message', write: deleteMessage },
    {
        method: 'POST',
        path: '/messages/:id/reactions',
        summary: 'Add or take back a reaction',
        body: schemas.reactionSchema,
        write: react,
    },
    {
        method: 'POST',
        path: '/messages/:id/pin',
        summary: 'Pin or unpin a message',
        body: schemas.pinSchema,
        write: pinMessage,
    },
    { method: 'POST', path: '/messages/:id/confirm', summary: 'Confirm a notice', write: confirmNotice },
    {
        method: 'POST',
        path: '/messages/:id/remind',
        summary: 'Remind those who have not confirmed my notice',
        write: remindOfNotice,
    },
].map((route) => ({ ...route, answers: 'message' }));

const frames = [
    { type: 'message.send', body: schemas.newMessageSchema.safeExtend({ id, threadId: id }), handle: sendByFrame },
    { type: 'read', body: schemas.readPositionSchema.extend({ threadId: id }), handle: markReadByFrame },
    { type: 'typing', body: z.object({ threadId: id }), handle: announceTyping },
];

/** Guests have no chat. */
const forStaff = (route) => ({ ...route, access: 'staff' });

export const chat = {
    recordTypes: [threadType, messageType],
    routes: [...threadRoutes, ...messageRoutes].map(forStaff),
    frames: frames.map(forStaff),
};
