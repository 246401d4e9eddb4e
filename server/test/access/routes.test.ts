import { routes } from '@wirehand/core';
import { expect, it } from 'vitest';
import { CALLERS, ROUTE_TABLE } from './route-table.ts';
import { setUpSharedScenario } from './shared-scenario.ts';

const DENIAL_STATUSES = [401, 403, 404];

const getScenario = setUpSharedScenario();

it('lists every route in the table', () => {
  expect(ROUTE_TABLE.map(({ routeName }) => routeName).sort()).toEqual(Object.keys(routes).sort());
});

it.for(ROUTE_TABLE)(
  'admits only $allowedCallers to $routeName',
  async ({ routeName, allowedCallers }) => {
    const admittedCallers = [];
    let scenario = await getScenario(routeName);
    expect(
      routes[routeName].input.safeParse(scenario.createInput(routeName)).error,
    ).toBeUndefined();

    for (const callerName of CALLERS) {
      scenario ??= await getScenario(routeName);
      const status = await scenario.callRoute(callerName, routeName);
      expect(status).toBeLessThan(500);
      if (!DENIAL_STATUSES.includes(status)) admittedCallers.push(callerName);
      const isDestructive = routes[routeName].method === 'DELETE' || routeName === 'signOut';
      if (status === 200 && isDestructive) scenario = null;
    }

    expect(admittedCallers.sort()).toEqual(allowedCallers.toSorted());
  },
);
