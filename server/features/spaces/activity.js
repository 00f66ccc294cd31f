import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { pick, rowsById } from '../../platform/database/rows.js';

/**
 * Adds a line to the log that a space's staff can read. `subject` is a plain name, kept as it was at the
 * time. Each `verb` has its sentence in the app's locales.
 */
export async function logActivity(tx, spaceId, { verb, subject, actorId = tx.viewer?.id ?? null }) {
    const latest = await tx.db
        .selectFrom('spaceActivities')
        .select('seq')
        .where('spaceId', '=', spaceId)
        .orderBy('seq', 'desc')
        .limit(1)
        .executeTakeFirst();
    const line = { id: randomUUID(), spaceId, seq: (latest?.seq ?? 0) + 1, actorId, verb, subject, createdAt: tx.now };
    await tx.db.insertInto('spaceActivities').values(line).execute();
    tx.changed('spaceActivity', line.id, audiences.spaceStaff(spaceId));
}

export const activityType = {
    name: 'spaceActivity',
    async load(db, ids) {
        const rows = await rowsById(db, 'spaceActivities', ids);
        return rows.map((row) => ({ ...row, audience: audiences.spaceStaff(row.spaceId) }));
    },
    present: (row) => pick(row, ['id', 'spaceId', 'actorId', 'verb', 'subject', 'createdAt']),
};

export async function listActivity(scope, { params, query }) {
    const space = await scope.row('space', params.id);
    const lines = scope.db.selectFrom('spaceActivities').where('spaceId', '=', space.id);
    return scope.page('spaceActivity', lines, query, { by: 'seq', direction: 'desc', kind: 'number' });
}
