import type { EntityManager } from 'typeorm';
import { openDatabase } from '../app/open-database.ts';
import { runEntryPoint } from '../app/run-entry-point.ts';
import { parseSettings, settingsSchema } from '../platform/settings.ts';

const databaseSettingsSchema = settingsSchema.pick({
  DATABASE_URL: true,
  DATABASE_POOL_SIZE: true,
});

/** Runs an operator's command against the migrated database. */
export function runDatabaseCommand(
  command: (manager: EntityManager, databaseUrl: string) => Promise<void>,
): Promise<void> {
  return runEntryPoint(async () => {
    const settings = parseSettings(databaseSettingsSchema, process.env);
    const dataSource = await openDatabase(settings);
    await command(dataSource.manager, settings.DATABASE_URL);
    await dataSource.destroy();
  });
}
