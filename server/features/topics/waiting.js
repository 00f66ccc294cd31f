import { audienceKind, audiences as audienceOf } from '@tcb/domain/audiences';
import { LIMITS } from '@tcb/domain/limits';
import { topicAudiences, topicsOf } from './listing.js';
import { NO_OWNER } from './tallies.js';

const audiencesOf = (containers) => containers.map(({ audience }) => audience);

const oldestFirst = (items) => items.sort((a, b) => a.since.localeCompare(b.since));

function unarchivedContainers(scope) {
    const openIn = (table) =>
        scope.db
            .selectFrom(table)
            .select(['id', 'audience'])
            .where((eb) => eb.and({ workspaceId: scope.viewer.workspaceId, archived: false }))
            .where('audience', 'in', topicAudiences(scope));
    return openIn('projects').unionAll(openIn('spaces')).execute();
}

/** Those of the workspace's sets, and of the topics in sight that have their own. */
const buttonsWithATurn = ({ db, viewer }, inSight) =>
    db
        .selectFrom('statusSets')
        .innerJoin('statusButtons', 'statusButtons.setId', 'statusSets.id')
        .select(['statusButtons.id as statusId', 'turn'])
        .where('audience', 'in', [audienceOf.staff(viewer.workspaceId), ...inSight])
        .where('turn', 'is not', null)
        .execute();

/** A condition: the member in one column is not, or no longer, in the audience in another. */
const isAbsent = (memberColumn, audienceColumn) => (eb) =>
    eb.not(
        eb.exists(
            eb
                .selectFrom('audienceMembers')
                .innerJoin('members', 'members.id', 'audienceMembers.memberId')
                .select('memberId')
                .whereRef('audienceMembers.audience', '=', audienceColumn)
                .whereRef('memberId', '=', memberColumn)
                .where('active', '=', true),
        ),
    );

/** Those who still own topics in these spaces but are no longer in them, as `{ containerId, ownerId }`. */
function departedOwners({ db }, spaces) {
    const spaceIds = spaces.map(({ id }) => id);
    return db
        .selectFrom('topicOwnerTallies')
        .innerJoin('spaces', 'spaces.id', 'topicOwnerTallies.containerId')
        .select(['containerId', 'ownerId'])
        .where('containerId', 'in', spaceIds)
        .where('count', '>', 0)
        .where('ownerId', '!=', NO_OWNER)
        .where(isAbsent('ownerId', 'spaces.audience'))
        .execute();
}

/**
 * The topics whose button makes it my turn. When the owner or the requester is missing or has left, their turn
 * falls to the other one, but a request with no owner at hand is the turn of all its space's staff.
 */
export async function waitingTopicIds(scope) {
    const { db, viewer } = scope;
    const containers = await unarchivedContainers(scope);
    const inSight = audiencesOf(containers);
    const inUse = await buttonsWithATurn(scope, inSight);
    const statusIdsFor = (turn) => inUse.filter((each) => each.turn === turn).map(({ statusId }) => statusId);
    const onTurnOf = (turn, audiences = inSight) =>
        topicsOf(db, audiences)
            .select(['id', 'statusAt as since'])
            .where('statusId', 'in', statusIdsFor(turn))
            .orderBy('statusAt')
            .limit(LIMITS.waitingPerType);
    const staffedSpaces = containers.filter(({ audience }) => !viewer.isGuest && audienceKind(audience) === 'space');
    const staffsTurn = onTurnOf('owner', audiencesOf(staffedSpaces));
    const departed = await departedOwners(scope, staffedSpaces);
    const isOrphaned = (eb) => eb.or(departed.map((pair) => eb.and(pair)));
    const [isOwner, isRequester] = ['ownerId', 'requesterId'].map((column) => (eb) => eb(column, '=', viewer.id));
    const lacks = (column) => isAbsent(column, 'topics.audience');
    const inProjects = inSight.filter((audience) => audienceKind(audience) === 'project');
    const found = [
        ...(await onTurnOf('owner').where(isOwner).execute()),
        ...(await onTurnOf('owner', inProjects).where(isRequester).where(lacks('ownerId')).execute()),
        ...(staffedSpaces.length > 0 ? await staffsTurn.where('ownerId', 'is', null).execute() : []),
        ...(departed.length > 0 ? await staffsTurn.where(isOrphaned).execute() : []),
        ...(await onTurnOf('requester').where(isRequester).execute()),
        ...(await onTurnOf('requester').where(isOwner).where(lacks('requesterId')).execute()),
    ];
    return oldestFirst(found).slice(0, LIMITS.waitingPerType);
}

/** Gathers from every record type that has `waitingIds(scope)`. `isPartial` says that one of them may have more. */
export async function listWaiting(scope) {
    const { records } = scope.services;
    const items = [];
    let isPartial = false;
    for (const { name: type, waitingIds } of records.types.filter((each) => each.waitingIds)) {
        const sinceOf = new Map((await waitingIds(scope)).map(({ id, since }) => [id, since]));
        isPartial ||= sinceOf.size >= LIMITS.waitingPerType;
        for (const row of await scope.rows(type, [...sinceOf.keys()])) {
            items.push({ ...records.describe(scope.viewer, type, row), type, id: row.id, since: sinceOf.get(row.id) });
        }
    }
    return { items: oldestFirst(items), next: null, isPartial };
}
