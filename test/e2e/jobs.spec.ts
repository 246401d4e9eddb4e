import { expect } from '@playwright/test';
import { appPaths } from '@wirehand/core';
import { insertJob } from '../support/fixtures/jobs.ts';
import { insertTrainee } from '../support/fixtures/trainees.ts';
import { test } from './browser-test.ts';
import { JOB_FORM_VALUES } from './flows.ts';

test('a two-seat job goes through a decline, a re-offer, an ended assignment and a refill', async ({
  server,
  shop,
  owner,
  admin,
  openApp,
}) => {
  const job = await insertJob(server, shop, { startDate: '2027-01-11', traineesNeeded: 2 });
  for (const firstName of ['Aisha', 'Bao', 'Cruz']) await insertTrainee(server, { firstName });
  const adminApp = await openApp(admin, appPaths.jobMatching(job.id));
  const ownerApp = await openApp(owner, appPaths.job(job.id));

  async function recordOffer(traineeName, answer) {
    await adminApp.pressButtons(`Offer to ${traineeName}`, `Record as ${answer}`);
    await expect(adminApp.getButton('Withdraw')).toBeHidden();
  }

  await recordOffer('Aisha D.', 'declined');
  await adminApp.expectTexts('Declined', 'Awaiting trainee');
  await recordOffer('Aisha D.', 'accepted');
  await ownerApp.expectTexts('Partly filled');
  await recordOffer('Bao D.', 'accepted');
  await ownerApp.expectTexts('Filled');
  await expect(adminApp.getButton('Offer to Cruz D.')).toBeDisabled();

  await ownerApp.pressButtons('More for Bao D.');
  await ownerApp.submitDialog('End assignment', { Reason: 'Not the right fit.' });
  await ownerApp.expectTexts('Partly filled', 'Awaiting trainee');

  await adminApp.page.reload();
  await recordOffer('Cruz D.', 'accepted');
  await ownerApp.expectTexts('Filled', 'Cruz D.');
});

test('a past job is posted again in two taps plus the dates', async ({
  server,
  shop,
  owner,
  openApp,
}) => {
  const job = await insertJob(server, shop, { status: 'completed', poNumber: '4401' });
  const app = await openApp(owner, appPaths.job(job.id));

  await app.pressButtons('Post again');
  await app.fillFields({ 'Start date': '2027-02-01', 'End date': '2027-02-05' });
  await app.pressButtons('Post Job');

  await app.expectTexts('Awaiting trainee', 'Feb 1 – Feb 5, 2027', '4401');
});

test('an unfinished job stays in Drafts on the device', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await app.pressButtons('Post Job');
  await app.fillFields({ Title: 'Half typed' });

  await app.page.goto(appPaths.jobs);
  await app.selectChoice('Drafts');
  await app.pressButtons(/Half typed/);

  await expect(app.getField('Title')).toHaveValue('Half typed');
});

test('a saved draft is edited and posted with a pin from pasted coordinates', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, '/jobs/new');
  await app.fillFields({ ...JOB_FORM_VALUES, Address: 'Lot 7, new subdivision' });
  await app.pressButtons('Save draft', 'Edit', 'Post Job');
  await app.expectTexts('Place the pin on the job site.');

  await app.submitDialog(
    'Coordinates',
    { 'Latitude, longitude': '38.5816° N, 121.4944° W' },
    'Place pin',
  );
  await app.pressButtons('Post Job');

  await app.expectTexts('Awaiting trainee', 'Lot 7, new subdivision');
});

test("fixing the start date clears the end date's error", async ({ owner, openApp }) => {
  const app = await openApp(owner, '/jobs/new');
  await app.fillFields({ 'Start date': '2027-02-09', 'End date': '2027-02-05' });
  await app.pressButtons('Save draft');
  await expect(app.getField('End date')).toHaveAttribute('aria-invalid', 'true');

  await app.fillFields({ 'Start date': '2027-02-01' });

  await expect(app.getField('End date')).toHaveAttribute('aria-invalid', 'false');
});

test('a late cancellation warns the owner', async ({ owner, job, openApp }) => {
  const app = await openApp(owner, appPaths.job(job.id));

  await app.pressButtons('Cancel job');
  await app.expectTexts(/will be flagged to an admin/);
  await app.pressButtons('Cancel job');

  await app.expectTexts('Canceled');
});
