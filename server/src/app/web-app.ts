import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { API_PREFIX } from '@wirehand/core';
import type { FastifyInstance } from 'fastify';
import { NotFoundError } from '../platform/http/errors.ts';

/** Serves an exported web app. Every path outside the API loads it, so screens survive a reload. */
export async function serveWebApp(
  app: NestFastifyApplication,
  exportDirectory: string,
): Promise<void> {
  // A plugin of its own keeps compression away from the API's routes.
  await app.register(async (server: FastifyInstance) => {
    await server.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: 4 },
      globalDecompression: false,
    });
    await server.register(fastifyStatic, { root: exportDirectory, serve: false });

    server.get<{ Params: { '*': string } }>('/*', ({ params: { '*': filePath } }, reply) => {
      // These file names carry a content hash.
      if (/^(_expo|assets)\//.test(filePath))
        return reply.sendFile(filePath, { maxAge: '1y', immutable: true });
      if (`/${filePath}`.startsWith(`${API_PREFIX}/`)) throw new NotFoundError('page');
      return reply.sendFile(filePath === 'favicon.ico' ? filePath : 'index.html');
    });
  });
}
