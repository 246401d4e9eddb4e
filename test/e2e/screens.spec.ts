import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { publicPaths } from '@wirehand/core';
import { SAMPLE_SHOPS } from '@wirehand/dev-server/seed/sample-data';
import { submitShop } from '@wirehand/dev-server/seed/seed-accounts';
import { insertFullShop } from '../support/fixtures/full-shop.ts';
import { test } from './browser-test.ts';

const LONG_NAMES = {
  legalName: 'Peña & O’Brien Commercial and Industrial Electrical Contractors, Incorporated',
  title: 'Replace the main switchgear and every subpanel at the Northgate distribution center',
  firstName: 'Maximiliano-Bartholomew',
  text: `https://example.com/${'plans'.repeat(20)}`,
};

function listMemberPaths(ids) {
  return [
    '/',
    '/jobs',
    '/jobs/new',
    `/jobs/${ids.jobId}`,
    `/jobs/${ids.draftJobId}/edit`,
    `/trainees/${ids.traineeId}/documents`,
    '/map',
    '/timecards',
    `/timecards/${ids.timecardId}`,
    '/invoices',
    `/invoices/${ids.invoiceId}`,
    '/messages',
    `/messages/${ids.threadId}`,
    '/notifications',
    '/settings',
    ...['profile', 'license', 'team', 'payment-method', 'notifications', 'data-deletion'].map(
      (name) => `/settings/${name}`,
    ),
  ];
}

function listAdminPaths(ids) {
  return [
    '/',
    '/queue',
    `/queue/${ids.contractorId}`,
    '/matching',
    `/matching/${ids.jobId}`,
    '/payroll',
    '/trainees',
    '/trainees/new',
    `/trainees/${ids.traineeId}`,
    `/trainees/${ids.traineeId}/edit`,
    `/deletion-requests/${ids.userId}`,
    '/settings/platform',
  ];
}

/** Runs in the browser. Views clip their content, so overflow is measured on each text and control. */
function listOverflowingElements() {
  const elements = [...document.querySelectorAll('[dir], input, button, p')].filter(
    (element) => !element.closest('.wirehand-map'),
  );
  return elements
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.textContent);
}

async function checkScreen({ page }, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(
    page.getByRole('heading', { name: /^(Not found|Locked|Something went wrong)$/ }),
  ).toBeHidden();

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      `axe violations on ${name}`,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(listOverflowingElements), `overflow on ${name}`).toEqual([]);
  await page.screenshot({
    path: test.info().outputPath(`${name.replace(/[\da-f-]{36}/, 'id').replaceAll('/', '_')}.png`),
  });
}

async function checkPaths(app, appPathList) {
  for (const appPath of appPathList) {
    await app.page.goto(appPath);
    await checkScreen(app, appPath);
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`at 320 wide in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 640 } });

    test("an owner's screens are accessible and fit", async ({ server, openApp }) => {
      const { owner, ids } = await insertFullShop(server, LONG_NAMES);
      await checkPaths(await openApp(owner), listMemberPaths(ids));
    });

    test("an admin's screens are accessible and fit", async ({ server, openApp }) => {
      const { admin, ids } = await insertFullShop(server, LONG_NAMES);
      await checkPaths(await openApp(admin), listAdminPaths(ids));
    });

    test('the signed-out pages are accessible and fit', async ({ openApp }) => {
      await checkPaths(await openApp(null), ['/', ...Object.values(publicPaths)]);
    });

    test('the status and onboarding screens are accessible and fit', async ({
      server,
      admin,
      openApp,
    }) => {
      const { api, contractorId } = await submitShop(
        server,
        { ...SAMPLE_SHOPS.pena, ...LONG_NAMES },
        '2029-01-01',
      );
      await admin.api.call('requestContractorChanges', { contractorId, note: LONG_NAMES.title });
      const app = await openApp({
        token: api.token,
        id: (await api.call('getSession', {})).userId,
      });
      await checkScreen(app, 'status');

      for (const [index, button] of [
        'Fix and resubmit',
        'Save and continue',
        'Continue',
        'Continue',
      ].entries()) {
        await app.pressButtons(button);
        await app.expectTexts(`Step ${index + 1} of 4`);
        await checkScreen(app, `step-${index + 1}`);
      }
    });
  });
}
