import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildWebApp, install } from './lib/setUp.js';

await install();
await buildWebApp();
const { startServer } = await import('../server/app.js');
const { readConfig } = await import('../server/config.js');
const { seedDemo } = await import('./demo/index.js');

const { HOST, PORT, PUBLIC_URL } = process.env;
const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'tcb-demo-'));
const settings = { HOST, PORT, PUBLIC_URL, DATA_DIR };
const server = await startServer(readConfig(settings));
for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().finally(() => rm(DATA_DIR, { recursive: true })));
}

const { people } = await seedDemo({ url: server.url, settings });
console.table(Object.values(people).map(({ role, email, password }) => ({ role, email, password })));
console.log(`The demo is running at ${server.url}. Its data goes when you stop it.`);
