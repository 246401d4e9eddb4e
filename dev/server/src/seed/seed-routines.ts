// What owners and admins do day to day, as API calls.
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../api-client.ts';

export async function approvePendingCards(ownerApi: ApiClient): Promise<void> {
  const { items } = await ownerApi.call('listTimecards', { filter: 'pending' });
  for (const { id: timecardId, version } of items)
    await ownerApi.call('approveTimecard', { timecardId, version });
}

export async function disputeOldestCard(ownerApi: ApiClient): Promise<void> {
  const card = (await ownerApi.call('listTimecards', { filter: 'pending' })).items.at(-1);
  if (card)
    await ownerApi.call('disputeTimecard', {
      timecardId: card.id,
      reason: 'Our foreman sent the crew home at 2:00 PM.',
    });
}

export async function payOpenInvoices(ownerApi: ApiClient): Promise<void> {
  const { items } = await ownerApi.call('listInvoices', { filter: 'unpaid' });
  for (const { id: invoiceId } of items) await ownerApi.call('payInvoice', { invoiceId });
}

export async function runPayroll(adminApi: ApiClient, weekStart: string): Promise<void> {
  await adminApi.call('buildPayrollBatch', { weekStart });
  const { trainees } = await adminApi.call('getPayrollWeek', { weekStart });
  const payoutIds = trainees.flatMap(({ payouts }) =>
    payouts.filter(({ paidAt }) => !paidAt).map(({ id }) => id),
  );
  if (payoutIds.length > 0)
    await adminApi.call('markPayoutsPaid', {
      payoutIds,
      reference: `ACH ${weekStart.replaceAll('-', '')}`,
    });
}

export async function writeSupportConversation(
  ownerApi: ApiClient,
  adminApi: ApiClient,
  contractorId: string,
): Promise<void> {
  const { id: threadId } = await ownerApi.call('openThread', { contractorId });
  const messages: [ApiClient, string][] = [
    [ownerApi, 'Can we keep Marco for the next job? He knows the building.'],
    [
      adminApi,
      'Open his row on the job and choose "Ask for again". He then comes first when we match.',
    ],
    [ownerApi, 'Done, thanks. Do trainees bring their own hand tools?'],
  ];
  for (const [api, text] of messages)
    await api.call('sendMessage', { threadId, messageId: randomUUID(), text });
}
