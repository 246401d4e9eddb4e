import { Injectable } from '@nestjs/common';
import {
  addCalendarDays,
  checkFence,
  groupBy,
  type PunchInput,
  punchInputSchema,
  type PunchResult,
  REPEAT_WINDOW_MS,
  toInstant,
} from '@wirehand/core';
import { addMinutes } from 'date-fns/addMinutes';
import { Between, DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { Clock } from '../../ports/clock.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { lockAssignment } from '../jobs/job-state.ts';
import type { PostedJob } from '../jobs/job.entity.ts';
import { ClockEvent } from './clock-event.entity.ts';
import { RetallyService } from './retally.service.ts';
import { Timecard } from './timecard.entity.ts';

const MAX_CLOCK_SKEW_MINUTES = 5;

interface IndexedPunch extends PunchInput {
  /** The position in the request, which is also the position of its result. */
  index: number;
}

function createRejection(reason: string): PunchResult {
  return { result: 'rejected', reason };
}

/** Finds the frozen card that already holds this action, recorded seconds apart. */
async function findFrozenCardOfRepeat(
  manager: EntityManager,
  { assignmentId, kind, at }: PunchInput,
): Promise<string | null> {
  const instantMs = Date.parse(at);
  const original = await manager
    .createQueryBuilder(ClockEvent, 'event')
    .innerJoin(Timecard, 'card', 'card.id = event.timecardId AND card.isFrozen')
    .where({
      assignmentId,
      kind,
      enteredBy: IsNull(),
      at: Between(new Date(instantMs - REPEAT_WINDOW_MS), new Date(instantMs + REPEAT_WINDOW_MS)),
    })
    .getOne();
  return original?.timecardId ?? null;
}

@Injectable()
export class CompanionPunchesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly retally: RetallyService,
  ) {}

  async recordPunches(
    traineeId: string,
    rawPunches: unknown[],
  ): Promise<{ results: PunchResult[] }> {
    const results: PunchResult[] = [];
    const validPunches: IndexedPunch[] = [];
    rawPunches.forEach((rawPunch, index) => {
      const { data, error } = punchInputSchema.safeParse(rawPunch);
      if (data) validPunches.push({ ...data, index });
      else
        results[index] = createRejection(
          error.issues
            .map((issue) => `${issue.path.join('.') || 'punch'}: ${issue.message}`)
            .join('; '),
        );
    });

    for (const [assignmentId, punches] of groupBy(validPunches, (punch) => punch.assignmentId)) {
      const where = { id: assignmentId, traineeId, acceptedAt: Not(IsNull()) };
      if (!(await this.dataSource.manager.existsBy(Assignment, where))) {
        for (const { index } of punches)
          results[index] = createRejection(
            'assignmentId: no accepted assignment of this trainee has this id',
          );
        continue;
      }
      await this.dataSource.transaction(async (manager) => {
        const context = await lockAssignment(manager, where);
        for (const punch of punches)
          results[punch.index] = await this.storePunch(manager, context.job, punch);
        await this.retally.retallyAssignment(manager, context);
      });
    }
    return { results };
  }

  private async storePunch(
    manager: EntityManager,
    job: PostedJob,
    punch: PunchInput,
  ): Promise<PunchResult> {
    const { assignmentId, kind, lat, lng } = punch;
    const at = new Date(punch.at);
    const receivedAt = this.clock.now();
    if (at > addMinutes(receivedAt, MAX_CLOCK_SKEW_MINUTES))
      return createRejection(`at: later than the server time, ${receivedAt.toISOString()}`);
    if (at < toInstant(addCalendarDays(job.startDate, -1), '00:00'))
      return createRejection(`at: more than a day before the job's start date, ${job.startDate}`);

    const timecardId = await findFrozenCardOfRepeat(manager, punch);
    const location =
      lat !== null && lng !== null ? { lat, lng, ...checkFence(job, { lat, lng }) } : {};
    // The index `clock_events_sent_once` turns a repeated punch into an ignored conflict.
    const insertion = await manager
      .createQueryBuilder()
      .insert()
      .into(ClockEvent)
      .values({
        assignmentId,
        kind,
        at,
        receivedAt,
        timecardId,
        isSuperseded: timecardId !== null,
        ...location,
      })
      .orIgnore()
      .returning('id')
      .execute();
    return { result: (insertion.raw as unknown[]).length > 0 ? 'recorded' : 'duplicate' };
  }
}
