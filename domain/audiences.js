/** An audience names who may see a record. Every record has one. */
export const audiences = {
    /** Staff and guests alike. */
    everyone: (workspaceId) => `everyone:${workspaceId}`,
    staff: (workspaceId) => `staff:${workspaceId}`,
    /** Staff of level 7 and up. */
    managers: (workspaceId) => `managers:${workspaceId}`,
    member: (memberId) => `member:${memberId}`,
    project: (projectId) => `project:${projectId}`,
    thread: (threadId) => `thread:${threadId}`,
    group: (groupId) => `group:${groupId}`,
    /** A space's staff and guests. */
    space: (spaceId) => `space:${spaceId}`,
    spaceStaff: (spaceId) => `spaceStaff:${spaceId}`,
};

export const audienceKind = (audience) => audience.slice(0, audience.indexOf(':'));
