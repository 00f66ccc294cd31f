import { addColleague } from '../server/testing/client.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('an admin sets up the organisation, and a change of rights reaches an open app', async ({ open, team }) => {
    const [mina, sam] = [await open(team.admin), await open(team.sam, '/projects')];
    const save = async () => {
        await mina.button('Save').click();
        await expect(mina.role('dialog')).toHaveCount(0);
    };
    await mina.button('Admin').click();
    await mina.button(/^Acme/).click();
    await mina.fill({ Name: 'Acme Works', 'Find: Time zone': 'los ang' });
    await mina.role('radio', 'America/Los Angeles').click();
    await save();
    await expect(mina.button(/^Acme Works.*Los_Angeles/)).toBeVisible();

    await mina.button(/^Departments/).click();
    await mina.button('New department').click();
    await mina.fill({ Name: 'Site' });
    await save();
    await mina.button(/^Site/).click();
    await mina.button('Add a department inside').click();
    await mina.fill({ Name: 'Electrics' });
    await save();
    await mina.button('Back').click();

    await mina.button(/^Members/).click();
    await mina.button(/^Sam Lee/).click();
    await mina.role('radio', 'Electrics').click();
    await mina.role('radio', '5').click();
    await save();
    await mina.fill({ 'Find people': 'electric' });
    await expect(mina.button(/@example.com/)).toHaveText([/Sam Lee.*Electrics.*Level 5/]);
    await mina.button('Back').click();

    await mina.button(/^Permissions/).click();
    await expectAccessible(mina);
    await expect(sam.button(/Riverside fit-out/)).toBeVisible();
    await expect(sam.button('New project')).toHaveCount(0);
    await mina.button('Projects: Create, level 7').click();
    await mina.role('radio', '5').click();
    await expect(mina.text(/^That is 2 of 3 staff/)).toBeVisible();
    await save();
    await expect(sam.button('New project')).toBeVisible();
    await team.admin.patch('/workspace/permissions', { project: { view: 6 } });
    await expect(sam.text('Riverside fit-out')).toHaveCount(0);

    await sam.page.goto('/admin/permissions');
    await expect(sam.text('For admins only')).toBeVisible();
});

test('a member changes their name, signs out a lost device and leaves @phone', async ({ open, team }) => {
    const sam = await open(team.sam, '/profile');
    await sam.button('Change name').click();
    await sam.fill({ Name: 'Samuel Lee' });
    await sam.button('Save').click();
    await expect(sam.text('Samuel Lee')).toBeVisible();
    await expectAccessible(sam);

    await sam.button('Devices').click();
    await sam.button('Sign out Unnamed device').click();
    await sam.button('Sign out').click();
    await expect(sam.text('Unnamed device')).toHaveCount(0);
    expect(await team.sam.status('GET', '/me')).toBe(401);

    await sam.button('Back').click();
    await sam.button('Leave this workspace').click();
    await sam.button('Leave').click();
    await expect(sam.button('Create workspace')).toBeVisible();
    expect(await team.admin.get(`/members/${team.sam.id}`)).toMatchObject({ displayName: 'Samuel Lee', active: false });
});

test('a shared invite is revoked only after a question @phone', async ({ open, team: { admin } }) => {
    const { code } = await admin.post('/invites', { maxUses: 25 });
    const mina = await open(admin, '/members');
    await mina.press(new RegExp(`^${code}`), 'Revoke invite');
    await mina.role('alertdialog').getByRole('button', { name: 'Revoke invite' }).click();
    await expect(mina.text('Open invites')).toHaveCount(0);
    expect(await admin.all('/invites')).toEqual([]);
});

test('a member list that failed says so, rather than showing me alone @phone', async ({ open, team }) => {
    const mina = await open();
    await mina.page.route(/\/api\/members(\?|$)/, (route) => route.abort());
    await mina.signIn(team.admin, '/members');
    await expect(mina.button(/^Mina Park/)).toBeVisible();
    await expect(mina.text('This did not load')).toBeVisible();
});

test('a whole department is chosen at once @phone', async ({ open, team: { admin } }) => {
    const design = await admin.post('/departments', { name: 'Design' });
    const designers = await Promise.all(['Ada', 'Ben', '김지호'].map((name) => addColleague(admin, name)));
    for (const { id } of designers) await admin.patch(`/members/${id}/placement`, { departmentId: design.id });
    const mina = await open(admin, '/groups');
    await mina.press('New work group');
    await mina.fill({ Name: 'Designers', 'Find people': 'design' });
    await mina.press('Choose all 3', 'Save');
    await expect(mina.text('3 members')).toBeVisible();
    const [{ memberIds }] = await admin.all('/groups');
    expect(memberIds.sort()).toEqual(designers.map(({ id }) => id).sort());
});
