import { stuckBefore } from '@tcb/domain/status';
import { audiencesOnBoard, countStuck, pageOfColumn } from './board.js';

// Topics with buttons of their own share no columns, so their board has two: those still open, and those done.

const ownTopics = (db, audiences) =>
    db
        .selectFrom('statusSets')
        .innerJoin('topics', 'topics.id', 'statusSets.topicId')
        .innerJoin('statusButtons', 'statusButtons.id', 'topics.statusId')
        .where('statusSets.audience', 'in', audiences);

/** Each button has its own time limit, so this first asks which limits there are. */
async function onlyStuck(topics) {
    const limits = await topics.select('stuckAfterHours').distinct().where('stuckAfterHours', 'is not', null).execute();
    const isPast = (eb, limit) => eb.and([eb.and(limit), eb('statusAt', '<', stuckBefore(limit, Date.now()))]);
    return topics.where((eb) => eb.or(limits.map((limit) => isPast(eb, limit))));
}

export async function countOwnColumns(scope, { query }) {
    const all = ownTopics(scope.db, await audiencesOnBoard(scope, query));
    async function describe(id, isDone) {
        const topics = all.where('isDone', '=', isDone);
        const { count } = await topics.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow();
        return { id, count, ...(await countStuck(scope.db, await onlyStuck(topics))) };
    }
    return { buttons: [await describe('open', false), await describe('done', true)] };
}

export async function listOwnColumn(scope, { query }) {
    const topics = ownTopics(scope.db, await audiencesOnBoard(scope, query)).where('isDone', '=', query.done);
    return pageOfColumn(scope, query.stuck ? await onlyStuck(topics) : topics, query);
}
