import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually, signUp } from '../server/testing/client.js';
import { startMailbox } from '../server/testing/mailbox.js';
import { hasMinio, startMinio } from '../server/testing/minio.js';
import { freePort } from '../server/testing/ports.js';
import { spawnNode, spawnServer } from '../server/testing/process.js';
import { ROOT } from '../server/testing/tcb.js';
import { startLoad } from './support/load.js';
import { hasPostgres, startPostgres } from './support/postgres.js';
import { SIZE } from './support/size.js';

const quietly = () => {};

test(`${SIZE.kills} kills under mixed load lose nothing and double nothing`, async (t) => {
    const server = await spawnServer(ROOT);
    t.after(server.remove);
    const load = await startLoad([server]);
    for (let kill = 0; kill < SIZE.kills; kill++) {
        await load.progress();
        await sleep(randomInt(300));
        await server.stop();
        await server.start();
    }
    t.diagnostic(await load.verify());
    assert.deepEqual([...load.faults], []);
});

const needsCluster = { skip: !(process.env.CI || (hasPostgres() && hasMinio())) && 'needs PostgreSQL and MinIO' };

test('two servers ride out the loss of one of them, and then of PostgreSQL', needsCluster, async (t) => {
    const [postgres, minio] = await Promise.all([startPostgres(), startMinio()]);
    const settings = (name) => ({
        DATABASE_URL: postgres.url,
        S3_URL: minio.url,
        DATA_DIR: `${postgres.folder}/${name}`,
    });
    const servers = await Promise.all(['a', 'b'].map((name) => spawnNode(ROOT, settings(name), quietly)));
    t.after(async () => {
        await Promise.all(servers.map((server) => server.stop()));
        await Promise.all([postgres.remove(), minio.remove()]);
    });
    const load = await startLoad(servers);
    await load.progress();

    await servers[0].stop();
    await load.progress();
    await servers[0].start();

    postgres.crash();
    await eventually(() => load.faults.size > 0);
    postgres.start();
    await load.progress();

    t.diagnostic(await load.verify());
    assert.deepEqual([...load.faults], ['unavailable']);
});

test(
    'a disk that takes no more says so, and work goes on once there is room',
    { skip: process.platform !== 'linux' },
    async (t) => {
        const server = await spawnServer(ROOT, {}, quietly);
        t.after(server.remove);
        // A limit on file size fails writes as a full disk does, and needs no rights to set.
        const limitFilesTo = (bytes) =>
            execFileSync('prlimit', ['--pid', String(server.pid), `--fsize=${bytes}:unlimited`]);
        const load = await startLoad([server]);
        await load.progress();

        limitFilesTo(1000);
        await eventually(() => load.faults.size > 0);
        await sleep(1000);
        limitFilesTo('unlimited');
        await load.progress();

        t.diagnostic(await load.verify());
        assert.deepEqual([...load.faults], ['disk_full']);
    },
);

test('while the mail server is down people are told, and mail flows again when it is back', async (t) => {
    const port = await freePort();
    const server = await spawnServer(
        ROOT,
        { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'team@example.com' },
        quietly,
    );
    t.after(server.remove);
    const mina = await signUp(server);
    assert.equal((await mina.request('POST', '/me/address-mail')).body.error.code, 'mail_failed');

    const mailbox = await startMailbox(port);
    t.after(mailbox.close);
    await mina.post('/me/address-mail');
    assert.equal(await mina.status('POST', '/me/address-proof', { code: await mailbox.takeCode(mina.email) }), 204);
});
