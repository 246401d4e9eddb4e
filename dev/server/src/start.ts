// The entry point of `npm run dev`: prepares the database, then runs the compiler, server and app.
import { runEntryPoint } from '@wirehand/server/app/run-entry-point';
import concurrently from 'concurrently';
import { readDevSettings } from './dev-settings.ts';
import { prepareDatabase } from './prepare-database.ts';

await runEntryPoint(async () => {
  const settings = readDevSettings();
  await prepareDatabase(settings);

  const expoHostMode = ['localhost', '127.0.0.1'].includes(settings.HOST) ? 'localhost' : 'lan';
  const { result } = concurrently(
    [
      { name: 'compiler', command: 'tsc -b --watch --preserveWatchOutput' },
      { name: 'server', command: 'node --watch --watch-preserve-output dev/server/dist/main.js' },
      {
        name: 'app',
        command: `expo start dev/mobile --host ${expoHostMode} --port ${settings.APP_PORT}`,
        env: { EXPO_PUBLIC_API_URL: settings.apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
});
