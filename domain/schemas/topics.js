import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { mergingFields } from './edits.js';
import { attachmentIds, date, id, ids, name, paging, position, text } from './fields.js';
import { statusChoiceFields } from './status.js';

export const MOST_RECEIPTS_AT_ONCE = 1000;

const title = name('Enter a title');
const topicBody = text(LIMITS.bodyLength);
const commentBody = text(LIMITS.messageLength, 'Write a comment');
const containerType = z.enum(['project', 'extranet']);
const requesterId = id.optional().describe('Who asked for it: its author, or a guest of its space');
const switchedOn = z.stringbool().optional();

export const newTopicSchema = z.object({
    id: id.optional(),
    containerType,
    containerId: z.guid('Choose where it belongs').toLowerCase(),
    title,
    body: topicBody.default(''),
    attachmentIds: attachmentIds.default([]),
    requesterId,
    ownerId: id.nullish(),
    dueDate: date.nullish(),
    fromMessageId: id.optional().describe("Leaves a card in that message's thread, and may attach its files"),
    ...statusChoiceFields,
});

export const topicEditSchema = z.object({
    title: title.optional(),
    body: topicBody.optional(),
    requesterId,
    ownerId: id.nullish(),
    dueDate: date.nullish(),
    isPinned: z.boolean().optional(),
    ...mergingFields,
});

export const topicFilterSchema = paging.extend({
    containerType: containerType.optional(),
    containerId: id.optional().describe('Left out: every project and space that I am in'),
    statusId: id.optional(),
    ownerId: z.union([id, z.literal('none')]).optional(),
    unread: switchedOn,
    overdue: switchedOn,
});

export const topicCountsSchema = z.object({ containerType, containerId: id });

export const followingSchema = z.object({ isFollowing: z.boolean() });

/** How a comment with neither words nor files is refused. */
export const EMPTY_COMMENT = { path: ['body'], error: 'Write a comment' };

export const newCommentSchema = z
    .object({
        id: id.optional(),
        body: commentBody.default(''),
        attachmentIds: attachmentIds.default([]),
        internal: z.boolean().default(false).describe("In a space: for the space's staff only"),
    })
    .refine((comment) => comment.body || comment.attachmentIds.length > 0, EMPTY_COMMENT);

export const commentEditSchema = z.object({ body: commentBody });

export const commentPageSchema = paging.extend({ order: z.enum(['oldest', 'newest']).default('oldest') });

export const receiptsSchema = z.object({
    hasReadTopic: z.boolean().default(false),
    commentIds: ids(MOST_RECEIPTS_AT_ONCE).default([]),
    seenVersion: position.optional(),
});
