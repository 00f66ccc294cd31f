import { ACCESS_RULES } from '../callers.js';

/** The feed position that an answer is at least as new as. */
export const POSITION_HEADER = 'x-feed-position';

/** Runs a command for a request or a frame. The caller's access is checked again at that point of the commit order. */
export async function writeAs(services, { viewer, route, reply }, command) {
    const committed = await services.write(viewer.workspaceId, async (tx) => {
        await tx.actAs(viewer.id);
        ACCESS_RULES[route.access](tx.viewer);
        return command(tx);
    });
    reply?.header(POSITION_HEADER, committed.feed.position);
    return committed;
}
