import { randomUUID } from 'node:crypto';
import { addCalendarDays, toInstant } from '@wirehand/core';
import { runPayroll } from '@wirehand/dev-server/seed/seed-routines';
import { insertTimecard } from '@wirehand/test/fixtures/timecards';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { it, listAttentionTitles } from '../server-test.ts';

const weekStart = '2026-12-28';

async function readTraineePay(admin) {
  return (await admin.api.call('getPayrollWeek', { weekStart })).trainees[0];
}

function insertApprovedDay(server, assignment, dayIndex) {
  return insertTimecard(server, assignment, {
    workDate: addCalendarDays(weekStart, dayIndex),
    status: 'approved',
  });
}

it('refuses to build the batch of an open week', async ({ admin }) => {
  await expect(
    admin.api.call('buildPayrollBatch', { weekStart: '2027-01-04' }),
  ).rejects.toMatchObject({ status: 409 });
});

it('reports billed, wages and margin', async ({ server, admin, assignment }) => {
  await insertApprovedDay(server, assignment, 0);

  expect(await admin.api.call('getPayrollWeek', { weekStart })).toMatchObject({
    billedCents: 22_000,
    wagesCents: 16_000,
    marginCents: 6000,
  });
});

it('tops up a paid week at the overtime rate', async ({ server, admin, assignment }) => {
  for (const dayIndex of [1, 2, 3, 4, 5]) await insertApprovedDay(server, assignment, dayIndex);
  await runPayroll(admin.api, weekStart);
  await insertApprovedDay(server, assignment, 0);

  await admin.api.call('buildPayrollBatch', { weekStart });

  expect((await readTraineePay(admin)).payouts).toMatchObject([
    { grossCents: 80_000 },
    { grossCents: 24_000, isTopUp: true },
  ]);
});

it('shows an overpayment without creating a negative payout', async ({
  server,
  admin,
  assignment,
}) => {
  await insertApprovedDay(server, assignment, 0);
  await runPayroll(admin.api, weekStart);

  await admin.api.call('addPayAdjustment', {
    weekStart,
    adjustmentId: randomUUID(),
    traineeId: assignment.traineeId,
    amountCents: -1000,
    reason: 'Wage was mistyped',
  });

  expect(await readTraineePay(admin)).toMatchObject({
    overpaidCents: 1000,
    payouts: [{ grossCents: 16_000 }],
  });
});

it('adds a meal premium of one hour once', async ({ server, admin, assignment }) => {
  await insertApprovedDay(server, assignment, 0);

  await Promise.all(
    [1, 2].map(() =>
      admin.api.call('addMealPremium', { traineeId: assignment.traineeId, workDate: weekStart }),
    ),
  );

  expect(await readTraineePay(admin)).toMatchObject({ grossCents: 18_000 });
});

it('refuses to mark a payout as paid after its amount changed', async ({
  server,
  admin,
  assignment,
}) => {
  await insertApprovedDay(server, assignment, 0);
  await admin.api.call('buildPayrollBatch', { weekStart });
  const { payouts } = await readTraineePay(admin);
  await admin.api.call('addMealPremium', { traineeId: assignment.traineeId, workDate: weekStart });

  await expect(
    admin.api.call('markPayoutsPaid', { payoutIds: [payouts[0].id], reference: 'ACH 1' }),
  ).rejects.toMatchObject({ status: 409 });
});

it('exports a negative adjustment as a number', async ({ server, admin, assignment }) => {
  await insertApprovedDay(server, assignment, 0);
  await admin.api.call('addPayAdjustment', {
    weekStart,
    adjustmentId: randomUUID(),
    traineeId: assignment.traineeId,
    amountCents: -1250,
    reason: 'Advance',
  });

  const { content } = await admin.api.call('downloadPayroll', { weekStart });

  expect(parse(content, { bom: true, columns: true })).toMatchObject([
    { Adjustments: '-12.50', 'Gross pay': '147.50' },
  ]);
});

it.for([
  ['2027-01-06', []],
  ['2027-01-07', ['Wages still due: Marco D., Thu, Dec 31']],
])(
  "on %s, Attention lists %j for last week's undecided card",
  async ([date, expectedTitles], { server, admin, assignment }) => {
    await insertTimecard(server, assignment, { workDate: '2026-12-31' });
    server.clock.setTime(toInstant(date, '17:00'));

    expect(await listAttentionTitles(admin)).toEqual(expectedTitles);
  },
);

it('lists every week that awaits a batch in Attention', async ({ server, admin, assignment }) => {
  for (const dayIndex of [-7, 0, 1]) await insertApprovedDay(server, assignment, dayIndex);

  expect(await listAttentionTitles(admin)).toEqual([
    'Payroll for Dec 28, 2026 – Jan 3, 2027',
    'Payroll for Dec 21 – Dec 27, 2026',
  ]);
});
