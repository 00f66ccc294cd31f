import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upload } from '../../testing/files.js';
import { history, shareInto, textOf } from '../../testing/library.js';
import { useServer } from '../../testing/server.js';
import { teamWithPartner } from '../../testing/tasks.js';
import { placeOf } from '../../testing/topics.js';

const server = useServer();

async function withPartnersDrawing() {
    const team = await teamWithPartner(server);
    const fields = { ...placeOf(team.partnerSpace), name: 'Counter.txt', bytes: 'first', note: 'Oak price: 900' };
    return { ...team, drawing: await upload(team.partner, fields) };
}

test("a partner's drawing and its revision reach the customer with no trace of the partner", async () => {
    const { admin, guest, partner, project, space, drawing } = await withPartnersDrawing();
    const copy = await admin.post(`/files/${drawing.id}/copies`, { projectId: project.id });
    const shared = await shareInto(admin, copy, space);
    await upload(partner, { versionOf: drawing.id, bytes: 'second' });
    const copies = async (person) =>
        (await history(person, drawing)).copies.map(({ id, copiedVersionNumber }) => [id, copiedVersionNumber]);
    assert.equal(await textOf(guest, shared), 'first');
    assert.deepEqual([await copies(admin), await copies(partner)], [[[copy.id, 1]], []]);

    await admin.post(`/files/${drawing.id}/copies`, { versionOf: copy.id, note: 'Longer' });
    assert.deepEqual(await copies(admin), [[copy.id, 2]]);
    await partner.delete(`/files/${drawing.id}`);
    assert.equal(await textOf(guest, shared), 'second');
    const seen = JSON.stringify([await history(guest, shared), await guest.all('/files')]);
    assert.doesNotMatch(seen, new RegExp(['Oak', partner.id, drawing.id, drawing.containerId].join('|')));
});

test('a copy takes sight of the file, and a place in an open project', async () => {
    const { admin, sam, jo, partner, project, drawing } = await withPartnersDrawing();
    const closed = await admin.post('/projects', { name: 'Closed', memberIds: [jo.id] });
    const tryCopy = (person, body) => person.status('POST', `/files/${drawing.id}/copies`, body);
    assert.equal(await tryCopy(jo, { projectId: closed.id }), 404);
    assert.equal(await tryCopy(sam, { projectId: closed.id }), 404);
    assert.equal(await tryCopy(sam, {}), 400);
    assert.ok((await tryCopy(partner, { projectId: project.id })) >= 403);

    await admin.post(`/files/${drawing.id}/copies`, { projectId: closed.id });
    assert.deepEqual((await history(sam, drawing)).copies, []);
    await admin.patch(`/projects/${project.id}`, { archived: true });
    assert.equal(await tryCopy(sam, { projectId: project.id }), 403);
});

test("a copy cannot become a version of another space's file", async () => {
    const { admin, guest, space, drawing } = await withPartnersDrawing();
    const theirs = await upload(admin, { ...placeOf(space), name: 'Counter.txt', bytes: 'for the customer' });
    assert.equal((await admin.request('POST', `/files/${drawing.id}/copies`, { versionOf: theirs.id })).status, 400);
    assert.equal(await textOf(guest, theirs), 'for the customer');
});
