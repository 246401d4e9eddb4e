import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { ApiClient } from '@wirehand/dev-server/api-client';
import { createDatabase, dropDatabase, replaceDatabaseName } from '@wirehand/dev-server/databases';
import { findFreePort } from '../support/free-port.ts';
import { test } from './browser-test.ts';
import { signInByCode } from './flows.ts';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Each marker, with a development build that is known to contain it. */
const DEVELOPMENT_MARKERS = {
  'wirehand-dev-password': 'dev/server/dist',
  'wirehand-development-secret': 'dev/server/dist',
  '@wirehand.test': 'dev/server/dist',
  sk_test_standin: 'dev/server/dist',
  pm_card_visa: 'dev/mobile/dist',
  '/dev/card-sheet': 'dev/mobile/dist',
  notifee: 'dev/mobile/dist-native',
};

function findMarkers(directory) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).filter(
    (name) => name.endsWith('.js'),
  );
  expect(fileNames).not.toEqual([]);
  const code = fileNames
    .map((name) => readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'))
    .join('\n');
  return Object.keys(DEVELOPMENT_MARKERS).filter((marker) => code.includes(marker));
}

function runServerScript(scriptArguments, settings) {
  return promisify(execFile)(process.execPath, scriptArguments, {
    cwd: path.join(ROOT_DIRECTORY, 'server/dist'),
    env: { ...process.env, ...settings },
  });
}

for (const directory of [
  'core/dist',
  'gazetteer/dist',
  'server/dist',
  'mobile/dist',
  'mobile/dist-native/_expo/static/js/ios',
  'mobile/dist-native/_expo/static/js/android',
]) {
  test(`${directory} contains no development marker`, () => {
    expect(findMarkers(directory)).toEqual([]);
  });
}

test('the same search finds every marker in the development builds', () => {
  for (const [marker, directory] of Object.entries(DEVELOPMENT_MARKERS))
    expect(findMarkers(directory)).toContain(marker);
});

test('start-up names all missing and unsafe settings together', async () => {
  const startUp = runServerScript(['main.js'], {
    APP_SECRET: 'short',
    PUBLIC_URL: 'http://wirehand.example',
    SMTP_URL: '',
    STRIPE_SECRET_KEY: '',
  });

  await expect(startUp).rejects.toThrow(/APP_SECRET.*PUBLIC_URL.*STRIPE_SECRET_KEY.*SMTP_URL/s);
});

test('the production build boots on an empty database and signs in the first admin', async ({
  server,
  openApp,
}) => {
  const port = await findFreePort();
  const settings = {
    DATABASE_URL: replaceDatabaseName(server.databaseUrl, `wirehand_test_${randomUUID()}`),
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    APP_SECRET: randomUUID(),
    SMTP_URL: server.inbox.smtpUrl,
    MAIL_FROM: 'mail@example.com',
    STRIPE_SECRET_KEY: 'sk_test_unused',
    STRIPE_PUBLISHABLE_KEY: 'pk_test_unused',
    STRIPE_WEBHOOK_SECRET: 'whsec_unused',
  };
  await createDatabase(settings.DATABASE_URL);
  const production = runServerScript(['main.js'], settings);
  try {
    await runServerScript(['commands/admin.js', 'add', 'First@Example.com'], settings);
    await expect(() => new ApiClient(settings.PUBLIC_URL).call('getReadiness', {})).toPass({
      timeout: 60_000,
    });

    const app = await openApp(null, '/', { baseURL: settings.PUBLIC_URL });
    await signInByCode(app, server, 'first@example.com');

    await app.expectTexts('All caught up');
    await app.page.close();
  } finally {
    production.child.kill('SIGTERM');
    // Rejects unless the server shuts down with exit code 0.
    await production.finally(() => dropDatabase(settings.DATABASE_URL));
  }
});
