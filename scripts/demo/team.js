import { addColleague, signUpAdmin } from '../../server/testing/client.js';

const COLLEAGUES = {
    sam: { name: 'Sam Lee', level: 7, role: 'Manager' },
    jo: { name: 'Jo Okafor', level: 3, role: 'Member' },
    jiho: { name: '김지호', level: 3, role: 'Member' },
};

export async function seedTeam({ server }) {
    const mina = await signUpAdmin(server, 'Mina Park', { name: 'Northlight Studio', email: 'mina@example.com' });
    const people = { mina: Object.assign(mina, { role: 'Admin' }) };
    for (const [key, { name, level, role }] of Object.entries(COLLEAGUES)) {
        people[key] = Object.assign(await addColleague(mina, name, { level, email: `${key}@example.com` }), { role });
    }
    const { sam, jo, jiho } = people;
    const projects = {
        showroom: await sam.post('/projects', {
            name: 'Seongsu showroom',
            description: 'Concept and fittings for the spring opening.',
            memberIds: [mina.id, jiho.id],
        }),
        riverside: await mina.post('/projects', {
            name: 'Riverside fit-out',
            description: 'Strip-out, electrics and joinery for Harbour Cafe.',
            memberIds: [sam.id, jo.id, jiho.id],
        }),
    };
    return { people, projects };
}
