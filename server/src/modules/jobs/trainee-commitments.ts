import {
  assessAvailability,
  type Availability,
  LIVE_ASSIGNMENT_STATUSES,
  type TraineeCommitments,
} from '@wirehand/core';
import {
  Any,
  type EntityManager,
  type FindOptionsWhere,
  In,
  IsNull,
  MoreThanOrEqual,
  Not,
} from 'typeorm';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import { TimeOff } from '../trainees/time-off.entity.ts';
import type { Trainee } from '../trainees/trainee.entity.ts';
import { Assignment } from './assignment.entity.ts';
import { SCHEDULE_COLUMNS } from './job-queries.ts';
import { Job, type PostedJob } from './job.entity.ts';
import { TraineePreference } from './trainee-preference.entity.ts';

type Booking = TraineeCommitments['bookings'][number] & { traineeId: string };
type AssessableTrainee = Pick<Trainee, 'id' | 'certificatesValidThrough'>;

/** The matching filter. */
export const OFFERABLE_TRAINEE: FindOptionsWhere<Trainee> = {
  eligibility: 'eligible',
  safetyCourseDoneAt: Not(IsNull()),
};

/** Loads the commitments of `traineeIds` and returns a function that judges one of them against `job`. */
export async function loadAvailabilityAssessor(
  manager: EntityManager,
  job: PostedJob,
  traineeIds: string[],
  today: string,
): Promise<(trainee: AssessableTrainee) => Availability> {
  const traineeId = Any(traineeIds);
  const preferences = await manager.findBy(TraineePreference, {
    traineeId,
    contractorId: job.contractorId,
  });
  const timeOff = await manager.findBy(TimeOff, { traineeId, endDate: MoreThanOrEqual(today) });
  const bookings = await manager
    .createQueryBuilder(Assignment, 'assignment')
    .innerJoin(Job, 'job', 'job.id = assignment.jobId')
    .select(selectColumns('job', ['id', 'title', ...SCHEDULE_COLUMNS]))
    .addSelect('assignment.traineeId', 'traineeId')
    .where({ traineeId, status: In(LIVE_ASSIGNMENT_STATUSES) })
    .getRawMany<Booking>();

  return ({ id, certificatesValidThrough }) => {
    const isOwn = (row: { traineeId: string }): boolean => row.traineeId === id;
    const commitments = {
      certificatesValidThrough,
      preference: preferences.find(isOwn)?.kind ?? null,
      timeOff: timeOff.filter(isOwn),
      bookings: bookings.filter(isOwn),
    };
    return assessAvailability(job, commitments, today);
  };
}
