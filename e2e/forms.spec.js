import { buildForm, COST_FIELD, submitForm } from '../server/testing/forms.js';
import { teamWithSpace } from '../server/testing/spaces.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { addField, errorOf } from './support/forms.js';

async function sign(device) {
    await device.button('Sign: Signature').click();
    const pad = device.role('img', 'Signature pad');
    await pad.hover({ position: { x: 40, y: 120 } });
    await device.page.mouse.down();
    await pad.hover({ position: { x: 120, y: 40 } });
    await pad.hover({ position: { x: 240, y: 140 } });
    await device.page.mouse.up();
    await device.button('Use signature').click();
}

test('a form is reordered and previewed, takes 0 for a number, and is approved @phone', async ({ team, open }) => {
    const mina = await open(team.admin, '/forms');
    await mina.button('New form').click();
    await mina.fill({ Name: 'Purchase request' });
    await mina.role('radio', 'Purchase requests').click();
    await addField(mina, 'Size', 'Choice', { options: 'Small\nLarge', isOptional: true });
    await addField(mina, 'Cost', 'Number');
    // Turning the device must not take the sheet away.
    await mina.page.setViewportSize({ width: 844, height: 390 });
    await mina.button('Move Cost up').click();
    await mina.page.setViewportSize({ width: 390, height: 844 });
    await mina.button('Preview').click();
    await expect(mina.role('radio', 'Large')).toBeVisible();
    await mina.role('dialog', 'Preview').getByRole('button', { name: 'Close' }).click();
    await mina.button('Create form').click();

    await mina.button('Fill in').click();
    await mina.button('Submit').click();
    await expect(mina.role('alert')).toHaveCount(1);
    await expectAccessible(mina);
    await mina.field('Cost').fill('1,5');
    await expect(errorOf(mina, 'Cost')).toHaveText('Use a point for decimals, not a comma, as in 1.5');
    await mina.field('Cost').fill('0');
    await mina.button('Submit').click();
    await mina.button('Purchase request, Mina Park, Submitted').click();
    await mina.button('Approve').click();
    await expect(mina.text('Approved by Mina Park')).toBeVisible();
    const [{ fields, values }] = await team.admin.all('/form-submissions');
    expect(fields.map(({ label }) => label)).toEqual(['Cost', 'Size']);
    expect(values).toEqual({ [fields[0].key]: 0 });
});

test('a guest fills in a published form with a file and a signature, and learns why it was rejected @phone', async ({
    server,
    open,
}) => {
    const { admin, guest, space } = await teamWithSpace(server);
    const fields = [
        { key: 'due', label: 'Needed by', type: 'date' },
        { key: 'areas', label: 'Areas', type: 'multiChoice', options: ['Counter', 'Seating'] },
        { key: 'sketch', label: 'Sketch', type: 'file' },
        { key: 'signed', label: 'Signature', type: 'signature' },
    ].map((field) => ({ ...field, required: true }));
    await buildForm(admin, { name: 'Change request', fields });
    const pane = `/spaces/${space.id}?segment=forms`;
    const [mina, ana] = await Promise.all([open(admin, pane), open(guest, pane)]);
    await expect(ana.text('No forms yet')).toBeVisible();
    await mina.button('Choose forms').click();
    await mina.role('switch', 'Change request').click();

    await ana.button(/^Change request, Purchase/).click();
    await ana.button('Submit').click();
    await expect(ana.text('Check the 4 fields marked above.')).toBeVisible();
    await ana.fill({ 'Needed by': '2027-06-03' });
    await ana.role('checkbox', 'Seating').click();
    const chooser = ana.page.waitForEvent('filechooser');
    await ana.button('Document').click();
    await (await chooser).setFiles({ name: 'sketch.txt', mimeType: 'text/plain', buffer: Buffer.from('Here') });
    await sign(ana);
    await ana.setOffline(true);
    await ana.button('Submit').click();
    await expect(ana.role('dialog', 'Change request').getByRole('alert')).toHaveText(/connection|reach/i);
    await ana.setOffline(false);
    await ana.button('Submit').click();
    await ana.button('Change request, Ana Ruiz, Submitted').click();
    await expect(ana.text('Waiting for an approver')).toBeVisible();

    await mina.page.goto('/');
    await mina.button(/^Change request, Ana Ruiz asks for approval/).click();
    await expect(mina.text('3 Jun 2027')).toBeVisible();
    await expect(mina.button('sketch.txt')).toBeVisible();
    await expect(mina.role('img', 'Signature, signed').locator('path')).toHaveAttribute('d', /^M0 80L.* 200 100$/);
    await expectAccessible(mina);
    await mina.button('Reject').click();
    await mina.fill({ Reason: 'That wall is listed.' });
    await mina.button('Reject and send the reason').click();
    await expect(ana.text('Rejected by Mina Park')).toBeVisible();
    await expect(ana.text('That wall is listed.')).toBeVisible();
    await expect(mina.button('Correct and submit again')).toHaveCount(0);
    await ana.press('Correct and submit again');
    await expect(ana.field('Needed by')).toHaveValue('2027-06-03');
});

test('a rejected purchase is corrected from its own answers, as far as the form still takes them', async ({
    open,
    team: { admin, sam },
}) => {
    const item = { key: 'item', label: 'Item', type: 'text' };
    const budget = { key: 'budget', label: 'Budget', type: 'multiChoice', options: ['Studio', 'Site'] };
    const signed = { key: 'signed', label: 'Signature', type: 'signature' };
    const form = await buildForm(admin, { fields: [item, COST_FIELD, budget, signed] });
    const answers = { item: 'Plotter', cost: 2400, budget: ['Studio', 'Site'], signed: { typedName: 'Sam Lee' } };
    const { id } = await submitForm(sam, form, answers);
    await admin.post(`/form-submissions/${id}/decision`, { status: 'rejected', reason: 'Too dear' });
    await admin.patch(`/forms/${form.id}`, { fields: [item, COST_FIELD, { ...budget, options: ['Studio'] }, signed] });

    const device = await open(sam, `/submissions/${id}`);
    await device.press('Correct and submit again');
    await expect(device.field('Cost')).toHaveValue('2,400');
    await device.fill({ Cost: '900' });
    await device.press('Submit');
    await expect(device.text('Waiting for Mina Park')).toBeVisible();
    const [{ values }] = await admin.all('/form-submissions?status=submitted');
    expect(values).toEqual({ item: 'Plotter', cost: 900, budget: ['Studio'] });
});

test('a long form keeps its title within reach after an error, and a text answer grows @phone', async ({
    open,
    team,
}) => {
    const fields = [...'abcdefghijkl'].map((key) => ({ key, label: `Question ${key}`, type: 'text', required: true }));
    const form = await buildForm(team.admin, { fields });
    const sam = await open(team.sam, `/forms/${form.id}`);
    await sam.press('Fill in', 'Submit');
    const first = sam.field('Question a');
    await expect(first).toBeFocused();
    const stuckFrames = (field) => {
        const stuck = [];
        for (let each = field; each; each = each.parentElement)
            if (each.scrollTop > 0 && getComputedStyle(each).overflowY === 'hidden') stuck.push(each.scrollTop);
        return stuck;
    };
    await first.evaluate((field) => field.scrollIntoView());
    // While the sheet slides up, it hangs below the window.
    await expect.poll(() => first.evaluate(stuckFrames)).toEqual([]);

    const { height } = await first.boundingBox();
    await first.fill('One\nTwo\nThree');
    expect((await first.boundingBox()).height).toBeGreaterThan(1.5 * height);
});
