import { randomUUID } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '@wirehand/dev-server/databases';
import { openDatabase } from '@wirehand/server/app/open-database';

/** Migrates a template database that each test server clones. Returns the teardown function. */
export default async function createTemplateDatabase() {
  const templateUrl = replaceDatabaseName(getDevDatabaseUrl(), `wirehand_template_${randomUUID()}`);
  await createDatabase(templateUrl);
  const dataSource = await openDatabase({ DATABASE_URL: templateUrl, DATABASE_POOL_SIZE: 4 });
  await dataSource.destroy();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
