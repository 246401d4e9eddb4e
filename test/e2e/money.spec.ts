import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { appPaths, formatMoney } from '@wirehand/core';
import { issueInvoice } from '../support/fixtures/invoices.ts';
import { insertTimecard } from '../support/fixtures/timecards.ts';
import { test } from './browser-test.ts';

test('a second failure blocks posting until a new card pays the invoice', async ({
  server,
  shop,
  owner,
  assignment,
  openApp,
}) => {
  const invoice = await issueInvoice(server, shop, assignment, 'pm_card_chargeCustomerFail');
  await owner.api.call('payInvoice', { invoiceId: invoice.id });
  await server.advanceHours(24);
  const app = await openApp(owner, '/jobs/new');
  await expect(app.getButton('Post Job')).toBeDisabled();

  await app.pressButtons('Invoices', /WH-00001/, 'Replace card');
  await app.expectTexts('Visa ending in 0341');
  await app.pressButtons('Replace card', /Mastercard 4444/);
  await app.expectTexts('Mastercard ending in 4444');
  await app.pressButtons('Back', 'Pay $220.00');
  await app.expectTexts('Paid');

  await app.page.goto('/jobs/new');
  await expect(app.getButton('Post Job')).toBeEnabled();
});

test("a payment completes after the bank's authentication step", async ({
  server,
  owner,
  invoice,
  openApp,
}) => {
  const app = await openApp(owner, appPaths.invoice(invoice.id));
  server.processor.nextFault = 'authenticate';

  await app.pressButtons('Pay $220.00', 'Confirm the payment');

  await app.expectTexts('Paid');
});

test('the owner of a suspended shop can still pay', async ({
  shop,
  owner,
  admin,
  invoice,
  openApp,
}) => {
  await admin.api.call('suspendContractor', { contractorId: shop.id, note: 'Unpaid invoice.' });
  const app = await openApp(owner);

  await app.pressButtons('Pay invoices', /WH-00001/, `Pay ${formatMoney(invoice.totalCents)}`);

  await app.expectTexts('Paid');
});

test('an admin writes off an invoice', async ({ admin, invoice, openApp }) => {
  const app = await openApp(admin, appPaths.payrollWeek(invoice.weekStart));
  await app.selectChoice('Invoices (1)');
  await app.pressButtons(/WH-00001/, 'Settle by hand');

  await app.selectChoice('Write off');
  await app.fillFields({ Reason: 'Goodwill' });
  await app.pressButtons('Settle');

  await app.expectTexts('Written off');
});

test('a batch is built, exported and marked as paid', async ({
  server,
  admin,
  assignment,
  openApp,
}) => {
  await insertTimecard(server, assignment, {
    workDate: '2026-12-29',
    status: 'approved',
    minutes: 600,
  });
  const app = await openApp(admin);

  await app.pressButtons(/^Payroll for Dec 28/);
  await app.expectTexts('1 payout and 1 new invoice for $275.00.');
  await app.pressButtons('Build batch');
  await app.expectTexts('Payout of $220.00');
  await app.pressButtons('Add premium');
  await app.expectTexts('Payout of $240.00');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButtons('Export CSV'),
  ]);
  await app.submitDialog('Mark all paid', { Reference: 'ACH 1001' }, 'Mark paid');

  expect(readFileSync(await download.path(), 'utf8')).toContain(
    '8.00,2.00,0.00,20.00,20.00,240.00',
  );
  await app.expectTexts('Paid', 'Jan 6, 2027 · ACH 1001');
});
