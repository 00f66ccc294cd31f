import { deliver } from '../features/website/standIn.js';
import { upload } from './files.js';

export const COST_FIELD = { key: 'cost', label: 'Cost', type: 'number', required: true };

export const buildForm = (person, fields) =>
    person.post('/forms', { name: 'Purchase request', category: 'Purchase requests', fields: [COST_FIELD], ...fields });

export const submitForm = (person, form, values = { cost: 12 }, fields = {}) =>
    person.post(`/forms/${form.id}/submissions`, { values, ...fields });

/** The site with its `secret`, and `send(request)`, which delivers as the site would. */
export async function linkSite(admin, fields) {
    const linked = await admin.post('/sites', { name: 'Northlight shop', siteType: 'shop', ...fields });
    const site = { ...linked, ...(await admin.get(`/sites/${linked.id}/secret`)) };
    return { ...site, send: (request) => deliver(site, JSON.stringify(request)) };
}

/** For the leak test: one form in both spaces with each side's answers, and all that must stay inside. */
export async function plantForms({ admin, sides }, internal) {
    const note = { key: 'note', label: 'Note', type: 'text' };
    const hidden = await buildForm(admin, { name: internal, fields: [{ ...note, label: internal }] });
    await submitForm(admin, hidden, { note: internal });
    const shared = await buildForm(admin, { fields: [note, { key: 'scan', label: 'Scan', type: 'file' }] });
    for (const { space, guest, marker } of sides) {
        const own = await buildForm(admin, { name: marker });
        for (const { id } of [own, shared]) await admin.put(`/forms/${id}/spaces/${space.id}`);
        const answer = async (person, text) => {
            const { id } = await upload(person, { name: `${text}.txt`, bytes: text });
            return submitForm(person, shared, { note: text, scan: [id] }, { spaceId: space.id });
        };
        await answer(admin, internal);
        const { id } = await answer(guest, marker);
        await admin.post(`/form-submissions/${id}/decision`, { status: 'rejected', reason: marker });
    }
    const site = await linkSite(admin, { name: internal });
    await site.send({ externalId: internal, customerName: internal, summary: internal });
}
