import * as schemas from '@tcb/domain/schemas/notifications';
import { mailUnread } from './mailing.js';
import { forgetOld, markRead } from './reading.js';
import { countUnread, listNotifications, notificationType } from './record.js';
import { editSettings, settingsType } from './settings.js';

export const notifications = {
    recordTypes: [notificationType, settingsType],
    jobs: [
        { name: 'mail unread notifications', everyMs: 60_000, run: mailUnread },
        { name: 'forget old notifications', everyMs: 6 * 3_600_000, run: forgetOld },
    ],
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
            method: 'GET',
            path: '/notifications/:id',
            summary: 'Read a notification',
            access: 'member',
            read: (scope, { params }) => scope.record('notification', params.id),
        },
        {
            method: 'POST',
            path: '/notifications/read',
            summary: 'Mark one of my notifications, a group, or all, as read',
            access: 'member',
            body: schemas.markReadSchema,
            answers: 'notification',
            write: markRead,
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
