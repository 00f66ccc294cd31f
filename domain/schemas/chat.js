import { z } from 'zod';
import { MUTE } from '../chat.js';
import { LIMITS } from '../limits.js';
import {
    attachmentIds,
    httpsUrl,
    id,
    instant,
    memberIds,
    name,
    paging,
    position,
    requiredText,
    text,
} from './fields.js';

export const newThreadSchema = z
    .object({ id: id.optional(), type: z.enum(['group', 'direct']), name: name().optional(), memberIds })
    .refine((thread) => thread.type === 'group' || thread.memberIds.length > 0, {
        path: ['memberIds'],
        error: 'Choose someone to write to',
    });

export const threadEditSchema = z.object({
    name: name().optional(),
    meetingUrl: httpsUrl.nullish().describe("A room of any service, which the thread's meeting button then opens"),
    addMemberIds: memberIds.default([]),
    removeMemberIds: memberIds.default([]),
});

export const threadSettingsSchema = z.object({
    isPinned: z.boolean().optional(),
    mute: z.enum(Object.values(MUTE)).optional(),
});

export const messageTextSchema = z.object({ text: requiredText(LIMITS.messageLength, 'Write a message') });

export const newMessageSchema = z
    .object({
        id: id.optional(),
        text: text(LIMITS.messageLength, 'Write a message').default(''),
        attachmentIds: attachmentIds.optional(),
        replyToId: id.optional(),
        forwardOfId: id.optional().describe('A message whose text and attachments this one repeats'),
        meetingUrl: httpsUrl.optional(),
        isNotice: z.boolean().optional().describe('Asks the other members to confirm it'),
        writtenAt: instant.optional().describe('When it was written, if it then waited for a connection'),
    })
    .refine((message) => message.text || message.attachmentIds?.length || message.forwardOfId || message.meetingUrl, {
        path: ['text'],
        error: 'Write a message',
    });

export const messageEditSchema = z.object({
    text: text(LIMITS.messageLength, 'Write a message'),
    editedAt: instant.optional().describe('When it was made. An edit older than the last one is a conflict.'),
});

export const reactionSchema = z.object({ emoji: z.emoji('Choose an emoji').max(16), isOn: z.boolean().default(true) });

export const pinSchema = z.object({ isPinned: z.boolean() });

const seqInQuery = z.coerce.number().pipe(position);

export const messagePageSchema = paging.extend({
    since: instant.optional().describe('From this instant on, inclusive; `next` goes forward'),
    after: seqInQuery.optional().describe('The messages after this `seq`; `next` goes forward'),
    before: seqInQuery.optional().describe('The messages before this `seq`; `next` goes back'),
});

export const readPositionSchema = z.object({ seq: position });
