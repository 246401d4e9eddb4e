import { randomInt } from 'node:crypto';
import { type DocumentInput, SITE_TIME_ZONE, toSiteDate } from '@wirehand/core';
import type { ApiClient } from '../api-client.ts';
import type { DevEnvironment } from '../dev-environment.ts';
import type { ProcessorStandIn } from '../stand-ins/processor/processor-stand-in.ts';
import type { TestCardName } from '../stand-ins/processor/stripe-account.ts';
import { type SampleShop, TEST_PASSWORD } from './sample-data.ts';
import { createSamplePdf } from './sample-files.ts';

export async function signUp(
  environment: Pick<DevEnvironment, 'createClient' | 'inbox'>,
  email: string,
  name: string,
): Promise<ApiClient> {
  const publicApi = environment.createClient();
  await publicApi.call('requestSignInCode', { email });
  const { token } = await publicApi.call('signInWithCode', {
    email,
    code: await environment.inbox.readSignInCode(email),
    newPassword: TEST_PASSWORD,
  });
  const api = environment.createClient(token);
  await api.call('updateUserName', { name });
  return api;
}

export async function saveTestCard(
  processor: ProcessorStandIn,
  ownerApi: ApiClient,
  cardName: TestCardName,
): Promise<void> {
  const { setupId, clientSecret } = await ownerApi.call('startCardSetup', {});
  processor.account.saveCard(clientSecret, cardName);
  await ownerApi.call('completeCardSetup', { setupId });
}

/** Signs up an owner and completes onboarding, leaving the shop in review. */
export async function submitShop(
  environment: DevEnvironment,
  shop: SampleShop,
  licenseExpiry: string,
): Promise<{ api: ApiClient; contractorId: string }> {
  const api = await signUp(environment, shop.email, shop.ownerName);
  await api.call('saveShopProfile', {
    legalName: shop.legalName,
    address: shop.address,
    licenseExpiry,
    licenseNo: String(randomInt(900_000, 1_100_000)),
    phone: `415-555-01${randomInt(10, 99)}`,
    timeZone: SITE_TIME_ZONE,
  });
  await api.call('uploadLicense', {}, await createSamplePdf('C-10 license', shop.legalName));
  const { version } = await api.call('getAgreement', {});
  await api.call('signAgreement', { version, signerName: shop.ownerName });
  await saveTestCard(environment.processor, api, shop.cardName);
  await api.call('submitShop', {});
  return { api, contractorId: (await api.call('getShop', {})).id };
}

export interface SeededTrainee {
  traineeId: string;
  api: ApiClient;
}

export async function createVettedTrainee(
  environment: DevEnvironment,
  adminApi: ApiClient,
  name: string,
  certificateExpiry: string,
): Promise<SeededTrainee> {
  const [firstName = '', lastInitial = ''] = name.split(' ');
  const { id: traineeId } = await adminApi.call('createTrainee', {
    firstName,
    lastInitial,
    eligibility: 'eligible',
    hourlyPayRateCents: 2100 + 50 * firstName.length,
    safetyCourseDoneOn: toSiteDate(environment.clock.now()),
  });
  const documents: DocumentInput[] = [
    { kind: 'id', title: "Driver's license", expiresOn: null },
    { kind: 'safety_course', title: 'OSHA 10', expiresOn: null },
    { kind: 'certificate', title: 'Electrician trainee card', expiresOn: certificateExpiry },
  ];
  for (const document of documents) {
    const { id: documentId } = await adminApi.call(
      'uploadTraineeDocument',
      { ...document, traineeId },
      await createSamplePdf(document.title, name),
    );
    await adminApi.call('verifyTraineeDocument', { documentId });
  }
  const { token } = await adminApi.call('issueTraineeToken', { traineeId });
  environment.state.tokensByTraineeId[traineeId] = token;
  return { traineeId, api: environment.createClient(token) };
}
