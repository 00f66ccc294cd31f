import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { allRows } from '../../testing/leaks/evidence.js';
import { MARKERS, plantMarkers } from '../../testing/leaks/planting.js';
import { buildWorld } from '../../testing/leaks/world.js';
import { startMailbox } from '../../testing/mailbox.js';
import { useServer } from '../../testing/server.js';

const mailbox = await startMailbox();
after(mailbox.close);
const server = useServer(mailbox.settings);

test('deleting an archived space leaves nothing of it, and spares what projects shared into it', async () => {
    const world = await buildWorld(server, mailbox);
    const { admin, sam, guest, space, project, outsiders } = world;
    for (const { socket } of outsiders) socket.close();
    await plantMarkers(world);
    const inProject = async () => [
        (await admin.all(`/tasks?projectId=${project.id}`)).map(({ title }) => title),
        (await admin.all(`/files?containerType=project&containerId=${project.id}`)).map(({ name }) => name),
    ];
    const before = await inProject();

    assert.equal(await admin.status('DELETE', `/spaces/${space.id}`), 400);
    await admin.patch(`/spaces/${space.id}`, { archived: true });
    assert.equal(await sam.status('DELETE', `/spaces/${space.id}`), 403);
    await admin.delete(`/spaces/${space.id}`);

    assert.deepEqual([await guest.all('/spaces'), await guest.all('/notifications')], [[], []]);
    assert.deepEqual(await inProject(), before);
    const left = (await allRows(server.services.db)).filter(({ row }) =>
        JSON.stringify(row).includes(MARKERS.customer),
    );
    // A guest's name is their own, and a form is the workspace's.
    const kept = ['formTemplates', 'members', 'users'];
    assert.deepEqual([...new Set(left.map(({ table }) => table))].sort(), kept);
});
