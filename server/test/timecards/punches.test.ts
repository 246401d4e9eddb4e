import { randomUUID } from 'node:crypto';
import { toInstant } from '@wirehand/core';
import { Job } from '@wirehand/server/modules/jobs/job.entity';
import { insertAssignment } from '@wirehand/test/fixtures/jobs';
import { createPunches, createStandardDay, sendPunches } from '@wirehand/test/fixtures/punches';
import { insertTrainee } from '@wirehand/test/fixtures/trainees';
import { expect } from 'vitest';
import { it, listAllCards } from '../server-test.ts';

it('rejects each invalid punch alone and records the rest', async ({ trainee, assignment }) => {
  const [punch] = createPunches(assignment, [['in', '2027-01-06 07:00']]);
  const invalidPunches = [
    { ...punch, kind: 'lunch' },
    { ...punch, at: '2030-01-01T00:00:00Z' },
    { ...punch, assignmentId: randomUUID() },
    null,
  ];

  const { results } = await trainee.api.call('sendPunches', {
    punches: [...invalidPunches, punch, punch],
  });

  expect(results.map(({ result, reason }) => reason?.split(':')[0] ?? result)).toEqual([
    'kind',
    'at',
    'assignmentId',
    'punch',
    'recorded',
    'duplicate',
  ]);
});

it("rejects a punch for another trainee's assignment", async ({ server, assignment }) => {
  const { results } = await sendPunches(await insertTrainee(server), assignment, [
    ['in', '2027-01-06 07:00'],
  ]);

  expect(results).toMatchObject([{ result: 'rejected' }]);
});

it('rejects a revoked companion token', async ({ admin, trainee }) => {
  await admin.api.call('revokeTraineeToken', { traineeId: trainee.id });

  await expect(trainee.api.call('listOwnAssignments', {})).rejects.toMatchObject({ status: 401 });
});

it('makes no further card from a late repeat of an approved punch', async ({
  server,
  owner,
  trainee,
  assignment,
}) => {
  await sendPunches(trainee, assignment, createStandardDay('2027-01-06'));
  await server.advanceHours(72);

  await sendPunches(trainee, assignment, [['out', '2027-01-06 15:33']]);

  expect(await listAllCards(owner.api)).toHaveLength(1);
});

it("disputes hours that overlap the trainee's card on another job", async ({
  server,
  admin,
  trainee,
  card,
  openJob,
}) => {
  server.clock.setTime(toInstant('2027-01-12', '18:00'));
  await server.manager.update(Job, openJob.id, { startDate: card.workDate });

  await sendPunches(trainee, await insertAssignment(server, openJob, trainee), [
    ['in', '2027-01-05 14:00'],
    ['out', '2027-01-05 17:00'],
  ]);

  expect(await listAllCards(admin.api)).toMatchObject([
    { id: card.id },
    { status: 'disputed', minutesWorked: 120 },
  ]);
});

it('disputes a stint begun after the assignment ended', async ({
  server,
  owner,
  trainee,
  assignment,
}) => {
  await owner.api.call('endAssignment', { assignmentId: assignment.id, reason: 'Finished early' });
  await server.advanceHours(24);

  await sendPunches(trainee, assignment, createStandardDay('2027-01-07'));

  expect(await listAllCards(owner.api)).toMatchObject([{ status: 'disputed' }]);
});

it('removes a card whose only punch moves to the previous work date', async ({
  owner,
  trainee,
  assignment,
}) => {
  await sendPunches(trainee, assignment, [['out', '2027-01-05 00:30']]);

  await sendPunches(trainee, assignment, [['in', '2027-01-04 20:00']]);

  expect(await listAllCards(owner.api)).toMatchObject([
    { workDate: '2027-01-04', status: 'pending', minutesWorked: 270 },
  ]);
});

it("completes an unfinished day with an admin's clock-out", async ({
  admin,
  trainee,
  assignment,
}) => {
  await sendPunches(trainee, assignment, [['in', '2027-01-06 07:00']]);

  await admin.api.call('enterPunches', {
    assignmentId: assignment.id,
    workDate: '2027-01-06',
    clockOut: '15:00',
    reason: 'Phone battery died',
  });

  expect(await listAllCards(admin.api)).toMatchObject([{ status: 'pending', minutesWorked: 480 }]);
});
