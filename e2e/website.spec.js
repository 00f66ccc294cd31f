import { linkSite } from '../server/testing/forms.js';
import { expect, test } from './support/fixtures.js';

test('a request is taken up from Home, and a note never replaces another unasked @phone', async ({ team, open }) => {
    const site = await linkSite(team.admin);
    await site.send({ externalId: 'q1', kind: 'inquiry', customerName: 'Omar Haddad', summary: 'Do you deliver?' });
    const email = 'priya@example.com?bcc=eve@example.com';
    const { id } = await site.send({ externalId: '1042', customerName: 'Priya Nair', email, summary: '<b>Lamp</b>' });
    const mina = await open(team.admin);
    await expect(mina.button('Website, 2 new')).toBeVisible();
    await mina.button(/Priya Nair/).click();
    await expect(mina.text('<b>Lamp</b>')).toBeVisible();
    expect(await mina.role('link', email).getAttribute('href')).not.toContain('?');
    await expect(mina.text('Reply note · not sent to the customer')).toBeVisible();

    await mina.role('radio', 'In progress').click();
    await expect(mina.role('radio', 'In progress')).toBeChecked();
    await mina.button('Add a note').click();
    await mina.fill({ Note: 'Ships on Monday.' });
    await team.admin.patch(`/site-requests/${id}`, { note: 'From the other desk' });
    await mina.button('Save').click();
    await mina.button('Replace').click();
    await expect(mina.role('dialog')).toHaveCount(0);
    expect(await team.admin.get(`/site-requests/${id}`)).toMatchObject({
        state: 'in_progress',
        note: 'Ships on Monday.',
    });

    await mina.button('Back').last().click();
    await mina.button('Website, 1 new').click();
    await mina.button('State: All').click();
    await mina.button('New').click();
    await expect(mina.button(/, (Order|Inquiry), /)).toHaveText([/Omar Haddad/]);
    await mina.page.route('**/api/site-requests?*', (route) => route.abort());
    await site.send({ externalId: '1043', customerName: 'Lena Fischer', summary: 'Stool' });
    await expect(mina.text('This could not be updated.')).toBeVisible();
    await mina.page.unrouteAll();
    await mina.button(/^This could not be updated/).click();
    await expect(mina.button(/, (Order|Inquiry), /)).toHaveCount(2);

    await mina.button('Linked sites').click();
    await mina.button('Send a test').click();
    await expect.poll(() => team.admin.get('/site-requests/summary')).toEqual({ newCount: 3 });
});
