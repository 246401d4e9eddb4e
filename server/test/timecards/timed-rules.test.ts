import { appPaths, toInstant, toSiteTimestamp } from '@wirehand/core';
import { createStandardDay, sendPunches } from '@wirehand/test/fixtures/punches';
import { expect } from 'vitest';
import { it, listAllCards, listNotificationTitles } from '../server-test.ts';

it('sends one reminder 24 hours before auto-approval', async ({ server, owner, card }) => {
  await server.advanceHours(48);
  await server.advanceHours(1);

  expect((await owner.api.call('listNotifications', {})).items).toMatchObject([
    { category: 'auto_approval', link: appPaths.timecard(card.id) },
  ]);
});

it.for([
  [[48, 24], false],
  [[60, 20], true],
  [[80], true],
])(
  'after sweeps at intervals of %j hours, canDispute is %s',
  async ([intervals, canDispute], { server, owner, card }) => {
    for (const hourCount of intervals) await server.advanceHours(hourCount);

    expect(await owner.api.call('getTimecard', { timecardId: card.id })).toMatchObject({
      status: 'approved',
      canDispute,
      history: [{ at: toSiteTimestamp(card.autoApproveAt) }],
    });
  },
);

it.for([
  ['22:59', []],
  ['23:00', [{ status: 'disputed' }]],
])(
  'at %s a lone 07:00 clock-in yields the cards %j',
  async ([time, expectedCards], { server, owner, trainee, assignment }) => {
    await sendPunches(trainee, assignment, [['in', '2027-01-06 07:00']]);

    await server.advanceTo(toInstant('2027-01-06', time));

    expect(await listAllCards(owner.api)).toMatchObject(expectedCards);
  },
);

it.for([
  ['07:14', 'expected', 0],
  ['07:15', 'not_clocked_in', 0],
  ['08:00', 'not_clocked_in', 1],
])(
  'at %s an absent trainee is %s, with %i notices',
  async ([time, attendance, noticeCount], { server, owner, admin, trainee, openJob }) => {
    const { assignmentId } = await admin.api.call('offerJob', {
      jobId: openJob.id,
      traineeId: trainee.id,
    });
    await trainee.api.call('answerOwnOffer', { assignmentId, answer: 'accepted' });

    await server.advanceTo(toInstant('2027-01-11', time));

    expect((await owner.api.call('getHome', {})).todaysAssignments).toMatchObject([{ attendance }]);
    expect(
      (await listNotificationTitles(owner, 'jobs')).filter((title) =>
        title.includes("hasn't clocked in"),
      ),
    ).toHaveLength(noticeCount);
  },
);

it('completes an ended job only once its cards are decided', async ({
  server,
  owner,
  trainee,
  assignment,
}) => {
  server.clock.setTime(toInstant('2027-01-15', '16:00'));
  await sendPunches(trainee, assignment, createStandardDay('2027-01-15'));
  const statuses = [];

  for (const hourCount of [24, 48]) {
    await server.advanceHours(hourCount);
    statuses.push((await owner.api.call('getJob', { jobId: assignment.jobId })).status);
  }

  expect(statuses).toEqual(['in_progress', 'completed']);
});

it('closes a job without work as unfilled', async ({ server, owner, openJob }) => {
  await server.advanceTo(toInstant('2027-01-16', '00:00'));

  expect(await owner.api.call('getJob', { jobId: openJob.id })).toMatchObject({
    status: 'cancelled',
    isUnfilled: true,
  });
});

it('reopens an unfilled job when late punches arrive', async ({
  server,
  owner,
  trainee,
  assignment,
}) => {
  await server.advanceTo(toInstant('2027-01-17', '09:00'));

  await sendPunches(trainee, assignment, createStandardDay('2027-01-15'));

  expect(await owner.api.call('getJob', { jobId: assignment.jobId })).toMatchObject({
    status: 'in_progress',
    assignments: [{ status: 'completed' }],
  });
});
