import { datesAreInOrder } from './tasks.js';

/** The fields that two people can edit at once, by record type. */
export const MERGED_FIELDS = {
    task: ['title', 'notes', 'startDate', 'endDate', 'assigneeIds'],
    topic: ['title', 'body', 'ownerId', 'requesterId', 'dueDate'],
};

const OTHER_DATE = { startDate: 'endDate', endDate: 'startDate' };

// A task or a topic keeps `edits`: for each field, the `version` that last changed it, `by` whom and `at` what time.
// An `edit` is `{ changes, baseVersion, at, by }`.

const comparable = (value) => JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
const differs = (item, field, value) => comparable(item[field]) !== comparable(value);

// The member breaks a tie, so that the outcome never depends on which edit arrives first.
const isLater = (edit, rival) => edit.at > rival.at || (edit.at === rival.at && edit.by >= rival.by);

/**
 * Lays an edit over an item that may have moved on. Changes to different fields are all kept, and the later
 * change to the same field wins. Returns the `changes` to store, and the `losses`: `{ field, value, loserId, winnerId }`.
 */
export function mergeEdit(item, edit) {
    const changes = {};
    const losses = [];
    const rivalFor = (field) => (item.edits[field]?.version > edit.baseVersion ? item.edits[field] : null);

    function overwrite(field, value, rival) {
        changes[field] = value;
        if (rival && differs(item, field, value)) {
            losses.push({ field, value: item[field], loserId: rival.by, winnerId: edit.by });
        }
    }
    function giveWay(field, rival) {
        delete changes[field];
        const value = edit.changes[field];
        if (differs(item, field, value)) losses.push({ field, value, loserId: edit.by, winnerId: rival.by });
    }

    for (const [field, value] of Object.entries(edit.changes)) {
        const rival = rivalFor(field);
        if (rival && !isLater(edit, rival)) giveWay(field, rival);
        else overwrite(field, value, rival);
    }

    // On a task, one side's start and the other's end may not fit together. Then the later side keeps its whole range.
    const mine = Object.keys(OTHER_DATE).find((field) => field in changes && !(OTHER_DATE[field] in changes));
    const rival = mine && !datesAreInOrder({ ...item, ...changes }) && rivalFor(OTHER_DATE[mine]);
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

/** The item's `edits` once `changes` are stored. A date also remembers what it `was`. */
export function editsAfter(item, changes, { at, by }) {
    const stampFor = (field) => ({
        version: item.version + 1,
        at,
        by,
        ...(field in OTHER_DATE && { was: item[field] }),
    });
    return { ...item.edits, ...Object.fromEntries(Object.keys(changes).map((field) => [field, stampFor(field)])) };
}
