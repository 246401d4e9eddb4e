import { Injectable } from '@nestjs/common';
import {
  type AssignmentView,
  getAttendance,
  getShopName,
  type JobDetail,
  type JobFilter,
  type JobStatus,
  type JobSummary,
  LIVE_JOB_STATUSES,
  type Page,
  type ParsedInput,
  toSiteTimestamp,
  WORKING_ASSIGNMENT_STATUSES,
} from '@wirehand/core';
import { DataSource, type FindOptionsWhere, In, Not } from 'typeorm';
import { getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { readPage } from '../../platform/database/pagination.ts';
import {
  selectColumns,
  toContainsPattern,
  toSelection,
} from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { contractorRecords } from '../accounts/contractor.entity.ts';
import { type AttendanceRow, selectAttendance, selectJobSummaries } from './job-queries.ts';
import { isCancellationLate } from './job-times.ts';
import { JOB_SEARCH_TEXT_SQL, jobRecords, type PostedJob } from './job.entity.ts';
import { TraineePreference } from './trainee-preference.entity.ts';

const STATUSES_BY_FILTER: Record<JobFilter, readonly JobStatus[]> = {
  live: LIVE_JOB_STATUSES,
  draft: ['draft'],
  closed: ['completed', 'cancelled'],
};

type AssignmentRow = AttendanceRow & Omit<AssignmentView, 'attendance'>;

/** Limits members to their shop's jobs, and admins to posted ones. */
export function getJobScope(caller: UserCaller): FindOptionsWhere<PostedJob> {
  return caller.role === 'admin' ? { status: Not('draft') } : getTenantScope(caller);
}

@Injectable()
export class JobReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  listJobs(
    caller: UserCaller,
    { filter, search, ...pageInput }: ParsedInput<'listJobs'>,
  ): Promise<Page<JobSummary>> {
    const builder = selectJobSummaries(this.dataSource)
      .where(getJobScope(caller))
      .andWhere({ status: In(STATUSES_BY_FILTER[filter]) });
    if (search) {
      builder.andWhere(`${JOB_SEARCH_TEXT_SQL} ILIKE :pattern`, {
        pattern: toContainsPattern(search),
      });
    }
    return readPage(builder, pageInput, {
      direction: 'DESC',
      key: { 'job.createdAt': 'instant', 'job.id': 'uuid' },
    });
  }

  async getJob(caller: UserCaller, jobId: string): Promise<JobDetail> {
    const { manager } = this.dataSource;
    const job = await jobRecords.find(manager, { id: jobId, ...getJobScope(caller) });
    const { createdAt: _createdAt, createdBy: _createdBy, ...publicColumns } = job;
    return {
      ...publicColumns,
      contractorName: getShopName(await contractorRecords.find(manager, { id: job.contractorId })),
      isCancellationLate: isCancellationLate(job, this.clock.now()),
      assignments: await this.listAssignments(jobId),
      history: await this.audit.listHistory(manager, jobId),
    };
  }

  private async listAssignments(jobId: string): Promise<AssignmentView[]> {
    const rows = await selectAttendance(this.dataSource)
      .leftJoin(
        TraineePreference,
        'preference',
        'preference.traineeId = trainee.id AND preference.contractorId = job.contractorId',
      )
      .addSelect(selectColumns('assignment', ['status', 'endReason', 'traineeId']))
      .addSelect(
        toSelection({
          wasAccepted: 'assignment.acceptedAt IS NOT NULL',
          eligibility: 'trainee.eligibility',
          preference: 'preference.kind',
        }),
      )
      .where({ jobId })
      .orderBy('assignment.endedAt', 'DESC')
      .addOrderBy('assignment.offeredAt')
      .addOrderBy('trainee.firstName')
      .getRawMany<AssignmentRow>();
    const now = toSiteTimestamp(this.clock.now());
    return rows.map((row) => ({
      id: row.id,
      status: row.status,
      wasAccepted: row.wasAccepted,
      endReason: row.endReason,
      traineeId: row.traineeId,
      traineeName: row.traineeName,
      eligibility: row.eligibility,
      preference: row.preference,
      attendance: WORKING_ASSIGNMENT_STATUSES.includes(row.status) ? getAttendance(row, now) : null,
    }));
  }
}
