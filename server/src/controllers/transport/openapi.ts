import swagger from '@fastify/swagger';
import { INTENT_HEADER, Problem, type Route } from '@tds/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const Bytes = z.string().meta({ format: 'binary' });

const IntentHeader = z.object({
  [INTENT_HEADER]: z
    .string()
    .describe('A subject, a space and a rising number. With it, a repeated or overtaken request changes nothing.')
    .optional(),
});

function describeAnswer({ response, produces }: Route): object {
  if (!produces) return response ?? z.undefined();
  const [mediaType] = produces.split(';') as [string];
  return { content: { [mediaType]: { schema: mediaType.startsWith('text/') ? z.string() : Bytes } } };
}

export function describeRoute(route: Route, status: number): object {
  const { method, summary, access, params, query, body, upload } = route;
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(access !== 'public' && method !== 'GET' && { headers: IntentHeader }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'], body: z.object({ [upload]: Bytes }) }),
    response: { [status]: describeAnswer(route), default: Problem },
  };
}

/** Comes before the routes that it describes. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Truck Driver Social', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
