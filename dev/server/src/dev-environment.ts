import { buildRouteRequest, routes } from '@wirehand/core';
import { Gazetteer } from '@wirehand/gazetteer';
import { SessionsService } from '@wirehand/server/modules/accounts/sessions.service';
import { User } from '@wirehand/server/modules/accounts/user.entity';
import { ConfigurationError } from '@wirehand/server/platform/settings';
import { SweepRunner } from '@wirehand/server/platform/sweeps/sweep-runner';
import { addMinutes } from 'date-fns/addMinutes';
import pg from 'pg';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiClient } from './api-client.ts';
import { createDevServer } from './create-dev-server.ts';
import type { DevSettings } from './dev-settings.ts';
import { type DevState, loadDevState, saveDevState } from './dev-state.ts';
import { ADMIN_EMAIL } from './seed/sample-data.ts';
import { AdjustableClock } from './stand-ins/adjustable-clock.ts';
import { type StandIns, startStandIns } from './stand-ins/stand-ins.ts';

const CLOCK_STEP_MINUTES = 15;

/** The running dev API with its stand-ins and persisted state. */
export interface DevEnvironment extends StandIns {
  state: DevState;
  manager: EntityManager;
  clock: AdjustableClock;
  createClient: (token?: string) => ApiClient;
  /** Signs in as the test admin without a password, which the user may have changed. */
  createAdminClient: () => Promise<ApiClient>;
  /** Moves the clock forward in steps of `stepMinutes`, running the timed rules after each. */
  advanceClock: (target: Date, stepMinutes?: number) => Promise<void>;
  saveState: () => Promise<void>;
}

export async function startDevEnvironment(
  settings: DevSettings,
  { shouldScheduleSweeps }: { shouldScheduleSweeps: boolean },
): Promise<DevEnvironment> {
  const pool = new pg.Pool({ connectionString: settings.databaseUrl, max: 1 });
  const state = await loadDevState(pool);
  const clock = new AdjustableClock(state.clockOffsetMs);
  const standIns = await startStandIns({ clock, processorState: state.processorState });
  standIns.processor.webhookUrl =
    settings.apiUrl + buildRouteRequest(routes.receivePaymentWebhook, {}).url;
  if (settings.GEOCODER === 'gazetteer')
    standIns.adapters.geocoder = await Gazetteer.open(settings.databaseUrl);
  const saveState = (): Promise<void> =>
    saveDevState(pool, {
      ...state,
      clockOffsetMs: clock.offsetMs,
      processorState: standIns.processor.state,
    });

  const app = await createDevServer(
    { ...process.env, DATABASE_URL: settings.databaseUrl, PUBLIC_URL: settings.appUrl },
    standIns,
    { shouldScheduleSweeps },
  );
  await app.listen(settings.PORT, settings.HOST).catch((error: unknown) => {
    throw new ConfigurationError(
      `Cannot listen on ${settings.apiUrl} (${String(error)}). Set PORT to a free port.`,
    );
  });

  const { manager } = app.get(DataSource);
  return {
    ...standIns,
    state,
    clock,
    saveState,
    manager,
    createClient: (token) => new ApiClient(settings.apiUrl, token),
    async createAdminClient(): Promise<ApiClient> {
      const admin = await manager.findOneByOrFail(User, { email: ADMIN_EMAIL });
      return new ApiClient(
        settings.apiUrl,
        await app.get(SessionsService).issueToken(manager, admin.id),
      );
    },
    async advanceClock(target: Date, stepMinutes: number = CLOCK_STEP_MINUTES): Promise<void> {
      while (clock.now() < target) {
        const nextStep = addMinutes(clock.now(), stepMinutes);
        clock.setTime(nextStep < target ? nextStep : target);
        await app.get(SweepRunner).runSweeps();
      }
    },
    async stop(): Promise<void> {
      await saveState();
      await app.close();
      await standIns.stop();
      await pool.end();
    },
  };
}
