export const ORGANISATION_LIMITS = { depth: 10, units: 1000 };

export const byOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** The units under `rootId`, each after its parent and with its `depth` from 0. Ranks are a tree of one level. */
export function inTreeOrder(units, rootId = null) {
    const children = new Map();
    for (const unit of [...units].sort(byOrder)) {
        const parentId = unit.parentId ?? null;
        if (!children.has(parentId)) children.set(parentId, []);
        children.get(parentId).push(unit);
    }
    // A cache that is between two moves can hold a loop for a moment.
    const below = (id, depth) =>
        (children.get(id) ?? [])
            .filter((unit) => unit.id !== rootId)
            .flatMap((unit) => [{ ...unit, depth }, ...below(unit.id, depth + 1)]);
    return below(rootId, 0);
}

/** Returns a function that says why department `id` cannot go under a parent, or nothing if it can. */
export function checkParentsFor(departments, id) {
    const depths = new Map(inTreeOrder(departments).map((unit) => [unit.id, unit.depth]));
    const descendants = inTreeOrder(departments, id);
    const inside = new Set([id, ...descendants.map((unit) => unit.id)]);
    const height = 1 + Math.max(0, ...descendants.map((unit) => unit.depth + 1));
    return (parentId) => {
        if (!depths.has(parentId)) return 'Choose a department of this workspace';
        if (inside.has(parentId)) return 'A department cannot be part of itself';
        if (depths.get(parentId) + 1 + height > ORGANISATION_LIMITS.depth) {
            return `Departments go at most ${ORGANISATION_LIMITS.depth} deep`;
        }
    };
}
