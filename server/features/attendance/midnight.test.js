import assert from 'node:assert/strict';
import { afterEach, mock, test } from 'node:test';
import { addPlace, metresAway, startSharedDay } from '../../testing/attendance.js';
import { signUpAdmin } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { closePastDays } from './days.js';
import { forgetOldPings } from './pings.js';

const server = useServer({}, { accessTokenSeconds: 100 * 86_400 });

const inSeoul = (time) => Date.parse(`${time}+09:00`);

/** Stops the server's clock at a time in Seoul. */
function travelTo(time) {
    mock.timers.reset();
    mock.timers.enable({ apis: ['Date'], now: inSeoul(time) });
}

afterEach(() => mock.timers.reset());

async function workerIn(timeZone) {
    const worker = await signUpAdmin(server, 'Mina Park', { timeZone });
    await addPlace(worker, [worker]);
    return worker;
}

const daysOf = async (person, filter = '') =>
    (await person.all(`/attendance/records${filter}`)).map((day) => [day.date, day.state, day.missedCheckOut]);

test('case 20: checked in at 08:30 in Seoul and never out, yesterday is done and flagged and today checks in', async () => {
    travelTo('2031-06-03T08:30');
    const mina = await workerIn('Asia/Seoul');
    assert.equal((await startSharedDay(mina)).date, '2031-06-03');

    travelTo('2031-06-04T08:30');
    assert.equal(await mina.status('POST', '/attendance/pings', metresAway(0)), 400);
    assert.equal(await mina.status('POST', '/attendance/check-out', {}), 400);
    await mina.post('/attendance/check-in', metresAway(30));
    assert.deepEqual(await daysOf(mina), [
        ['2031-06-04', 'in', false],
        ['2031-06-03', 'done', true],
    ]);
    const flagged = await mina.all('/attendance/records?flagged=true');
    assert.deepEqual(
        flagged.map((day) => [day.date, day.checkOutAt]),
        [['2031-06-03', null]],
    );
    assert.deepEqual(await daysOf(mina, '?date=2031-06-04'), [['2031-06-04', 'in', false]]);
});

test("each workspace's day closes at its own midnight, and its devices are told", async () => {
    travelTo('2031-07-01T20:00');
    const [seoul, london] = [await workerIn('Asia/Seoul'), await workerIn('Europe/London')];
    for (const worker of [seoul, london]) await worker.post('/attendance/check-in', metresAway(0));
    const { cursor } = await seoul.get('/changes');

    travelTo('2031-07-01T23:59:59');
    await closePastDays(server.services);
    assert.deepEqual(await daysOf(seoul), [['2031-07-01', 'in', false]]);

    travelTo('2031-07-02T00:00');
    await closePastDays(server.services);
    assert.deepEqual(await daysOf(seoul), [['2031-07-01', 'done', true]]);
    assert.deepEqual(await daysOf(london), [['2031-07-01', 'in', false]]);
    const { items } = await seoul.get(`/changes?cursor=${cursor}`);
    assert.equal(items.find(({ type }) => type === 'myAttendance').record.latest.missedCheckOut, true);
});

test('a server that was down at midnight closes the day when it starts', async () => {
    travelTo('2031-08-01T09:00');
    const mina = await workerIn('Asia/Seoul');
    await mina.post('/attendance/check-in', metresAway(0));
    travelTo('2031-08-04T07:00');
    await server.restart();
    // Stopping waits for the jobs that the start began.
    await server.restart();
    assert.deepEqual(await daysOf(mina), [['2031-08-01', 'done', true]]);
});

test('pings thin out to one in five minutes, and are deleted after 30 days while the record stays', async () => {
    travelTo('2031-09-01T09:00');
    const mina = await workerIn('Asia/Seoul');
    const { id } = await startSharedDay(mina);
    const times = async () => (await mina.all(`/attendance/records/${id}/pings`)).map(({ at }) => at.slice(11, 16));
    for (const time of ['09:01', '09:11', '09:21']) {
        travelTo(`2031-09-01T${time}`);
        await mina.post('/attendance/pings', metresAway(0));
    }
    assert.deepEqual(await times(), ['00:01', '00:11', '00:21']);
    assert.match((await mina.get('/attendance/me')).latest.lastPing.at, /T00:21/);

    travelTo('2031-10-01T09:15');
    await forgetOldPings(server.services);
    assert.deepEqual(await times(), ['00:21']);

    const { cursor } = await mina.get('/changes');
    travelTo('2031-10-01T09:25');
    await forgetOldPings(server.services);
    assert.deepEqual(await times(), []);
    const { items } = await mina.get(`/changes?cursor=${cursor}`);
    assert.equal(items.find((item) => item.id === id).record.lastPing, null);
});
