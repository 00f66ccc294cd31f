import assert from 'node:assert/strict';
import { test } from 'node:test';
import { audiences } from '@tcb/domain/audiences';
import { signUpAdmin } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';

const server = useServer();

const rename = (tx, name) =>
    tx.update(
        'workspaces',
        'workspace',
        { id: tx.workspaceId, audience: audiences.everyone(tx.workspaceId) },
        { name },
    );

test('a command that fails leaves no row and no event, and spares its neighbours', async () => {
    const admin = await signUpAdmin(server);
    const socket = await admin.connect();
    const write = (command) => server.services.write(admin.workspaceId, command);
    const outcomes = await Promise.allSettled([
        write((tx) => rename(tx, 'Kept')),
        write(async (tx) => {
            await rename(tx, 'Undone');
            tx.announce(audiences.everyone(tx.workspaceId), { type: 'undone' });
            await rename(tx, null);
        }),
        write((tx) => tx.db.selectFrom('workspaces').select('name').where('id', '=', tx.workspaceId).execute()),
    ]);
    assert.deepEqual(
        outcomes.map(({ status }) => status),
        ['fulfilled', 'rejected', 'fulfilled'],
    );
    assert.equal(outcomes[2].value.result[0].name, 'Kept');
    await socket.next((frame) => frame.type === 'changes');
    assert.deepEqual(
        socket.frames.map(({ type }) => type),
        ['ready', 'changes'],
    );
});

test('nothing is readable before it commits', async () => {
    const admin = await signUpAdmin(server);
    const { result: seenMeanwhile } = await server.services.write(admin.workspaceId, async (tx) => {
        await rename(tx, 'Renamed');
        return (await admin.get('/workspace')).name;
    });
    assert.deepEqual([seenMeanwhile, (await admin.get('/workspace')).name], ['Acme', 'Renamed']);
});
