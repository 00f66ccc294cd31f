import { t } from 'i18next';
import { systemAlerts } from '../../device/alerts';
import { storage } from '../../device/storage';
import { plainText } from '../../utils/formatting';
import { useSession } from '../session';
import { prefixOf } from '../storageKeys';

// The alerts that the system is showing, kept in step with the inbox.

export const alertOf = ({ id, kind, title, text, link, createdAt }, workspaceId) => ({
    id,
    title: `${t(`notifications.kinds.${kind}`)} · ${title}`,
    body: plainText(text),
    data: { id, link, createdAt, workspaceId },
});

/** Rewords the shown alerts whose notification was edited, and removes those that are read or gone. */
export async function followInbox(workspaceId, currentOf) {
    for (const shown of await systemAlerts.shown()) {
        // Undefined means that nothing is known of it; null, that it is gone.
        const notification = shown.data.workspaceId === workspaceId ? currentOf(shown.id) : undefined;
        if (notification === undefined) continue;
        const alert = notification?.unread && alertOf(notification, workspaceId);
        if (!alert) await systemAlerts.dismiss(shown.id);
        else if (alert.title !== shown.title || alert.body !== shown.body)
            await systemAlerts.show(alert, { isEdit: true });
    }
}

export async function dismissAllBut(workspaceIds) {
    for (const { id, data } of await systemAlerts.shown()) {
        if (!workspaceIds.includes(data.workspaceId)) await systemAlerts.dismiss(id);
    }
}

/** Notes that this device has heard of these notifications, and returns those that are news to it. */
export async function takeNews(workspaceId, notifications) {
    const { serverUrl, account } = useSession.getState();
    if (!account) return [];
    const key = `${prefixOf('cache', { serverUrl, userId: account.user.id })}heardUpTo|${workspaceId}`;
    const heardUpTo = await storage.read(key);
    const newest = [heardUpTo ?? '', ...notifications.map((each) => each.createdAt)].sort().pop();
    if (newest !== heardUpTo) await storage.keep(key, newest);
    // A device that has only just signed in does not ring for the whole backlog.
    return heardUpTo === null ? [] : notifications.filter((each) => each.createdAt > heardUpTo);
}
