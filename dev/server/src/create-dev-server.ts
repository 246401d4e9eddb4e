import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createServer } from '@wirehand/server/app/create-server';
import { parseSettings, settingsSchema } from '@wirehand/server/platform/settings';
import type { StripeAccount, TestCardName } from './stand-ins/processor/stripe-account.ts';
import type { StandIns } from './stand-ins/stand-ins.ts';

export const DEV_APP_SECRET = 'wirehand-development-secret-not-for-production';

/** The calls that Stripe's sheet would make to Stripe. They share the API's address so that phones reach them. */
function serveTestCardSheet(app: NestFastifyApplication, account: StripeAccount): void {
  const server = app.getHttpAdapter().getInstance();
  server.post<{ Body: { clientSecret: string; cardName: TestCardName } }>(
    '/dev/card-sheet/card',
    ({ body }) => {
      account.saveCard(body.clientSecret, body.cardName);
      return {};
    },
  );
  server.post<{ Body: { clientSecret: string; isApproved: boolean } }>(
    '/dev/card-sheet/authentication',
    ({ body }) => account.completeAuthentication(body.clientSecret, body.isApproved),
  );
}

/** Builds the production server around the stand-ins. Shared by `npm run dev` and the tests. */
export async function createDevServer(
  environment: NodeJS.ProcessEnv,
  standIns: StandIns,
  options?: Parameters<typeof createServer>[2],
): Promise<NestFastifyApplication> {
  const settings = parseSettings(settingsSchema, {
    APP_SECRET: DEV_APP_SECRET,
    LOG_LEVEL: 'warn',
    ...environment,
  });
  const app = await createServer(settings, standIns.adapters, options);
  serveTestCardSheet(app, standIns.processor.account);
  return app;
}
