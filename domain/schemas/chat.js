import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, instant, memberIds, name, paging, position, requiredText } from './fields.js';

export const newThreadSchema = z
    .object({ id: id.optional(), type: z.enum(['group', 'direct']), name: name().optional(), memberIds })
    .refine((thread) => thread.type === 'direct' || thread.name, { path: ['name'], error: 'Enter a name' })
    .refine((thread) => thread.type === 'group' || thread.memberIds.length > 0, {
        path: ['memberIds'],
        error: 'Choose someone to write to',
    });

export const newMessageSchema = z.object({
    id: id.optional(),
    text: requiredText(LIMITS.messageLength, 'Write a message'),
});

const seqInQuery = z.coerce.number().pipe(position);

export const messagePageSchema = paging.extend({
    since: instant.optional().describe('From this instant on, inclusive; `next` goes forward'),
    after: seqInQuery.optional().describe('The messages after this `seq`; `next` goes forward'),
    before: seqInQuery.optional().describe('The messages before this `seq`; `next` goes back'),
});

export const readPositionSchema = z.object({ seq: position });
