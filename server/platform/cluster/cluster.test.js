import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import pg from 'pg';
import { openServices } from '../../app.js';
import { readConfig } from '../../config.js';
import { Client, eventually, smallTeam } from '../../testing/client.js';
import { emptyInstallation } from '../../testing/databases.js';
import { picture, upload } from '../../testing/files.js';
import { hasMinio, startMinio } from '../../testing/minio.js';
import { spawnNode } from '../../testing/process.js';
import { ROOT } from '../../testing/tcb.js';

const skip = !(process.env.TEST_DATABASE_URL && (process.env.CI || hasMinio())) && 'needs TEST_DATABASE_URL and MinIO';

describe('two servers on one PostgreSQL and one bucket', { skip }, () => {
    let installation, minio, first, second;

    before(async () => {
        [installation, minio] = await Promise.all([emptyInstallation(), startMinio()]);
        const settings = (name) => ({
            ...installation.settings,
            DATA_DIR: `${installation.settings.DATA_DIR}/${name}`,
            S3_URL: minio.url,
        });
        // Together and on an empty database, so that both try to migrate it.
        [first, second] = await Promise.all(
            ['first', 'second'].map((name) => spawnNode(ROOT, settings(name), () => {})),
        );
    });

    after(async () => {
        await Promise.all([first.stop(), second.stop()]);
        await Promise.all([installation.remove(), minio.remove()]);
    });

    const onSecond = ({ accessToken, workspaceId }) => new Client(second.url, { accessToken, workspaceId });
    const messagesIn = (socket) =>
        socket.frames.filter(({ type }) => type === 'message.new').map(({ message }) => message);

    test('messages sent through both reach every socket, whole and in one order', async () => {
        const { admin, sam, threadId } = await smallTeam(first);
        const sockets = [await admin.connect(), await onSecond(sam).connect()];
        const long = '회의 '.repeat(3000).trim();
        await Promise.all(
            Array.from({ length: 100 }, (_, n) => sockets[n % 2].sendMessage(threadId, n % 10 ? `n${n}` : long)),
        );
        const stored = await admin.all(`/threads/${threadId}/messages?after=0`);
        for (const socket of sockets) {
            await eventually(() => messagesIn(socket).length === 100);
            assert.deepEqual(messagesIn(socket), stored);
        }
    });

    test('typing, loss of access and sign-out reach a socket on the other server', async () => {
        const { admin, sam, project, threadId } = await smallTeam(first);
        const [minas, sams] = [await admin.connect(), await onSecond(sam).connect()];
        minas.send({ type: 'typing', threadId });
        await sams.next(({ type }) => type === 'typing');

        await admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] });
        assert.equal(await onSecond(sam).status('GET', `/threads/${threadId}/messages`), 404);
        await onSecond(admin).post(`/threads/${threadId}/messages`, { text: 'After Sam' });
        await sam.post('/auth/logout', { refreshToken: sam.refreshToken });
        assert.equal(await sams.closed, 4401);
        assert.deepEqual(
            sams.frames.map(({ type }) => type),
            ['ready', 'typing', 'access'],
        );
    });

    test('a file that went up through one comes down through the other', async () => {
        const { admin } = await smallTeam(first);
        const download = async ({ id }, part, headers) =>
            onSecond(admin).request('GET', `/files/${id}/${part}`, undefined, headers);
        const bytes = randomBytes(3_000_000);
        const document = await upload(admin, { name: 'plan.bin', bytes });
        assert.ok((await download(document, 'content')).bytes.equals(bytes));
        assert.deepEqual((await download(document, 'content', { range: 'bytes=10-19' })).bytes, bytes.subarray(10, 20));
        const photo = await upload(admin, { name: 'wall.jpg', bytes: await picture({ width: 900, height: 600 }) });
        assert.equal((await download(photo, 'thumbnail')).status, 200);
    });

    test('a timed job runs on one server at a time', async () => {
        const nodes = await Promise.all([first, second].map(({ settings }) => openServices(readConfig(settings))));
        const runs = [];
        await nodes[0].cluster.alone('job', () => nodes[1].cluster.alone('job', () => runs.push('meanwhile')));
        await nodes[1].cluster.alone('job', () => runs.push('afterwards'));
        await Promise.all(nodes.map((node) => node.close()));
        assert.deepEqual(runs, ['afterwards']);
    });

    test('a server that loses its database connections sends its devices to catch up, and recovers', async () => {
        const { admin, sam, threadId } = await smallTeam(first);
        const { cursor } = await sam.get('/changes');
        const cut = await onSecond(sam).connect();
        const database = new pg.Client(installation.settings.DATABASE_URL);
        await database.connect();
        await database.query(
            'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
        );
        await database.end();
        assert.equal(await cut.closed, 1011);

        const path = `/threads/${threadId}/messages`;
        await eventually(async () => (await admin.status('POST', path, { text: 'Meanwhile' })) === 200);
        const renewed = await eventually(async () => {
            const socket = await onSecond(sam).connect();
            return socket.frames[0].type === 'ready' && socket;
        });
        assert.equal(
            (await onSecond(sam).get(`/changes?cursor=${cursor}`)).items[0].record.lastMessage.text,
            'Meanwhile',
        );
        await admin.post(path, { text: 'Live again' });
        await renewed.next(({ message }) => message?.text === 'Live again');
    });
});
