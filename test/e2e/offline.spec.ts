import { expect } from '@playwright/test';
import { appPaths } from '@wirehand/core';
import { test } from './browser-test.ts';

test.use({ expectsFailedRequests: true });

function readStoredCache(app) {
  return app.page.evaluate(() => localStorage.getItem('wirehand.cache'));
}

test('an unvisited list opens after an offline cold start, and the app recovers by itself', async ({
  owner,
  card,
  openApp,
}) => {
  const app = await openApp(owner);
  await expect.poll(async () => String(await readStoredCache(app))).toContain(card.id);
  await app.page.route('**/api/**', (route) => route.abort());

  await app.page.goto(appPaths.timecards);
  await app.expectTexts(/^You're offline\. Last updated/, '$200.00');

  await app.page.unrouteAll();
  await expect(app.getButton('Approve all unflagged (1)')).toBeEnabled();
});

test('the job form stays editable offline, with Post disabled', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await app.expectTexts('No jobs yet');
  await app.page.context().setOffline(true);

  await app.pressButtons('Post Job');
  await app.fillFields({ Title: 'Typed offline' });

  await app.expectTexts("You're offline. Reconnect to post.");
  await expect(app.getButton('Post Job')).toBeDisabled();
});

test('signing out erases the cache', async ({ owner, openApp }) => {
  const app = await openApp(owner, appPaths.settings);
  await expect.poll(() => readStoredCache(app)).not.toBeNull();

  await app.pressButtons('Sign out of this device');

  await expect.poll(() => readStoredCache(app)).toBeNull();
});
