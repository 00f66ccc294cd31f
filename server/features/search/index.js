import { searchSchema } from '@tcb/domain/schemas/search';
import { searchEverything } from './searching.js';

export const search = {
    routes: [
        {
            method: 'GET',
            path: '/search',
            summary: 'Search all that I may see: up to 50 hits per type, newest first',
            access: 'member',
            query: searchSchema,
            read: searchEverything,
        },
    ],
};
