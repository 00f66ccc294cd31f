import { belongsTo, createTable, key, optional, required, version } from './tables.js';

export async function createCalendar(db) {
    await createTable(
        db,
        'events',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            audience: required('text'),
            title: required('text'),
            // Calendar dates if `allDay`, and otherwise instants.
            start: required('text'),
            end: required('text'),
            allDay: required('boolean'),
            // The few that are, may have begun long before the days that a list asks for.
            isLong: required('boolean'),
            visibility: required('text'),
            scopeId: optional('text'),
            attendeeIds: required('json'),
            meetingUrl: optional('text'),
            createdBy: belongsTo('members'),
            createdAt: required('text'),
            editedAt: optional('text'),
            version,
        },
        {
            indexes: [
                ['workspaceId', 'start', 'id', 'end', 'audience', 'allDay'],
                ['workspaceId', 'isLong', 'end'],
                ['scopeId'],
            ],
        },
    );
}
