import { createConnectionError } from '@wirehand/server/platform/database/connection';
import pg from 'pg';
import { createDatabase } from './databases.ts';
import { startDevEnvironment } from './dev-environment.ts';
import type { DevSettings } from './dev-settings.ts';
import { loadDevState } from './dev-state.ts';
import { seedDatabase } from './seed/seed-database.ts';

const MISSING_DATABASE_CODE = '3D000';

async function createDatabaseIfMissing(pool: pg.Pool, databaseUrl: string): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== MISSING_DATABASE_CODE)
      throw createConnectionError(databaseUrl, error);
    await createDatabase(databaseUrl);
  }
}

/** Creates and migrates the dev database, and seeds it if it has no users. */
export async function prepareDatabase(settings: DevSettings): Promise<void> {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: 1,
    connectionTimeoutMillis: 10_000,
  });
  await createDatabaseIfMissing(pool, settings.databaseUrl);
  // The flag is set only on a database without users, so everything in it came from an interrupted seed.
  if ((await loadDevState(pool)).isSeeding)
    await pool.query('DROP SCHEMA public, dev, graphile_worker CASCADE; CREATE SCHEMA public');

  const environment = await startDevEnvironment(settings, { shouldScheduleSweeps: false });
  const { rowCount: userCount } = await pool.query('SELECT FROM users LIMIT 1');
  if (userCount === 0) {
    console.log('Seeding six weeks of sample activity...');
    environment.state.isSeeding = true;
    await environment.saveState();
    await seedDatabase(environment);
    environment.state.isSeeding = false;
  }
  await environment.stop();
  await pool.end();
}
