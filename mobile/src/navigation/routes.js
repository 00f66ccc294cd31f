import { CodeScreen } from '../screens/entry/CodeScreen';
import { JoinScreen } from '../screens/entry/JoinScreen';
import { NewWorkspaceScreen } from '../screens/entry/NewWorkspaceScreen';
import { SignInScreen } from '../screens/entry/SignInScreen';
import { SignUpScreen } from '../screens/entry/SignUpScreen';

const JOIN = { name: 'Join', path: 'join/:code', component: JoinScreen };

export const SIGNED_OUT_SCREENS = [
    { name: 'SignIn', path: 'sign-in', component: SignInScreen },
    { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
    { name: 'SignInCode', path: 'sign-in/code', component: CodeScreen },
    { name: 'ResetPassword', path: 'sign-in/reset', component: CodeScreen },
    JOIN,
];

export const NO_WORKSPACE_SCREENS = [
    { name: 'NewWorkspace', path: 'workspaces/new', component: NewWorkspaceScreen },
    JOIN,
];
