import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, memberIds, name, paging, text } from './fields.js';
import { containerSetFields } from './status.js';

const projectName = name('Enter a name for the project');
const description = text(LIMITS.messageLength);

export const newProjectSchema = z.object({
    id: id.optional(),
    name: projectName,
    description: description.default(''),
    memberIds: memberIds.default([]),
    statusSetId: id.optional(),
});

export const projectListSchema = paging.extend({ archived: z.enum(['true', 'false']).optional() });

/** Members change by difference, so two editors never undo each other. */
export const projectEditSchema = z.object({
    name: projectName.optional(),
    description: description.optional(),
    addMemberIds: memberIds.default([]),
    removeMemberIds: memberIds.default([]),
    archived: z.boolean().optional(),
    ...containerSetFields,
});
