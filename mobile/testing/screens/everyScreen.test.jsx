import { findFocusedRoute } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { guestTour, signedOutTour, staffTour } from '../../../e2e/support/tour';
import { seedDemo } from '../../../scripts/demo/index';
import { guestLayout } from '../../src/navigation/features/guests';
import { staffLayout } from '../../src/navigation/features/staff';
import { createLinking } from '../../src/navigation/linking';
import { NO_WORKSPACE_SCREENS, SIGNED_OUT_SCREENS } from '../../src/navigation/routes';
import { chooseServer } from '../../src/store/serverAddress';
import { expectGone, launchApp, see } from '../support/app';
import { runServer } from '../support/server';

const TOUR_TIMEOUT_MS = 300_000;

const server = runServer();

let demo;
beforeAll(async () => {
    // By its address alone, since the server's database code does not load under a phone's preset.
    demo = await seedDemo({ url: server.current.url });
});

function expectToCover(tour, { screens, sections = [], linking = createLinking(screens) }) {
    const toured = tour.map(([path]) => findFocusedRoute(linking.startStateFor(path)).name);
    expect([...sections, ...screens].map(({ name }) => name).filter((name) => !toured.includes(name))).toEqual([]);
}

const followLink = (path) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url: `tcb://${path}` }));

/** A browser shows such text. A phone reports an error. */
function bareTexts(node) {
    if (typeof node === 'string') return node ? [node] : [];
    return node.type === 'Text' ? [] : (node.children ?? []).flatMap(bareTexts);
}

async function expectSound() {
    await expectGone(() => screen.queryAllByLabelText('Loading'));
    expect(screen.queryAllByText(/^(Not available|This did not load|Something went wrong)/).length).toBe(0);
    expect([screen.toJSON()].flat().flatMap(bareTexts)).toEqual([]);
}

/** A section's tab has a label, and a segment only its text. */
const segments = () => screen.queryAllByRole('tab').filter(({ props }) => !props.accessibilityLabel);

async function take(tour, start) {
    const faults = [];
    for (const [path, words] of tour) {
        try {
            await followLink(path);
            await see(words, { exact: false });
            await expectSound();
            for (const segment of segments().slice(1)) {
                await act(async () => fireEvent.press(segment));
                await expectSound();
            }
        } catch (error) {
            faults.push(`${path}: ${error.message}`);
        }
        // This closes the screen, which would otherwise stay mounted under all that follow.
        await followLink(start);
    }
    expect(faults).toEqual([]);
}

test('every screen before sign-in renders', async () => {
    const tour = await signedOutTour(demo);
    expectToCover(tour, { screens: SIGNED_OUT_SCREENS });
    await launchApp();
    await act(() => chooseServer(server.current.url));
    await take(tour, '/sign-in');
});

test.each([
    ['staff', 'mina', staffTour, staffLayout],
    ['guests', 'ana', guestTour, guestLayout],
])(
    'every screen and segment for %s renders',
    async (_, person, tourOf, layout) => {
        const tour = await tourOf(demo);
        expectToCover(tour, layout);
        expectToCover(tour, { screens: NO_WORKSPACE_SCREENS });
        await launchApp(demo.people[person]);
        await take(tour, '/spaces');
    },
    TOUR_TIMEOUT_MS,
);
