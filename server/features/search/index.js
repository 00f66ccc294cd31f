import { z } from 'zod';
import { LIMITS } from '@tcb/domain/limits';
import { text } from '@tcb/domain/schemas/fields';
import { MIN_QUERY_LENGTH } from '@tcb/domain/search';

const querySchema = z.object({
    q: text(LIMITS.nameLength).min(MIN_QUERY_LENGTH, `Type at least ${MIN_QUERY_LENGTH} characters`),
});

async function searchEverything(scope, { query }) {
    const answer = {};
    for (const { name: type, searchGroup: group } of scope.services.records.types.filter((each) => each.searchGroup)) {
        const rows = await scope.services.searchIndex.find(scope, type, query.q);
        answer[group] = rows.map((row) => scope.present(type, row));
    }
    return answer;
}

export const search = {
    routes: [
        {
            method: 'GET',
            path: '/search',
            summary: 'Search all that I may see: up to 50 hits per type, newest first',
            access: 'member',
            query: querySchema,
            read: searchEverything,
        },
    ],
};
