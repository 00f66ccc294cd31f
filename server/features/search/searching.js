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

async function findGroup(scope, group, query) {
    const hits = [];
    for (const type of scope.services.records.types.filter(({ searchGroup }) => searchGroup === group)) {
        if (hits.length === HITS_PER_TYPE) break;
        const rows = await findRows(scope, type, query);
        await giveWay();
        for (const row of rows.slice(0, HITS_PER_TYPE - hits.length)) {
            hits.push({ ...scope.present(type.name, row), hit: describeHit(scope, type, row, query) });
        }
    }
    return [group, hits];
}

export const searchEverything = async (scope, { query: { q } }) =>
    Object.fromEntries(await Promise.all(SEARCH_GROUPS.map((group) => findGroup(scope, group, q))));
