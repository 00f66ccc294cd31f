import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

// An alert is `{ id, title, body, data }`. One with the id of another takes its place.

/** Android decides how loud an alert is by its channel. Rewording one must not ring again. */
const CHANNELS = {
    alerts: { name: 'Notifications', importance: Notifications.AndroidImportance.HIGH },
    edits: { name: 'Edited notifications', importance: Notifications.AndroidImportance.LOW },
};

const makeChannels = () =>
    Promise.all(
        Object.entries(CHANNELS).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel)),
    );

Notifications.setNotificationHandler({
    async handleNotification({ request }) {
        const isNew = !request.content.data?.isEdit;
        return { shouldShowBanner: isNew, shouldPlaySound: isNew, shouldShowList: true, shouldSetBadge: false };
    },
});

const stateOf = ({ granted, canAskAgain }) => (granted && 'granted') || (canAskAgain ? 'unasked' : 'denied');

const alertOf = ({ request: { identifier, content } }) => ({
    id: identifier,
    title: content.title,
    body: content.body ?? '',
    data: content.data ?? {},
});

export const systemAlerts = {
    /** A phone is mostly in a pocket, where a toast is no use, so Home offers to turn alerts on. */
    areEssential: true,

    /** 'granted', 'unasked', 'denied' or 'unavailable'. */
    permission: async () => stateOf(await Notifications.getPermissionsAsync()),

    async askPermission() {
        // Android asks nothing until the app has a channel.
        await makeChannels();
        return stateOf(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    /** Resolves with false if the system may not show it. */
    async show({ id, title, body, data }, { isEdit = false } = {}) {
        if ((await systemAlerts.permission()) !== 'granted') return false;
        await makeChannels();
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {
                title,
                body,
                data: { ...data, isEdit },
                sound: !isEdit,
                interruptionLevel: isEdit ? 'passive' : 'active',
            },
            trigger: { channelId: isEdit ? 'edits' : 'alerts' },
        });
        return true;
    },

    shown: async () => (await Notifications.getPresentedNotificationsAsync()).map(alertOf),

    dismiss: (id) => Notifications.dismissNotificationAsync(id),

    /** Also hands over the tap that started the app. Returns a function that stops. */
    onTap(listener) {
        function handOver(response) {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            listener(alertOf(response.notification).data);
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(handOver);
        handOver(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    },
};
