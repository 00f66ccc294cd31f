import { picture } from '../server/testing/files.js';
import { inbox } from '../server/testing/library.js';
import { teamWithSpace } from '../server/testing/spaces.js';
import { teamWithPartner } from '../server/testing/tasks.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const cards = ({ page }, kind) => page.getByTestId(kind).filter({ visible: true });
const inSheet = (device, name) => device.role('dialog').getByRole('button', { name, exact: true });

test('staff share a task after a preview, and the guest follows it live and prints it', async ({ open, server }) => {
    const { admin, guest, project, space } = await teamWithSpace(server);
    const title = '<img src=x onerror=alert(1)> & tiles';
    const dates = { startDate: '2020-06-03', endDate: '2020-06-07' };
    await admin.post('/tasks', { projectId: project.id, title, notes: 'Secret margin', ...dates });
    await admin.post('/tasks', { projectId: project.id, title: 'Secret task' });
    const [mina, ana] = [await open(admin, `/spaces/${space.id}`), await open(guest, `/spaces/${space.id}`)];

    await mina.button('Add to this space').click();
    await mina.button('Share tasks from a project').click();
    await mina.role('checkbox', title).click();
    await expect(mina.page.getByTestId('share-preview')).toContainText(`${title}3 Jun – 7 Jun 2020To do`);
    await mina.button('Share 1 task').click();
    await expect(ana.text('0 of 1 task done').last()).toBeVisible();
    await expect(ana.text('1 late')).toBeVisible();

    await mina.button('Post update').click();
    await mina.role('radio', 'At risk').click();
    await mina.fill({ Note: '</p><script>alert(2)</script>' });
    await inSheet(mina, 'Post update').click();
    await expect(cards(ana, 'update')).toContainText('At risk');
    await expectAccessible(ana);

    await ana.button('Print report').click();
    const printed = ana.page.frameLocator('iframe[name=print]').locator('body');
    await expect(printed).toContainText(title);
    await expect(printed).toContainText('</p><script>alert(2)</script>');
    await expect(printed.locator('img, script')).toHaveCount(0);
    await expect(printed).not.toContainText('Secret');

    await ana.button('Open the timeline').click();
    await expect(ana.page.getByTestId('gantt-bar')).toBeInViewport();
    await expect(ana.text(/Hold a bar/)).toBeHidden();
});

test("a partner's offline report is sent back, corrected and published to the customer @phone", async ({
    open,
    server,
}) => {
    const { admin, guest, partner, space, partnerSpace, task } = await teamWithPartner(server);
    const tom = await open(partner, `/spaces/${partnerSpace.id}`);
    const [mina, ana] = [await open(admin, `/spaces/${space.id}`), await open(guest, `/spaces/${space.id}`)];

    await tom.button(/^Joinery, .*Assigned to you/).click();
    await tom.button('Doing').waitFor();
    await tom.setOffline(true);
    await tom.button('Doing').click();
    await tom.button('Report progress').click();
    await tom.fill({
        'Percent done': '90%',
        Note: 'Counter fitted',
        'Is anything blocking you?': 'Our invoice is unpaid',
    });
    await tom.button('Send report').click();
    await expect(cards(tom, 'report').last()).toContainText('pending');
    await tom.setOffline(false);

    await expect(cards(mina, 'report')).toContainText('Staff only · from Oak & Co');
    await mina.button('Send back').click();
    await mina.fill({ 'What needs to change?': 'Add a photo' });
    await inSheet(mina, 'Send').click();
    await expect(cards(tom, 'report').last()).toContainText('Mina Park: Add a photo');

    await tom.button('Report progress').click();
    await tom.button('75%').click();
    const chooser = tom.page.waitForEvent('filechooser');
    await tom.button('Photos').click();
    await (await chooser).setFiles({ name: 'counter.jpg', mimeType: 'image/jpeg', buffer: await picture() });
    await tom.button(/^Remove counter/).waitFor();
    await tom.button('Send report').click();

    await mina.button('Publish to Harbour Cafe').click();
    await expect(mina.field('Note')).toHaveValue('Counter fitted');
    await mina.fill({ Note: 'Your counter is in' });
    await mina.button('Publish').click();
    await expect(cards(ana, 'update')).toContainText(/Joinery.*75%.*Your counter is in/);
    await expect(ana.button('Photo 1.jpg')).toBeVisible();
    await expect(ana.page.locator('body')).not.toContainText(/Oak|invoice/);
    await expect(tom.text('Accepted').last()).toBeVisible();
    // What each has on screen leaves no unread notification, and so no mail.
    await expect.poll(async () => [...(await inbox(partner)), ...(await inbox(guest))]).toEqual([]);
    expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({ percent: 75, statusVersion: 2 });
});

test("a space's own tasks are handed over when their assignee leaves it @phone", async ({ open, server }) => {
    const { admin, sam, space } = await teamWithSpace(server);
    const task = await admin.post('/tasks', { spaceId: space.id, title: 'Keys', assigneeIds: [sam.id] });
    await sam.delete(`/spaces/${space.id}/members/${sam.id}`);
    const mina = await open(admin, `/spaces/${space.id}/tasks`);
    await mina.press('Hand over');
    await mina.role('checkbox', 'Mina Park').click();
    await mina.press('Hand over');
    await expect.poll(async () => (await admin.get(`/tasks/${task.id}`)).assigneeIds).toEqual([admin.id]);
});

test("the task editor names each guest's space @phone", async ({ open, server }) => {
    const { admin, task } = await teamWithPartner(server);
    const mina = await open(admin, `/tasks/${task.id}`);
    await mina.press('Edit task');
    await expect(mina.role('checkbox', 'Ana Ruiz')).toContainText('Harbour Cafe');
    await expect(mina.role('checkbox', 'Tom Oakes')).toContainText('Oak & Co');
});
