import { datesAreInOrder } from './tasks.js';

export const EDITABLE_FIELDS = ['title', 'notes', 'startDate', 'endDate', 'assigneeIds'];

const OTHER_DATE = { startDate: 'endDate', endDate: 'startDate' };

// A task keeps `edits`: for each field, the `version` that last changed it, `by` whom and `at` what time.
// An `edit` is `{ changes, baseVersion, at, by }`.

const comparable = (value) => String(Array.isArray(value) ? [...value].sort() : value);
const differs = (task, field, value) => comparable(task[field]) !== comparable(value);

// The member breaks a tie, so that the outcome never depends on which edit arrives first.
const isLater = (edit, rival) => edit.at > rival.at || (edit.at === rival.at && edit.by >= rival.by);

/**
 * Lays an edit over a task that may have moved on. Changes to different fields are all kept, and the later
 * change to the same field wins. Returns the `changes` to store, and the `losses`: `{ field, value, loserId, winnerId }`.
 */
export function mergeEdit(task, edit) {
    const changes = {};
    const losses = [];
    const rivalFor = (field) => (task.edits[field]?.version > edit.baseVersion ? task.edits[field] : null);

    function overwrite(field, value, rival) {
        changes[field] = value;
        if (rival && differs(task, field, value)) {
            losses.push({ field, value: task[field], loserId: rival.by, winnerId: edit.by });
        }
    }
    function giveWay(field, rival) {
        delete changes[field];
        const value = edit.changes[field];
        if (differs(task, field, value)) losses.push({ field, value, loserId: edit.by, winnerId: rival.by });
    }

    for (const [field, value] of Object.entries(edit.changes)) {
        const rival = rivalFor(field);
        if (rival && !isLater(edit, rival)) giveWay(field, rival);
        else overwrite(field, value, rival);
    }

    // One side's start and the other's end may not fit together. Then the later side keeps its whole range.
    const mine = Object.keys(OTHER_DATE).find((field) => field in changes && !(OTHER_DATE[field] in changes));
    const rival = mine && !datesAreInOrder({ ...task, ...changes }) && rivalFor(OTHER_DATE[mine]);
    if (rival && isLater(edit, rival)) {
        const fits = datesAreInOrder({ [mine]: changes[mine], [OTHER_DATE[mine]]: rival.was });
        overwrite(OTHER_DATE[mine], fits ? rival.was : changes[mine], rival);
    } else if (rival) {
        const overwritten = losses.findIndex(({ field }) => field === mine);
        if (overwritten >= 0) losses.splice(overwritten, 1);
        giveWay(mine, rival);
    }
    return { changes, losses: losses.filter(({ loserId, winnerId }) => loserId !== winnerId) };
}

/** The task's `edits` once `changes` are stored. A date also remembers what it `was`. */
export function editsAfter(task, changes, { at, by }) {
    const stampFor = (field) => ({
        version: task.version + 1,
        at,
        by,
        ...(field in OTHER_DATE && { was: task[field] }),
    });
    return { ...task.edits, ...Object.fromEntries(Object.keys(changes).map((field) => [field, stampFor(field)])) };
}
