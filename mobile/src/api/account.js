import { deviceName } from '../device/launch';
import { refreshToken } from '../device/refreshToken';
import { answerQuery } from './queries';

const authCall = (path, body) => ({ method: 'POST', path, body, isPublic: true, headers: refreshToken.headers });

export const accountApi = {
    checkServer: (serverUrl) => ({ path: '/health', baseURL: `${serverUrl}/api`, isPublic: true }),
    options: () => ({ path: '/auth/options', isPublic: true }),
    signUp: (fields) => authCall('/auth/signup', { ...fields, deviceName }),
    signIn: (fields) => authCall('/auth/login', { ...fields, deviceName }),
    signInWithCode: (fields) => authCall('/auth/code', { ...fields, deviceName }),
    mailCode: (email) => authCall('/auth/code-mail', { email }),
    refresh: (token) => authCall('/auth/refresh', { refreshToken: token }),
    signOut: (token) => authCall('/auth/logout', { refreshToken: token }),
    read: () => ({ path: '/me' }),
    rename: (body) => ({ method: 'PATCH', path: '/me', body }),
    devices: () => answerQuery('/me/devices'),
    revokeDevice: (id) => ({ method: 'DELETE', path: `/me/devices/${id}` }),
    changePassword: (body) => ({ method: 'POST', path: '/me/password', body }),
    issueSignInCode: () => ({ method: 'POST', path: '/me/sign-in-code' }),
    mailAddressProof: () => ({ method: 'POST', path: '/me/address-mail' }),
    proveAddress: (body) => ({ method: 'POST', path: '/me/address-proof', body }),
};
