import { can } from './access.js';

/** What a topic or task holds of its status. They are ids and times only, so guests may have them all. */
export const STATUS_FIELDS = [
    'statusSetId',
    'statusId',
    'statusVersion',
    'statusChangeId',
    'statusAt',
    'statusPressedAt',
];

/** The app offers an undo for `offered`. The server allows longer, for a slow connection. */
export const UNDO_MS = { offered: 6_000, accepted: 30_000 };

export const STATUS_COLORS = {
    grey: '#64748B',
    blue: '#3B82F6',
    teal: '#06B6D4',
    green: '#10B981',
    lime: '#84CC16',
    amber: '#F59E0B',
    orange: '#F97316',
    red: '#EF4444',
    pink: '#EC4899',
};

/** A button without rules. `nextIds` is null when any button may follow. */
export const NO_RULES = {
    who: 'involved',
    minLevel: null,
    nextIds: null,
    needsNote: false,
    needsPhoto: false,
    turn: null,
    stuckAfterHours: null,
};

export const PRESSERS = ['involved', 'team', 'owner', 'requester', 'level', 'guests'];

export const TURNS = ['owner', 'requester'];

const HOUR_MS = 3_600_000;

/** Where the API has the records of a type that has a status: 'sharedTask' is under /shared-tasks. */
export const pathOfType = (type) => `/${type.replace(/[A-Z]/g, '-$&').toLowerCase()}s`;

// A task's assignees stand in for a topic's owner, and its creator for the requester.
const ownersOf = (item) => item.assigneeIds ?? (item.ownerId ? [item.ownerId] : []);

const requesterOf = (item) => item.requesterId ?? item.createdBy;

/** The notifications about an item's presses. */
export const statusGroup = (itemId) => `status:${itemId}`;

export const findButton = (set, buttonId) => set?.buttons.find((button) => button.id === buttonId);

/** Pressing a button with rules is a decision, which is never applied to a status that the presser has not seen. */
export const hasRules = (button) => Object.entries(NO_RULES).some(([rule, none]) => button[rule] !== none);

export const wordingFor = (viewer, button) => (viewer.isGuest && button.guestLabel) || button.label;

export const isPhoto = (attachment) => /^image\/(?!svg)/.test(attachment.mime);

const mayFollow = (from, to) => to.id !== from.id && (!from.nextIds || from.nextIds.includes(to.id));

export const followersOf = (set, from) => set.buttons.filter((to) => mayFollow(from, to));

function isOpenTo(viewer, type, item, button) {
    const isOwner = ownersOf(item).includes(viewer.id);
    const isRequester = requesterOf(item) === viewer.id;
    const isAuthor = item.authorId === viewer.id;
    return {
        involved: isOwner || isRequester || isAuthor || can(viewer, 'edit', type === 'topic' ? 'topic' : 'task'),
        team: isOwner || !viewer.isGuest,
        owner: isOwner,
        requester: isRequester,
        level: !viewer.isGuest && viewer.level >= button.minLevel,
        guests: viewer.isGuest,
    }[button.who];
}

function whoMay(viewer, type, { who, minLevel }) {
    const owner = type === 'topic' ? 'the owner' : 'an assignee';
    return {
        involved: `the author, ${owner} or someone with the right to edit`,
        team: `staff or ${owner}`,
        owner,
        requester: 'the requester',
        level: viewer.isGuest ? 'staff' : `level ${minLevel} and above`,
        guests: 'guests',
    }[who];
}

/**
 * Decides a press, for the app and the server. Returns null if it may happen, and otherwise
 * `{ rule, message }`. The rules that the presser can still meet, `note` and `photo`, come last.
 */
export function refusePress({ viewer, type, item, set }, { statusId, note, attachments = [] }) {
    const [from, to] = [findButton(set, item.statusId), findButton(set, statusId)];
    if (!from || !to) return { rule: 'set', message: 'Choose one of the buttons that this has' };
    const label = `“${wordingFor(viewer, to)}”`;
    if (to === from) return { rule: 'same', message: `This is already ${label}` };
    if (!mayFollow(from, to)) {
        return { rule: 'next', message: `${label} cannot follow “${wordingFor(viewer, from)}”` };
    }
    if (!isOpenTo(viewer, type, item, to)) {
        return { rule: 'who', message: `Only ${whoMay(viewer, type, to)} may press ${label}` };
    }
    if (to.needsNote && !note?.trim()) return { rule: 'note', message: `${label} needs a note` };
    if (to.needsPhoto && !attachments.some(isPhoto)) return { rule: 'photo', message: `${label} needs a photo` };
    return null;
}

/** Why a button is closed to this viewer whatever they add to the press, or null. */
export function refuseChoice(context, statusId) {
    const refusal = refusePress(context, { statusId });
    return refusal && !['note', 'photo'].includes(refusal.rule) ? refusal : null;
}

export const nextSteps = (context) => context.set.buttons.filter((button) => !refuseChoice(context, button.id));

/**
 * The usual way on: the nearest later button that asks for no explanation, unless it is the only choice.
 * Several such ways to finish are a decision, in which none is favoured.
 */
export function likeliestStep(choices, current) {
    const easy = choices.filter(
        ({ order, needsNote }) => order > current.order && (!needsNote || choices.length === 1),
    );
    return easy.length > 1 && easy.every(({ isDone }) => isDone) ? undefined : easy[0];
}

/** Says who may press the buttons that could follow but are closed to this viewer: a sentence for each kind of person. */
export function whoElseMayPress(context) {
    const { viewer, type, set } = context;
    const labelsOf = new Map();
    for (const button of set.buttons.filter(({ id }) => refuseChoice(context, id)?.rule === 'who')) {
        const who = whoMay(viewer, type, button);
        labelsOf.set(who, [...(labelsOf.get(who) ?? []), `“${wordingFor(viewer, button)}”`]);
    }
    return [...labelsOf].map(([who, labels]) => `Only ${who} may press ${labels.join(' or ')}.`).join(' ');
}

/** The ids of those whom an item waits on. */
export function whoseTurn(item, button) {
    if (button?.turn === 'owner') return ownersOf(item);
    return button?.turn === 'requester' ? [requesterOf(item)].filter(Boolean) : [];
}

/** Whatever entered this button before the returned instant is stuck. */
export const stuckBefore = (button, now) =>
    button?.stuckAfterHours ? new Date(now - button.stuckAfterHours * HOUR_MS).toISOString() : null;

export function isStuck(item, button, now) {
    const limit = stuckBefore(button, now);
    return Boolean(limit) && item.statusAt < limit;
}

/** An author may swap or edit a topic's buttons, but not to get out of rules that someone else wrote. */
export function mayChangeButtons(viewer, topic, set) {
    if (viewer.isGuest) return false;
    const isBound = set?.buttons.some(hasRules) && !(set.topicId && set.writerId === viewer.id);
    return can(viewer, 'edit', 'topic') || (topic.authorId === viewer.id && !isBound);
}

/** What the editor points out, as `{ kind, button? }`. None of it stops a set from being saved. */
export function setWarnings({ buttons, startId }) {
    const followers = (button) => followersOf({ buttons }, button);
    const reached = new Set(buttons.filter((button) => button.id === startId));
    for (const button of reached) for (const follower of followers(button)) reached.add(follower);
    return [
        ...buttons.filter((button) => !reached.has(button)).map((button) => ({ kind: 'unreachable', button })),
        ...buttons
            .filter((button) => !button.isDone && followers(button).length === 0)
            .map((button) => ({ kind: 'deadEnd', button })),
        ...(buttons.some((button) => button.isDone) ? [] : [{ kind: 'neverDone' }]),
    ];
}
