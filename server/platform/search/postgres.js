import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import { insertRows, prepared } from '../database/prepared.js';

const RECENT_DOCS = 2000;

/**
 * Tokens are kept as hashes, which the index compares much faster than text; hits are checked against the text
 * anyway. Each type has hashes of its own, so a word that fills the chat costs nothing among the tasks.
 */
function hashesOf(type, tokens) {
    const seed = crc32(type);
    return `{${tokens.map((token) => crc32(token, seed) | 0)}}`;
}

const COLUMNS = { key: 'text', type: 'text', audience: 'text', tokens: 'integer[]' };

const insertDocs = prepared((db, p) => insertRows(db, 'searchDocs', p.docs, COLUMNS));

/** A common word is found soonest by reading the newest documents in turn. */
const amongRecent = (db, { type, wanted, audiences, before, limit }) =>
    db
        .selectFrom(
            db
                .selectFrom('searchDocs')
                .selectAll()
                .where('type', '=', type)
                .where('id', '<', before)
                .orderBy('id', 'desc')
                .limit(RECENT_DOCS)
                .as('recent'),
        )
        .select(['id', 'key'])
        .where('audience', 'in', audiences)
        .where('tokens', '@>', wanted)
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();

/** The audience is a token too, so the index itself leaves out hidden documents. */
const throughIndex = (db, { type, wanted, audiences, before, limit }) =>
    db
        .with(
            (cte) => cte('matching').materialized(),
            (query) =>
                query
                    .selectFrom('searchDocs')
                    .select(['id', 'key', 'audience'])
                    .where('tokens', '@>', wanted)
                    .where('tokens', '&&', hashesOf(type, audiences)),
        )
        .selectFrom('matching')
        .select(['id', 'key'])
        .where('audience', 'in', audiences)
        .where('id', '<', before)
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();

export const postgresTokens = {
    add: (db, docs) =>
        insertDocs(db, {
            docs: docs.map((doc) => ({ ...doc, tokens: hashesOf(doc.type, [doc.audience, ...doc.tokens]) })),
        }),

    /** The tokens are a column of the document, so they went with it. */
    async remove() {},

    async lookUp(db, { tokens, before = Number.MAX_SAFE_INTEGER, ...rest }) {
        const lookup = { ...rest, before, wanted: sql`${hashesOf(rest.type, tokens)}::integer[]` };
        const recent = await amongRecent(db, lookup);
        return recent.length === lookup.limit ? recent : throughIndex(db, lookup);
    },
};
