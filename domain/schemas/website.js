import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { typedNumber } from '../numbers.js';
import { REQUEST_KINDS, REQUEST_STATES, SITE_TYPES } from '../website.js';
import { id, name, paging, position, requiredText, text } from './fields.js';

const oneOf = (values) => z.enum(values, `Use one of ${values.join(', ')}`);

export const newSiteSchema = z.object({
    id: id.optional(),
    name: name('Enter a name for the site'),
    siteType: oneOf(SITE_TYPES),
});

export const requestFilterSchema = paging.extend({
    state: oneOf(REQUEST_STATES).optional(),
    kind: oneOf(REQUEST_KINDS).optional(),
    siteType: oneOf(SITE_TYPES).optional(),
});

export const noteSchema = z.object({ note: text(LIMITS.messageLength) });

export const requestEditSchema = noteSchema.partial().extend({
    state: oneOf(REQUEST_STATES).optional(),
    baseVersion: position.optional().describe('A 409 if the request has changed since that `version`'),
});

// A site's form plugin sends a field that was left empty as null or '', and a number where it sees only digits.
const optional = (schema) =>
    z.preprocess((value) => (value === null || String(value).trim() === '' ? undefined : value), schema.optional());

const digitsAsText = (schema) => z.preprocess((value) => (Number.isSafeInteger(value) ? String(value) : value), schema);

const word = (values) =>
    z
        .string(`Use one of ${values.join(', ')}`)
        .trim()
        .normalize('NFKC')
        .toLowerCase()
        .pipe(oneOf(values));

const CURRENCY_CODE = 'Use a three-letter code, like USD';

/** The body of a site's delivery. */
export const deliverySchema = z.object(
    {
        externalId: digitsAsText(requiredText(LIMITS.nameLength, "Give the site's own id for this request, as text")),
        kind: optional(word(REQUEST_KINDS)),
        siteType: optional(word(SITE_TYPES)),
        customerName: optional(digitsAsText(name())),
        email: optional(text(254)),
        phone: optional(digitsAsText(text(LIMITS.nameLength))),
        summary: digitsAsText(requiredText(LIMITS.bodyLength, 'Say what was ordered or asked')),
        amount: optional(typedNumber()),
        currency: optional(
            z
                .string(CURRENCY_CODE)
                .trim()
                .toUpperCase()
                .regex(/^[A-Z]{3}$/, CURRENCY_CODE),
        ),
    },
    'Send one JSON object',
);
