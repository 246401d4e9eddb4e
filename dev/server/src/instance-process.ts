// A server instance that the benchmark and the drill fork, and control over IPC.
import { Gazetteer } from '@wirehand/gazetteer';
import { createServer } from '@wirehand/server/app/create-server';
import { parseSettings, settingsSchema } from '@wirehand/server/platform/settings';
import { SweepRunner } from '@wirehand/server/platform/sweeps/sweep-runner';
import { z } from 'zod';
import { createLoopbackAdapters } from './stand-ins/stand-ins.ts';

const settings = parseSettings(
  settingsSchema.extend({
    SMTP_URL: z.string(),
    PROCESSOR_PORT: z.coerce.number(),
    START_TIME: z.coerce.date(),
  }),
  process.env,
);
let now = settings.START_TIME;
const adapters = createLoopbackAdapters(
  { now: () => now },
  settings.SMTP_URL,
  settings.PROCESSOR_PORT,
);
const app = await createServer(
  settings,
  { ...adapters, geocoder: await Gazetteer.open(settings.DATABASE_URL) },
  { shouldScheduleSweeps: false },
);
await app.listen(settings.PORT, settings.HOST);

const commands = {
  setTime(instant: string): void {
    now = new Date(instant);
  },
  runSweeps: () => app.get(SweepRunner).runSweeps(),
  readResidentBytes: () => process.memoryUsage.rss(),
};

process.on(
  'message',
  ({ id, name, argument }: { id: string; name: keyof typeof commands; argument: string }) => {
    Promise.resolve(commands[name](argument)).then(
      (result) => process.send?.({ id, result }),
      (error: unknown) => process.send?.({ id, error: String(error) }),
    );
  },
);
process.on('disconnect', () => process.exit());
process.send?.({ id: 'ready' });
