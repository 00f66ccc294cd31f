import { picture, upload } from '../server/testing/files.js';
import { chooseOption, fillThread } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

const varied = (n) => `Message ${n}.${' More words here.'.repeat(n % 5)}`;

async function scrollBy(device, pixels) {
    await device.page.getByTestId('messages').hover();
    await device.page.mouse.wheel(0, pixels);
    await device.page.waitForTimeout(80);
}

/** By the wheel alone: asked to scroll to a row, the browser may find it recycled for another message. */
async function scrollTo(device, text, step) {
    const isInView = ([row]) =>
        row?.getBoundingClientRect().bottom > 160 && row.getBoundingClientRect().top < innerHeight - 100;
    for (let turns = 0; turns < 200 && !(await device.message(text).evaluateAll(isInView)); turns++)
        await scrollBy(device, step);
    await expect(device.message(text)).toBeInViewport();
}

test('a thread opens at the first unread message, and is read on every device as it scrolls', async ({
    open,
    team,
}) => {
    await fillThread(team.admin, team.threadId, 300, varied);
    await team.sam.post(`/threads/${team.threadId}/read`, { seq: 100 });
    const [desk, sam] = await Promise.all([open(team.sam, '/chat'), open(team.sam, `/chat/${team.threadId}`)]);
    await expect(sam.message('Message 101.')).toContainText('200 new messages');
    await expect(sam.text('200 new messages')).toBeInViewport();
    await expect(desk.button(/^Riverside fit-out, 1\d\d unread/)).toBeVisible();

    await sam.button('Jump to the latest message').click();
    await expect(sam.message('Message 300.')).toBeInViewport();
    await expect(desk.button(/^Riverside fit-out, Mina/)).toBeVisible();
    await team.admin.post(`/threads/${team.threadId}/messages`, { text: 'And one more' });
    await expect(sam.message('And one more')).toBeInViewport();
    await expect(sam.button('Jump to the latest message')).toBeHidden();
});

test("what was missed starts at its first message, and an alert's link waits for catch-up @phone", async ({
    open,
    team,
}) => {
    const { admin, threadId } = team;
    await fillThread(admin, threadId, 1, () => 'Before the tunnel');
    const sam = await open(team.sam, `/chat/${threadId}`);
    const unreadCount = async () => (await team.sam.get(`/threads/${threadId}`)).unreadCount;
    await expect.poll(unreadCount).toBe(0);
    await sam.setOffline(true);
    await fillThread(admin, threadId, 60, varied);
    await sam.setOffline(false);
    await expect(sam.text('60 new messages')).toBeInViewport();
    await expect.poll(unreadCount).toBeLessThan(60);
    expect(await unreadCount()).toBeGreaterThan(30);

    await expect.poll(() => sam.stored()).toContain('Message 60.');
    await sam.page.goto('about:blank');
    const missed = await fillThread(admin, threadId, 100, (n) => `Later ${n}.`);
    const held = [];
    await sam.page.route('**/api/**', (route) => held.push(route));
    await sam.page.goto(`/chat/${threadId}?seq=${missed[39].seq}`);
    await sam.field('Message').waitFor();
    await sam.page.unrouteAll({ behavior: 'ignoreErrors' });
    await Promise.allSettled(held.map((route) => route.continue()));
    await expect(sam.message('Later 40.')).toBeInViewport();
});

test('a search hit and a quote open in context, and the thread pages both ways', async ({ open, team }) => {
    const sent = await fillThread(team.sam, team.threadId, 300, (n) => (n === 120 ? '주간회의를 합니다' : varied(n)));
    await team.sam.post(`/threads/${team.threadId}/messages`, { text: 'As I said', replyToId: sent[9].id });
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await sam.message('As I said').getByText('Message 10.').click();
    await expect(sam.message('Message 11.')).toBeInViewport();

    await chooseOption(sam, 'Search this chat');
    await sam.fill({ 'Words in a message': '회의' });
    await sam.role('link', /주간회의를/).click();
    await expect(sam.message('주간회의를')).toBeInViewport();
    await scrollTo(sam, 'Message 85.', -400);
    await scrollTo(sam, 'Message 165.', 400);

    await sam.say('Back to now');
    await expect(sam.message('Back to now')).toBeInViewport();
    await expect(sam.message('As I said')).toBeInViewport();
});

test('case 7: the text under the eye stays put as a message, an older page and a picture arrive @phone', async ({
    open,
    team,
}) => {
    const path = `/threads/${team.threadId}/messages`;
    await fillThread(team.sam, team.threadId, 150, varied);
    const photo = await upload(team.sam, { name: 'wall.jpg', bytes: await picture({ width: 600, height: 900 }) });
    await team.sam.post(path, { text: 'The wall.', attachmentIds: [photo.id] });
    await fillThread(team.sam, team.threadId, 98, (n) => varied(n + 151));

    const sam = await open();
    const held = [];
    const isHeld = ({ pathname, searchParams }) =>
        pathname.endsWith('/thumbnail') || searchParams.get('before') === '150';
    await sam.page.route(isHeld, (route) => held.push(route));
    await sam.signIn(team.sam, `/chat/${team.threadId}`);
    await sam.message('Message 249.').waitFor();
    await scrollTo(sam, 'The wall.', -400);
    await expect.poll(() => held.length).toBe(2);
    await sam.page.waitForTimeout(300);

    const topOfText = async () => Math.round((await sam.text('The wall.').boundingBox()).y);
    const before = await topOfText();
    async function expectStill(event) {
        await event;
        await sam.page.waitForTimeout(500);
        expect(Math.abs((await topOfText()) - before)).toBeLessThanOrEqual(1);
    }
    await expectStill(team.admin.post(path, { text: 'Just arrived' }));
    for (const route of held)
        await expectStill(Promise.all([sam.page.waitForResponse(route.request().url()), route.continue()]));
    await scrollTo(sam, 'Message 145.', -300);
});

test('a quote opens its message when hundreds are held @phone', async ({ open, team }) => {
    const { admin, threadId } = team;
    const messages = await fillThread(admin, threadId, 480);
    await admin.post(`/threads/${threadId}/messages`, { text: 'About that', replyToId: messages[199].id });
    await team.sam.post(`/threads/${threadId}/read`, { seq: 481 });
    const sam = await open(team.sam, `/chat/${threadId}`);
    await scrollTo(sam, 'Message 50.', -600);
    await sam.button('Jump to the latest message').click();
    await sam.message('About that').getByText('Message 200.').click();
    await expect(sam.message('Message 201.')).toBeInViewport();
    await expect(sam.button('Jump to the latest message')).toBeVisible();
});

test('a reader at the end stays there through a long burst, and may still scroll back @phone', async ({
    open,
    team,
}) => {
    await fillThread(team.sam, team.threadId, 60, (n) => `Earlier ${n}.`);
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await expect(sam.message('Earlier 60.')).toBeInViewport();
    for (let burst = 0; burst < 20; burst++)
        await fillThread(team.admin, team.threadId, 50, (n) => varied(burst * 50 + n));
    await expect(sam.message('Message 1000.')).toBeInViewport();

    await scrollTo(sam, 'Message 970.', -300);
    await fillThread(team.admin, team.threadId, 5, (n) => `Later ${n}.`);
    await expect(sam.button(/^Jump to the latest message/)).toContainText('5');
    await expect(sam.message('Message 970.')).toBeInViewport();
});
