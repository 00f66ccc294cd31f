import { addDays, dateIn } from '@tcb/domain/dates';
import { addColleague } from '../server/testing/client.js';
import { buttonIds } from '../server/testing/tasks.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { bar, boxOfDay, expectBarOver } from './support/gantt.js';

const addTask = ({ admin, project }, fields) => admin.post('/tasks', { projectId: project.id, ...fields });

async function swipe({ page }, target, points) {
    const { x, y, height } = await target.boundingBox();
    await page.mouse.move(x + 20, y + height / 2);
    await page.mouse.down();

    await page.mouse.move(x + 20 + points, y + height / 2, { steps: 8 });
    await page.mouse.up();
}

/** A long press and a drag with a finger, which the page must not take for a scroll. */
async function holdAndDrag({ context, page }, target, points) {
    const { x, y, height } = await target.boundingBox();
    const session = await context.newCDPSession(page);
    const touch = (type, ...moves) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: moves.map((moved) => ({ x: x + 20 + moved, y: y + height / 2 })),
        });
    await touch('touchStart', 0);
    await expect.poll(async () => (await target.boundingBox()).height).toBeGreaterThan(height);
    for (let step = 1; step <= 4; step++) await touch('touchMove', (points * step) / 4);
    await touch('touchEnd');
}

async function edit(device, fields) {
    await device.button('Edit task').click();
    await device.fill(fields);
    await device.button('Save').click();
    await expect(device.role('dialog')).toBeHidden();
}

test('a half-typed date is refused, and the Gantt keeps its bar through every scale @phone', async ({ open, team }) => {
    const mina = await open(team.admin, `/projects/${team.project.id}`);
    await mina.button('New task').click();
    await mina.fill({ Title: 'Tiles', 'Start date': '2027-06-03', 'End date': '2027-06-04' });
    await mina.button('Clear End date').click();
    await mina.field('End date').pressSequentially('06');
    await mina.button('Create task').click();
    await expect(mina.text('Enter a date like 2027-06-03')).toBeVisible();
    await expectAccessible(mina);

    await mina.fill({ 'End date': '2027-06-07' });
    await mina.role('checkbox', 'Sam Lee').click();
    await mina.button('Create task').click();
    await addTask(team, { title: 'Some day' });
    await mina.tab('Gantt').click();

    await expect(mina.text(/^1 task has no dates/)).toBeVisible();
    for (const scale of ['Month', 'Week', 'Day']) await mina.role('radio', scale).click();
    await expectBarOver(mina, '2027-06-03', '2027-06-07');
    await mina.button('Today').click();
    await expect(mina.page.getByTestId('gantt-today')).toBeInViewport();
    await mina.button('Scroll to Tiles').click();
    await mina.button(/^Tiles, 3 Jun/).click();
    await expect(mina.text('Sam Lee')).toBeVisible();
});

test('case 18: in New York, a drag across the clock change moves a task by one day @phone', async ({ open, team }) => {
    const { id } = await addTask(team, { title: 'Tiles', startDate: '2027-03-12', endDate: '2027-03-16' });
    const dates = async () => team.admin.get(`/tasks/${id}`).then(({ startDate, endDate }) => [startDate, endDate]);
    const sam = await open(team.sam, `/projects/${team.project.id}?segment=gantt`, {
        timezoneId: 'America/New_York',
        hasTouch: true,
    });
    await expectBarOver(sam, '2027-03-12', '2027-03-16');
    await holdAndDrag(sam, bar(sam), (await boxOfDay(sam, '2027-03-12')).width);
    await expect.poll(dates).toEqual(['2027-03-13', '2027-03-17']);
    await expectBarOver(sam, '2027-03-13', '2027-03-17');
    await expect(sam.button(/^Tiles, 13 Mar – 17 Mar/)).toBeVisible();

    await team.admin.patch(`/tasks/${id}`, { startDate: null, endDate: '9999-12-31' });
    await expect(sam.button(/^Tiles, /)).toBeHidden();
    await sam.button('Scroll to Tiles').click();
    await expectBarOver(sam, '9999-12-31', '9999-12-31');
});

test('two browsers that edit one task offline end the same, and the loser is told @phone', async ({ open, team }) => {
    const { id } = await addTask(team, { title: 'Tiles' });
    const [mina, sam] = [await open(team.admin, `/tasks/${id}`), await open(team.sam, `/tasks/${id}`)];
    for (const device of [mina, sam]) {
        await device.button('Edit task').waitFor();
        await device.setOffline(true);
    }
    await edit(sam, { Notes: 'Matt white' });
    await edit(sam, { Title: 'Ceiling tiles' });
    await edit(mina, { Title: 'Floor tiles', 'End date': '2031-06-07' });
    await expect(sam.text('pending')).toBeVisible();

    // The later edit arrives first.
    await mina.setOffline(false);
    await expect(mina.text('pending')).toBeHidden();
    await sam.setOffline(false);
    for (const device of [mina, sam]) {
        await expect(device.role('heading', 'Floor tiles')).toBeVisible();
        for (const text of ['Matt white', '7 Jun 2031']) await expect(device.text(text)).toBeVisible();
    }
    await expect(sam.role('alert').filter({ hasText: 'A later edit by Mina Park' })).toContainText('Ceiling tiles');
    await expect(mina.text(/^A later edit/)).toBeHidden();
    await sam.button('Use mine').click();
    await expect(mina.role('heading', 'Ceiling tiles')).toBeVisible();
    await expect(sam.button('Use mine')).toBeHidden();
});

test('a swipe moves a to-do on, and tasks filter by assignee @phone', async ({ open, team }) => {
    const yesterday = addDays(dateIn((await team.admin.get('/workspace')).timeZone), -1);
    const { id } = await addTask(team, { title: 'Tiles', endDate: yesterday, assigneeIds: [team.sam.id] });
    await addTask(team, { title: 'Lights', assigneeIds: [team.admin.id] });
    const sam = await open(team.sam, '/todos');
    const rows = sam.page.getByTestId('task').filter({ visible: true });
    await expect(rows).toHaveText([/Tiles.*1 day overdue/]);
    await swipe(sam, rows, 140);
    await expect(sam.role('heading', 'Doing')).toBeVisible();
    const { Doing } = await buttonIds(team.admin, team.project);
    await expect.poll(async () => (await team.admin.get(`/tasks/${id}`)).statusId).toBe(Doing);
    await sam.button(/^Tiles, /).click();
    await expect.poll(() => team.sam.all('/notifications?unread=true')).toEqual([]);
    await sam.page.route('**/tasks?projectId=*', (route) => route.abort());
    await sam.button('Task options').click();
    await sam.button('Open Riverside fit-out').click();
    // The cache has only Sam's own task, which must not pass for the whole list.
    await expect(sam.button(/Retry/)).toBeVisible();
    await sam.page.unrouteAll();
    await sam.page.reload();

    await sam.button('Assignee').click();
    await sam.button(/^Mina Park/).click();
    await expect(sam.button(/^Lights, /)).toBeVisible();
    await expect(sam.button(/^Tiles, .*Sam Lee/)).toBeHidden();
});

test('tasks are planned one after another, and handed over when their assignee leaves @phone', async ({
    open,
    team,
}) => {
    const { admin, sam, project } = team;
    const mina = await open(admin, `/projects/${project.id}`);
    await mina.button('New task').click();
    await mina.role('checkbox', 'Sam Lee').click();
    await mina.role('switch', 'Then add another').click();
    for (const Title of ['Tiles', 'Lights']) {
        await mina.fill({ Title });
        await mina.button('Create task').click();
        await expect(mina.field('Title')).toHaveValue('');
        await expect(mina.field('Title')).toBeFocused();
    }
    await mina.button('Close').click();
    await expect(mina.text('0 of 2 tasks done')).toBeVisible();

    await admin.patch(`/members/${sam.id}`, { active: false });
    await expect(mina.text('Sam Lee has left, with 2 open tasks.')).toBeVisible();
    await mina.button('Hand over').click();
    await mina.role('checkbox', 'Mina Park').click();
    await mina.role('dialog', 'Hand over 2 tasks').getByRole('button', { name: 'Hand over' }).click();
    const assignees = async () => (await admin.all('/tasks')).map(({ assigneeIds }) => assigneeIds);
    await expect.poll(assignees).toEqual([[admin.id], [admin.id]]);
    await expect(mina.text(/has left/)).toBeHidden();
});

test('an admin joins a project, archives it, restores it and deletes it', async ({ open, team }) => {
    await addTask(team, { title: 'Tiles' });
    const ana = await open(await addColleague(team.admin, 'Ana Ruiz', { level: 10 }), '/projects');
    const choose = async (name) => {
        await ana.button('Project options').click();
        await ana.button(name).click();
    };
    const agree = (name) => ana.role('alertdialog').getByRole('button', { name }).click();
    await ana.tab('Others').click();
    await ana.button('Join Riverside fit-out').click();
    await agree('Join');
    await expect(ana.button('New task')).toBeVisible();
    await choose('Archive project');
    await expect(ana.text('Archived · read-only')).toBeVisible();
    await expect(ana.button('New task')).toBeHidden();
    await choose('Restore project');
    await expect(ana.button('Status: To do')).toBeVisible();
    await choose('Delete project');
    await agree('Delete project');
    await ana.tab('Active').click();
    await expect(ana.text('Create your first project').last()).toBeVisible();
    expect(await team.sam.all('/tasks')).toEqual([]);
});

test('a project is planned from its empty chart, gains a member, and is left by them', async ({ open, team }) => {
    const { admin, jo, project } = team;
    const mina = await open(admin, `/projects/${project.id}?segment=gantt`);
    await mina.press('New task');
    await mina.fill({ Title: 'Tiles', 'End date': '2099-06-03' });
    await mina.press('Create task');
    await expect(mina.cards('gantt-bar')).toHaveCount(1);
    await mina.press('Project options', 'Description and members', 'Change members');
    await mina.role('checkbox', /^Jo/).click();
    await mina.press('Save');
    await expect.poll(() => jo.all('/projects')).toHaveLength(1);

    const leaver = await open(jo, `/projects/${project.id}`);
    await leaver.press('Project options', 'Leave project');
    await leaver.role('alertdialog').getByRole('button', { name: 'Leave project' }).click();
    await expect(leaver.text('No projects yet').last()).toBeVisible();
    expect(await jo.all('/projects')).toEqual([]);
});

test('a long list under the open screen draws no more rows than before, and keeps its place', async ({
    open,
    team,
}) => {
    for (let n = 0; n < 150; n++) await addTask(team, { title: `Fixing ${n}` });
    const mina = await open(team.admin, `/projects/${team.project.id}`);
    await mina.cards('task').first().hover();
    await mina.page.mouse.wheel(0, 3000);
    const row = mina.button('Fixing 45');
    await row.click();
    await mina.press('Edit task');
    await mina.fill({ Notes: 'Use the long screws' });
    await mina.press('Save');
    await expect(mina.text('Use the long screws').first()).toBeVisible();
    expect(await mina.page.getByTestId('task').count()).toBeLessThan(50);

    await mina.press('Back');
    await expect(row).toBeInViewport();
});
