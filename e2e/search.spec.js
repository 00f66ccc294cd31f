import { addComment, postTopic } from '../server/testing/topics.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('one search finds every kind of thing, marks the match, follows edits and opens in context', async ({
    open,
    team,
}) => {
    const { admin, sam, project, threadId } = team;
    const say = (text) => admin.post(`/threads/${threadId}/messages`, { text });
    await say('Café 주간회의를 시작합니다');
    await Promise.all(Array.from({ length: 60 }, (_, n) => say(`Later ${n}`)));
    const topic = await postTopic(admin, project, { title: 'Tiles for the cafe' });
    const comment = await addComment(admin, topic, `${'Some words first. '.repeat(30)}The CAFE wants green.`);

    const device = await open(sam, '/');
    const matches = device.page.getByTestId('match').filter({ visible: true });
    await device.button('Search').click();
    await device.fill({ 'Search for anything': 'c' });
    await expect(device.text(/Type at least 2 characters/)).toBeVisible();
    await device.fill({ 'Search for anything': 'cafe' });
    await expect(device.page.getByRole('heading', { name: /· \d/ })).toHaveText([
        'Topics · 1',
        'Comments · 1',
        'Messages · 1',
    ]);
    await expect(matches).toContainText(['cafe', 'CAFE', 'Café']);
    await expectAccessible(device);
    await admin.delete(`/comments/${comment.id}`);
    await expect(device.text('Comments · 1')).toHaveCount(0);

    await device.fill({ 'Search for anything': '회의' });
    await expect(matches).toHaveText(['회의']);
    await device.role('link').click();
    await expect(device.message('주간회의를')).toBeInViewport();

    await device.page.goBack();
    await device.setOffline(true);
    await device.fill({ 'Search for anything': 'river' });
    await expect(device.role('link')).toHaveText([/Riverside fit-outProject/, /Riverside fit-outChat/]);
    await device.fill({ 'Search for anything': 'mina' });
    await expect(device.text(/cannot be reached/)).toBeVisible();
    await device.setOffline(false);
    await device.role('link', /^Mina Park/).click();
    await device.button('Send a message').click();
    await expect(device.role('heading', 'Mina Park')).toBeVisible();
});
