import { startOfDayIn } from '@tcb/domain/calendar';
import { addDays, dateIn } from '@tcb/domain/dates';

const HOUR_MS = 3_600_000;

export async function seedCalendar({ people: { mina, sam, jo, jiho }, projects }) {
    const { timeZone } = await mina.get('/workspace');
    const day = (offset) => addDays(dateIn(timeZone), offset);
    const at = (offset, hour) =>
        new Date(Date.parse(startOfDayIn(timeZone, day(offset))) + hour * HOUR_MS).toISOString();
    const hours = (offset, from, to) => ({ start: at(offset, from), end: at(offset, to) });
    const days = (first, last) => ({ allDay: true, start: day(first), end: day(last) });
    const within = (project) => ({ visibility: 'project', scopeId: project.id });

    await mina.post('/events', {
        title: 'Weekly stand-up',
        ...hours(0, 9.5, 10),
        meetingUrl: 'https://meet.example.com/stand-up',
    });
    await sam.post('/events', {
        title: 'Site walk with Harbour Cafe',
        ...hours(0, 15, 16),
        ...within(projects.riverside),
        attendeeIds: [mina.id, sam.id, jo.id],
    });
    await jiho.post('/events', {
        title: '주간회의',
        ...hours(1, 14, 15),
        ...within(projects.showroom),
        attendeeIds: [sam.id],
    });
    await jo.post('/events', { title: 'Electrical inspection', ...hours(6, 8, 12), ...within(projects.riverside) });
    await mina.post('/events', { title: 'Design fair', ...days(8, 10) });
    await mina.post('/events', { title: 'Stock-take', ...days(-2, -2) });
}
