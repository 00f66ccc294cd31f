import { isAdmin, isManager } from '@tcb/domain/access';
import { dateIn } from '@tcb/domain/dates';
import { prepared } from './database/prepared.js';
import { forbidden, invalid, notAMember, notFound, notSignedIn } from './errors.js';

const selectMemberships = prepared((db, p) =>
    db
        .selectFrom('devices')
        .leftJoin('members', (join) => join.onRef('members.userId', '=', 'devices.userId').on('active', '=', true))
        .leftJoin('feeds', 'feeds.workspaceId', 'members.workspaceId')
        .select(['members.id as memberId', 'members.accessEndsOn'])
        .select(['feeds.workspaceId', 'feeds.position', 'feeds.accessChangedAt', 'feeds.rulesChangedAt'])
        .where('devices.id', '=', p.deviceId),
);

/** Who may call a route or send a frame. Those below `account` need a workspace. */
export const ACCESS_RULES = {
    public: null,
    account: null,
    member() {},
    staff(viewer) {
        if (viewer.isGuest) throw notFound();
    },
    manager(viewer) {
        ACCESS_RULES.staff(viewer);
        if (!isManager(viewer)) throw forbidden('Only a manager may do this');
    },
    admin(viewer) {
        ACCESS_RULES.staff(viewer);
        if (!isAdmin(viewer)) throw forbidden('Only a workspace admin may do this');
    },
};

/** Checks that a token's device is still signed in, and finds the account's active memberships. */
export async function identify(db, { userId, deviceId }) {
    const rows = await selectMemberships(db, { deviceId });
    if (rows.length === 0) throw notSignedIn();
    return { userId, deviceId, memberships: rows.filter((row) => row.memberId) };
}

export function findMembership({ memberships }, workspaceId) {
    if (workspaceId) return memberships.find((each) => each.workspaceId === workspaceId.toLowerCase());
    return memberships.length === 1 ? memberships[0] : undefined;
}

async function enter({ db, viewers }, feed, memberId) {
    const viewer = await viewers.get(db, feed, memberId);
    if (!viewer) throw notAMember();
    return { viewer, feed };
}

async function endLapsedAccess(tx) {
    for (const type of tx.services.records.types) await type.endLapsedAccess?.(tx);
}

/** The caller as a member of the workspace that they named, with the feed row that was read beforehand. */
export async function enterWorkspace(services, caller, workspaceId) {
    const membership = findMembership(caller, workspaceId);
    if (!membership && !workspaceId && caller.memberships.length > 1) {
        throw invalid('workspaceId', 'This account has several workspaces. Name one in X-Workspace-Id.');
    }
    if (!membership) throw notAMember();
    const { memberId, accessEndsOn } = membership;
    const entered = await enter(services, membership, memberId);
    if (!accessEndsOn || accessEndsOn >= dateIn(entered.viewer.timeZone)) return entered;

    // An end date holds from its first instant, without waiting for a timed job.
    const { feed } = await services.write(membership.workspaceId, endLapsedAccess);
    return enter(services, feed, memberId);
}
