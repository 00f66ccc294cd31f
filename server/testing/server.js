import { after, before } from 'node:test';
import { startServer } from '../app.js';
import { readConfig } from '../config.js';
import { emptyInstallation } from './databases.js';

/** A real server on an empty database for the tests around this call. `settings` may be a function. */
export function useServer(settings = {}, overrides = {}) {
    let installation;
    let running;
    const server = {
        logLines: [],
        async start() {
            const config = readConfig({
                PORT: String(running?.port ?? 0),
                RATE_LIMITS: 'off',
                ...installation.settings,
                ...(typeof settings === 'function' ? await settings() : settings),
            });
            const write = (line) => {
                server.logLines.push(line);
                if (process.env.SHOW_SERVER_LOG) console.error(line);
            };
            running = await startServer({ ...config, ...overrides }, { write });
            Object.assign(server, { url: `http://127.0.0.1:${running.port}`, services: running.services });
        },
        async restart() {
            await running.close();
            await server.start();
        },
    };
    before(async () => {
        installation = await emptyInstallation();
        server.settings = installation.settings;
        await server.start();
    });
    after(async () => {
        await running.close();
        await installation.remove();
    });
    return server;
}
