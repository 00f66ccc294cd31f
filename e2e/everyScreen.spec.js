import { seedDemo } from '../scripts/demo/index.js';
import { ROOT } from '../scripts/lib/run.js';
import { spawnServer } from '../server/testing/process.js';
import { accessibilityFaults } from './support/accessibility.js';
import { test as base, expect } from './support/fixtures.js';
import { guestTour, signedOutTour, staffTour } from './support/tour.js';

const SMALLEST_PHONE = { width: 360, height: 640 };

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its destructuring. */
const test = base.extend({
    // The demo's addresses can be signed up only once on a server.
    async demo({}, use) {
        const server = await spawnServer(ROOT);
        await use(await seedDemo(server));
        await server.remove();
    },
});

/** As the browser's back and forward buttons do, so that the page is not loaded again. */
const goTo = ({ page }, path) =>
    page.evaluate((address) => {
        history.replaceState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
    }, path);

/** Controls and words that run off the side of the window, where nothing scrolls to bring them in. */
const overflows = ({ page }) =>
    page.evaluate(() => {
        const scrollsSideways = (element) =>
            element &&
            (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
        const isOff = ({ left, right, width }) => width > 0 && (left < -1 || right > innerWidth + 1);
        const off = [...document.querySelectorAll('button, a, input, textarea, [role], div[dir]')]
            .filter((element) => isOff(element.getBoundingClientRect()) && !scrollsSideways(element))
            .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
            .map((element) => `off the side: ${element.ariaLabel ?? element.textContent}`);
        return document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways', ...off] : off;
    });

/** Choices that are too low for a thumb. */
const smallChoices = ({ page }) =>
    page
        .locator('[role=radio], [role=checkbox], [role=switch], [role=tab]')
        .evaluateAll((choices) =>
            choices
                .filter(({ offsetHeight }) => offsetHeight > 0 && offsetHeight < 44)
                .map((choice) => `too small: ${choice.ariaLabel ?? choice.textContent}`),
        );

async function faultsOn(device) {
    await expect(device.role('progressbar', 'Loading')).toHaveCount(0);
    await expect.soft(device.text(/^(Not available|This did not load)$/)).toHaveCount(0);
    const found = [await overflows(device), await smallChoices(device), await accessibilityFaults(device)];
    return [...found.flat(), ...device.problems.splice(0)];
}

/** Resolves with the faults of every screen of a tour, and of each of its segments. */
async function take(device, tour) {
    const faults = [];
    const inspect = async (place) => faults.push(...(await faultsOn(device)).map((fault) => `${place}: ${fault}`));
    // A section's tab has a label, and a segment only its text. A tablet's list pane has its own stop.
    const segments = device.role('tablist').locator('[role=tab]:not([aria-label])');
    const seen = new Set();
    for (const [path, words] of tour) {
        await test.step(path, async () => {
            await goTo(device, path);
            await expect.soft(device.page.getByText(words).filter({ visible: true }).first()).toBeVisible();
            await inspect(path);
            const names = await segments.allInnerTexts();
            if (seen.has(names.join())) return;
            seen.add(names.join());
            for (const segment of await segments.all()) {
                if ((await segment.getAttribute('aria-selected')) === 'true') continue;
                await segment.click();
                await inspect(`${path}, ${await segment.innerText()}`);
            }
        });
    }
    return faults;
}

test('every address loads, fits the window and passes axe', async ({ demo, open, viewport }) => {
    test.setTimeout(400_000);
    const options = { baseURL: demo.server.url, viewport: viewport.width < 768 ? SMALLEST_PHONE : viewport };
    const [stranger, staff] = [await open(null, null, options), await open(demo.people.mina, '/', options)];
    await stranger.page.goto('/');
    await stranger.button('Sign in').waitFor();
    expect.soft(await take(stranger, await signedOutTour(demo))).toEqual([]);
    expect.soft(await take(staff, await staffTour(demo))).toEqual([]);
    await stranger.signIn(demo.people.ana);
    expect.soft(await take(stranger, await guestTour(demo))).toEqual([]);
});
