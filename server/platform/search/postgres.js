import { sql } from 'kysely';

const asArray = (tokens) => sql`string_to_array(${tokens.join(' ')}, ' ')`;

export const postgresTokens = {
    add: (db, docs) =>
        db
            .insertInto('searchDocs')
            .values(docs.map(({ key, audience, tokens }) => ({ key, audience, tokens: asArray(tokens) })))
            .execute(),

    /** The tokens are a column of the document, so they went with it. */
    async remove() {},

    lookUp: (db, { tokens, audiences, before, limit }) =>
        db
            .selectFrom('searchDocs')
            .select(['id', 'key'])
            .where('tokens', '@>', asArray(tokens))
            .where('audience', 'in', audiences)
            .$if(before !== undefined, (query) => query.where('id', '<', before))
            .orderBy('id', 'desc')
            .limit(limit)
            .execute(),
};
