import { Injectable } from '@nestjs/common';
import {
  appPaths,
  canTransition,
  formatTraineeName,
  JOB_NOTICE_HOURS,
  JOB_TRANSITIONS,
  type ParsedInput,
  toInstant,
  WORKING_ASSIGNMENT_STATUSES,
} from '@wirehand/core';
import { DataSource, type EntityManager } from 'typeorm';
import {
  getTenantScope,
  type MemberCaller,
  type UserCaller,
} from '../../platform/access/caller.ts';
import { AuditService, toAuditSubject } from '../../platform/audit/audit.service.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { AdminAlertsService } from '../notifications/admin-alerts.service.ts';
import { createJobNotification } from './job-notification.ts';
import { getJobScope } from './job-reader.ts';
import {
  type AssignmentContext,
  cancelLiveAssignments,
  lockAssignment,
  recountSeats,
  setAssignmentStatus,
  setJobStatus,
} from './job-state.ts';
import { isCancellationLate } from './job-times.ts';
import { type Job, jobRecords } from './job.entity.ts';

/** Cancellations, no-show reports and early ends: what a shop does when work goes off plan. */
@Injectable()
export class JobInterruptionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly alerts: AdminAlertsService,
    private readonly notifier: AudienceNotifier,
  ) {}

  async cancelJob(caller: UserCaller, jobId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const job = await jobRecords.lock(manager, { id: jobId, ...getJobScope(caller) });
      if (!canTransition(JOB_TRANSITIONS, job.status, 'cancelled'))
        throw new ConflictError('Only a live job can be canceled.');
      const now = this.clock.now();
      await cancelLiveAssignments(manager, jobId, {
        endedAt: now,
        endReason: 'The job was canceled.',
      });
      await setJobStatus(manager, job, 'cancelled');
      await this.audit.recordChange(manager, caller, {
        action: 'job.cancelled',
        summary: 'Canceled the job',
        ...toAuditSubject(job),
      });

      if (caller.role === 'admin') {
        await this.notifyShop(manager, job, {
          title: `Wirehand canceled ${job.title}`,
          body: 'Hours already worked are still billed.',
        });
      } else if (isCancellationLate(job, now)) {
        await this.alertAdmins(manager, job, {
          title: `Late cancellation: ${job.title}`,
          detail: `Canceled with less than ${JOB_NOTICE_HOURS} hours' notice.`,
        });
      }
    });
  }

  async reportNoShow(
    member: MemberCaller,
    { assignmentId, reason }: ParsedInput<'reportNoShow'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { job, trainee } = await this.lockWorkingAssignment(manager, member, assignmentId);
      if (this.clock.now() < toInstant(job.startDate, job.dailyStart))
        throw new ConflictError("This job hasn't started yet.");
      const traineeName = formatTraineeName(trainee);
      await this.audit.recordChange(manager, member, {
        action: 'job.no_show_reported',
        summary: `Reported ${traineeName} as a no-show`,
        note: reason,
        ...toAuditSubject(job),
      });
      await this.alertAdmins(manager, job, {
        title: `No-show: ${traineeName} at ${job.title}`,
        detail: reason,
      });
    });
  }

  async endAssignment(
    caller: UserCaller,
    { assignmentId, reason }: ParsedInput<'endAssignment'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { assignment, job, trainee } = await this.lockWorkingAssignment(
        manager,
        caller,
        assignmentId,
      );
      await setAssignmentStatus(manager, assignment, 'cancelled', {
        endedAt: this.clock.now(),
        endReason: reason,
      });
      await recountSeats(manager, job);

      const traineeName = formatTraineeName(trainee);
      await this.audit.recordChange(manager, caller, {
        action: 'job.assignment_ended',
        summary: `Ended the assignment of ${traineeName}`,
        note: reason,
        ...toAuditSubject(job),
      });
      const title = `Assignment ended: ${traineeName} at ${job.title}`;
      if (caller.role === 'admin') await this.notifyShop(manager, job, { title, body: reason });
      else await this.alertAdmins(manager, job, { title, detail: reason });
    });
  }

  private async lockWorkingAssignment(
    manager: EntityManager,
    caller: UserCaller,
    assignmentId: string,
  ): Promise<AssignmentContext> {
    const context = await lockAssignment(manager, { id: assignmentId, ...getTenantScope(caller) });
    if (!WORKING_ASSIGNMENT_STATUSES.includes(context.assignment.status))
      throw new ConflictError("This trainee isn't on the job now.");
    return context;
  }

  private alertAdmins(
    manager: EntityManager,
    job: Job,
    text: { title: string; detail: string },
  ): Promise<void> {
    return this.alerts.raiseAlert(manager, {
      ...text,
      contractorId: job.contractorId,
      link: appPaths.job(job.id),
    });
  }

  private notifyShop(
    manager: EntityManager,
    job: Job,
    text: { title: string; body: string },
  ): Promise<void> {
    return this.notifier.notifyMembers(manager, [createJobNotification(job, text)]);
  }
}
