import { randomUUID } from 'node:crypto';

const ODD_TEXTS = [
    '',
    ' ',
    'a\u0000b',
    'a\ud83db',
    '\udc00',
    '\u202e../..\\<b>"\'%_',
    '9999-12-31',
    '0000-01-01',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '__proto__',
    'ﷺ'.repeat(199),
    'x'.repeat(60_000),
];
const ODD_VALUES = [
    undefined,
    null,
    true,
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
];

const pickFrom = (random, values) => values[random(values.length)];

/** A value that a JSON schema accepts, as far as the schema tells. `idFor(name)` gives a real id for a field. */
export function plausible(schema = {}, name, tools) {
    const { random, idFor } = tools;
    const choice = schema.anyOf ?? schema.oneOf;
    if (choice) return plausible(choice[0], name, tools);
    if (schema.enum) return pickFrom(random, schema.enum);
    if (schema.type === 'object') {
        const wanted = Object.entries(schema.properties ?? {}).filter(
            ([key]) => schema.required?.includes(key) || random(4) === 0,
        );
        return Object.fromEntries(wanted.map(([key, part]) => [key, plausible(part, key, tools)]));
    }
    if (schema.type === 'array')
        return Array.from({ length: Math.max(1, schema.minItems ?? 0) }, () => plausible(schema.items, name, tools));
    if (schema.type === 'boolean') return random(2) === 0;
    if (schema.type === 'integer' || schema.type === 'number')
        return Math.max(schema.minimum ?? 1, Math.min(schema.maximum ?? 3, 3));
    if (schema.format === 'uuid') return name === 'id' ? randomUUID() : idFor(name);
    if (/email/i.test(name)) return `${randomUUID()}@example.com`;
    if (/url|address/i.test(name)) return 'https://example.com/room';
    return (
        { date: '2027-06-03', 'date-time': '2027-06-03T10:00:00Z' }[schema.format] ??
        { color: '#4A90E2', emoji: '👍', timeZone: 'UTC' }[name] ??
        'Plain words'
    );
}

/** The same, with one part somewhere inside it missing, wrong, huge or oddly encoded. */
export function spoiled(schema = {}, name, tools) {
    const { random, idFor } = tools;
    const keys = Object.keys(schema.properties ?? {});
    if (keys.length > 0 && random(12) > 0) {
        const key = pickFrom(random, keys);
        return { ...plausible(schema, name, tools), [key]: spoiled(schema.properties[key], key, tools) };
    }
    if (schema.items && random(3) > 0) return [spoiled(schema.items, name, tools)];
    if (schema.format === 'uuid' && random(2) === 0) return random(2) === 0 ? randomUUID() : idFor('');
    return pickFrom(random, random(3) > 0 && schema.type === 'string' ? ODD_TEXTS : [...ODD_VALUES, ...ODD_TEXTS]);
}

/** A repeatable source of whole numbers below a limit. */
export function seededRandom(seed) {
    let state = seed;
    return (limit) => {
        state = (state * 48_271) % 2_147_483_647;
        return state % limit;
    };
}
