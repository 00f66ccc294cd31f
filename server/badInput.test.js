import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { z } from 'zod';
import { seedDemo } from '../scripts/demo/index.js';
import { allOf } from './app.js';
import { plausible, seededRandom, spoiled } from './testing/badInput.js';
import { uploadForm } from './testing/files.js';
import { useServer } from './testing/server.js';

const SEED = Number(process.env.SEED ?? 2027);
const TRIES_PER_ROUTE = Number(process.env.RUNS ?? 20);

// A real device's id would sign the caller out.
const LEFT_OUT = /^(search|devices)/;

const server = useServer();
const random = seededRandom(SEED);
let admin, tools;

/** Real ids get a request past its lookups. A field or path named after a table gets one of that table's. */
async function idsByName({ db }) {
    const tables = (await db.introspection.getTables()).filter(
        ({ name, columns }) => !LEFT_OUT.test(name) && columns.some((column) => column.name === 'id'),
    );
    const ids = {};
    for (const { name } of tables)
        ids[name.toLowerCase()] = (await db.selectFrom(name).select('id').limit(20).execute()).map(({ id }) => id);
    const ALIASES = {
        container: 'project',
        status: 'statusbutton',
        fromstatus: 'statusbutton',
        replyto: 'message',
        forwardof: 'message',
    };
    return (name) => {
        const word = name.toLowerCase().replace(/-|ids?$|s$/g, '');
        const wanted = /member|owner|assignee|attendee|approver|guest|staff/.test(word)
            ? 'member'
            : (ALIASES[word] ?? word);
        const table =
            Object.keys(ids).find((each) => each === `${wanted}s`) ??
            Object.keys(ids).find((each) => wanted && each.endsWith(`${wanted}s`));
        const pool = ids[table]?.length ? ids[table] : Object.values(ids).flat();
        return pool[random(pool.length)];
    };
}

const fieldsOf = (value) => (typeof value === 'object' && value) || {};

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

const asTexts = (values) =>
    Object.entries(fieldsOf(values))
        .filter(([, value]) => value !== undefined)
        .map(([key, value]) => [key, asText(value).slice(0, 1000)]);

function requestFor(method, path, { parameters = [], requestBody }) {
    const inQuery = parameters.filter((parameter) => parameter.in === 'query');
    const querySchema = {
        type: 'object',
        properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
        required: inQuery.filter(({ required }) => required).map(({ name }) => name),
    };
    const [type, { schema } = {}] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const query = new URLSearchParams(asTexts((schema ? plausible : spoiled)(querySchema, '', tools)));
    const address = `${path.replace(/([\w-]+)\/\{\w+}/g, (whole, name) => `${name}/${tools.idFor(name)}`)}?${query}`;
    const body = schema && spoiled(schema, '', tools);
    return [
        method,
        address,
        ...(type === 'multipart/form-data' ? uploadForm(Object.fromEntries(asTexts(body))) : [body]),
    ];
}

const positionNow = async () => (await admin.get('/changes')).cursor;

test('no route fails, hangs or half writes on wrong, missing, huge or oddly encoded values', async () => {
    const { people } = await seedDemo(server);
    admin = people.mina;
    // The admin gets furthest into a route; a member and a guest take its other paths.
    const callers = [admin, people.ana, admin, people.jo];
    tools = { random, idFor: await idsByName(server.services) };
    const { paths } = await admin.get('/openapi.json');
    const operations = Object.entries(paths)
        .flatMap(([path, methods]) =>
            Object.entries(methods).map(([method, operation]) => [
                method.toUpperCase(),
                path.slice('/api'.length),
                operation,
            ]),
        )

        .sort(([a], [b]) => (a === 'DELETE') - (b === 'DELETE'));

    const faults = new Map();
    for (const operation of operations) {
        const [method, path, { requestBody, parameters }] = operation;
        const hasInput = requestBody || parameters?.some((parameter) => parameter.in === 'query');
        for (let tries = 0; tries < (hasInput ? TRIES_PER_ROUTE : callers.length); tries++) {
            const request = requestFor(...operation);
            const before = method === 'GET' ? null : await positionNow();
            const { status } = await callers[tries % callers.length]
                .request(...request)
                .catch((error) => assert.fail(`${method} ${path}: ${error.message}`));
            const wroteAnyway = before && status >= 400 && (await positionNow()) !== before;
            if (status < 500 && !wroteAnyway) continue;
            const cause = wroteAnyway ? 'wrote although it refused' : JSON.parse(server.logLines.at(-1)).msg;
            faults.set(
                `${method} ${path}: ${cause}`,
                `${request[1].slice(0, 300)} ${JSON.stringify(request[2])?.slice(0, 300)}`,
            );
        }
    }
    assert.deepEqual([...faults], []);
});

test('no socket frame does either', async () => {
    const socket = await admin.connect();
    for (const { type, body } of allOf('frames')) {
        const schema = z.toJSONSchema(body, { io: 'input' });
        for (let tries = 0; tries < 10 * TRIES_PER_ROUTE; tries++)
            socket.send({ ...fieldsOf(spoiled(schema, '', tools)), type });
    }
    assert.equal((await socket.sendMessage(randomUUID(), 'Still there?')).error.status, 404);
    assert.deepEqual(
        socket.frames.filter(({ error }) => error?.status >= 500),
        [],
    );
});
