import { unzipSync } from 'fflate';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const idsIn = (text) => text.match(UUID) ?? [];

/** All that an answer says: its headers and its body, unpacked if it is a ZIP. */
export function textOf({ headers, bytes }) {
    const entries = /zip/.test(headers['content-type']) ? Object.entries(unzipSync(bytes)) : [['', bytes]];
    return [JSON.stringify(headers), ...entries.flatMap(([name, content]) => [name, Buffer.from(content)])].join('\n');
}

/** Every row of every table, as `{ table, row }`. */
export async function allRows(db) {
    const tables = (await db.introspection.getTables()).filter(({ name }) => !name.startsWith('search'));
    const rows = [];
    for (const { name: table } of tables) {
        for (const row of await db.selectFrom(table).selectAll().execute()) rows.push({ table, row });
    }
    return rows;
}
