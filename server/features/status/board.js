import { can } from '@tcb/domain/access';
import { audienceKind } from '@tcb/domain/audiences';
import { MOST_STUCK_COUNTED, OWN_BUTTONS, STAYS_IN_A_MEDIAN } from '@tcb/domain/schemas/status';
import { findButton, stuckBefore } from '@tcb/domain/status';
import { notFound } from '../../platform/errors.js';
import { findContainer } from '../projects/containers.js';

/** The audiences on a board: one container's, or those of all the viewer's that are not archived. */
export async function audiencesOnBoard(scope, { containerType, containerId }) {
    const container = containerId && (await findContainer(scope, containerType, containerId));
    if (!can(scope.viewer, 'view', 'topic')) return [];
    if (container) return [container.audience];
    const archivedIn = (table) =>
        scope.db
            .selectFrom(table)
            .select('audience')
            .where('workspaceId', '=', scope.viewer.workspaceId)
            .where('archived', '=', true);
    const archived = new Set(
        (await archivedIn('projects').unionAll(archivedIn('spaces')).execute()).map((row) => row.audience),
    );
    return scope.audiences.filter((each) => ['project', 'space'].includes(audienceKind(each)) && !archived.has(each));
}

/** How many topics there are for each value of `column`, a button's `id` or `setId`. It reads tallies, not topics. */
async function countBy(db, audiences, column) {
    const atEachButton = db
        .selectFrom('statusTallies')
        .select((eb) => ['statusId', eb.cast(eb.fn.sum('count'), 'integer').as('count')])
        .where('audience', 'in', audiences)
        .where('itemType', '=', 'topic')
        .groupBy('statusId');
    const rows = await db
        .selectFrom(atEachButton.as('tallies'))
        .innerJoin('statusButtons', 'statusButtons.id', 'tallies.statusId')
        .innerJoin('statusSets', 'statusSets.id', 'statusButtons.setId')
        .select((eb) => [`statusButtons.${column} as key`, eb.fn.sum('count').as('count')])
        .where('topicId', 'is', null)
        .groupBy(`statusButtons.${column}`)
        .execute();
    return Object.fromEntries(rows.map(({ key, count }) => [key, count]));
}

const MOST_READ_APART = 20;

/** A few containers are each read by their own index. For more, the cast has SQLite walk the button's instead. */
const isOnBoard = (audiences) => (eb) => {
    if (audiences.length === 1) return eb('audience', '=', audiences[0]);
    return eb(audiences.length > MOST_READ_APART ? eb.cast('audience', 'text') : 'audience', 'in', audiences);
};

const topicsAt = (db, audiences, button) =>
    db.selectFrom('topics').where('statusId', '=', button.id).where(isOnBoard(audiences));

const stuckAt = (db, audiences, button) =>
    topicsAt(db, audiences, button).where('statusAt', '<', stuckBefore(button, Date.now()) ?? '');

export async function countSets(scope, { query }) {
    const audiences = await audiencesOnBoard(scope, query);
    // Only one topic's buttons have the audience of a project or a space.
    const { own } = await scope.db
        .selectFrom('statusSets')
        .select((eb) => eb.fn.countAll().as('own'))
        .where('audience', 'in', audiences)
        .executeTakeFirstOrThrow();
    return { topicsBySet: { ...(await countBy(scope.db, audiences, 'setId')), [OWN_BUTTONS]: own } };
}

/** Answers with each button of a set: its `count`, and whatever `measure(db, audiences, button)` adds. */
const perButton =
    (measure) =>
    async (scope, { params, query }) => {
        const set = await scope.row('statusSet', params.id);
        const audiences = await audiencesOnBoard(scope, query);
        const counts = await countBy(scope.db, audiences, 'id');
        const describe = async (button) => ({
            id: button.id,
            count: counts[button.id] ?? 0,
            ...(await measure(scope.db, audiences, button)),
        });
        return { buttons: await Promise.all(set.buttons.map(describe)) };
    };

export const countStuck = (db, stuck) =>
    db
        .selectFrom(stuck.select('topics.id').limit(MOST_STUCK_COUNTED).as('stuck'))
        .select((eb) => eb.fn.countAll().as('stuckCount'))
        .executeTakeFirstOrThrow();

export const countColumns = perButton((db, audiences, button) =>
    button.stuckAfterHours ? countStuck(db, stuckAt(db, audiences, button)) : { stuckCount: 0 },
);

function medianOf(values) {
    const sorted = values.toSorted((a, b) => a - b);
    const middle = (sorted.length - 1) / 2;
    return sorted.length > 0 ? Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2) : null;
}

/** A stay ends with a press. */
export const chartSet = perButton(async (db, audiences, button) => {
    const stays = await db
        .selectFrom('statusChanges')
        .select(['enteredAt', 'at'])
        .where('leftId', '=', button.id)
        .where(isOnBoard(audiences))
        .orderBy('at', 'desc')
        .limit(STAYS_IN_A_MEDIAN)
        .execute();
    return { medianMs: medianOf(stays.map((stay) => Date.parse(stay.at) - Date.parse(stay.enteredAt))) };
});

export const pageOfColumn = (scope, topics, query) =>
    scope.page('topic', topics, query, {
        by: 'statusAt',
        direction: query.stuck ? 'asc' : 'desc',
        idColumn: 'topics.id',
    });

export async function listColumn(scope, { params, query }) {
    const found = await scope.db
        .selectFrom('statusButtons')
        .select('setId')
        .where('id', '=', params.id)
        .executeTakeFirst();
    if (!found) throw notFound();
    const button = findButton(await scope.row('statusSet', found.setId), params.id);
    if (!button) throw notFound();
    const topics = (query.stuck ? stuckAt : topicsAt)(scope.db, await audiencesOnBoard(scope, query), button);
    return pageOfColumn(scope, topics, query);
}
