import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addColleague } from '../../testing/client.js';
import { buildForm, submitForm } from '../../testing/forms.js';
import { useServer } from '../../testing/server.js';
import { addGuest, teamWithSpace, viewingAs } from '../../testing/spaces.js';

const server = useServer();

const idsAt = async (person, path) => (await person.all(path)).map(({ id }) => id);
const placeOf = (form, space) => `/forms/${form.id}/spaces/${space.id}`;

test('guests get only the forms published to their space, and no word of another space', async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const other = await admin.post('/spaces', { name: 'Oak & Co' });
    const [form, hidden] = [await buildForm(admin), await buildForm(admin, { name: 'Purchase margins' })];
    await admin.put(placeOf(hidden, other));
    assert.equal(await sam.status('PUT', placeOf(form, space)), 403);
    assert.equal(await guest.status('PUT', placeOf(form, space)), 404);

    const socket = await guest.connect();
    await admin.put(placeOf(form, space));
    const { record } = (await socket.next((frame) => frame.type === 'changes')).items[0];
    socket.close();
    assert.deepEqual(Object.keys(record), ['id', 'name', 'category', 'fields', 'spaceIds', 'version']);
    await admin.put(placeOf(form, other));
    assert.deepEqual(await guest.all('/forms'), [record]);
    assert.deepEqual(await idsAt(sam, `/forms?spaceId=${space.id}`), [form.id]);
    assert.equal(await guest.status('GET', `/forms?spaceId=${other.id}`), 404);
    assert.deepEqual(
        (await guest.get('/search?q=purchase')).forms.map(({ id }) => id),
        [form.id],
    );
    await assert.rejects(submitForm(guest, hidden, undefined, { spaceId: space.id }), /404/);
    await assert.rejects(submitForm(guest, form, undefined, { spaceId: other.id }), /404/);
    await assert.rejects(submitForm(guest, form), /Name the space/);

    const { cursor } = await guest.get('/changes');
    await admin.delete(placeOf(form, space));
    const { items } = await guest.get(`/changes?cursor=${cursor}`);
    assert.deepEqual(items, [{ type: 'formTemplate', id: form.id, record: null }]);
    await assert.rejects(submitForm(guest, form, undefined, { spaceId: space.id }), /404/);
});

test("a guest's submission is theirs and that of the approvers in the space", async () => {
    const { admin, sam, guest, space } = await teamWithSpace(server);
    const fellow = await addGuest(admin, space.id, 'Ben Carter');
    const outsider = await addColleague(admin, 'Max Roth', { level: 9 });
    const form = await buildForm(admin);
    await admin.put(placeOf(form, space));
    const submission = await submitForm(guest, form, { cost: '40' }, { spaceId: space.id });
    assert.equal(submission.approverLevel, undefined);

    for (const person of [fellow, sam, outsider, viewingAs(sam, space.id, guest)]) {
        assert.deepEqual(await idsAt(person, '/form-submissions'), []);
        assert.equal(await person.status('GET', `/form-submissions/${submission.id}`), 404);
    }
    assert.deepEqual(await idsAt(outsider, '/waiting'), []);
    assert.deepEqual(await idsAt(admin, `/form-submissions?spaceId=${space.id}`), [submission.id]);
    assert.equal((await admin.get('/spaces/summaries')).items[0].waitingOnStaff, 1);

    // The other approver is not in the space, so the admin is the only one.
    const own = await submitForm(admin, form, { cost: 1 }, { spaceId: space.id });
    assert.deepEqual(await idsAt(admin, '/waiting'), [submission.id, own.id]);
    await admin.post(`/form-submissions/${own.id}/decision`, { status: 'approved' });

    await admin.patch(`/spaces/${space.id}`, { archived: true });
    assert.deepEqual(await idsAt(admin, '/waiting'), []);
    await assert.rejects(submitForm(guest, form, undefined, { spaceId: space.id }), /archived/);
    await admin.patch(`/spaces/${space.id}`, { archived: false });
    await admin.post(`/form-submissions/${submission.id}/decision`, { status: 'approved' });
    const [{ text, link }] = await guest.all('/notifications');
    assert.deepEqual([text, link], ['Approved', `/submissions/${submission.id}`]);
});
