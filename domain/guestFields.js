/** All that a guest may receive, by record type. A type that is not listed does not exist for guests. */
export const GUEST_FIELDS = {
    workspace: ['id', 'name', 'timeZone', 'version'],
    member: ['id', 'workspaceId', 'displayName', 'isGuest', 'active', 'guestSpaceIds'],
    space: [
        'id',
        'workspaceId',
        'name',
        'statusSetId',
        'archived',
        'memberIds',
        'staffIds',
        'guestIds',
        'createdAt',
        'version',
    ],
};
