import { addDays, dateIn } from '../domain/dates.js';
import { teamWithSpace } from '../server/testing/spaces.js';
import { addComment, postTopic } from '../server/testing/topics.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

async function chooseFromMenu(device, item) {
    await device.button('Space menu').click();
    await device.role('dialog').getByRole('button', { name: item }).click();
}

test('staff view a space as its guest, read-only, and leave no trace @phone', async ({ open, server }) => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const topic = await postTopic(admin, space, { title: 'Door closer sticks', body: 'We will come on Friday.' });
    await addComment(admin, topic, 'Under warranty, do not invoice', { internal: true });

    const device = await open(sam, `/spaces/${space.id}`);
    await device.button('View as a guest').click();
    await device.button(/^Ana Ruiz/).click();
    await expect(device.text('Viewing as Ana Ruiz')).toBeVisible();
    await device.tab('Topics').click();
    await device.text(/Door closer sticks/).click();
    await expect(device.text('We will come on Friday.')).toBeVisible();
    await addComment(admin, topic, 'The part has arrived');
    await expect(device.text('The part has arrived')).toBeVisible();
    await expect(device.text(/Under warranty/)).toHaveCount(0);
    await expectAccessible(device);

    // Longer than a receipt or a save of the cache waits.
    await device.page.waitForTimeout(2000);
    expect((await guest.get(`/topics/${topic.id}`)).isUnread).toBe(true);
    expect(await device.stored()).not.toContain('The part has arrived');

    await device.button('Exit').click();
    await device.tab('Topics').click();
    await device.text(/Door closer sticks/).click();
    await expect(device.text('Under warranty, do not invoice')).toBeVisible();
});

test('an admin dates, archives and ends a guest’s access, and the log tells it @phone', async ({ open, server }) => {
    const { admin, guest, space } = await teamWithSpace(server);
    await postTopic(admin, space, { title: 'Door closer sticks' });
    const { code } = await admin.post(`/spaces/${space.id}/invites`, { email: 'ben@example.com' });
    const [mina, ana] = await Promise.all(
        [admin, guest].map((person) => open(person, `/spaces/${space.id}?segment=topics`)),
    );
    await expect.poll(ana.stored).toContain('Door closer sticks');

    await chooseFromMenu(mina, 'Archive space');
    await mina.role('alertdialog').getByRole('button', { name: 'Archive space' }).click();
    await expect(ana.text(/This space is archived/)).toBeVisible();

    await chooseFromMenu(mina, 'People');
    await mina.button(/^ben@example.com/).click();
    await mina.button('Revoke invite').click();
    await expect(mina.text('Invited')).toHaveCount(0);
    expect(await guest.status('POST', '/invites/preview', { code })).toBe(400);

    await mina.button(/^Ana Ruiz/).click();
    await mina.button('Set the last day of access').click();
    await mina.field('Last day of access').fill(addDays(dateIn('UTC'), 30));
    await mina.button('Save').click();
    await expect(mina.text(/^Came .* · until /)).toBeVisible();
    await expectAccessible(mina);

    await mina.button(/^Ana Ruiz/).click();
    await mina.button('Remove from space').click();
    await mina.role('alertdialog').getByRole('button', { name: 'Remove from space' }).click();
    await expect(ana.text('Not available')).toBeVisible();
    await expect.poll(ana.stored).not.toMatch(/Door closer|Harbour Cafe|Mina Park/);

    await mina.button('Back').click();
    await chooseFromMenu(mina, 'Activity');
    for (const line of ['removed Ana Ruiz', 'revoked the invite to ben@example.com', 'archived the space'])
        await expect(mina.text(`Mina Park ${line}`)).toBeVisible();
});

test('a guest with an account joins a second space, and a spent link leads back in @phone', async ({
    open,
    server,
}) => {
    const { admin, guest } = await teamWithSpace(server);
    const second = await admin.post('/spaces', { name: 'Second site' });
    const mina = await open(admin, `/spaces/${second.id}`);
    await mina.button('Invite guests').click();
    await mina.fill({ 'Email addresses': `Ana Ruiz <${guest.email}>, ben@example` });
    await mina.button('Send invites').click();
    await expect(mina.role('alert')).toHaveText(/“ben@example” is not an email address/);
    await mina.fill({ 'Email addresses': `Ana Ruiz <${guest.email}>, ben@example.com` });
    await mina.button('Send invites').click();
    const url = await mina
        .text(/\/join\//)
        .first()
        .innerText();

    const ana = await open();
    await ana.page.goto(url);
    await ana.button('I already have an account').click();
    await ana.fill({ Password: guest.password });
    await ana.button('Sign in and join').click();
    await expect(ana.page).toHaveURL(`/spaces/${second.id}`);
    await ana.page.goto(url);
    await expect(ana.page).toHaveURL(`/spaces/${second.id}`);
    await expect(ana.role('heading', 'Second site')).toBeVisible();
});

test("People offers a retry when its guests' details did not load @phone", async ({ open, server }) => {
    const { admin, space } = await teamWithSpace(server);
    const mina = await open(admin, `/spaces/${space.id}`);
    await mina.page.route('**/guests?*', (route) => route.fulfill({ status: 400, json: { error: {} } }));
    await chooseFromMenu(mina, 'People');
    await mina.button(/Retry/).waitFor();
    await mina.page.unrouteAll();
    await mina.press(/Retry/, /^Ana Ruiz/);
    await expect(mina.button('Remove from space')).toBeVisible();
});
