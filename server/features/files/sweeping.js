import { groupRows } from '../../platform/database/rows.js';
import { eraseUnusedBlobs } from './blobs.js';
import { eraseWithShares } from './removing.js';

const BATCH = 200;

const expiredFiles = (db, now) =>
    db.selectFrom('files').selectAll().where('expiresAt', '<', new Date(now).toISOString());

async function eraseExpiredFiles(services, now) {
    const files = await expiredFiles(services.db, now).limit(BATCH).execute();
    const filesOf = groupRows(files, 'workspaceId');
    for (const workspaceId of new Set(files.map((file) => file.workspaceId))) {
        const ids = filesOf(workspaceId).map((file) => file.id);
        // Read again, since one may have been attached or restored meanwhile.
        await services.write(workspaceId, async (tx) =>
            eraseWithShares(tx, await expiredFiles(tx.db, now).where('id', 'in', ids).execute()),
        );
    }
    return files.length;
}

async function eraseDueBlobs(services, now) {
    const due = await services.db
        .selectFrom('looseBlobs')
        .select('id')
        .where('dueAt', '<=', new Date(now).toISOString())
        .limit(BATCH)
        .execute();
    const ids = due.map((blob) => blob.id);
    if (ids.length > 0) await eraseUnusedBlobs(services, ids);
    return ids.length;
}

export async function sweepFiles(services, now = Date.now()) {
    while ((await eraseExpiredFiles(services, now)) === BATCH);
    while ((await eraseDueBlobs(services, now)) === BATCH);
}
