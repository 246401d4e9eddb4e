import { routes } from '@wirehand/core';
import { expect } from 'vitest';
import { it } from '../server-test.ts';

it('describes every route in the OpenAPI document', async ({ server }) => {
  const { paths } = await server.createClient().call('getOpenApiDocument', {});

  const operationIds = Object.values(paths).flatMap((operations) =>
    Object.values(operations).map(({ operationId }) => operationId),
  );

  expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
});

it('builds the schema that the entities declare', async ({ server }) => {
  const pendingChanges = await server.manager.dataSource.driver.createSchemaBuilder().log();

  expect(pendingChanges.upQueries.map(({ query }) => query)).toEqual([]);
});
