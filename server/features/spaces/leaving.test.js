import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upload } from '../../testing/files.js';
import { askToApprove, history, inbox, shareInto, verbsIn, waiting } from '../../testing/library.js';
import { useServer } from '../../testing/server.js';
import { buttonIds, shareTask, teamWithPartner } from '../../testing/tasks.js';
import { placeOf } from '../../testing/topics.js';

const server = useServer();

/** Sam waits for the partner to approve a plan, to send a certificate and to finish the joinery. */
async function waitOnPartner() {
    const team = await teamWithPartner(server);
    const { sam, partner, project, partnerSpace } = team;
    const file = await upload(sam, { ...placeOf(project), name: 'Plan.txt' });
    const shared = await shareInto(sam, file, partnerSpace);
    await askToApprove(sam, shared, partner);
    const asked = { title: 'Certificate', dueDate: '2099-06-03', guestId: partner.id };
    const request = await sam.post(`/spaces/${partnerSpace.id}/file-requests`, asked);
    return { ...team, file, shared, request };
}

async function inviteInto(admin, space, guest) {
    await guest.post('/workspaces/join', await admin.post(`/spaces/${space.id}/invites`, { email: guest.email }));
}

const ENDINGS = {
    removed: ({ admin, partner, partnerSpace }) => admin.delete(`/spaces/${partnerSpace.id}/members/${partner.id}`),
    deactivated: ({ admin, partner }) => admin.patch(`/members/${partner.id}`, { active: false }),
    hired: async ({ admin, partner }) => partner.post('/workspaces/join', await admin.post('/invites', {})),
};

for (const [how, end] of Object.entries(ENDINGS)) {
    test(`nothing waits on a guest who is ${how}, and the staff's devices hear of it`, async () => {
        const team = await waitOnPartner();
        const { sam, partnerSpace, task, customerShare, file, shared, request } = team;
        const { cursor } = await sam.get('/changes');
        await end(team);

        const { items } = await sam.get(`/changes?cursor=${cursor}`);
        const now = ({ id }) => items.find((item) => item.id === id).record;
        assert.deepEqual([now(file).approval, now(shared).approval], [null, null]);
        assert.deepEqual([now(request), now(task).assigneeIds, now(customerShare).assigneeIds], [null, [], []]);
        assert.equal((await history(sam, file)).approvals[0].state, 'lapsed');
        assert.deepEqual(await inbox(sam), ['approval: Plan.txt']);
        const summaries = (await sam.get('/spaces/summaries')).items;
        assert.equal(summaries.find(({ id }) => id === partnerSpace.id).waitingOnGuests, 0);
        assert.ok((await verbsIn(sam, partnerSpace)).includes('fileRequestLapsed'));
    });
}

test('a guest who comes back owes nothing, and keeps the task that they finished', async () => {
    const team = await waitOnPartner();
    const { admin, partner, project, partnerSpace, task, shared } = team;
    await admin.patch(`/tasks/${task.id}`, { statusId: (await buttonIds(admin, project)).Done });
    await ENDINGS.removed(team);
    await inviteInto(admin, partnerSpace, partner);

    assert.deepEqual(await waiting(partner), []);
    assert.deepEqual((await admin.get(`/tasks/${task.id}`)).assigneeIds, [partner.id]);
    const [{ id }] = (await history(partner, shared)).approvals;
    assert.equal(await partner.status('POST', `/file-approvals/${id}/decision`, { decision: 'approved' }), 409);
});

test('leaving one space ends nothing that a guest has through another', async () => {
    const { admin, partner, task, partnerSpace } = await waitOnPartner();
    const second = await admin.post('/spaces', { name: 'Second site' });
    await inviteInto(admin, second, partner);
    await shareTask(admin, second, task);
    await admin.delete(`/spaces/${second.id}/members/${partner.id}`);
    assert.deepEqual((await waiting(partner)).sort(), ['Certificate', 'Joinery', 'Plan.txt']);

    await admin.patch(`/spaces/${partnerSpace.id}`, { archived: true });
    await admin.delete(`/spaces/${partnerSpace.id}`);
    assert.deepEqual((await admin.get(`/tasks/${task.id}`)).assigneeIds, []);
});

test("a colleague's leaving a project closes what was asked of them, and undoes no decision", async () => {
    const { admin, sam, project } = await teamWithPartner(server);
    const file = await upload(admin, placeOf(project));
    await askToApprove(admin, file, sam);
    const [{ id }] = (await history(sam, file)).approvals;
    await sam.post(`/file-approvals/${id}/decision`, { decision: 'changesRequested', comment: 'Too dark' });
    await askToApprove(admin, file, sam);
    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
    assert.equal((await admin.get(`/files/${file.id}`)).approval, 'changesRequested');
});

test("a guest's decision reaches the space's staff after the colleague who asked has left", async () => {
    const { admin, sam, partner, shared } = await waitOnPartner();
    await admin.patch(`/members/${sam.id}`, { active: false });
    const [{ id }] = (await history(partner, shared)).approvals;
    await partner.post(`/file-approvals/${id}/decision`, { decision: 'approved' });
    assert.deepEqual(await inbox(admin), ['approval: Plan.txt']);
});
