import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { newAccount, startWorkspace } from './support/signUp.js';

test('two people in two browsers go from sign-up to a live chat', async ({ open }) => {
    const [mina, sam] = [await open(), await open()];
    await startWorkspace(mina);
    await mina.button('Invite').click();
    await mina.button('Create invite').click();
    await expect(mina.role('img', 'QR code of the invite link')).toBeVisible();
    const link = await mina.text(/\/join\//).innerText();
    await mina.button('Close').click();

    await sam.page.goto(link);
    await expect(sam.text('Join Acme')).toBeVisible();
    await sam.fill(newAccount('Sam Lee'));
    await sam.button('Sign up and join').click();
    await expect(sam.text('No projects yet')).toBeVisible();

    await mina.button('New project').click();
    await mina.field('Name').pressSequentially('Riverside fit-out');
    await mina.role('checkbox', 'Sam Lee').click();
    await mina.button('Create project').click();
    await mina.button(/project chat/i).click();
    await mina.say('Welcome, Sam');

    await sam.role('tab', 'Chat, 1 unread').click();
    await sam.button(/^Riverside fit-out, 1 unread/).click();
    await expect(sam.message('Welcome, Sam')).toContainText('Mina Park');
    await sam.say('<b>안녕하세요</b>');
    await expect(mina.message('<b>안녕하세요</b>')).toBeVisible();
    await expectAccessible(mina);
});

test('addresses work with reload, back and links', async ({ open, team }) => {
    const sam = await open(team.sam, `/projects/${team.project.id}`);
    await sam.button(/project chat/i).click();
    await expect(sam.page).toHaveURL(`/chat/${team.threadId}`);
    await sam.page.goBack();
    await expect(sam.button(/project chat/i)).toBeVisible();

    await sam.page.goto(`/chat/${team.threadId}`);
    await sam.field('Message').fill('Half a thought');
    await sam.page.reload();
    await expect(sam.field('Message')).toHaveValue('Half a thought');

    await sam.page.goto(`/projects/${randomUUID()}`);
    await expect(sam.text('Not available')).toBeVisible();
});

test('bad input is named beside its field and nothing typed is lost', async ({ open, team }) => {
    const mina = await open();
    await mina.page.goto('/sign-up');
    await mina.fill({ 'Your name': 'Mina', Email: 'mina@acme', Password: 'short' });
    await mina.button('Sign up').click();
    await expect(mina.role('alert')).toHaveText([/like name@company.com/, /at least 8/]);
    await mina.fill({ Email: ` ${team.admin.email.toUpperCase()}`, Password: 'long enough now' });
    await mina.button('Sign up').click();
    await expect(mina.role('alert')).toHaveText(/already has an account/);
    await expect(mina.field('Your name')).toHaveValue('Mina');

    await mina.signIn(team.admin, '/projects');
    await mina.button('New project').click();
    await mina.fill({ Name: 'x'.repeat(201), Description: 'Keep me' });
    await mina.button('Create project').click();
    await expect(mina.role('alert')).toHaveText('Use at most 200 characters');

    await mina.fill({ Name: 'Harbour' });
    await mina.setOffline(true);
    await mina.button('Create project').click();
    await expect(mina.role('alert')).toHaveText(/cannot be reached/);
    await mina.button('Close').click();
    await mina.button('Cancel').click();
    await expect(mina.field('Description')).toHaveValue('Keep me');
});
