import { can } from '@tcb/domain/access';
import { useViewer } from '../hooks/useViewer';
import { useWorkspace } from '../hooks/useWorkspace';
import { createLinking } from './linking';
import { LISTENERS, SECTIONS, WORKSPACE_SCREENS } from './routes';
import { createSectionRouter } from './sectionRouter';

const named = (all, name) => all.find((each) => each.name === name);

function createLayout({ sections: wanted, screens: allowed, listeners }) {
    const sections = wanted
        .map((section) => ({ ...named(allowed, section.name), ...section }))
        .filter(({ component }) => component);
    const screens = allowed
        .filter(({ name }) => !named(sections, name))
        .map((screen) => ({ ...screen, section: named(sections, screen.section)?.name }));
    return {
        sections,
        screens,
        listeners,
        linking: createLinking(screens, sections),
        router: createSectionRouter(sections),
        sectionOf: (screenName) => named(screens, screenName)?.section,
    };
}

const guestSections = SECTIONS.filter(({ isForGuests }) => isForGuests);
const guestScreens = WORKSPACE_SCREENS.filter(({ isForStaff }) => !isForStaff);

const STAFF = createLayout({
    sections: SECTIONS.filter(({ isForGuests }) => !isForGuests),
    screens: WORKSPACE_SCREENS,
    listeners: LISTENERS,
});

const GUEST = createLayout({ sections: guestSections, screens: guestScreens, listeners: LISTENERS });

// The account behind a preview is the staff member's, so a profile there would not be the guest's.
const isNotProfile = ({ name }) => name !== 'Profile';

const PREVIEW = createLayout({
    sections: guestSections.filter(isNotProfile),
    screens: guestScreens.filter(isNotProfile),
    listeners: [],
});

/** The sections, screens and addresses of whoever has the workspace open. */
export const layoutOf = ({ isGuest, viewAs }) => (viewAs ? PREVIEW : isGuest ? GUEST : STAFF);

export const useAppLayout = () => layoutOf(useWorkspace());

/** The sections that have a button now. */
export function useOfferedSections() {
    const viewer = useViewer();
    return useAppLayout().sections.filter(({ resource }) => !resource || (viewer && can(viewer, 'view', resource)));
}
