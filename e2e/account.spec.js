import { ROOT } from '../scripts/lib/run.js';
import { signUpAdmin } from '../server/testing/client.js';
import { spawnServer } from '../server/testing/process.js';
import { expect, test } from './support/fixtures.js';
import { newAccount } from './support/signUp.js';

test('a member confirms their address with a mailed code @phone', async ({ open, team, mailbox }) => {
    const sam = await open(team.sam);
    await sam.button('Mail me a code').click();
    await sam.fill({ Code: await mailbox.takeCode(team.sam.email) });
    await sam.button('Confirm').click();
    await expect(sam.text('Confirm your address')).toHaveCount(0);
    expect((await team.sam.get('/me')).user.emailProved).toBe(true);
});

test('a forgotten password is reset by mail, which signs out the other device @phone', async ({
    open,
    team,
    mailbox,
}) => {
    const [lost, found] = [await open(team.sam), await open()];
    await found.page.goto('/');
    await found.fill({ Email: team.sam.email });
    await found.button('I forgot my password').click();
    await found.button('Mail me a code').click();
    await found.fill({ Code: await mailbox.takeCode(team.sam.email), 'New password': 'a fresh password' });
    await found.button('Reset and sign in').click();
    await expect(found.role('heading', 'Sam Lee')).toBeVisible();
    await expect(lost.text(/^You were signed out/)).toBeVisible();
});

test('a signed-in device gives a code for another @phone', async ({ open, team }) => {
    const [desk, phone] = [await open(team.sam, '/profile'), await open()];
    await desk.button(/Sign in on another device/).click();
    await phone.page.goto('/sign-in/code');
    await phone.fill({ Email: team.sam.email, Code: (await desk.text(/^\w{4}-\w{4}$/).innerText()).toLowerCase() });
    await phone.button('Sign in').click();
    await expect(phone.role('heading', 'Sam Lee')).toBeVisible();
});

test('an account follows an invite into a second workspace and switches back @phone', async ({
    open,
    team,
    server,
}) => {
    const other = await signUpAdmin(server, 'Ana Ruiz', { name: 'Harbour Cafe' });
    const sam = await open();
    await sam.page.goto((await other.post('/invites')).url);
    await sam.button('I already have an account').click();
    await sam.fill({ Email: team.sam.email, Password: team.sam.password });
    await sam.button('Sign in and join').click();
    await expect(sam.text('No projects yet')).toBeVisible();
    await expect(sam.text('Harbour Cafe')).toBeVisible();

    await sam.button('Profile').click();
    await sam.button(/Acme/).click();
    await sam.tab('Projects').click();
    await expect(sam.text('Riverside fit-out')).toBeVisible();

    await sam.page.goto((await other.post('/invites')).url);
    await sam.button('Use another account').click();
    await expect(sam.button('Sign up and join')).toBeVisible();
});

test('a deactivated member is put out at once, and the last admin is kept @phone', async ({ open, team }) => {
    const [mina, sam] = [await open(team.admin, '/members'), await open(team.sam, '/projects')];
    await expect(sam.text('Riverside fit-out')).toBeVisible();
    for (const name of ['Sam Lee', 'Mina Park']) {
        await mina.button(new RegExp(name)).click();
        await mina.role('radio', 'Deactivated').click();
        await mina.button('Save').click();
        await expect(sam.text('You are no longer a member of Acme.')).toBeVisible();
    }
    await mina.button('Step down').click();
    await expect(mina.role('alert')).toHaveText(/needs an admin/);
    await expect.poll(() => sam.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Riverside');
});

test('a server without mail that admits by invite offers only the ways in that work @phone', async ({ open }) => {
    const server = await spawnServer(ROOT, { SIGN_UPS: 'invite' });
    try {
        const mina = await open(await signUpAdmin(server), '/', { baseURL: server.url });
        await mina.press('Invite', 'Create invite');
        await expect(mina.text(/^This address works only on the server's own computer/)).toBeVisible();

        const sam = await open(null, null, { baseURL: server.url });
        await Promise.all([sam.page.waitForResponse('**/auth/options'), sam.page.goto('/sign-in/code')]);
        await expect(sam.text(/^From Profile on a signed-in device/)).toBeVisible();
        await expect(sam.button('Mail me a code')).toHaveCount(0);

        await sam.press('Sign in with a password', 'Create an account');
        await sam.fill({ 'Invite code or link': 'AAAA-AAAA-AAAA' });
        await sam.press('Continue');
        await expect(sam.role('alert')).toHaveText(/^No invite has this code/);
        await sam.fill({ 'Invite code or link': await mina.text(/^\w{4}-\w{4}-\w{4}$/).innerText() });
        await sam.press('Continue');
        await sam.fill(newAccount('Sam Lee'));
        await sam.press('Sign up and join');
        await expect(sam.role('heading', 'Sam Lee')).toBeVisible();
    } finally {
        await server.remove();
    }
});
