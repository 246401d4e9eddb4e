import type pg from 'pg';
import type { ProcessorState } from './stand-ins/processor/processor-stand-in.ts';

/** What survives a restart. It is stored in the dev database, so dropping that resets everything. */
export interface DevState {
  isSeeding: boolean;
  clockOffsetMs: number;
  processorState?: ProcessorState;
  tokensByTraineeId: Record<string, string>;
}

export async function loadDevState(pool: pg.Pool): Promise<DevState> {
  await pool.query(
    'CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.state (id integer PRIMARY KEY, state json NOT NULL)',
  );
  const { rows } = await pool.query<{ state: DevState }>('SELECT state FROM dev.state');
  return rows[0]?.state ?? { isSeeding: false, clockOffsetMs: 0, tokensByTraineeId: {} };
}

export async function saveDevState(pool: pg.Pool, state: DevState): Promise<void> {
  await pool.query(
    'INSERT INTO dev.state VALUES (1, $1) ON CONFLICT (id) DO UPDATE SET state = $1',
    [JSON.stringify(state)],
  );
}
