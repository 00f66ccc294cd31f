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
const NO_TOAST = { until: 0 };

/** Raises an alert for each new notification, and opens the one that is tapped. */
export function AlertListener() {
    const workspace = useWorkspace();
    const { record: settings } = useNotificationSettings();
    const openNotification = useOpenNotification();
    const entries = useWorkspaceState((state) => entriesOf(state, 'notification'));
    const toasted = useRef(NO_TOAST);

    const open = useEffectEvent((tapped) => {
        if (tapped.workspaceId === workspace.workspaceId) openNotification(tapped);
        else if (tapped.workspaceId) chooseWorkspace(tapped.workspaceId, `/inbox/${tapped.workspaceId}/${tapped.id}`);
    });

    const raise = useEffectEvent(async (notification) => {
        if (settings?.mutedKinds.includes(notification.kind) || isQuiet(notification.group)) return;
        const alert = alertOf(notification, workspace.workspaceId);
        if (await systemAlerts.show(alert)) return;
        toasted.current = { id: notification.id, until: Date.now() + TOAST_MS };
        Toast.show({
            type: 'info',
            text1: alert.title,
            text2: alert.body,
            visibilityTime: TOAST_MS,
            onPress() {
                Toast.hide();
                open(alert.data);
            },
        });
    });

    // A toast goes as soon as its notification is read or deleted.
    useEffect(() => {
        const { id, until } = toasted.current;
        if (Date.now() > until || entries.get(id)?.record?.unread) return;
        toasted.current = NO_TOAST;
        Toast.hide();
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
