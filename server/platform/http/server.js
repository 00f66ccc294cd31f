import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { LIMITS } from '@tcb/domain/limits';
import { asRefusal, Refusal, schemaRefusal, tooLarge } from '../errors.js';
import { serveSockets } from '../sockets/server.js';
import { serveOpenApi } from './openapi.js';
import { addRoute } from './routes.js';
import { serveWebApp } from './webApp.js';

function securityHeaders({ publicUrl }) {
    const isHttps = Boolean(publicUrl?.startsWith('https:'));
    return {
        strictTransportSecurity: isHttps && { includeSubDomains: false },
        // Browsers reject these two over plain http, which is how a team first tries it on the local network.
        crossOriginOpenerPolicy: isHttps,
        originAgentCluster: isHttps,
        contentSecurityPolicy: {
            directives: {
                imgSrc: ["'self'", 'data:', 'blob:'],
                connectSrc: ["'self'", 'data:', 'blob:'],
                fontSrc: ["'self'"],
                styleSrc: ["'self'", "'unsafe-inline'"],
                upgradeInsecureRequests: null,
            },
        },
    };
}

const validatorCompiler =
    ({ schema }) =>
    (data) => {
        const parsed = schema.safeParse(data ?? {});
        return parsed.success ? { value: parsed.data } : { error: schemaRefusal(parsed.error) };
    };

function refusalFor(error, log) {
    if (error instanceof Refusal) return error;
    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge('A request may hold at most 1 MB');
    const isCallersFault = error.statusCode >= 400 && error.statusCode < 500;
    return isCallersFault ? new Refusal(error.statusCode, 'invalid', error.message) : asRefusal(error, log);
}

export async function createHttpServer(services, { routes, frames }) {
    const { config, log } = services;
    function refuse(error, request, reply) {
        const refusal = refusalFor(error, log);
        if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
        reply.code(refusal.status).send(refusal.body);
    }

    // Fastify's own log stays off: addresses can hold invite codes and what people search for.
    const http = Fastify({
        bodyLimit: LIMITS.jsonBytes,
        frameworkErrors: refuse,
        trustProxy: config.trustedProxies ?? false,
    });
    http.setValidatorCompiler(validatorCompiler);
    http.setErrorHandler(refuse);
    await http.register(helmet, securityHeaders(config));
    await http.register(cookie);
    await http.register(multipart);
    await serveOpenApi(http);
    await serveSockets(http, services, frames);
    for (const route of routes.filter((each) => !each.rawBody)) addRoute(http, services, route);
    // A signature covers the bytes as they were sent, so these routes get a Buffer, whatever its type.
    await http.register(async (unparsed) => {
        unparsed.removeAllContentTypeParsers();
        unparsed.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);
        for (const route of routes.filter((each) => each.rawBody)) addRoute(unparsed, services, route);
    });
    await serveWebApp(http, config.webRoot);
    return http;
}
