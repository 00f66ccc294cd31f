import { audiences } from '@tcb/domain/audiences';
import { DEFAULT_NOTIFICATION_SETTINGS, NOTIFICATION_KINDS } from '@tcb/domain/notifications';
import { pick, rowsById } from '../../platform/database/rows.js';

/** One record per member, under the member's id. */
export const settingsType = {
    name: 'notificationSettings',
    async load(db, ids) {
        const stored = new Map((await rowsById(db, 'notificationSettings', ids)).map((row) => [row.id, row]));
        return ids.map((id) => ({
            ...(stored.get(id) ?? { id, ...DEFAULT_NOTIFICATION_SETTINGS, version: 0 }),
            audience: audiences.member(id),
        }));
    },
    present: (row) => pick(row, ['id', 'mutedKinds', 'mail', 'version']),
};

export async function editSettings(tx, { body: { mute, unmute, mail } }) {
    const { id, audience, ...current } = await tx.row('notificationSettings', tx.viewer.id);
    const isMuted = (kind) => mute.includes(kind) || (current.mutedKinds.includes(kind) && !unmute.includes(kind));
    const values = {
        mutedKinds: NOTIFICATION_KINDS.filter(isMuted),
        mail: mail ?? current.mail,
        version: current.version + 1,
    };
    await tx.db
        .insertInto('notificationSettings')
        .values({ id, ...values })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
        .execute();
    tx.changed('notificationSettings', id, audience);
    return id;
}
