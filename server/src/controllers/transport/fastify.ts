import { readFileSync } from 'node:fs';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { MAX_BODY_BYTES, MINUTE, type Route } from '@tds/contract';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import type { Settings } from '../../config/settings';
import { toRefusal } from './failure';
import { serveOpenApi } from './openapi';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Files, which are not routes of the contract, have none. */
    route?: Route;
  }
}

/** At these levels a full map takes a quarter of a millisecond, which is less than a trip to the thread pool. */
const COMPRESSION = {
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } },
  zlibOptions: { level: 4 },
  syncThreshold: 256 * 1024,
};

/** A POST that needs no body is accepted without one, whatever content type it names. */
function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' || request.routeOptions.config.route?.form ? done(null) : void parseJson(request, text, done),
  );
}

export async function createFastify(settings: Settings, log: Logger): Promise<FastifyInstance> {
  const { TLS_CERT, TLS_KEY, TRUST_PROXY, PUBLIC_URL } = settings;
  function refuse(error: unknown, _: unknown, reply: FastifyReply): void {
    const { status, problem } = toRefusal(error, log);
    if (problem.retryAfter) reply.header('retry-after', problem.retryAfter);
    void reply.code(status).header('cache-control', 'no-store').send(problem);
  }
  const tls = TLS_CERT && TLS_KEY && { https: { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } };
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: TRUST_PROXY ?? false,
    frameworkErrors: refuse,
    // The longest client id, with every character percent-encoded.
    routerOptions: { maxParamLength: 400 },
    // Long enough for the largest photo on a weak signal. Fastify's default is for ever.
    requestTimeout: 5 * MINUTE,
    // A request that slips in during a shutdown is answered like any other, and not in Fastify's own words.
    return503OnClosing: false,
    ...(tls as object),
  });
  app.setErrorHandler(refuse);
  // Route schemas feed the OpenAPI document. `serveRoutes` applies them, so that socket and HTTP errors match.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  // The route's template only: a path or a query string can hold an id or a place.
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    if (routeOptions.logLevel === 'silent') return;
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
  });
  parseBodies(app);
  await app.register(multipart);
  await app.register(compress, COMPRESSION);
  await app.register(helmet, {
    hsts: Boolean(PUBLIC_URL),
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...(PUBLIC_URL ? [] : [`${settings.HOST}:*`])],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: PUBLIC_URL ? [] : null,
      },
    },
  });
  await serveOpenApi(app);
  return app;
}
