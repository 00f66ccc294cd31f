import { linkSite } from '../server/testing/forms.js';
import { tcb } from '../server/testing/tcb.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('acceptance 12: an order from the site stand-in appears on the desk as new, and a notification arrives', async ({
    team,
    open,
}) => {
    const mina = await open(team.admin, '/admin');
    await mina.button(/^Linked sites/).click();
    await mina.button('Link a site').click();
    await mina.fill({ Name: 'Acme shop' });
    await mina.button('Get its address and secret').click();
    await mina.button('Show the secret').click();
    const [address, secret] = [await mina.text(/\/webhook$/).innerText(), await mina.text(/^whsec_/).innerText()];
    await expectAccessible(mina);
    await mina.page.goto('/website');
    await expect(mina.text('No requests yet')).toBeVisible();

    const posting = tcb(['site-stand-in', address, '--secret', secret], {});
    await mina.role('link', /Website request · Order from Test customer/).click({ timeout: 30_000 });
    expect((await posting).code).toBe(0);
    await expect(mina.role('radio', 'New')).toBeChecked();
    await expect(mina.text('Reply note · not sent to the customer')).toBeVisible();
    await expectAccessible(mina);
    await mina.page.goto('/website');
    await expect(mina.button('Test customer, Order, New')).toContainText('49.50 USD');
});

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
    await mina.button('Linked sites').click();
    await mina.button('Send a test').click();
    await expect.poll(() => team.admin.get('/site-requests/summary')).toEqual({ newCount: 2 });
});
