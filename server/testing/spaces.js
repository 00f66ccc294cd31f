import { randomUUID } from 'node:crypto';
import { Client, signUp, smallTeam } from './client.js';

/** A new account that joins a space by its invite. `admin` must be in the space. */
export async function addGuest(
    admin,
    spaceId,
    displayName = 'Ana Ruiz',
    { email = `${randomUUID()}@example.com` } = {},
) {
    const { code } = await admin.post(`/spaces/${spaceId}/invites`, { email });
    const guest = await signUp(admin, displayName, email);
    const { id, workspaceId } = await guest.post('/workspaces/join', { code });
    return Object.assign(guest, { id, workspaceId });
}

/** `smallTeam`, and a space that holds the admin, Sam and one guest, but not Jo. */
export async function teamWithSpace(server) {
    const team = await smallTeam(server);
    const { id } = await team.admin.post('/spaces', { name: 'Harbour Cafe', memberIds: [team.sam.id] });
    const guest = await addGuest(team.admin, id);
    return { ...team, guest, space: await team.admin.get(`/spaces/${id}`) };
}

/** A member of staff who uses "View as this guest". */
export function viewingAs({ url, accessToken, workspaceId }, spaceId, guest) {
    const client = new Client(url, { accessToken, workspaceId });
    client.request = (method, path, body, headers) =>
        Client.prototype.request.call(client, method, path, body, {
            'x-view-as': `${spaceId}.${guest.id}`,
            ...headers,
        });
    return client;
}
