import { expect } from '@playwright/test';
import { appPaths, toInstant } from '@wirehand/core';
import { insertShop } from '../support/fixtures/accounts.ts';
import { createPdfFile } from '../support/fixtures/files.ts';
import { test } from './browser-test.ts';
import { enterEmailedCode, signInByCode } from './flows.ts';

test('an invited staff member signs in and makes a first approval', async ({
  server,
  owner,
  card,
  openApp,
}) => {
  const ownerApp = await openApp(owner);
  await ownerApp.pressButtons('Settings', 'Team');
  await ownerApp.submitDialog('Invite staff', { Email: 'Sam@Example.com' }, 'Send invite');
  await server.inbox.waitForMail('sam@example.com', /^Join Mission Electric/);

  const staffApp = await openApp(null, appPaths.timecard(card.id));
  await signInByCode(staffApp, server, 'sam@example.com');
  await staffApp.pressButtons('Approve');

  await staffApp.expectTexts('Approved', /^sam@example\.com · /);
});

test('staff see neither the team nor the payment method', async ({ staff, openApp }) => {
  const app = await openApp(staff, appPaths.settings);
  await app.expectTexts('Request data deletion');
  await expect(app.getButton(/^(Team|Payment method)$/)).toBeHidden();

  await app.page.goto(appPaths.paymentMethod);

  await app.expectTexts('Only the shop owner can do this.');
});

test('an expired license suspends the shop until its renewal is approved', async ({
  server,
  owner,
  admin,
  openApp,
}) => {
  const ownerApp = await openApp(owner);
  await server.advanceTo(toInstant('2029-07-01', '08:00'));
  await ownerApp.expectTexts('Suspended');

  await ownerApp.pressButtons('Renew your license', 'Submit a renewal');
  await ownerApp.fillFields({ 'New expiry date': '2031-06-30' });
  await ownerApp.chooseFile(await createPdfFile());
  await ownerApp.pressButtons('Send for review', 'Back');
  const adminApp = await openApp(admin);
  await adminApp.pressButtons(/Review Mission Electric/, 'Approve renewal');

  await ownerApp.expectTexts('No jobs yet');
});

test('half-typed onboarding fields survive a reload', async ({ server, openApp }) => {
  const { owner } = await insertShop(server, { status: 'onboarding', legalName: null });
  const app = await openApp(owner);
  await app.fillFields({ 'Legal name': "O'Brien Wir" });

  await app.page.reload();

  await expect(app.getField('Legal name')).toHaveValue("O'Brien Wir");
});

test('a reset password signs the user in', async ({ server, owner, openApp }) => {
  const app = await openApp(null);
  await app.pressButtons('Forgot password?');
  await app.fillFields({ Email: owner.email, 'New password': 'a brand new password' });
  await app.pressButtons('Continue');
  await enterEmailedCode(app, server, owner.email);
  await app.expectTexts('No jobs yet');

  const secondApp = await openApp(null);
  await secondApp.fillFields({ Email: owner.email, Password: 'a brand new password' });
  await secondApp.pressButtons('Sign in');

  await secondApp.expectTexts('No jobs yet');
});

test('leaving a form with unsaved changes asks first', async ({ owner, openApp }) => {
  const app = await openApp(owner, appPaths.settings);
  await app.pressButtons(/^Business profile/);
  await app.fillFields({ Phone: '510' });

  await app.pressButtons('Back');
  await app.expectTexts('Discard your changes?');
  await app.pressButtons('Discard');

  await app.expectTexts('Appearance');
});

test.describe(() => {
  test.use({ expectsFailedRequests: true });

  test('a completed deletion request signs the owner out', async ({ owner, admin, openApp }) => {
    const ownerApp = await openApp(owner, appPaths.dataDeletion);
    await ownerApp.submitDialog('Request data deletion', {}, 'Send request');

    const adminApp = await openApp(admin);
    await adminApp.pressButtons(
      /Deletion request from Dana Reyes 30 days left/,
      'Complete deletion',
      'Erase',
    );

    await adminApp.expectTexts('All caught up');
    await expect(ownerApp.getButton('Sign in')).toBeVisible();
  });
});
