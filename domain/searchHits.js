import { foldText, wordsOf } from './search.js';

/** The groups of a search's answer, in the order that the app shows them. */
export const SEARCH_GROUPS = ['tasks', 'topics', 'comments', 'messages', 'files', 'forms', 'members'];

const EXCERPT = { lead: 30, length: 140 };

// Folding changes lengths, so a letter is folded together with its marks, and Hangul jamo as one syllable.
const LETTER = /[\u1100-\u115f][\u1160-\u11ff]+|\P{M}[\p{M}\uff9e\uff9f]*|\p{M}+/gu;

/** Cuts a text into `{ text, isMatch }` pieces, where a match ignores what the search ignores. */
export function markMatches(text, query) {
    const letters = text.match(LETTER) ?? [];
    const foldedLetters = letters.map(foldText);
    const folded = foldedLetters.join('');
    const letterAt = foldedLetters.flatMap((each, index) => Array(each.length).fill(index));
    const matched = new Set();
    for (const word of wordsOf(query)) {
        for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
            for (const index of letterAt.slice(at, at + word.length)) matched.add(index);
        }
    }
    const pieces = [];
    letters.forEach((letter, index) => {
        const last = pieces[pieces.length - 1];
        if (last?.isMatch === matched.has(index)) last.text += letter;
        else pieces.push({ text: letter, isMatch: matched.has(index) });
    });
    return pieces;
}

/** Where the first of the query's words starts in `line`, or 0. It halves, since a text may be 50,000 long. */
function firstMatchIn(line, query) {
    const folded = foldText(line);
    const first = Math.min(
        ...wordsOf(query)
            .map((word) => folded.indexOf(word))
            .filter((at) => at >= 0),
    );
    if (first === Infinity) return 0;
    if (folded.length === line.length) return first;
    let [low, high] = [0, line.length];
    while (high - low > 1) {
        const middle = (low + high) >> 1;
        if (foldText(line.slice(0, middle)).length <= first) low = middle;
        else high = middle;
    }
    return low;
}

/** About two lines of a text, around its first match. */
export function excerptAround(text, query) {
    const line = text.replace(/\s+/g, ' ').trim();
    if (line.length <= EXCERPT.length / 2) return line;
    const match = firstMatchIn(line, query);
    const earliest = Math.max(0, match - EXCERPT.lead);
    const space = earliest > 0 ? line.indexOf(' ', earliest - 1) : -1;
    const start = space >= 0 && space < match ? space + 1 : earliest;
    const end = start + EXCERPT.length;
    const cut = line.slice(start, end).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
    return `${start > 0 ? '…' : ''}${cut}${end < line.length ? '…' : ''}`;
}
