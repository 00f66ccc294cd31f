import { create } from 'zustand';
import { accountApi } from '../api/account';
import { ApiError } from '../api/ApiError';
import { connectSession, send } from '../api/http';
import { workspacesApi } from '../api/workspaces';
import { canChangeServer, launchPath, presetServerUrl } from '../device/launch';
import { refreshToken } from '../device/refreshToken';
import { claimStorage } from '../device/soleInstance';
import { storage } from '../device/storage';
import { createAccessToken, userIdOf } from './accessToken';
import { allPrefixesOf, prefixOf } from './storageKeys';
import { openWorkspace } from './workspace';

const STORAGE_KEY = 'session';

export const useSession = create(() => ({
    isRestored: false,
    /** Another browser tab has taken over. */
    isParked: false,
    serverUrl: null,
    /** `{ user, workspaces, sendsMail }` while signed in. */
    account: null,
    workspaceId: null,
    /** The open workspace's store, once it has been read from the device. */
    workspace: null,
    /** Where the app was asked to go, kept until it can get there. */
    startPath: null,
    wasSignedOut: false,
    /** The name of a workspace that the account has just lost, until the person has been told. */
    lostWorkspace: null,
    /** A sign-out that the server has not heard of yet. */
    owesSignOut: false,
    addressProofPutOff: false,
}));

const { getState, setState } = useSession;

let accessToken = null;

const signedInToken = () => {
    if (!accessToken) throw new ApiError({ status: 401, code: 'not_signed_in' });
    return accessToken;
};

const credentials = {
    serverUrl: () => getState().serverUrl,
    accessToken: async () => signedInToken().get(),
    renewAccessToken: async (rejected) => signedInToken().renew(rejected),
};
connectSession(credentials);

const owner = () => ({ serverUrl: getState().serverUrl, userId: getState().account.user.id });

export function updateSession(changes) {
    setState(changes);
    const { serverUrl, account, workspaceId, owesSignOut, addressProofPutOff } = getState();
    return storage.keep(STORAGE_KEY, { serverUrl, account, workspaceId, owesSignOut, addressProofPutOff });
}

let opened = null;

function closeWorkspace() {
    const closing = opened?.close();
    opened = null;
    setState({ workspace: null });
    return closing;
}

/** Opens the chosen workspace, or the first if that one is gone. */
async function enterChosenWorkspace() {
    const { account, workspaceId } = getState();
    const chosen = account.workspaces.find(({ id }) => id === workspaceId) ?? account.workspaces[0];
    if (opened && opened.memberId === chosen?.memberId && opened.isGuest === chosen.isGuest) return;
    const closing = closeWorkspace();
    if (!chosen) return closing;
    const { id, memberId, isGuest } = chosen;
    const onDoubt = () => refreshAccount().catch(() => {});
    const workspace = openWorkspace({ ...owner(), workspaceId: id, memberId, isGuest }, { credentials, onDoubt });
    opened = workspace;
    await Promise.all([closing, workspace.restored]);
    if (opened === workspace) await updateSession({ workspaceId: id, workspace });
}

function dropSignIn() {
    accessToken?.end();
    accessToken = null;
    return closeWorkspace();
}

async function endSession(prefixesToWipe, changes) {
    const closing = dropSignIn();
    await updateSession({
        account: null,
        workspaceId: null,
        lostWorkspace: null,
        addressProofPutOff: false,
        ...changes,
    });
    await closing;
    await Promise.all(prefixesToWipe.map(storage.removeUnder));
}

function startSignIn(userId) {
    const cachePrefix = prefixOf('cache', { serverUrl: getState().serverUrl, userId });
    // After a forced sign-out the outbox and drafts stay, for when the same account returns.
    accessToken = createAccessToken(userId, () => endSession([cachePrefix], { wasSignedOut: true }));
}

export async function refreshAccount(changes) {
    const askedUnder = accessToken;
    const { user, workspaces, sendsMail } = (await send(accountApi.read())).data;
    if (accessToken !== askedUnder) return;
    const lost = getState().account?.workspaces.filter((old) => !workspaces.some(({ id }) => id === old.id)) ?? [];
    const news = lost.length > 0 && { lostWorkspace: lost[0].name };
    await updateSession({ account: { user, workspaces, sendsMail }, ...news, ...changes });
    if (accessToken !== askedUnder) return;
    await enterChosenWorkspace();
    const { serverUrl } = getState();
    for (const { id } of lost)
        await storage.removeUnder(prefixOf('cache', { serverUrl, userId: user.id, workspaceId: id }));
}

async function tellServerOfSignOut() {
    try {
        await send(accountApi.signOut(await refreshToken.read()));
    } catch (error) {
        if (!error.status) return;
    }
    if (accessToken) return;
    await refreshToken.forget();
    await updateSession({ owesSignOut: false });
}

/** Opens the app from what the device holds. It waits for no network. */
export async function restoreSession() {
    claimStorage(() => {
        dropSignIn();
        setState({ isParked: true });
    });
    const saved = await storage.read(STORAGE_KEY);
    const serverUrl = (canChangeServer && saved?.serverUrl) || presetServerUrl;
    setState({ account: null, ...saved, serverUrl, startPath: await launchPath(), isParked: false });
    if (saved?.account) {
        startSignIn(saved.account.user.id);
        await enterChosenWorkspace();
    } else if (saved?.owesSignOut) {
        tellServerOfSignOut();
    }
    setState({ isRestored: true });
    if (saved?.account) refreshAccount().catch(() => {});
}

/** For a task that the system starts without the app's screens. Resolves with the account, if one is signed in. */
export async function resumeInBackground() {
    const saved = await storage.read(STORAGE_KEY);
    if (saved?.account && !getState().account && !getState().isRestored) {
        setState(saved);
        startSignIn(saved.account.user.id);
    }
    return getState().account;
}

/** A guest starts in the space that they were invited to. */
const arrivalOf = ({ workspaceId, spaceId }) => ({
    workspaceId,
    lostWorkspace: null,
    startPath: spaceId ? `/spaces/${spaceId}` : null,
});

/** Signs in by any call that answers with tokens, and follows the invite if there is one. */
export async function signInBy(call, inviteCode) {
    const { data: tokens } = await send(call);
    startSignIn(userIdOf(tokens));
    await accessToken.accept(tokens);
    // If the invite fails here, its own screen opens next and says why.
    const member = inviteCode && (await send(workspacesApi.join(inviteCode)).catch(() => null))?.data;
    const joined = member && arrivalOf(member);
    await refreshAccount({ wasSignedOut: false, owesSignOut: false, ...joined });
}

export const countUnsent = async () => (await storage.keysUnder(prefixOf('outbox', owner()))).length;

export async function signOut(startPath = null) {
    await endSession(allPrefixesOf(owner()), { owesSignOut: true, startPath });
    await tellServerOfSignOut();
}

export async function chooseWorkspace(workspaceId, startPath = null) {
    await updateSession({ workspaceId, startPath });
    await enterChosenWorkspace();
}

/** What was unsent there can never be sent, so it goes with the cache. */
export async function leaveWorkspace(workspaceId) {
    const prefixes = allPrefixesOf({ ...owner(), workspaceId });
    await send(workspacesApi.leave(), { workspaceId });
    await refreshAccount({ startPath: null });
    await Promise.all(prefixes.map(storage.removeUnder));
}

export async function createWorkspace(fields) {
    const { data: workspace } = await send(workspacesApi.create(fields));
    await refreshAccount(arrivalOf({ workspaceId: workspace.id }));
}

export async function joinWorkspace(code) {
    const { data: member } = await send(workspacesApi.join(code));
    await refreshAccount(arrivalOf(member));
    return member;
}
