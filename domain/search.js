export const MIN_QUERY_LENGTH = 2;
export const HITS_PER_TYPE = 50;

const LONGEST_PREFIX = 10;

// Hangul, kana, Han and Thai: a search must match inside these words, so they are cut into pairs.
const UNSPACED =
    '\\u0e00-\\u0e7f\\u1100-\\u11ff\\u3005\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3ffff}';
const RUN = new RegExp(`[${UNSPACED}]+|[^${UNSPACED}]+`, 'gu');
const UNSPACED_RUN = new RegExp(`^[${UNSPACED}]`, 'u');
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const PLAIN_WORD = /^[a-z0-9]+$/;
const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTED = /([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/g;

/** Removes what a search ignores: width, case, and accents on Latin and Greek letters. */
export const foldText = (text) => (BEYOND_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase());

const foldUnicode = (text) =>
    text.normalize('NFKD').toLowerCase().replace(ACCENTED, '$1').replace(/ς/g, 'σ').normalize('NFC');

export const wordsOf = (text) => foldText(text).match(WORD) ?? [];

const runsOf = (word) => (PLAIN_WORD.test(word) ? [word] : word.match(RUN));

const pairsOf = (letters) => letters.slice(1).map((letter, index) => letters[index] + letter);

/** The tokens under which a text is indexed. */
export function indexTokens(text) {
    const tokens = new Set();
    for (const word of new Set(wordsOf(text))) {
        const runs = runsOf(word);
        for (const run of runs) {
            const letters = [...run];
            if (UNSPACED_RUN.test(run)) {
                for (const pair of pairsOf(letters)) tokens.add(pair);
            } else {
                let prefix = letters[0];
                for (const letter of letters.slice(1, LONGEST_PREFIX)) tokens.add((prefix += letter));
            }
            // Where scripts meet (3층, A팀), a query may hold just one letter from each side.
            if (runs.length > 1 || letters.length === 1) tokens.add(letters[0]).add(letters[letters.length - 1]);
        }
    }
    return [...tokens];
}

/** The tokens that every match of a query has. Candidates still need `matchesQuery`. */
export function queryTokens(query) {
    const tokens = wordsOf(query)
        .flatMap(runsOf)
        .flatMap((run) => {
            const letters = [...run];
            if (letters.length > 1 && UNSPACED_RUN.test(run)) return pairsOf(letters);
            return letters.slice(0, LONGEST_PREFIX).join('');
        });
    // A lone letter inside a longer word is not indexed, so it narrows only when nothing else can.
    const longer = tokens.filter((token) => [...token].length > 1);
    return [...new Set(longer.length > 0 ? longer : tokens)];
}

export function matchesQuery(text, query) {
    const folded = foldText(text);
    return wordsOf(query).every((word) => folded.includes(word));
}
