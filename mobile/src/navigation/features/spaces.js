import { useUnreadInSpaces } from '../../hooks/useSpaces';
import { ActivityScreen } from '../../screens/spaces/ActivityScreen';
import { SpacePeopleScreen } from '../../screens/spaces/SpacePeopleScreen';
import { SpaceScreen } from '../../screens/spaces/SpaceScreen';
import { SpacesScreen } from '../../screens/spaces/SpacesScreen';
import { VisitListener } from '../../screens/spaces/VisitListener';

const LIST = {
    name: 'Extranet',
    path: 'spaces',
    icon: 'globe',
    component: SpacesScreen,
    pickOne: 'spaces.pickOne',
    useCount: useUnreadInSpaces,
};

export const spaces = {
    sections: [
        { ...LIST, title: 'spaces.title', resource: 'extranet', isRailOnly: true },
        { ...LIST, title: 'spaces.guestTitle', isForGuests: true },
        { name: 'Waiting', title: 'spaces.waitingTab', icon: 'clock', isForGuests: true },
        { name: 'Search', title: 'search.title', icon: 'search', isForGuests: true },
        { name: 'Profile', title: 'account.profile', icon: 'user', isForGuests: true },
    ],
    screens: [
        { name: 'Space', path: 'spaces/:id', component: SpaceScreen, section: 'Extranet' },
        { name: 'SpacePeople', path: 'spaces/:id/people', component: SpacePeopleScreen },
        { name: 'SpaceActivity', path: 'spaces/:id/activity', component: ActivityScreen, isForStaff: true },
    ],
    listeners: [VisitListener],
};
