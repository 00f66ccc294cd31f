import { HITS_PER_TYPE, indexTokens, matchesQuery, queryTokens } from '@tcb/domain/search';
import { inChunks } from '../database/rows.js';
import { postgresTokens } from './postgres.js';
import { sqliteTokens } from './sqlite.js';

const CANDIDATES_PER_ROUND = 100;
const MOST_ROUNDS = 30;

// No word yields a token this long, so nobody can type one.
const typeToken = (type) => `recordtypeis${type.toLowerCase()}`;

export function createSearchIndex(dialect) {
    const tokenStore = dialect === 'sqlite' ? sqliteTokens : postgresTokens;

    async function replace(db, entries) {
        const keys = entries.map(({ type, id }) => `${type}:${id}`);
        const stale = await db
            .deleteFrom('searchDocs')
            .where('key', 'in', keys)
            .returning(['id', 'audience'])
            .execute();
        await tokenStore.remove(db, stale);

        const fresh = entries
            .map((entry, index) => ({ ...entry, key: keys[index], tokens: indexTokens(entry.text) }))
            .filter(({ tokens }) => tokens.length > 0)
            .map(({ key, audience, type, tokens }) => ({ key, audience, tokens: [typeToken(type), ...tokens] }));
        if (fresh.length > 0) await tokenStore.add(db, fresh);
    }

    return {
        /** Stores a batch's entries. The last one for a record wins, and an empty text removes it. */
        async store(db, entries) {
            const latest = new Map(entries.map((entry) => [`${entry.type}:${entry.id}`, entry]));
            for (const chunk of inChunks([...latest.values()])) await replace(db, chunk);
        },

        /** The newest matching rows that the scope's viewer may see. */
        async find(scope, type, query, { audiences = scope.audiences, where = () => true } = {}) {
            const tokens = queryTokens(query);
            if (tokens.length === 0) return [];
            const lookup = { tokens: [typeToken(type), ...tokens], audiences, limit: CANDIDATES_PER_ROUND };
            const isHit = (row) => where(row) && matchesQuery(scope.services.records.searchText(type, row), query);
            const hits = [];
            let before;
            for (let round = 0; round < MOST_ROUNDS && hits.length < HITS_PER_TYPE; round++) {
                const docs = await tokenStore.lookUp(scope.db, { ...lookup, before });
                const ids = docs.map((doc) => doc.key.slice(type.length + 1));
                hits.push(...(await scope.rows(type, ids)).filter(isHit));
                if (docs.length < CANDIDATES_PER_ROUND) break;
                before = docs.at(-1).id;
            }
            return hits.slice(0, HITS_PER_TYPE);
        },
    };
}
