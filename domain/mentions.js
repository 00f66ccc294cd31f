export const EVERYONE = 'all';

// Not the @ of an email address.
const AT_SIGN = /(^|[^\w.@+-])[@＠]/g;
// A Korean or Japanese name is followed by its suffix without a space, so only these letters continue a name.
const CONTINUES_NAME = /[a-z0-9\u00c0-\u024f\u0370-\u04ff]/i;
const CODE = /```[^]*?```|`[^`\n]*`/g;

/** The names that may follow an @, by first letter and longest first. `people` are `{ id, displayName }`. */
export function mentionableNames(people) {
    const names = new Map([[EVERYONE, { name: EVERYONE, ids: [], isEveryone: true }]]);
    const add = (name, id, isFirstName) => {
        if (!names.has(name)) names.set(name, { name, ids: [], isFirstName });
        if (names.get(name).isFirstName === isFirstName) names.get(name).ids.push(id);
    };
    for (const { id, displayName } of people) add(displayName.toLowerCase(), id, false);
    for (const { id, displayName } of people) add(displayName.toLowerCase().split(' ')[0], id, true);

    const byLetter = new Map();
    for (const entry of [...names.values()].sort((a, b) => b.name.length - a.name.length)) {
        if (!byLetter.has(entry.name[0])) byLetter.set(entry.name[0], []);
        byLetter.get(entry.name[0]).push(entry);
    }
    return byLetter;
}

/** Where a text mentions someone: `{ start, end, ids, isEveryone, isFirstName }`. */
export function findMentions(text, names) {
    const found = [];
    for (const match of text.matchAll(AT_SIGN)) {
        const from = match.index + match[0].length;
        const fits = ({ name }) =>
            text.slice(from, from + name.length).toLowerCase() === name &&
            !CONTINUES_NAME.test(text[from + name.length] ?? '');
        const entry = from > (found[found.length - 1]?.end ?? 0) && names.get(text[from]?.toLowerCase()[0])?.find(fits);
        if (entry) found.push({ ...entry, start: from - 1, end: from + entry.name.length });
    }
    return found;
}

export const mayMention = (text) => /[@＠]/.test(text);

/** The ids of the people that a text names. A first name counts only if one person has it, and code names nobody. */
export function mentionedIds(text, people) {
    const mentions = findMentions(text.normalize('NFC').replace(CODE, ' '), mentionableNames(people));
    if (mentions.some(({ isEveryone }) => isEveryone)) return people.map(({ id }) => id);
    return [...new Set(mentions.flatMap(({ ids, isFirstName }) => (isFirstName && ids.length > 1 ? [] : ids)))];
}
