import { basename, join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { BUILD_DIR } from '../../utils/paths';
import { Refusal } from '../../utils/refusal';

/** The build puts a hash of the content in these names, so a browser never needs to ask for one again. */
const HASHED = /[.-][\da-f]{32}[.@]/;

export async function serveBrowserApp(app: FastifyInstance): Promise<void> {
  await app.register(staticFiles, {
    root: join(BUILD_DIR, 'web'),
    prefix: '/app/',
    suppressWarning: true,
    preCompressed: true,
    setHeaders(reply, path) {
      if (HASHED.test(basename(path))) reply.header('cache-control', 'public, max-age=31536000, immutable');
    },
  });
  for (const path of ['/', '/app']) app.get(path, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && /^\/app\/[^.?]*(\?|$)/.test(request.url);
    if (!isScreen) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
