import { Signature } from '@wirehand/server/modules/contractors/signature.entity';
import { insertShop } from '@wirehand/test/fixtures/accounts';
import { expect } from 'vitest';
import { it, readPdfText } from '../server-test.ts';

it('refuses to submit an unfinished application', async ({ server }) => {
  const { owner } = await insertShop(server, { status: 'onboarding' });

  await expect(owner.api.call('submitShop', {})).rejects.toThrow('Finish the license step');
});

it('refuses a license expiry in the past', async ({ server }) => {
  const shop = await insertShop(server, { status: 'onboarding' });
  const profile = await shop.owner.api.call('getShop', {});

  await expect(
    shop.owner.api.call('saveShopProfile', { ...profile, licenseExpiry: '2027-01-05' }),
  ).rejects.toHaveProperty('fieldErrors.licenseExpiry');
});

it("keeps the signer's accents in the agreement PDF", async ({ server }) => {
  const { id: contractorId, owner } = await insertShop(server, {
    status: 'onboarding',
    agreementSignedAt: null,
  });
  await owner.api.call('signAgreement', { version: '1', signerName: "Łucja Nguyễn-O'Brien" });
  const { id: signatureId } = await server.manager.findOneBy(Signature, { contractorId });

  expect(await readPdfText(await owner.api.call('downloadAgreement', { signatureId }))).toContain(
    "Łucja Nguyễn-O'Brien",
  );
});

it('requires a new signature and review after the legal name changes', async ({ owner }) => {
  await owner.api.call('saveShopProfile', {
    ...(await owner.api.call('getShop', {})),
    legalName: 'Renamed Electric',
  });

  expect((await owner.api.call('getSession', {})).contractor).toMatchObject({
    status: 'changes_requested',
    hasSignedAgreement: false,
  });
});

it('keeps the approval when only the phone changes', async ({ owner }) => {
  await owner.api.call('saveShopProfile', {
    ...(await owner.api.call('getShop', {})),
    phone: '(510) 555-0177',
  });

  expect(await owner.api.call('getShop', {})).toMatchObject({
    status: 'approved',
    phone: '+15105550177',
  });
});

it('approves only one holder of a license number', async ({ server, shop, admin }) => {
  const { id: contractorId } = await insertShop(server, {
    status: 'pending_review',
    licenseNo: shop.licenseNo,
  });

  await expect(admin.api.call('approveContractor', { contractorId })).rejects.toThrow(
    'already approved with this license number',
  );
});

it('treats wildcard characters in a queue search as text', async ({ server, admin }) => {
  await insertShop(server, { legalName: '100% Electric' });
  await insertShop(server, { legalName: '1000 Volts' });

  expect((await admin.api.call('listContractors', { search: '100%' })).items).toMatchObject([
    { legalName: '100% Electric' },
  ]);
});
