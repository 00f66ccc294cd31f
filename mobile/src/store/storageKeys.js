const KINDS = ['cache', 'outbox', 'draft'];

/** Everything a device stores about a workspace is kept per server, account and workspace. */
export const prefixOf = (kind, { serverUrl, userId, workspaceId }) =>
    [kind, serverUrl, userId, ...(workspaceId ? [workspaceId] : []), ''].join('|');

export const allPrefixesOf = (owner) => KINDS.map((kind) => prefixOf(kind, owner));
