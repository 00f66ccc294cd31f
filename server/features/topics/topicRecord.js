import { STATUS_FIELDS } from '@tcb/domain/status';
import { isSharedTopic, mayReadTopics } from '@tcb/domain/topics';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows, pick } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { statusPill, withButtons } from '../status/items.js';

const FIELDS = [
    'id',
    'containerType',
    'containerId',
    'number',
    'title',
    'body',
    'attachments',
    'authorId',
    'requesterId',
    'ownerId',
    'dueDate',
    'isPinned',
    'commentCount',
    'noteCount',
    'createdAt',
    'activeAt',
    'editedAt',
    'deletedAt',
    'version',
    ...STATUS_FIELDS,
];

export const attachmentIdsOf = (post) => post.attachments.map(({ id }) => id);

/** What a topic's files are attached to. */
export const asParent = ({ id, audience }) => ({ type: 'topic', id, audience });

export const headingOf = ({ number, title, deletedAt }) => `#${number} ${deletedAt ? 'Deleted topic' : title}`;

const selectPersonal = (table, columns) =>
    prepared((db, p) =>
        db
            .selectFrom(table)
            .select(['topicId', 'memberId', ...columns])
            .where('topicId', 'in', p.ids)
            .where('memberId', 'in', p.readerIds),
    );

const selectFollowers = selectPersonal('topicFollowers', ['isFollowing']);
const selectUnread = selectPersonal('unreadTopics', []);

function byMember(rows) {
    const rowsOf = groupRows(rows, 'topicId');
    return (topicId) => new Map(rowsOf(topicId).map((row) => [row.memberId, row]));
}

const selectTopics = prepared((db, p) =>
    db
        .selectFrom('topics')
        .leftJoin('projects', 'projects.id', 'topics.containerId')
        .leftJoin('spaces', 'spaces.id', 'topics.containerId')
        .selectAll('topics')
        .select(['projects.name as projectName', 'projects.archived as isProjectArchived'])
        .select(['spaces.name as spaceName', 'spaces.archived as isSpaceArchived'])
        .where('topics.id', 'in', p.ids),
);

async function load(db, ids, readerIds) {
    const rows = await selectTopics(db, { ids });
    const followersOf = byMember(await selectFollowers(db, { ids, readerIds }));
    const unreadOf = byMember(await selectUnread(db, { ids, readerIds }));
    return withButtons(
        db,
        rows.map((row) => ({
            ...row,
            containerName: row.projectName ?? row.spaceName,
            isArchived: row.isProjectArchived ?? row.isSpaceArchived,
            followers: followersOf(row.id),
            unreadFor: unreadOf(row.id),
        })),
    );
}

export const topicRecord = {
    name: 'topic',
    load,
    canView: (viewer, row) => mayReadTopics(viewer, row.containerType),
    present: (row, viewer) => ({
        ...pick(row, FIELDS),
        attachmentIds: attachmentIdsOf(row),
        isFollowing: row.followers.get(viewer.id)?.isFollowing ?? false,
        isUnread: row.unreadFor.has(viewer.id),
    }),
    describe: (row, viewer) => ({
        title: headingOf(row),
        text: row.containerName,
        link: `/topics/${row.id}`,
        pill: statusPill(row, viewer),
        spaceId: isSharedTopic(row) ? row.containerId : undefined,
    }),
    searchGroup: 'topics',
    searchText: (row) => `${headingOf(row)}\n${row.body}`,
};

/** For a change to a topic's comments, which outlive the topic itself. */
export async function findUnarchivedTopic(tx, id) {
    const topic = await tx.row('topic', id);
    if (topic.isArchived) throw forbidden(`${topic.containerName} is archived, so it cannot be changed`);
    return topic;
}

export async function findOpenTopic(tx, id) {
    const topic = await findUnarchivedTopic(tx, id);
    if (topic.deletedAt) throw forbidden('This topic was deleted');
    return topic;
}
