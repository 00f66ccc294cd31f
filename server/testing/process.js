import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { emptyInstallation } from './databases.js';

/** `tcb serve` as a process of its own, on an empty database. It keeps its port and data across a stop. */
export async function spawnServer(root, settings = {}) {
    const installation = await emptyInstallation();
    let child;
    const server = {
        port: 0,
        settings: { RATE_LIMITS: 'off', ...installation.settings, ...settings },
        async start() {
            const env = { PATH: process.env.PATH, PORT: String(server.port), ...server.settings };
            const cli = path.join(root, 'server/cli.js');
            child = spawn(process.execPath, [cli, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
            const line = await new Promise((resolve, reject) => {
                const lines = createInterface(child.stdout);
                lines.once('line', (first) => {
                    lines.on('line', (logged) => process.stderr.write(`${logged}\n`));
                    resolve(first);
                });
                child.once('exit', () => reject(new Error('The server did not start')));
            });
            server.url = line.match(/http\S+/)[0];
            server.port = Number(server.url.split(':').pop());
            server.pid = child.pid;
        },
        async stop(signal = 'SIGKILL') {
            if (child.exitCode !== null || child.signalCode) return;
            child.kill(signal);
            await once(child, 'exit');
        },
        async remove() {
            await server.stop();
            await installation.remove();
        },
    };
    await server.start();
    return server;
}
