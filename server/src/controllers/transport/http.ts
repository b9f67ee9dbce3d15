import { Problem, type Route } from '@tds/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { admit, type Driver } from '../../model/account';
import type { World } from '../../model/world';
import { Refusal } from '../../utils/refusal';
import { digest } from '../../utils/secrets';
import { parseInput } from './failure';
import type { RouteHandler } from '../wiring';

export function bearerToken(header = ''): string {
  return /^Bearer +(\S+)$/i.exec(header)?.[1] ?? '';
}

function describe({ summary, access, params, query, body, response }: Route, status: number): object {
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { [status]: response }), default: Problem },
  };
}

function parseRequest({ params, query, body }: Route, request: FastifyRequest): object {
  if (params?.safeParse(request.params).error) throw new Refusal('not_found');
  return {
    params: request.params,
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, request.body ?? {}),
  };
}

export function serveRoute<R extends Route>(
  app: FastifyInstance,
  world: World,
  route: R,
  handler: RouteHandler<R>,
): void {
  const status = route.status ?? (route.response || route.produces ? 200 : 204);
  const callers = new WeakMap<FastifyRequest, Driver>();
  app.route({
    method: route.method,
    url: route.path,
    schema: describe(route, status),
    // Before the body is read, so that a stranger cannot make the server take in an upload.
    async onRequest(request) {
      if (route.access === 'public') return;
      callers.set(request, await admit(world, digest(bearerToken(request.headers.authorization)), route.access));
    },
    async handler(request, reply) {
      const call = { ...parseRequest(route, request), request, driver: callers.get(request) };
      const answer: unknown = await handler(call as never);
      reply.code(status).header('cache-control', route.produces ? 'private, max-age=3600' : 'no-store');
      if (route.produces) return reply.type(route.produces).send(Buffer.from(answer as Uint8Array));
      return reply.send(route.response?.parse(answer));
    },
  });
}
