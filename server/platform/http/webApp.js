import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the built web app. Any other page address gets its shell, and the app routes from there. */
export async function serveWebApp(http, root) {
    await http.register(fastifyStatic, {
        root,
        suppressWarning: true,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, file) =>
            response.setHeader('cache-control', HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache'),
    });
    http.setNotFoundHandler((request, reply) => {
        const isPage = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
        if (!isPage) throw notFound('There is nothing at this address');
        return reply.sendFile('index.html');
    });
}
