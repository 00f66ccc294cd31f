// Runs before anything is installed, so it may import nothing but Node's own modules.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { MOBILE, ROOT, run } from './run.js';

const WEB_BUILD = path.join(MOBILE, 'dist');
const WEB_SOURCES = [
    'package-lock.json',
    'domain',
    ...['App.js', 'index.js', 'app.config.js', 'assets', 'src'].map((name) => `mobile/${name}`),
];

export function filesUnder(target) {
    if (!statSync(target).isDirectory()) return [target];
    return readdirSync(target)
        .sort()
        .flatMap((name) => (name === 'node_modules' ? [] : filesUnder(path.join(target, name))));
}

function fingerprint(sources) {
    const hash = createHash('sha256');
    for (const file of sources.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
        if (!/\.test\.jsx?$/.test(file)) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
    }
    return hash.digest('hex');
}

/** Does `work` unless it has been done for these sources as they now are. */
async function unlessCurrent(stampFile, sources, work) {
    const current = fingerprint(sources);
    if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === current) return;
    await work();
    mkdirSync(path.dirname(stampFile), { recursive: true });
    writeFileSync(stampFile, current);
}

export const install = () =>
    unlessCurrent(path.join(ROOT, 'node_modules/.installed'), ['package-lock.json'], async () => {
        console.log('Installing dependencies. The first time, SQLite may compile for a minute or two.');
        await run(['npm', 'install', '--no-save', '--include=dev', '--no-audit', '--no-fund']);
    });

function precompress(folder) {
    for (const file of filesUnder(folder).filter((name) => /\.(js|css|ttf)$/.test(name))) {
        const bytes = readFileSync(file);
        writeFileSync(`${file}.gz`, gzipSync(bytes));
        writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
    }
}

export const buildWebApp = () =>
    unlessCurrent(path.join(WEB_BUILD, '.built'), WEB_SOURCES, async () => {
        console.log('Building the web app.');
        await run(['expo', 'export', '--platform', 'web', '--output-dir', WEB_BUILD], { cwd: MOBILE });
        precompress(WEB_BUILD);
    });
