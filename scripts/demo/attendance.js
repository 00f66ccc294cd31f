import { addDays, dateIn } from '@tcb/domain/dates';
import { addPlace, insertRows, metresAway, pastDay, startSharedDay } from '../../server/testing/attendance.js';

const DAYS_BACK = 14;

const near = (north, eastDegrees) => ({ ...metresAway(north), lng: metresAway(0).lng + eastDegrees });

const later = (instant, minutes) => instant && new Date(Date.parse(instant) + minutes * 60_000).toISOString();

/** The weekdays of the last two weeks, latest first. `forgetful` missed a check-out on the second of them. */
function pastDays(placesByPerson, forgetful) {
    const dates = Array.from({ length: DAYS_BACK }, (_, n) => addDays(dateIn('UTC'), -1 - n));
    const weekdays = dates.filter((date) => new Date(date).getUTCDay() % 6 !== 0);
    return placesByPerson.flatMap(([person, place], who) =>
        weekdays.map((date, n) => {
            const day = pastDay(person, date, { missedCheckOut: person === forgetful && n === 1 });
            return {
                ...day,
                checkInAt: later(day.checkInAt, (7 * n + 11 * who) % 35),
                checkOutAt: later(day.checkOutAt, (13 * n + 17 * who) % 55),
                checkInLat: place.lat,
                checkInLng: place.lng,
                placeId: place.id,
                placeName: place.name,
            };
        }),
    );
}

export async function seedAttendance({ server, people: { mina, sam, jo, jiho } }) {
    const spot = near(520, 0.011);
    const site = await addPlace(sam, [mina, sam, jo], { name: 'Riverside site', radiusM: 200 });
    const showroom = await addPlace(sam, [sam, jiho], { name: 'Seongsu showroom', radiusM: 120, ...spot });
    const places = [...[mina, sam, jo].map((person) => [person, site]), [jiho, showroom]];
    // The past goes straight into the database, which only the server's settings open.
    if (server.settings) await insertRows(server, { attendanceRecords: pastDays(places, jo) });

    await startSharedDay(jo, near(40, -0.0006));
    await startSharedDay(jiho, spot);
    await jiho.post('/attendance/check-out');
    await sam.post('/attendance/check-in', near(-30, 0.0012));
}
