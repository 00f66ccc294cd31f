import { mySpaces } from './record.js';

const NOTHING = { tasks: 0, tasksDone: 0, unread: 0, waitingOnStaff: 0, waitingOnGuests: 0 };

/**
 * The figures of the list of spaces. A record type adds to them with `countInSpaces(scope, spaceIds)`,
 * which resolves with rows of `spaceId` and any of the counts above, over what the viewer may see.
 */
export async function listSummaries(scope) {
    const spaceIds = (await mySpaces(scope).select('id').execute()).map(({ id }) => id);
    const summaries = new Map(spaceIds.map((id) => [id, { id, ...NOTHING }]));
    for (const type of scope.services.records.types) {
        for (const row of (await type.countInSpaces?.(scope, spaceIds)) ?? []) {
            for (const count of Object.keys(NOTHING)) summaries.get(row.spaceId)[count] += Number(row[count] ?? 0);
        }
    }
    return { items: [...summaries.values()], next: null };
}
