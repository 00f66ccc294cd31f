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

export const filterPeople = (people, query) =>
    query.trim()
        ? people.filter(({ displayName, email }) => matchesQuery(`${displayName} ${email ?? ''}`, query))
        : people;

/** A changed selection, as the server takes it. */
export const memberChanges = (before, after) => ({
    addMemberIds: after.filter((id) => !before.includes(id)),
    removeMemberIds: before.filter((id) => !after.includes(id)),
});
