import assert from 'node:assert/strict';
import { test } from 'node:test';
import { picture, upload } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';
import { teamWithSpace, viewingAs } from '../../testing/spaces.js';
import { buttonIds, shareTask, teamWithPartner } from '../../testing/tasks.js';

const server = useServer();

const titles = (tasks) => tasks.map((task) => task.title);
const found = async (person, q) => titles((await person.get(`/search?q=${q}`)).tasks);
const progressOf = (person, space) => person.get(`/spaces/${space.id}/progress`);
const inbox = async (person) => (await person.all('/notifications')).map(({ kind, text }) => `${kind}: ${text}`);
const waiting = async (person) => titles((await person.get('/waiting')).items);

test('case 12: a guest finds the shared task, and no hit or count betrays another', async () => {
    const { admin, guest, project, space } = await teamWithSpace(server);
    const { Done } = await buttonIds(admin, project);
    const add = (fields) => admin.post('/tasks', { projectId: project.id, ...fields });
    const shared = await add({ title: 'Joinery', notes: 'Secret margin', attachmentIds: [(await upload(admin)).id] });
    await shareTask(admin, space, shared);
    const everything = () =>
        Promise.all([progressOf(guest, space), guest.all('/tasks'), guest.get('/search?q=joinery')]);
    const before = await everything();
    const { cursor } = await guest.get('/changes');

    const hidden = await add({ title: 'Secret joinery', statusId: Done });
    await admin.patch(`/tasks/${shared.id}`, { notes: 'Secret discount' });
    assert.deepEqual(await everything(), before);
    assert.deepEqual((await guest.get(`/changes?cursor=${cursor}`)).items, []);
    assert.deepEqual([await found(guest, 'joinery'), await found(guest, 'secret')], [['Joinery'], []]);
    assert.deepEqual([before[0].percent, before[0].total], [0, 1]);
    assert.doesNotMatch(JSON.stringify(before), new RegExp(`Secret|Riverside|${project.id}`));
    const closed = [hidden, shared].flatMap(({ id }) => [
        `/tasks/${id}`,
        `/shared-tasks/${id}`,
        `/tasks/${id}/status/history`,
    ]);
    for (const path of [...closed, `/tasks?projectId=${project.id}`, `/files/${shared.attachmentIds[0]}/content`]) {
        assert.equal(await guest.status('GET', path), 404, path);
    }
    assert.deepEqual((await found(admin, 'joinery')).sort(), ['Joinery', 'Secret joinery']);
});

test("a space's figures count every task, on any page, and follow a button that stops being done", async () => {
    const { admin, guest, project, space } = await teamWithSpace(server);
    const { Done } = await buttonIds(admin, project);
    const add = async (fields) =>
        shareTask(admin, space, await admin.post('/tasks', { projectId: project.id, ...fields }));
    const finished = await add({ title: 'Survey', statusId: Done, endDate: '2020-01-01' });
    const late = await add({ title: 'Joinery', endDate: '2020-01-02' });
    const first = await guest.get(`/spaces/${space.id}/progress?limit=1`);
    const second = await guest.get(`/spaces/${space.id}/progress?cursor=${first.next}`);
    for (const page of [first, second]) assert.deepEqual([page.percent, page.lateIds], [50, [late.id]]);
    assert.deepEqual(titles([...first.tasks, ...second.tasks]).sort(), ['Joinery', 'Survey']);

    const { buttons } = await admin.get(`/status-sets/${project.statusSetId}`);
    const reopened = buttons.map((button) => ({ ...button, isDone: false }));
    await admin.patch(`/status-sets/${project.statusSetId}`, { buttons: reopened });
    const { percent, lateIds } = await progressOf(guest, space);
    assert.deepEqual([percent, lateIds], [0, [finished.id, late.id]]);
});

test('a share stays live, and withdrawing it sends a removal', async () => {
    const { admin, guest, project, space, task, customerShare } = await teamWithPartner(server);
    const socket = await guest.connect();
    const hears = (matches) =>
        socket.next(({ items }) => items?.some((item) => item.id === customerShare.id && matches(item.record)));
    await admin.patch(`/tasks/${task.id}`, { title: 'Counter', statusId: (await buttonIds(admin, project)).Done });
    await hears((share) => share?.title === 'Counter');
    const { percent, tasks } = await progressOf(guest, space);
    assert.deepEqual([percent, tasks[0].status.label, await found(guest, 'counter')], [100, 'Done', ['Counter']]);
    assert.equal((await shareTask(admin, space, task)).id, customerShare.id);

    await admin.delete(`/spaces/${space.id}/shares/task/${task.id}`);
    await hears((share) => share === null);
    socket.close();
    assert.deepEqual([(await progressOf(guest, space)).tasks, await found(guest, 'counter')], [[], []]);
});

test('a task made in the space shows next and late, and keeps its notes and files for the staff', async () => {
    const { admin, jo, guest, space } = await teamWithSpace(server);
    const add = (fields) => admin.post('/tasks', { spaceId: space.id, ...fields });
    const file = await upload(admin);
    const late = await add({ title: 'Survey', endDate: '2020-01-01', notes: 'Secret', attachmentIds: [file.id] });
    await add({ title: 'Handover', endDate: '2099-09-01' });
    const next = await add({ title: 'Choose tiles', endDate: '2099-06-01', assigneeIds: [guest.id] });
    const progress = await progressOf(guest, space);
    assert.deepEqual([progress.total, progress.lateIds, progress.nextId], [3, [late.id], next.id]);
    assert.doesNotMatch(JSON.stringify([progress, await guest.all(`/tasks?spaceId=${space.id}`)]), /Secret/);
    assert.equal(await guest.status('GET', `/files/${file.id}/content`), 404);
    assert.deepEqual([await inbox(guest), await waiting(guest)], [['assignment: Harbour Cafe'], ['Choose tiles']]);
    assert.equal(await jo.status('GET', `/spaces/${space.id}/progress`), 404);
    assert.equal(await guest.status('POST', '/tasks', { spaceId: space.id, title: 'Mine' }), 404);
    assert.equal(await admin.status('DELETE', `/spaces/${space.id}/shares/task/${late.id}`), 400);
});

test('only the assigned guest changes the status or reports', async () => {
    const { admin, guest, partner, project, task, customerShare, partnerShare } = await teamWithPartner(server);
    const press = { statusId: (await buttonIds(admin, project)).Doing, fromStatusId: task.statusId };
    assert.equal(await guest.status('POST', `/shared-tasks/${customerShare.id}/status`, press), 403);
    assert.equal(await guest.status('POST', `/shared-tasks/${partnerShare.id}/status`, press), 404);
    assert.equal(await guest.status('POST', `/shared-tasks/${customerShare.id}/reports`, { percent: 5 }), 403);
    assert.deepEqual((await guest.get(`/shared-tasks/${customerShare.id}`)).assigneeIds, []);

    await partner.post(`/shared-tasks/${partnerShare.id}/status`, press);
    assert.equal((await admin.get(`/tasks/${task.id}`)).statusId, press.statusId);
    const stale = await partner.request('POST', `/shared-tasks/${partnerShare.id}/status`, press);
    assert.deepEqual([stale.status, stale.body.current], [409, await partner.get(`/shared-tasks/${partnerShare.id}`)]);
});

test("a guest's note on a shared task mentions nobody in its project", async () => {
    const { admin, sam, partner, project, task, partnerShare } = await teamWithPartner(server);
    const press = { statusId: (await buttonIds(admin, project)).Doing, fromStatusId: task.statusId, note: '@all look' };
    await partner.post(`/shared-tasks/${partnerShare.id}/status`, press);
    const notices = [...(await inbox(admin)), ...(await inbox(sam))];
    assert.deepEqual(
        notices.filter((notice) => notice.startsWith('mention')),
        [],
    );
});

test('a report is sent back, sent again and published, and neither outsider learns of the other', async () => {
    const team = await teamWithPartner(server);
    const { admin, sam, guest, partner, space, partnerSpace, task, partnerShare } = team;
    const report = (fields) => partner.post(`/shared-tasks/${partnerShare.id}/reports`, fields);
    const first = await report({ percent: 90, blocker: 'No power' });
    assert.deepEqual(
        [await waiting(sam), await inbox(sam)],
        [['Report on Joinery'], ['report: Tom Oakes: 90%, blocked: No power']],
    );
    await sam.post(`/reports/${first.id}/send-back`, { reply: 'Add a photo' });
    assert.deepEqual(await sam.all('/notifications?unread=true'), []);
    assert.equal(await admin.status('POST', `/reports/${first.id}/accept`), 409);
    assert.deepEqual([await waiting(sam), await waiting(partner)], [[], ['Joinery', 'Report on Joinery']]);
    assert.ok((await inbox(partner)).includes('report: Sent back: Add a photo'));

    const [photo, receipt] = [
        await upload(partner, { name: 'Oak counter.jpg', bytes: await picture() }),
        await upload(partner),
    ];
    const second = await report({ percent: ' ７０% ', note: 'Invoice follows', attachmentIds: [photo.id, receipt.id] });
    assert.deepEqual(await waiting(partner), ['Joinery']);
    assert.equal((await sam.all(`/reports?spaceId=${space.id}`)).length, 2);

    const publication = { health: 'onTrack', note: 'Counter fitted', reportId: second.id, taskPercent: 65 };
    const publish = (to, more) => sam.request('POST', `/spaces/${to.id}/updates`, { ...publication, ...more });
    assert.equal((await publish(partnerSpace)).status, 400);
    assert.equal((await publish(space, { reportId: first.id })).status, 400);
    await publish(space, { attachmentIds: [photo.id] });

    const [update] = await guest.all(`/spaces/${space.id}/updates`);
    assert.deepEqual(
        [update.note, update.taskTitle, update.taskPercent, update.attachments.length],
        ['Counter fitted', 'Joinery', 65, 1],
    );
    assert.equal(await guest.status('GET', `/files/${update.attachmentIds[0]}/content`), 200);
    assert.equal(await guest.status('GET', `/files/${photo.id}/content`), 404);
    assert.equal((await admin.get(`/tasks/${task.id}`)).percent, 70);
    assert.deepEqual((await sam.all(`/reports?taskId=${task.id}`))[0].publishedSpaceIds, [space.id]);

    const readAll = async (person, { id }) =>
        JSON.stringify([
            await progressOf(person, { id }),
            await person.all(`/spaces/${id}/updates`),
            await person.all(`/reports?spaceId=${id}`),
            await person.all('/notifications'),
        ]);
    const ofPartner = new RegExp(`Oak|Invoice|${partner.id}|${partnerSpace.id}|${second.id}`);
    assert.doesNotMatch(
        (await readAll(guest, space)) + JSON.stringify(await guest.get(`/files/${update.attachmentIds[0]}`)),
        ofPartner,
    );
    assert.doesNotMatch(await readAll(viewingAs(admin, space.id, guest), space), ofPartner);
    assert.doesNotMatch(await readAll(partner, partnerSpace), new RegExp(`Harbour|Counter fitted|${space.id}`));
    const verbs = (await admin.all(`/spaces/${partnerSpace.id}/activity`)).map(({ verb }) => verb);
    for (const verb of ['taskShared', 'reportSent', 'reportReturned', 'reportAccepted'])
        assert.ok(verbs.includes(verb), verb);
});

test('a partner hears when staff move their task, and a returned report waits only while it can be answered', async () => {
    const { admin, guest, partner, project, partnerSpace, task, partnerShare } = await teamWithPartner(server);
    const { Doing, Done } = await buttonIds(admin, project);
    const waitingOnGuests = async () =>
        (await admin.get('/spaces/summaries')).items.find(({ id }) => id === partnerSpace.id).waitingOnGuests;
    const report = await partner.post(`/shared-tasks/${partnerShare.id}/reports`, { percent: 90 });
    await admin.post(`/reports/${report.id}/send-back`, { reply: 'Add a photo' });
    await admin.patch(`/tasks/${task.id}`, { statusId: Done });
    assert.ok((await inbox(partner)).includes('status: Oak & Co'));
    assert.deepEqual([await inbox(guest), await waiting(partner), await waitingOnGuests()], [[], [], 0]);

    await admin.patch(`/tasks/${task.id}`, { statusId: Doing });
    assert.equal(await waitingOnGuests(), 1);
    await admin.delete(`/spaces/${partnerSpace.id}/members/${partner.id}`);
    assert.equal(await waitingOnGuests(), 0);
});

test('accepting an older report does not take the percentage back', async () => {
    const { admin, partner, task, partnerShare } = await teamWithPartner(server);
    const path = `/shared-tasks/${partnerShare.id}/reports`;
    const [older, newer] = [await partner.post(path, { percent: 20 }), await partner.post(path, { percent: 60 })];
    for (const percent of [101, -1, 2.5, 'half', ''])
        assert.equal(await partner.status('POST', path, { percent }), 400);
    assert.equal(await partner.status('POST', `/reports/${newer.id}/accept`), 404);
    for (const { id } of [newer, older]) await admin.post(`/reports/${id}/accept`);
    assert.equal((await admin.get(`/tasks/${task.id}`)).percent, 60);
});

test('updates keep the percentage of their day, and can be taken back', async () => {
    const { admin, sam, guest, project, space, task } = await teamWithPartner(server);
    const path = `/spaces/${space.id}/updates`;
    const first = await admin.post(path, { health: 'atRisk', note: 'Timber is late' });
    await admin.patch(`/tasks/${task.id}`, { statusId: (await buttonIds(admin, project)).Done });
    const second = await sam.post(path, { health: 'onTrack', note: 'Finished' });
    assert.deepEqual(
        (await guest.all(path)).map(({ percent }) => percent),
        [100, 0],
    );
    assert.deepEqual(await inbox(guest), ['update: Finished']);
    assert.equal(await guest.status('POST', path, { health: 'late', note: 'Mine' }), 404);
    assert.equal(await sam.status('DELETE', `/updates/${first.id}`), 403);
    await sam.delete(`/updates/${second.id}`);
    assert.deepEqual([(await guest.all(path)).length, await inbox(guest)], [1, []]);

    await admin.patch(`/spaces/${space.id}`, { archived: true });
    assert.equal(await admin.status('POST', path, { health: 'late', note: 'More' }), 403);
});

test('withdrawing a task unassigns its guest, and deleting the project empties every space', async () => {
    const { admin, guest, partner, project, space, partnerSpace, task, partnerShare } = await teamWithPartner(server);
    const photo = await upload(partner);
    const report = await partner.post(`/shared-tasks/${partnerShare.id}/reports`, {
        percent: 9,
        attachmentIds: [photo.id],
    });
    await admin.post(`/spaces/${space.id}/updates`, {
        health: 'late',
        note: 'Slow',
        reportId: report.id,
        taskPercent: 9,
    });
    await admin.delete(`/spaces/${partnerSpace.id}/shares/task/${task.id}`);
    assert.deepEqual((await admin.get(`/tasks/${task.id}`)).assigneeIds, []);
    assert.deepEqual([await partner.all(`/reports?spaceId=${partnerSpace.id}`), await inbox(partner)], [[], []]);
    assert.equal(await partner.status('GET', `/files/${photo.id}/content`), 404);

    const { cursor } = await guest.get('/changes');
    await admin.delete(`/projects/${project.id}`);
    const left = [
        await progressOf(guest, space),
        await guest.all(`/spaces/${space.id}/updates`),
        await found(guest, 'joinery'),
    ];
    assert.doesNotMatch(JSON.stringify(left), /Joinery/);
    const { items } = await guest.get(`/changes?cursor=${cursor}`);
    assert.deepEqual(
        items.filter(({ type }) => type === 'sharedTask').map(({ record }) => record),
        [null],
    );
});

test("a share names its assignees to the project's staff alone, and follows when one is unassigned", async () => {
    const { admin, guest, partner, partnerSpace, space, customerShare, task } = await teamWithPartner(server);
    const own = await admin.post('/tasks', { spaceId: space.id, title: 'Keys', assigneeIds: [admin.id] });
    const assignees = async (person, { id }) => (await person.get(`/shared-tasks/${id}`)).assigneeIds;
    assert.deepEqual(await assignees(admin, customerShare), [partner.id]);
    assert.deepEqual([await assignees(guest, customerShare), await assignees(guest, own)], [[], []]);

    const { cursor } = await admin.get('/changes');
    await admin.delete(`/spaces/${partnerSpace.id}/shares/task/${task.id}`);
    const { items } = await admin.get(`/changes?cursor=${cursor}`);
    assert.deepEqual(items.find(({ id }) => id === customerShare.id).record.assigneeIds, []);
});
