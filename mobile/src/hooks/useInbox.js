import { useLinkTo } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { notificationsApi } from '../api/notifications';
import { systemAlerts } from '../device/alerts';
import { createLocalPushChannel } from '../store/alerts/pushChannel';
import { useIsInFront } from './useIsInFront';
import { useAnswer, useOne } from './useQuery';
import { useQueue } from './useQueue';
import { useQuietFor } from './useQuietFor';
import { useWorkspace } from './useWorkspace';

export const useInboxCount = () => useAnswer(notificationsApi.count()).answer?.unread ?? 0;

/** Returns a function that marks a notification as read and opens what it is about. It works offline. */
export function useOpenNotification() {
    const queue = useQueue();
    const linkTo = useLinkTo();
    return (notification) => {
        if (notification.unread !== false) queue(notificationsApi.markRead(notification));
        linkTo(notification.link);
    };
}

/** For a screen that has no receipts of its own: while it is looked at, its `group`, if any, is quiet and counts as read. */
export function useSeenGroup(group) {
    const { perform, viewAs } = useWorkspace();
    const isSeen = useIsInFront() && Boolean(group) && !viewAs;
    const unreadCount = useInboxCount();
    useQuietFor(group);
    useEffect(() => {
        if (isSeen && unreadCount > 0) perform(notificationsApi.markGroupRead(group)).catch(() => {});
    }, [perform, group, isSeen, unreadCount]);
}

export function useNotificationSettings() {
    const { memberId } = useWorkspace();
    const queue = useQueue();
    const settings = useOne(notificationsApi.settings(memberId));
    const edit = (body, patch) => queue(notificationsApi.editSettings(memberId, body, patch));
    return {
        ...settings,
        setMail: (mail) => edit({ mail }, { mail }),
        setMuted(kind, isMuted) {
            const others = settings.record.mutedKinds.filter((each) => each !== kind);
            edit({ [isMuted ? 'mute' : 'unmute']: [kind] }, { mutedKinds: isMuted ? [...others, kind] : others });
        },
    };
}

/** Whether the system may show alerts. It is read again on return from the system's settings. */
export function useAlertPermission() {
    const workspace = useWorkspace();
    const isInFront = useIsInFront();
    const [permission, setPermission] = useState(null);
    useEffect(() => {
        if (isInFront) systemAlerts.permission().then(setPermission);
    }, [isInFront]);
    async function ask() {
        await createLocalPushChannel(workspace).register();
        setPermission(await systemAlerts.permission());
    }
    return { permission, ask };
}
