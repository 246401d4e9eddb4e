import { addCalendarDays, toInstant } from '@wirehand/core';
import { createPdfFile } from '@wirehand/test/fixtures/files';
import { expect } from 'vitest';
import { it, listAttentionTitles, listNotificationTitles } from '../server-test.ts';

async function renewLicense(shop, admin) {
  await shop.owner.api.call(
    'submitLicenseRenewal',
    { licenseExpiry: '2031-01-31' },
    await createPdfFile(),
  );
  await admin.api.call('approveLicenseRenewal', {
    contractorId: shop.id,
    licenseExpiry: '2031-01-31',
  });
}

it.for([
  ['2029-06-30', '23:59', 'approved'],
  ['2029-07-01', '00:00', 'suspended'],
])(
  'with an expiry of 2029-06-30, the shop on %s at %s is %s',
  async ([date, time, status], { server, owner }) => {
    await server.advanceTo(toInstant(date, time));

    expect(await owner.api.call('getShop', {})).toMatchObject({ status });
  },
);

it('reminds once each at 60, 30 and 7 days', async ({ server, shop, owner }) => {
  const reminderCounts = [];
  for (const remainingDays of [61, 60, 59, 30, 29, 7, 1]) {
    await server.advanceTo(toInstant(addCalendarDays(shop.licenseExpiry, -remainingDays), '09:00'));
    reminderCounts.push((await listNotificationTitles(owner, 'license')).length);
  }

  expect(reminderCounts).toEqual([0, 1, 1, 2, 2, 3, 3]);
});

it("does not lift an admin's suspension with a renewal", async ({ shop, owner, admin }) => {
  await admin.api.call('suspendContractor', { contractorId: shop.id, note: 'Safety complaint' });

  await renewLicense(shop, admin);

  expect(await owner.api.call('getShop', {})).toMatchObject({
    status: 'suspended',
    licenseExpiry: '2031-01-31',
  });
});

it("lists a suspended shop's live job and pending card in Attention", async ({ card, admin }) => {
  await admin.api.call('suspendContractor', {
    contractorId: card.contractorId,
    note: 'Safety complaint',
  });

  expect(await listAttentionTitles(admin)).toEqual([
    'Pending at a locked shop: Marco D., Tue, Jan 5',
    'Live job at a locked shop: Panel upgrade',
  ]);
});
