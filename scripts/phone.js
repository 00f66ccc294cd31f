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
console.log('For an iPhone, first run `npx expo login`, and sign in to the same account in Expo Go.');
try {
    await run(['expo', 'start', '--go', '--port', '8081'], {
        cwd: MOBILE,
        env: {
            EXPO_PUBLIC_SERVER_URL: server.url,
            // Offline, Expo's tool is signed in to no account, and Expo Go on an iPhone refuses it.
            EXPO_OFFLINE: process.env.EXPO_OFFLINE,
            EXPO_NO_DEPENDENCY_VALIDATION: '1',
        },
    });
} finally {
    await server.close();
}
