import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { emptyInstallation } from './databases.js';

/** `tcb serve` as a process of its own. It keeps its port across a stop. `onLog` gets its log, line by line. */
export async function spawnNode(root, settings, onLog = (line) => process.stderr.write(`${line}\n`)) {
    let child;
    const server = {
        port: 0,
        settings: { RATE_LIMITS: 'off', ...settings },
        async start() {
            const env = { PATH: process.env.PATH, PORT: String(server.port), ...server.settings };
            const cli = path.join(root, 'server/cli.js');
            child = spawn(process.execPath, [cli, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
            server.url = await new Promise((resolve, reject) => {
                createInterface(child.stdout).on('line', (line) => {
                    const address = line.match(/ is running at (\S+)$/)?.[1];
                    return address ? resolve(address) : onLog(line);
                });
                child.once('exit', () => reject(new Error('The server did not start')));
            });
            server.port = Number(server.url.split(':').pop());
            server.pid = child.pid;
        },
        /** Resolves with the exit code. */
        async stop(signal = 'SIGKILL') {
            if (child.exitCode !== null || child.signalCode) return child.exitCode;
            child.kill(signal);
            return (await once(child, 'exit'))[0];
        },
    };
    await server.start();
    return server;
}

/** The same, on an empty installation that `remove` deletes. */
export async function spawnServer(root, settings, onLog) {
    const installation = await emptyInstallation();
    const server = await spawnNode(root, { ...installation.settings, ...settings }, onLog);
    server.remove = async () => {
        await server.stop();
        await installation.remove();
    };
    return server;
}
