import { addDays, dateIn, DAY_MS } from '@tcb/domain/dates';
import { postTopic } from '../server/testing/topics.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('case 19: an all-day event made in Seoul is on the same day in Los Angeles, and a timed one moves', async ({
    open,
    team,
}) => {
    const mina = await open(team.admin, '/calendar', { timezoneId: 'Asia/Seoul' });
    const sam = await open(team.sam, '/calendar', { timezoneId: 'America/Los_Angeles' });
    const month = addDays(`${dateIn('UTC').slice(0, 7)}-01`, 32).slice(0, 7);
    const dayCell = (device, number) => device.role('radio', new RegExp(`day ${number} `));
    await team.admin.post('/tasks', { projectId: team.project.id, title: 'Order tiles', endDate: `${month}-03` });

    await mina.button('New event').click();
    await mina.role('switch', 'All day').click();
    await mina.fill({ Title: 'Opening day', Start: `${month}-03`, End: `${month}-02` });
    await mina.button('Save').click();
    await expect(mina.role('alert')).toHaveText('End must be on or after start');
    await mina.fill({ End: `${month}-03` });
    await mina.button('Save').click();
    await expect(mina.role('dialog')).toHaveCount(0);

    await mina.button('New event').click();
    await mina.fill({ Title: 'Site call', Start: `${month}-03T10:00` });
    await team.admin.put('/meeting-service', { name: 'Jitsi', roomAddress: 'https://meet.example.com' });
    await mina.button('Make a room on Jitsi').click();
    await expect(mina.field('Meeting link')).toHaveValue(/^https:\/\/meet\.example\.com\/\w{20}$/);
    await expect(mina.field('End')).toHaveValue(`${month}-03T11:00`);
    await mina.role('radio', 'Project').click();
    await mina.role('radio', 'Riverside fit-out').click();
    await expect(mina.role('checkbox', 'Jo Okafor')).toHaveCount(0);
    await mina.role('checkbox', 'Sam Lee').click();
    await mina.button('Save').click();

    await sam.button('Next month').click();
    await expect(dayCell(sam, 2)).toHaveAccessibleName(/, 1 entry$/);
    await dayCell(sam, 3).click();
    await expect(sam.button(/^Opening day\s*All day/)).toBeVisible();
    await expect(sam.button(/Order tiles/)).toBeVisible();
    await expect(sam.button(/^Site call/)).toHaveCount(0);
    await expectAccessible(sam);
    await sam.tab('Agenda').click();
    await sam.button(/^Site call\s*1[78]:00/).click();
    await expect(sam.button('Join meeting')).toBeVisible();
    await expect(sam.button('Edit event')).toHaveCount(0);

    await mina.button('Next month').click();
    await dayCell(mina, 3).click();
    await mina.button(/^Site call\s*10:00/).click();
    await mina.button('Edit event').click();
    await mina.fill({ Title: 'Client call' });
    await mina.button('Save').click();
    await expect(sam.role('heading', 'Client call')).toBeVisible();
    await mina.button('Delete event').click();
    await mina.button('Delete').click();
    await expect(sam.text('Not available')).toBeVisible();
    await expect(dayCell(mina, 3)).toHaveAccessibleName(/, 2 entries$/);

    await mina.setOffline(true);
    await mina.button('Next month').click();
    await expect(mina.text('This did not load')).toBeInViewport();
    await expect(dayCell(mina, 3)).toHaveCount(0);
});

test("Home's figures follow the server, open their lists, and stay while offline", async ({ open, team }) => {
    const { admin, project } = team;
    const sam = await open();
    await sam.page.clock.install();
    await sam.signIn(team.sam);
    await expect(sam.button('Due today: 0')).toBeVisible();
    const today = dateIn('UTC');
    const assign = (title, endDate) =>
        admin.post('/tasks', { projectId: project.id, title, endDate, assigneeIds: [team.sam.id] });
    await team.sam.patch('/notifications/settings', { mute: ['assignment'] });
    await assign('Order tiles', today);
    await assign('Site survey', addDays(today, -1));
    await postTopic(admin, project, { title: 'Leak, east wall' });
    const addEvent = (title, day) => admin.post('/events', { title, allDay: true, start: day, end: day });
    await addEvent('Stock-take', addDays(today, 1));
    await addEvent('Opening day', today);

    const lists = {
        'Due today': 'Order tiles',
        Overdue: 'Site survey',
        'Unread topics': 'Leak, east wall',
        'Events today': 'Opening day',
    };
    for (const [figure, title] of Object.entries(lists)) {
        await sam.button(`${figure}: 1`).click();
        await expect(sam.button(new RegExp(title))).toBeVisible();
        await sam.button('Back').click();
    }
    await expectAccessible(sam);
    await sam.setOffline(true);
    await expect(sam.text(/^Offline/)).toBeVisible();
    await sam.button('Events today: 1').click();
    await sam.button(/^Opening day/).click();
    await expect(sam.text('Everyone on the staff')).toBeVisible();

    // The next morning, still without a signal.
    await sam.button('Back').click();
    await sam.page.clock.fastForward(DAY_MS);
    await expect(sam.button(/All day/)).toHaveText([/Stock-take/]);
});

test("Home's shortcuts stay where they are while the projects load @phone", async ({ open, team }) => {
    const mina = await open();
    const held = [];
    await mina.page.route(/\/api\/projects(\?|$)/, (route) => held.push(route));
    await mina.signIn(team.admin);
    const before = await mina.button('Board').boundingBox();
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await mina.page.unrouteAll({ behavior: 'ignoreErrors' });
    await Promise.allSettled(held.map((route) => route.continue()));
    await expect(mina.role('progressbar', 'Loading')).toHaveCount(0);
    expect(await mina.button('Board').boundingBox()).toEqual(before);
});
