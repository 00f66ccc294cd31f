import { z } from 'zod';
import { LIMITS } from '@tcb/domain/limits';
import { text } from '@tcb/domain/schemas/fields';
import { MIN_QUERY_LENGTH } from '@tcb/domain/search';
import { searchEverything } from './searching.js';

const querySchema = z.object({
    q: text(LIMITS.nameLength).min(MIN_QUERY_LENGTH, `Type at least ${MIN_QUERY_LENGTH} characters`),
});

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
