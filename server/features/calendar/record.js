import { LRUCache } from 'lru-cache';
import { can } from '@tcb/domain/access';
import { pick, rowsById } from '../../platform/database/rows.js';
import { removeEvents } from './commands.js';

const FIELDS = [
    'id',
    'title',
    'start',
    'end',
    'allDay',
    'visibility',
    'scopeId',
    'attendeeIds',
    'meetingUrl',
    'createdBy',
    'createdAt',
    'editedAt',
    'version',
];

const DAY = { weekday: 'short', day: 'numeric', month: 'short' };
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { ...DAY, timeZone: 'UTC' });

// Making a format costs far more than using one.
const timeFormats = new LRUCache({
    max: 100,
    memoMethod: (timeZone) =>
        new Intl.DateTimeFormat('en-GB', {
            ...DAY,
            timeZone,
            hour: '2-digit',
            minute: '2-digit',
            timeZoneName: 'short',
        }),
});

/** The server does not know the reader's own zone, so a time names the workspace's. */
const whenText = ({ allDay, start, end }, timeZone) =>
    (allDay ? DATE_FORMAT : timeFormats.memo(timeZone)).formatRange(new Date(start), new Date(end));

const removeEventsOf = (tx, { id }) => removeEvents(tx, { scopeId: id });

export const eventType = {
    name: 'event',
    load: (db, ids) => rowsById(db, 'events', ids),
    canView: (viewer) => can(viewer, 'view', 'event'),
    present: (row) => pick(row, FIELDS),
    describe: (row, viewer) => ({ title: row.title, text: whenText(row, viewer.timeZone), link: `/events/${row.id}` }),
    containerDeleted: removeEventsOf,
    groupDeleted: removeEventsOf,
};
