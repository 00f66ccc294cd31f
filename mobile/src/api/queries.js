// The four shapes of thing that a screen can watch. The store fetches them and keeps them fresh.

/** One record, kept in step by the change feed. */
export const recordQuery = (type, id, path) => ({ shape: 'record', type, id, path });

/** Every record of a type, fetched once and then kept in step by the change feed. For small sets. */
export const allQuery = (type, path) => ({ shape: 'all', type, path, params: { limit: 200 } });

/** A paged list in the server's order, fetched again when a record of its type or of `dependsOn` changes. */
export const listQuery = (type, path, params, dependsOn = []) => ({
    shape: 'list',
    type,
    path,
    params,
    dependsOn: [type, ...dependsOn],
});

/** Any other answer, such as counts, fetched again when a record of a `dependsOn` type changes. */
export const answerQuery = (path, params, dependsOn = []) => ({ shape: 'answer', path, params, dependsOn });

export const keyOf = ({ path, params }) => `${path}?${JSON.stringify(params ?? {})}`;
