import { networkInterfaces } from 'node:os';
import { MOBILE, run } from './lib/run.js';
import { buildWebApp, install } from './lib/setUp.js';

await install();
await buildWebApp();
const { startServer } = await import('../server/app.js');
const { readConfig } = await import('../server/config.js');

const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
if (!network && !process.env.PUBLIC_URL) {
    console.error('This machine is on no network that a phone could reach.');
    process.exit(1);
}

const PUBLIC_URL = process.env.PUBLIC_URL ?? `http://${network.address}:${process.env.PORT ?? 4000}`;
const server = await startServer(readConfig({ HOST: '0.0.0.0', ...process.env, PUBLIC_URL }));
console.log(`The server is open to the local network at ${server.url}. Scan the code below with Expo Go.`);
try {
    await run(['expo', 'start', '--go', '--port', '8081'], {
        cwd: MOBILE,
        env: { EXPO_PUBLIC_SERVER_URL: server.url },
    });
} finally {
    await server.close();
}
