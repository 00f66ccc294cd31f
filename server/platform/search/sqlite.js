import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import { insertRows, prepared } from '../database/prepared.js';

// A token row's id is its document's id followed by a hash of the audience,
// so a scan skips hidden documents without touching another table.
const AUDIENCE_SLOTS = 2 ** 16;
const SLOTS = sql.lit(AUDIENCE_SLOTS);
const slotOf = (audience) => crc32(audience) % AUDIENCE_SLOTS;
const rowIdOf = ({ id, audience }) => id * AUDIENCE_SLOTS + slotOf(audience);

/** Each type has tokens of its own, so a word that fills the chat costs nothing among the tasks. */
function spell(type, tokens) {
    const prefix = (crc32(type) % 36 ** 3).toString(36);
    return prefix + tokens.join(` ${prefix}`);
}

const insertDocs = prepared((db, p) =>
    insertRows(db, 'searchDocs', p.docs, { key: 'text', audience: 'text' }).returning(['id', 'key']),
);

const insertTokens = prepared((db, p) =>
    db.insertInto('searchTokens').values({ rowid: sql`cast(${p.rowId} as integer)`, tokens: p.tokens }),
);

const selectDocs = prepared((db, p) =>
    db
        .selectFrom('searchTokens')
        .crossJoin('searchDocs')
        .select(['searchDocs.id', 'searchDocs.key'])
        .where(sql`"searchTokens"`, 'match', p.tokens)
        .where(sql`"searchTokens".rowid % ${SLOTS}`, 'in', p.slots)
        .where('searchTokens.rowid', '<', sql`cast(${p.beforeRowId} as integer)`)
        .where('searchDocs.id', '=', sql`"searchTokens".rowid / ${SLOTS}`)
        .where('searchDocs.audience', 'in', p.audiences)
        .orderBy('searchTokens.rowid', 'desc')
        .limit(p.limit),
);

export const sqliteTokens = {
    async add(db, docs) {
        const stored = await insertDocs(db, { docs: docs.map(({ key, audience }) => ({ key, audience })) });
        const idOf = new Map(stored.map(({ id, key }) => [key, id]));
        for (const { key, type, audience, tokens } of docs) {
            await insertTokens(db, { rowId: rowIdOf({ id: idOf.get(key), audience }), tokens: spell(type, tokens) });
        }
    },

    async remove(db, docs) {
        if (docs.length > 0) await db.deleteFrom('searchTokens').where('rowid', 'in', docs.map(rowIdOf)).execute();
    },

    lookUp: (db, { type, tokens, audiences, before, limit }) =>
        selectDocs(db, {
            tokens: `"${spell(type, tokens).replaceAll(' ', '" "')}"`,
            slots: audiences.map(slotOf),
            beforeRowId: before ? before * AUDIENCE_SLOTS : Number.MAX_SAFE_INTEGER,
            audiences,
            limit,
        }),
};
