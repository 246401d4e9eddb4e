import { expect } from '@playwright/test';
import { appPaths, formatTraineeName } from '@wirehand/core';
import { insertShop } from '../support/fixtures/accounts.ts';
import { FIRST_CUTOFF } from '../support/fixtures/invoices.ts';
import { createStandardDay, sendPunches } from '../support/fixtures/punches.ts';
import { insertTimecard } from '../support/fixtures/timecards.ts';
import { insertTrainee } from '../support/fixtures/trainees.ts';
import { test } from './browser-test.ts';
import { completeOnboarding, fillJobForm, signInByCode } from './flows.ts';

test('acceptance 1: onboarding ends in review with Post Job locked', async ({
  server,
  openApp,
}) => {
  const app = await openApp(null);
  await signInByCode(app, server, 'linh@example.com');

  await completeOnboarding(app);
  await app.page.goto('/jobs/new');

  await app.expectTexts(
    'Post Job',
    'Locked',
    'This is locked until an admin approves your account.',
  );
});

test('acceptance 2: an approved contractor sees the empty Home', async ({
  server,
  admin,
  openApp,
}) => {
  const shop = await insertShop(server, { status: 'pending_review' });
  const adminApp = await openApp(admin, appPaths.queue);

  await adminApp.pressButtons(/Mission Electric/, 'Approve');
  await adminApp.expectTexts('Approved the account');

  const ownerApp = await openApp(shop.owner);
  await ownerApp.expectTexts('No jobs yet', 'Post Job');
});

test('acceptance 3: requested changes show the note and the resubmit button', async ({
  server,
  admin,
  openApp,
}) => {
  const shop = await insertShop(server, { status: 'pending_review' });
  const adminApp = await openApp(admin, appPaths.contractor(shop.id));

  await adminApp.submitDialog('Request changes', { 'Note for the shop': 'The photo is blurry.' });

  const ownerApp = await openApp(shop.owner);
  await ownerApp.expectTexts('The photo is blurry.');
  await ownerApp.pressButtons('Fix and resubmit');
  await expect(ownerApp.getField('Legal name')).toHaveValue('Mission Electric');
});

test('acceptance 4: an end date before the start date is refused on the field', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, '/jobs/new');
  await fillJobForm(app, { 'End date': '2027-01-07' });

  await app.pressButtons('Save draft');

  await app.expectTexts('The end date must be on or after the start date.');
  await expect(app.getField('End date')).toHaveAttribute('aria-invalid', 'true');
});

test('acceptance 5: a rate of 10.00 is refused with the minimum shown', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, '/jobs/new');
  await fillJobForm(app, { 'Hourly rate': '10.00' });

  await app.pressButtons('Post Job');

  await app.expectTexts('The minimum rate is $25.00 an hour.');
});

test('acceptance 6: a trainee without the safety course is not a candidate', async ({
  server,
  admin,
  trainee,
  openJob,
  openApp,
}) => {
  await insertTrainee(server, { firstName: 'Noah', safetyCourseDoneAt: null });
  const app = await openApp(admin, appPaths.matching);

  await app.pressButtons(new RegExp(openJob.title));

  await app.expectTexts(formatTraineeName(trainee));
  await expect(app.getText('Noah D.')).toBeHidden();
});

test('acceptance 7: 07:00 to 15:32 with a 30-minute break bills 480 minutes', async ({
  owner,
  trainee,
  assignment,
  openApp,
}) => {
  await sendPunches(trainee, assignment, createStandardDay('2027-01-06'));
  const app = await openApp(owner, appPaths.timecards);

  await app.pressButtons(/Marco D\./);

  await app.expectTexts('480 min', '7:00 AM', '3:32 PM', '8 h × $30.00', '$240.00');
});

test('acceptance 8: a dispute needs a reason of 10 characters', async ({
  owner,
  card,
  openApp,
}) => {
  const app = await openApp(owner, appPaths.timecard(card.id));
  await app.pressButtons('Dispute');

  await app.fillFields({ Reason: 'Wrong' });
  await app.pressButtons('Dispute');
  await app.expectTexts('Give a reason of at least 10 characters.');

  await app.fillFields({ Reason: 'Left early' });
  await app.pressButtons('Dispute');
  await app.expectTexts('Disputed');
});

test('acceptance 9: a timecard pending for 72 hours is approved', async ({
  server,
  owner,
  card,
  openApp,
}) => {
  const app = await openApp(owner, appPaths.timecard(card.id));
  await app.expectTexts('Auto-approves in 72 h');

  await server.advanceHours(72);

  await app.expectTexts('Approved', 'Approved automatically after 72 hours');
});

test('acceptance 10: two 200.00 timecards make an invoice of 440.00', async ({
  server,
  owner,
  assignment,
  openApp,
}) => {
  for (const workDate of ['2027-01-04', '2027-01-05'])
    await insertTimecard(server, assignment, { workDate, status: 'approved' });
  await server.advanceTo(FIRST_CUTOFF);
  const app = await openApp(owner, appPaths.invoices);

  await app.pressButtons(/WH-00001/);

  await app.expectTexts('Subtotal$400.00', 'Service fee (10%)$40.00', 'Total$440.00');
});

test('acceptance 11: a declined charge shows its reason and the retry', async ({
  server,
  owner,
  invoice,
  openApp,
}) => {
  const app = await openApp(owner, appPaths.invoice(invoice.id));
  server.processor.nextFault = 'decline';

  await app.pressButtons('Pay $220.00');

  await app.expectTexts(
    'Failed',
    "The card doesn't have enough funds. We'll try again on Tue, Jan 12 at 12:00 AM.",
  );
});

test.describe(() => {
  test.use({ expectsFailedRequests: true });

  test('acceptance 12: offline, Timecards shows cached data and Approve is disabled', async ({
    owner,
    card,
    openApp,
  }) => {
    const app = await openApp(owner, appPaths.timecards);
    await app.pressButtons(/Marco D\./);
    await app.expectTexts(`${card.minutesWorked} min`);
    await app.pressButtons('Back');
    await app.openTab('Home');

    await app.page.context().setOffline(true);
    await app.openTab('Timecards');

    await app.expectTexts(/^You're offline\. Last updated/);
    await app.pressButtons(/Marco D\./);
    await expect(app.getButton('Approve')).toBeDisabled();
    await app.expectTexts("You're offline. Reconnect to approve or dispute.");
  });
});
