import { READ, tellOwners } from './notify.js';

async function markRead(tx, matches) {
    const rows = await tx.db
        .updateTable('notifications')
        .set(READ)
        .where((eb) => eb.and({ memberId: tx.viewer.id, unread: true }))
        .where(...matches)
        .returning(['id', 'memberId'])
        .execute();
    tellOwners(tx, rows);
}

export async function readOne(tx, { params }) {
    const { id } = await tx.row('notification', params.id);
    await markRead(tx, ['id', '=', id]);
    return id;
}

export const readAll = (tx, { body }) => markRead(tx, ['createdAt', '<=', body.upTo ?? tx.now]);
