import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOfDayIn } from '@tcb/domain/calendar';
import { signUpAdmin, smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

const MEETING = { title: 'Site meeting', start: '2027-06-03T10:00:00+09:00', end: '2027-06-03T11:00:00+09:00' };

const titlesOn = async (person, day, timeZone) =>
    (await person.all(`/events?from=${day}&to=${day}&timeZone=${timeZone}`)).map(({ title }) => title);

const inboxOf = async (person) => (await person.get('/notifications')).items;

test('case 19: an all-day event made in Seoul is on the same date in Los Angeles', async () => {
    const admin = await signUpAdmin(server, 'Mina', { timeZone: 'Asia/Seoul' });
    const day = await admin.post('/events', { title: 'Opening', allDay: true, start: '2027-06-03', end: '2027-06-03' });
    assert.deepEqual([day.start, day.end], ['2027-06-03', '2027-06-03']);
    await admin.post('/events', MEETING);

    assert.deepEqual(await titlesOn(admin, '2027-06-03', 'Asia/Seoul'), ['Opening', 'Site meeting']);
    assert.deepEqual(await titlesOn(admin, '2027-06-03', 'America/Los_Angeles'), ['Opening']);
    assert.deepEqual(await titlesOn(admin, '2027-06-02', 'America/Los_Angeles'), ['Site meeting']);
});

test('a day begins at its own midnight, through odd offsets and clock changes', () => {
    assert.equal(startOfDayIn('Asia/Kathmandu', '2027-06-03'), '2027-06-02T18:15:00.000Z');
    assert.equal(startOfDayIn('Pacific/Kiritimati', '2027-06-03'), '2027-06-02T10:00:00.000Z');
    assert.equal(startOfDayIn('America/New_York', '2027-03-15'), '2027-03-15T04:00:00.000Z');
    assert.equal(startOfDayIn('America/Havana', '2027-03-14'), '2027-03-14T05:00:00.000Z');
});

test('a range holds the events that span it, and not one that ends as it begins', async () => {
    const admin = await signUpAdmin(server);
    await admin.post('/events', { title: 'Year', allDay: true, start: '2027-06-01', end: '2028-06-01' });
    await admin.post('/events', { title: 'Evening', start: '2027-06-02T22:00:00Z', end: '2027-06-03T00:00:00Z' });
    await admin.post('/events', { title: 'Midnight', start: '2027-06-03T00:00:00Z', end: '2027-06-03T00:00:00Z' });
    assert.deepEqual(await titlesOn(admin, '2027-06-01', 'UTC'), ['Year']);
    assert.deepEqual(await titlesOn(admin, '2027-06-03', 'UTC'), ['Year', 'Midnight']);
    assert.equal((await admin.all('/events?limit=1')).length, 3);
});

test('an event of any length is on its last day, also after an edit has stretched it', async () => {
    const admin = await signUpAdmin(server);
    const end = '2027-06-10T10:30:00Z';
    const starts = ['01T00', '05T00', '06T00', '06T23', '07T12'].map((time) => `2027-06-${time}:00:00Z`);
    for (const start of starts) {
        const { id } = await admin.post('/events', { title: start, start: end, end });
        await admin.patch(`/events/${id}`, { start });
    }
    assert.deepEqual(await titlesOn(admin, '2027-06-11', 'Pacific/Kiritimati'), starts);
    assert.deepEqual(await titlesOn(admin, '2027-06-11', 'UTC'), []);
});

test('bad input is named by its field', async () => {
    const { admin, jo, project } = await smallTeam(server);
    const outsider = await signUpAdmin(server, 'Secret Name');
    const inProject = { visibility: 'project', scopeId: project.id };
    const refusals = [
        [{ end: '2027-06-03T00:00:00Z' }, { end: 'End must be on or after start' }],
        [{ end: '2028-07-01T00:00:00Z' }, { end: 'An event lasts at most a year' }],
        [{ allDay: true, start: '2027-02-30', end: '2027-03-01' }, { start: 'Enter a date like 2027-06-03' }],
        [{ start: '2027-06-03' }, { start: 'Enter a date and a time' }],
        [{ start: '0027-06-03T00:00:00Z' }, { start: 'Choose a year from 1970 to 2999' }],
        [{ visibility: 'group' }, { scopeId: 'Choose a group' }],
        [{ visibility: 'group', scopeId: project.id }, { scopeId: 'Choose a group that you are in' }],
        [{ ...inProject, attendeeIds: [jo.id] }, { attendeeIds: 'Jo Okafor cannot see this event' }],
        [{ attendeeIds: [outsider.id] }, { attendeeIds: 'An attendee cannot see this event' }],
    ];
    for (const [fields, expected] of refusals) {
        const { body } = await admin.request('POST', '/events', { ...MEETING, ...fields });
        assert.deepEqual(body.error?.fields, expected);
    }
    assert.equal(await admin.status('POST', '/events', { ...MEETING, meetingUrl: 'http://meet.example.com' }), 400);
    assert.equal(await jo.status('POST', '/events', { ...MEETING, ...inProject }), 404);

    const event = await admin.post('/events', { ...MEETING, meetingUrl: ' meet.example.com/site ' });
    assert.equal(event.meetingUrl, 'https://meet.example.com/site');
    assert.equal(await admin.status('PATCH', `/events/${event.id}`, { allDay: true }), 400);
    assert.equal(await outsider.status('GET', `/events/${event.id}`), 404);
});

test('an event that moves into a project leaves the devices and inboxes of everyone else', async () => {
    const { admin, sam, jo, project } = await smallTeam(server);
    const { id } = await admin.post('/events', { ...MEETING, attendeeIds: [sam.id, jo.id] });
    const { cursor } = await jo.get('/changes');
    const move = { visibility: 'project', scopeId: project.id };
    assert.equal(await admin.status('PATCH', `/events/${id}`, move), 400);
    await admin.patch(`/events/${id}`, { ...move, attendeeIds: [sam.id] });

    const { items } = await jo.get(`/changes?cursor=${cursor}`);
    assert.deepEqual(items.map(({ type, record }) => [type, record]).sort(), [
        ['event', null],
        ['notification', null],
    ]);
    assert.deepEqual([await jo.all('/events'), await inboxOf(jo)], [[], []]);
    assert.equal((await sam.get(`/events/${id}`)).scopeId, project.id);
});

test('attendees hear of an event and of a new time, but not of a new title', async () => {
    const { admin, sam } = await smallTeam(server);
    const { id } = await admin.post('/events', { ...MEETING, attendeeIds: [sam.id] });
    const [invitation] = await inboxOf(sam);
    assert.deepEqual([invitation.kind, invitation.link], ['event', `/events/${id}`]);
    assert.match(invitation.text, /3 Jun.*01:00.*02:00 UTC/);

    await sam.post('/notifications/read');
    await admin.patch(`/events/${id}`, { title: 'Walk-through' });
    assert.equal((await sam.get('/notifications/count')).unread, 0);
    await admin.patch(`/events/${id}`, { end: '2027-06-03T03:00:00Z' });
    assert.equal((await sam.get('/notifications?unread=true')).items[0].title, 'Walk-through');

    await admin.delete(`/events/${id}`);
    assert.deepEqual(await inboxOf(sam), []);
});

test('a member may change their own event whatever their level', async () => {
    const { sam, jo } = await smallTeam(server);
    const { id } = await sam.post('/events', MEETING);
    assert.equal(await jo.status('PATCH', `/events/${id}`, { title: 'Mine' }), 403);
    assert.equal(await jo.status('DELETE', `/events/${id}`), 403);
    assert.ok((await sam.patch(`/events/${id}`, { title: 'Moved' })).editedAt);
    await sam.delete(`/events/${id}`);
    assert.equal(await sam.status('GET', `/events/${id}`), 404);
});

test("a group's events are for its members alone, and go with the group", async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const group = await admin.post('/groups', { name: 'Safety', memberIds: [sam.id, jo.id] });
    const { id } = await sam.post('/events', {
        ...MEETING,
        visibility: 'group',
        scopeId: group.id,
        attendeeIds: [jo.id],
    });
    assert.deepEqual([(await jo.all('/events')).length, (await admin.all('/events')).length], [1, 0]);
    assert.equal(await admin.status('DELETE', `/events/${id}`), 404);

    await admin.delete(`/groups/${group.id}`);
    assert.deepEqual(await server.services.db.selectFrom('events').select('id').where('id', '=', id).execute(), []);
});

test('an invitation counts as read for someone who is taken off, or who opens the event', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const { id } = await admin.post('/events', { ...MEETING, attendeeIds: [sam.id, jo.id] });
    await admin.post('/events', { ...MEETING, attendeeIds: [sam.id] });
    await admin.patch(`/events/${id}`, { attendeeIds: [sam.id] });
    await sam.post('/notifications/read', { group: `event:${id}` });
    assert.deepEqual(
        [await sam.get('/notifications/count'), await jo.get('/notifications/count')],
        [{ unread: 1 }, { unread: 0 }],
    );
});
