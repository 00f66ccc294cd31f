import { LEVELS, RESOURCES } from '@tcb/domain/access';
import { activeStaff } from '../members/staff.js';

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

/** The active staff whose level may view something under the matrix `before`, but not under `after`. */
async function thoseWhoLoseSight(tx, before, after) {
    const losesSight = (level) => RESOURCES.some((each) => level >= before[each].view && level < after[each].view);
    const levels = Array.from({ length: LEVELS.admin }, (_, n) => n + 1).filter(losesSight);
    if (levels.length === 0) return [];
    const staff = await activeStaff(tx.db, tx.workspaceId).select('id').where('level', 'in', levels).execute();
    return staff.map(({ id }) => id);
}

export async function editWorkspace(tx, { body }) {
    const before = await tx.row('workspace', tx.workspaceId);
    const after = await tx.update('workspaces', 'workspace', before, body);
    // Every viewer carries the zone, and every list that depends on "today" has to be read again.
    if (after.timeZone !== before.timeZone) tx.rulesChanged();
    return after.id;
}

export async function editPermissions(tx, { body }) {
    const workspace = await tx.row('workspace', tx.workspaceId);
    const before = workspace.permissions;
    const after = Object.fromEntries(
        RESOURCES.map((resource) => [resource, { ...before[resource], ...body[resource] }]),
    );
    await tx.update('workspaces', 'workspace', workspace, { permissions: after });

    tx.rulesChanged();
    tx.accessLost(await thoseWhoLoseSight(tx, before, after));
    return workspace.id;
}
