import { LRUCache } from 'lru-cache';
import { audiencesOf } from '@tcb/domain/access';
import { prepared } from './database/prepared.js';

const selectMember = prepared((db, p) =>
    db
        .selectFrom('members')
        .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
        .select(['members.id', 'workspaceId', 'userId', 'level', 'isGuest', 'accessChangedAt', 'accessLostAt'])
        .select(['permissions', 'timeZone'])
        .where('members.id', '=', p.memberId)
        .where('workspaceId', '=', p.workspaceId)
        .where('active', '=', true),
);

const selectAudiences = prepared((db, p) =>
    db.selectFrom('audienceMembers').select('audience').where('memberId', '=', p.memberId),
);

/** All that decides what an active member may see and do, or null for anyone else. */
export async function loadViewer(db, workspaceId, memberId) {
    const [member] = await selectMember(db, { workspaceId, memberId });
    if (!member) return null;
    const joined = (await selectAudiences(db, { memberId })).map((row) => row.audience);
    return { ...member, audiences: audiencesOf(member, joined) };
}

/**
 * Holds viewers in memory. Every caller brings the feed row that it has just read, which says when
 * access last changed, so a stale viewer is dropped before it is used, whichever process changed it.
 */
export function createViewers() {
    const workspaces = new LRUCache({ max: 1000 });

    async function currentCache(db, { workspaceId, accessChangedAt, rulesChangedAt }) {
        if (!workspaces.has(workspaceId)) workspaces.set(workspaceId, { accessChangedAt, viewers: new Map() });
        const cache = workspaces.get(workspaceId);
        if (accessChangedAt > cache.accessChangedAt) {
            const isForEveryone = rulesChangedAt > cache.accessChangedAt;
            const changed = await db
                .selectFrom('members')
                .select('id')
                .where('workspaceId', '=', workspaceId)
                .where('accessChangedAt', '>', cache.accessChangedAt)
                .execute();
            if (isForEveryone) cache.viewers.clear();
            for (const { id } of changed) cache.viewers.delete(id);
            cache.accessChangedAt = Math.max(cache.accessChangedAt, accessChangedAt);
        }
        return cache;
    }

    return {
        async get(db, feed, memberId) {
            const cache = await currentCache(db, feed);
            if (cache.viewers.has(memberId)) return cache.viewers.get(memberId);
            const loadedUnder = cache.accessChangedAt;
            const viewer = await loadViewer(db, feed.workspaceId, memberId);
            if (viewer && cache.accessChangedAt === loadedUnder) cache.viewers.set(memberId, viewer);
            return viewer;
        },
    };
}
