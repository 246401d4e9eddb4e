import { saveTestCard } from '@wirehand/dev-server/seed/seed-accounts';
import { payOpenInvoices } from '@wirehand/dev-server/seed/seed-routines';
import { insertShop } from '@wirehand/test/fixtures/accounts';
import { FIRST_CUTOFF, issueInvoice } from '@wirehand/test/fixtures/invoices';
import { createJobInput } from '@wirehand/test/fixtures/jobs';
import { insertTimecard } from '@wirehand/test/fixtures/timecards';
import { expect } from 'vitest';
import { countFulfilled, it, listNotificationTitles } from '../server-test.ts';

function listChargedAmounts(server) {
  return server.processor.account.state.charges
    .filter(({ status }) => status === 'succeeded')
    .map(({ amount }) => amount);
}

function payWithFault(server, owner, invoice, fault) {
  server.processor.nextFault = fault;
  return owner.api.call('payInvoice', { invoiceId: invoice.id });
}

function readInvoice(user, invoice) {
  return user.api.call('getInvoice', { invoiceId: invoice.id });
}

it('charges 8 hours at 29.25 as 25740 cents', async ({ server, shop, owner, assignment }) => {
  await saveTestCard(server.processor, shop.owner.api, 'pm_card_visa');
  await insertTimecard(server, assignment, { status: 'approved', rateCents: 2925 });
  await server.advanceTo(FIRST_CUTOFF);

  await payOpenInvoices(owner.api);

  expect(listChargedAmounts(server)).toEqual([25_740]);
});

it("refuses a card setup that is unconfirmed or another shop's", async ({ server, owner }) => {
  const otherShop = await insertShop(server);
  const unconfirmedSetup = await owner.api.call('startCardSetup', {});
  const foreignSetup = await otherShop.owner.api.call('startCardSetup', {});
  server.processor.account.saveCard(foreignSetup.clientSecret, 'pm_card_visa');

  expect(
    await countFulfilled(
      [unconfirmedSetup, foreignSetup].map((setup) => owner.api.call('completeCardSetup', setup)),
    ),
  ).toBe(0);
});

it.for([
  [23, 'failed'],
  [24, 'paid'],
])(
  '%i hours after a decline, the invoice is %s',
  async ([hourCount, status], { server, owner, invoice }) => {
    await payWithFault(server, owner, invoice, 'decline');

    await server.advanceHours(hourCount);

    expect(await readInvoice(owner, invoice)).toMatchObject({ status });
  },
);

it('retries only once', async ({ server, shop, owner, assignment }) => {
  const invoice = await issueInvoice(server, shop, assignment, 'pm_card_chargeCustomerFail');
  await payWithFault(server, owner, invoice, null);

  for (const hourCount of [24, 24, 24]) await server.advanceHours(hourCount);

  expect(server.processor.account.state.charges).toHaveLength(2);
});

it('blocks posting after two failures, until the invoice is settled by hand', async ({
  server,
  owner,
  admin,
  invoice,
}) => {
  const jobInput = createJobInput({ startDate: '2027-01-14' });
  await payWithFault(server, owner, invoice, 'decline');
  await payWithFault(server, owner, invoice, 'decline');
  await expect(owner.api.call('saveJob', jobInput)).rejects.toMatchObject({ status: 403 });

  await admin.api.call('settleInvoice', {
    invoiceId: invoice.id,
    settlement: 'other',
    reason: 'Check 1042',
  });

  await expect(owner.api.call('saveJob', jobInput)).resolves.toBeUndefined();
});

it('hides the decline text from staff', async ({ server, owner, staff, invoice }) => {
  await payWithFault(server, owner, invoice, 'decline');

  expect(JSON.stringify(await readInvoice(staff, invoice))).not.toContain('funds');
});

it('charges once when Pay races the retry and a reply is lost', async ({
  server,
  owner,
  invoice,
}) => {
  await payWithFault(server, owner, invoice, 'decline');

  await Promise.all([
    server.advanceHours(24),
    payWithFault(server, owner, invoice, 'drop_reply'),
    owner.api.call('payInvoice', { invoiceId: invoice.id }),
  ]);

  expect(listChargedAmounts(server)).toEqual([22_000]);
  expect(await readInvoice(owner, invoice)).toMatchObject({ status: 'paid' });
});

it('does not count an earlier decline against an attempt that got a server error', async ({
  server,
  owner,
  invoice,
}) => {
  await payWithFault(server, owner, invoice, 'decline');

  expect(await payWithFault(server, owner, invoice, 'server_error')).toMatchObject({
    status: 'paying',
  });
});

it.for(['server_error', 'authenticate'])(
  'cancels an attempt left unconfirmed by %s after an hour, without a failure',
  async (fault, { server, owner, invoice }) => {
    await payWithFault(server, owner, invoice, fault);

    await server.advanceHours(1);

    expect(await readInvoice(owner, invoice)).toMatchObject({ status: 'open', retryAt: null });
  },
);

it('resumes the same attempt once the processor is reachable', async ({
  server,
  owner,
  invoice,
}) => {
  server.processor.isOffline = true;
  await payWithFault(server, owner, invoice, null);
  server.processor.isOffline = false;

  expect(await payWithFault(server, owner, invoice, null)).toMatchObject({ status: 'paid' });
});

it('settles an authenticated payment by sweep when the webhook is lost', async ({
  server,
  owner,
  invoice,
}) => {
  const { authentication } = await payWithFault(server, owner, invoice, 'authenticate');
  server.processor.account.completeAuthentication(authentication.clientSecret, true);

  await server.runSweeps();

  expect(await readInvoice(owner, invoice)).toMatchObject({ status: 'paid' });
});

it('sends one receipt for two success webhooks followed by an older failure', async ({
  server,
  owner,
  invoice,
}) => {
  await payWithFault(server, owner, invoice, 'decline');
  const failedIntent = structuredClone(server.processor.account.state.paymentIntents[0]);
  const { authentication } = await payWithFault(server, owner, invoice, 'authenticate');
  const paidIntent = server.processor.account.completeAuthentication(
    authentication.clientSecret,
    true,
  );

  for (const [type, intent] of [
    ['succeeded', paidIntent],
    ['succeeded', paidIntent],
    ['payment_failed', failedIntent],
  ]) {
    await server.processor.sendWebhook(
      `${server.url}/api/webhooks/stripe`,
      `payment_intent.${type}`,
      intent,
    );
  }

  expect(await readInvoice(owner, invoice)).toMatchObject({
    status: 'paid',
    isBlockingPosts: false,
  });
  expect(
    (await listNotificationTitles(owner, 'invoices')).filter((title) =>
      title.startsWith('Receipt'),
    ),
  ).toHaveLength(1);
});

it('rejects an unsigned webhook', async ({ server }) => {
  await expect(server.createClient().call('receivePaymentWebhook', {})).rejects.toMatchObject({
    status: 400,
  });
});
