import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../notifications.js';
import { id, instant, paging, text } from './fields.js';

const kinds = z.array(z.enum(NOTIFICATION_KINDS, 'Not a kind of notification')).max(100).default([]);

export const inboxPageSchema = paging.extend({ unread: z.stringbool().default(false) });

/** One notification, a group, or all. `upTo` spares whatever arrived after the person last looked. */
export const markReadSchema = z.object({
    id: id.optional(),
    group: text(200).min(1).optional(),
    upTo: instant.optional(),
});

/** Mutes change by difference, so two devices never undo each other. */
export const notificationSettingsEditSchema = z.object({ mute: kinds, unmute: kinds, mail: z.boolean().optional() });
