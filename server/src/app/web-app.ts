import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { API_PREFIX } from '@wirehand/core';

/** Serves an exported web app. Every path outside the API loads it, so screens survive a reload. */
export async function serveWebApp(
  app: NestFastifyApplication,
  exportDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, { root: exportDirectory, wildcard: false });
  app
    .getHttpAdapter()
    .getInstance()
    .get('/*', (request, reply) => {
      if (request.url.startsWith(`${API_PREFIX}/`)) reply.callNotFound();
      else void reply.sendFile('index.html');
    });
}
