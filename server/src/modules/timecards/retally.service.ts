import { Injectable } from '@nestjs/common';
import { countDaysBetween, type DayTally, tallyPunches } from '@wirehand/core';
import { Any, DataSource, type EntityManager, IsNull, LessThanOrEqual, Or } from 'typeorm';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { processEach } from '../../platform/sweeps/process-each.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { Clock } from '../../ports/clock.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { type AssignmentContext, lockAssignment } from '../jobs/job-state.ts';
import { toPunch } from './card-values.ts';
import { CardWriter, type WorkDay } from './card-writer.ts';
import { ClockEvent } from './clock-event.entity.ts';
import { JobProgressService } from './job-progress.service.ts';
import { publishTimecardUpdates } from './timecard-log.ts';
import { Timecard } from './timecard.entity.ts';

function isCardCurrent({ tally, events, card }: WorkDay): boolean {
  if (!card || card.isOnClock || tally.state !== 'complete') return false;
  return (
    card.exactMinutes === tally.exactMinutes &&
    events.every((event) => event.timecardId === card.id)
  );
}

@Injectable()
export class RetallyService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly cardWriter: CardWriter,
    private readonly jobProgress: JobProgressService,
  ) {}

  /**
   * Rebuilds a locked assignment's unfrozen cards from the punches that no frozen card owns.
   * The result depends on the set of punches, not on their order of arrival.
   * `resolvedWorkDate` is the date of a card whose hours a resolution has just changed.
   */
  async retallyAssignment(
    manager: EntityManager,
    context: AssignmentContext,
    resolvedWorkDate?: string,
  ): Promise<void> {
    const assignmentId = context.assignment.id;
    const openCards = await manager.find(Timecard, {
      where: { assignmentId, isFrozen: false },
      order: { id: 'ASC' },
      lock: ROW_LOCK,
    });
    const openEvents = await manager.findBy(ClockEvent, {
      assignmentId,
      isSuperseded: false,
      timecardId: Or(IsNull(), Any(openCards.map(({ id }) => id))),
    });
    const punches = openEvents.map((event) => ({ ...toPunch(event), event }));
    const tallies = tallyPunches(punches, this.clock.now().toISOString());

    for (const tally of tallies) {
      const events = tally.punches.map(({ event }) => event);
      const card = openCards.find(({ workDate }) => workDate === tally.workDate);
      const isNearResolution =
        resolvedWorkDate !== undefined &&
        Math.abs(countDaysBetween(resolvedWorkDate, tally.workDate)) <= 1;
      if (!isNearResolution && isCardCurrent({ tally, events, card })) continue;

      const timecardId = await this.cardWriter.writeCard(manager, context, { tally, events, card });
      const movedEventIds = events
        .filter((event) => event.timecardId !== timecardId)
        .map(({ id }) => id);
      if (movedEventIds.length > 0) await manager.update(ClockEvent, movedEventIds, { timecardId });
    }

    // A late punch can move all of a card's punches to the previous work date.
    const emptiedCards = openCards.filter(
      (card) => !tallies.some(({ workDate }) => workDate === card.workDate),
    );
    for (const card of emptiedCards) await manager.delete(Timecard, card.id);
    await publishTimecardUpdates(manager, emptiedCards);

    await this.recordAttendance(manager, context, tallies);
  }

  @Sweep('timecards')
  async disputeUnfinishedDays(now: Date): Promise<void> {
    const dueAssignments = await this.dataSource.manager.findBy(Assignment, {
      openDayDeadline: LessThanOrEqual(now),
    });
    await processEach(dueAssignments, ({ id }) =>
      this.dataSource.transaction(async (manager) =>
        this.retallyAssignment(manager, await lockAssignment(manager, { id })),
      ),
    );
  }

  private async recordAttendance(
    manager: EntityManager,
    context: AssignmentContext,
    tallies: DayTally[],
  ): Promise<void> {
    const { assignment } = context;
    const openDay = tallies.find(({ state }) => state === 'on_clock');
    const lastClockPunch = openDay?.punches.findLast(({ kind }) => kind === 'in' || kind === 'out');
    const workDates = [assignment.lastWorkDate, ...tallies.map(({ workDate }) => workDate)];
    await manager.update(Assignment, assignment.id, {
      openDayDeadline: openDay ? new Date(openDay.deadline) : null,
      onClockSince: lastClockPunch?.kind === 'in' ? new Date(lastClockPunch.at) : null,
      lastWorkDate:
        workDates
          .filter((workDate) => workDate !== null)
          .sort()
          .at(-1) ?? null,
    });

    const firstClockIn = tallies
      .flatMap(({ punches }) => punches)
      .find(({ kind }) => kind === 'in');
    if (firstClockIn)
      await this.jobProgress.recordWork(manager, context, new Date(firstClockIn.at));
  }
}
