import path from 'node:path';
import { spawnServer } from '../../../server/testing/process';

export * from '../../../server/testing/client';

/** A real server process for the tests of one file. Read `.current` inside a test. */
export function runServer(settings) {
    const server = {};
    beforeAll(async () => {
        server.current = await spawnServer(path.resolve(__dirname, '../../..'), settings);
    });
    afterAll(() => server.current.remove());
    return server;
}
