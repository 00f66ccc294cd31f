import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { upload } from '../server/testing/files.js';
import { teamWithPartner } from '../server/testing/tasks.js';
import { placeOf } from '../server/testing/topics.js';
import { expect, test } from './support/fixtures.js';

async function addPlan(device, content) {
    const chooser = device.page.waitForEvent('filechooser');
    await device.press('Add files', 'Document');
    await (await chooser).setFiles({ name: 'Plan.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('staff, a customer and a partner take a job from request to handover @phone', async ({ open, server }) => {
    test.slow();
    const { admin, guest, partner, space, partnerSpace } = await teamWithPartner(server);
    await upload(partner, { ...placeOf(partnerSpace), name: 'Oak invoice.txt' });
    const [mina, ana, tom] = await Promise.all([
        open(admin, '/spaces'),
        open(guest, `/spaces/${space.id}`),
        open(partner, `/spaces/${partnerSpace.id}`),
    ]);

    await test.step('the customer makes a request, and staff take it up', async () => {
        await ana.tab('Topics').click();
        await ana.press('New request');
        await ana.fill({ Title: 'A new counter' });
        await ana.press('Send request');
        await mina.press(/^Harbour Cafe.*1 waiting on us.*1 unread/);
        await mina.tab('Topics').click();
        await mina.press(/^#1 A new counter/, 'In progress');
        await mina.role('radio', 'Internal note').click();
        await mina.fill({ 'Note for staff only': 'Oak quoted 900, so charge 1,400' });
        await mina.press('Send', 'Back');
        await expect(ana.cards('status-panel')).toContainText('In progress');
        await ana.press('Back');
    });

    await test.step('the plan takes three versions to be approved', async () => {
        await Promise.all([mina, ana].map((device) => device.tab('Files').click()));
        await addPlan(mina, 'first');
        await mina.button('Options for Plan.txt').waitFor();
        await addPlan(mina, 'second');
        await mina.fill({ 'What changed': 'A longer counter' });
        await mina.press('Upload version 2');
        await ana.press('Plan.txt');
        await expect(ana.text('Version 2 · current')).toBeVisible();
        await mina.press('Plan.txt', 'Ask for approval');
        await mina.role('checkbox', 'Ana Ruiz').click();
        await mina.press('Ask', 'Back');
        await ana.press('Request changes');
        await ana.fill({ 'What should change': 'Move the pendants' });
        await ana.press('Send');
        await expect(mina.text('Changes requested')).toBeVisible();

        await addPlan(mina, 'third');
        await mina.fill({ 'What changed': 'Pendants moved' });
        await mina.press('Upload version 3');
        await expect(ana.text('Version 3 · current')).toBeVisible();
        // Ana, who was asked last time, is chosen already.
        await mina.press('Plan.txt', 'Ask for approval', 'Ask', 'Back');
        await ana.press('Approve v3', 'Approve version 3');
        await expect(mina.text('Approved')).toBeVisible();
        await ana.press('Back');
    });

    await test.step("the partner's report reaches the customer in the staff's words", async () => {
        await tom.press(/^Joinery, .*Assigned to you/, 'Done', 'Report progress');
        await tom.fill({ 'Percent done': '100', Note: 'Fitted. Our invoice follows.' });
        await tom.press('Send report');
        await Promise.all([mina, ana].map((device) => device.tab('Progress').click()));
        await mina.press('Publish to Harbour Cafe');
        await mina.fill({ Note: 'Your counter is in' });
        await mina.press('Publish');
        await expect(ana.cards('update')).toContainText('Your counter is in');
        await expect(ana.text('1 of 1 task done').last()).toBeVisible();
    });

    await test.step('the customer signs off', async () => {
        await mina.tab('Topics').click();
        await mina.press(/^#1 A new counter/, 'Ready to sign off', 'Back');
        await ana.press('Back');
        await ana.tab('Waiting').click();
        await ana.press(/^#1 A new counter, Ready for your sign-off/, 'Signed off', 'Back');
        await expect(mina.cards('topic')).toContainText('Signed off');
    });

    await test.step('staff archive the space, and the customer takes the handover', async () => {
        await mina.press('Space menu', 'Archive space');
        await mina.role('alertdialog').getByRole('button', { name: 'Archive space' }).click();
        await ana.tab('Spaces').click();
        await ana.press(/^Harbour Cafe.*Archived/);
        await ana.tab('Files').click();
        await expect(ana.button('Add files')).toBeHidden();
        const download = ana.page.waitForEvent('download');
        await ana.press('Folder options', /^Download everything as a ZIP/);
        const zip = unzipSync(await readFile(await (await download).path()));
        expect(Object.keys(zip).sort()).toEqual(['Plan.txt', 'index.csv']);
        expect(strFromU8(zip['Plan.txt'])).toBe('third');
        expect(strFromU8(zip['index.csv'])).toMatch(
            /Move the pendants[^]*Pendants moved|Pendants moved[^]*Move the pendants/,
        );
    });

    const storedOn = ({ page }) => page.evaluate(() => JSON.stringify(localStorage) + document.body.innerText);
    expect(await storedOn(ana)).not.toMatch(/Oak|invoice|margin|1,400/);
    expect(await storedOn(tom)).not.toMatch(/Harbour|Ana Ruiz|margin|1,400|Plan\.txt/);
});
