import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { id, requiredText } from '@tcb/domain/schemas/fields';
import { ACCESS_RULES, enterWorkspace, identify } from '../callers.js';
import { forbidden, notFound, schemaRefusal } from '../errors.js';
import { Scope } from '../scope.js';
import { viewAsGuest, withoutWrites } from '../viewAs.js';
import { once } from '../writing/once.js';
import { POSITION_HEADER, writeAs } from '../writing/writeAs.js';
import { DOWNLOAD_COOKIE } from './cookies.js';
import { describeRoute } from './openapi.js';

const paramsSchema = z.record(z.string(), id);
const keySchema = z.object({ 'idempotency-key': requiredText(200).optional() });

function readToken({ tokens }, request, route) {
    const bearer = request.headers.authorization?.replace(/^Bearer /i, '');
    if (!bearer && route.download) return tokens.download.read(request.cookies[DOWNLOAD_COOKIE]);
    return tokens.access.read(bearer);
}

async function admit(services, request, route) {
    request.params = paramsSchema.safeParse({ ...request.params }).data;
    if (!request.params) throw notFound();
    if (route.access === 'public') {
        await services.rateLimits.spend('addressCalls', request.ip);
        return {};
    }
    const caller = await identify(services.db, readToken(services, request, route));
    await services.rateLimits.spend('accountCalls', caller.userId);
    // A browser cannot add a header to an image or a link.
    const option = (header, parameter) =>
        String(request.headers[header] || (route.download && request.query[parameter]) || '');
    const viewAs = option('x-view-as', 'viewAs');
    if (viewAs && route.method !== 'GET') throw forbidden('Nothing can be changed while you view as a guest');
    if (viewAs && route.access === 'account') throw forbidden("A guest's account is not part of their view");
    if (route.access === 'account') return { caller };

    const entered = await enterWorkspace(services, caller, option('x-workspace-id', 'workspaceId'));
    const viewer = viewAs ? await viewAsGuest(services, entered, viewAs) : entered.viewer;
    ACCESS_RULES[route.access](viewer);
    return { caller, viewer, feed: entered.feed };
}

/** Answers a write with its record as the caller may see it now, or with 204 if they may not. */
export async function answerWith(services, { viewer, reply }, feed, type, recordId) {
    const reader = type && recordId && (await services.viewers.get(services.db, feed, viewer.id));
    const [record] = reader ? await new Scope(services, services.db, reader).records(type, [recordId]) : [];
    return record ?? reply.code(204).send();
}

async function handleWrite(services, call) {
    const { route, request, viewer } = call;
    const headers = keySchema.safeParse(request.headers);
    if (!headers.success) throw schemaRefusal(headers.error);
    const body = route.creates ? { ...call.body, id: call.body.id ?? randomUUID() } : call.body;
    const identity = {
        key: route.creates ? body.id : headers.data['idempotency-key'],
        actorId: viewer.id,
        action: [route.method, route.path, ...Object.values(call.params)].join(' '),
    };
    const { result, feed } = await writeAs(services, call, (tx) =>
        once(tx, identity, () => route.write(tx, { ...call, body })),
    );
    const type = typeof route.answers === 'function' ? route.answers(services, call) : (route.creates ?? route.answers);
    return answerWith(services, call, feed, type, result);
}

function handlerOf(route) {
    if (route.read) return (services, call) => route.read(new Scope(services, services.db, call.viewer), call);
    return route.write ? handleWrite : route.handle;
}

/**
 * A route has a `method`, `path`, `summary` and `access` rule, the schemas of its `body` and `query`,
 * and one of:
 *
 * - `read(scope, call)`, which returns the answer;
 * - `write(tx, call)`, which returns the id of the record named by `creates` or `answers`, which may
 *   be a function of `(services, call)`. With `creates`, `call.body.id` is always set. Repeats are dealt with here;
 * - `handle(services, call)`, for work that must stay outside a transaction.
 *
 * `download: true` also admits the browser's download cookie.
 */
export function addRoute(http, services, route) {
    if (!(route.access in ACCESS_RULES)) throw new Error(`${route.method} ${route.path} declares no access rule`);
    const handle = handlerOf(route);
    http.route({
        method: route.method,
        url: `/api${route.path}`,
        schema: describeRoute(route),
        async onRequest(request, reply) {
            reply.header('cache-control', route.download ? 'private, no-cache' : 'no-store');
            request.admitted = await admit(services, request, route);
            if (request.admitted.viewer?.isPreview) reply.header('cache-control', 'no-store');
            if (request.admitted.feed) reply.header(POSITION_HEADER, request.admitted.feed.position);
        },
        async handler(request, reply) {
            const { admitted, params, query, body } = request;
            const usable = admitted.viewer?.isPreview ? withoutWrites(services, admitted.feed) : services;
            const answer = await handle(usable, { ...admitted, route, params, query, body, request, reply });
            return answer ?? reply.code(204).send();
        },
    });
}
