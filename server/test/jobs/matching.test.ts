import { Trainee } from '@wirehand/server/modules/trainees/trainee.entity';
import { createPdfFile } from '@wirehand/test/fixtures/files';
import { insertJob } from '@wirehand/test/fixtures/jobs';
import { insertTrainee } from '@wirehand/test/fixtures/trainees';
import { expect } from 'vitest';
import { countFulfilled, it, listAttentionTitles } from '../server-test.ts';

const RACE_COUNT_PER_KIND = 150;

async function uploadDocument(admin, trainee, details) {
  return admin.api.call(
    'uploadTraineeDocument',
    { traineeId: trainee.id, kind: 'certificate', title: 'ET card', ...details },
    await createPdfFile(),
  );
}

it('never double-books a trainee under racing offers', async ({ server, shop, admin }) => {
  for (let raceIndex = 0; raceIndex < RACE_COUNT_PER_KIND; raceIndex++) {
    const [trainee, ...jobs] = await Promise.all([
      insertTrainee(server),
      insertJob(server, shop),
      insertJob(server, shop),
    ]);

    expect(
      await countFulfilled(
        jobs.map((job) => admin.api.call('offerJob', { jobId: job.id, traineeId: trainee.id })),
      ),
    ).toBe(1);
  }
});

it('never overfills a job under racing offers', async ({ server, shop, admin }) => {
  for (let raceIndex = 0; raceIndex < RACE_COUNT_PER_KIND; raceIndex++) {
    const [job, ...trainees] = await Promise.all([
      insertJob(server, shop),
      insertTrainee(server),
      insertTrainee(server),
    ]);

    expect(
      await countFulfilled(
        trainees.map((trainee) =>
          admin.api.call('offerJob', { jobId: job.id, traineeId: trainee.id }),
        ),
      ),
    ).toBe(1);
  }
});

it.for([
  [
    'time off',
    ({ admin, trainee }) =>
      admin.api.call('addTimeOff', {
        traineeId: trainee.id,
        startDate: '2027-01-13',
        endDate: '2027-01-13',
      }),
    'Time off Jan 13',
  ],
  [
    'an expired certificate',
    ({ admin, trainee }) => uploadDocument(admin, trainee, { expiresOn: '2027-01-05' }),
    'Certificate expired',
  ],
  [
    'no safety course',
    ({ server, trainee }) =>
      server.manager.update(Trainee, trainee.id, { safetyCourseDoneAt: null }),
    'safety course',
  ],
])(
  'refuses an offer to a trainee with %s',
  async ([, arrange, expectedMessage], { server, admin, trainee, openJob }) => {
    await arrange({ server, admin, trainee });

    await expect(
      admin.api.call('offerJob', { jobId: openJob.id, traineeId: trainee.id }),
    ).rejects.toThrow(expectedMessage);
  },
);

it('warns about a certificate that expires during the job', async ({ admin, trainee, openJob }) => {
  await uploadDocument(admin, trainee, { expiresOn: '2027-01-12' });

  expect((await admin.api.call('listCandidates', { jobId: openJob.id })).items).toMatchObject([
    { blocker: null, warning: expect.stringContaining('Jan 12') },
  ]);
});

it('pages candidates with requested trainees first', async ({
  server,
  owner,
  admin,
  assignment,
  openJob,
}) => {
  await insertTrainee(server, { firstName: 'Aisha' });
  await owner.api.call('setTraineePreference', {
    traineeId: assignment.traineeId,
    preference: 'requested',
  });

  const firstPage = await admin.api.call('listCandidates', { jobId: openJob.id, limit: 1 });
  const secondPage = await admin.api.call('listCandidates', {
    jobId: openJob.id,
    limit: 1,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual([
    'Marco D.',
    'Aisha D.',
  ]);
});

it('refuses to offer a trainee whom the shop blocked', async ({
  owner,
  admin,
  assignment,
  openJob,
}) => {
  const { traineeId } = assignment;
  await owner.api.call('setTraineePreference', { traineeId, preference: 'blocked' });

  await expect(admin.api.call('offerJob', { jobId: openJob.id, traineeId })).rejects.toThrow(
    'not to send this trainee again',
  );
});

it('reopens a filled job when the trainee declines', async ({ owner, trainee, assignment }) => {
  await trainee.api.call('answerOwnOffer', { assignmentId: assignment.id, answer: 'declined' });

  expect(await owner.api.call('getJob', { jobId: assignment.jobId })).toMatchObject({
    status: 'open',
    filledSeatCount: 0,
  });
});

it('lists an offer in Attention after 24 hours without an answer', async ({
  server,
  admin,
  trainee,
  openJob,
}) => {
  await admin.api.call('offerJob', { jobId: openJob.id, traineeId: trainee.id });
  await server.advanceHours(24);

  expect(await listAttentionTitles(admin)).toEqual(['No answer from Marco D.']);
});

it("withholds a trainee's ID file from the shop", async ({ owner, admin, trainee, assignment }) => {
  const { id: documentId } = await uploadDocument(admin, trainee, { kind: 'id' });

  expect((await owner.api.call('getTraineeCredentials', assignment)).documents).toMatchObject([
    { kind: 'id', file: null },
  ]);
  await expect(owner.api.call('downloadTraineeDocument', { documentId })).rejects.toMatchObject({
    status: 404,
  });
});
