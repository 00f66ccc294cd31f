import { can } from '@tcb/domain/access';
import { EVENT_LIMITS, instantsOf } from '@tcb/domain/calendar';
import { addDays, daysBetween } from '@tcb/domain/dates';

const SHORT_DAYS = 3;

export const isLongEvent = ({ start, end }) => daysBetween(start, end) > SHORT_DAYS;

function touchesDays({ from, to, timeZone }) {
    const [first, last] = instantsOf(timeZone, from, to);
    return (eb) =>
        eb.or([
            eb.and([eb('allDay', '=', true), eb('start', '<=', to), eb('end', '>=', from)]),
            eb.and([eb('allDay', '=', false), eb('start', '<', last), eb('end', '>', first).or('start', '=', first)]),
        ]);
}

/** What starts around those days is one range of an index, in order. Only a long event can have started earlier. */
export function listEvents(scope, { query: { from, to, timeZone = scope.viewer.timeZone, ...paging } }) {
    const { db, viewer } = scope;
    if (!can(viewer, 'view', 'event')) return { items: [], next: null };
    const touching = db
        .selectFrom('events')
        .select(['id', 'start'])
        .where('workspaceId', '=', viewer.workspaceId)
        .where('audience', 'in', scope.audiences)
        .where(touchesDays({ from, to, timeZone }));
    // These bounds are loose by a day or two, so that they hold in every time zone.
    const recently = addDays(from, -SHORT_DAYS - 2);
    const recent = touching.where('start', '>=', recently).where('start', '<', addDays(to, 2));
    const earlier = touching
        .where('isLong', '=', true)
        .where('end', '>=', addDays(from, -1))
        .where('end', '<', addDays(from, EVENT_LIMITS.days))
        // As an expression, it cannot tempt the planner to walk all earlier events in order.
        .where((eb) => eb(eb.fn.coalesce('start', 'end'), '<', recently));
    return scope.page('event', db.selectFrom(earlier.unionAll(recent).as('touching')), paging, { by: 'start' });
}
