import { z } from 'zod';
import { EVENT_LIMITS, VISIBILITIES } from '../calendar.js';
import { daysBetween } from '../dates.js';
import { date, httpsUrl, id, ids, instant, name, paging, text } from './fields.js';
import { newWorkspaceSchema } from './workspaces.js';

const isInRange = (time) => time >= '1970' && time < '3000';
const OUT_OF_RANGE = 'Choose a year from 1970 to 2999';

const time = text(40, 'Choose a date').overwrite((value) => instant.safeParse(value).data ?? value);

const fields = {
    title: name('Enter a title'),
    allDay: z.boolean(),
    start: time,
    end: time,
    visibility: z.enum(VISIBILITIES, 'Choose workspace, group or project'),
    scopeId: id.nullable(),
    attendeeIds: ids(EVENT_LIMITS.attendees),
    meetingUrl: httpsUrl.nullable(),
};

function problemWithTime(value, allDay) {
    if (allDay && !date.safeParse(value).success) return 'Enter a date like 2027-06-03';
    if (!allDay && !instant.safeParse(value).success) return 'Enter a date and a time';
    if (!isInRange(value)) return OUT_OF_RANGE;
}

function problemWithSpan(start, end) {
    if (end < start) return 'End must be on or after start';
    if (daysBetween(start, end) > EVENT_LIMITS.days) return 'An event lasts at most a year';
}

function checkEvent({ allDay, start, end, visibility, scopeId }, context) {
    const problems = {
        start: problemWithTime(start, allDay),
        end: problemWithTime(end, allDay),
        scopeId: visibility !== 'workspace' && !scopeId && `Choose a ${visibility}`,
    };
    if (!problems.start && !problems.end) problems.end = problemWithSpan(start, end);
    for (const [field, message] of Object.entries(problems)) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
}

/** An all-day event has calendar dates, both included. Any other has instants. */
export const newEventSchema = z
    .object({
        ...fields,
        id: id.optional(),
        allDay: fields.allDay.default(false),
        visibility: fields.visibility.default('workspace'),
        scopeId: fields.scopeId.default(null),
        attendeeIds: fields.attendeeIds.default([]),
        meetingUrl: fields.meetingUrl.default(null),
    })
    .superRefine(checkEvent);

/** The event that results must pass `newEventSchema`. */
export const eventEditSchema = z.object(fields).partial();

const day = date.refine(isInRange, OUT_OF_RANGE);

/** `timeZone` decides which timed events touch those days. It is the workspace's unless named. */
export const eventPageSchema = paging.extend({
    from: day.default('1970-01-01'),
    to: day.default('2999-12-31'),
    timeZone: newWorkspaceSchema.shape.timeZone.unwrap().optional(),
});
