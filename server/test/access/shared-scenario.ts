import { routes } from '@wirehand/core';
import { User } from '@wirehand/server/modules/accounts/user.entity';
import { startTestServer } from '@wirehand/test/test-server';
import { beforeAll } from 'vitest';
import { createRouteScenario } from './route-scenario.ts';

/** Runs one server for a test file. A scenario is reused until a route that writes has used it. */
export function setUpSharedScenario() {
  let server;
  let scenario;

  beforeAll(async () => {
    server = await startTestServer();
    return () => server.stop();
  });

  return async function getScenario(routeName) {
    if (!scenario) {
      // Every admin is notified of a scenario's activity, so those of earlier scenarios are removed.
      await server.manager.update(User, { role: 'admin' }, { email: null, removedAt: new Date() });
      scenario = await createRouteScenario(server);
    }
    const currentScenario = scenario;
    if (routes[routeName].method !== 'GET') scenario = null;
    return currentScenario;
  };
}
