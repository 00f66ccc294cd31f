import { HITS_PER_TYPE, indexTokens, matchesQuery, queryTokens } from '@tcb/domain/search';
import { prepared } from '../database/prepared.js';
import { inChunks } from '../database/rows.js';
import { giveWay } from '../turns.js';
import { postgresTokens } from './postgres.js';
import { sqliteTokens } from './sqlite.js';

// Nearly every candidate is a hit, so one round usually does.
const CANDIDATES_PER_ROUND = HITS_PER_TYPE + 5;
const MOST_ROUNDS = 50;

const deleteDocs = prepared((db, p) =>
    db.deleteFrom('searchDocs').where('key', 'in', p.keys).returning(['id', 'audience']),
);

export function createSearchIndex({ dialect, slowReader }) {
    const tokenStore = dialect === 'sqlite' ? sqliteTokens : postgresTokens;

    async function replace(db, entries) {
        await tokenStore.remove(db, await deleteDocs(db, { keys: entries.map(([key]) => key) }));
        const fresh = entries
            .map(([key, { type, audience, text }]) => ({ key, type, audience, tokens: indexTokens(text) }))
            .filter(({ tokens }) => tokens.length > 0);
        if (fresh.length > 0) await tokenStore.add(db, fresh);
    }

    return {
        /** Stores a batch's entries. The last one for a record wins, and an empty text removes it. */
        async store(db, entries) {
            const latest = new Map(entries.map((entry) => [`${entry.type}:${entry.id}`, entry]));
            for (const chunk of inChunks([...latest])) await replace(db, chunk);
        },

        /** The newest matching rows that the scope's viewer may see. */
        async find(scope, type, query, { audiences = scope.audiences, where = () => true } = {}) {
            const { records } = scope.services;
            const tokens = queryTokens(query);
            if (tokens.length === 0 || !records.existsFor(scope.viewer, type)) return [];
            const isHit = (row) => where(row) && matchesQuery(records.searchText(type, row), query);
            const hits = [];
            let lookup = { type, tokens, audiences, limit: CANDIDATES_PER_ROUND };
            for (let round = 0; round < MOST_ROUNDS && hits.length < HITS_PER_TYPE; round++) {
                const docs = await tokenStore.lookUp(slowReader, lookup);
                const ids = docs.map((doc) => doc.key.slice(type.length + 1));
                await giveWay();
                hits.push(...(await scope.rows(type, ids)).filter(isHit));
                if (docs.length < CANDIDATES_PER_ROUND) break;
                lookup = { ...lookup, before: docs.at(-1).id };
            }
            return hits.slice(0, HITS_PER_TYPE);
        },
    };
}
