import { CodeScreen } from '../screens/entry/CodeScreen';
import { JoinScreen } from '../screens/entry/JoinScreen';
import { NewWorkspaceScreen } from '../screens/entry/NewWorkspaceScreen';
import { SignInScreen } from '../screens/entry/SignInScreen';
import { SignUpScreen } from '../screens/entry/SignUpScreen';
import { admin } from './features/admin';
import { attendance } from './features/attendance';
import { calendar } from './features/calendar';
import { chat } from './features/chat';
import { files } from './features/files';
import { forms } from './features/forms';
import { home } from './features/home';
import { notifications } from './features/notifications';
import { progress } from './features/progress';
import { projects } from './features/projects';
import { search } from './features/search';
import { spaces } from './features/spaces';
import { status } from './features/status';
import { tasks } from './features/tasks';
import { topics } from './features/topics';
import { website } from './features/website';

/** A feature may bring `sections`, `screens` and `listeners`. Sections appear in this order. */
const FEATURES = [
    home,
    projects,
    attendance,
    chat,
    calendar,
    spaces,
    forms,
    website,
    topics,
    status,
    tasks,
    files,
    progress,
    notifications,
    search,
    admin,
];

const allOf = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

/**
 * The tabs of a phone and the rail of a tablet. One with `pickOne` is a list: a tablet shows it in a
 * pane, beside the screen that names it as its `section`, or beside that line when none is open.
 *
 * - `isForGuests`: it is part of the guests' navigation instead of the staff's.
 * - `resource`: it is offered only to those who may view that.
 * - `isRailOnly`: it has no tab on a phone, where a shortcut on Home opens it.
 * - `isRaised`: its tab is the round button in the middle.
 *
 * One that has the name of a screen takes that screen's place, with its `path` and `component`.
 */
export const SECTIONS = allOf('sections');

/** Components that draw nothing and run for as long as a workspace is open. */
export const LISTENERS = allOf('listeners');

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

/** What opens above the sections. Guests have no address for one that `isForStaff`. */
export const WORKSPACE_SCREENS = [...allOf('screens'), NEW_WORKSPACE, JOIN];
