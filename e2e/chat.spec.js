import { chooseOn, chooseOption } from './support/chat.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const bothInThread = (open, { admin, sam, threadId }) =>
    Promise.all([admin, sam].map((person) => open(person, `/chat/${threadId}`)));

/** How many points down its middle really take a tap, whatever overlaps it. */
const tappableHeightOf = (target) =>
    target.evaluate((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const takesTap = (_, down) => element.contains(document.elementFromPoint(x + width / 2, y + down));
        return Array.from({ length: Math.round(height) }).filter(takesTap).length;
    });

test('two people mention, reply, react, edit, pin, forward and delete', async ({ open, team }) => {
    const direct = await team.sam.post('/threads', { type: 'direct', memberIds: [team.jo.id] });
    const [mina, sam] = await bothInThread(open, team);

    await sam.text('Say hello to get things going.').waitFor();
    await mina.field('Message').pressSequentially('**Leak** at example.com/wall @s');
    await expect(sam.text('Mina Park is typing…')).toBeVisible();
    await mina.button('@Sam Lee').click();
    await mina.field('Message').press('Enter');
    await expect(sam.message('Leak at example.com/wall @Sam Lee')).toBeVisible();
    await expect(sam.role('link', 'example.com/wall')).toHaveAttribute('href', 'http://example.com/wall');
    await expect.poll(() => tappableHeightOf(mina.button(/Read by 1$/))).toBeGreaterThanOrEqual(44);
    await mina.button(/Read by 1$/).click();
    await expect(mina.role('list', 'Read')).toContainText('Sam Lee');
    await mina.button('Close').click();

    await chooseOn(sam, 'Leak', '👍');
    await mina.role('checkbox', '👍 1').click();
    await expect(sam.role('checkbox', '👍 2')).toBeVisible();
    await chooseOn(sam, 'Leak', 'Forward');
    await sam.button('Forward to Jo Okafor').click();
    await expect
        .poll(() => team.jo.all(`/threads/${direct.id}/messages`))
        .toMatchObject([{ forwardedFromId: team.admin.id }]);
    await chooseOn(sam, 'Leak', 'Pin');
    await expect(mina.button(/^1 pinned · /)).toBeVisible();

    await chooseOn(sam, 'Leak', 'Reply');
    await sam.say('On my way');
    await chooseOn(mina, '👍', 'Edit');
    await mina.fill({ Text: 'Only condensation' });
    await mina.button('Save').click();
    await expect(sam.message('On my way')).toContainText('Only condensation');
    await expectAccessible(sam);

    await chooseOn(mina, 'edited', 'Delete');
    await mina.role('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(sam.message('Message deleted')).toHaveCount(2);
    await expect(sam.page.getByText('condensation')).toHaveCount(0);
});

test('a notice waits for confirmation, and a meeting posts its card @phone', async ({ open, team }) => {
    const [mina, sam] = await bothInThread(open, team);
    await chooseOption(mina, 'Send a notice');
    await mina.fill({ Notice: 'Hard hats from Monday' });
    await mina.button('Send notice').click();
    await mina.button('Your notice waits for 1 person').click();
    await mina.button('Remind them').click();
    await expect
        .poll(() => team.sam.all('/notifications'))
        .toContainEqual(expect.objectContaining({ kind: 'reminder' }));
    await sam.button('Confirm').click();
    await expect(mina.role('list', 'Confirmed')).toContainText('Sam Lee');
    await expect(sam.button('Confirm')).toBeHidden();

    // The room is elsewhere, so this notes where the browser was sent instead of going there.
    await sam.page.evaluate(() => (window.open = (url) => (window.opened = url)));
    await sam.button('Start a video meeting').click();
    await sam.fill({ 'Link to the room': 'http://rooms.example/1' });
    await sam.button('Post and join').click();
    await expect(sam.role('alert')).toHaveText(/https/);
    await sam.button('Close').click();
    await sam.button('Discard').click();

    await mina.page.goto('/meeting-service');
    await mina.fill({ 'Service name': 'Jitsi', 'Room address': 'meet.example.com' });
    await mina.button('Save').click();
    await expect(mina.button('Unlink the service')).toBeVisible();
    await sam.button('Start a video meeting').click();
    await expect(sam.message('meet.example.com')).toContainText('Join');
    expect(await sam.page.evaluate(() => window.opened)).toMatch(/^https:\/\/meet\.example\.com\/\w{20}$/);
});

test('groups are started, muted, changed and left, and a work group gets its chat', async ({ open, team }) => {
    const [mina, sam] = await Promise.all([open(team.admin, '/groups'), open(team.sam, '/chat')]);
    await mina.button('New work group').click();
    await mina.fill({ Name: 'Joiners' });
    await mina.role('checkbox', 'Sam Lee').click();
    await mina.button('Save').click();
    await sam.role('tab', 'Group').click();
    await expect(sam.button(/^Joiners, /)).toBeVisible();
    await expect(sam.button(/^Riverside fit-out, /)).toBeHidden();

    await sam.button('New chat').click();
    for (const name of ['Jo Okafor', 'Mina Park']) await sam.role('checkbox', name).click();
    await sam.fill({ 'Group name': 'Lunch' });
    await sam.role('dialog').getByRole('button', { name: 'Start chat' }).click();
    await chooseOption(sam, 'Mute except for mentions');
    await chooseOption(sam, 'Pin this chat');
    await expect
        .poll(() => team.sam.all('/threads'))
        .toContainEqual(expect.objectContaining({ name: 'Lunch', mute: 'exceptMentions', isPinned: true }));

    await chooseOption(sam, 'Details');
    await sam.button('Name and members').click();
    await expect(sam.text(/will see the whole history/)).toBeVisible();
    await sam.role('checkbox', 'Jo Okafor').click();
    await sam.button('Save').click();
    await expect(sam.role('heading', '2 members')).toBeVisible();
    await sam.button('Leave this chat').click();
    await sam.role('alertdialog').getByRole('button', { name: 'Leave this chat' }).click();
    await expect(sam.button(/^Joiners, /)).toBeVisible();
    await expect(sam.button(/^Lunch, /)).toBeHidden();
});

test('case 6: Enter ends a composition first, and then sends one whole message @phone', async ({ open, team }) => {
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await sam.field('Message').click();
    const input = await sam.context.newCDPSession(sam.page);
    const compose = (text) => input.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    for (const syllable of '안녕하세') {
        await compose(syllable);
        await input.send('Input.insertText', { text: syllable });
    }
    await compose('요');
    await input.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
    await input.send('Input.insertText', { text: '요' });
    await sam.page.keyboard.press('Enter');
    await expect(sam.field('Message')).toHaveValue('');

    await sam.page.keyboard.type('one');
    await sam.page.keyboard.press('Shift+Enter');
    await sam.page.keyboard.type('two');
    await sam.page.keyboard.press('Enter');
    await expect
        .poll(() => team.sam.all(`/threads/${team.threadId}/messages`))
        .toMatchObject([{ text: '안녕하세요' }, { text: 'one\ntwo' }]);

    const long = `https://example.com/${'a'.repeat(200)}`;
    await sam.say(long);
    const { x, width } = await sam.role('link', long).boundingBox();
    expect(x + width).toBeLessThan(sam.page.viewportSize().width);

    await sam.say('x'.repeat(10_001));
    await expect(sam.role('alert')).toHaveText('Use at most 10,000 characters');
    await expect(sam.field('Message')).toHaveValue('x'.repeat(10_001));
});

test('the keyboard chooses a mention, cancels a reply and edits the last message @phone', async ({ open, team }) => {
    await team.admin.patch(`/projects/${team.project.id}`, { addMemberIds: [team.jo.id] });
    const path = `/threads/${team.threadId}/messages`;
    await team.admin.post(path, { text: 'Who has the key?' });
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    const { keyboard } = sam.page;
    await chooseOn(sam, 'the key', 'Reply');
    await expect(sam.field('Message')).toBeFocused();
    await keyboard.press('Escape');
    await keyboard.type('@');
    await keyboard.press('Enter');
    await keyboard.type('or @');
    for (const key of ['ArrowDown', 'Tab', 'Enter']) await keyboard.press(key);
    await expect(sam.message('@Jo Okafor or @Mina Park')).toContainText('sent');

    await keyboard.press('ArrowUp');
    await expect(sam.field('Text')).toBeFocused();
    await keyboard.type(' has it');
    await keyboard.press('Enter');
    await expect.poll(async () => (await team.sam.all(path))[1].text).toBe('@Jo Okafor or @Mina Park has it');
    expect((await team.sam.all(path))[1].quote).toBeUndefined();
    await expect(sam.field('Message')).toBeFocused();
});

test('offline work is pending, a late message says so, and a refused one keeps its text @phone', async ({
    open,
    team,
}) => {
    const other = await team.admin.post('/projects', { name: 'Showroom', memberIds: [team.sam.id] });
    await team.sam.post(`/threads/${team.threadId}/messages`, { text: 'Plumber at 10' });
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await sam.message('Plumber').waitFor();
    await sam.setOffline(true);
    await chooseOn(sam, 'Plumber', 'Edit');
    await sam.fill({ Text: 'Plumber at 11' });
    await sam.button('Save').click();
    await chooseOn(sam, 'Plumber', '✅');
    await expect(sam.message('Plumber at 11')).toContainText('pending');

    await sam.page.clock.setSystemTime(Date.now() - 30 * 60_000);
    await sam.say('Pour the slab now');
    await sam.page.clock.setSystemTime(Date.now());
    await chooseOn(sam, 'Pour the slab', 'Edit');
    await sam.fill({ Text: 'Pour the slab at noon' });
    await sam.press('Save');
    await sam.button('Back').click();
    await sam.button(/^Showroom, /).click();
    await sam.say('Too late for this one');
    await team.admin.patch(`/projects/${other.id}`, { removeMemberIds: [team.sam.id] });
    await sam.button('Back').click();
    await expect(sam.button(/^Riverside fit-out, /)).toContainText('Sending: Pour the slab at noon');
    await sam.setOffline(false);

    await sam.button('1 change was not sent').click();
    await expect(sam.role('dialog')).toContainText('Too late for this one');
    await sam.button('Discard').click();
    await sam.button(/^Riverside fit-out, /).click();
    await expect(sam.message('Pour the slab')).toContainText(/Written .*, delivered /);
    const [first] = await team.admin.all(`/threads/${team.threadId}/messages`);
    expect(first).toMatchObject({ text: 'Plumber at 11', reactions: [{ emoji: '✅' }] });
});
