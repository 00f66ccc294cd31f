import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { DAY_MS } from '@tcb/domain/dates';
import { picture, tryUpload, upload } from '../../testing/files.js';
import { buildForm, submitForm } from '../../testing/forms.js';
import {
    askToApprove,
    at,
    history,
    inbox,
    namesOf,
    shareInto,
    teamWithLibraries,
    verbsIn,
} from '../../testing/library.js';
import { useServer } from '../../testing/server.js';
import { sweepFiles } from './sweeping.js';

describe("a project's and a space's files", () => {
    const server = useServer();

    test('files are listed by folder, sorted three ways, renamed and moved', async () => {
        const { admin, sam, jo, guest, inProject, inSpace } = await teamWithLibraries(server);
        const folder = await sam.post('/folders', { ...inProject, name: 'Drawings' });
        const plan = await upload(sam, { ...inProject, name: 'Plan 10.pdf', bytes: 'xx' });
        await upload(sam, { ...inProject, name: 'plan 2.pdf', bytes: 'xxx' });
        await upload(sam, { ...inProject, name: 'Quote.pdf', bytes: 'x' });
        const top = (sort) => namesOf(sam, { ...inProject, folderId: 'top', sort, limit: 2 });
        assert.deepEqual(await top('name'), ['plan 2.pdf', 'Plan 10.pdf', 'Quote.pdf']);
        assert.deepEqual(await top('newest'), ['Quote.pdf', 'plan 2.pdf', 'Plan 10.pdf']);
        assert.deepEqual(await top('largest'), ['plan 2.pdf', 'Plan 10.pdf', 'Quote.pdf']);
        assert.deepEqual(await namesOf(sam, { ...inProject, name: 'QUOTE.PDF' }), ['Quote.pdf']);

        assert.equal(await sam.status('PATCH', `/files/${plan.id}`, { name: 'Mine.pdf' }), 403);
        assert.equal(await admin.status('PATCH', `/files/${plan.id}`, { name: 'a/b.pdf' }), 400);
        await admin.patch(`/files/${plan.id}`, { name: '주간회의 자료.pdf', folderId: folder.id });
        assert.deepEqual(await namesOf(sam, { ...inProject, folderId: folder.id }), ['주간회의 자료.pdf']);
        assert.equal((await sam.get(at('/search', { q: '회의' }))).files[0].id, plan.id);
        assert.equal(await jo.status('GET', at('/files', inProject)), 404);
        assert.equal(await guest.status('GET', at('/files', { ...inSpace, folderId: folder.id })), 404);
        assert.equal((await tryUpload(sam, { ...inSpace, folderId: folder.id })).status, 400);
    });

    test('folders have no loops, no twins and ten levels, and go only when empty', async () => {
        const { admin, guest, inSpace } = await teamWithLibraries(server);
        const line = [];
        for (let depth = 1; depth <= 10; depth++) {
            line.push(await admin.post('/folders', { ...inSpace, name: `Level ${depth}`, parentId: line.at(-1)?.id }));
        }
        const loose = await admin.post('/folders', { ...inSpace, name: 'Loose' });
        const refusalOf = async (...call) => (await admin.request(...call)).body.error.message;
        assert.match(
            await refusalOf('POST', '/folders', { ...inSpace, name: 'More', parentId: line[9].id }),
            /at most 10/,
        );
        assert.match(await refusalOf('PATCH', `/folders/${line[0].id}`, { parentId: loose.id }), /at most 10/);
        assert.match(await refusalOf('PATCH', `/folders/${line[0].id}`, { parentId: line[3].id }), /inside itself/);
        assert.match(await refusalOf('PATCH', `/folders/${loose.id}`, { name: 'level 1' }), /already a folder/);
        assert.match(await refusalOf('DELETE', `/folders/${line[0].id}`), /not empty/);
        assert.equal(await guest.status('POST', '/folders', { ...inSpace, name: 'Mine' }), 404);

        const file = await upload(guest, { ...inSpace, folderId: loose.id });
        assert.match(await refusalOf('DELETE', `/folders/${loose.id}`), /not empty/);
        await guest.delete(`/files/${file.id}`);
        await admin.delete(`/folders/${loose.id}`);
        assert.equal((await guest.post(`/files/${file.id}/restore`)).folderId, null);
    });

    test('the bin keeps a file for 30 days, out of sight of guests and search', async () => {
        const { sam, guest, inSpace } = await teamWithLibraries(server);
        const [ours, theirs] = [await upload(sam, { ...inSpace, name: 'Costs.txt' }), await upload(guest, inSpace)];
        const { cursor } = await guest.get('/changes');
        assert.equal(await guest.status('DELETE', `/files/${ours.id}`), 403);
        assert.equal(await sam.status('DELETE', `/files/${theirs.id}`), 403);
        await sam.delete(`/files/${ours.id}`);
        await guest.delete(`/files/${theirs.id}`);

        assert.deepEqual(await namesOf(guest, inSpace), []);
        assert.deepEqual(await namesOf(guest, inSpace, '/files/bin'), ['notes.txt']);
        assert.deepEqual(await namesOf(sam, inSpace, '/files/bin'), ['notes.txt', 'Costs.txt']);
        assert.equal(await guest.status('GET', `/files/${ours.id}/content`), 404);
        assert.deepEqual([(await sam.get('/search?q=costs')).files, await inbox(guest)], [[], []]);
        const { items } = await guest.get(`/changes?cursor=${cursor}`);
        assert.equal(items.find(({ id }) => id === ours.id).record, null);

        await sweepFiles(server.services, Date.now() + 29 * DAY_MS);
        await sam.post(`/files/${ours.id}/restore`);
        await sweepFiles(server.services, Date.now() + 31 * DAY_MS);
        assert.deepEqual(
            [await namesOf(guest, inSpace), await namesOf(sam, inSpace, '/files/bin')],
            [['Costs.txt'], []],
        );
        assert.equal((await guest.get('/search?q=costs')).files.length, 1);
    });

    test('a ZIP holds what its caller may see, with an index of versions and approvals', async () => {
        const { admin, guest, space, inProject, inSpace } = await teamWithLibraries(server);
        const folder = await admin.post('/folders', { ...inSpace, name: '도면: A' });
        await admin.post('/folders', { ...inSpace, name: 'Empty', parentId: folder.id });
        const file = await upload(admin, { ...inProject, name: 'Plan.txt', bytes: 'old', note: 'Secret draft' });
        await upload(admin, { versionOf: file.id, bytes: 'new', note: '=SUM(A1)' });
        const shared = await shareInto(admin, file, space);
        await admin.patch(`/files/${shared.id}`, { folderId: folder.id });
        await askToApprove(admin, shared, guest, 2);
        await guest.post(`/file-approvals/${(await history(guest, shared)).approvals[0].id}/decision`, {
            decision: 'approved',
        });
        for (const name of ['index.csv', 'a.txt', 'a.txt']) await upload(guest, { ...inSpace, name, bytes: '' });
        await admin.delete(`/files/${(await upload(admin, { ...inSpace, name: 'Secret.txt' })).id}`);

        const unzip = async (params) => unzipSync((await guest.request('GET', at('/files/archive', params))).bytes);
        const whole = await unzip(inSpace);
        assert.deepEqual(Object.keys(whole), [
            'a.txt',
            'a (2).txt',
            'index (2).csv',
            '도면_ A/',
            '도면_ A/Plan.txt',
            '도면_ A/Empty/',
            'index.csv',
        ]);
        assert.equal(strFromU8(whole['도면_ A/Plan.txt']), 'new');
        const index = strFromU8(whole['index.csv']);
        assert.match(index, /^도면_ A\/Plan.txt,2,yes,[^,]+,Mina Park,3,'=SUM\(A1\),Ana Ruiz,Approved,/m);
        assert.doesNotMatch(index, /Secret/);
        assert.deepEqual(Object.keys(await unzip({ ...inSpace, folderId: folder.id })), [
            'Plan.txt',
            'Empty/',
            'index.csv',
        ]);
        assert.equal((await admin.all(`/files/${shared.id}/holders`))[0].action, 'downloaded');
        assert.equal((await verbsIn(admin, space))[0], 'archiveDownloaded');
    });

    test('staff whose level may not view files get none', async () => {
        const { admin, sam, inProject } = await teamWithLibraries(server);
        const file = await upload(admin, inProject);
        await admin.patch('/workspace/permissions', { file: { view: 5 } });
        assert.deepEqual([await namesOf(sam, inProject), await namesOf(sam, {})], [[], []]);
        assert.equal(await sam.status('GET', `/files/${file.id}/content`), 404);
        assert.equal(await sam.status('GET', at('/files/archive', inProject)), 403);
    });

    test("other people's answers to a form take up no room on a page", async () => {
        const { admin, sam, jo } = await teamWithLibraries(server);
        const form = await buildForm(admin, { fields: [{ key: 'scan', label: 'Scan', type: 'file' }] });
        for (const [person, name] of [
            [sam, 'Mine.txt'],
            [jo, 'Theirs.txt'],
        ]) {
            await submitForm(person, form, { scan: [(await upload(person, { name })).id] });
        }
        const { items, next } = await sam.get('/files?limit=1');
        assert.deepEqual([items.map(({ name }) => name), next], [['Mine.txt'], null]);
        assert.deepEqual(await namesOf(admin, {}), ['Theirs.txt', 'Mine.txt']);
    });

    test('attachments are gathered by thread and project, and lead back to their message', async () => {
        const { admin, sam, jo, guest, project, space, inProject } = await teamWithLibraries(server);
        const sent = [
            await upload(sam, { name: 'Wall.jpg', bytes: await picture() }),
            await upload(sam, { name: 'Quote.txt' }),
        ];
        await upload(sam, { name: 'Unsent.txt' });
        const { threadId } = project;
        await sam.post(`/threads/${threadId}/messages`, { text: 'Look', attachmentIds: sent.map(({ id }) => id) });
        await shareInto(admin, await upload(sam, { ...inProject, name: 'Plan.txt' }), space);
        assert.deepEqual(await namesOf(admin, { threadId, kind: 'image' }), ['Wall.jpg']);
        assert.deepEqual(await namesOf(admin, { threadId, kind: 'document' }), ['Quote.txt']);
        assert.deepEqual(await namesOf(sam, { projectId: project.id, kind: 'document' }), ['Plan.txt', 'Quote.txt']);
        assert.deepEqual(await namesOf(sam, {}), ['Plan.txt', 'Quote.txt', 'Wall.jpg']);
        assert.deepEqual([await namesOf(guest, {}), await namesOf(jo, {})], [['Plan.txt'], []]);
        assert.equal((await admin.get(`/files/${sent[0].id}`)).origin.link, `/chat/${threadId}?seq=1`);
    });
});
