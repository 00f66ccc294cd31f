import * as schemas from '@tcb/domain/schemas/notifications';
import { readAll, readOne } from './reading.js';
import { countUnread, listNotifications, notificationType } from './record.js';
import { editSettings, settingsType } from './settings.js';

export const notifications = {
    recordTypes: [notificationType, settingsType],
    routes: [
        {
            method: 'GET',
            path: '/notifications',
            summary: 'List my notifications, newest first',
            access: 'member',
            query: schemas.inboxPageSchema,
            read: listNotifications,
        },
        {
            method: 'GET',
            path: '/notifications/count',
            summary: 'Count my unread notifications, up to 100',
            access: 'member',
            read: countUnread,
        },
        {
            method: 'POST',
            path: '/notifications/read',
            summary: 'Mark all my notifications as read',
            access: 'member',
            body: schemas.readAllSchema,
            write: readAll,
        },
        {
            method: 'POST',
            path: '/notifications/:id/read',
            summary: 'Mark a notification as read',
            access: 'member',
            answers: 'notification',
            write: readOne,
        },
        {
            method: 'GET',
            path: '/notifications/settings',
            summary: 'Read my mutes and whether I get mail',
            access: 'member',
            read: (scope) => scope.record('notificationSettings', scope.viewer.id),
        },
        {
            method: 'PATCH',
            path: '/notifications/settings',
            summary: 'Mute or unmute kinds of notification, or turn mail on or off',
            access: 'member',
            body: schemas.notificationSettingsEditSchema,
            answers: 'notificationSettings',
            write: editSettings,
        },
    ],
};
