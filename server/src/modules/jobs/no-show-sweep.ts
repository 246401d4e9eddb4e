import { Injectable } from '@nestjs/common';
import {
  formatTime,
  formatTraineeName,
  getAttendance,
  toSiteDate,
  toSiteTimestamp,
} from '@wirehand/core';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { processEach } from '../../platform/sweeps/process-each.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Assignment } from './assignment.entity.ts';
import { createJobNotification } from './job-notification.ts';
import { lockAssignment } from './job-state.ts';
import { getNextNoShowCheck } from './job-times.ts';

@Injectable()
export class NoShowSweep {
  constructor(
    private readonly dataSource: DataSource,
    private readonly notifier: AudienceNotifier,
  ) {}

  @Sweep('jobs')
  async sendNoShowNotices(now: Date): Promise<void> {
    const dueAssignments = await this.dataSource.manager.findBy(Assignment, {
      noShowCheckAt: LessThanOrEqual(now),
    });
    await processEach(dueAssignments, ({ id }) =>
      this.dataSource.transaction((manager) => this.checkAttendance(manager, id, now)),
    );
  }

  private async checkAttendance(
    manager: EntityManager,
    assignmentId: string,
    now: Date,
  ): Promise<void> {
    const { assignment, job, trainee } = await lockAssignment(manager, { id: assignmentId });
    if (!assignment.noShowCheckAt) return;
    const nextCheckAt = getNextNoShowCheck(job, now);
    await manager.update(Assignment, assignmentId, { noShowCheckAt: nextCheckAt });

    // After downtime the due check may be for an earlier day, while today's still lies ahead.
    const isTodaysCheckPending =
      nextCheckAt !== null && toSiteDate(nextCheckAt) === toSiteDate(now);
    const facts = {
      ...job,
      onClockSince: assignment.onClockSince,
      lastWorkDate: assignment.lastWorkDate,
    };
    if (isTodaysCheckPending || getAttendance(facts, toSiteTimestamp(now)) !== 'not_clocked_in')
      return;
    await this.notifier.notifyMembers(manager, [
      createJobNotification(job, {
        title: `${formatTraineeName(trainee)} hasn't clocked in`,
        body: `${job.title} started at ${formatTime(job.dailyStart)}. If the trainee isn't on site, report a no-show.`,
      }),
    ]);
  }
}
