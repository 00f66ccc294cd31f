import { HITS_PER_TYPE } from '@tcb/domain/search';
import { excerptAround, SEARCH_GROUPS } from '@tcb/domain/searchHits';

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

async function findHits(scope, type, query) {
    const rows = await findRows(scope, type, query);
    return rows.map((row) => ({ ...scope.present(type.name, row), hit: describeHit(scope, type, row, query) }));
}

export async function searchEverything(scope, { query: { q } }) {
    const answer = Object.fromEntries(SEARCH_GROUPS.map((group) => [group, []]));
    const types = scope.services.records.types.filter(({ searchGroup }) => searchGroup);
    const found = await Promise.all(types.map((type) => findHits(scope, type, q)));
    types.forEach(({ searchGroup }, index) => {
        answer[searchGroup] = [...answer[searchGroup], ...found[index]].slice(0, HITS_PER_TYPE);
    });
    return answer;
}
