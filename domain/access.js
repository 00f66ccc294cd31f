import { audienceKind, audiences } from './audiences.js';

export const LEVELS = { lowest: 1, newcomer: 3, manager: 7, admin: 10 };

export const RIGHTS = ['create', 'view', 'edit', 'delete'];

export const DEFAULT_PERMISSIONS = {
    project: { create: 7, view: 1, edit: 7, delete: 9 },
    task: { create: 7, view: 1, edit: 3, delete: 7 },
    topic: { create: 1, view: 1, edit: 5, delete: 5 },
    event: { create: 1, view: 1, edit: 5, delete: 5 },
    file: { create: 1, view: 1, edit: 5, delete: 5 },
    form: { create: 7, view: 1, edit: 7, delete: 7 },
    extranet: { create: 7, view: 1, edit: 7, delete: 9 },
    website: { create: 7, view: 5, edit: 5, delete: 9 },
};

export const RESOURCES = Object.keys(DEFAULT_PERMISSIONS);

/** Belonging to these audiences counts only while the member may also view the resource. */
const RESOURCE_BEHIND = { project: 'project', space: 'extranet', spaceStaff: 'extranet' };

/** What a space can hold. Guests see it whatever the matrix says. */
const RESOURCES_IN_A_SPACE = ['topic', 'task', 'file', 'form'];

// A `viewer` is a member with the workspace's matrix: { id, level, isGuest, permissions }.

export const isAdmin = (member) => !member.isGuest && member.level === LEVELS.admin;

export const isManager = (member) => !member.isGuest && member.level >= LEVELS.manager;

/** Whether the matrix gives this right. Guests ignore the matrix, so it gives them nothing. */
export const can = (viewer, right, resource) => !viewer.isGuest && viewer.level >= viewer.permissions[resource][right];

/** A guest's view must not show staff something that their own level hides. */
export const canViewAsGuest = (viewer) => RESOURCES_IN_A_SPACE.every((resource) => can(viewer, 'view', resource));

/** Every audience that a member is in, given the ones that they were added to. */
export function audiencesOf(viewer, joined) {
    const counts = (audience) => {
        if (viewer.isGuest) return audienceKind(audience) === 'space';
        const resource = RESOURCE_BEHIND[audienceKind(audience)];
        return !resource || can(viewer, 'view', resource);
    };
    return new Set([
        audiences.everyone(viewer.workspaceId),
        audiences.member(viewer.id),
        ...(viewer.isGuest ? [] : [audiences.staff(viewer.workspaceId)]),
        ...(isManager(viewer) ? [audiences.managers(viewer.workspaceId)] : []),
        ...joined.filter(counts),
    ]);
}
