import 'reflect-metadata';
import multipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import { MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES } from '@wirehand/core';
import { LogController } from 'fastify';
import { pino } from 'pino';
import { BackgroundWorker } from '../platform/background-worker.ts';
import { createNestLogger } from '../platform/logging.ts';
import { PlatformModule } from '../platform/platform.module.ts';
import type { Settings } from '../platform/settings.ts';
import type { ServerAdapters } from '../ports/server-adapters.ts';
import { AppModule } from './app.module.ts';
import { openDatabase } from './open-database.ts';
import { servePublicPages } from './public-pages.ts';
import { addSecurityHeaders } from './security-headers.ts';

interface ServerOptions {
  /** When false, the caller runs `SweepRunner.runSweeps` itself. */
  shouldScheduleSweeps?: boolean;
}

/** Migrates the database and builds the application. The caller starts it with `listen`. */
export async function createServer(
  settings: Settings,
  adapters: ServerAdapters,
  { shouldScheduleSweeps = true }: ServerOptions = {},
): Promise<NestFastifyApplication> {
  const logger = pino({ level: settings.LOG_LEVEL });
  const dataSource = await openDatabase(settings);
  const httpAdapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: settings.LOG_LEVEL !== 'debug' }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [PlatformModule.forRoot(settings, adapters, dataSource)] },
    httpAdapter,
    // Webhook signatures are verified against the raw body.
    { logger: createNestLogger(logger), rawBody: true, abortOnError: false },
  );
  app.enableCors({
    origin: [settings.PUBLIC_URL, settings.PUBLIC_URL.replace('//localhost:', '//127.0.0.1:')],
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 7200,
  });
  app.useWebSocketAdapter(new WsAdapter(app));
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1 } });
  addSecurityHeaders(app, settings);
  servePublicPages(app);
  await app.get(BackgroundWorker).start({ shouldScheduleSweeps });
  return app;
}
