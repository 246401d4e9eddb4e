import { API_PREFIX } from '@wirehand/core';
import { runEntryPoint } from '@wirehand/server/app/run-entry-point';
import { startDevConsole } from './console/dev-console.ts';
import { startDevEnvironment } from './dev-environment.ts';
import { readDevSettings } from './dev-settings.ts';

const SAVE_INTERVAL_MS = 2000;

await runEntryPoint(async () => {
  const settings = readDevSettings();
  const environment = await startDevEnvironment(settings, { shouldScheduleSweeps: true });
  await startDevConsole(environment, settings);

  setInterval(() => void environment.saveState(), SAVE_INTERVAL_MS);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void environment.saveState().finally(() => process.exit(0)));
  }
  console.log(`
  Wirehand is running.

    App          ${settings.appUrl}
    Dev console  http://localhost:${settings.CONSOLE_PORT}  (test logins, mail, clock, trainee)
    API          ${settings.apiUrl}${API_PREFIX}
`);
});
