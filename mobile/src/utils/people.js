import { matchesQuery } from '@tcb/domain/search';

export function initialsOf(name) {
    const words = name
        .trim()
        .replace(/\s+\(.*\)$/, '')
        .split(/\s+/);
    const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
    return ends
        .map((word) => [...word][0] ?? '')
        .join('')
        .toUpperCase();
}

export const byName = (a, b) => a.displayName.localeCompare(b.displayName);

/** By name and address, and by department and rank too given the `placementOf` of `usePlacements`. */
export function filterPeople(people, query, placementOf) {
    const wordsOf = (person) => [person.displayName, person.email, placementOf?.(person)].join(' ');
    return query.trim() ? people.filter((person) => matchesQuery(wordsOf(person), query)) : people;
}

/** A changed selection, as the server takes it. */
export const memberChanges = (before, after) => ({
    addMemberIds: after.filter((id) => !before.includes(id)),
    removeMemberIds: before.filter((id) => !after.includes(id)),
});
