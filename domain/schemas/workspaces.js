import { z } from 'zod';
import { LEVELS } from '../access.js';
import { LIMITS } from '../limits.js';
import { code, email, id, level, name, text } from './fields.js';

function isTimeZone(timeZone) {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

const timeZone = text(100).refine(isTimeZone, 'Choose a time zone like Asia/Seoul');

export const newWorkspaceSchema = z.object({
    id: id.optional(),
    name: name('Enter a name for the workspace'),
    timeZone: timeZone.default('UTC'),
});

export const inviteCodeSchema = z.object({ code });

export const newInviteSchema = z.object({
    id: id.optional(),
    email: email.nullish(),
    level: level.default(LEVELS.newcomer),
    maxUses: z.int().min(1).max(LIMITS.inviteUses, 'An invite admits at most 10,000 people').optional(),
    validDays: z.int().min(1).max(90).default(7),
});

export const memberEditSchema = z.object({ level: level.optional(), active: z.boolean().optional() });
