import { Injectable } from '@nestjs/common';
import { LIVE_ASSIGNMENT_STATUSES, LIVE_JOB_STATUSES, toSiteDate } from '@wirehand/core';
import { DataSource, type EntityManager, In, IsNull, LessThan, Not } from 'typeorm';
import { AuditService, SYSTEM_ACTOR, toAuditSubject } from '../../platform/audit/audit.service.ts';
import { toSqlList } from '../../platform/database/columns.ts';
import { processEach } from '../../platform/sweeps/process-each.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { createJobNotification } from '../jobs/job-notification.ts';
import {
  type AssignmentContext,
  cancelLiveAssignments,
  setAssignmentStatus,
  setJobStatus,
} from '../jobs/job-state.ts';
import { getJobEnd } from '../jobs/job-times.ts';
import { Job, postedJobRecords } from '../jobs/job.entity.ts';
import { Timecard, UNDECIDED_STATUSES } from './timecard.entity.ts';

/** Starts and closes jobs and assignments as work is recorded and decided. */
@Injectable()
export class JobProgressService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly audit: AuditService,
    private readonly notifier: AudienceNotifier,
  ) {}

  async recordWork(
    manager: EntityManager,
    { assignment, job }: AssignmentContext,
    clockInAt: Date,
  ): Promise<void> {
    if (assignment.endedAt && clockInAt >= assignment.endedAt) return;
    const hasLapsedWithJob =
      assignment.status === 'cancelled' &&
      assignment.endedAt?.getTime() === getJobEnd(job).getTime();
    if (assignment.status === 'accepted') await setAssignmentStatus(manager, assignment, 'active');
    if (hasLapsedWithJob)
      await setAssignmentStatus(manager, assignment, 'completed', { endReason: null });

    const isAwaitingWork =
      job.isUnfilled || (LIVE_JOB_STATUSES.includes(job.status) && job.status !== 'in_progress');
    if (!isAwaitingWork) return;
    await setJobStatus(manager, job, 'in_progress', { isUnfilled: false });
    await this.audit.recordChange(manager, SYSTEM_ACTOR, {
      action: 'job.started',
      summary: 'Recorded the first clock-in',
      ...toAuditSubject(job),
    });
  }

  @Sweep('timecards')
  async closeEndedJobs(now: Date): Promise<void> {
    const endedJobs = await this.dataSource
      .createQueryBuilder(Job, 'job')
      .select('job.id', 'id')
      .where({ status: In(LIVE_JOB_STATUSES), endDate: LessThan(toSiteDate(now)) })
      // Skips jobs whose assignments have ended and that only wait for a timecard decision.
      .andWhere(
        `(EXISTS (SELECT FROM assignments WHERE job_id = job.id AND status IN ${toSqlList(LIVE_ASSIGNMENT_STATUSES)})
          OR NOT EXISTS (SELECT FROM timecards WHERE job_id = job.id AND status IN ${toSqlList(UNDECIDED_STATUSES)}))`,
      )
      .getRawMany<{ id: string }>();
    await processEach(endedJobs, ({ id }) =>
      this.dataSource.transaction((manager) => this.closeJob(manager, id)),
    );
  }

  private async closeJob(manager: EntityManager, jobId: string): Promise<void> {
    const job = await postedJobRecords.lock(manager, { id: jobId });
    if (!LIVE_JOB_STATUSES.includes(job.status)) return;
    const endedAt = getJobEnd(job);
    for (const assignment of await manager.findBy(Assignment, { jobId, status: 'active' })) {
      await setAssignmentStatus(manager, assignment, 'completed', { endedAt });
    }
    await cancelLiveAssignments(manager, jobId, { endedAt, endReason: 'The job ended.' });

    if (job.status === 'in_progress') await this.completeIfDecided(manager, job);
    else await this.closeAsUnfilled(manager, job);
  }

  private async completeIfDecided(manager: EntityManager, job: Job): Promise<void> {
    if (await manager.existsBy(Assignment, { jobId: job.id, openDayDeadline: Not(IsNull()) }))
      return;
    if (await manager.existsBy(Timecard, { jobId: job.id, status: In(UNDECIDED_STATUSES) })) return;
    await setJobStatus(manager, job, 'completed');
    await this.audit.recordChange(manager, SYSTEM_ACTOR, {
      action: 'job.completed',
      summary: 'Completed the job',
      ...toAuditSubject(job),
    });
  }

  private async closeAsUnfilled(manager: EntityManager, job: Job): Promise<void> {
    await setJobStatus(manager, job, 'cancelled', { isUnfilled: true });
    await this.audit.recordChange(manager, SYSTEM_ACTOR, {
      action: 'job.unfilled',
      summary: 'Closed the job as unfilled',
      ...toAuditSubject(job),
    });
    await this.notifier.notifyMembers(manager, [
      createJobNotification(job, {
        title: `${job.title} closed unfilled`,
        body: 'No work was recorded, so there is nothing to pay.',
      }),
    ]);
  }
}
