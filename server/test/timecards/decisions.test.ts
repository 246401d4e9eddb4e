import { Timecard } from '@wirehand/server/modules/timecards/timecard.entity';
import { insertShop } from '@wirehand/test/fixtures/accounts';
import { createStandardDay, sendPunches } from '@wirehand/test/fixtures/punches';
import { insertTimecard } from '@wirehand/test/fixtures/timecards';
import { expect } from 'vitest';
import { countFulfilled, it, listAllCards } from '../server-test.ts';

const DISPUTE_REASON = 'Left at noon, not at three.';

it('lets exactly one of 50 simultaneous approvals and disputes succeed', async ({
  owner,
  staff,
  card,
}) => {
  const requests = Array.from({ length: 25 }).flatMap(() => [
    owner.api.call('approveTimecard', { timecardId: card.id, version: 1 }),
    staff.api.call('disputeTimecard', { timecardId: card.id, reason: DISPUTE_REASON }),
  ]);

  expect(await countFulfilled(requests)).toBe(1);
});

it('tells the second user who decided first', async ({ owner, staff, card }) => {
  await staff.api.call('approveTimecard', { timecardId: card.id, version: 1 });

  await expect(
    owner.api.call('disputeTimecard', { timecardId: card.id, reason: DISPUTE_REASON }),
  ).rejects.toThrow('Sam Ortiz already approved this timecard.');
});

it.for([
  [[['in', '2027-01-06 15:40']], 'back on the clock'],
  [
    [
      ['in', '2027-01-06 15:40'],
      ['out', '2027-01-06 16:00'],
    ],
    'hours just changed',
  ],
])(
  'refuses an approval after the further punches %j',
  async ([entries, expectedMessage], { owner, trainee, assignment }) => {
    await sendPunches(trainee, assignment, createStandardDay('2027-01-06'));
    const [{ id: timecardId, version }] = await listAllCards(owner.api);
    await sendPunches(trainee, assignment, entries);

    await expect(owner.api.call('approveTimecard', { timecardId, version })).rejects.toThrow(
      expectedMessage,
    );
  },
);

it('leaves flagged cards out of the bulk approval', async ({ server, owner, assignment, card }) => {
  await insertTimecard(server, assignment, { workDate: '2027-01-04', flags: ['outside_fence'] });

  expect(await owner.api.call('getTimecardTotals', {})).toMatchObject({
    counts: { pending: 2 },
    unflagged: [{ timecardId: card.id }],
    unflaggedAmountCents: 20_000,
  });
});

it("skips another shop's cards in a bulk approval", async ({ server, card }) => {
  const otherShop = await insertShop(server);

  expect(
    await otherShop.owner.api.call('approveTimecards', {
      timecards: [{ timecardId: card.id, version: 1 }],
    }),
  ).toEqual({ approvedCount: 0 });
});

it.for([
  ['upheld', 24_000, 482],
  ['waived', 0, 482],
  ['voided', 0, 0],
])(
  'resolving as %s bills %i cents and pays %i minutes',
  async ([resolution, amountCents, paidMinutes], { server, admin, owner, trainee, assignment }) => {
    await sendPunches(trainee, assignment, createStandardDay('2027-01-06'));
    const [{ id: timecardId, version }] = await listAllCards(owner.api);
    await owner.api.call('disputeTimecard', { timecardId, reason: DISPUTE_REASON });

    await admin.api.call('resolveTimecard', {
      timecardId,
      version,
      resolution,
      note: 'Checked with the site',
    });

    expect(await server.manager.findOneBy(Timecard, { id: timecardId })).toMatchObject({
      status: 'resolved',
      amountCents,
      paidMinutes,
    });
  },
);

it('lets an admin reopen an approved card', async ({ owner, admin, card }) => {
  await owner.api.call('approveTimecard', { timecardId: card.id, version: 1 });

  await admin.api.call('disputeTimecard', { timecardId: card.id, reason: DISPUTE_REASON });

  expect(await listAllCards(owner.api)).toMatchObject([{ status: 'disputed' }]);
});

it('pages through a week without gaps or repeats', async ({ server, owner, assignment }) => {
  for (const workDate of ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-10'])
    await insertTimecard(server, assignment, { workDate });

  const firstPage = await owner.api.call('listTimecards', { weekStart: '2027-01-04', limit: 2 });
  const secondPage = await owner.api.call('listTimecards', {
    weekStart: '2027-01-04',
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...secondPage.items].map(({ workDate }) => workDate)).toEqual([
    '2027-01-10',
    '2027-01-05',
    '2027-01-04',
  ]);
});
