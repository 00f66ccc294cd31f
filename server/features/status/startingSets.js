import { randomUUID } from 'node:crypto';
import { LEVELS } from '@tcb/domain/access';
import { buttonSchema } from '@tcb/domain/schemas/status';
import { STATUS_COLORS } from '@tcb/domain/status';
import { insertSet } from './setRows.js';

const { grey, blue, teal, green, amber, orange, red, pink } = STATUS_COLORS;

const byManagers = { who: 'level', minLevel: LEVELS.manager };
const WORKING = ['Ask customer', 'Ready to sign off', 'Closed'];

// Buttons by label, in order. The first one starts.
const STARTING_SETS = [
    {
        name: 'Work',
        defaultFor: 'project',
        buttons: { 'To do': { color: grey }, Doing: { color: blue }, Done: { color: green, isDone: true } },
    },
    {
        name: 'Service request',
        defaultFor: 'extranet',
        buttons: {
            Received: {
                color: amber,
                who: 'team',
                turn: 'owner',
                stuckAfterHours: 24,
                next: ['In progress', 'Ask customer', 'Closed'],
            },
            'In progress': { color: blue, who: 'team', turn: 'owner', stuckAfterHours: 168, next: WORKING },
            'Ask customer': {
                color: pink,
                guestLabel: 'Waiting for your answer',
                who: 'team',
                needsNote: true,
                turn: 'requester',
                stuckAfterHours: 72,
                next: ['In progress', 'Back with us', 'Closed'],
            },
            'Ready to sign off': {
                color: teal,
                guestLabel: 'Ready for your sign-off',
                who: 'team',
                turn: 'requester',
                stuckAfterHours: 168,
                next: ['Back with us', 'Signed off', 'Closed'],
            },
            'Back with us': {
                color: orange,
                guestLabel: 'Back to the team',
                needsNote: true,
                turn: 'owner',
                stuckAfterHours: 24,
                next: ['In progress', ...WORKING],
            },
            'Signed off': { color: green, isDone: true, who: 'requester', next: ['Back with us'] },
            Closed: { color: grey, isDone: true, who: 'team', needsNote: true, next: ['Back with us'] },
        },
    },
    {
        name: 'Approval',
        buttons: {
            'In review': {
                color: amber,
                who: 'requester',
                turn: 'owner',
                stuckAfterHours: 72,
                next: ['Needs changes', 'Approved', 'Rejected'],
            },
            'Needs changes': { color: orange, ...byManagers, needsNote: true, turn: 'requester', next: ['In review'] },
            Approved: { color: green, isDone: true, ...byManagers, next: [] },
            Rejected: { color: red, isDone: true, ...byManagers, needsNote: true, next: [] },
        },
    },
    {
        name: 'Issue',
        buttons: {
            Open: { color: red, turn: 'owner', stuckAfterHours: 72 },
            Investigating: { color: blue, turn: 'owner', stuckAfterHours: 168 },
            Fixed: { color: teal, needsNote: true, turn: 'requester' },
            Closed: { color: green, isDone: true },
        },
    },
];

function buttonsOf(byLabel) {
    const ids = Object.fromEntries(Object.keys(byLabel).map((label) => [label, randomUUID()]));
    return Object.entries(byLabel).map(([label, { next, ...button }]) =>
        buttonSchema.parse({ ...button, id: ids[label], label, nextIds: next?.map((each) => ids[each]) }),
    );
}

export async function addStartingSets(tx) {
    for (const [index, { name, defaultFor, buttons }] of STARTING_SETS.entries()) {
        // Sets are listed by age, so each is a moment younger than the one before.
        const createdAt = new Date(Date.parse(tx.now) - STARTING_SETS.length + index).toISOString();
        const set = await insertSet(tx, { name, buttons: buttonsOf(buttons), createdAt });
        if (!defaultFor) continue;
        await tx.db
            .insertInto('statusDefaults')
            .values({ workspaceId: tx.workspaceId, containerType: defaultFor, statusSetId: set.id })
            .execute();
    }
}
