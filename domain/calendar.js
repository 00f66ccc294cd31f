import { can } from './access.js';
import { addDays, dateIn } from './dates.js';

export const VISIBILITIES = ['workspace', 'group', 'project'];

export const EVENT_LIMITS = { days: 366, attendees: 500 };

const QUARTER_HOUR_MS = 900_000;
const FURTHEST_ZONE_QUARTERS = 15 * 4;

/** Whoever made an event may always change it. */
export const mayChangeEvent = (viewer, right, event) => event.createdBy === viewer.id || can(viewer, right, 'event');

/** The instant at which a calendar date begins in a time zone, even one whose clocks skip midnight. */
export function startOfDayIn(timeZone, date) {
    const at = (quarters) => Date.parse(date) + quarters * QUARTER_HOUR_MS;
    let [before, within] = [-FURTHEST_ZONE_QUARTERS, FURTHEST_ZONE_QUARTERS];
    while (within - before > 1) {
        const middle = Math.floor((before + within) / 2);
        if (dateIn(timeZone, at(middle)) < date) before = middle;
        else within = middle;
    }
    return new Date(at(within)).toISOString();
}

/** The instants between which the dates `from` and `to`, both included, lie. */
export const instantsOf = (timeZone, from, to) => [
    startOfDayIn(timeZone, from),
    startOfDayIn(timeZone, addDays(to, 1)),
];
