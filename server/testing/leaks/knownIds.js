import { groupRows } from '../../platform/database/rows.js';
import { idsIn } from './evidence.js';

/** The tables that a field's ids belong to, where its name does not say. */
const TABLES_BY_NAME = [
    [/^container|^scope/, /^(spaces|projects|groups)$/],
    [/^attachment|^versionof/, /^files$/],
    [/owner|assignee|guest|approver|attendee|member/, /^members$/],
    [/^space$/, /^spaces$/],
    [/^(shared)?task$/, /^(shared)?tasks$|^taskshares$/],
    [/^item/, /^(tasks|files)$/],
    [/status$|^start/, /^statusbuttons$/],
    [/^press|^undo|^overrule/, /^statuschanges$/],
    [/^parent/, /^(folders|departments)$/],
    [/message|^replyto|^forwardof/, /^messages$/],
];

/** The ids of all `rows`, less those that `isOwn` picks out. */
export function knownIds(rows, isOwn) {
    const known = rows
        .filter((each) => idsIn(String(each.row.id)).length > 0 && !isOwn(each))
        .map(({ table, row }) => ({ id: row.id, table: table.toLowerCase() }));
    const idsOf = (entries) => [...new Set(entries.map(({ id }) => id))];
    const tables = [...new Set(known.map(({ table }) => table))];
    const inTable = groupRows(known, 'table');
    const tableById = new Map(known.map(({ id, table }) => [id, table]));
    return {
        all: idsOf(known),
        tableOf: (id) => tableById.get(id) ?? 'nowhere',

        /** Every id of the tables that a field's or a path's `name` suggests. Failing that, two from each table. */
        fitting(name) {
            const stem = name.replace(/-|Ids?$|s$/g, '').toLowerCase();
            const [, pattern = new RegExp(stem)] = TABLES_BY_NAME.find(([names]) => names.test(stem)) ?? [];
            const fitting = known.filter(({ table }) => pattern.test(table));
            return idsOf(
                fitting.length > 0 ? fitting : tables.flatMap((table) => [inTable(table)[0], inTable(table).at(-1)]),
            );
        },
    };
}
