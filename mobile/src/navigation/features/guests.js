import { createLayout } from '../layouts';
import { LISTENERS, SCREENS, SPACES_SECTION } from './everyone';

const SECTIONS = [
    { ...SPACES_SECTION, title: 'spaces.guestTitle' },
    { name: 'Waiting', title: 'spaces.waitingTab', icon: 'clock' },
    { name: 'Search', title: 'search.title', icon: 'search' },
    { name: 'Profile', title: 'account.profile', icon: 'user' },
];

export const guestLayout = createLayout({ sections: SECTIONS, screens: SCREENS, listeners: LISTENERS });

// The account behind a preview is the staff member's, so a profile there would not be the guest's.
const isNotProfile = ({ name }) => name !== 'Profile';

export const previewLayout = createLayout({
    sections: SECTIONS.filter(isNotProfile),
    screens: SCREENS.filter(isNotProfile),
    listeners: [],
});
