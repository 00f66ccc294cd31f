import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/chromium.js';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    workers: '100%',
    forbidOnly: Boolean(process.env.CI),
    // A test that needed its second try is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: { launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
    projects: [
        { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
        // Tag a test @phone when the layout makes no difference to it.
        { name: 'tablet', use: { viewport: { width: 1180, height: 820 } }, grepInvert: /@phone/ },
    ],
});
