import { z } from 'zod';
import { ATTENDANCE } from '../attendance.js';
import { readCoordinate, readMetres } from '../geography.js';
import { LIMITS } from '../limits.js';
import { date, id, ids, memberIds, name, paging } from './fields.js';

/** A number, or text for `read` to make one of. */
const readBy = (read, whenMissing) =>
    z.union([z.number(), z.string().max(LIMITS.nameLength, whenMissing)], whenMissing).transform((input, context) => {
        const typed = typeof input === 'number' ? input.toFixed(12) : input;
        const { value, error } = typed.trim() ? read(typed) : { error: whenMissing };
        if (error) context.issues.push({ code: 'custom', message: error, input });
        return value;
    });

const lat = readBy((typed) => readCoordinate(typed, 'lat'), 'Enter a latitude');
const lng = readBy((typed) => readCoordinate(typed, 'lng'), 'Enter a longitude');

const { min, max } = ATTENDANCE.radiusM;
const RADIUS_RANGE = `Enter a radius from ${min} to ${max.toLocaleString('en')} m`;
const radiusM = readBy(readMetres, RADIUS_RANGE).pipe(z.number().min(min, RADIUS_RANGE).max(max, RADIUS_RANGE));

const place = z.object({ name: name('Enter a name for the place'), lat, lng, radiusM });

export const newPlaceSchema = place.extend({ id: id.optional(), assignedMemberIds: memberIds.default([]) });

/** Members change by difference, so two editors never undo each other. */
export const placeEditSchema = place
    .partial()
    .extend({ addMemberIds: memberIds.default([]), removeMemberIds: memberIds.default([]) });

export const positionSchema = z.object({
    lat,
    lng,
    accuracyM: z.number('Give the accuracy in metres').min(0, 'An accuracy cannot be negative'),
});

export const sharingSchema = z.object({ sharesLocation: z.boolean() });

export const recordsPageSchema = paging.extend({
    date: date.optional(),
    memberId: id.optional(),
    memberIds: z
        .string()
        .transform((list) => list.split(','))
        .pipe(ids(ATTENDANCE.membersAtOnce))
        .optional()
        .describe('Only these members, with commas between them'),
    flagged: z.stringbool().default(false),
});
