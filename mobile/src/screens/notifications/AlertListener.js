import { useEffect, useEffectEvent, useRef } from 'react';
import Toast from 'react-native-toast-message';
import { systemAlerts } from '../../device/alerts';
import { useNotificationSettings, useOpenNotification } from '../../hooks/useInbox';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';
import { createLocalPushChannel } from '../../store/alerts/pushChannel';
import { isQuiet } from '../../store/alerts/quietGroups';
import { alertOf } from '../../store/alerts/tray';
import { chooseWorkspace } from '../../store/session';
import { entriesOf } from '../../store/workspace/records';

const TOAST_MS = 4000;

/** Raises an alert for each new notification, and opens the one that is tapped. */
export function AlertListener() {
    const workspace = useWorkspace();
    const { record: settings } = useNotificationSettings();
    const openNotification = useOpenNotification();
    const entries = useWorkspaceState((state) => entriesOf(state, 'notification'));
    const toasted = useRef(null);

    const open = useEffectEvent((tapped) => {
        if (tapped.workspaceId === workspace.workspaceId) openNotification(tapped);
        else if (tapped.workspaceId) chooseWorkspace(tapped.workspaceId, `/inbox/${tapped.workspaceId}/${tapped.id}`);
    });

    const raise = useEffectEvent(async (notification) => {
        if (settings?.mutedKinds.includes(notification.kind) || isQuiet(notification.group)) return;
        const alert = alertOf(notification, workspace.workspaceId);
        if (await systemAlerts.show(alert)) return;
        Toast.show({
            type: 'info',
            text1: alert.title,
            text2: alert.body,
            visibilityTime: TOAST_MS,
            onShow: () => (toasted.current = notification),
            onHide: () => (toasted.current = null),
            onPress() {
                Toast.hide();
                open(alert.data);
            },
        });
    });

    // A toast goes as soon as its notification is read or deleted.
    useEffect(() => {
        if (toasted.current && !entries.get(toasted.current.id)?.record?.unread) Toast.hide();
    }, [entries]);

    useEffect(() => {
        const stopReceiving = createLocalPushChannel(workspace).onReceive(raise);
        let stopHearingTaps;
        // The tap that started the app has to wait until the navigator has mounted.
        const timer = setTimeout(() => (stopHearingTaps = systemAlerts.onTap(open)));
        return () => {
            stopReceiving();
            clearTimeout(timer);
            stopHearingTaps?.();
        };
    }, [workspace]);

    return null;
}
