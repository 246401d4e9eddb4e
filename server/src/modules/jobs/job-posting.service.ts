import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  appPaths,
  findJobErrors,
  formatCount,
  getEarliestJobStart,
  isJobEditable,
  type JobFields,
  jobFieldsSchema,
  LIVE_JOB_STATUSES,
  type ParsedInput,
  POSTING_BLOCKED_MESSAGE,
  resolveWorkDays,
} from '@wirehand/core';
import { DataSource, type EntityManager } from 'typeorm';
import type { MemberCaller } from '../../platform/access/caller.ts';
import { AuditService, toAuditSubject } from '../../platform/audit/audit.service.ts';
import { ConflictError, ForbiddenError, InvalidInputError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { readPlatformSettings } from '../accounts/platform-settings.entity.ts';
import { Assignment } from './assignment.entity.ts';
import { SCHEDULE_COLUMNS } from './job-queries.ts';
import { cancelLiveAssignments, setJobStatus } from './job-state.ts';
import { Job, jobRecords } from './job.entity.ts';

type JobValues = JobFields & { workDays: number[] };

/** A change to any of these withdraws the job's open offers. */
const OFFER_TERMS: (keyof JobValues)[] = [
  ...SCHEDULE_COLUMNS,
  'address',
  'lat',
  'lng',
  'rateCents',
];

function hasChanged(job: Job, values: JobValues, fields: (keyof JobValues)[]): boolean {
  return fields.some((field) => !isDeepStrictEqual(job[field], values[field]));
}

@Injectable()
export class JobPostingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: AudienceNotifier,
  ) {}

  async saveJob(
    member: MemberCaller,
    { jobId, status, ...fields }: ParsedInput<'saveJob'>,
  ): Promise<void> {
    const values = { ...fields, workDays: resolveWorkDays(fields) };
    await this.dataSource.transaction(async (manager) => {
      const job = await this.lockOrCreateDraft(manager, member, jobId);
      const isRepeatedPost =
        LIVE_JOB_STATUSES.includes(job.status) &&
        !hasChanged(job, values, jobFieldsSchema.keyof().options);
      if (isRepeatedPost) return;
      if (!isJobEditable(job.status))
        throw new ConflictError('This job can be edited only until a trainee accepts it.');
      if (job.status === 'open' && status === 'draft')
        throw new ConflictError("This job is already posted, so it can't be saved as a draft.");

      await this.validateJob(manager, job, values, status === 'open');
      await setJobStatus(manager, job, status, values);
      if (job.status === 'open') await this.recordEdit(manager, member, job, values);
      else if (status === 'open') await this.recordPost(manager, member, { ...job, ...values });
    });
  }

  async deleteDraft(member: MemberCaller, jobId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const job = await jobRecords.lock(manager, { id: jobId, contractorId: member.contractor.id });
      if (job.status !== 'draft')
        throw new ConflictError('This job is already posted. Cancel it instead.');
      await manager.delete(Job, jobId);
    });
  }

  /** Inserting first makes concurrent saves of one new job queue on its row lock. */
  private async lockOrCreateDraft(
    manager: EntityManager,
    member: MemberCaller,
    jobId: string,
  ): Promise<Job> {
    const identity = { id: jobId, contractorId: member.contractor.id };
    await manager
      .createQueryBuilder()
      .insert()
      .into(Job)
      .values({
        ...identity,
        status: 'draft',
        title: '',
        address: '',
        workDays: [],
        traineesNeeded: 1,
        createdBy: member.userId,
        createdAt: this.clock.now(),
      })
      .orIgnore()
      .execute();
    return jobRecords.lock(manager, identity);
  }

  private async validateJob(
    manager: EntityManager,
    job: Job,
    values: JobValues,
    isPosting: boolean,
  ): Promise<void> {
    if (
      isPosting &&
      job.status === 'draft' &&
      (await manager.existsBy(Contractor, { id: job.contractorId, isPostingBlocked: true }))
    ) {
      throw new ForbiddenError(POSTING_BLOCKED_MESSAGE);
    }
    const { minimumRateCents } = await readPlatformSettings(manager);
    const fieldErrors = findJobErrors(values, {
      minimumRateCents,
      isPosting,
      earliestJobStart: getEarliestJobStart(this.clock.now()),
      postedJob: job.status === 'draft' ? null : job,
    });
    if (Object.keys(fieldErrors).length > 0) throw new InvalidInputError(fieldErrors);
  }

  private async recordPost(manager: EntityManager, member: MemberCaller, job: Job): Promise<void> {
    await this.audit.recordChange(manager, member, {
      action: 'job.posted',
      summary: 'Posted the job',
      ...toAuditSubject(job),
    });
    await this.notifier.notifyAdmins(manager, {
      category: 'jobs',
      title: `New job: ${job.title}`,
      body: `It needs ${formatCount(job.traineesNeeded, 'trainee')}.`,
      link: appPaths.jobMatching(job.id),
    });
  }

  private async recordEdit(
    manager: EntityManager,
    member: MemberCaller,
    previousJob: Job,
    values: JobValues,
  ): Promise<void> {
    const offerCount = await manager.countBy(Assignment, {
      jobId: previousJob.id,
      status: 'offered',
    });
    if (hasChanged(previousJob, values, OFFER_TERMS) || offerCount > values.traineesNeeded) {
      await cancelLiveAssignments(manager, previousJob.id, {
        endedAt: this.clock.now(),
        endReason: 'The job was edited.',
      });
    }
    await this.audit.recordChange(manager, member, {
      action: 'job.edited',
      summary: 'Edited the job',
      ...toAuditSubject(previousJob),
    });
  }
}
