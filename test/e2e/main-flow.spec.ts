import { expect } from '@playwright/test';
import { appPaths, toInstant } from '@wirehand/core';
import { createPdfFile } from '../support/fixtures/files.ts';
import { createStandardDay, sendPunches } from '../support/fixtures/punches.ts';
import { test } from './browser-test.ts';
import { completeOnboarding, enterEmailedCode, fillJobForm } from './flows.ts';

test('a new shop goes from sign-up to a paid invoice', async ({ server, admin, openApp }) => {
  const ownerApp = await openApp(null);
  const adminApp = await openApp(admin);
  let traineeApi;

  await test.step('the owner signs up and completes onboarding', async () => {
    await ownerApp.pressButtons('Sign up');
    await ownerApp.fillFields({
      Email: 'linh@example.com',
      'Password (optional)': 'correct horse battery',
    });
    await ownerApp.pressButtons('Continue');
    await enterEmailedCode(ownerApp, server, 'linh@example.com');
    await completeOnboarding(ownerApp);
  });

  await test.step('the admin approves the shop and vets a trainee', async () => {
    await adminApp.openTab('Queue');
    await adminApp.pressButtons(/Nguyễn Electric/, 'Approve', 'Back');
    await adminApp.openTab('Home');
    await adminApp.pressButtons('Trainees', 'Add trainee');
    await adminApp.fillFields({ 'First name': 'Marco', 'Last initial': 'd', 'Hourly wage': '20' });
    await adminApp.selectChoice(/^Eligible/);
    await adminApp.pressButtons('Save trainee', 'Upload a document');
    await adminApp.selectChoice('Safety course');
    await adminApp.fillFields({ Name: 'OSHA 10' });
    await adminApp.chooseFile(await createPdfFile());
    await adminApp.pressButtons('Upload', 'Verify OSHA 10', 'Issue token');
    traineeApi = server.createClient(await adminApp.getText(/^wht_/).textContent());
  });

  await test.step('the owner posts a job and the admin fills it', async () => {
    await ownerApp.pressButtons('Post Job');
    await fillJobForm(ownerApp);
    await ownerApp.expectTexts('$264.00');
    await ownerApp.pressButtons('Post Job');
    await ownerApp.expectTexts('Awaiting trainee');
    await adminApp.page.goto(appPaths.matching);
    await adminApp.pressButtons(/Office rough-in/, 'Offer to Marco D.', 'Record as accepted');
    await ownerApp.expectTexts('Filled');
  });

  await test.step('punches become a timecard that the owner approves', async () => {
    server.clock.setTime(toInstant('2027-01-08', '16:00'));
    const { items } = await traineeApi.call('listOwnAssignments', {});
    await sendPunches({ api: traineeApi }, items[0], createStandardDay('2027-01-08'));
    await ownerApp.pressButtons('Back', 'Timecards to approve: 1', /Marco D\..*Pending/, 'Approve');
    await ownerApp.expectTexts('Approved the timecard');
  });

  await test.step('the admin builds the batch and the owner pays', async () => {
    server.clock.setTime(toInstant('2027-01-11', '09:00'));
    await adminApp.page.goto(appPaths.payrollWeek('2027-01-04'));
    await adminApp.pressButtons('Build batch');
    await ownerApp.pressButtons('Back');
    await ownerApp.openTab('Invoices');
    await ownerApp.pressButtons(/WH-00001/, 'Pay $264.00');
    await ownerApp.expectTexts('Paid');
  });

  expect((await server.inbox.waitForMail('linh@example.com', /^Receipt/)).text).toContain(
    '$264.00',
  );
});
