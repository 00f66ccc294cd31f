import { addPlace, metresAway, startSharedDay } from '../../server/testing/attendance.js';

const near = (north, eastDegrees) => ({ ...metresAway(north), lng: metresAway(0).lng + eastDegrees });

export async function seedAttendance({ people: { mina, sam, jo, jiho } }) {
    const showroom = near(520, 0.011);
    await addPlace(sam, [mina, sam, jo], { name: 'Riverside site', radiusM: 200 });
    await addPlace(sam, [sam, jiho], { name: 'Seongsu showroom', radiusM: 120, ...showroom });

    await startSharedDay(jo, near(40, -0.0006));
    await startSharedDay(jiho, showroom);
    await jiho.post('/attendance/check-out');
    await sam.post('/attendance/check-in', near(-30, 0.0012));
}
