import { z } from 'zod';

// Past this a number would silently lose its last digits.
const MOST_DIGITS = 15;

// Full-width, Arabic, Persian, Devanagari and Thai. NFKC would also turn 10² into 102.
const ZEROS = [0xff10, 0x660, 0x6f0, 0x966, 0xe50];
const SIGNS = { '．': '.', '٫': '.', '，': ',', '٬': ',', '＋': '+', '－': '-', '−': '-', '–': '-', '’': "'" };

function plainCharacter(character) {
    const digit = ZEROS.map((zero) => character.charCodeAt(0) - zero).find((offset) => offset >= 0 && offset <= 9);
    return digit ?? SIGNS[character] ?? character;
}

// Thousands may be set apart by commas, spaces or apostrophes, or in the Indian way: 12,34,567.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([, '])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

/** Reads a number as people type it. Gives `{ value }`, or `{ error }` with the cause. */
export function readNumber(typed) {
    const plain = typed
        .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/[^ -~]/g, plainCharacter);
    const [, sign, whole, fraction = ''] = plain.match(/^([+-]?) ?([\d, ']*)(?:\.(\d*))?$/) ?? [];
    if (whole === undefined || !WHOLE_PART.test(whole) || !/\d/.test(plain)) {
        if (/^[+-]?[\d. ']*,\d+$/.test(plain)) return { error: 'Use a point for decimals, not a comma, as in 1.5' };
        if (/^[+-]?\d{1,3}(\.\d{3}){2,}$/.test(plain)) return { error: 'Use commas for thousands, as in 1,234,567' };
        return { error: 'Enter only a number, like 1,234.5' };
    }
    const digits = whole.replace(/\D/g, '').replace(/^0+/, '');
    if (digits.length > MOST_DIGITS) return { error: `Use at most ${MOST_DIGITS} digits` };
    return { value: Number(`${sign}0${digits}.${fraction}0`) || 0 };
}

/** A schema for a number that may arrive as typed text. Add a range with `.pipe(z.number().min(…))`. */
export const typedNumber = (whenMissing = 'Enter a number') =>
    // A form would show the union's own message for a missing value, so that becomes empty text first.
    z
        .preprocess((input) => input ?? '', z.union([z.number(), z.string()], whenMissing))
        .transform((input, context) => {
            if (typeof input === 'number') return input;
            const { value, error } = input.trim() ? readNumber(input) : { error: whenMissing };
            if (error) context.issues.push({ code: 'custom', message: error, input });
            return value;
        });

/** `1,234.5`, which `readNumber` reads back unchanged. */
export function formatNumber(value) {
    const [whole, fraction] = String(value).split('.');
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
    return fraction ? `${grouped}.${fraction}` : grouped;
}
