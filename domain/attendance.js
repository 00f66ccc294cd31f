import { distanceM } from './geography.js';

export const ATTENDANCE = {
    radiusM: { min: 50, usual: 100, max: 1000 },
    worstAccuracyM: 100,
    pingEveryMs: 10 * 60_000,
    pingDays: 30,
    /** How many members one list request may name. */
    membersAtOnce: 30,
};

/** A record as it stands on `today`: one still open after its midnight is done, with no check-out and a flag. */
export const asOfDate = (record, today) =>
    record.state === 'in' && record.date < today ? { ...record, state: 'done', missedCheckOut: true } : record;

/** A member's latest record, if it is today's. A change of time zone can leave its date ahead. */
export const currentRecord = (latest, today) => (latest && latest.date >= today ? latest : null);

/** Gives the `place` that a position checks in at, or the `refusal`. `places` are the member's own. */
export function judgeCheckIn(position, places) {
    if (places.length === 0) {
        const message = 'No check-in place is assigned to you. Ask a manager to add you to one.';
        return { refusal: { code: 'no_place', message } };
    }
    const nearestFirst = places
        .map((place) => ({ place, distance: distanceM(position, place) }))
        .sort((a, b) => a.distance - b.distance);
    const within = nearestFirst.find(({ place, distance }) => distance <= place.radiusM);
    const isAccurate = position.accuracyM <= ATTENDANCE.worstAccuracyM;
    if (within && isAccurate) return { place: within.place };

    const { place, distance } = within ?? nearestFirst[0];
    // Rounding must not make someone just outside a place seem to be inside it.
    const metres = Math.max(Math.round(distance), within ? 0 : place.radiusM + 1);
    const lines = [`Not at a check-in place (${metres} m away)`];
    if (!isAccurate) {
        const [found, needed] = [Math.ceil(position.accuracyM), ATTENDANCE.worstAccuracyM];
        lines.push(`Your location's accuracy is ${found} m, and check-in needs ${needed} m or better.`);
    }
    return { refusal: { code: 'not_at_place', message: lines.join('\n') } };
}
