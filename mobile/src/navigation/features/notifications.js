import { AlertListener } from '../../screens/notifications/AlertListener';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationLinkScreen } from '../../screens/notifications/NotificationLinkScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';

export const notifications = {
    screens: [
        { name: 'Inbox', path: 'inbox', component: InboxScreen },
        { name: 'NotificationLink', path: 'inbox/:workspaceId/:id', component: NotificationLinkScreen },
        { name: 'NotificationSettings', path: 'profile/notifications', component: NotificationSettingsScreen },
    ],
    listeners: [AlertListener],
};
