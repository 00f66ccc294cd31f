import { mayReadTopics } from '@tcb/domain/topics';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows } from '../../platform/database/rows.js';

// "Read by n/m" counts the active people who can see a post today, less its author.

const activePeople = (db) =>
    db
        .selectFrom('audienceMembers')
        .innerJoin('members', 'members.id', 'audienceMembers.memberId')
        .where('members.active', '=', true);

const readsTopics = (viewer, post) => (person) =>
    mayReadTopics({ ...person, permissions: viewer.permissions }, post.containerType);

/** Everyone who can see a topic or comment but its author, each with their `readAt` or null. */
export async function readersOf({ db, viewer }, post) {
    const people = await activePeople(db)
        .leftJoin('readReceipts', (join) =>
            join.on('itemId', '=', post.id).onRef('readReceipts.memberId', '=', 'members.id'),
        )
        .select(['members.id', 'displayName', 'level', 'isGuest', 'readAt'])
        .where('audience', '=', post.audience)
        .where('members.id', '!=', post.authorId)
        .execute();
    return people.filter(readsTopics(viewer, post));
}

const counted = (query) =>
    query.select((eb) => ['level', 'isGuest', eb.fn.countAll().as('count')]).groupBy(['level', 'isGuest']);

const countPeople = prepared((db, p) =>
    counted(activePeople(db)).select('audience').where('audience', 'in', p.audiences).groupBy('audience'),
);

const countReceipts = prepared((db, p) =>
    counted(db.selectFrom('comments'))
        .innerJoin('readReceipts', 'readReceipts.itemId', 'comments.id')
        .innerJoin('members', 'members.id', 'readReceipts.memberId')
        .innerJoin('audienceMembers', (join) =>
            join
                .onRef('audienceMembers.audience', '=', 'comments.audience')
                .onRef('audienceMembers.memberId', '=', 'members.id'),
        )
        .select((eb) => ['itemId', eb.fn.countAll().filterWhereRef('members.id', '=', 'authorId').as('authors')])
        .where('comments.id', 'in', p.ids)
        .where('members.active', '=', true)
        .groupBy('itemId'),
);

const selectOwnReceipts = prepared((db, p) =>
    db
        .selectFrom('readReceipts')
        .select(['itemId', 'memberId'])
        .where('itemId', 'in', p.ids)
        .where('memberId', 'in', p.readerIds),
);

/**
 * Adds to comments what `countReaders` needs. People are counted by level, so that a page stays small
 * in a project of any size. An author has a receipt too, which tells whether they are still among them.
 */
export async function withReadStandings(db, comments, readerIds) {
    const ids = comments.map(({ id }) => id);
    const people = await countPeople(db, { audiences: [...new Set(comments.map(({ audience }) => audience))] });
    const receipts = await countReceipts(db, { ids });
    const own = await selectOwnReceipts(db, { ids, readerIds });

    const peopleIn = groupRows(people, 'audience');
    const [receiptsOf, ownOf] = [groupRows(receipts, 'itemId'), groupRows(own, 'itemId')];
    return comments.map((comment) => ({
        ...comment,
        people: peopleIn(comment.audience),
        receipts: receiptsOf(comment.id),
        readBy: new Set(ownOf(comment.id).map(({ memberId }) => memberId)),
    }));
}

export function countReaders(comment, viewer) {
    const total = (groups, column) =>
        groups.filter(readsTopics(viewer, comment)).reduce((sum, group) => sum + group[column], 0);
    const authors = total(comment.receipts, 'authors');
    return {
        readCount: total(comment.receipts, 'count') - authors,
        readerCount: total(comment.people, 'count') - authors,
        isRead: comment.readBy.has(viewer.id),
    };
}
