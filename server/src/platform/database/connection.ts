import pg from 'pg';
import { DataSource, type DataSourceOptions } from 'typeorm';
import { ConfigurationError, type Settings } from '../settings.ts';
import { SnakeCaseNamingStrategy } from './naming-strategy.ts';

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>;

// By default pg parses `date` as midnight in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

export async function connectToDatabase(
  settings: DatabaseSettings,
  schema: Pick<DataSourceOptions, 'entities' | 'migrations'>,
): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    driver: pg,
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    connectTimeoutMS: 30_000,
    namingStrategy: new SnakeCaseNamingStrategy(),
    // Selects gen_random_uuid(), which is built in and needs no extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    // Counts and sums of cents stay far below Number.MAX_SAFE_INTEGER.
    parseInt8: true,
    ...schema,
  });
  try {
    return await dataSource.initialize();
  } catch (error) {
    throw createConnectionError(settings.DATABASE_URL, error);
  }
}

export function createConnectionError(databaseUrl: string, cause: unknown): ConfigurationError {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new ConfigurationError(
    `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || String(code)}): start it, or set DATABASE_URL to postgres://user:password@host:port/database in the environment or in .env.`,
    { cause },
  );
}

/** Returns the pg pool behind TypeORM, for libraries and prepared statements that share it. */
export function getConnectionPool(dataSource: DataSource): pg.Pool {
  return (dataSource.driver as unknown as { master: pg.Pool }).master;
}
