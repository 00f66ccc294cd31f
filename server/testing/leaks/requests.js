import { randomUUID } from 'node:crypto';
import { uploadForm } from '../files.js';

// Turns the OpenAPI document into requests that pass validation, so that they reach the access checks.

const isId = (schema) => schema?.format === 'uuid' || schema?.format === 'guid';
const unwrap = (schema) => (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0] ?? schema;
const holdsIds = (schema) => isId(unwrap(schema)) || isId(unwrap(schema).items);

const TEXT_BY_NAME = { email: 'outsider@example.com', q: 'outsider', emoji: '👍' };
const TEXT_BY_FORMAT = { date: '2099-06-03', 'date-time': '2099-06-03T10:00:00Z', uri: 'https://example.com/' };

function sampleOf(wrapped, name, choices) {
    const schema = unwrap(wrapped);
    if (isId(schema)) return choices.idFor(name);
    if (schema.enum) return schema.enum[choices.variant % schema.enum.length];
    if (schema.type === 'array') return [sampleOf(schema.items, name, choices)];
    if (schema.type === 'object') return sampleObject(schema, choices);
    if (schema.type === 'boolean') return true;
    if (schema.type === 'string') return TEXT_BY_FORMAT[schema.format] ?? TEXT_BY_NAME[name] ?? 'From outside';
    return Math.max(schema.minimum ?? 1, 1);
}

/** Optional fields without which a write is empty. */
const USUALLY_NEEDED = /^(body|text|title|note)$/;

function sampleObject({ properties = {}, required = [] }, choices) {
    const names = Object.keys(properties).filter(
        (name) => required.includes(name) || name === choices.slot || USUALLY_NEEDED.test(name),
    );
    return Object.fromEntries(names.map((name) => [name, sampleOf(properties[name], name, choices)]));
}

function schemasOf({ parameters = [], requestBody }) {
    const inQuery = parameters.filter((parameter) => parameter.in === 'query');
    const [[mediaType, { schema: body }] = ['', {}]] = Object.entries(requestBody?.content ?? {});
    const query = {
        properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
        required: inQuery.filter(({ required }) => required).map(({ name }) => name),
    };
    return {
        query,
        body: { properties: {}, required: [], ...unwrap(body ?? {}) },
        isUpload: /multipart/.test(mediaType),
    };
}

/** A route that may name a container is tried both with one and without. */
function waysToCall(schemas) {
    const part = ['query', 'body'].find((each) => schemas[each].properties.containerId);
    if (!part || schemas[part].required.includes('containerId')) return [schemas];
    const { containerType, containerId, ...others } = schemas[part].properties;
    const { required } = schemas[part];
    return [
        { ...schemas, [part]: { properties: others, required } },
        { ...schemas, [part]: { ...schemas[part], required: [...required, 'containerType', 'containerId'] } },
    ];
}

function routeOf(method, path, { query, body, isUpload }) {
    const fields = { ...query.properties, ...body.properties };
    const required = [...query.required, ...body.required];
    const pathSlots = [...path.matchAll(/{\w+}/g)].map(([slot]) => slot);
    const fieldSlots = Object.keys(fields).filter((name) => holdsIds(fields[name]));
    const kinds = Object.keys(fields).filter((name) => name.endsWith('Type'));
    return {
        name: `${method} ${path}`,
        isRead: method === 'GET',
        /** Every place that takes an id, and those among them that must have one. */
        slots: [...pathSlots, ...fieldSlots],
        neededSlots: [...pathSlots, ...fieldSlots.filter((name) => required.includes(name))],
        /** What a slot is named after: `topics` for the `{id}` of `/topics/{id}`. */
        subjectOf: (slot) => (slot === '{id}' ? path.match(/([\w-]+)\/{id}/)[1] : slot.replace(/[{}]/g, '')),
        /** One for each value of a field such as `containerType`, which says what an id names. */
        variants: [...Array(Math.max(1, ...kinds.map((name) => unwrap(fields[name]).enum?.length ?? 1))).keys()],

        /** The arguments of `Client.request`, with `slotId` in one `slot` and `id` in the other needed ones. */
        request({ id, slot, slotId, variant }) {
            const choices = { slot, variant, idFor: (name) => (name === slot ? slotId : id) };
            const search = new URLSearchParams(sampleObject(query, choices));
            const url = `${path.replace(/{\w+}/g, choices.idFor)}?${search}`;
            if (method === 'GET') return [method, url];
            const { file, ...values } = sampleObject(body, choices);
            return isUpload
                ? [method, url, ...uploadForm({ ...values, name: `${randomUUID()}.txt` })]
                : [method, url, values];
        },
    };
}

export async function documentedRoutes(client) {
    const { paths } = await client.get('/openapi.json');
    return Object.entries(paths).flatMap(([path, operations]) =>
        Object.entries(operations).flatMap(([method, operation]) =>
            waysToCall(schemasOf(operation)).map((way) =>
                routeOf(method.toUpperCase(), path.replace(/^\/api/, ''), way),
            ),
        ),
    );
}
