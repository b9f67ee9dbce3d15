import { basename, dirname, resolve } from 'node:path';
import staticFiles from '@fastify/static';
import { BASEMAP_PATH } from '@tds/contract';
import type { FastifyError, FastifyInstance } from 'fastify';

const RANGE_NOT_SATISFIABLE = 416;

/** A range counts the file's own bytes, so nothing may compress it. It tells where a driver looks, so none is logged. */
export function serveBasemap(app: FastifyInstance, file: string): void {
  void app.register(async (scope) => {
    await scope.register(staticFiles, { root: dirname(resolve(file)), serve: false, cacheControl: false });
    // The PMTiles reader learns from this answer that the file is shorter than it asked for.
    scope.setErrorHandler((error: FastifyError & { headers?: Record<string, string> }, _, reply) => {
      if (error.statusCode !== RANGE_NOT_SATISFIABLE) throw error;
      return reply
        .code(error.statusCode)
        .headers({ ...error.headers, 'cache-control': 'no-store' })
        .send();
    });
    scope.get(BASEMAP_PATH, { schema: { hide: true }, compress: false, logLevel: 'silent' }, (_, reply) =>
      reply.header('cache-control', 'private, no-cache, no-transform').sendFile(basename(file)),
    );
  });
}
