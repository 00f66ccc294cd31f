import { buttonIds } from '../../server/testing/tasks.js';
import { postTopic } from '../../server/testing/topics.js';
import { expect, test } from '../support/fixtures.js';
import { bar, expectBarOver } from '../support/gantt.js';
import { startWorkspace } from '../support/signUp.js';

async function colorOf({ admin, project }, label) {
    const set = (await admin.all('/status-sets')).find(({ id }) => id === project.statusSetId);
    return set.buttons.find((button) => button.label === label).color;
}

test('acceptance 1: a new workspace shows the empty prompt, and its maker is level 10', async ({ open }) => {
    const mina = await open();
    await startWorkspace(mina);
    await expect(mina.text('Create your first project')).toBeVisible();
    await mina.button('Profile').click();
    await expect(mina.text('Level 10')).toBeVisible();
});

test('acceptance 2: an end date before the start blocks the save, with a message @phone', async ({ open, team }) => {
    const mina = await open(team.admin, `/projects/${team.project.id}`);
    await mina.button('New task').click();
    await mina.fill({ Title: 'Tiles', 'Start date': '2027-06-07', 'End date': '2027-06-03' });
    await mina.button('Create task').click();
    await expect(mina.text('End date must be on or after start')).toBeVisible();
    expect(await team.admin.all('/tasks')).toEqual([]);
});

test('acceptance 3: a task from 3 to 7 June is a bar over those days in the Doing colour', async ({ open, team }) => {
    const mina = await open(team.admin, `/projects/${team.project.id}`);
    await mina.button('New task').click();
    await mina.fill({ Title: 'Tiles', 'Start date': '2027-06-03', 'End date': '2027-06-07' });
    await mina.role('radio', 'Doing').click();
    await mina.button('Create task').click();
    await mina.tab('Gantt').click();
    await expectBarOver(mina, '2027-06-03', '2027-06-07');
    await expect(bar(mina)).toHaveAttribute('fill', await colorOf(team, 'Doing'));
});

test('acceptance 4: a done button makes the progress 100% and recolours the bar @phone', async ({ open, team }) => {
    const { admin, project } = team;
    const { Doing } = await buttonIds(admin, project);
    const dates = { startDate: '2027-06-03', endDate: '2027-06-07' };
    await admin.post('/tasks', { projectId: project.id, title: 'Tiles', statusId: Doing, ...dates });
    const mina = await open(admin, `/projects/${project.id}`);
    const progress = mina.role('progressbar', 'Project progress').last();
    await expect(progress).toHaveText('0%');
    await mina.button('Status: Doing').click();
    await mina.role('dialog').getByRole('button', { name: 'Done', exact: true }).click();
    await expect(progress).toHaveText('100%');
    await mina.tab('Gantt').click();
    await expect(bar(mina)).toHaveAttribute('fill', await colorOf(team, 'Done'));
    await expect(bar(mina)).not.toHaveAttribute('fill', await colorOf(team, 'Doing'));
});

test('acceptance 5: the author sees "Read by 1/1" with the name and time of who opened it', async ({ open, team }) => {
    const mina = await open(team.admin, `/projects/${team.project.id}`);
    await mina.tab('Topics').click();
    await mina.button('Start a topic').click();
    await mina.fill({ Title: 'Paint colour', Details: 'Sage or **white**?' });
    await mina.button('Post topic').click();
    await expect(mina.button('Read by 0/1')).toBeVisible();

    const sam = await open(team.sam, '/topics/unread');
    await sam.button(/^#1 Paint colour, Unread/).click();
    await mina.button('Read by 1/1').click();
    await expect(mina.role('list', 'Read')).toHaveText(/Sam LeeToday \d\d:\d\d$/);
});

test("acceptance 6: level 3 may delete their own topic but not other people's @phone", async ({ open, team }) => {
    const { admin, project } = team;
    expect((await admin.get('/workspace')).permissions.topic.delete).toBe(5);
    await admin.patch(`/members/${team.sam.id}`, { level: 3 });
    await postTopic(admin, project, { title: 'Hers' });
    await postTopic(team.sam, project, { title: 'His' });
    const sam = await open(team.sam, `/projects/${project.id}?segment=topics`);

    await sam.button(/^#1 Hers/).click();
    await sam.button('Topic options').click();
    await expect(sam.button('Follow')).toBeVisible();
    await expect(sam.button('Delete topic')).toBeHidden();
    await sam.button('Close').click();
    await sam.button('Back').click();

    await sam.button(/^#2 His/).click();
    await sam.button('Topic options').click();
    await sam.button('Delete topic').click();
    await sam.button('Delete').click();
    await expect(sam.cards('topic')).toHaveText([/#1 Hers/]);
});
