import { z } from 'zod';
import { LEVELS } from '../access.js';
import { normalizeCode, parseInviteUrl } from '../codes.js';
import { LIMITS } from '../limits.js';

// NUL and half of a surrogate pair survive neither database nor UTF-8.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

const tooLong = (max) => `Use at most ${max.toLocaleString('en')} characters`;

/** Anything that a person types. Outer spaces go; an over-long text is refused, never cut. */
export const text = (max, whenMissing = 'Enter some text') =>
    z
        .string(whenMissing)
        .trim()
        .max(max, { error: tooLong(max), abort: true })
        .refine((value) => !UNSTORABLE.test(value), 'Remove the broken character from this text');

export const requiredText = (max, whenMissing) => text(max, whenMissing).min(1, whenMissing);

/** One line, however it was pasted. */
export const name = (whenMissing = 'Enter a name') =>
    requiredText(LIMITS.nameLength, whenMissing).overwrite((value) => value.replace(/\s+/g, ' ').normalize('NFC'));

export const id = z.guid('Not a valid id').toLowerCase();

export const ids = (max) =>
    z
        .array(id)
        .max(max, `Choose at most ${max.toLocaleString('en')}`)
        .overwrite((list) => [...new Set(list)]);

export const memberIds = ids(LIMITS.membersAtOnce);

export const instant = z.iso.datetime({ offset: true }).overwrite((value) => {
    const date = new Date(value);
    return Number.isNaN(date.getTime()) ? value : date.toISOString();
});

export const date = z.iso.date('Enter a date like 2027-06-03');

const HTTPS_ONLY = 'Enter a link that starts with https://';

/** Typed without a scheme, it is taken to be https. */
export const httpsUrl = requiredText(2000, HTTPS_ONLY)
    .overwrite((value) =>
        /^[\w-]+(\.[\w-]+)+(:\d+)?(\/|$)/.test(value) ? `https://${value}` : value.replace(/^https:/i, 'https:'),
    )
    .regex(/^https:\/\/[^\s/@\\?#]+([/?#]\S*)?$/, HTTPS_ONLY);

export const attachmentIds = ids(LIMITS.attachments);

export const email = text(254, 'Enter your email address')
    .normalize('NFKC')
    .toLowerCase()
    .regex(/^[^\s@,;<>"()]+@[^\s@,;<>"()]+\.[^\s@,;<>"().]+$/, 'Enter an email address like name@company.com');

const { min: shortestPassword, max: longestPassword } = LIMITS.passwordLength;

export const password = z
    .string('Enter your password')
    .min(1, { error: 'Enter your password', abort: true })
    .max(longestPassword, tooLong(longestPassword))
    .normalize('NFKC');

export const newPassword = z
    .string('Choose a password')
    .min(shortestPassword, `Use at least ${shortestPassword} characters`)
    .max(longestPassword, tooLong(longestPassword))
    .normalize('NFKC');

export const code = text(500, 'Enter the code')
    .overwrite((value) => normalizeCode(parseInviteUrl(value)?.code ?? value))
    .min(1, 'Enter the code');

const LEVEL_RANGE = `Choose a level from ${LEVELS.lowest} to ${LEVELS.admin}`;
export const level = z.int(LEVEL_RANGE).min(LEVELS.lowest, LEVEL_RANGE).max(LEVELS.admin, LEVEL_RANGE);

export const position = z.int().min(0).max(2_000_000_000);

export const paging = z.object({
    cursor: text(2000).optional(),
    limit: z.coerce.number().int().min(1).max(LIMITS.pageSize.max).default(LIMITS.pageSize.usual),
});

/** The first message for each field of a failed parse, keyed by the field's path. */
export function fieldErrors(zodError) {
    const fields = {};
    for (const issue of zodError.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
    return fields;
}
