import { picture } from '../server/testing/files.js';
import { addGuest, teamWithSpace } from '../server/testing/spaces.js';
import { setNamed } from '../server/testing/status.js';
import { addComment, postTopic, pressLabel } from '../server/testing/topics.js';
import { chooseOn } from './support/chat.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const shown = (device, testId) => device.page.getByTestId(testId).filter({ visible: true });
const commentOn = (device, text) => shown(device, 'comment').filter({ hasText: text });
const inDialog = (device, name) => device.role('dialog', name);

async function reply(device, box, text) {
    await device.field(box).fill(text);
    await device.button('Send').click();
}

test('a comment with a file waits offline, then is sent and read @phone', async ({ open, team }) => {
    const topic = await postTopic(team.admin, team.project, { title: 'Paint colour' });
    const [mina, sam] = await Promise.all([open(team.admin, `/topics/${topic.id}`), open(team.sam, '/topics/unread')]);
    await sam.button(/^#1 Paint colour, Unread/).click();
    await mina.button('Read by 1/1').waitFor();

    await sam.setOffline(true);
    const chooser = sam.page.waitForEvent('filechooser');
    await sam.button('Attach').click();
    await sam.button('Document').click();
    await (await chooser).setFiles({ name: 'swatch.txt', mimeType: 'text/plain', buffer: Buffer.from('Sage') });
    await expect(sam.button(/^Remove swatch/)).toBeVisible();
    await reply(sam, 'Comment', 'Sage');
    await expect(commentOn(sam, 'Sage')).toContainText('pending');
    await reply(sam, 'Comment', 'Wrong topic');
    await commentOn(sam, 'Wrong topic').getByRole('button').click();
    await sam.button('Delete comment').click();
    await sam.button('Delete').click();
    await expect(commentOn(sam, 'Wrong topic')).toBeHidden();
    await sam.setOffline(false);
    await expect(commentOn(mina, 'Sage')).toContainText(/Sam Lee.*swatch\.txt/);
    await expect(commentOn(sam, 'Sage')).toContainText('Read by 1/1');
    await expectAccessible(sam);
    await sam.button('Back').click();
    await expect(sam.text('You have read everything')).toBeVisible();
});

test('topics filter by unread and by owner @phone', async ({ open, team }) => {
    const { admin, project } = team;
    await postTopic(admin, project, { title: 'Hers' });
    await postTopic(team.sam, project, { title: 'His', ownerId: team.sam.id });
    const sam = await open(team.sam, `/projects/${project.id}`);
    await sam.tab('Topics').click();
    await sam.role('checkbox', 'Unread 1').click();
    await expect(shown(sam, 'topic')).toHaveText([/#1 Hers/]);
    await sam.role('checkbox', 'Unread 1').click();
    await sam.button('Owner filter').click();
    await sam.button('Sam Lee 1').click();
    await expect(shown(sam, 'topic')).toHaveText([/#2 His/]);
    await sam.button('Owner filter: Sam Lee').click();
    await sam.button('All 2').click();
    await expect(shown(sam, 'topic')).toHaveCount(2);
});

async function longTopic({ admin, project }, length) {
    const topic = await postTopic(admin, project);
    const comments = [];
    for (let n = 1; n <= length; n++) comments.push(await addComment(admin, topic, `Comment ${n}.`));
    return { topic, comments };
}

test('an approval finds its owner, is linked in chat, and is decided from the end of its comments @phone', async ({
    open,
    team,
}) => {
    const { admin, project, threadId } = team;
    const statusSetId = (await setNamed(admin, 'Approval')).id;
    const topic = await postTopic(team.sam, project, { title: 'Laser level', statusSetId });
    const [sam, mina] = await Promise.all([
        open(team.sam, `/topics/${topic.id}`, { permissions: ['clipboard-read', 'clipboard-write'] }),
        open(admin, `/chat/${threadId}`),
    ]);
    await expect(shown(sam, 'status-panel')).toContainText(
        'Only level 7 and above may press “Needs changes” or “Approved” or “Rejected”.',
    );
    await sam.press('Choose an owner');
    await sam.role('radio', 'Mina Park').click();
    await sam.press('Save', 'Topic options', 'Copy link');
    const text = await sam.page.evaluate(() => navigator.clipboard.readText());
    await team.sam.post(`/threads/${threadId}/messages`, { text });
    for (let n = 1; n <= 20; n++) await addComment(admin, topic, `Question ${n}.`);

    await mina.messages.getByRole('link', { name: '#1 Laser level' }).click();
    await mina.press('Jump to the latest comment');
    await expect(commentOn(mina, 'Question 20.')).toBeInViewport();
    await expect(mina.button('Status: In review').first()).toBeInViewport();
    await addComment(team.sam, topic, 'All answered.');
    await expect(commentOn(mina, 'All answered.')).toBeInViewport({ ratio: 1 });
    await mina.button('Status: In review').first().click();
    await mina.press('Approved');
    await expect(shown(sam, 'status-panel')).toContainText(/^StatusApproved/);
    await mina.press('Back');
    await expect(mina.field('Message')).toBeVisible();
});

test('a long topic pages, and only what is on screen with the app in front gets a receipt @phone', async ({
    open,
    team,
}) => {
    const { topic, comments } = await longTopic(team, 70);
    const readNow = async () =>
        (await team.admin.all(`/topics/${topic.id}/comments`)).filter((each) => each.readCount).map(({ body }) => body);

    const sam = await open(team.sam, `/topics/${topic.id}?comment=${comments[9].id}`);
    const batches = [];
    sam.page.on('request', (request) => request.method() === 'POST' && batches.push(request.url()));
    await expect(commentOn(sam, 'Comment 10.')).toBeInViewport();
    await expect.poll(readNow).toContain('Comment 10.');
    const read = await readNow();
    expect(read.length).toBeGreaterThan(3);
    expect(read.length).toBeLessThan(15);
    expect(batches.length).toBeLessThan(3);

    const setInFront = (isInFront) =>
        sam.page.evaluate(
            (value) => {
                Object.defineProperty(document, 'visibilityState', { value, configurable: true });
                document.dispatchEvent(new Event('visibilitychange'));
            },
            isInFront ? 'visible' : 'hidden',
        );
    await setInFront(false);
    await sam.button(/^\d+ new comments$/).click();
    await sam.page.waitForTimeout(1800);
    expect(await readNow()).toEqual(read);
    await setInFront(true);
    await expect.poll(async () => (await readNow()).length).toBeGreaterThan(read.length);

    await sam.page.goto(`/topics/${(await longTopic(team, 51)).topic.id}`);
    await expect(commentOn(sam, 'Comment 2.')).toBeVisible();
    await expect(commentOn(sam, 'Comment 1.')).toBeHidden();
    await sam.button('Show earlier comments').click();
    await expect(commentOn(sam, 'Comment 1.')).toBeInViewport();
    await reply(sam, 'Comment', 'Mine is last');
    await expect(commentOn(sam, 'Mine is last')).toBeInViewport();
    await sam.button('Options for the comment by Sam Lee').click();
    await sam.button('Edit comment').click();
    await inDialog(sam, 'Edit comment').getByLabel('Comment').fill('Mine is best');
    await sam.setOffline(true);
    await sam.button('Save').click();
    await expect(commentOn(sam, 'Mine is best')).toContainText('pending');
    await sam.setOffline(false);
    await expect(commentOn(sam, 'Mine is best')).toContainText('edited');
    await sam.button('Options for the comment by Sam Lee').click();
    await sam.button('Delete comment').click();
    await sam.button('Delete').click();
    await expect(commentOn(sam, 'Mine is best')).toBeHidden();
});

test("a message becomes a topic, and a press shows live on another device's chat card @phone", async ({
    open,
    team,
}) => {
    const { admin, project } = team;
    // The wanted project is the oldest, and so beyond the first page.
    for (let n = 1; n <= 51; n++) await admin.post('/projects', { name: `Job ${n}` });
    const thread = await admin.post('/threads', { type: 'group', name: 'Site', memberIds: [team.sam.id, team.jo.id] });
    await team.jo.post(`/threads/${thread.id}/messages`, { text: 'Water behind the east wall' });
    const path = `/chat/${thread.id}`;
    const [mina, sam] = [await open(admin, path), await open(team.sam, path)];

    await chooseOn(mina, 'Water behind', 'Make it a topic');
    await expect(mina.field('Title')).toHaveValue('Water behind the east wall');
    await mina.button('Post topic').click();
    await expect(mina.text('Choose where it belongs')).toBeVisible();
    await mina.page.getByPlaceholder(/Post in/).fill('river');
    await mina.role('radio', project.name).click();
    await mina.role('radio', 'Sam Lee').click();
    await mina.button('Post topic').click();
    await expect(shown(sam, 'topic-card')).toContainText(/Topic #1.*Owner: Sam Lee.*To do/);

    await sam.button('Status: To do').click();
    await inDialog(sam, 'Move to').getByRole('button', { name: 'Doing', exact: true }).click();
    await expect(shown(mina, 'topic-card')).toContainText('Doing');

    const jo = await open(team.jo, path);
    await admin.post(`/threads/${thread.id}/messages`, { text: 'After the card' });
    await expect(jo.message('After the card')).toBeVisible();
    await expect(shown(jo, 'topic-card')).toBeHidden();
});

test('staff write down a phoned request and edit it offline, and the guest signs it off @phone', async ({
    open,
    server,
}) => {
    const { admin, guest, space, ...team } = await teamWithSpace(server);
    const sam = await open(team.sam, `/spaces/${space.id}`);
    await sam.tab('Topics').click();
    await sam.button('New request').click();
    await sam.fill({ Title: 'Tap drips' });
    await sam.role('radiogroup', 'Requested by').getByRole('radio', { name: 'Ana Ruiz (guest)' }).click();
    await sam.button('Send request').click();
    await sam.button('Take this request').click();
    await expect(shown(sam, 'opening-post')).toContainText(/Requested by Ana Ruiz.*Owner: Sam Lee(?!.*pending)/);

    await sam.setOffline(true);
    await sam.button('Request options').click();
    await sam.button('Edit').click();
    await sam.fill({ Title: 'Bar tap drips', Details: 'Since Monday' });
    await sam.button('Save').click();
    await expect(shown(sam, 'opening-post')).toContainText(/Bar tap drips.*pending/);
    const [request] = await admin.all('/topics');
    await admin.patch(`/topics/${request.id}`, { title: 'Sink tap drips' });
    await sam.setOffline(false);
    await expect(shown(sam, 'opening-post')).toContainText(/Sink tap drips.*Since Monday/);
    await expect(sam.text('A later edit by Mina Park replaced yours. You had:')).toBeVisible();
    await sam.button('Use mine').click();
    await expect(shown(sam, 'opening-post')).toContainText('Bar tap drips');

    await sam.press('In progress');
    await sam.button('Status: In progress').click();
    await sam.press('Ready to sign off, with a note');
    await sam.field('Note').pressSequentially('New washer. Try it, @an');
    await sam.press('@Ana Ruiz', 'Move to Ready to sign off');
    const ana = await open(guest, '/waiting', { viewport: { width: 360, height: 640 } });
    const pill = ana.text('Ready for your sign-off');
    expect(await pill.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
    await pill.click();
    await expect(shown(ana, 'status-panel')).toContainText(/Your turn.*Sam LeeNew washer. Try it, @Ana Ruiz/);
    await ana.button('Signed off').click();
    await expect(shown(sam, 'status-panel')).toContainText('Signed off');
});

test('case 11: a guest reports with a photo and signs off, seeing only their space @phone', async ({
    open,
    server,
}) => {
    const { admin, guest, space, ...team } = await teamWithSpace(server);
    await addGuest(admin, (await admin.post('/spaces', { name: 'Oak & Co' })).id, 'Tom Oakley');
    const ana = await open(guest, `/spaces/${space.id}`);
    await ana.tab('Topics').click();
    await ana.button('New request').click();
    await ana.fill({ Title: 'Door closer sticks' });
    const chooser = ana.page.waitForEvent('filechooser');
    await ana.button('Photos').click();
    await (await chooser).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer: await picture() });
    await ana.button('Send request').click();
    await ana.button('Read by 0/2').click();
    await expect(ana.role('list', 'Not read yet')).toHaveText(/^MPMina ParkSLSam Lee$/);
    await ana.button('Close').click();
    await ana.field('Comment').pressSequentially('@');
    await expect(ana.button(/Sam Lee/)).toBeVisible();
    await expect(ana.button(/Tom Oakley|Jo Okafor|@Ana Ruiz/)).toBeHidden();
    await ana.field('Comment').clear();

    const sam = await open(team.sam, '/waiting');
    await sam.button(/^#1 Door closer sticks, Received/).click();
    await expect(sam.text('Shared with Harbour Cafe (1 guest)')).toBeVisible();
    await expect(shown(sam, 'opening-post')).toContainText('Ana RuizGuest');
    await expect(shown(sam, 'opening-post').getByRole('button', { name: /door\.jpg/ })).toBeVisible();
    await sam.role('radio', 'Internal note').click();
    await sam.field('Note for staff only').fill('Under warranty');
    await sam.page.reload();
    await expect(sam.field('Note for staff only')).toHaveValue('Under warranty');
    await sam.button('Send').click();
    await expect(commentOn(sam, 'Under warranty')).toContainText('guests cannot see this');
    await sam.role('radio', 'Shared reply').click();
    await reply(sam, 'Reply to Harbour Cafe', 'Fixed today');
    await expectAccessible(sam);
    await expect(shown(ana, 'comment')).toHaveText([/Fixed today/]);
    // The whole of its 44 points can be tapped.
    await shown(ana, 'comment')
        .getByRole('button', { name: /^Read by/ })
        .click({ position: { x: 8, y: 42 } });
    await ana.press('Close');

    const [request] = await admin.all('/topics');
    for (const label of ['In progress', 'Ready to sign off']) await pressLabel(team.sam, request, label);
    await expect(shown(ana, 'status-panel')).toContainText('Ready for your sign-off');
    await ana.button('Signed off').click();
    await expect(shown(sam, 'status-panel')).toContainText('Signed off');
});
