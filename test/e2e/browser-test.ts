import { fileURLToPath } from 'node:url';
import { expect, test as baseTest } from '@playwright/test';
import { recordFixtures } from '../support/record-fixtures.ts';
import { createSignedInState } from '../support/signed-in-state.ts';
import { startTestServer } from '../support/test-server.ts';
import { AppPage } from './app-page.ts';

const DEV_WEB_APP_DIRECTORY = fileURLToPath(new URL('../../dev/mobile/dist', import.meta.url));

/** Playwright's `test`, with a fresh server for each test. Any console error fails the test. */
export const test = baseTest.extend({
  server: async ({}, use) => {
    const server = await startTestServer({ webAppDirectory: DEV_WEB_APP_DIRECTORY });
    await use(server);
    await server.stop();
  },
  ...recordFixtures,

  /** Chromium logs each refused or failed request as a console error. */
  expectsFailedRequests: [false, { option: true }],

  openApp: async ({ browser, server, expectsFailedRequests }, use) => {
    const contexts = [];
    const errors = [];
    await use(async (user, appPath = '/', { baseURL = server.url, ...options } = {}) => {
      const context = await browser.newContext({
        ...options,
        baseURL,
        storageState: createSignedInState(baseURL, user),
      });
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(webError.error().message));
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      const page = await context.newPage();
      await page.goto(appPath);
      return new AppPage(page);
    });
    for (const context of contexts) await context.close();
    expect(
      errors.filter(
        (text) =>
          !expectsFailedRequests || !/^(Failed to load resource|WebSocket connection)/.test(text),
      ),
    ).toEqual([]);
  },
});
