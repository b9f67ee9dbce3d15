import { INTENT_HEADER, IntentMark, type Route } from '@tds/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Driver } from '../../model/accounts/account';
import { admit } from '../../model/accounts/admission';
import { applyOnce } from '../../model/replica/intents';
import type { World } from '../../model/world';
import { Refusal } from '../../utils/refusal';
import { digest } from '../../utils/secrets';
import { parseInput } from './failure';
import { createGate, unlessAbandoned } from './gate';
import { describeRoute } from './openapi';
import { createShares, type InTurn } from './shares';
import type { Wiring } from '../wiring';

export function bearerToken(header = ''): string {
  return /^Bearer +(\S+)$/i.exec(header)?.[1] ?? '';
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

export function serveRoutes(app: FastifyInstance, world: World): Wiring['route'] {
  const withinShare = createShares(world.limit);
  return (route: Route, handler, readUpload) => {
    const status = route.status ?? (route.response || route.produces ? 200 : 204);
    const isPublicFile = route.produces && route.method === 'GET' && route.access === 'public';
    const caching = isPublicFile ? 'private, max-age=3600' : 'no-store';
    const closed = route.response && z.compile(route.response);
    const callers = new WeakMap<FastifyRequest, Driver>();
    // One for each route, so that a rush on one leaves the others, and `/health`, their turn.
    const gate = createGate();

    async function answerTo(request: FastifyRequest, inTurn: InTurn = (work) => work()): Promise<unknown> {
      const [driver, intent] = [callers.get(request), readIntent(request)];
      const call = {
        ...parseRequest(route, request),
        request,
        driver,
        upload: await readUpload?.(request, driver?.id ?? request.ip),
      };
      const handle = (world: World): Promise<unknown> => handler({ ...call, world } as never);
      const work = (): Promise<unknown> =>
        driver && intent ? applyOnce(world, driver, intent, handle) : handle(world);
      const wanted = unlessAbandoned(work, () => request.socket.destroyed);
      return inTurn(() => gate(wanted));
    }

    app.route({
      method: route.method,
      url: route.path,
      config: { route },
      schema: describeRoute(route, status),
      // Before the body is read, so that a stranger cannot make the server take in an upload.
      async onRequest(request) {
        if (route.access === 'public') return world.limit(route.rate, request.ip);
        callers.set(request, await admit(world, digest(bearerToken(request.headers.authorization)), route.access));
      },
      async handler(request, reply) {
        const driver = callers.get(request);
        const answer = await (driver
          ? withinShare(route, driver.id, (inTurn) => answerTo(request, inTurn))
          : answerTo(request));
        reply.code(status).header('cache-control', caching);
        if (route.produces) return reply.type(route.produces).send(Buffer.from(answer as Uint8Array));
        return reply.send(closed?.parse(answer));
      },
    });
  };
}
