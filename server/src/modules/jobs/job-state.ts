// Status changes of jobs and assignments. The job's row lock guards its assignments too.
// Lock order across the server: trainee, then job, then timecards.
import {
  ASSIGNMENT_TRANSITIONS,
  type AssignmentStatus,
  JOB_TRANSITIONS,
  type JobStatus,
  LIVE_ASSIGNMENT_STATUSES,
  WORKING_ASSIGNMENT_STATUSES,
} from '@wirehand/core';
import { type EntityManager, type FindOptionsWhere, In } from 'typeorm';
import { assertTransition } from '../../platform/database/records.ts';
import { type Trainee, traineeRecords } from '../trainees/trainee.entity.ts';
import { Assignment, assignmentRecords } from './assignment.entity.ts';
import { Job, type PostedJob, postedJobRecords } from './job.entity.ts';

export async function setJobStatus(
  manager: EntityManager,
  job: Job,
  status: JobStatus,
  values: Partial<Job> = {},
): Promise<void> {
  if (status !== job.status) assertTransition(JOB_TRANSITIONS, job.status, status);
  await manager.update(Job, job.id, { ...values, status });
}

export async function setAssignmentStatus(
  manager: EntityManager,
  assignment: Assignment,
  status: AssignmentStatus,
  values: Partial<Assignment> = {},
): Promise<void> {
  assertTransition(ASSIGNMENT_TRANSITIONS, assignment.status, status);
  const isWorking = WORKING_ASSIGNMENT_STATUSES.includes(status);
  await manager.update(Assignment, assignment.id, {
    ...values,
    status,
    ...(!isWorking && { noShowCheckAt: null }),
  });
}

export interface AssignmentContext {
  assignment: Assignment;
  job: PostedJob;
  trainee: Trainee;
}

/** Locks an assignment's trainee and job, then reads the assignment under those locks. */
export async function lockAssignment(
  manager: EntityManager,
  where: FindOptionsWhere<Assignment>,
): Promise<AssignmentContext> {
  const { id, traineeId, jobId } = await assignmentRecords.find(manager, where);
  const trainee = await traineeRecords.lock(manager, { id: traineeId });
  const job = await postedJobRecords.lock(manager, { id: jobId });
  return { trainee, job, assignment: await assignmentRecords.find(manager, { id }) };
}

function getStatusForSeats(job: Job, filledSeatCount: number): JobStatus {
  if (job.status === 'in_progress') return 'in_progress';
  if (filledSeatCount === 0) return 'open';
  return filledSeatCount < job.traineesNeeded ? 'partially_filled' : 'filled';
}

/** Recounts the seats of a locked, live job and sets its status to match. */
export async function recountSeats(manager: EntityManager, job: Job): Promise<void> {
  const filledSeatCount = await manager.countBy(Assignment, {
    jobId: job.id,
    status: In([...WORKING_ASSIGNMENT_STATUSES, 'completed']),
  });
  await setJobStatus(manager, job, getStatusForSeats(job, filledSeatCount), { filledSeatCount });
}

export async function cancelLiveAssignments(
  manager: EntityManager,
  jobId: string,
  ending: Pick<Assignment, 'endedAt' | 'endReason'>,
): Promise<void> {
  const assignments = await manager.findBy(Assignment, {
    jobId,
    status: In(LIVE_ASSIGNMENT_STATUSES),
  });
  for (const assignment of assignments)
    await setAssignmentStatus(manager, assignment, 'cancelled', ending);
}
