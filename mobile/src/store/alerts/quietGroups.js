const holds = new Set();

/** Holds back a group's alerts until the returned function is called. */
export function keepQuiet(group) {
    const hold = { group };
    holds.add(hold);
    return () => holds.delete(hold);
}

export const isQuiet = (group) => [...holds].some((hold) => hold.group === group);
