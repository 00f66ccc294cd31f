/** A query for the active staff of a workspace, to narrow and select from. */
export const activeStaff = (db, workspaceId) =>
    db.selectFrom('members').where((eb) => eb.and({ workspaceId, active: true, isGuest: false }));
