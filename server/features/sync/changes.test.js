import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smallTeam } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

async function follow(person) {
    let { cursor } = await person.get('/changes');
    return async () => {
        const page = await person.get(`/changes?cursor=${cursor}`);
        cursor = page.cursor;
        return page;
    };
}

test('catch-up names each changed record once, and only to those who may see it', async () => {
    const { admin, sam, jo, project, threadId } = await smallTeam(server);
    const [samsNext, josNext] = [await follow(sam), await follow(jo)];
    for (const text of ['a', 'b', 'c']) await admin.post(`/threads/${threadId}/messages`, { text });
    for (const description of ['x', 'y']) await admin.patch(`/projects/${project.id}`, { description });

    const { items, reset } = await samsNext();
    assert.equal(reset, false);
    assert.deepEqual(items, [
        { type: 'thread', id: threadId, record: await sam.get(`/threads/${threadId}`) },
        { type: 'project', id: project.id, record: await sam.get(`/projects/${project.id}`) },
    ]);
    assert.deepEqual([(await samsNext()).items, (await josNext()).items], [[], []]);
});

test('gaining an audience asks for a refetch, and losing one for a reset', async () => {
    const { admin, sam, jo, project } = await smallTeam(server);
    const [samsNext, josNext] = [await follow(sam), await follow(jo)];
    await admin.patch(`/projects/${project.id}`, { addMemberIds: [jo.id], removeMemberIds: [sam.id] });
    const [lost, gained] = [await samsNext(), await josNext()];
    assert.deepEqual([lost.reset, lost.items], [true, []]);
    assert.deepEqual([gained.reset, gained.refetch], [false, true]);
    assert.deepEqual([(await samsNext()).reset, (await josNext()).refetch], [false, false]);
});

test('a cursor that this feed never gave gets a reset', async () => {
    const { sam } = await smallTeam(server);
    for (const cursor of ['nonsense', '1', '9'.repeat(30)])
        assert.ok((await sam.get(`/changes?cursor=${cursor}`)).reset);
});

test('a change is pushed to open sockets as the reader may see it', async () => {
    const { admin, sam, project } = await smallTeam(server);
    const socket = await sam.connect();
    const record = await admin.patch(`/projects/${project.id}`, { description: 'Live' });
    const { items } = await socket.next((frame) => frame.type === 'changes');
    assert.deepEqual(items, [{ type: 'project', id: project.id, record }]);
});
