import { can } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { dateIn } from '@tcb/domain/dates';
import { MOST_COUNTED } from '@tcb/domain/topics';
import { invalid } from '../../platform/errors.js';
import { findContainer } from '../projects/containers.js';
import { NO_OWNER } from './tallies.js';
import { unreadMarksOf } from './unread.js';

/** The audiences whose topics the viewer may read. */
export const topicAudiences = (scope) =>
    scope.viewer.isGuest || can(scope.viewer, 'view', 'topic') ? scope.audiences : [];

/** The cast keeps SQLite from reading them all by the audience's index, when another one is already in order. */
export const topicsOf = (db, inSight) =>
    db.selectFrom('topics').where((eb) => eb(eb.cast('topics.audience', 'text'), 'in', inSight));

const today = ({ viewer }) => dateIn(viewer.timeZone);

/** Each view starts from the table and order that have an index for it. */
function startOfList(scope, { containerId, unread, overdue }, inSight) {
    if (unread) {
        const marked = unreadMarksOf(scope, inSight)
            .$if(Boolean(containerId), (all) => all.where('unreadTopics.containerId', '=', containerId))
            .innerJoin('topics', 'topics.id', 'unreadTopics.topicId');
        return [marked, { by: 'postedAt', direction: 'desc', idColumn: 'topicId' }];
    }
    const topics = topicsOf(scope.db, inSight);
    const inPlace = containerId
        ? topics.where('containerId', '=', containerId)
        : topics.where('workspaceId', '=', scope.viewer.workspaceId);
    if (overdue) return [inPlace, { by: 'openDueDate' }];
    return [inPlace, { by: containerId ? 'listOrder' : 'activeAt', direction: 'desc' }];
}

export async function listTopics(scope, { query }) {
    const { containerType, containerId, statusId, ownerId, overdue } = query;
    if (containerId && !containerType) throw invalid('containerType', 'Say whether it is a project or an extranet');
    if (containerId) await findContainer(scope, containerType, containerId);
    const [start, order] = startOfList(scope, query, topicAudiences(scope));
    const filtered = start
        .$if(Boolean(containerType), (all) => all.where('containerType', '=', containerType))
        .$if(Boolean(statusId), (all) => all.where('statusId', '=', statusId))
        .$if(Boolean(overdue), (all) => all.where('openDueDate', '<', today(scope)))
        .$if(ownerId === NO_OWNER, (all) => all.where('ownerId', 'is', null).where('deletedAt', 'is', null))
        .$if(Boolean(ownerId) && ownerId !== NO_OWNER, (all) => all.where('ownerId', '=', ownerId));
    return scope.page('topic', filtered, query, order);
}

async function countUpToLimit({ db }, query) {
    const some = query.select('containerId').limit(MOST_COUNTED).as('some');
    const { count } = await db
        .selectFrom(some)
        .select((eb) => eb.fn.countAll().as('count'))
        .executeTakeFirstOrThrow();
    return count;
}

const talliesOf = ({ db }, inSight) =>
    db
        .selectFrom('statusTallies')
        .innerJoin('statusButtons', 'statusButtons.id', 'statusTallies.statusId')
        .select('count')
        .where('audience', 'in', inSight)
        .where('itemType', '=', 'topic')
        .where('count', '>', 0);

const sumOf = (groups) => groups.reduce((sum, { count }) => sum + count, 0);

/** What each filter of a project's or a space's topics would find by itself. */
export async function countTopics(scope, { query: { containerType, containerId } }) {
    const { db } = scope;
    const { audience } = await findContainer(scope, containerType, containerId);
    if (!topicAudiences(scope).includes(audience)) return { total: 0, unread: 0, overdue: 0, statuses: [], owners: [] };

    const here = (query) => query.where('containerId', '=', containerId);
    const owners = await here(db.selectFrom('topicOwnerTallies'))
        .select(['ownerId', 'count'])
        .where('count', '>', 0)
        .orderBy('ownerId')
        .execute();
    const statuses = await talliesOf(scope, [audience])
        .select(['statusId', 'statusButtons.setId as statusSetId'])
        .orderBy('statusButtons.setId')
        .orderBy('statusButtons.order')
        .execute();
    return {
        total: sumOf(owners),
        unread: await countUpToLimit(scope, here(unreadMarksOf(scope, [audience]))),
        overdue: await countUpToLimit(scope, here(db.selectFrom('topics')).where('openDueDate', '<', today(scope))),
        statuses,
        owners,
    };
}

const unreadByContainer = (scope, inSight) =>
    unreadMarksOf(scope, inSight)
        .select((eb) => ['containerId', eb.fn.countAll().as('count')])
        .groupBy('containerId')
        .execute();

export const countUnread = async (scope) => ({
    count: await countUpToLimit(scope, unreadMarksOf(scope, topicAudiences(scope))),
});

/** For the list of spaces: what is unread in each, and whose turn its requests are. */
export async function countTopicsInSpaces(scope, spaceIds) {
    const spaceOf = new Map(spaceIds.map((id) => [audiences.space(id), id]));
    const inSight = topicAudiences(scope).filter((audience) => spaceOf.has(audience));
    const turns = await talliesOf(scope, inSight)
        .select(['audience', 'turn', 'statusId'])
        .where('turn', 'is not', null)
        .execute();
    // Staff can ask for something in a space too, and then the requester's turn is theirs.
    const requesters = await scope.db
        .selectFrom('topics')
        .innerJoin('members', 'members.id', 'topics.requesterId')
        .select((eb) => ['topics.audience', 'members.isGuest', eb.fn.countAll().as('count')])
        .where('topics.audience', 'in', inSight)
        .where(
            'statusId',
            'in',
            turns.filter(({ turn }) => turn === 'requester').map(({ statusId }) => statusId),
        )
        .groupBy(['topics.audience', 'members.isGuest'])
        .execute();
    return [
        ...(await unreadByContainer(scope, inSight)).map(({ containerId, count }) => ({
            spaceId: containerId,
            unread: count,
        })),
        ...[...turns.filter(({ turn }) => turn === 'owner'), ...requesters].map(({ audience, isGuest, count }) => ({
            spaceId: spaceOf.get(audience),
            [isGuest ? 'waitingOnGuests' : 'waitingOnStaff']: count,
        })),
    ];
}
