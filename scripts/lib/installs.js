import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT, run } from './run.js';

async function checkInstall(folder, source) {
    const { smallTeam } = await import('../../server/testing/client.js');
    const { spawnServer } = await import('../../server/testing/process.js');
    await mkdir(folder);
    await writeFile(path.join(folder, 'package.json'), '{ "private": true }');
    await run(['npm', 'install', '--no-audit', '--no-fund', source], { cwd: folder });

    const modules = path.join(folder, 'node_modules');
    assert.deepEqual(
        ['expo', 'react-native', 'react'].filter((name) => existsSync(path.join(modules, name))),
        [],
    );
    await run([path.join(modules, '.bin/tcb'), '--version'], { cwd: folder });
    const server = await spawnServer(path.join(modules, 'team-collaboration-builder'));
    try {
        const [, script] = (await (await fetch(`${server.url}/chat`)).text()).match(/<script src="([^"]+)"/);
        assert.equal((await fetch(server.url + script)).status, 200);
        const { sam, threadId } = await smallTeam(server);
        assert.equal((await sam.post(`/threads/${threadId}/messages`, { text: 'Installed' })).seq, 1);
    } finally {
        await server.remove();
    }
    console.log(`Installed from ${source}, and it serves the API and the web app.`);
}

/** Installs the packed tarball, and the last commit by its git URL, outside the checkout. */
export async function checkInstalls() {
    const scratch = await mkdtemp(path.join(tmpdir(), 'tcb-install-'));
    try {
        await run(['npm', 'pack', '--loglevel', 'warn', '--pack-destination', scratch]);
        const [tarball] = await readdir(scratch);
        await checkInstall(path.join(scratch, 'from-tarball'), path.join(scratch, tarball));
        await checkInstall(path.join(scratch, 'from-git'), `git+${pathToFileURL(ROOT)}`);
    } finally {
        await rm(scratch, { recursive: true, force: true });
    }
}
