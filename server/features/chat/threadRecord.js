import { membersOfAudiences } from '../../platform/audiences.js';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { presentMessage } from './messageRow.js';

const FIELDS = ['id', 'type', 'name', 'refId', 'memberIds', 'lastSeq', 'createdAt', 'version'];

const selectThread = prepared((db, p) => db.selectFrom('threads').selectAll().where('id', '=', p.id));

/** The bare row of a thread that the viewer is in: one query, for the paths that run on every message. */
export async function findThread({ db, viewer }, id) {
    const [thread] = await selectThread(db, { id });
    if (!viewer.audiences.has(thread?.audience)) throw notFound();
    return thread;
}

const lastMessagesOf = (db, threadIds) =>
    db
        .selectFrom('threads')
        .innerJoin('messages', (join) =>
            join.onRef('messages.threadId', '=', 'threads.id').onRef('messages.seq', '=', 'threads.lastSeq'),
        )
        .selectAll('messages')
        .where('threads.id', 'in', threadIds)
        .execute();

const statesOf = (db, threadIds, memberIds) =>
    db
        .selectFrom('threadStates')
        .selectAll()
        .where('threadId', 'in', threadIds)
        .where('memberId', 'in', memberIds)
        .execute();

export const threadType = {
    name: 'thread',
    async load(db, ids, readerIds) {
        const rows = await rowsById(db, 'threads', ids);
        const membersOf = await membersOfAudiences(
            db,
            rows.map((row) => row.audience),
        );
        const lastMessageOf = groupRows(await lastMessagesOf(db, ids), 'threadId');
        const statesIn = groupRows(await statesOf(db, ids, readerIds), 'threadId');
        return rows.map((row) => ({
            ...row,
            memberIds: membersOf(row.audience),
            lastMessage: lastMessageOf(row.id)[0],
            states: new Map(statesIn(row.id).map((state) => [state.memberId, state])),
        }));
    },
    present(row, viewer) {
        const { readSeq = 0 } = row.states.get(viewer.id) ?? {};
        return {
            ...pick(row, FIELDS),
            lastMessage: row.lastMessage ? presentMessage(row.lastMessage) : null,
            readSeq,
            unreadCount: Math.max(0, row.lastSeq - readSeq),
        };
    },
};

/** In order of creation, which stays put while a client pages. The app sorts by activity. */
export const listThreads = (scope, { query }) =>
    scope.page('thread', scope.db.selectFrom('threads').where('audience', 'in', scope.audiences), query, {
        by: 'createdAt',
    });
