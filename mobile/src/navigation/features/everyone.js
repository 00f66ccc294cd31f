import { PressHost } from '../../components/status/PressHost';
import { useUnreadInSpaces } from '../../hooks/useSpaces';
import { SharingListener } from '../../screens/attendance/SharingListener';
import { BinScreen } from '../../screens/files/BinScreen';
import { FileScreen } from '../../screens/files/detail/FileScreen';
import { FileRequestScreen } from '../../screens/files/FileRequestScreen';
import { FormScreen } from '../../screens/forms/FormScreen';
import { SubmissionScreen } from '../../screens/forms/SubmissionScreen';
import { OwnMember } from '../../screens/home/OwnMember';
import { AlertListener } from '../../screens/notifications/AlertListener';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationLinkScreen } from '../../screens/notifications/NotificationLinkScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { DevicesScreen } from '../../screens/profile/DevicesScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { SharedTaskScreen } from '../../screens/progress/SharedTaskScreen';
import { SpaceTasksScreen } from '../../screens/progress/SpaceTasksScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { SpacePeopleScreen } from '../../screens/spaces/SpacePeopleScreen';
import { SpaceScreen } from '../../screens/spaces/SpaceScreen';
import { SpacesScreen } from '../../screens/spaces/SpacesScreen';
import { VisitListener } from '../../screens/spaces/VisitListener';
import { TopicScreen } from '../../screens/topics/TopicScreen';
import { UnreadTopicsScreen } from '../../screens/topics/UnreadTopicsScreen';
import { WaitingScreen } from '../../screens/topics/WaitingScreen';
import { NO_WORKSPACE_SCREENS } from '../routes';

export const SPACES_SECTION = {
    name: 'Extranet',
    path: 'spaces',
    icon: 'globe',
    component: SpacesScreen,
    pickOne: 'spaces.pickOne',
    useCount: useUnreadInSpaces,
};

export const SCREENS = [
    { name: 'Space', path: 'spaces/:id', component: SpaceScreen, section: 'Extranet' },
    { name: 'SpacePeople', path: 'spaces/:id/people', component: SpacePeopleScreen },
    { name: 'SpaceTasks', path: 'spaces/:id/tasks', component: SpaceTasksScreen },
    { name: 'SharedTask', path: 'shared-tasks/:id', component: SharedTaskScreen },

    { name: 'Topic', path: 'topics/:id', component: TopicScreen },
    { name: 'UnreadTopics', path: 'topics/unread', component: UnreadTopicsScreen },
    { name: 'Waiting', path: 'waiting', component: WaitingScreen },

    { name: 'File', path: 'files/:id', component: FileScreen },
    { name: 'FileBin', path: 'bin/:containerType/:id', component: BinScreen },
    { name: 'FileRequest', path: 'file-requests/:id', component: FileRequestScreen },

    { name: 'Form', path: 'forms/:id', component: FormScreen, section: 'Forms' },
    { name: 'Submission', path: 'submissions/:id', component: SubmissionScreen, section: 'Forms' },

    { name: 'Search', path: 'search', component: SearchScreen },
    { name: 'Inbox', path: 'inbox', component: InboxScreen },
    { name: 'NotificationLink', path: 'inbox/:workspaceId/:id', component: NotificationLinkScreen },

    { name: 'Profile', path: 'profile', component: ProfileScreen },
    { name: 'Devices', path: 'profile/devices', component: DevicesScreen },
    { name: 'NotificationSettings', path: 'profile/notifications', component: NotificationSettingsScreen },
    ...NO_WORKSPACE_SCREENS,
];

export const LISTENERS = [OwnMember, SharingListener, VisitListener, PressHost, AlertListener];
