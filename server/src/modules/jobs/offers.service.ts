import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  ASSIGNMENT_TRANSITIONS,
  canTransition,
  formatTraineeName,
  LIVE_ASSIGNMENT_STATUSES,
  LIVE_JOB_STATUSES,
  type ParsedInput,
  toSiteDate,
} from '@wirehand/core';
import { DataSource, type EntityManager, In, Not } from 'typeorm';
import type { TraineeCaller, UserCaller } from '../../platform/access/caller.ts';
import { AuditService, toAuditSubject } from '../../platform/audit/audit.service.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Trainee, traineeRecords } from '../trainees/trainee.entity.ts';
import { Assignment } from './assignment.entity.ts';
import { createJobNotification } from './job-notification.ts';
import {
  type AssignmentContext,
  lockAssignment,
  recountSeats,
  setAssignmentStatus,
} from './job-state.ts';
import { getJobEnd, getNextNoShowCheck } from './job-times.ts';
import { type PostedJob, postedJobRecords } from './job.entity.ts';
import { loadAvailabilityAssessor, OFFERABLE_TRAINEE } from './trainee-commitments.ts';

@Injectable()
export class OffersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: AudienceNotifier,
  ) {}

  async offerJob(
    admin: UserCaller,
    { jobId, traineeId }: ParsedInput<'offerJob'>,
  ): Promise<{ assignmentId: string }> {
    const assignmentId = randomUUID();
    await this.dataSource.transaction(async (manager) => {
      // The trainee's lock prevents double booking, and the job's lock prevents overfilling.
      const trainee = await traineeRecords.lock(manager, { id: traineeId });
      const job = await postedJobRecords.lock(manager, { id: jobId, status: Not('draft') });
      await this.assertOpenSeat(manager, job);
      await this.assertAvailable(manager, job, trainee);

      await manager.insert(Assignment, {
        id: assignmentId,
        jobId,
        traineeId,
        contractorId: job.contractorId,
        status: 'offered',
        offeredAt: this.clock.now(),
      });
      await this.audit.recordChange(manager, admin, {
        action: 'job.offered',
        summary: `Offered a seat to ${formatTraineeName(trainee)}`,
        ...toAuditSubject(job),
      });
    });
    return { assignmentId };
  }

  async withdrawOffer(admin: UserCaller, assignmentId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { assignment, job, trainee } = await lockAssignment(manager, { id: assignmentId });
      if (assignment.status !== 'offered') throw new ConflictError('This offer is no longer open.');
      await setAssignmentStatus(manager, assignment, 'cancelled', {
        endedAt: this.clock.now(),
        endReason: 'The offer was withdrawn.',
      });
      await this.audit.recordChange(manager, admin, {
        action: 'job.offer_withdrawn',
        summary: `Withdrew the offer to ${formatTraineeName(trainee)}`,
        ...toAuditSubject(job),
      });
    });
  }

  /** Records an answer given by the trainee or on their behalf. Repeating an answer has no effect. */
  async answerOffer(
    caller: UserCaller | TraineeCaller,
    { assignmentId, answer }: ParsedInput<'recordOfferAnswer'>,
  ): Promise<void> {
    const scope = 'traineeId' in caller ? { traineeId: caller.traineeId } : {};
    await this.dataSource.transaction(async (manager) => {
      const context = await lockAssignment(manager, { id: assignmentId, ...scope });
      const { assignment, job, trainee } = context;
      if (assignment.status === answer || (assignment.status === 'active' && answer === 'accepted'))
        return;
      if (!canTransition(ASSIGNMENT_TRANSITIONS, assignment.status, answer))
        throw new ConflictError('This offer is no longer open.');

      if (answer === 'accepted') await this.acceptOffer(manager, context);
      else await this.declineOffer(manager, context);
      await recountSeats(manager, job);
      await this.audit.recordChange(manager, caller, {
        action: `job.offer_${answer}`,
        summary: `${formatTraineeName(trainee)} ${answer}`,
        ...toAuditSubject(job),
      });
    });
  }

  private async acceptOffer(
    manager: EntityManager,
    { assignment, job, trainee }: AssignmentContext,
  ): Promise<void> {
    await this.assertOfferable(manager, trainee);
    const now = this.clock.now();
    await setAssignmentStatus(manager, assignment, 'accepted', {
      acceptedAt: now,
      noShowCheckAt: getNextNoShowCheck(job, now),
    });
    await this.notifier.notifyMembers(manager, [
      createJobNotification(job, {
        title: `${formatTraineeName(trainee)} accepted ${job.title}`,
        body: "Open the job to see the trainee's documents.",
      }),
    ]);
  }

  private async declineOffer(
    manager: EntityManager,
    { assignment, job, trainee }: AssignmentContext,
  ): Promise<void> {
    await setAssignmentStatus(manager, assignment, 'declined', { endedAt: this.clock.now() });
    if (!assignment.acceptedAt) return;
    await this.notifier.notifyMembers(manager, [
      createJobNotification(job, {
        title: `${formatTraineeName(trainee)} can no longer work ${job.title}`,
        body: 'The seat is awaiting a trainee again.',
      }),
    ]);
  }

  private async assertOpenSeat(manager: EntityManager, job: PostedJob): Promise<void> {
    if (!LIVE_JOB_STATUSES.includes(job.status) || getJobEnd(job) <= this.clock.now())
      throw new ConflictError('This job is over.');
    if (!(await manager.existsBy(Contractor, { id: job.contractorId, status: 'approved' }))) {
      throw new ConflictError("This shop isn't approved right now, so it gets no new offers.");
    }
    const takenSeatCount = await manager.countBy(Assignment, {
      jobId: job.id,
      status: In(LIVE_ASSIGNMENT_STATUSES),
    });
    if (takenSeatCount >= job.traineesNeeded)
      throw new ConflictError('Every seat is filled or has an offer out.');
  }

  private async assertOfferable(manager: EntityManager, trainee: Trainee): Promise<void> {
    if (!(await manager.existsBy(Trainee, { ...OFFERABLE_TRAINEE, id: trainee.id }))) {
      throw new ConflictError('A trainee must be eligible and have finished the safety course.');
    }
  }

  private async assertAvailable(
    manager: EntityManager,
    job: PostedJob,
    trainee: Trainee,
  ): Promise<void> {
    await this.assertOfferable(manager, trainee);
    const assessTrainee = await loadAvailabilityAssessor(
      manager,
      job,
      [trainee.id],
      toSiteDate(this.clock.now()),
    );
    const { blocker } = assessTrainee(trainee);
    if (blocker)
      throw new ConflictError(`${formatTraineeName(trainee)} isn't available. ${blocker}.`);
  }
}
