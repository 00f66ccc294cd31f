import { sql } from 'kysely';
import { z } from 'zod';
import { text } from '@tcb/domain/schemas/fields';
import { changesSince } from '../../platform/feed.js';

async function checkHealth({ db }) {
    await sql`select 1`.execute(db);
    return { status: 'ok', product: 'team-collaboration-builder' };
}

/** A device that has applied every frame before this answer may keep `cursor`. */
const answerPing = ({ hub }, { viewer }) => ({
    type: 'pong',
    cursor: String(hub.deliveredPosition(viewer.workspaceId)),
    now: Date.now(),
});

export const sync = {
    routes: [
        { method: 'GET', path: '/health', summary: 'Answer 200 when ready', access: 'public', handle: checkHealth },
        {
            method: 'GET',
            path: '/changes',
            summary: 'What changed since a cursor; without one, a cursor to start from',
            access: 'member',
            query: z.object({ cursor: text(100).optional() }),
            read: (scope, { feed, query }) => changesSince(scope, feed, Number(query.cursor)),
        },
    ],
    frames: [{ type: 'ping', access: 'member', body: z.object({}), handle: answerPing }],
};
