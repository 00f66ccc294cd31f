import { can, RESOURCES } from '@tcb/domain/access';

/** Node still lists these under names that their cities have dropped. */
const RENAMED_ZONES = {
    'Asia/Calcutta': 'Asia/Kolkata',
    'Asia/Katmandu': 'Asia/Kathmandu',
    'Asia/Rangoon': 'Asia/Yangon',
    'Asia/Saigon': 'Asia/Ho_Chi_Minh',
    'Europe/Kiev': 'Europe/Kyiv',
};

export function listTimeZones() {
    const zones = ['UTC', ...Intl.supportedValuesOf('timeZone')].map((zone) => RENAMED_ZONES[zone] ?? zone);
    return { items: [...new Set(zones)].sort(), next: null };
}

const activeMembers = (tx) =>
    tx.db
        .selectFrom('members')
        .select(['id', 'level', 'isGuest'])
        .where((eb) => eb.and({ workspaceId: tx.workspaceId, active: true }))
        .execute();

const idsOf = (members) => members.map(({ id }) => id);

export async function editWorkspace(tx, { body }) {
    const before = await tx.row('workspace', tx.workspaceId);
    const after = await tx.update('workspaces', 'workspace', before, body);
    // Every viewer carries the zone, and every list that depends on "today" has to be read again.
    if (after.timeZone !== before.timeZone) tx.accessGained(idsOf(await activeMembers(tx)));
    return after.id;
}

export async function editPermissions(tx, { body }) {
    const workspace = await tx.row('workspace', tx.workspaceId);
    const before = workspace.permissions;
    const after = Object.fromEntries(
        RESOURCES.map((resource) => [resource, { ...before[resource], ...body[resource] }]),
    );
    await tx.update('workspaces', 'workspace', workspace, { permissions: after });

    const staff = (await activeMembers(tx)).filter((member) => !member.isGuest);
    const sees = (member, permissions, resource) => can({ ...member, permissions }, 'view', resource);
    const losesSight = (member) => RESOURCES.some((each) => sees(member, before, each) && !sees(member, after, each));
    tx.accessGained(idsOf(staff));
    tx.accessLost(idsOf(staff.filter(losesSight)));
    return workspace.id;
}
