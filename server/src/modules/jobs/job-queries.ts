import { type AttendanceFacts, jobSummarySchema, type Schedule } from '@wirehand/core';
import type { DataSource, SelectQueryBuilder } from 'typeorm';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Trainee, TRAINEE_NAME_SQL } from '../trainees/trainee.entity.ts';
import { Assignment } from './assignment.entity.ts';
import { Job, LIVE_JOB_STATUSES_SQL } from './job.entity.ts';

export const SCHEDULE_COLUMNS = [
  'startDate',
  'endDate',
  'dailyStart',
  'dailyEnd',
  'workDays',
] as const;

/** Starts a query that selects `JobSummary` rows, with the aliases `job` and `contractor`. */
export function selectJobSummaries(dataSource: DataSource): SelectQueryBuilder<Job> {
  return dataSource
    .createQueryBuilder(Job, 'job')
    .innerJoin(Contractor, 'contractor', 'contractor.id = job.contractorId')
    .select(selectColumns('job', jobSummarySchema.omit({ contractorName: true }).keyof().options))
    .addSelect('contractor.legalName', 'contractorName');
}

/** The condition for Matching: a live job of an approved shop, not yet over, with an empty seat. */
export const NEEDS_TRAINEES_SQL = `job.status IN ${LIVE_JOB_STATUSES_SQL}
  AND job.filled_seat_count < job.trainees_needed
  AND job.end_date >= :today
  AND contractor.status = 'approved'`;

export interface AttendanceRow extends AttendanceFacts, Schedule {
  id: string;
  traineeName: string;
}

/** Starts a query that selects `AttendanceRow`, with the aliases `assignment`, `job` and `trainee`. */
export function selectAttendance(dataSource: DataSource): SelectQueryBuilder<Assignment> {
  return dataSource
    .createQueryBuilder(Assignment, 'assignment')
    .innerJoin(Job, 'job', 'job.id = assignment.jobId')
    .innerJoin(Trainee, 'trainee', 'trainee.id = assignment.traineeId')
    .select(selectColumns('assignment', ['id', 'onClockSince', 'lastWorkDate']))
    .addSelect(selectColumns('job', SCHEDULE_COLUMNS))
    .addSelect(TRAINEE_NAME_SQL, 'traineeName');
}
