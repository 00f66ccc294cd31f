import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { emptyInstallation } from './testing/databases.js';
import { spawnNode } from './testing/process.js';
import { readWorkspace, signInToDemo } from './testing/releases/index.js';
import { ROOT, tcb } from './testing/tcb.js';

const RELEASES = path.join(ROOT, 'server/testing/releases');

/** `now` cut down to the fields that `then` has, since a later release may add more. */
function asFarAs(then, now) {
    if (Array.isArray(then) && Array.isArray(now)) return now.map((item, index) => asFarAs(then[index], item));
    if (!then || !now || typeof then !== 'object') return now;
    return Object.fromEntries(Object.keys(then).map((key) => [key, asFarAs(then[key], now[key])]));
}

async function expectWhole(t, version, postgresUrl, unpack) {
    const { settings, remove } = await emptyInstallation(postgresUrl);
    await unpack(settings);
    const server = await spawnNode(ROOT, settings);
    t.after(() => server.stop().then(remove));
    const then = JSON.parse(gunzipSync(readFileSync(path.join(RELEASES, version, 'seen.json.gz'))));
    assert.deepEqual(asFarAs(then, await readWorkspace(await signInToDemo(server))), then);
}

for (const version of readdirSync(RELEASES).filter((name) => /^\d/.test(name))) {
    const fixture = (name) => path.join(RELEASES, version, name);

    test(`the data folder of ${version} opens whole`, (t) =>
        expectWhole(t, version, null, ({ DATA_DIR }) =>
            execFileSync('tar', ['-xzf', fixture('data.tar.gz'), '-C', DATA_DIR]),
        ));

    test(`a backup of ${version} restores whole`, (t) =>
        expectWhole(t, version, undefined, (settings) => tcb(['restore', fixture('backup.tar.gz')], settings)));
}
