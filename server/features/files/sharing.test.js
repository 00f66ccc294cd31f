import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addColleague } from '../../testing/client.js';
import { picture, tryUpload, upload } from '../../testing/files.js';
import {
    askToApprove,
    at,
    history,
    inbox,
    namesOf,
    shareInto,
    teamWithLibraries,
    textOf,
    verbsIn,
    waiting,
} from '../../testing/library.js';
import { useServer } from '../../testing/server.js';
import { addGuest, viewingAs } from '../../testing/spaces.js';

describe('files shared with guests', () => {
    const server = useServer();

    async function otherSpace(admin) {
        const other = await admin.post('/spaces', { name: 'Oak & Co' });
        return { other, partner: await addGuest(admin, other.id, 'Tom Oakley') };
    }

    test('a share has the versions from its time on, follows the file, and can be withdrawn', async () => {
        const { admin, sam, guest, space, inProject } = await teamWithLibraries(server);
        const file = await upload(sam, {
            ...inProject,
            name: 'Plan.txt',
            bytes: 'draft',
            note: 'Not for the customer',
        });
        await upload(sam, { versionOf: file.id, bytes: 'second' });
        assert.equal(await guest.status('GET', `/files/${file.id}/content`), 404);
        const shared = await shareInto(admin, file, space);
        assert.equal((await shareInto(admin, file, space)).id, shared.id);
        await upload(sam, { versionOf: file.id, name: 'export.csv', bytes: 'third', note: 'Pendants moved' });
        await admin.patch(`/files/${file.id}`, { name: 'Lighting.csv' });

        const { versions } = await history(guest, shared);
        assert.deepEqual(
            versions.map(({ name, note }) => [name, note]),
            [
                ['Lighting.csv', 'Pendants moved'],
                ['Lighting (v2).txt', ''],
            ],
        );
        assert.deepEqual([await textOf(guest, shared, '?version=2'), await textOf(guest, file)], ['second', 'third']);
        for (const { id } of [file, shared])
            assert.equal(await guest.status('GET', `/files/${id}/content?version=1`), 404);
        assert.equal(await textOf(sam, file, '?version=1'), 'draft');
        assert.equal((await tryUpload(admin, { versionOf: shared.id })).status, 403);
        assert.equal((await tryUpload(guest, { versionOf: shared.id })).status, 403);
        assert.equal(await guest.status('DELETE', `/files/${shared.id}`), 403);
        assert.equal((await sam.get('/search?q=lighting')).files.length, 1);

        const comment = await guest.post(`/files/${shared.id}/comments`, { body: 'Brass, please' });
        const { cursor } = await guest.get('/changes');
        await sam.delete(`/spaces/${space.id}/shares/file/${file.id}`);
        const gone = (await guest.get(`/changes?cursor=${cursor}`)).items
            .filter(({ record }) => !record)
            .map(({ id }) => id);
        assert.ok(gone.includes(shared.id) && gone.includes(comment.id));
        for (const { id } of [file, shared]) assert.equal(await guest.status('GET', `/files/${id}/content`), 404);
        const found = await guest.get('/search?q=lighting');
        assert.deepEqual(
            [found.files, await inbox(guest), (await sam.get(`/files/${file.id}`)).shareCount],
            [[], [], 0],
        );

        for (const bytes of ['fourth', 'fifth']) await upload(sam, { versionOf: file.id, bytes });
        await shareInto(admin, file, space);
        assert.deepEqual(
            (await history(guest, shared)).versions.map((each) => each.versionNumber),
            [5, 3, 2],
        );
        assert.equal((await guest.all(`/files/${shared.id}/comments`)).length, 1);
    });

    test("binning a project's file withdraws its shares, and so does deleting the project", async () => {
        const { admin, sam, guest, project, space, inProject, inSpace } = await teamWithLibraries(server);
        const file = await upload(sam, inProject);
        await shareInto(admin, file, space);
        await sam.delete(`/files/${file.id}`);
        await sam.post(`/files/${file.id}/restore`);
        assert.deepEqual(await namesOf(guest, inSpace), []);
        await shareInto(admin, file, space);
        await admin.delete(`/projects/${project.id}`);
        assert.deepEqual([await namesOf(guest, inSpace), await namesOf(admin, {})], [[], []]);
    });

    test("case 13: a guest of one space gets a 404 for another's file, and nothing tells of it", async () => {
        const { admin, sam, guest, project, space, inProject, inSpace } = await teamWithLibraries(server);
        const { other, partner } = await otherSpace(admin);
        const own = await upload(admin, { ...inSpace, name: 'Site.jpg', bytes: await picture() });
        const outsider = await addColleague(admin, 'Kim Outside');
        await admin.patch(`/projects/${project.id}`, { addMemberIds: [outsider.id] });
        const file = await upload(outsider, { ...inProject, bytes: await picture() });
        const [here, there] = [await shareInto(admin, file, space), await shareInto(admin, file, other)];
        await guest.post(`/files/${here.id}/comments`, { body: 'Too dear' });
        await sam.post(`/files/${file.id}/comments`, { body: 'Our margin is thin' });
        await askToApprove(admin, here, guest);

        for (const part of ['', '/content', '/thumbnail', '/history', '/comments', '/holders']) {
            for (const { id } of [own, here]) assert.equal(await partner.status('GET', `/files/${id}${part}`), 404);
        }
        assert.equal(await partner.status('GET', at('/files/archive', inSpace)), 404);
        const seen = [
            await partner.get(`/files/${there.id}`),
            await history(partner, there),
            await partner.get('/files'),
        ];
        for (const secret of [space.id, here.id, project.id, guest.id, outsider.id, 'pending', 'shareCount']) {
            assert.ok(!JSON.stringify(seen).includes(secret), secret);
        }
        assert.deepEqual(await partner.all(`/files/${there.id}/comments`), []);
        assert.deepEqual(
            (await guest.all(`/files/${here.id}/comments`)).map(({ body }) => body),
            ['Too dear'],
        );
        const counts = (await history(admin, file)).shares.map(({ id, commentCount }) => [id, commentCount]);
        assert.deepEqual(Object.fromEntries(counts), { [here.id]: 1, [there.id]: 0 });
        // Staff who are not in a space learn only that it exists.
        const { approval, shareCount, sharedSpaceIds } = await outsider.get(`/files/${file.id}`);
        assert.deepEqual([sharedSpaceIds, (await sam.get(`/files/${file.id}`)).sharedSpaceIds], [[], [space.id]]);
        assert.deepEqual([approval, shareCount, (await history(outsider, file)).shares], [null, 2, []]);
    });

    test('an approval is of one exact version, and its record stays', async () => {
        const { admin, sam, jo, guest, space, inProject } = await teamWithLibraries(server);
        const file = await upload(admin, { ...inProject, name: 'Plan.txt' });
        const shared = await shareInto(admin, file, space);
        const latest = async () => (await history(guest, shared)).approvals[0];
        const decide = async (person, body, approval) =>
            person.request('POST', `/file-approvals/${(approval ?? (await latest())).id}/decision`, body);
        await assert.rejects(askToApprove(admin, shared, jo), /who can see/);
        await assert.rejects(askToApprove(admin, file, guest), /who can see/);
        await askToApprove(admin, shared, guest);
        await askToApprove(admin, shared, guest);
        assert.deepEqual([await waiting(guest), await waiting(admin)], [['Plan.txt'], []]);
        assert.equal((await admin.get('/spaces/summaries')).items[0].waitingOnGuests, 1);
        assert.equal((await decide(admin, { decision: 'approved' })).status, 403);
        assert.equal((await decide(guest, { decision: 'changesRequested' })).status, 400);
        await decide(guest, { decision: 'changesRequested', comment: 'Move the pendants' });
        assert.equal((await decide(guest, { decision: 'approved' })).status, 409);
        assert.deepEqual([await inbox(admin), await waiting(guest)], [['approval: Plan.txt'], []]);

        await upload(admin, { versionOf: file.id });
        assert.equal((await guest.get(`/files/${shared.id}`)).approval, null);
        await assert.rejects(askToApprove(admin, shared, guest, 1), /409/);
        await askToApprove(admin, shared, guest, 2);
        const unseen = await latest();
        await upload(admin, { versionOf: file.id });
        const stale = await decide(guest, { decision: 'approved' }, unseen);
        assert.deepEqual([stale.status, stale.body.current.state, await waiting(guest)], [409, 'superseded', []]);

        await askToApprove(admin, shared, guest, 3);
        await decide(guest, { decision: 'approved' });
        assert.equal(await admin.status('DELETE', `/file-approvals/${(await latest()).id}`), 409);
        assert.deepEqual(
            (await history(sam, file)).versions.map((each) => each.approval),
            ['approved', 'superseded', 'changesRequested'],
        );
        assert.equal((await sam.get(`/files/${file.id}`)).approval, 'approved');
        assert.equal((await verbsIn(admin, space))[0], 'fileApproved');
        const holders = await admin.all(`/files/${shared.id}/holders`);
        assert.equal(holders.find(({ memberId }) => memberId === guest.id).versionNumber, 3);
    });

    test('staff see who has which version, and remind those on an old one', async () => {
        const { admin, sam, guest, space, inProject } = await teamWithLibraries(server);
        const { other, partner } = await otherSpace(admin);
        const file = await upload(admin, { ...inProject, name: 'Plan.jpg', bytes: await picture() });
        const [here, there] = [await shareInto(admin, file, space), await shareInto(admin, file, other)];
        await textOf(partner, there, '?download=true');
        await upload(admin, { versionOf: file.id, name: 'Plan.jpg', bytes: await picture() });
        await guest.request('GET', `/files/${here.id}/thumbnail`);
        await textOf(viewingAs(admin, space.id, guest), here);
        const holders = async (person) =>
            Object.fromEntries(
                (await person.all(`/files/${file.id}/holders`)).map((each) => [
                    each.memberId,
                    [each.action, each.versionNumber],
                ]),
            );
        assert.deepEqual(await holders(admin), { [guest.id]: [null, null], [partner.id]: ['downloaded', 1] });

        await textOf(guest, here);
        await textOf(guest, here, '?version=1');
        assert.deepEqual(await holders(sam), { [guest.id]: ['opened', 2], [admin.id]: ['uploaded', 2] });
        await admin.post(`/files/${file.id}/reminders`);
        assert.ok((await inbox(partner)).includes('reminder: Plan.jpg'));
        assert.ok(!(await inbox(guest)).includes('reminder: Plan.jpg'));
        assert.equal((await verbsIn(admin, space)).filter((verb) => verb === 'fileOpened').length, 2);
    });

    test('a file that was asked for waits on its guest until they upload it', async () => {
        const { admin, sam, guest, space, inSpace } = await teamWithLibraries(server);
        const folder = await admin.post('/folders', { ...inSpace, name: 'From you' });
        const asked = { title: 'Your logo', dueDate: '2027-06-03', guestId: guest.id, folderId: folder.id };
        const path = `/spaces/${space.id}/file-requests`;
        assert.equal(await sam.status('POST', path, { ...asked, guestId: admin.id }), 400);
        const request = await sam.post(path, asked);
        assert.deepEqual([await waiting(guest), await inbox(guest)], [['Your logo'], ['fileRequest: Your logo']]);
        assert.equal((await tryUpload(admin, { requestId: request.id })).status, 403);

        const file = await upload(guest, { requestId: request.id, name: 'logo.svg' });
        assert.deepEqual([file.folderId, (await sam.get(`/file-requests/${request.id}`)).fileId], [folder.id, file.id]);
        assert.deepEqual([await waiting(guest), await guest.all(path), await inbox(guest)], [[], [], []]);
        assert.ok((await inbox(sam)).includes('fileRequest: Your logo'));
    });

    test('comments reach those involved, and are changed only by their authors', async () => {
        const { admin, sam, guest, inSpace } = await teamWithLibraries(server);
        const file = await upload(sam, { ...inSpace, name: 'Plan.txt' });
        const { id } = await guest.post(`/files/${file.id}/comments`, { body: '@Mina Park is this brass?' });
        assert.deepEqual([await inbox(sam), await inbox(admin)], [['comment: Plan.txt'], ['mention: Plan.txt']]);
        await admin.post('/notifications/read', { group: `fileComments:${file.id}` });
        assert.deepEqual(await inbox(admin), []);
        assert.equal(await admin.status('PATCH', `/file-comments/${id}`, { body: 'No' }), 403);
        assert.equal(await sam.status('DELETE', `/file-comments/${id}`), 403);
        assert.ok((await guest.patch(`/file-comments/${id}`, { body: 'Is this copper?' })).editedAt);
        assert.equal((await sam.get('/search?q=copper')).comments[0].hit.link, `/files/${file.id}`);
        await guest.delete(`/file-comments/${id}`);
        assert.deepEqual([await inbox(sam), (await sam.get('/search?q=copper')).comments], [[], []]);
    });

    test('notifications say where a file is, also after a renaming, and who decided or commented', async () => {
        const { admin, guest, space, inSpace } = await teamWithLibraries(server);
        const file = await upload(guest, inSpace);
        await askToApprove(admin, file, guest);
        const [{ id }] = (await history(guest, file)).approvals;
        await guest.post(`/file-approvals/${id}/decision`, { decision: 'approved' });
        await guest.post(`/files/${file.id}/comments`, { body: 'Lovely' });
        const texts = (notifications) => notifications.map(({ text }) => text).sort();
        assert.deepEqual(texts(await admin.all('/notifications')), [
            'Ana Ruiz approved version 1',
            'Ana Ruiz: Lovely',
            'Harbour Cafe · Version 1',
        ]);

        const { cursor } = await admin.get('/changes');
        await admin.patch(`/spaces/${space.id}`, { name: 'Quay' });
        const changed = (await admin.get(`/changes?cursor=${cursor}`)).items.filter(
            ({ type }) => type === 'notification',
        );
        assert.deepEqual(texts(changed.map(({ record }) => record)), ['Quay · Version 1']);
    });

    test("a guest's comment that no colleague follows goes to all the space's staff", async () => {
        const { admin, sam, guest, inSpace } = await teamWithLibraries(server);
        const [own, sams] = [await upload(guest, { ...inSpace, name: 'Own.txt' }), await upload(sam, inSpace)];
        for (const { id } of [own, sams]) await guest.post(`/files/${id}/comments`, { body: 'Ignore page 2' });
        assert.deepEqual(await inbox(admin), ['comment: Own.txt', 'fileVersion: Own.txt']);
    });

    test('an archived space can be read, but is neither changed nor given new versions', async () => {
        const { admin, guest, space, inProject, inSpace } = await teamWithLibraries(server);
        const file = await upload(admin, { ...inProject, bytes: 'handed over' });
        const shared = await shareInto(admin, file, space);
        await askToApprove(admin, shared, guest);
        await admin.patch(`/spaces/${space.id}`, { archived: true });
        await upload(admin, { versionOf: file.id, bytes: 'later' });
        assert.equal((await tryUpload(guest, inSpace)).status, 403);
        assert.equal(await guest.status('POST', `/files/${shared.id}/comments`, { body: 'Hello' }), 403);
        assert.deepEqual([await textOf(guest, shared), await waiting(guest)], ['handed over', []]);
    });
});
