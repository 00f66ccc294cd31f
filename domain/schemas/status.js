import { z } from 'zod';
import { LIMITS } from '../limits.js';

import { PRESSERS, TURNS } from '../status.js';
import { attachmentIds, id, ids, instant, level, name, paging, position, text } from './fields.js';

export const MOST_BUTTONS = 30;
export const MOST_MOVED_AT_ONCE = 100;

// The board's figures read this many rows a column at most, however many topics there are.
export const MOST_STUCK_COUNTED = 100;
export const STAYS_IN_A_MEDIAN = 200;

const color = text(20, 'Choose a colour')
    .regex(/^#?([0-9a-f]{3}){1,2}$/i, 'Enter a colour like #3B82F6')
    .overwrite((value) => {
        const digits = value.replace('#', '').toUpperCase();
        return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
    });

const STUCK_RANGE = 'Choose from 1 hour to a year';

export const buttonSchema = z
    .object({
        id: id.optional(),
        label: name('Enter a label for the button'),
        color,
        isDone: z.boolean().default(false),
        who: z.enum(PRESSERS).default('involved').describe('Who may press it'),
        minLevel: level.nullable().default(null),
        nextIds: ids(MOST_BUTTONS).nullable().default(null).describe('The buttons that may follow; null for any'),
        needsNote: z.boolean().default(false),
        needsPhoto: z.boolean().default(false),
        turn: z.enum(TURNS).nullable().default(null),
        stuckAfterHours: z.int(STUCK_RANGE).min(1, STUCK_RANGE).max(8760, STUCK_RANGE).nullable().default(null),
        guestLabel: text(LIMITS.nameLength)
            .overwrite((value) => value.replace(/\s+/g, ' '))
            .nullable()
            .default(null),
    })
    .refine((button) => button.who !== 'level' || button.minLevel, { path: ['minLevel'], error: 'Choose a level' });

export const SAME_LABEL = 'Give each button its own label';

export const isSameLabel = (a, b) => a.toLowerCase() === b.toLowerCase();

const allDiffer = (values) => new Set(values).size === values.length;

const buttons = z
    .array(buttonSchema, 'Add a button')
    .min(1, 'Add a button')
    .max(MOST_BUTTONS, `A set holds at most ${MOST_BUTTONS} buttons`)
    .refine((list) => allDiffer(list.map((button) => button.label.toLowerCase())), SAME_LABEL)
    .refine((list) => allDiffer(list.map((button) => button.id).filter(Boolean)), 'Give each button its own id')
    .refine(
        (list) => list.every(({ nextIds }) => (nextIds ?? []).every((next) => list.some((each) => each.id === next))),
        'Only buttons of this set can follow each other',
    );

const setName = name('Enter a name for the set');

const reassign = z.record(id, id).optional().describe('For each button that goes, the one that its items move to');

/** Without `startId`, the first button starts. */
export const newSetSchema = z.object({ id: id.optional(), name: setName, buttons, startId: id.optional() });

export const ownButtonsSchema = z.object({ buttons, startId: id.optional() });

export const setEditSchema = z.object({
    name: setName.optional(),
    buttons: buttons.optional().describe('All of them, in order. One without an `id` is new.'),
    startId: id.optional(),
    baseVersion: position.optional(),
    reassign,
});

export const setRemovalSchema = z.object({ replacementId: id.optional(), reassign });

export const keptSetSchema = z.object({ name: setName });

/** For a new topic. */
export const statusChoiceFields = {
    statusSetId: id.nullish().describe("Left out, the container's set; null, no status"),
    statusId: id.nullish(),
    buttons: buttons.nullish().describe('Buttons for this topic alone. The first one starts.'),
};

export const setChoiceSchema = z
    .object({ statusSetId: id.nullish(), buttons: buttons.nullish(), startId: id.optional() })
    .refine((choice) => choice.buttons || choice.statusSetId !== undefined, {
        path: ['statusSetId'],
        error: 'Choose a set, or null for none',
    });

/** For a project or a space. */
export const containerSetFields = { statusSetId: id.optional(), reassign };

export const note = text(LIMITS.messageLength);

const seen = { fromStatusId: id, statusVersion: position.optional(), pressId: id.optional() };

export const pressSchema = z.object({
    statusId: id,
    ...seen,
    note: note.default(''),
    attachmentIds: attachmentIds.default([]),
    pressedAt: instant.optional().describe('When a queued press was made'),
    overrules: z.boolean().optional().describe('It replaces an earlier press that it had not seen'),
});

export const undoSchema = z.object({ pressId: id.optional(), undoId: id.optional() });

export const boardMoveSchema = z.object({
    statusId: id,
    note: note.default(''),
    topics: z
        .array(z.object({ id, ...seen }))
        .min(1, 'Choose a topic')
        .max(MOST_MOVED_AT_ONCE, `Move at most ${MOST_MOVED_AT_ONCE} topics at once`),
});

/** One project or space, or with neither field, all that the caller can see. */
export const boardScopeSchema = z.object({
    containerType: z.enum(['project', 'extranet']).default('project'),
    containerId: id.optional(),
});

export const boardColumnSchema = boardScopeSchema.extend({
    ...paging.shape,
    stuck: z.stringbool().default(false).describe('Only those that are stuck, the longest first'),
});

export const ownColumnSchema = boardColumnSchema.extend({ done: z.stringbool().default(false) });

/** Stands for a set's id on the board of the topics that have buttons of their own. */
export const OWN_BUTTONS = 'own';
