import { z } from 'zod';
import { id, memberIds, name, position } from './fields.js';

export const newGroupSchema = z.object({ id: id.optional(), name: name(), memberIds: memberIds.default([]) });

export const groupEditSchema = z.object({
    name: name().optional(),
    order: position.optional(),
    addMemberIds: memberIds.default([]),
    removeMemberIds: memberIds.default([]),
});
