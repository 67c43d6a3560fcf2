import swagger from '@fastify/swagger';
import { errorReply, type Endpoint } from '@laeretid/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const bytes = z.string().meta({ format: 'binary' });

function documentedSchema(endpoint: Endpoint) {
  const { path, summary, roles, query, body, upload, response } = endpoint;
  return {
    summary,
    description: roles === 'anyone' ? 'Needs no token.' : `Roles: ${roles.join(', ')}.`,
    security: roles === 'anyone' ? [] : [{ bearer: [] }],
    params: path.includes(':id') ? z.object({ id: z.guid() }) : undefined,
    querystring: query,
    body: upload ? z.object({ file: bytes }) : body,
    consumes: upload && ['multipart/form-data'],
    response: {
      200: response === 'file' ? { content: { 'application/octet-stream': { schema: bytes } } } : response,
      default: errorReply,
    },
  };
}

/** Serves `/api/openapi.json`, made from the endpoints of the routes that are added after this. */
export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Læretid', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const endpoint = document.route.config?.endpoint;
      return jsonSchemaTransform({ ...document, schema: endpoint ? documentedSchema(endpoint) : { hide: true } });
    },
  });
  app.get('/api/openapi.json', () => app.swagger());
}
