import { randomUUID } from 'node:crypto';
import { toInstant } from '@wirehand/core';
import { ApiClient } from '@wirehand/dev-server/api-client';
import { createDevServer } from '@wirehand/dev-server/create-dev-server';
import { createDatabase, dropDatabase, replaceDatabaseName } from '@wirehand/dev-server/databases';
import { startStandIns } from '@wirehand/dev-server/stand-ins/stand-ins';
import { serveWebApp } from '@wirehand/server/app/web-app';
import { SweepRunner } from '@wirehand/server/platform/sweeps/sweep-runner';
import { addHours } from 'date-fns/addHours';
import { DataSource } from 'typeorm';
import { findFreePort } from './free-port.ts';

/** Wednesday, January 6, 2027 at 4:00 PM site time. */
export const START_TIME = toInstant('2027-01-06', '16:00');

/** A clock that stands still until a test sets it. */
class ManualClock {
  instant = START_TIME;

  now() {
    return new Date(this.instant);
  }

  setTime(instant) {
    this.instant = new Date(instant);
  }
}

/** Starts the real server on its own database clone, with a manual clock and no scheduled sweeps. */
export async function startTestServer({ webAppDirectory, environment } = {}) {
  const templateUrl = process.env.TEMPLATE_DATABASE_URL;
  const databaseUrl = replaceDatabaseName(templateUrl, `wirehand_test_${randomUUID()}`);
  await createDatabase(databaseUrl, templateUrl);
  const clock = new ManualClock();
  const standIns = await startStandIns({ clock });
  const apps = [];

  /** Starts one more instance on the same database and stand-ins. */
  async function startInstance() {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const settings = {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: url,
      LOG_LEVEL: 'error',
      ...environment,
    };
    const app = await createDevServer(settings, standIns, { shouldScheduleSweeps: false });
    if (webAppDirectory) await serveWebApp(app, webAppDirectory);
    await app.listen(port, '127.0.0.1');
    apps.push(app);
    return { app, url, createClient: (token) => new ApiClient(url, token) };
  }

  const instance = await startInstance();
  const runSweeps = () => instance.app.get(SweepRunner).runSweeps();

  /** Sets the clock and runs the sweeps once. */
  async function advanceTo(instant) {
    clock.setTime(instant);
    await runSweeps();
  }

  return {
    ...standIns,
    ...instance,
    databaseUrl,
    clock,
    manager: instance.app.get(DataSource).manager,
    startInstance,
    runSweeps,
    advanceTo,
    advanceHours: (hourCount) => advanceTo(addHours(clock.now(), hourCount)),
    async stop() {
      for (const app of apps) {
        app.getHttpServer().closeAllConnections();
        await app.close();
      }
      await standIns.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
