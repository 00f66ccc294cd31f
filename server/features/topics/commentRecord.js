import { mayReadTopics } from '@tcb/domain/topics';
import { pick } from '../../platform/database/rows.js';
import { countReaders, withReadStandings } from './readers.js';
import { attachmentIdsOf, headingOf } from './topicRecord.js';

const FIELDS = ['id', 'topicId', 'authorId', 'body', 'attachments', 'internal', 'createdAt', 'editedAt', 'version'];

async function load(db, ids, readerIds) {
    const rows = await db
        .selectFrom('comments')
        .innerJoin('topics', 'topics.id', 'comments.topicId')
        .innerJoin('members', 'members.id', 'comments.authorId')
        .selectAll('comments')
        .select(['containerType', 'containerId', 'number', 'title', 'topics.deletedAt', 'displayName as authorName'])
        .where('comments.id', 'in', ids)
        .execute();
    return withReadStandings(db, rows, readerIds);
}

export const commentType = {
    name: 'comment',
    load,
    canView: (viewer, row) => mayReadTopics(viewer, row.containerType),
    present: (row, viewer) => ({
        ...pick(row, FIELDS),
        ...countReaders(row, viewer),
        attachmentIds: attachmentIdsOf(row),
    }),
    describe: (row) => ({
        title: headingOf(row),
        text: `${row.authorName}${row.internal ? ' (internal note)' : ''}: ${row.body || row.attachments[0]?.name}`,
        link: `/topics/${row.topicId}?comment=${row.id}`,
    }),
    searchGroup: 'comments',
    searchText: (row) => row.body,
};

export async function listComments(scope, { params, query }) {
    const topic = await scope.row('topic', params.id);
    const visible = scope.db
        .selectFrom('comments')
        .where('topicId', '=', topic.id)
        .where('audience', 'in', scope.audiences);
    const direction = query.order === 'newest' ? 'desc' : 'asc';
    return scope.page('comment', visible, query, { by: 'createdAt', direction });
}
