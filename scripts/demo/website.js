import { linkSite } from '../../server/testing/forms.js';

export async function seedWebsite({ people: { mina, sam } }) {
    const shop = await linkSite(mina, { name: 'Northlight shop', siteType: 'shop' });
    const classes = await linkSite(mina, { name: 'Studio classes', siteType: 'education' });
    const handle = ({ id }, changes) => sam.patch(`/site-requests/${id}`, changes);

    const stools = { externalId: '1041', customerName: 'Lena Fischer', summary: '2 × Oak stool', amount: 380 };
    await handle(await shop.send({ ...stools, currency: 'EUR' }), { state: 'done' });
    const question = await shop.send({
        externalId: '88',
        kind: 'inquiry',
        customerName: 'Omar Haddad',
        email: 'omar@example.com',
        summary: 'Can the shelving system be made 40 cm deep?',
    });
    await handle(question, { state: 'in_progress', note: 'Asked the workshop. Call him back on Thursday.' });
    await classes.send({ externalId: '17', customerName: '박서연', summary: 'Joinery for beginners, Saturday class' });
    await shop.send({
        externalId: '1042',
        customerName: 'Priya Nair',
        email: 'priya@example.com',
        phone: '+44 113 496 0123',
        summary: '1 × Brass pendant\n4 × Linen shade',
        amount: 329.5,
        currency: 'EUR',
    });
    return { sites: { shop, classes } };
}
