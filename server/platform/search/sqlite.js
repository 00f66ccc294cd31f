import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import { prepared } from '../database/prepared.js';

// A token row's id is its document's id followed by a hash of the audience,
// so a scan skips hidden documents without touching another table.
const AUDIENCE_SLOTS = 2 ** 16;
const slotOf = (audience) => crc32(audience) % AUDIENCE_SLOTS;
const rowIdOf = ({ id, audience }) => id * AUDIENCE_SLOTS + slotOf(audience);

const insertDoc = prepared((db, p) =>
    db.insertInto('searchDocs').values({ key: p.key, audience: p.audience }).returning('id'),
);

const insertTokens = prepared((db, p) =>
    db.insertInto('searchTokens').values({ rowid: sql`cast(${p.rowId} as integer)`, tokens: p.tokens }),
);

export const sqliteTokens = {
    async add(db, docs) {
        const rows = [];
        for (const { key, audience, tokens } of docs) {
            const [{ id }] = await insertDoc(db, { key, audience });
            rows.push({ rowId: rowIdOf({ id, audience }), tokens: tokens.join(' ') });
        }
        // Apart from the loop above, because a statement on another table makes FTS5 flush its buffer.
        for (const row of rows) await insertTokens(db, row);
    },

    async remove(db, docs) {
        if (docs.length > 0) await db.deleteFrom('searchTokens').where('rowid', 'in', docs.map(rowIdOf)).execute();
    },

    lookUp: (db, { tokens, audiences, before, limit }) =>
        db
            .selectFrom('searchTokens')
            .crossJoin('searchDocs')
            .select(['searchDocs.id', 'searchDocs.key'])
            .where(sql`"searchTokens"`, 'match', tokens.map((token) => `"${token}"`).join(' '))
            .where(sql`"searchTokens".rowid % ${sql.lit(AUDIENCE_SLOTS)}`, 'in', audiences.map(slotOf))
            .$if(before !== undefined, (query) =>
                query.where('searchTokens.rowid', '<', sql`cast(${before * AUDIENCE_SLOTS} as integer)`),
            )
            .where('searchDocs.id', '=', sql`"searchTokens".rowid / ${sql.lit(AUDIENCE_SLOTS)}`)
            .where('searchDocs.audience', 'in', audiences)
            .orderBy('searchTokens.rowid', 'desc')
            .limit(limit)
            .execute(),
};
