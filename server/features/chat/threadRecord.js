import { MUTE } from '@tcb/domain/chat';
import { membersOfAudiences } from '../../platform/audiences.js';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';
import { forbidden, notFound } from '../../platform/errors.js';
import { presentMessage } from './messageRow.js';

const FIELDS = [
    'id',
    'type',
    'name',
    'refId',
    'memberIds',
    'meetingUrl',
    'archived',
    'lastSeq',
    'pinnedCount',
    'createdBy',
    'createdAt',
    'version',
];

const selectThreads = prepared((db, p) =>
    db
        .selectFrom('threads')
        .select(['id', 'audience', 'pair', 'archived', 'lastSeq', 'lastSentAt'])
        .where('id', 'in', p.ids),
);

/** Bare rows by id, whoever may see them: one query, for the paths that run on every message. */
export const loadThreads = async (db, ids) => new Map((await selectThreads(db, { ids })).map((row) => [row.id, row]));

function visibleThread(viewer, thread) {
    if (!viewer.audiences.has(thread?.audience)) throw notFound();
    return thread;
}

export function openThread(viewer, thread) {
    if (visibleThread(viewer, thread).archived) throw forbidden('This project is archived, so its chat is read-only');
    return thread;
}

export const findThread = async ({ db, viewer }, id) => visibleThread(viewer, (await loadThreads(db, [id])).get(id));

export const findOpenThread = async (tx, id) => openThread(tx.viewer, await findThread(tx, id));

const lastMessagesOf = (db, threadIds) =>
    db
        .selectFrom('threads')
        .innerJoin('messages', (join) =>
            join.onRef('messages.threadId', '=', 'threads.id').onRef('messages.seq', '=', 'threads.lastSeq'),
        )
        .selectAll('messages')
        .where('threads.id', 'in', threadIds);

const marked = (db, mark, threadIds) =>
    db.selectFrom('messages').where('threadId', 'in', threadIds).where(mark, 'is not', null);

const statesOf = (db, threadIds, memberIds) =>
    db
        .selectFrom('threadStates')
        .selectAll()
        .select((eb) =>
            eb
                .selectFrom('mentions')
                .select(eb.fn.countAll().as('count'))
                .whereRef('mentions.threadId', '=', 'threadStates.threadId')
                .whereRef('mentions.memberId', '=', 'threadStates.memberId')
                .whereRef('mentions.seq', '>', 'threadStates.readSeq')
                .as('mentionCount'),
        )
        .where('threadId', 'in', threadIds)
        .where('memberId', 'in', memberIds);

const NO_STATE = { readSeq: 0, ownAhead: 0, mentionCount: 0, isPinned: false, mute: MUTE.off };

export const threadType = {
    name: 'thread',

    /** Six queries, however many threads and readers. */
    async load(db, ids, readerIds) {
        const byThread = async (query) => groupRows(await query.execute(), 'threadId');
        const rows = await rowsById(db, 'threads', ids);
        const membersOf = await membersOfAudiences(
            db,
            rows.map((row) => row.audience),
        );
        const lastMessageIn = await byThread(lastMessagesOf(db, ids));
        const statesIn = await byThread(statesOf(db, ids, readerIds));
        const noticesIn = await byThread(marked(db, 'isAwaited', ids).selectAll());
        const pinsIn = await byThread(marked(db, 'pinnedAt', ids).select('threadId'));
        return rows.map((row) => ({
            ...row,
            memberIds: membersOf(row.audience),
            lastMessage: lastMessageIn(row.id)[0],
            states: new Map(statesIn(row.id).map((state) => [state.memberId, state])),
            notices: noticesIn(row.id).toSorted((a, b) => a.seq - b.seq),
            pinnedCount: pinsIn(row.id).length,
        }));
    },

    present(row, viewer) {
        const state = row.states.get(viewer.id) ?? NO_STATE;
        const concernsViewer = ({ senderId, notice }) =>
            senderId === viewer.id || notice.waitingIds.includes(viewer.id);
        return {
            ...pick(row, FIELDS),
            ...pick(state, ['readSeq', 'mentionCount', 'isPinned', 'mute']),
            unreadCount: Math.max(0, row.lastSeq - state.readSeq - state.ownAhead),
            lastMessage: row.lastMessage ? presentMessage(row.lastMessage) : null,
            notices: row.notices.filter(concernsViewer).map(presentMessage),
        };
    },
};

/** In order of creation, which stays put while a client pages. The app sorts by activity. */
export const listThreads = (scope, { query }) =>
    scope.page('thread', scope.db.selectFrom('threads').where('audience', 'in', scope.audiences), query, {
        by: 'createdAt',
    });
