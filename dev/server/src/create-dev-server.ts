import { createServer } from '@wirehand/server/app/create-server';
import { parseSettings, settingsSchema } from '@wirehand/server/platform/settings';
import type { StandIns } from './stand-ins/stand-ins.ts';

const DEV_APP_SECRET = 'wirehand-development-secret-not-for-production';

/** Builds the production server around the stand-ins. Shared by `npm run dev` and the tests. */
export function createDevServer(
  environment: NodeJS.ProcessEnv,
  standIns: StandIns,
  options?: Parameters<typeof createServer>[2],
): ReturnType<typeof createServer> {
  const settings = parseSettings(settingsSchema, { APP_SECRET: DEV_APP_SECRET, ...environment });
  return createServer(settings, standIns.adapters, options);
}
