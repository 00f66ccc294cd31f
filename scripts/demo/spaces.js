import { addGuest } from '../../server/testing/spaces.js';

const GUESTS = {
    ana: { space: 'harbour', name: 'Ana Ruiz', role: 'Guest (customer)' },
    ben: { space: 'harbour', name: 'Ben Carter', role: 'Guest (customer)' },
    tom: { space: 'oak', name: 'Tom Oakley', role: 'Guest (partner)' },
};

export async function seedSpaces({ people }) {
    const { mina, sam, jo } = people;
    const spaces = {
        oak: await mina.post('/spaces', { name: 'Oak & Co', kind: 'partner', memberIds: [sam.id, jo.id] }),
        harbour: await mina.post('/spaces', { name: 'Harbour Cafe', kind: 'customer', memberIds: [sam.id, jo.id] }),
    };
    const guests = {};
    for (const [key, { space, name, role }] of Object.entries(GUESTS)) {
        guests[key] = Object.assign(await addGuest(mina, spaces[space].id, name, { email: `${key}@example.com` }), {
            role,
        });
    }
    await mina.post(`/spaces/${spaces.harbour.id}/invites`, { email: 'accounts@harbourcafe.example' });
    return { spaces, people: { ...people, ...guests } };
}
