import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { HEALTHS } from '../progress.js';
import { attachmentIds, id, paging, requiredText, text } from './fields.js';

const PERCENT_RANGE = 'Enter a whole number from 0 to 100';

/** Also as people type it: " 70 ", "70%" or full-width digits. */
const percent = z.preprocess(
    (typed) => {
        const digits = typeof typed === 'string' && /^\s*(\d+)\s*%?\s*$/.exec(typed.normalize('NFKC'));
        return digits ? Number(digits[1]) : typed;
    },
    z.int(PERCENT_RANGE).min(0, PERCENT_RANGE).max(100, PERCENT_RANGE),
);

const note = text(LIMITS.messageLength).default('');

export const newReportSchema = z.object({
    id: id.optional(),
    percent,
    note,
    blocker: note,
    attachmentIds: attachmentIds.default([]),
});

export const sendBackSchema = z.object({ reply: requiredText(LIMITS.messageLength, 'Say what needs to change') });

export const newUpdateSchema = z.object({
    id: id.optional(),
    health: z.enum(HEALTHS, 'Choose on track, at risk or late'),
    note: requiredText(LIMITS.messageLength, 'Write a note'),
    attachmentIds: attachmentIds.default([]).describe("New uploads, and any of the report's photos"),
    reportId: id.optional().describe('The report, from another space, that this update publishes'),
    taskPercent: percent.nullish().describe("How far along the report's task is"),
});

export const sharedTaskListSchema = paging.extend({ spaceId: id.optional() });

export const reportListSchema = paging
    .extend({ spaceId: id.optional(), taskId: id.optional(), sharedTaskId: id.optional() })
    .refine((query) => [query.spaceId, query.taskId, query.sharedTaskId].filter(Boolean).length === 1, {
        path: ['spaceId'],
        error: 'Name one space, task or shared task',
    });
