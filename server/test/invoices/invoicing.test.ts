import { addCalendarDays, formatInvoiceNumber, toInstant } from '@wirehand/core';
import { Contractor } from '@wirehand/server/modules/accounts/contractor.entity';
import { findDiscrepancies } from '@wirehand/server/modules/payroll/reconciliation';
import { insertShop } from '@wirehand/test/fixtures/accounts';
import { FIRST_CUTOFF } from '@wirehand/test/fixtures/invoices';
import { insertAssignment, insertJob } from '@wirehand/test/fixtures/jobs';
import { insertTimecard } from '@wirehand/test/fixtures/timecards';
import { insertTrainee } from '@wirehand/test/fixtures/trainees';
import { parse } from 'csv-parse/sync';
import { subHours } from 'date-fns/subHours';
import { describe, expect } from 'vitest';
import { it, listAttentionTitles, listNotificationTitles, readPdfText } from '../server-test.ts';

async function listInvoices(user) {
  return (await user.api.call('listInvoices', {})).items.reverse();
}

it('creates one invoice when the Monday run and the admin batch race', async ({
  server,
  admin,
  assignment,
}) => {
  for (const workDate of ['2027-01-04', '2027-01-05'])
    await insertTimecard(server, assignment, { workDate, status: 'approved' });
  server.clock.setTime(FIRST_CUTOFF);

  await Promise.all([
    server.runSweeps(),
    admin.api.call('buildPayrollBatch', { weekStart: '2027-01-04' }),
  ]);

  expect(await listInvoices(admin)).toMatchObject([
    { number: 1, weekStart: '2027-01-04', totalCents: 44_000 },
  ]);
});

it('keeps subtotals equal to their lines while cards are approved during batches', async ({
  server,
  admin,
  owner,
  assignment,
}) => {
  const cards = await Promise.all(
    Array.from({ length: 30 }, (_value, index) =>
      insertTimecard(server, assignment, { workDate: addCalendarDays('2027-01-03', -index) }),
    ),
  );

  await Promise.all(
    cards.flatMap(({ id }) => [
      owner.api.call('approveTimecard', { timecardId: id, version: 1 }),
      admin.api.call('buildPayrollBatch', { weekStart: '2026-12-28' }),
    ]),
  );

  expect(await listInvoices(admin)).not.toHaveLength(0);
  expect(await findDiscrepancies(server.manager, server.adapters.cardProcessor)).toEqual([]);
});

it('bills cards once, with no gap in numbers, after a failed save', async ({
  server,
  admin,
  assignment,
}) => {
  await insertTimecard(server, assignment, { status: 'approved' });
  await server.manager.query(
    'ALTER TABLE invoice_lines ADD CONSTRAINT injected_failure CHECK (false)',
  );
  await expect(server.advanceTo(FIRST_CUTOFF)).rejects.toThrow('injected_failure');
  await server.manager.query('ALTER TABLE invoice_lines DROP CONSTRAINT injected_failure');

  await server.runSweeps();

  expect(await listInvoices(admin)).toMatchObject([{ number: 1, totalCents: 22_000 }]);
});

it("catches up missed Mondays, billing Friday's auto-approved card a week later", async ({
  server,
  admin,
  assignment,
}) => {
  server.clock.setTime(toInstant('2027-01-08', '15:30'));
  await insertTimecard(server, assignment, { workDate: '2027-01-07', status: 'approved' });
  await insertTimecard(server, assignment, { workDate: '2027-01-08' });

  await server.advanceTo(toInstant('2027-01-26', '09:00'));

  expect(await listInvoices(admin)).toMatchObject([
    { weekStart: '2027-01-04', totalCents: 22_000 },
    { weekStart: '2027-01-11', totalCents: 22_000 },
  ]);
});

it.for([
  ['America/Los_Angeles', '2027-03-08T08:00:00Z'],
  ['America/Los_Angeles', '2027-03-15T07:00:00Z'],
  ['America/New_York', '2027-03-08T05:00:00Z'],
])('cuts off a shop in %s at %s', async ([timeZone, cutoff], { server, admin, assignment }) => {
  await server.manager.update(Contractor, assignment.contractorId, { timeZone });
  await insertTimecard(server, assignment, { status: 'approved', decidedAt: subHours(cutoff, 1) });
  const invoiceCounts = [];

  for (const instant of [Date.parse(cutoff) - 1, cutoff]) {
    await server.advanceTo(instant);
    invoiceCounts.push((await listInvoices(admin)).length);
  }

  expect(invoiceCounts).toEqual([0, 1]);
});

it('marks an invoice of 0.00 as paid without a charge', async ({ server, admin, assignment }) => {
  await insertTimecard(server, assignment, { status: 'resolved', amountCents: 0 });

  await server.advanceTo(FIRST_CUTOFF);

  expect(await listInvoices(admin)).toMatchObject([{ status: 'paid', settlement: 'no_charge' }]);
});

it('reminds the owner and alerts admins after seven days unpaid', async ({
  server,
  owner,
  admin,
  invoice,
}) => {
  await server.advanceHours(7 * 24);

  expect(await listNotificationTitles(owner, 'invoices')).toContain(
    `Invoice ${formatInvoiceNumber(invoice.number)} is overdue`,
  );
  expect(await listAttentionTitles(admin)).toContain('Overdue invoice: WH-00001');
});

describe('exports', () => {
  async function downloadInvoice(server, format) {
    const shop = await insertShop(server, { legalName: 'Peña "PJ" Electric, Inc.' });
    const job = await insertJob(server, shop, { title: '=1+1', poNumber: 'A-77' });
    await insertTimecard(server, await insertAssignment(server, job, await insertTrainee(server)), {
      status: 'approved',
      minutes: 465,
      rateCents: 2522,
    });
    await server.advanceTo(FIRST_CUTOFF);
    const [{ id: invoiceId }] = await listInvoices(shop.owner);
    return shop.owner.api.call('downloadInvoice', { invoiceId, format });
  }

  it('prints the PO number and the rounded totals in the PDF', async ({ server }) => {
    expect(await readPdfText(await downloadInvoice(server, 'pdf'))).toMatch(
      /PO A-77.*Subtotal \$195\.46.*\$19\.55.*Total \$215\.01/s,
    );
  });

  it('keeps names and formulas as text in the CSV', async ({ server }) => {
    const rows = parse((await downloadInvoice(server, 'csv')).content, {
      bom: true,
      columns: true,
    });

    expect(rows).toMatchObject([
      { Customer: 'Peña "PJ" Electric, Inc.', Job: "'=1+1", 'PO number': 'A-77', Amount: '195.46' },
      { Amount: '195.46' },
      { Amount: '19.55' },
      { Amount: '215.01' },
    ]);
  });
});
