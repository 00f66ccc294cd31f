import { randomUUID } from 'node:crypto';
import { addPlace, metresAway, SITE } from '../../server/testing/attendance.js';
import { upload } from '../../server/testing/files.js';
import { addGuest } from '../../server/testing/spaces.js';
import { tcb } from '../../server/testing/tcb.js';
import { addComment, placeOf, postTopic } from '../../server/testing/topics.js';
import { expect, test } from '../support/fixtures.js';
import { addField, errorOf } from '../support/forms.js';
import { locatedAt, moveTo } from '../support/location.js';

test('acceptance 7: check-in is refused 400 m from a 100 m place, and accepted at 30 m', async ({ open, team }) => {
    const mina = await open(team.admin, '/attendance', locatedAt(metresAway(400)));
    await mina.tab('Places').click();
    await mina.button('New place').click();
    await mina.fill({ Name: 'Riverside site', Latitude: `${SITE.lat}, ${SITE.lng}`, 'Radius in metres': '100' });
    await mina.role('checkbox', 'Mina Park').click();
    await mina.button('Save').click();
    await expect(mina.text('100 m · 1 member')).toBeVisible();

    await mina.tab('Me').click();
    await mina.button('Check in').click();
    await expect(mina.text('Not at a check-in place (400 m away)')).toBeVisible();
    expect(await team.admin.all('/attendance/records')).toEqual([]);

    await moveTo(mina, metresAway(30));
    await mina.button('Check in').click();
    await expect(mina.text(/^Since \d\d:\d\d · Riverside site$/)).toBeVisible();
    expect(await team.admin.all('/attendance/records')).toMatchObject([{ state: 'in' }]);
});

test('acceptance 8: without location, check-in is disabled and a settings prompt shows @phone', async ({
    open,
    team,
}) => {
    await addPlace(team.admin, [team.sam]);
    const sam = await open();
    // Granting a list of permissions denies all the others.
    await sam.context.grantPermissions([]);
    await sam.signIn(team.sam, '/attendance');
    await expect(sam.button('Check in')).toBeDisabled();
    await expect(sam.text(/Open the site settings/)).toBeVisible();
});

test('acceptance 9: a message sent offline is pending, then sent', async ({ open, team }) => {
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await expect(sam.text('No messages yet').first()).toBeVisible();
    await sam.setOffline(true);
    await sam.say('No signal in the basement');
    await expect(sam.message('No signal')).toContainText('pending');
    await expect(sam.text(/^Offline/)).toBeVisible();

    await sam.setOffline(false);
    await expect(sam.message('No signal')).toContainText('sent');
    await expect(sam.text(/^Offline/)).toBeHidden();
    expect(await team.admin.all(`/threads/${team.threadId}/messages`)).toHaveLength(1);
});

test('acceptance 10: a required number left empty gets an error on that field', async ({ open, team }) => {
    const mina = await open(team.admin);
    await (mina.isWide ? mina.tab('Forms') : mina.button('Forms')).click();
    await mina.button('New form').click();
    await mina.fill({ Name: 'Purchase request' });
    await mina.role('radio', 'Purchase requests').click();
    await addField(mina, 'Cost', 'Number');
    await mina.button('Create form').click();

    await mina.button('Fill in').click();
    await mina.button('Submit').click();
    await expect(errorOf(mina, 'Cost')).toHaveText('Enter a number');
    await expect(mina.field('Cost')).toHaveAttribute('aria-invalid', 'true');
    expect(await team.admin.all('/form-submissions')).toEqual([]);
});

test("acceptance 11: a guest's search and lists show only their space's content", async ({ open, team, mailbox }) => {
    const { admin, project, threadId } = team;
    const other = await admin.post('/spaces', { name: 'Hidden partner' });
    await addGuest(admin, other.id, 'Hidden Tom');
    await postTopic(admin, other, { title: 'Hidden lighting quote' });
    await postTopic(admin, project, { title: 'Hidden lighting budget' });
    await upload(admin, { ...placeOf(project), name: 'Hidden lighting costs.txt' });
    await admin.post(`/threads/${threadId}/messages`, { text: 'Hidden lighting chat' });

    const mina = await open(admin, '/spaces');
    await mina.button('New space').click();
    await mina.fill({ Name: 'Harbour Cafe' });
    await mina.button('Create space').click();
    await mina.button('Invite guests').click();
    const email = `${randomUUID()}@example.com`;
    await mina.fill({ 'Email addresses': email });
    await mina.button('Send invites').click();
    await expect(mina.role('img', 'QR code of the invite link')).toBeVisible();

    const space = (await admin.all('/spaces')).find(({ name }) => name === 'Harbour Cafe');
    const topic = await postTopic(admin, space, { title: 'Lighting over the counter' });
    await addComment(admin, topic, 'Hidden lighting margin', { internal: true });
    await upload(admin, { ...placeOf(space), name: 'Lighting plan.txt' });

    const ana = await open();
    await ana.page.goto((await mailbox.take(email)).text.match(/http\S+/)[0]);
    await expect(ana.text('Join Harbour Cafe')).toBeVisible();
    await ana.fill({ 'Your name': 'Ana Ruiz', Password: 'a long password' });
    await ana.button('Sign up and join').click();
    await expect(ana.page).toHaveURL(`/spaces/${space.id}`);
    await ana.tab('Topics').click();
    await expect(ana.text(/Lighting over the counter/)).toBeVisible();
    await ana.tab('Files').click();
    await expect(ana.text('Lighting plan.txt')).toBeVisible();
    await ana.button('People').click();
    await expect(ana.text('Mina Park')).toBeVisible();
    await expect(ana.page.locator('body')).not.toContainText(new RegExp(`Hidden|Sam Lee|${admin.email}`));

    await ana.page.goto('/');
    await expect(ana.button(/^Harbour Cafe/)).toBeVisible();
    await expect(ana.page.getByRole('tab')).toHaveText([/Spaces/, /Waiting/, /Search/, /Profile/]);
    await ana.tab('Search').click();
    await ana.fill({ 'Search for anything': 'lighting' });
    await expect(ana.role('link')).toHaveText([/Lighting over the counter/, /Lighting plan.txt/]);
    await ana.fill({ 'Search for anything': 'hidden' });
    await expect(ana.text('Nothing matches “hidden”')).toBeVisible();

    await ana.page.goto(`/spaces/${other.id}`);
    await expect(ana.text('Not available')).toBeVisible();
    await expect.poll(ana.stored).toContain('Harbour Cafe');
    expect(await ana.stored()).not.toMatch(/Hidden|Riverside/);
});

test('acceptance 12: an order from the site stand-in is new on the desk, and a notification arrives', async ({
    open,
    team,
}) => {
    const mina = await open(team.admin, '/admin');
    await mina.button(/^Linked sites/).click();
    await mina.button('Link a site').click();
    await mina.fill({ Name: 'Acme shop' });
    await mina.button('Get its address and secret').click();
    await mina.button('Show the secret').click();
    const [address, secret] = [await mina.text(/\/webhook$/).innerText(), await mina.text(/^whsec_/).innerText()];
    await mina.page.goto('/website');
    await expect(mina.text('No requests yet')).toBeVisible();

    const posting = tcb(['site-stand-in', address, '--secret', secret], {});
    const notification = mina.role('link', /Website request · Order from Test customer/);
    await notification.waitFor({ timeout: 30_000 });
    await expect(mina.button('Test customer, Order, New')).toContainText('49.50 USD');
    await notification.click();
    await expect(mina.role('radio', 'New')).toBeChecked();
    expect((await posting).code).toBe(0);
});
