import { audienceKind } from '@tcb/domain/audiences';
import { talliesOf, topicAudiences, topicsOf } from './listing.js';

const MOST_WAITING = 50;

const oldestFirst = (items) => items.sort((a, b) => a.since.localeCompare(b.since));

async function unarchivedAudiences(scope) {
    const openIn = (table) =>
        scope.db
            .selectFrom(table)
            .select('audience')
            .where((eb) => eb.and({ workspaceId: scope.viewer.workspaceId, archived: false }))
            .where('audience', 'in', topicAudiences(scope));
    return (await openIn('projects').unionAll(openIn('spaces')).execute()).map(({ audience }) => audience);
}

/** The topics whose button makes it my turn. A request that nobody owns is the turn of all its space's staff. */
export async function waitingTopicIds(scope) {
    const { db, viewer } = scope;
    const inSight = await unarchivedAudiences(scope);
    const inUse = await talliesOf(scope, inSight).select(['statusId', 'turn']).execute();
    const statusIdsFor = (turn) => inUse.filter((each) => each.turn === turn).map(({ statusId }) => statusId);
    const onTurnOf = (turn, audiences = inSight) =>
        topicsOf(db, audiences)
            .select(['id', 'statusAt as since'])
            .where('statusId', 'in', statusIdsFor(turn))
            .orderBy('statusAt')
            .limit(MOST_WAITING);
    const staffedSpaces = viewer.isGuest ? [] : inSight.filter((audience) => audienceKind(audience) === 'space');
    const found = [
        ...(await onTurnOf('owner').where('ownerId', '=', viewer.id).execute()),
        ...(staffedSpaces.length > 0
            ? await onTurnOf('owner', staffedSpaces).where('ownerId', 'is', null).execute()
            : []),
        ...(await onTurnOf('requester').where('authorId', '=', viewer.id).execute()),
    ];
    return oldestFirst(found).slice(0, MOST_WAITING);
}

/** Gathers from every record type that has `waitingIds(scope)`. `isPartial` says that one of them may have more. */
export async function listWaiting(scope) {
    const { records } = scope.services;
    const items = [];
    let isPartial = false;
    for (const { name: type, waitingIds } of records.types.filter((each) => each.waitingIds)) {
        const sinceOf = new Map((await waitingIds(scope)).map(({ id, since }) => [id, since]));
        isPartial ||= sinceOf.size >= MOST_WAITING;
        for (const row of await scope.rows(type, [...sinceOf.keys()])) {
            items.push({ ...records.describe(scope.viewer, type, row), type, id: row.id, since: sinceOf.get(row.id) });
        }
    }
    return { items: oldestFirst(items), next: null, isPartial };
}
