import { ACCESS_RULES } from '../callers.js';

/** The feed position that an answer is at least as new as. */
export const POSITION_HEADER = 'x-feed-position';

/** Checks the caller's access again, at this point of the commit order. */
export async function actAsCaller(tx, { viewer, route }) {
    await tx.actAs(viewer.id);
    ACCESS_RULES[route.access](tx.viewer);
}

function withPosition({ reply }, committed) {
    reply?.header(POSITION_HEADER, committed.feed.position);
    return committed;
}

/** Runs a command for a request or a frame. */
export async function writeAs(services, call, command) {
    const committed = await services.write(call.viewer.workspaceId, async (tx) => {
        await actAsCaller(tx, call);
        return command(tx);
    });
    return withPosition(call, committed);
}

/** The same for a command that takes many calls at once, and so must `actAsCaller` for each of them itself. */
export const writeWithOthers = async (services, call, command) =>
    withPosition(call, await services.writeWithOthers(call.viewer.workspaceId, command, call));
