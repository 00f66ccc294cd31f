import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client, signUpAdmin } from '../../testing/client.js';
import { useServer } from '../../testing/server.js';
import { createHttpServer } from './server.js';

const server = useServer();

test('a route without an access rule stops the server from starting', async () => {
    const routes = [{ method: 'GET', path: '/open', read() {} }];
    await assert.rejects(createHttpServer(server.services, { routes, frames: [] }), /declares no access rule/);
});

test('the OpenAPI document carries the limits that requests are checked against', async () => {
    const { paths } = await new Client(server.url).get('/openapi.json');
    const { schema } = paths['/api/projects'].post.requestBody.content['application/json'];
    assert.deepEqual([schema.required, schema.properties.name.maxLength], [['name'], 200]);
});

test('every route that the document does not call public refuses a stranger', async () => {
    const stranger = new Client(server.url);
    const { paths } = await stranger.get('/openapi.json');
    for (const [path, operations] of Object.entries(paths)) {
        const address = path.slice('/api'.length).replace(/{\w+}/g, crypto.randomUUID());
        for (const [method, { security }] of Object.entries(operations)) {
            if (security.length > 0) assert.equal(await stranger.status(method, address), 401, `${method} ${path}`);
        }
    }
});

test('malformed and oversized requests get an error in the usual shape', async () => {
    const admin = await signUpAdmin(server);
    const json = { 'content-type': 'application/json' };
    const answers = [
        [400, await admin.request('POST', '/projects', Buffer.from('{'), json)],
        [400, await admin.request('POST', '/projects')],
        [400, await admin.request('GET', '/projects/%E0%A4%A')],
        [404, await admin.request('GET', '/projects/%00')],
        [404, await admin.request('GET', '/nowhere')],
        [413, await admin.request('POST', '/projects', { name: 'x'.repeat(1_100_000) })],
    ];
    for (const [status, answer] of answers) {
        assert.equal(answer.status, status);
        assert.ok(answer.body.error.code && answer.body.error.message);
    }
});

test('answers carry security headers and are not cached', async () => {
    const { headers } = await new Client(server.url).request('GET', '/health');
    assert.match(headers['content-security-policy'], /default-src 'self'/);
    assert.deepEqual([headers['x-content-type-options'], headers['cache-control']], ['nosniff', 'no-store']);
});
