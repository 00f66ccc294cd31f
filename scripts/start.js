import { buildWebApp, install } from './lib/setUp.js';

await install();
await buildWebApp();
process.argv.splice(2, 0, 'serve');
await import('../server/cli.js');
