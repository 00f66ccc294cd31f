import { expect, test } from './support/fixtures.js';

test('case 4: a message waits while the server is down @phone', async ({ open, team, server }) => {
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await sam.field('Message').waitFor();
    await server.stop();
    try {
        await sam.say('Anyone there?');
        await expect(sam.message('Anyone there?')).toContainText('pending');
    } finally {
        await server.start();
    }
    await expect(sam.message('Anyone there?')).toContainText('sent', { timeout: 30_000 });
});

test('case 5: a message from a clock set back is last on every device @phone', async ({ open, team }) => {
    const path = `/chat/${team.threadId}`;
    const [mina, sam] = [await open(team.admin, path), await open()];
    await sam.page.clock.setSystemTime(Date.now() - 3_600_000);
    await sam.signIn(team.sam, path);
    await mina.say('First');
    await expect(sam.message('First')).toBeVisible();
    await sam.say('Second');
    const inOrder = [expect.stringContaining('First'), expect.stringContaining('Second')];
    for (const device of [mina, sam]) await expect.poll(device.messagesTopToBottom).toEqual(inOrder);
});

test('signing out warns of unsent work and then wipes the device @phone', async ({ open, team }) => {
    const sam = await open(team.sam);
    await sam.tab('Chat').click();
    await sam.button(/^Riverside fit-out, /).click();
    await sam.setOffline(true);
    await sam.say('Never sent');
    await sam.button('Back').click();
    await sam.tab('Home').click();
    await sam.button('Profile').click();
    await sam.button('Sign out').click();
    await sam.role('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(sam.button('Sign in')).toBeVisible();
    await expect.poll(() => sam.page.evaluate(() => Object.keys(localStorage))).toEqual(['session']);

    await sam.setOffline(false);
    await sam.page.reload();
    await expect.poll(() => sam.context.cookies()).toEqual([]);
});

test('one tab at a time uses the storage @phone', async ({ open, team }) => {
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await sam.field('Message').waitFor();
    const second = await sam.context.newPage();
    await second.goto(`/chat/${team.threadId}`);
    await second.getByLabel('Message', { exact: true }).fill('Typed in the second tab');
    await sam.button('Use here').click();
    await expect(sam.field('Message')).toHaveValue('Typed in the second tab');
    await expect(second.getByText('Open in another tab')).toBeVisible();
});
