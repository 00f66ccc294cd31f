import { eventEditSchema, eventPageSchema, newEventSchema } from '@tcb/domain/schemas/calendar';
import { createEvent, deleteEvent, editEvent } from './commands.js';
import { listEvents } from './listing.js';
import { eventType } from './record.js';

export const calendar = {
    recordTypes: [eventType],
    routes: [
        {
            method: 'GET',
            path: '/events',
            summary: 'List the events that touch the days `from` to `to`, by their start',
            access: 'staff',
            query: eventPageSchema,
            read: listEvents,
        },
        {
            method: 'POST',
            path: '/events',
            summary: 'Create an event and notify its attendees',
            access: 'staff',
            body: newEventSchema,
            creates: 'event',
            write: createEvent,
        },
        {
            method: 'GET',
            path: '/events/:id',
            summary: 'Read an event',
            access: 'staff',
            read: (scope, { params }) => scope.record('event', params.id),
        },
        {
            method: 'PATCH',
            path: '/events/:id',
            summary: 'Edit an event',
            access: 'staff',
            body: eventEditSchema,
            answers: 'event',
            write: editEvent,
        },
        { method: 'DELETE', path: '/events/:id', summary: 'Delete an event', access: 'staff', write: deleteEvent },
    ],
};
