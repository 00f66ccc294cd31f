import { useUnreadMessages } from '../hooks/useThreads';
import { ThreadScreen } from '../screens/chat/ThreadScreen';
import { ThreadsScreen } from '../screens/chat/ThreadsScreen';
import { CodeScreen } from '../screens/entry/CodeScreen';
import { JoinScreen } from '../screens/entry/JoinScreen';
import { NewWorkspaceScreen } from '../screens/entry/NewWorkspaceScreen';
import { SignInScreen } from '../screens/entry/SignInScreen';
import { SignUpScreen } from '../screens/entry/SignUpScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProjectScreen } from '../screens/projects/ProjectScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';

/**
 * The tabs of a phone and the rail of a tablet. One with `pickOne` is a list: a tablet shows it in a
 * pane, beside the screen that names it as its `section`, or beside that line when none is open.
 */
export const SECTIONS = [
    { name: 'Home', path: '', title: 'home.title', icon: 'home', component: HomeScreen },
    {
        name: 'Projects',
        path: 'projects',
        title: 'projects.title',
        icon: 'briefcase',
        component: ProjectsScreen,
        pickOne: 'projects.pickOne',
    },
    {
        name: 'Chat',
        path: 'chat',
        title: 'chat.title',
        icon: 'message-circle',
        component: ThreadsScreen,
        pickOne: 'chat.pickOne',
        useCount: useUnreadMessages,
    },
];

const JOIN = { name: 'Join', path: 'join/:code', component: JoinScreen };
const NEW_WORKSPACE = { name: 'NewWorkspace', path: 'workspaces/new', component: NewWorkspaceScreen };

export const SIGNED_OUT_SCREENS = [
    { name: 'SignIn', path: 'sign-in', component: SignInScreen },
    { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
    { name: 'SignInCode', path: 'sign-in/code', component: CodeScreen },
    { name: 'ResetPassword', path: 'sign-in/reset', component: CodeScreen },
    JOIN,
];

export const NO_WORKSPACE_SCREENS = [NEW_WORKSPACE, JOIN];

/** What opens above the sections. */
export const WORKSPACE_SCREENS = [
    { name: 'Project', path: 'projects/:id', component: ProjectScreen, section: 'Projects' },
    { name: 'Thread', path: 'chat/:id', component: ThreadScreen, section: 'Chat' },
    { name: 'Members', path: 'members', component: MembersScreen },
    { name: 'Profile', path: 'profile', component: ProfileScreen },
    NEW_WORKSPACE,
    JOIN,
];

export const sectionOfScreen = (name) => WORKSPACE_SCREENS.find((screen) => screen.name === name)?.section;
