import { HITS_PER_TYPE } from '@tcb/domain/search';
import { excerptAround, SEARCH_GROUPS } from '@tcb/domain/searchHits';
import { giveWay } from '../../platform/turns.js';

/** A type may pass over some rows with `isSearchHit(viewer, row)`, or do its own lookup with `find(scope, query)`. */
function findRows(scope, type, query) {
    if (type.find) return type.find(scope, query);
    const where = (row) => type.isSearchHit?.(scope.viewer, row) ?? true;
    return scope.services.searchIndex.find(scope, type.name, query, { where });
}

/** How to show a hit, and where it opens. */
function describeHit(scope, type, row, query) {
    const { title = '', link = null } = type.describe?.(row, scope.viewer, scope.services.records) ?? {};
    const searched = type.excerptText?.(row, scope.viewer) ?? type.searchText(row);
    // The text often opens with the title, which may have a number before it.
    const [firstLine] = searched.split('\n', 1);
    const repeated = searched.startsWith(title) ? title : title.endsWith(firstLine) ? firstLine : '';
    const rest = searched.slice(repeated.length);
    return { title, excerpt: excerptAround(rest, query), link };
}

const madeAt = ({ row }) => Date.parse(row.createdAt ?? row.at);

async function findGroup(scope, group, query) {
    const types = scope.services.records.types.filter(({ searchGroup }) => searchGroup === group);
    const found = [];
    for (const type of types) {
        for (const row of await findRows(scope, type, query)) found.push({ type, row });
        await giveWay();
    }
    if (types.length > 1) found.sort((a, b) => madeAt(b) - madeAt(a));
    const hitOf = ({ type, row }) => ({ ...scope.present(type.name, row), hit: describeHit(scope, type, row, query) });
    return [group, found.slice(0, HITS_PER_TYPE).map(hitOf)];
}

export const searchEverything = async (scope, { query: { q } }) =>
    Object.fromEntries(await Promise.all(SEARCH_GROUPS.map((group) => findGroup(scope, group, q))));
