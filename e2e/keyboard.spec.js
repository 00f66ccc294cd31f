import { buildForm } from '../server/testing/forms.js';
import { expect, test } from './support/fixtures.js';

test('the keyboard reaches only what shows, works every kind of control, and keeps its place @phone', async ({
    open,
    team,
}) => {
    const fields = [
        { key: 'cost', label: 'Cost', type: 'number', required: true },
        { key: 'areas', label: 'Areas', type: 'multiChoice', options: ['Counter', 'Seating'] },
        { key: 'signed', label: 'Signature', type: 'signature', required: true },
    ];
    await buildForm(team.admin, { fields });
    const mina = await open(team.admin);
    const { keyboard } = mina.page;
    const press = async (...keys) => {
        for (const key of keys) await keyboard.press(key);
    };

    await mina.tab('Home').focus();
    await press('ArrowLeft', 'Space');
    await mina.button('Search').last().focus();
    await press('Shift+Tab');
    await expect(mina.page.locator('[aria-hidden=true] :focus')).toHaveCount(0);

    await mina.tab('Home').press('Enter');
    await mina.button('Forms').press('Enter');
    const tile = mina.button(/^Purchase request, /);
    await tile.press('Enter');
    await mina.button('Fill in').press('Enter');
    await expect(mina.role('dialog', 'Purchase request')).toBeFocused();
    await press('Shift+Tab');
    await expect(mina.button('Submit')).toBeFocused();
    await press('Tab', 'Tab', '5', 'Escape');
    await mina.button('Cancel').press('Enter');
    await expect(mina.field('Cost')).toBeFocused();

    await press('Tab', 'Space', 'Tab', 'Tab', 'Enter');
    await mina.button('Type my name instead').press('Enter');
    await expect(mina.field('Your full name')).toBeFocused();
    await keyboard.type('Mina Park\n');
    await expect(mina.button('Sign again: Signature')).toBeFocused();
    await mina.field('Cost').press('Enter');
    await expect(mina.button('Fill in')).toBeFocused();
    const [{ values }] = await team.admin.all('/form-submissions');
    expect(values).toEqual({ cost: 5, areas: ['Counter'], signed: { typedName: 'Mina Park' } });

    await mina.button('Back').press('Enter');
    await expect(tile).toBeFocused();
});
