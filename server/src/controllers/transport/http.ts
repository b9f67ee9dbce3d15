import { INTENT_HEADER, IntentMark, Problem, type Route } from '@tds/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Driver } from '../../model/accounts/account';
import { admit } from '../../model/accounts/admission';
import { applyOnce } from '../../model/replica/intents';
import type { World } from '../../model/world';
import { Refusal } from '../../utils/refusal';
import { digest } from '../../utils/secrets';
import { parseInput } from './failure';
import type { RouteHandler, UploadReader } from '../wiring';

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

function readIntent({ method, headers }: FastifyRequest): IntentMark | undefined {
  if (method === 'GET' || headers[INTENT_HEADER] === undefined) return undefined;
  const [subject, number] = String(headers[INTENT_HEADER]).split(' ');
  return parseInput(IntentMark, { subject, number: Number(number) });
}

export function serveRoute<R extends Route, Upload>(
  app: FastifyInstance,
  world: World,
  route: R,
  handler: RouteHandler<R, Upload>,
  readUpload?: UploadReader<Upload>,
): void {
  const status = route.status ?? (route.response || route.produces ? 200 : 204);
  const callers = new WeakMap<FastifyRequest, Driver>();
  app.route({
    method: route.method,
    url: route.path,
    schema: describe(route, status),
    // Before the body is read, so that a stranger cannot make the server take in an upload.
    async onRequest(request) {
      if (route.access !== 'public')
        callers.set(request, await admit(world, digest(bearerToken(request.headers.authorization)), route.access));
      await world.limit(route.rate, callers.get(request)?.id ?? request.ip);
    },
    async handler(request, reply) {
      const [driver, intent] = [callers.get(request), readIntent(request)];
      const call = { ...parseRequest(route, request), request, driver, upload: await readUpload?.(request) };
      const work = (world: World): Promise<unknown> => handler({ ...call, world } as never);
      const answer = await (driver && intent ? applyOnce(world, driver, intent, work) : work(world));
      reply.code(status).header('cache-control', route.produces ? 'private, max-age=3600' : 'no-store');
      if (route.produces) return reply.type(route.produces).send(Buffer.from(answer as Uint8Array));
      return reply.send(route.response?.parse(answer));
    },
  });
}
