import { test as base, expect } from '@playwright/test';
import { ROOT } from '../../scripts/lib/run.js';
import { smallTeam } from '../../server/testing/client.js';
import { startMailbox } from '../../server/testing/mailbox.js';
import { spawnServer } from '../../server/testing/process.js';
import { Device } from './device.js';

export { expectAccessible } from './accessibility.js';
export { expect };

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its destructuring. */
export const test = base.extend({
    mailbox: [
        async ({}, use) => {
            const mailbox = await startMailbox();
            await use(mailbox);
            await mailbox.close();
        },
        { scope: 'worker' },
    ],

    server: [
        async ({ mailbox }, use) => {
            const server = await spawnServer(ROOT, mailbox.settings);
            await use(server);
            await server.remove();
        },
        { scope: 'worker' },
    ],

    team: async ({ server }, use) => use(await smallTeam(server)),

    /** `open()` is a fresh browser; `open(person, path)` also signs in and goes there. */
    async open({ browser, server, viewport }, use) {
        const devices = [];
        await use(async (person, path, options) => {
            const device = await Device.open(browser, options?.baseURL ?? server.url, { viewport, ...options });
            devices.push(device);
            if (person) await device.signIn(person, path);
            return device;
        });
        await Promise.all(devices.map((device) => device.context.close()));
        expect(devices.flatMap((device) => device.problems)).toEqual([]);
    },
});
