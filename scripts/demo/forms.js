import { addDays, dateIn } from '@tcb/domain/dates';
import { signatureOf } from '@tcb/domain/signatures';
import { submitForm } from '../../server/testing/forms.js';

const field = (key, label, type, more) => ({ key, label, type, required: true, ...more });

const FORMS = {
    purchase: {
        name: 'Purchase request',
        category: 'Purchase requests',
        fields: [
            field('item', 'What do you need?', 'text'),
            field('cost', 'Estimated cost', 'number'),
            field('neededBy', 'Needed by', 'date'),
            field('budget', 'Budget', 'choice', { options: ['Riverside fit-out', 'Seongsu showroom', 'Studio'] }),
            field('quote', 'Quote', 'file', { required: false }),
        ],
    },
    log: {
        name: 'Daily site log',
        category: 'Work logs',
        fields: [
            field('done', 'Work done', 'text'),
            field('hours', 'Hours', 'number'),
            field('trades', 'Trades on site', 'multiChoice', { options: ['Electrics', 'Joinery', 'Plumbing'] }),
        ],
    },
    change: {
        name: 'Change request',
        category: 'Inquiries',
        fields: [
            field('change', 'What should change?', 'text'),
            field('areas', 'Areas', 'multiChoice', { options: ['Counter', 'Seating', 'Lighting'] }),
            field('sketch', 'Sketch or photo', 'file', { required: false }),
            field('signature', 'Signature', 'signature'),
        ],
    },
};

/** A line of loops that shrink, as a hand would write. */
const scribble = () =>
    signatureOf([
        Array.from({ length: 160 }, (_, n) => [n * 1.3 - 13 * Math.sin(n / 4), (34 - n / 6) * Math.cos(n / 4) + n / 9]),
    ]);

export async function seedForms({ people: { mina, sam, jo, jiho, ana }, spaces }) {
    const forms = {};
    for (const [key, form] of Object.entries(FORMS)) forms[key] = await mina.post('/forms', form);
    await mina.put(`/forms/${forms.change.id}/spaces/${spaces.harbour.id}`);

    const decide = ({ id }, decision) => sam.post(`/form-submissions/${id}/decision`, decision);
    const neededBy = addDays(dateIn('UTC'), 7);
    const log = { done: 'Second fix in the kitchen.', hours: 7.5, trades: ['Electrics'] };
    await decide(await submitForm(jo, forms.log, log), { status: 'approved' });
    const plotter = { item: 'A1 plotter', cost: 2400, neededBy, budget: 'Studio' };
    await decide(await submitForm(jiho, forms.purchase, plotter), {
        status: 'rejected',
        reason: 'We print too little for it. Use the copy shop this quarter.',
    });
    await submitForm(jo, forms.purchase, {
        item: 'Six brass pendants',
        cost: 1140,
        neededBy,
        budget: 'Riverside fit-out',
    });
    const change = { change: 'Two more sockets by the window seats.', areas: ['Seating'], signature: scribble() };
    await submitForm(ana, forms.change, change, { spaceId: spaces.harbour.id });
    return { forms };
}
