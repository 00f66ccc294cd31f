import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { seedDemo } from '../../scripts/demo/index.js';
import { openServices } from '../app.js';
import { readConfig } from '../config.js';
import { restoreData } from '../features/backup/restore.js';
import { emptyInstallation } from '../testing/databases.js';
import { spawnNode } from '../testing/process.js';
import { readWorkspace, signInToDemo } from '../testing/releases/index.js';
import { useServer } from '../testing/server.js';
import { ROOT, tcb } from '../testing/tcb.js';

const server = useServer();
const installations = [];
let demo, file;

after(() => Promise.all(installations.map((installation) => installation.remove())));

async function newInstallation(postgresUrl) {
    const installation = await emptyInstallation(postgresUrl);
    installations.push(installation);
    return installation.settings;
}

// With PostgreSQL configured, this moves a team to SQLite and back.
test('a backup of a running server restores whole, from one database to the other', async () => {
    demo = await seedDemo(server);
    file = `${server.settings.DATA_DIR}/backup.tar.gz`;
    const { mina } = demo.people;
    const expected = await readWorkspace(mina);
    const { cursor } = await mina.get('/changes');
    assert.ok(expected['/files'].length > 0 && expected['/search'].messages.length > 0);

    let source = server.settings;
    for (const [hop, postgresUrl] of [null, process.env.TEST_DATABASE_URL].entries()) {
        const target = await newInstallation(postgresUrl ?? null);
        assert.match((await tcb(['backup', file + hop], source)).stdout, /^Saved [\d,]+ rows, \d+ files/);
        assert.match((await tcb(['restore', file + hop], target)).stdout, /^Restored/);
        source = target;
    }

    const restored = await spawnNode(ROOT, source);
    try {
        const again = await signInToDemo(restored, mina.email);
        assert.deepEqual(await readWorkspace(again), expected);
        assert.ok((await again.get(`/changes?cursor=${cursor}`)).reset);
        await again.post(`/threads/${demo.projects.riverside.threadId}/messages`, { text: 'Life goes on' });
    } finally {
        await restored.stop();
    }
});

test('a backup that is taken under load is of one instant', async () => {
    const { sam } = demo.people;
    const { threadId } = demo.projects.showroom;
    let isBusy = true;
    const load = (async () => {
        for (let n = 0; isBusy && n < 20_000; n++)
            await sam.post(`/threads/${threadId}/messages`, { text: `Busy ${n}` });
    })();
    await tcb(['backup', file], server.settings);
    isBusy = false;
    await load;

    const target = await newInstallation(null);
    await tcb(['restore', file], target);
    const restored = await spawnNode(ROOT, target);
    try {
        const again = await signInToDemo(restored, sam.email);
        const { lastSeq, lastMessage } = await again.get(`/threads/${threadId}`);
        assert.match(lastMessage.text, /^Busy/);
        assert.equal((await again.post(`/threads/${threadId}/messages`, { text: 'Next' })).seq, lastSeq + 1);
    } finally {
        await restored.stop();
    }
});

test('nothing is overwritten, and a cut archive restores nothing', async () => {
    assert.match((await tcb(['backup', file], server.settings)).stderr, /already exists/);
    assert.match((await tcb(['restore', file], server.settings)).stderr, /already has accounts/);

    const target = await newInstallation();
    await writeFile(`${file}.cut`, (await readFile(file)).subarray(0, -300));
    assert.match((await tcb(['restore', `${file}.cut`], target)).stderr, /not a whole backup/);
    assert.equal((await tcb(['restore', file], target)).code, 0);
});

test('a restore that was stopped before its search index finishes when it is run again', async () => {
    const target = await newInstallation(null);
    const services = await openServices(readConfig(target));
    await restoreData(services, { file, report() {} }).finally(services.close);
    assert.match((await tcb(['restore', file], target)).stdout, /^Restored 0 rows, 0 files, [\d,]+ search entries/);
    assert.match((await tcb(['restore', file], target)).stderr, /already has accounts/);
});
