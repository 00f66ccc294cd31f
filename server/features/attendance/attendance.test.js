import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPlace, metresAway, plantAttendance, SITE, startSharedDay } from '../../testing/attendance.js';
import { addColleague, signUpAdmin, smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace } from '../../testing/spaces.js';

const server = useServer();

const assertHas = (record, fields) => assert.deepEqual(record, { ...record, ...fields });

async function refusalOf(person, path, body = {}) {
    const answer = await person.request('POST', `/attendance/${path}`, body);
    assert.equal(answer.status, 400);
    return answer.body.error;
}

test('check-in is measured to the nearest assigned place, and a refusal says why', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    await addPlace(admin, [jo], { name: "Jo's flat", ...metresAway(400) });
    assert.equal((await refusalOf(sam, 'check-in', metresAway(400))).code, 'no_place');

    await addPlace(admin, [sam], { name: 'Depot', ...metresAway(-5000) });
    const place = await addPlace(admin, [sam]);
    const messageAt = async (position) => (await refusalOf(sam, 'check-in', position)).message;
    assert.equal(await messageAt(metresAway(400)), 'Not at a check-in place (400 m away)');
    assert.equal(await messageAt(metresAway(100.2)), 'Not at a check-in place (101 m away)');
    assert.match(await messageAt(metresAway(30, 100.5)), /^Not at a check-in place \(30 m away\)\n.* is 101 m/);
    assert.ok((await refusalOf(sam, 'check-in', SITE)).fields.accuracyM);
    assert.equal((await sam.get('/attendance/me')).latest, null);

    const record = await sam.post('/attendance/check-in', metresAway(99.9, 100));
    assertHas(record, { state: 'in', memberId: sam.id, placeId: place.id, checkOutAt: null });
    assert.deepEqual((await sam.get('/attendance/me')).latest, record);
});

test('a wide place admits someone who is nearer to a small one', async () => {
    const admin = await signUpAdmin(server);
    await addPlace(admin, [admin], { name: 'Gatehouse', radiusM: 50, ...metresAway(600) });
    await addPlace(admin, [admin], { name: 'Campus', radiusM: 1000 });
    assert.equal((await admin.post('/attendance/check-in', metresAway(500))).placeName, 'Campus');
});

test('a day has one record: check-out needs "in", and two check-ins at once make one', async () => {
    const admin = await signUpAdmin(server);
    await addPlace(admin, [admin]);
    assert.equal((await refusalOf(admin, 'check-out')).code, 'not_checked_in');
    const attempts = [1, 2].map(() => admin.status('POST', '/attendance/check-in', metresAway(0)));
    assert.deepEqual((await Promise.all(attempts)).sort(), [200, 400]);

    const done = await admin.post('/attendance/check-out');
    assertHas(done, { state: 'done', missedCheckOut: false });
    assert.ok(done.checkOutAt >= done.checkInAt);
    assert.equal((await refusalOf(admin, 'check-out')).code, 'not_checked_in');
    assert.equal((await refusalOf(admin, 'check-in', metresAway(0))).code, 'day_done');
    assert.deepEqual(await admin.all('/attendance/records'), [done]);
});

test('pings are taken only while opted in and checked in', async () => {
    const admin = await signUpAdmin(server);
    await addPlace(admin, [admin]);
    const codeOfPing = async () => (await refusalOf(admin, 'pings', metresAway(900))).code;
    const share = (sharesLocation) => admin.patch('/attendance/me', { sharesLocation });
    assert.equal((await admin.get('/attendance/me')).sharesLocation, false);
    await share(true);
    assert.equal(await codeOfPing(), 'not_checked_in');

    const { id } = await admin.post('/attendance/check-in', metresAway(0));
    await admin.post('/attendance/pings', { ...SITE, accuracyM: 350.5 });
    await share(false);
    assert.equal(await codeOfPing(), 'not_sharing');
    await share(true);
    const { lastPing } = await admin.post('/attendance/check-out');
    assert.equal(await codeOfPing(), 'not_checked_in');
    assertHas(lastPing, { ...SITE, accuracyM: 350.5 });
    assert.deepEqual(await admin.all(`/attendance/records/${id}/pings`), [lastPing]);
});

test('only the member and the managers learn of a day, by any path', async () => {
    const { admin, sam, jo, guest } = await teamWithSpace(server);
    const manager = await addColleague(admin, 'Lena Fox', { level: 7 });
    const outsider = await signUpAdmin(server);
    const { cursor } = await jo.get('/changes');
    const [managerSocket, joSocket] = [await manager.connect(), await jo.connect()];
    const place = await addPlace(manager, [sam]);
    const { id } = await startSharedDay(sam);
    const pings = `/attendance/records/${id}/pings`;

    await managerSocket.next((frame) => frame.items?.some((item) => item.id === id && item.record.lastPing));
    for (const reader of [sam, manager]) {
        assert.equal((await reader.all(`/attendance/records?memberId=${sam.id}`))[0].id, id);
        assert.equal((await reader.all(pings)).length, 1);
    }
    for (const other of [jo, guest, outsider]) {
        assert.equal(await other.status('GET', pings), 404);
        assert.equal(await other.status('GET', `/attendance/records?memberId=${sam.id}`), 404);
    }
    for (const other of [jo, outsider]) assert.deepEqual(await other.all('/attendance/records'), []);
    assert.deepEqual((await jo.get(`/changes?cursor=${cursor}`)).items, []);
    assert.deepEqual((await jo.get('/attendance/me')).places, []);
    assert.ok(!JSON.stringify(joSocket.frames).includes('ttendance'));
    assert.equal(await guest.status('GET', '/attendance/me'), 404);
    assert.equal(await sam.status('GET', '/attendance/places'), 403);
    assert.equal(await sam.status('PATCH', `/attendance/places/${place.id}`, { radiusM: 1000 }), 403);
    assert.equal(await outsider.status('DELETE', `/attendance/places/${place.id}`), 404);

    await admin.patch(`/members/${manager.id}`, { level: 6 });
    assert.equal(await manager.status('GET', pings), 404);
    [managerSocket, joSocket].forEach((socket) => socket.close());
});

test('a manager asks for the days of some members, and nobody else may name a colleague', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const outsider = await signUpAdmin(server);
    await addPlace(admin, [admin, sam, jo]);
    for (const person of [admin, sam, jo]) await person.post('/attendance/check-in', metresAway(0));
    const path = (...people) => `/attendance/records?memberIds=${people.map(({ id }) => id)}`;

    const days = await admin.all(path(sam, jo));
    assert.deepEqual(days.map(({ memberId }) => memberId).sort(), [sam.id, jo.id].sort());
    assert.equal(await sam.status('GET', path(sam, jo)), 404);
    assert.equal(await outsider.status('GET', path(outsider, sam)), 404);
    assert.equal(await admin.status('GET', '/attendance/records?memberIds='), 400);
});

test('a place takes typed values, tells its members of changes, and leaves its name on past days', async () => {
    const { admin, sam, jo, guest } = await teamWithSpace(server);
    const fieldsOf = async (fields) =>
        (await refusalOf(admin, 'places', { name: 'Yard', ...SITE, radiusM: 100, ...fields })).fields;
    for (const radiusM of [49, 1001, '', null]) assert.match((await fieldsOf({ radiusM })).radiusM, /50 to 1,000 m/);
    assert.deepEqual(Object.keys(await fieldsOf({ lat: 91, lng: '126,978' })), ['lat', 'lng']);
    assert.ok((await fieldsOf({ assignedMemberIds: [guest.id] })).assignedMemberIds);

    const typed = await addPlace(admin, [sam], { lat: '33.8688° S', lng: ' 151.2093 ', radiusM: '0.2 km' });
    assertHas(typed, { lat: -33.8688, lng: 151.2093, radiusM: 200, assignedMemberIds: [sam.id] });

    const { cursor } = await sam.get('/changes');
    const placesToldTo = async (person) => (await person.get(`/changes?cursor=${cursor}`)).items[0].record.places;
    const changes = { name: 'Quay', addMemberIds: [jo.id], removeMemberIds: [sam.id] };
    assert.deepEqual((await admin.patch(`/attendance/places/${typed.id}`, changes)).assignedMemberIds, [jo.id]);
    assert.deepEqual(await placesToldTo(sam), []);
    assert.deepEqual(await placesToldTo(jo), [
        { id: typed.id, name: 'Quay', lat: -33.8688, lng: 151.2093, radiusM: 200 },
    ]);

    const { place } = await plantAttendance(admin, 'Old office');
    await admin.delete(`/attendance/places/${place.id}`);
    assert.equal((await admin.all('/attendance/places')).length, 1);
    assert.equal((await admin.post('/attendance/check-out')).placeName, 'Old office');
});
