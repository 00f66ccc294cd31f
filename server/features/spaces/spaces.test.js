import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addColleague, signUpAdmin } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { addGuest, teamWithSpace, viewingAs } from '../../testing/spaces.js';

const server = useServer();

const namesOf = (members) => members.map(({ displayName }) => displayName).sort();
const logOf = async (person, space) =>
    (await person.all(`/spaces/${space.id}/activity`)).map(({ verb, subject }) => `${verb}: ${subject}`);

test('a space is for its staff and guests, and only managers make or edit one', async () => {
    const { admin, sam, jo, guest, space } = await teamWithSpace(server);
    assert.deepEqual([space.staffIds, space.guestIds], [[admin.id, sam.id].sort(), [guest.id]]);
    assert.equal((await guest.get(`/spaces/${space.id}`)).name, 'Harbour Cafe');
    assert.deepEqual(await jo.all('/spaces'), []);
    assert.equal(await jo.status('GET', `/spaces/${space.id}`), 404);
    assert.equal(await sam.status('POST', '/spaces', { name: 'Mine' }), 403);
    assert.equal(await sam.status('PATCH', `/spaces/${space.id}`, { name: 'Mine' }), 403);
    assert.equal(await guest.status('PATCH', `/spaces/${space.id}`, { name: 'Mine' }), 404);
    assert.equal(await admin.status('PATCH', `/spaces/${space.id}`, { addMemberIds: [guest.id] }), 400);
});

test('case 11: a guest lists and finds only the names of the people in their own spaces', async () => {
    const { admin, jo, guest, space } = await teamWithSpace(server);
    const other = await admin.post('/spaces', { name: 'Oak & Co', memberIds: [jo.id] });
    const partner = await addGuest(admin, other.id, 'Tom Oakley');
    const people = await guest.all('/members');
    assert.deepEqual(namesOf(people), ['Ana Ruiz', 'Mina Park', 'Sam Lee']);
    assert.doesNotMatch(JSON.stringify(people), new RegExp(`@|level|userId|${other.id}`));
    for (const { id } of [jo, partner]) assert.equal(await guest.status('GET', `/members/${id}`), 404);

    const found = async (query) => namesOf((await guest.get(`/search?q=${query}`)).members);
    assert.deepEqual([await found('sam'), await found('oka'), await found('example')], [['Sam Lee'], [], []]);

    const { cursor } = await guest.get('/changes');
    await admin.patch(`/spaces/${space.id}`, { addMemberIds: [jo.id], removeMemberIds: [people[1].id] });
    const changes = (await guest.get(`/changes?cursor=${cursor}`)).items.filter(({ type }) => type === 'member');
    assert.deepEqual(
        changes.map(({ record }) => record?.displayName),
        ['Jo Okafor', undefined],
    );
});

test('a removed guest loses the space at once, on an open socket too', async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const socket = await guest.connect();
    const { cursor } = await guest.get('/changes');
    assert.equal(await sam.status('DELETE', `/spaces/${space.id}/members/${guest.id}`), 403);
    await admin.delete(`/spaces/${space.id}/members/${guest.id}`);
    await admin.patch(`/spaces/${space.id}`, { name: 'Renamed afterwards' });
    await socket.next(({ type }) => type === 'access');
    assert.equal(await guest.status('GET', `/spaces/${space.id}`), 404);
    assert.equal((await guest.get(`/changes?cursor=${cursor}`)).reset, true);
    assert.deepEqual(namesOf(await guest.all('/members')), ['Ana Ruiz']);
    assert.doesNotMatch(JSON.stringify(socket.frames), /Renamed/);
    socket.close();
});

test('an admin joins any space of their workspace, and it shows', async () => {
    const { admin, guest, space } = await teamWithSpace(server);
    const second = await addColleague(admin, 'Noor Aziz', { level: 10 });
    assert.deepEqual(
        (await second.all('/spaces/joinable')).map(({ name }) => name),
        ['Harbour Cafe'],
    );
    assert.equal(await (await signUpAdmin(server)).status('POST', `/spaces/${space.id}/join`, {}), 404);
    await second.post(`/spaces/${space.id}/join`);
    assert.ok(namesOf(await guest.all('/members')).includes('Noor Aziz'));
    assert.deepEqual(await logOf(admin, space), [
        'joinedAsAdmin: Noor Aziz',
        'joinedAsGuest: Ana Ruiz',
        `invited: ${guest.email}`,
        'added: Sam Lee',
        'created: Harbour Cafe',
    ]);
    assert.equal(await guest.status('GET', `/spaces/${space.id}/activity`), 404);
});

test('an archived space is read-only until it is reopened, but a guest can still be removed', async () => {
    const { admin, guest, space } = await teamWithSpace(server);
    await admin.patch(`/spaces/${space.id}`, { archived: true });
    assert.equal((await guest.get(`/spaces/${space.id}`)).archived, true);
    assert.equal(await admin.status('PATCH', `/spaces/${space.id}`, { name: 'Late' }), 403);
    assert.equal(await admin.status('POST', `/spaces/${space.id}/invites`, { email: 'late@example.com' }), 403);
    await admin.delete(`/spaces/${space.id}/members/${guest.id}`);
    const reopened = await admin.patch(`/spaces/${space.id}`, { archived: false });
    assert.deepEqual([reopened.archived, reopened.guestIds], [false, []]);
});

test('viewing as a guest gives their answers for one space, and changes nothing', async () => {
    const { admin, sam, jo, guest, space } = await teamWithSpace(server);
    const preview = viewingAs(sam, space.id, guest);
    for (const path of ['/spaces', '/members', '/workspace', '/search?q=mina']) {
        assert.deepEqual(await preview.get(path), await guest.get(path));
    }
    assert.equal(await preview.status('GET', '/projects'), 404);
    assert.equal(await preview.status('POST', '/spaces/visits', {}), 403);

    const other = await admin.post('/spaces', { name: 'Second site', memberIds: [jo.id] });
    await guest.post('/workspaces/join', await admin.post(`/spaces/${other.id}/invites`, { email: guest.email }));
    assert.equal((await guest.all('/spaces')).length, 2);
    const seen = JSON.stringify([await preview.all('/spaces'), await preview.all('/members')]);
    assert.doesNotMatch(seen, new RegExp(`Second site|Jo Okafor|${other.id}`));

    const refused = [
        viewingAs(jo, space.id, guest),
        viewingAs(sam, other.id, guest),
        viewingAs(sam, space.id, admin),
        viewingAs(guest, space.id, guest),
    ];
    for (const viewer of refused) assert.equal(await viewer.status('GET', '/spaces'), 404);
});
