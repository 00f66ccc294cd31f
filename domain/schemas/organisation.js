import { z } from 'zod';
import { RESOURCES, RIGHTS } from '../access.js';
import { id, level, name } from './fields.js';
import { newWorkspaceSchema } from './workspaces.js';

export const workspaceEditSchema = z.object({
    name: newWorkspaceSchema.shape.name.optional(),
    timeZone: newWorkspaceSchema.shape.timeZone.unwrap().optional(),
});

/** Only the cells that change, as `{ task: { edit: 5 } }`. */
export const permissionsEditSchema = z.partialRecord(z.enum(RESOURCES), z.partialRecord(z.enum(RIGHTS), level));

export const newRankSchema = z.object({ id: id.optional(), name: name() });

export const newDepartmentSchema = newRankSchema.extend({ parentId: id.nullish() });

export const rankEditSchema = z.object({ name: name().optional() });

export const departmentEditSchema = rankEditSchema.extend({ parentId: id.nullish() });

export const unitMoveSchema = z.object({ direction: z.enum(['up', 'down']) });

export const placementSchema = z.object({ departmentId: id.nullish(), rankId: id.nullish() });
