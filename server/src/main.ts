import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Gazetteer } from '@wirehand/gazetteer';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { systemClock } from './adapters/system-clock.ts';
import { createServer } from './app/create-server.ts';
import { createCardProcessor, productionSettingsSchema } from './app/production-settings.ts';
import { runEntryPoint } from './app/run-entry-point.ts';
import { serveWebApp } from './app/web-app.ts';
import { createConnectionError } from './platform/database/connection.ts';
import { ConfigurationError, parseSettings } from './platform/settings.ts';

const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

await runEntryPoint(async () => {
  const settings = parseSettings(productionSettingsSchema, process.env);
  if (!existsSync(WEB_APP_DIRECTORY))
    throw new ConfigurationError(`${WEB_APP_DIRECTORY} does not exist. Run "npm run build" first.`);

  const geocoder = await Gazetteer.open(settings.DATABASE_URL).catch((error: unknown) => {
    throw createConnectionError(settings.DATABASE_URL, error);
  });
  const app = await createServer(settings, {
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    cardProcessor: createCardProcessor(settings),
    geocoder,
  });
  await serveWebApp(app, WEB_APP_DIRECTORY);
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(settings.PORT, settings.HOST);
});
