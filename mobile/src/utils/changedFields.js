import isEqual from 'fast-deep-equal';

/** An editor sends only what it changed, so that it cannot undo someone else's edit of another field. */
export const changedFields = (before, after) =>
    Object.fromEntries(Object.entries(after).filter(([name, value]) => !isEqual(value, before[name])));
