import { teamWithSpace } from '../server/testing/spaces.js';
import { postTopic } from '../server/testing/topics.js';
import { expect, test } from './support/fixtures.js';

const FIRST_VISIT_BYTES = 900_000;
const STAFF_SCRIPT = /\/staff-\w+\.js$/;

test("a guest's first visit downloads at most 900 KB, and the app itself only once @phone", async ({
    open,
    server,
}) => {
    const { admin, space } = await teamWithSpace(server);
    await postTopic(admin, space, { title: 'Door closer sticks' });
    const { code } = await admin.post(`/spaces/${space.id}/invites`, { email: 'first.visit@example.com' });
    const guest = await open();
    const responses = [];
    guest.page.on('response', (response) => responses.push(response));

    await guest.page.goto(`/join/${code}`);
    await guest.fill({ 'Your name': 'Łucja Wójcik', Password: 'a long password' });
    await guest.button(/ and join$/).click();
    await guest.tab('Topics').click();
    await expect(guest.text(/Door closer sticks/)).toBeVisible();

    const sizes = await Promise.all(responses.map((response) => response.request().sizes()));
    const bytes = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
    expect(bytes).toBeLessThanOrEqual(FIRST_VISIT_BYTES);

    const files = responses.filter((response) => /\.(js|ttf|woff2|png)$/.test(response.url()));
    expect(files.filter((file) => file.url().endsWith('.woff2')).length).toBeGreaterThanOrEqual(4);
    expect(files.filter((file) => STAFF_SCRIPT.test(file.url()))).toEqual([]);
    for (const file of files) expect(file.headers()['cache-control']).toContain('immutable');
});

test("the staff's screens recover from a failed download and an upgrade, then open offline @phone", async ({
    open,
    team,
}) => {
    const device = await open();
    const { page } = device;
    await page.route(STAFF_SCRIPT, (route) => route.abort());
    await device.signIn(team.sam, '/calendar');
    await expect(device.text('This did not load')).toBeVisible();

    // After an upgrade, the page that the server gives names another script.
    const upgrade = (route) => route.fulfill({ contentType: 'text/html', body: '<script src="/index-new.js">' });
    const reloaded = page.waitForEvent('load');
    await page.route('/', upgrade, { times: 1 });
    await reloaded;
    await expect(page).toHaveURL('/calendar');
    await expect(device.text('This did not load')).toBeVisible();

    await page.unroute(STAFF_SCRIPT);
    await expect(device.tab('Calendar')).toHaveAttribute('aria-selected', 'true');

    await device.setOffline(true);
    await device.tab('Chat').click();
    await expect(device.role('heading', 'Chat')).toBeVisible();
});
