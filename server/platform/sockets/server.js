import { setImmediate as nextTurn } from 'node:timers/promises';
import websocket from '@fastify/websocket';
import { z } from 'zod';
import { LIMITS } from '@tcb/domain/limits';
import { id } from '@tcb/domain/schemas/fields';
import { ACCESS_RULES, enterWorkspace, identify } from '../callers.js';
import { asRefusal, invalid, notSignedIn, schemaRefusal } from '../errors.js';
import { CLOSE, Connection } from './connection.js';

const AUTH_DEADLINE_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const MOST_FRAMES_IN_HAND = 200;

const authSchema = z.object({ type: z.literal('auth'), token: z.string(), workspaceId: id.optional() });

function parseFrame(data) {
    try {
        return JSON.parse(data) ?? {};
    } catch {
        throw invalid('frame', 'A frame must be a JSON object');
    }
}

function serveConnection(services, routes, webSocket, stream) {
    const connection = new Connection(webSocket, stream);
    const deadline = setTimeout(() => connection.close(CLOSE.notSignedIn), AUTH_DEADLINE_MS);
    let admission;
    let inHand = 0;

    async function admit(frame) {
        const auth = authSchema.safeParse(frame);
        if (!auth.success) throw notSignedIn('The first frame must be `auth`');
        const token = services.tokens.access.read(auth.data.token);
        const { viewer } = await enterWorkspace(services, await identify(services.db, token), auth.data.workspaceId);
        await services.hub.join(connection, token, viewer.workspaceId);
        clearTimeout(deadline);
    }

    async function dispatch(frame) {
        await admission;
        const { viewer } = connection;
        const route = routes.get(frame.type);
        if (!route) throw invalid('type', 'There is no such kind of frame');
        await services.rateLimits.spend('accountCalls', viewer.userId);
        ACCESS_RULES[route.access](viewer);
        const parsed = route.body.safeParse(frame);
        if (!parsed.success) throw schemaRefusal(parsed.error);
        const answer = await route.handle(services, { viewer, route, body: parsed.data });
        if (answer) connection.send(answer);
    }

    function refuse(error, frame) {
        const { status, retryAfter, body } = asRefusal(error, services.log);
        const frameId = typeof frame?.id === 'string' ? frame.id : undefined;
        connection.send({ type: 'error', id: frameId, error: { ...body.error, status, retryAfter } });
        if (!connection.viewer)
            connection.close(status >= 500 ? CLOSE.serverError : status === 404 ? CLOSE.notAMember : CLOSE.notSignedIn);
    }

    webSocket.on('message', async (data) => {
        if (!connection.isOpen) return;
        if (++inHand === MOST_FRAMES_IN_HAND) webSocket.pause();
        let frame;
        try {
            frame = parseFrame(data);
            await (admission ? dispatch(frame) : (admission = admit(frame)));
        } catch (error) {
            refuse(error, frame);
        }
        if (inHand-- === MOST_FRAMES_IN_HAND) webSocket.resume();
    });
    webSocket.on('close', () => {
        clearTimeout(deadline);
        services.hub.leave(connection);
    });
}

function dropSilentSockets(webSocketServer) {
    const silent = new WeakSet();
    webSocketServer.on('connection', (webSocket) => webSocket.on('pong', () => silent.delete(webSocket)));
    return setInterval(() => {
        for (const webSocket of webSocketServer.clients) {
            if (silent.has(webSocket)) webSocket.terminate();
            else webSocket.ping();
            silent.add(webSocket);
        }
    }, HEARTBEAT_MS).unref();
}

/** A frame route has a `type`, an `access` rule, a `body` schema and `handle(services, call)`, which may answer. */
export async function serveSockets(http, services, frames) {
    for (const { type, access } of frames) {
        if (!ACCESS_RULES[access]) throw new Error(`The ${type} frame declares no access rule`);
    }
    const routes = new Map(frames.map((route) => [route.type, route]));
    await http.register(websocket, {
        options: { maxPayload: LIMITS.jsonBytes, perMessageDeflate: false, closeTimeout: 2000 },
        /** Stops reading, answers the frames in hand, and only then hangs up. */
        async preClose() {
            const { clients } = http.websocketServer;
            for (const webSocket of clients) webSocket.removeAllListeners('message');
            await nextTurn();
            await services.finishWrites();
            await nextTurn();
            for (const webSocket of clients) webSocket.close(CLOSE.goingAway);
        },
    });
    const heartbeat = dropSilentSockets(http.websocketServer);
    http.addHook('onClose', async () => clearInterval(heartbeat));
    http.get('/api/ws', { websocket: true }, (webSocket, request) =>
        serveConnection(services, routes, webSocket, request.raw.socket),
    );
}
