import { addCalendarDays, getWeekStart, TIMECARD_RESOLUTIONS, toSiteDate } from '@wirehand/core';
import { saveTestCard } from '@wirehand/dev-server/seed/seed-accounts';
import {
  approvePendingCards,
  payOpenInvoices,
  runPayroll,
} from '@wirehand/dev-server/seed/seed-routines';
import { createShiftPunches } from '@wirehand/dev-server/shift-punches';
import { FIXED_POSITION } from '@wirehand/dev-server/stand-ins/fixed-geocoder';
import { CHARGE_FAULTS } from '@wirehand/dev-server/stand-ins/processor/processor-stand-in';
import { Invoice } from '@wirehand/server/modules/invoices/invoice.entity';
import { Job } from '@wirehand/server/modules/jobs/job.entity';
import { findDiscrepancies } from '@wirehand/server/modules/payroll/reconciliation';
import { ignoreError } from '@wirehand/server/platform/ignore-error';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import fc from 'fast-check';
import { expect } from 'vitest';
import { it } from '../server-test.ts';

const ROUND_COUNT = 45;
const CONCURRENT_ACTION_COUNT = 3;

/** Each action takes the context and a random non-negative integer. */
const ACTIONS = [
  async function workShift({ server, trainee, assignment }, choice) {
    const clockOutAt = subHours(server.clock.now(), choice % 60);
    await trainee.api.call('sendPunches', {
      punches: createShiftPunches(
        assignment.id,
        FIXED_POSITION,
        subMinutes(clockOutAt, 60 + (choice % 600)),
        clockOutAt,
      ),
    });
  },
  function approveCards({ owner }) {
    return approvePendingCards(owner.api);
  },
  async function resolveDisputes({ admin }, choice) {
    const { items } = await admin.api.call('listTimecards', { filter: 'disputed' });
    for (const { id: timecardId, version } of items) {
      await admin.api.call('resolveTimecard', {
        timecardId,
        version,
        resolution: TIMECARD_RESOLUTIONS[choice % 4],
        note: 'Checked',
        clockIn: '06:00',
        clockOut: '14:00',
      });
    }
  },
  function buildAndPayBatch({ server, admin }, choice) {
    return runPayroll(
      admin.api,
      addCalendarDays(getWeekStart(toSiteDate(server.clock.now())), -7 * (1 + (choice % 2))),
    );
  },
  function payInvoices({ server, owner }, choice) {
    server.processor.nextFault = CHARGE_FAULTS[choice % 6] ?? null;
    return payOpenInvoices(owner.api);
  },
  function advanceClock({ server }, choice) {
    return server.advanceHours(choice % 100);
  },
];

function isRefusal(error) {
  return error.status >= 400 && error.status < 500;
}

it.for([1, 2, 3])(
  'finds no discrepancy after the random run with seed %i',
  async (seed, { server, admin, owner, trainee, assignment }) => {
    await server.manager.update(Job, assignment.jobId, { endDate: '2027-12-31' });
    await saveTestCard(server.processor, owner.api, 'pm_card_visa');
    const arbitraryRound = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat()), {
      minLength: CONCURRENT_ACTION_COUNT,
      maxLength: CONCURRENT_ACTION_COUNT,
    });

    for (const round of fc.sample(fc.noBias(arbitraryRound), { seed, numRuns: ROUND_COUNT })) {
      await Promise.all(
        round.map(([action, choice]) =>
          ignoreError(action({ server, admin, owner, trainee, assignment }, choice), isRefusal),
        ),
      );
    }

    expect(await server.manager.countBy(Invoice, { settlement: 'card' })).toBeGreaterThan(0);
    expect(await findDiscrepancies(server.manager, server.adapters.cardProcessor)).toEqual([]);
  },
);

it.for([
  ['UPDATE invoice_lines SET amount_cents = 1', 'its lines sum to 1'],
  ["UPDATE timecards SET status = 'approved'", 'is on 1 invoices'],
  ["UPDATE invoices SET settlement = 'other'", 'the successful charges are [22000]'],
  ['UPDATE payment_attempts SET payment_intent_id = NULL', 'the successful charges are []'],
  ['UPDATE payouts SET covered_minutes = covered_minutes || covered_minutes', 'in two payouts'],
])(
  'detects the planted fault %s',
  async ([statement, expectedText], { server, admin, owner, invoice }) => {
    await owner.api.call('payInvoice', { invoiceId: invoice.id });
    await runPayroll(admin.api, invoice.weekStart);

    await server.manager.query(statement);

    expect(
      (await findDiscrepancies(server.manager, server.adapters.cardProcessor)).join(),
    ).toContain(expectedText);
  },
);
