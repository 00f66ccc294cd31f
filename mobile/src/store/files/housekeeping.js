import { forgetDownloads } from '../../device/downloads';
import { keptFiles } from '../../device/keptFiles';
import { forgetPicked } from '../../device/pickers';
import { storage } from '../../device/storage';
import { useSession } from '../session';
import { prefixOf } from '../storageKeys';
import { beingQueued } from './uploads';

const EVERY_OUTBOX = 'outbox|';

const ignore = () => {};

/** Removes the copies that no queued write of any account needs, those under `leavingPrefix` aside. */
async function sweepCopies(leavingPrefix) {
    const ids = (await keptFiles.ids()).filter((id) => !beingQueued.has(id));
    const writes = [...(await storage.readUnder(EVERY_OUTBOX))];
    const staying = writes.filter(([key]) => !leavingPrefix || !(EVERY_OUTBOX + key).startsWith(leavingPrefix));
    for (const id of ids) if (!staying.some(([, write]) => write.id === id)) await keptFiles.remove(id);
}

function onWorkspaceOpened({ store }) {
    sweepCopies().catch(ignore);
    store.subscribe(({ resetAt }, before) => {
        // A first sync counts as a reset too, but follows no loss.
        if (resetAt !== before.resetAt && before.cursor !== null) forgetDownloads().catch(ignore);
    });
}

/** Wipes cached pictures and downloads whenever access may have been lost, and unsent copies on signing out. */
export const keepFilesTidy = () =>
    useSession.subscribe(({ account, workspace, owesSignOut }, before) => {
        if (workspace && workspace !== before.workspace) onWorkspaceOpened(workspace);
        if (!before.account || account === before.account) return;
        const remains = ({ id }) => account?.workspaces.some((each) => each.id === id);
        if (!before.account.workspaces.every(remains)) forgetDownloads().catch(ignore);
        if (account) return;
        forgetPicked().catch(ignore);
        // After a forced sign-out, unsent work waits for its account.
        if (!owesSignOut) return;
        sweepCopies(prefixOf('outbox', { serverUrl: before.serverUrl, userId: before.account.user.id })).catch(ignore);
    });
