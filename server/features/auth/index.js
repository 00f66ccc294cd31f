import * as schemas from '@tcb/domain/schemas/auth';
import * as account from './account.js';
import { withSession } from './devices.js';
import * as signIn from './signIn.js';

export const auth = {
    routes: [
        {
            method: 'POST',
            path: '/auth/signup',
            summary: 'Make an account and sign in',
            access: 'public',
            body: schemas.signUpSchema,
            handle: withSession(signIn.signUp),
        },
        {
            method: 'POST',
            path: '/auth/login',
            summary: 'Sign in with a password',
            access: 'public',
            body: schemas.signInSchema,
            handle: withSession(signIn.signInWithPassword),
        },
        {
            method: 'POST',
            path: '/auth/code-mail',
            summary: 'Ask for a sign-in code by mail',
            access: 'public',
            body: schemas.codeRequestSchema,
            handle: signIn.mailSignInCode,
        },
        {
            method: 'POST',
            path: '/auth/code',
            summary: 'Sign in with a code, and optionally reset the password',
            access: 'public',
            body: schemas.codeSignInSchema,
            handle: withSession(signIn.signInWithCode),
        },
        {
            method: 'POST',
            path: '/auth/refresh',
            summary: 'Trade a refresh token for new tokens',
            access: 'public',
            body: schemas.refreshSchema,
            handle: withSession(signIn.refresh),
        },
        {
            method: 'POST',
            path: '/auth/logout',
            summary: 'Sign out the device that holds this refresh token',
            access: 'public',
            body: schemas.refreshSchema,
            handle: signIn.signOut,
        },
        {
            method: 'GET',
            path: '/me',
            summary: 'The account, its workspaces, and its member in the chosen one',
            access: 'account',
            handle: account.readAccount,
        },
        {
            method: 'POST',
            path: '/me/password',
            summary: 'Change the password and sign out the other devices',
            access: 'account',
            body: schemas.passwordChangeSchema,
            handle: account.changePassword,
        },
        {
            method: 'POST',
            path: '/me/sign-in-code',
            summary: 'Get a code that signs in another device',
            access: 'account',
            handle: account.issueDeviceCode,
        },
        {
            method: 'POST',
            path: '/me/address-mail',
            summary: 'Mail a code that confirms the address',
            access: 'account',
            handle: account.mailAddressProof,
        },
        {
            method: 'POST',
            path: '/me/address-proof',
            summary: 'Confirm the address with the mailed code',
            access: 'account',
            body: schemas.addressProofSchema,
            handle: account.proveAddress,
        },
        {
            method: 'GET',
            path: '/me/devices',
            summary: 'List the signed-in devices',
            access: 'account',
            handle: account.listDevices,
        },
        {
            method: 'DELETE',
            path: '/me/devices/:id',
            summary: 'Sign out a device',
            access: 'account',
            handle: account.revokeDevice,
        },
    ],
};
