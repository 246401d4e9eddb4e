import { randomUUID } from 'node:crypto';
import { toInstant } from '@wirehand/core';
import { createJobInput } from '@wirehand/test/fixtures/jobs';
import { expect } from 'vitest';
import { it, listAttentionTitles } from '../server-test.ts';

it('creates one job from repeated concurrent posts', async ({ owner }) => {
  const input = createJobInput();

  await Promise.all([1, 2, 3].map(() => owner.api.call('saveJob', input)));

  expect((await owner.api.call('getJob', input)).history).toMatchObject([
    { summary: 'Posted the job' },
  ]);
});

it('saves an incomplete draft', async ({ owner }) => {
  await owner.api.call('saveJob', { jobId: randomUUID(), status: 'draft', title: 'Later' });

  expect((await owner.api.call('listJobs', { filter: 'draft' })).items).toMatchObject([
    { title: 'Later' },
  ]);
});

it("enforces the admin's minimum rate", async ({ owner, admin }) => {
  const { platform } = await admin.api.call('getSession', {});
  await admin.api.call('updatePlatformSettings', { ...platform, minimumRateCents: 3100 });

  await expect(owner.api.call('saveJob', createJobInput())).rejects.toMatchObject({
    fieldErrors: { rateCents: 'The minimum rate is $31.00 an hour.' },
  });
});

it('refuses to edit a filled job', async ({ owner, job }) => {
  await expect(owner.api.call('saveJob', createJobInput({ jobId: job.id }))).rejects.toMatchObject({
    status: 409,
  });
});

it.for([
  [{ rateCents: 3500 }, 'cancelled'],
  [{ notes: 'Gate code 12' }, 'offered'],
])(
  'after the edit %j an open offer is %s',
  async ([changes, status], { owner, admin, openJob, trainee }) => {
    await admin.api.call('offerJob', { jobId: openJob.id, traineeId: trainee.id });

    await owner.api.call('saveJob', createJobInput({ jobId: openJob.id, ...changes }));

    expect((await owner.api.call('getJob', { jobId: openJob.id })).assignments).toMatchObject([
      { status },
    ]);
  },
);

it.for([
  ['07:00', []],
  ['07:01', ['Late cancellation: Panel upgrade']],
])(
  'cancelling at %s on the day before a 07:00 start raises %j',
  async ([time, expectedTitles], { server, owner, admin, openJob }) => {
    server.clock.setTime(toInstant('2027-01-10', time));

    await owner.api.call('cancelJob', { jobId: openJob.id });

    expect(await listAttentionTitles(admin)).toEqual(expectedTitles);
  },
);

it('keeps a reported no-show in Attention until it is marked as seen', async ({
  owner,
  admin,
  assignment,
}) => {
  await owner.api.call('reportNoShow', { assignmentId: assignment.id, reason: 'Not here at 9.' });
  const [{ alertId }] = await admin.api.call('listAttention', {});

  await admin.api.call('markAlertSeen', { alertId });

  expect(await listAttentionTitles(admin)).toEqual([]);
});
