import { userInfo } from 'node:os';
import { loadEnvironment } from '@wirehand/server/app/run-entry-point';
import { createConnectionError } from '@wirehand/server/platform/database/connection';
import pg from 'pg';

/** Returns `DATABASE_URL` from the environment or `.env`, or the development default. */
export function getDevDatabaseUrl(): string {
  loadEnvironment();
  // pg takes the default role from $USER, which containers often leave unset.
  process.env.PGUSER ??= userInfo().username;
  return process.env.DATABASE_URL ?? 'postgres://localhost/wirehand_dev';
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const templateClause = templateUrl ? ` TEMPLATE ${getQuotedName(templateUrl)}` : '';
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getQuotedName(databaseUrl)}${templateClause}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
