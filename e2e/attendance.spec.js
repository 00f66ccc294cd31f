import { addDays, dateIn } from '@tcb/domain/dates';
import {
    addPlace,
    colleagueRows,
    insertRows,
    metresAway,
    pastDay,
    SITE,
    startSharedDay,
} from '../server/testing/attendance.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { locatedAt, moveTo } from './support/location.js';

test('a place is typed in, check-in waits for a connection, and the day ends from Home @phone', async ({
    open,
    team,
}) => {
    const mina = await open(team.admin, '/attendance', locatedAt(metresAway(0)));
    await expect(mina.text('No place assigned yet')).toBeVisible();
    await mina.tab('Places').click();
    await mina.button('New place').click();
    await mina.fill({ Name: 'Riverside site', Latitude: '37,5445', 'Radius in metres': '20' });
    await mina.role('checkbox', 'Mina Park').click();
    await mina.button('Save').click();
    await expect(mina.text(/not a comma/)).toBeVisible();
    await expect(mina.text('Enter a radius from 50 to 1,000 m')).toBeVisible();
    await mina.fill({ Latitude: `${SITE.lat}, ${SITE.lng}`, 'Radius in metres': '100 m' });
    await expect(mina.field('Longitude')).toHaveValue(String(SITE.lng));
    await mina.button('Save').click();
    await expect(mina.text('100 m · 1 member')).toBeVisible();

    await mina.tab('Me').click();
    await mina.setOffline(true);
    await mina.text(/^Offline/).waitFor();
    await mina.button('Check in').click();
    await expect(mina.text('Check-in needs a connection')).toBeVisible();
    await mina.setOffline(false);
    await mina.text(/^Offline/).waitFor({ state: 'hidden' });
    await mina.button('Check in').click();
    await expect(mina.text(/^Since \d\d:\d\d · Riverside site$/)).toBeVisible();

    await mina.page.goto('/');
    await expect(mina.text('Checked in')).toBeVisible();
    await mina.button('Check out').click();
    await mina.role('alertdialog').getByRole('button', { name: 'Check out' }).click();
    await expect(mina.text('Done for today')).toBeVisible();
});

test('a manager without a place is led to make one, and can then check in @phone', async ({ open, team }) => {
    const [mina, sam] = [
        await open(team.admin, '/', locatedAt(metresAway(0))),
        await open(team.sam, '/', locatedAt(metresAway(0))),
    ];
    await sam.press('Check in');
    await expect(sam.text(/Ask a manager/)).toBeVisible();
    await mina.press('Check in');
    await expect(mina.button('Add myself to a place')).toBeVisible();
    await expect(mina.text(/Ask a manager/)).toHaveCount(0);

    await mina.press('Add myself to a place', 'New place', 'Use my location');
    await mina.text(/^Found to within/).waitFor();
    await mina.fill({ Name: 'Studio' });
    await mina.role('checkbox', 'Sam Lee').click();
    await mina.press('Save', 'Back', 'Check in');
    await expect(mina.text('Checked in')).toBeVisible();
    await expect(sam.text('Studio')).toBeVisible();
    await expect(sam.text(/Ask a manager/)).toHaveCount(0);
});

test('check-in comes back when location is allowed again @phone', async ({ open, team }) => {
    await addPlace(team.admin, [team.sam]);
    const sam = await open();
    // Granting a list of permissions denies all the others.
    await sam.context.grantPermissions([]);
    await sam.signIn(team.sam);
    await expect(sam.button('Check in')).toBeDisabled();
    await expect(sam.text(/Open the site settings/)).toBeVisible();
    await sam.tab('Attendance').click();
    await sam.role('switch', 'Share my location').waitFor();
    await expect(sam.button('Check in')).toBeDisabled();
    await expect(sam.tab('Team')).toHaveCount(0);

    await moveTo(sam, metresAway(0));
    await sam.context.grantPermissions(['geolocation']);
    await expect(sam.button('Check in')).toBeEnabled();
    await expect(sam.text('Location permission is denied')).toHaveCount(0);
});

test('an open page shares every ten minutes, across a reload, until sign-out @phone', async ({ open, team }) => {
    await addPlace(team.admin, [team.sam]);
    const sam = await open(null, null, locatedAt(metresAway(0)));
    // Midday, so that the minutes to come cannot cross midnight.
    await sam.page.clock.install({ time: `${dateIn('UTC')}T12:00Z` });
    await sam.signIn(team.sam, '/attendance');
    await sam.role('switch', 'Share my location').click();
    await expect(sam.text('Starts when you check in')).toBeVisible();
    await sam.button('Check in').click();
    await expect(sam.text('0 m from check-in · ±10 m')).toBeVisible();

    await sam.page.reload();
    await expect(sam.text('Sharing while this page is open')).toBeVisible();
    await moveTo(sam, metresAway(1500));
    await sam.page.clock.fastForward('11:00');
    await expect(sam.text('1.5 km from check-in · ±10 m')).toBeVisible();

    await sam.page.goto('/profile');
    await sam.button('Sign out').click();
    await expect
        .poll(() =>
            sam.page.evaluate(() =>
                Object.keys(localStorage)
                    .map((key) => key.split('|')[0])
                    .sort(),
            ),
        )
        .toEqual(['clock', 'session']);
});

test("a large team's first rows show before the whole day has come @phone", async ({ open, team, server }) => {
    const yesterday = addDays(dateIn('UTC'), -1);
    await insertRows(server, {
        attendanceRecords: [pastDay(team.jo, yesterday)],
        ...colleagueRows(team.admin, 30, yesterday),
    });
    const mina = await open(team.admin, '/attendance');
    await mina.tab('Team').click();
    const held = [];
    await mina.page.route(`**/api/attendance/records?limit=*${yesterday}*`, (route) => held.push(route));
    await mina.button('Previous day').click();
    await expect(mina.button(/^Jo Okafor Done/)).toBeVisible();
    await expect(mina.role('checkbox', /^Out/)).toHaveCount(0);
    await held[0].continue();
    await expect(mina.role('checkbox', 'Out · 32')).toBeVisible();
});

test('a manager follows the team, reviews a flagged day and moves a place on the map', async ({
    open,
    team,
    server,
}) => {
    const place = await addPlace(team.admin, [team.sam, team.jo]);
    const yesterday = addDays(dateIn('UTC'), -1);
    const attendanceRecords = [pastDay(team.sam, yesterday), pastDay(team.jo, yesterday, { missedCheckOut: true })];
    await insertRows(server, { attendanceRecords });
    const mina = await open(team.admin, '/attendance', locatedAt(metresAway(250)));
    await mina.tab('Team').click();
    await expect(mina.role('checkbox', 'Out · 3')).toBeVisible();

    await startSharedDay(team.sam, metresAway(20));
    await expect(mina.button(/^Sam Lee In Since .* Last location \d\d:\d\d$/)).toBeVisible();
    await expect(mina.role('img', "Map of the team's last locations")).toContainText('SL');
    await expectAccessible(mina);
    await mina.button('Previous day').click();
    await mina.role('checkbox', 'Flagged · 1').click();
    await expect(mina.button(/^Sam Lee/)).toHaveCount(0);
    await mina.tab('Flags').click();
    await mina.button(/^Jo Okafor Flagged .* Yesterday$/).click();
    await expect(mina.text('The day was closed at midnight')).toBeVisible();
    await mina.button('Close').click();

    await mina.tab('Places').click();
    await mina.button(/^Riverside site/).click();
    await mina.button('Use my location').click();
    const here = metresAway(250).lat.toFixed(6);
    await expect(mina.field('Latitude')).toHaveValue(here);
    await mina.page.getByTestId('plan').click({ position: { x: 20, y: 20 } });
    await mina.button('Save').click();
    await expect(mina.role('dialog')).toHaveCount(0);
    const [moved] = await team.admin.all('/attendance/places');
    expect(moved.lat).toBeGreaterThan(metresAway(350).lat);
    expect(moved.lat).toBeLessThan(metresAway(400).lat);
    expect(moved.lng).toBeLessThan(place.lng);
});
