import { AppState } from 'react-native';
import { LIMITS } from '@tcb/domain/limits';
import { send } from '../../api/http';
import { notificationsApi } from '../../api/notifications';
import { systemAlerts } from '../../device/alerts';
import { defineBackgroundWork } from '../../device/backgroundWork';
import { resumeInBackground, useSession } from '../session';
import { alertOf, dismissAllBut, followInbox, takeNews } from './tray';

const MOST_RAISED_AT_ONCE = 5;

async function readUnread(workspaceId) {
    try {
        return (await send(notificationsApi.list({ unread: true, limit: LIMITS.pageSize.max }), { workspaceId })).data
            .items;
    } catch (error) {
        if (error.code === 'not_a_member') return [];
        throw error;
    }
}

/** Makes up for the time without a socket. Someone who is looking at the app has the bell, and gets no alert. */
export async function checkInbox(workspaceId) {
    const unread = await readUnread(workspaceId);
    await followInbox(workspaceId, (id) => unread.find((each) => each.id === id) ?? null);
    const needsSettings = unread.length > 0 && AppState.currentState !== 'active';
    const settings = needsSettings && (await send(notificationsApi.settings(), { workspaceId })).data;
    const news = await takeNews(workspaceId, unread);
    if (!settings) return;
    const wanted = news.filter(({ kind }) => !settings.mutedKinds.includes(kind));
    for (const each of wanted.slice(0, MOST_RAISED_AT_ONCE).reverse())
        await systemAlerts.show(alertOf(each, workspaceId));
}

export const backgroundCheck = defineBackgroundWork('inbox-check', async () => {
    const account = await resumeInBackground();
    for (const { id } of account?.workspaces ?? []) await checkInbox(id);
});

// Nothing of a workspace stays on the lock screen after leaving it or signing out.
useSession.subscribe(({ account }, before) => {
    if (!before.account || account === before.account) return;
    const ignore = () => {};
    dismissAllBut(account?.workspaces.map(({ id }) => id) ?? []).catch(ignore);
    if (!account) backgroundCheck.stop().catch(ignore);
});
