import { signUpAdmin } from '../client.js';
import { addGuest, teamWithSpace, viewingAs } from '../spaces.js';
import { leaveLeftovers, MARKERS } from './planting.js';

async function proveAddress(client, mailbox) {
    // The first mail to a guest is their invite.
    if (!client.isStranger) await mailbox.take(client.email);
    await client.post('/me/address-mail');
    await client.post('/me/address-proof', { code: await mailbox.takeCode(client.email) });
}

/**
 * A workspace with a customer's space and a partner's, and the `outsiders` who try it. Each has `secrets` that
 * must never reach them, a proved address, an open `socket` and a feed `cursor`.
 */
export async function buildWorld(server, mailbox) {
    const team = await teamWithSpace(server);
    const { admin, sam, jo, guest, project, space } = team;
    const otherSpace = await admin.post('/spaces', { name: 'Oak & Co', kind: 'partner' });
    const partner = await addGuest(admin, otherSpace.id, 'Tom Oakley');
    const removed = await addGuest(admin, space.id, 'Rae Former');
    const stranger = Object.assign(await signUpAdmin(server, 'Uli Stranger'), { isStranger: true });
    const leftovers = await leaveLeftovers(removed, space);

    // These guests do the writing, so that the outsiders own nothing that they could rightly change.
    const sides = [
        { space, guest: await addGuest(admin, space.id), marker: MARKERS.customer },
        { space: otherSpace, guest: await addGuest(admin, otherSpace.id), marker: MARKERS.partner },
    ];

    // A preview shows one space of a guest who is in both, and has things of their own in the other.
    const inBoth = await addGuest(admin, space.id, 'Bo Both');
    await inBoth.post(
        '/workspaces/join',
        await admin.post(`/spaces/${otherSpace.id}/invites`, { email: inBoth.email }),
    );

    const ofStaff = [MARKERS.internal, project.id, jo.id, admin.email, sam.email];
    const ofCustomer = [MARKERS.customer, space.id, sides[0].guest.id];
    const ofPartner = [MARKERS.partner, otherSpace.id, sides[1].guest.id];
    const everything = [...ofStaff, ...ofCustomer, ...ofPartner];
    const outsiders = [
        { who: 'A guest', client: guest, secrets: [...ofStaff, ...ofPartner], ownMarker: MARKERS.customer },
        {
            who: 'A guest of another space',
            client: partner,
            secrets: [...ofStaff, ...ofCustomer],
            ownMarker: MARKERS.partner,
        },
        { who: 'A removed guest', client: removed, secrets: everything },
        { who: 'An admin of another workspace', client: stranger, secrets: everything },
    ];
    for (const outsider of outsiders) {
        await proveAddress(outsider.client, mailbox);
        outsider.socket = await outsider.client.connect();
        outsider.cursor = (await outsider.client.get('/changes')).cursor;
    }

    const { socket } = outsiders.find(({ client }) => client === removed);
    await admin.delete(`/spaces/${space.id}/members/${removed.id}`);
    await socket.next(({ type }) => type === 'access');
    socket.frames.length = 0;
    mailbox.mails.length = 0;

    const preview = { ...outsiders[0], who: 'A preview', client: viewingAs(admin, space.id, inBoth) };
    return { ...team, stranger, inBoth, sides, leftovers, outsiders, preview };
}
