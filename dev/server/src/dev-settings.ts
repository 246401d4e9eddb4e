import { parseSettings } from '@wirehand/server/platform/settings';
import { z } from 'zod';
import { getDevDatabaseUrl } from './databases.ts';

const portField = z.coerce.number().int().min(1).max(65_535);

const devSettingsSchema = z.object({
  /** The API and the app use this host. The dev console always stays on loopback. */
  HOST: z.string().default('localhost'),
  PORT: portField.default(3000),
  APP_PORT: portField.default(8081),
  CONSOLE_PORT: portField.default(3001),
  GEOCODER: z.enum(['fixed', 'gazetteer']).default('fixed'),
});

export interface DevSettings extends z.output<typeof devSettingsSchema> {
  databaseUrl: string;
  apiUrl: string;
  appUrl: string;
}

export function readDevSettings(): DevSettings {
  const databaseUrl = getDevDatabaseUrl();
  const settings = parseSettings(devSettingsSchema, process.env);
  return {
    ...settings,
    databaseUrl,
    apiUrl: `http://${settings.HOST}:${settings.PORT}`,
    appUrl: `http://${settings.HOST}:${settings.APP_PORT}`,
  };
}
