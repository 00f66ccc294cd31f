export const DAY_MS = 86_400_000;

// A calendar date is `YYYY-MM-DD`, the same in every zone, so its arithmetic is done in UTC.

// Making a format costs far more than using one.
const formats = new Map();

function formatIn(timeZone) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' };
    try {
        return new Intl.DateTimeFormat('en-US', { ...parts, timeZone });
    } catch {
        // An older phone knows no zone that was named since, such as Europe/Kyiv. Its own is the best guess.
        return new Intl.DateTimeFormat('en-US', parts);
    }
}

/** The calendar date that an instant falls on in a time zone. */
export function dateIn(timeZone, instant = Date.now()) {
    if (!formats.has(timeZone)) formats.set(timeZone, formatIn(timeZone));
    const [month, day, year] = formats.get(timeZone).format(new Date(instant)).match(/\d+/g);
    return `${year}-${month}-${day}`;
}

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
