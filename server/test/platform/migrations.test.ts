import { startTestServer } from '@wirehand/test/test-server';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, expect, it } from 'vitest';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it('builds the schema that the entities declare', async () => {
  const pendingChanges = await server.app.get(DataSource).driver.createSchemaBuilder().log();

  expect(pendingChanges.upQueries.map(({ query }) => query)).toEqual([]);
});
