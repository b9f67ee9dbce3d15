import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { MAX_BODY_BYTES, MINUTE } from '@tds/contract';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Settings } from '../../config/settings';
import { toRefusal } from './failure';

/** A POST that needs no body is accepted without one, whatever content type it names. */
function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : void parseJson(request, text, done),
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
    // Long enough for the largest photo on a weak signal. Fastify's default is for ever.
    requestTimeout: 5 * MINUTE,
    // A request that slips in during a shutdown is answered like any other, and not in Fastify's own words.
    return503OnClosing: false,
    ...(tls as object),
  });
  app.setErrorHandler(refuse);
  // Route schemas feed the OpenAPI document. `serveRoute` applies them, so that socket and HTTP errors match.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  // The route's template only: a path or a query string can hold an id or a place.
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
  });
  parseBodies(app);
  await app.register(multipart);
  await app.register(compress);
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
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Truck Driver Social', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}
