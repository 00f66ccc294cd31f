import swagger from '@fastify/swagger';
import { z } from 'zod';

const WHO = {
    public: 'Anyone.',
    account: 'Anyone who is signed in.',
    member: 'Staff and guests of the workspace.',
    staff: 'Staff of the workspace.',
    manager: 'Managers: staff of level 7 and up.',
    admin: 'Workspace admins.',
};

/** Fastify's schema for a route. The same zod schemas validate the request and make the document. */
export const describeRoute = ({ summary, access, path, body, query, form }) => ({
    summary,
    description: WHO[access],
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(body && { body }),
    ...(query && { querystring: query }),
    // Not as `body`: an upload's handler checks its fields as they stream in.
    ...(form && { form, consumes: ['multipart/form-data'] }),
});

function toJsonSchemas({ schema, url }) {
    if (!schema?.summary) return { url, schema: { hide: true } };
    const convert = (part) => part && z.toJSONSchema(part, { io: 'input', target: 'openapi-3.0' });
    const body = convert(schema.body ?? schema.form);
    if (schema.form) body.properties.file = { type: 'string', format: 'binary' };
    return { url, schema: { ...schema, body, querystring: convert(schema.querystring) } };
}

export async function serveOpenApi(http) {
    await http.register(swagger, {
        openapi: {
            info: { title: 'Team Collaboration Builder', version: '1' },
            components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        },
        transform: toJsonSchemas,
    });
    http.get('/api/openapi.json', async () => http.swagger());
}
