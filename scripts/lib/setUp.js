// Runs before anything is installed, so it may import nothing but Node's own modules.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { MOBILE, ROOT, run } from './run.js';

const WEB_BUILD = path.join(MOBILE, 'dist');
const WEB_SOURCES = [
    'package-lock.json',
    'domain',
    ...['App.js', 'index.js', 'app.config.js', 'babel.config.js', 'metro.config.js', 'assets', 'src'].map(
        (name) => `mobile/${name}`,
    ),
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

// Browsers ask for Brotli only over https, so a server on the local network needs gzip too.
const COMPRESSORS = {
    gz: (bytes) => promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
    br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

function precompress(folder) {
    const files = filesUnder(folder).filter((name) => /\.(js|css|ttf|ico)$/.test(name));
    const compressAll = ([ending, compress]) =>
        files.map(async (file) => writeFileSync(`${file}.${ending}`, await compress(readFileSync(file))));
    return Promise.all(Object.entries(COMPRESSORS).flatMap(compressAll));
}

export const buildWebApp = () =>
    unlessCurrent(path.join(WEB_BUILD, '.built'), WEB_SOURCES, async () => {
        console.log('Building the web app.');
        await run(['expo', 'export', '--platform', 'web', '--output-dir', WEB_BUILD], { cwd: MOBILE });
        await precompress(WEB_BUILD);
    });
