/** Why someone is notified. Each kind can be muted, and has an icon and a wording in the app. */
export const NOTIFICATION_KINDS = [
    'direct',
    'mention',
    'reply',
    'meeting',
    'notice',
    'reminder',
    'assignment',
    'event',
    'approval',
    'turn',
    'status',
    'comment',
    'fileRequest',
    'fileVersion',
    'report',
    'update',
    'conflict',
    'siteRequest',
];

/** The bell counts up to here, and shows "99+" for it. */
export const MOST_COUNTED = 100;

export const DEFAULT_NOTIFICATION_SETTINGS = { mutedKinds: [], mail: true };
