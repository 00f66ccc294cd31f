import { picture } from '../server/testing/files.js';
import { teamWithSpace } from '../server/testing/spaces.js';
import { historyOf, makeSet, setNamed } from '../server/testing/status.js';
import { postTopic, pressLabel } from '../server/testing/topics.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const inDialog = (device, title, name, role = 'button') =>
    device.role('dialog', title).getByRole(role, { name, exact: true });

const cardsAt = (device, label) => device.role('group', label).getByTestId('board-card');

/** Drags by a grip, once it has come to rest. */
async function drag({ page }, grip, dx, dy) {
    await grip.hover();
    const { x, y, width, height } = await grip.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
    await page.mouse.up();
}

test("a press shows live on another device's list, board and chat card, and can be undone", async ({ open, team }) => {
    const { admin, project, threadId } = team;
    const message = await admin.post(`/threads/${threadId}/messages`, { text: 'Water behind the wall' });
    const topic = await postTopic(admin, project, { title: 'Leak', fromMessageId: message.id });
    const other = await postTopic(team.sam, project, { title: 'Skip permit' });
    const [mina, sam] = await Promise.all([open(admin, `/topics/${topic.id}`), open(team.sam, `/chat/${threadId}`)]);

    const card = sam.page.getByTestId('topic-card');
    await expect(card).toContainText('To do');
    await mina.button('Doing').click();
    await expect(card).toContainText('Doing');

    await sam.page.goto(`/projects/${project.id}`);
    await sam.tab('Topics').click();
    const row = sam.page.getByTestId('topic').filter({ hasText: 'Leak' });
    await expect(row).toContainText('Doing');
    await mina.button('Done').click();
    await expect(row).toContainText('Done');
    await mina.button('Undo').click();
    await expect(row).toContainText('Doing');
    await expect(mina.page.getByTestId('status-entry').filter({ hasText: 'undid Done' })).toBeVisible();

    await sam.page.goto('/board');
    await expect(cardsAt(sam, 'Doing')).toContainText(['Leak']);
    await expectAccessible(sam);
    await mina.button('To do').click();
    await expect(cardsAt(sam, 'To do')).toContainText(['Leak', 'Skip permit']);

    await drag(sam, cardsAt(sam, 'To do').last().getByTestId('grip'), 70, 0);
    await expect(cardsAt(sam, 'Doing')).toContainText(['Skip permit']);
    await expect(sam.button('Status: Doing')).toBeAttached();

    await sam.button('Select several').click();
    for (const title of [/^#1 Leak/, /^#2 Skip permit/]) await sam.role('checkbox', title).click();
    await sam.button('Move to…').click();
    await inDialog(sam, 'Move 2 topics', 'Done', 'radio').click();
    await sam.button('Move').click();
    await expect(sam.role('dialog', '1 moved, 1 refused')).toContainText(/#1 Leak\s*Only the author/);
    expect(await historyOf(admin, other)).toEqual(['press To do > Doing', 'press Doing > Done']);
    await sam.button('Close').last().click();

    await sam.button('Chart').click();
    await expect(sam.role('img', 'To do: 1 topic, median under a minute')).toBeVisible();
});

test('an admin duplicates a set, reorders it, adds a rule, and deletes a button in use @phone', async ({
    open,
    team,
}) => {
    const { admin, project } = team;
    const topic = await pressLabel(admin, await postTopic(admin, project), 'Doing');
    const mina = await open(admin, '/status-sets');
    await mina.button('More for Work').click();
    await mina.button('Duplicate').click();
    await mina.fill({ Name: 'Joinery' });
    await mina.button('Add a button').click();
    await mina.fill({ Label: 'Drying' });
    await mina.button('Add rules').click();
    await mina.role('checkbox', 'A photo').click();
    await mina.role('checkbox', 'Any').click();
    for (const label of ['To do', 'Doing', 'Done']) await mina.role('checkbox', label).click();
    await mina.button('Apply').click();
    await expect(mina.text('“Drying” is not done, and no button may follow it.')).toBeVisible();
    await expect(mina.role('group', 'Preview').getByRole('button', { name: 'Drying' })).toBeVisible();
    await drag(mina, mina.page.getByTestId('grip').last(), 0, -60);
    await expectAccessible(mina);
    await mina.button('Save').click();
    await expect(mina.button('Edit Joinery')).toBeVisible();
    expect((await setNamed(admin, 'Joinery')).buttons).toMatchObject([
        { label: 'To do' },
        { label: 'Doing' },
        { label: 'Drying', needsPhoto: true, nextIds: [] },
        { label: 'Done' },
    ]);

    await mina.button('Edit Work').click();
    await inDialog(mina, 'Edit set', /^Edit Doing, /).click();
    await mina.button('Delete button').click();
    await inDialog(mina, 'Edit set', 'Save').click();
    await mina.role('radiogroup', '1 item at “Doing” moves to').getByRole('radio', { name: 'Done' }).click();
    await mina.button('Move and save').click();
    await expect(mina.text('2 buttons · No rules')).toBeVisible();
    expect((await historyOf(admin, topic)).at(-1)).toBe('reassign Doing > Done');
});

test('a guest decides offline with a photo, and is asked again since the status moved @phone', async ({
    open,
    server,
}) => {
    const { admin, guest, space } = await teamWithSpace(server);
    const set = await makeSet(admin, 'Repair', {
        Triage: { guestLabel: 'Received', who: 'team' },
        'Chase them': { guestLabel: 'Please check', who: 'team', turn: 'requester' },
        Rework: { guestLabel: 'Not fixed', who: 'guests', needsNote: true, needsPhoto: true },
    });
    await admin.patch(`/spaces/${space.id}`, { statusSetId: set.id });
    const topic = await postTopic(guest, space, { title: 'Door sticks' });
    const ana = await open(guest, `/topics/${topic.id}`);
    await ana.button('Status: Received').waitFor();
    await ana.setOffline(true);

    await ana.button('Not fixed').click();
    await ana.button('Move to Not fixed').click();
    await expect(ana.text('“Not fixed” needs a note')).toBeVisible();
    await ana.fill({ Note: 'It still sticks' });
    await ana.button('Move to Not fixed').click();
    await expect(ana.text('“Not fixed” needs a photo')).toBeVisible();
    const chooser = ana.page.waitForEvent('filechooser');
    await ana
        .role('dialog', 'Not fixed')
        .getByRole('button', { name: /^(Photo|Picture)/ })
        .click();
    await (await chooser).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer: await picture() });
    await ana.button(/^Remove door/).waitFor();
    await ana.button('Move to Not fixed').click();
    await expect(ana.page.getByTestId('status-entry')).toContainText(/Not fixed\s*pending/);

    await pressLabel(admin, topic, 'Chase them');
    await ana.setOffline(false);
    await expect(ana.role('dialog', 'Your press was not applied')).toContainText(/Please check.*It still sticks/s);
    expect(await historyOf(admin, topic)).toEqual(['press Triage > Chase them']);
    await inDialog(ana, 'Your press was not applied', 'Move to Not fixed').click();
    await expect
        .poll(() => admin.all(`/topics/${topic.id}/status/history`))
        .toMatchObject([
            { from: { label: 'Chase them' }, note: 'It still sticks', attachments: [{ name: 'door.jpg' }] },
            {},
        ]);
    await expect(ana.page.locator('body')).not.toContainText(/Triage|Chase them|Rework/);
});
