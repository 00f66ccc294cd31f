import { run } from './lib/run.js';
import { install } from './lib/setUp.js';

await install();
const files = ['soak/faults.soak.js', 'soak/sockets.soak.js'];
const options = ['--test-reporter=spec', '--test-timeout=900000', '--test-force-exit'];
await run(['node', '--test', ...options, ...files], { env: { SOAK_SIZE: process.argv[2] ?? 'full' } });
