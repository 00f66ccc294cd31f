import { signUpAdmin } from '../server/testing/client.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const say = (person, threadId, text) => person.post(`/threads/${threadId}/messages`, { text });

/** Headless Chromium has no tray, so this keeps what the page hands to the Notification API. */
function standInForTray() {
    window.tray = [];
    window.Notification = class {
        static permission = 'default';
        static requestPermission = async () => (window.Notification.permission = 'granted');
        constructor(title, options) {
            window.tray = [
                ...window.tray.filter(({ tag }) => tag !== options.tag),
                Object.assign(this, { title }, options),
            ];
        }
        close() {
            window.tray = window.tray.filter((each) => each !== this);
        }
    };
    document.hasFocus = () => false;
}

test('a mention raises a toast that opens it, but not while its thread is open or its kind is muted', async ({
    open,
    team,
}) => {
    const { admin, threadId } = team;
    const sam = await open(team.sam, '/profile/notifications');
    const toast = sam.page.getByRole('status').getByRole('link');
    await expect(sam.role('switch', 'Mention')).toBeChecked();
    await expectAccessible(sam);
    await sam.role('switch', 'Direct message').click();
    await sam.button('Back').click();

    const direct = await admin.post('/threads', { type: 'direct', memberIds: [team.sam.id] });
    await say(admin, direct.id, 'Lunch?');
    await expect(sam.button('Notifications, 1 unread')).toBeVisible();
    expect(await toast.count()).toBe(0);

    await say(admin, threadId, '@Sam Lee the **plumber** is here');
    await toast.filter({ hasText: '@Sam Lee the plumber is here' }).click();
    await expect(sam.message('is here')).toBeVisible();
    await say(admin, threadId, '@Sam Lee and he has parked');
    await expect(sam.message('has parked')).toBeVisible();
    expect(await toast.count()).toBe(0);
    await expect.poll(() => team.sam.get('/notifications/count')).toEqual({ unread: 1 });

    await sam.page.goto('/');
    await sam.button('Notifications, 1 unread').click();
    await sam.tab('Unread').click();
    await expect(sam.button('Unread, Direct message, Mina Park, Lunch?')).toBeVisible();
    await expectAccessible(sam);
    await sam.button('Mark all as read').click();
    await expect(sam.text('You are all caught up')).toBeVisible();
});

test("the browser's own alert follows edits and deletions, and a mail's link changes workspace @phone", async ({
    open,
    team,
    server,
}) => {
    const { admin, threadId } = team;
    const sam = await open();
    await sam.page.addInitScript(standInForTray);
    await sam.signIn(team.sam, '/inbox');
    await sam.button('Turn on').click();
    await expect(sam.button('Turn on')).toHaveCount(0);
    const tray = () =>
        sam.page.evaluate(() => window.tray.map(({ body, silent }) => `${body}${silent ? ' (silent)' : ''}`));

    const { id } = await say(admin, threadId, '@Sam Lee code 1234');
    await expect.poll(tray).toEqual(['@Sam Lee code 1234']);
    await admin.patch(`/messages/${id}`, { text: '@Sam Lee ask me' });
    await expect.poll(tray).toEqual(['@Sam Lee ask me (silent)']);
    await admin.delete(`/messages/${id}`);
    await expect.poll(tray).toEqual([]);
    await expect(sam.text('No notifications yet')).toBeVisible();

    const ana = await signUpAdmin(server, 'Ana Ruiz', { name: 'Harbour Cafe' });
    const there = await team.sam.post('/workspaces/join', { code: (await ana.post('/invites')).code });
    await say(ana, (await ana.post('/threads', { type: 'direct', memberIds: [there.id] })).id, 'Welcome');
    const { items } = await team.sam.call('GET', '/notifications', undefined, { 'x-workspace-id': ana.workspaceId });
    await sam.page.goto(`/inbox/${ana.workspaceId}/${items[0].id}`);
    await expect(sam.message('Welcome')).toBeVisible();
});
