import { expect } from '@playwright/test';
import { addCalendarDays, appPaths } from '@wirehand/core';
import { FIRST_CUTOFF } from '../support/fixtures/invoices.ts';
import { createPunches, createStandardDay, sendPunches } from '../support/fixtures/punches.ts';
import { insertTimecard } from '../support/fixtures/timecards.ts';
import { test } from './browser-test.ts';

test('a missing clock-out is fixed by an admin and invoiced', async ({
  server,
  owner,
  admin,
  trainee,
  assignment,
  openApp,
}) => {
  await sendPunches(trainee, assignment, [['in', '2027-01-06 07:00']]);
  await server.advanceHours(12);
  const adminApp = await openApp(admin);

  await adminApp.pressButtons(/A clock-out is missing/);
  await adminApp.submitDialog('Resolve', {
    'Clock-out': '15:00',
    'Note for the shop': 'Confirmed with the foreman.',
  });
  await server.advanceTo(FIRST_CUTOFF);

  const ownerApp = await openApp(owner, appPaths.invoices);
  await ownerApp.pressButtons(/WH-00001.*\$264\.00/, /Wed, Jan 6/);
  await ownerApp.expectTexts('Invoiced', 'Times corrected', '3:00 PM');
});

test('a dispute is resolved and the shop sees before and after', async ({
  owner,
  admin,
  trainee,
  assignment,
  openApp,
}) => {
  await sendPunches(trainee, assignment, createStandardDay('2027-01-06'));
  const ownerApp = await openApp(owner, appPaths.timecards);
  await ownerApp.pressButtons(/Marco D\./);
  await ownerApp.submitDialog('Dispute', { Reason: 'He left at 1:30 PM.' });

  const adminApp = await openApp(admin);
  await adminApp.pressButtons(/He left at 1:30 PM/);
  await adminApp.submitDialog('Resolve', {
    'Clock-out': '13:30',
    'Note for the shop': 'Marco agrees.',
  });

  await ownerApp.expectTexts('Resolved', /3:32 PM\s8 h, \$240\.00/, /1:30 PM\s6 h, \$180\.00/);
});

test('a week of clean cards is approved in three taps from Home', async ({
  server,
  owner,
  assignment,
  openApp,
}) => {
  for (let dayIndex = 0; dayIndex < 5; dayIndex++)
    await insertTimecard(server, assignment, { workDate: addCalendarDays('2026-12-28', dayIndex) });
  const app = await openApp(owner);

  await app.pressButtons('Timecards to approve: 5', 'Approve all unflagged (5)');
  await app.expectTexts('Approve 5 timecards?', '$1,000.00');
  await app.pressButtons('Approve');

  await app.expectTexts('Nothing to approve');
});

test('a late evening shows in site time on a New York device', async ({
  owner,
  trainee,
  assignment,
  openApp,
}) => {
  await sendPunches(trainee, assignment, [
    ['in', '2027-01-05 15:00'],
    ['out', '2027-01-05 22:50'],
  ]);

  const app = await openApp(owner, appPaths.timecards);

  await app.expectTexts('Tue, Jan 5 · Panel upgrade', '10:50 PM', '7.75 h', '$232.50');
});

test('an admin enters a day of punches by hand', async ({ admin, assignment, openApp }) => {
  const app = await openApp(admin, appPaths.job(assignment.jobId));
  await app.pressButtons('More for Marco D.', 'Enter punches', 'Add a break');

  await app.fillFields({ 'Clock-in': '07:00', 'Clock-out': '15:30', Reason: 'No phone today' });
  await app.pressButtons('Save punches', 'Timecards');

  await app.expectTexts('One job', '8 h', '$240.00');
});

test('the map labels an outside punch and keeps its pins when location is denied', async ({
  owner,
  trainee,
  assignment,
  openApp,
}) => {
  const [punch] = createPunches(assignment, [['in', '2027-01-06 07:00']]);
  await trainee.api.call('sendPunches', { punches: [{ ...punch, lat: 37.77459 }] });
  const app = await openApp(owner, appPaths.activityMap, { permissions: [] });

  await app.pressButtons('Show my position');

  await app.expectTexts(/^Your location isn't available/, 'Outside, 156 m from the pin', 'Outside');
  await expect(app.page.locator('.wirehand-pin')).toHaveCount(2);
});
