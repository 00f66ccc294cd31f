import path from 'node:path';
import { ensureChromium } from './lib/chromium.js';
import { checkInstalls } from './lib/installs.js';
import { checkPhoneBuilds } from './lib/phoneBuilds.js';
import { MOBILE, ROOT, run } from './lib/run.js';
import { buildWebApp, filesUnder, install } from './lib/setUp.js';

const testsIn = (folder) => filesUnder(path.join(ROOT, folder)).filter((file) => file.endsWith('.test.js'));
const nodeTests = (files, env) =>
    run(['node', '--test', '--test-reporter=spec', '--test-timeout=120000', ...files], { env });

// Only the `postgres` stage uses it: every other runs on the embedded database.
const { TEST_DATABASE_URL } = process.env;
delete process.env.TEST_DATABASE_URL;

const STAGES = {
    async lint() {
        await run(['prettier', '--check', '--cache', '--cache-location', '.cache/prettier', '.']);
        await run(['eslint', '--max-warnings=0', '--cache', '--cache-location', '.cache/eslint', '.']);
    },
    server: () => nodeTests([...testsIn('domain'), ...testsIn('server')]),
    postgres: () =>
        TEST_DATABASE_URL
            ? nodeTests(testsIn('server'), { TEST_DATABASE_URL })
            : console.log('Skipped: set TEST_DATABASE_URL to a PostgreSQL server on which tests may create databases.'),
    app: () => run(['jest'], { cwd: MOBILE }),
    async browser() {
        await ensureChromium();
        await buildWebApp();
        await run(['playwright', 'test']);
    },
};

/** Slow, so they run only when named. */
const EXTRA_STAGES = { 'phone-builds': checkPhoneBuilds, installs: checkInstalls };

const known = { ...STAGES, ...EXTRA_STAGES };
const named = process.argv.slice(2);
try {
    await install();
    for (const name of named.length > 0 ? named : Object.keys(STAGES)) {
        if (!known[name]) throw new Error(`There is no stage "${name}". Choose from ${Object.keys(known).join(', ')}.`);
        console.log(`\n=== ${name} ===`);
        await known[name]();
    }
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
