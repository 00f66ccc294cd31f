import { deliver } from '../features/website/standIn.js';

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
