import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { datesAreInOrder } from '../tasks.js';
import { mergingFields } from './edits.js';
import { attachmentIds, date, id, ids, name, paging, text } from './fields.js';

const MOST_ASSIGNEES = 200;

export const DATES_OUT_OF_ORDER = 'End date must be on or after start';

const title = name('Enter a title for the task');
const notes = text(LIMITS.bodyLength);
const assigneeIds = ids(MOST_ASSIGNEES);

// A year typed as "27" reaches us as 0027.
const taskDate = date.refine((value) => value >= '1900', 'Enter the year in full, like 2027').nullable();

const inOrder = [
    datesAreInOrder,
    {
        path: ['endDate'],
        error: DATES_OUT_OF_ORDER,
        when: ({ issues }) => !issues.some(({ path = [] }) => path.length === 0 || /Date$/.test(path[0])),
    },
];

const taskFields = {
    title,
    notes: notes.default(''),
    startDate: taskDate.default(null),
    endDate: taskDate.default(null),
    assigneeIds: assigneeIds.default([]),
    statusId: id.optional(),
};

/** What the editor holds. */
export const taskFormSchema = z.object(taskFields).refine(...inOrder);

export const newTaskSchema = z
    .object({
        id: id.optional(),
        projectId: id.optional(),
        spaceId: id.optional(),
        ...taskFields,
        attachmentIds: attachmentIds.default([]),
    })
    .refine(...inOrder)
    .refine((task) => Boolean(task.projectId) !== Boolean(task.spaceId), {
        path: ['projectId'],
        error: 'Name either a project or a space',
    });

export const taskEditSchema = z
    .object({
        title: title.optional(),
        notes: notes.optional(),
        startDate: taskDate.optional(),
        endDate: taskDate.optional(),
        assigneeIds: assigneeIds.optional(),
        statusId: id.optional(),
        ...mergingFields,
    })
    .refine(...inOrder)
    .refine((edit) => !(edit.merge && edit.statusId), {
        path: ['statusId'],
        error: 'A status cannot be merged. Press it on its own.',
    });

export const taskListSchema = paging.extend({
    projectId: id.optional(),
    spaceId: id.optional(),
    assigneeId: id.optional(),
    dueFrom: date.optional().describe('The last day of the task is on or after this'),
    dueTo: date.optional().describe('The last day of the task is on or before this'),
    current: z.enum(['true']).optional().describe('Leave out tasks that were finished long ago'),
});
