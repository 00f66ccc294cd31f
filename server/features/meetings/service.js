import { audiences } from '@tcb/domain/audiences';
import { pick, rowsById } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { randomCode } from '../../platform/randomCode.js';

// About 100 bits: anyone who knows a room's address can walk in.
const ROOM_NAME_LENGTH = 20;

/** A workspace has at most one, under its own id. */
export const meetingServiceType = {
    name: 'meetingService',
    async load(db, ids) {
        const rows = await rowsById(db, 'meetingServices', ids);
        return rows.map((row) => ({ ...row, audience: audiences.staff(row.id) }));
    },
    present: (row) => pick(row, ['id', 'name', 'roomAddress']),
};

export async function setService(tx, { body }) {
    const id = tx.workspaceId;
    await tx.db
        .insertInto('meetingServices')
        .values({ id, ...body })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(body))
        .execute();
    tx.changed('meetingService', id, audiences.staff(id));
    return id;
}

export async function clearService(tx) {
    await tx.db.deleteFrom('meetingServices').where('id', '=', tx.workspaceId).execute();
    tx.changed('meetingService', tx.workspaceId, audiences.staff(tx.workspaceId));
}

export async function findRoom(scope, { body: { threadId } }) {
    const linked = threadId && (await scope.row('thread', threadId)).meetingUrl;
    if (linked) return { meetingUrl: linked };
    const [service] = await scope.rows('meetingService', [scope.viewer.workspaceId]);
    if (!service) throw new Refusal(400, 'no_meeting_service', 'No meeting service is set up. Paste a link to a room.');
    return { meetingUrl: `${service.roomAddress.replace(/\/$/, '')}/${randomCode(ROOM_NAME_LENGTH).toLowerCase()}` };
}
