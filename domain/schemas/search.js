import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { MIN_QUERY_LENGTH } from '../search.js';
import { text } from './fields.js';

export const searchSchema = z.object({
    q: text(LIMITS.nameLength).min(MIN_QUERY_LENGTH, `Type at least ${MIN_QUERY_LENGTH} characters`),
});
