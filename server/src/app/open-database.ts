import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type { DataSource } from 'typeorm';
import { migrations } from '../migrations/index.ts';
import { workerLogger } from '../platform/background-worker.ts';
import { runWithAdvisoryLock } from '../platform/database/advisory-lock.ts';
import { connectToDatabase, type DatabaseSettings } from '../platform/database/connection.ts';
import { entities } from './entities.ts';

/** Connects and applies pending migrations. The lock lets several instances start at once. */
export async function openDatabase(settings: DatabaseSettings): Promise<DataSource> {
  const dataSource = await connectToDatabase(settings, { entities, migrations });
  await runWithAdvisoryLock(dataSource, 'migrations', async () => {
    await dataSource.runMigrations({ transaction: 'all' });
    await migrateJobQueue({ connectionString: settings.DATABASE_URL, logger: workerLogger });
  });
  return dataSource;
}
