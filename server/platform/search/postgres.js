import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import { givenRows, prepared } from '../database/prepared.js';

// A GIN index has no order, so finding the newest matches means reading them all. Each document therefore has
// a token for its span of ids at each of these sizes, in bits, and a lookup widens only while it has too few.
const SPANS = [12, 16];

// The index can leave out hidden documents itself, but pays for each audience at each match.
const MOST_AUDIENCE_TOKENS = 64;

/**
 * Tokens are kept as hashes, which the index compares much faster than text; hits are checked against the text
 * anyway. Each type has hashes of its own, so a word that fills the chat costs nothing among the tasks.
 */
function hashesOf(type, tokens) {
    const seed = crc32(type);
    return `{${tokens.map((token) => crc32(token, seed) | 0)}}`;
}

const spanToken = (id, bits) => sql`((${id} >> ${sql.lit(bits)}) * 32 + ${sql.lit(bits)})::integer`;

const insertDocs = prepared((db, p) =>
    db
        .insertInto('searchDocs')
        .columns(['id', 'key', 'audience', 'tokens'])
        .expression(
            db
                .selectFrom(
                    db
                        .selectFrom(givenRows(db, p.docs, { key: 'text', audience: 'text', tokens: 'integer[]' }))
                        .selectAll()
                        .select(sql`nextval('"searchDocs_id_seq"')`.as('id'))
                        .as('numbered'),
                )
                .select(['id', 'key', 'audience'])
                .select(sql`tokens || array[${sql.join(SPANS.map((bits) => spanToken(sql`id`, bits)))}]`.as('tokens')),
        ),
);

/** The newest matches in the latest two spans of `bits`, or among all documents. */
function selectNewest(bits, byAudienceTokens) {
    return prepared((db, p) => {
        const newest = sql`(select max(id) from "searchDocs" where id < ${p.before})`;
        const spanBack = sql`(${newest} - ${sql.lit(2 ** (bits ?? 0))})`;
        const matching = db
            .selectFrom('searchDocs')
            .select(['id', 'key', 'audience'])
            .where('tokens', '@>', p.tokens)
            .$if(byAudienceTokens, (query) => query.where('tokens', '&&', p.audienceTokens))
            .$if(bits !== null, (query) =>
                query.where('tokens', '&&', sql`array[${spanToken(newest, bits)}, ${spanToken(spanBack, bits)}]`),
            );
        return db
            .with(
                (cte) => cte('matching').materialized(),
                () => matching,
            )
            .selectFrom('matching')
            .select(['id', 'key'])
            .where('audience', 'in', p.audiences)
            .where('id', '<', p.before)
            .$if(bits !== null, (query) => query.where('id', '>=', spanBack))
            .orderBy('id', 'desc')
            .limit(p.limit);
    });
}

const widening = (byAudienceTokens) => [...SPANS, null].map((bits) => selectNewest(bits, byAudienceTokens));
const [FOR_FEW_AUDIENCES, FOR_MANY_AUDIENCES] = [widening(true), widening(false)];

export const postgresTokens = {
    add: (db, docs) =>
        insertDocs(db, {
            docs: docs.map((doc) => ({ ...doc, tokens: hashesOf(doc.type, [doc.audience, ...doc.tokens]) })),
        }),

    /** The tokens are a column of the document, so they went with it. */
    async remove() {},

    async lookUp(db, { type, tokens, audiences, before = Number.MAX_SAFE_INTEGER, limit }) {
        const areFew = audiences.length <= MOST_AUDIENCE_TOKENS;
        const values = { tokens: hashesOf(type, tokens), audiences, before, limit };
        if (areFew) values.audienceTokens = hashesOf(type, audiences);
        let docs;
        for (const select of areFew ? FOR_FEW_AUDIENCES : FOR_MANY_AUDIENCES) {
            docs = await select(db, values);
            if (docs.length === limit) break;
        }
        return docs;
    },
};
