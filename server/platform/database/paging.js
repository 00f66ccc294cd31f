import { z } from 'zod';
import { id, text } from '@tcb/domain/schemas/fields';
import { invalid } from '../errors.js';

export const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

export function decodeCursor(cursor, schema) {
    try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw invalid('cursor', 'Pass the `next` of the previous page as the cursor');
    }
}

const KEY_SCHEMAS = { text: z.tuple([text(1000), id]), number: z.tuple([z.int32(), id]) };

/**
 * One page of ids, by key rather than offset so that deep pages cost the same as the first.
 * `query` has its `from` and `where`; `by` is the column to sort on, which must not be null.
 */
export async function pageOfIds(query, { cursor, limit }, { by, direction = 'asc', kind = 'text', idColumn = 'id' }) {
    let page = query.select([`${idColumn} as id`, `${by} as sortKey`]);
    if (cursor) {
        const after = decodeCursor(cursor, KEY_SCHEMAS[kind]);
        page = page.where((eb) => eb(eb.refTuple(by, idColumn), direction === 'asc' ? '>' : '<', eb.tuple(...after)));
    }
    const rows = await page
        .orderBy(by, direction)
        .orderBy(idColumn, direction)
        .limit(limit + 1)
        .execute();
    const last = rows.length > limit ? rows[limit - 1] : null;
    return { ids: rows.slice(0, limit).map((row) => row.id), next: last && encodeCursor([last.sortKey, last.id]) };
}
