import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  appPaths,
  AUTO_APPROVAL_HOURS,
  type DayTally,
  formatDay,
  formatHours,
  formatMoney,
  formatTraineeName,
} from '@wirehand/core';
import { addHours } from 'date-fns/addHours';
import type { EntityManager } from 'typeorm';
import { SYSTEM_ACTOR } from '../../platform/audit/audit.service.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import type { AssignmentContext } from '../jobs/job-state.ts';
import { tallyCard } from './card-values.ts';
import type { ClockEvent } from './clock-event.entity.ts';
import { findAutomaticDisputeReason } from './dispute-reasons.ts';
import { publishTimecardUpdates, TimecardLog } from './timecard-log.ts';
import { Timecard } from './timecard.entity.ts';

export interface WorkDay {
  tally: DayTally;
  events: ClockEvent[];
  /** The date's unfrozen card, if it has one. */
  card: Timecard | undefined;
}

/** Creates or updates the unfrozen card of one work day. */
@Injectable()
export class CardWriter {
  constructor(
    private readonly clock: Clock,
    private readonly log: TimecardLog,
    private readonly notifier: AudienceNotifier,
  ) {}

  /** Returns the card's id, or null for an unfinished day that has no card yet. */
  async writeCard(
    manager: EntityManager,
    context: AssignmentContext,
    day: WorkDay,
  ): Promise<string | null> {
    const { card, tally } = day;
    if (tally.state !== 'on_clock')
      return card
        ? this.updateCard(manager, context, day, card)
        : this.createCard(manager, context, day);
    if (card && !card.isOnClock) {
      await manager.update(Timecard, card.id, { isOnClock: true });
      await publishTimecardUpdates(manager, [card]);
    }
    return card?.id ?? null;
  }

  private async createCard(
    manager: EntityManager,
    { assignment, job, trainee }: AssignmentContext,
    { tally, events }: WorkDay,
  ): Promise<string> {
    const card = {
      id: randomUUID(),
      assignmentId: assignment.id,
      jobId: job.id,
      contractorId: job.contractorId,
      traineeId: trainee.id,
      workDate: tally.workDate,
      rateCents: job.rateCents,
      wageCents: trainee.hourlyPayRateCents,
      createdAt: this.clock.now(),
    };
    const { values, hasOverlap } = await tallyCard(manager, card, events);
    await manager.insert(Timecard, {
      ...card,
      ...values,
      ...this.startApprovalWindow(),
      status: 'pending',
    });
    await this.log.recordChange(manager, SYSTEM_ACTOR, [card], {
      action: 'timecard.created',
      summary: 'Created the timecard from the punches',
    });

    const disputeReason = findAutomaticDisputeReason(tally, hasOverlap, assignment.endedAt);
    if (disputeReason) await this.disputeCard(manager, card, disputeReason);
    await this.notifier.notifyMembers(manager, [
      {
        contractorId: card.contractorId,
        category: 'timecards',
        title: `Timecard from ${formatTraineeName(trainee)} for ${formatDay(card.workDate)}`,
        body: disputeReason
          ? `${disputeReason} An admin will fix it.`
          : `${formatHours(values.minutesWorked)} at ${job.title}, ${formatMoney(values.amountCents)}.`,
        link: appPaths.timecard(card.id),
      },
    ]);
    return card.id;
  }

  private async updateCard(
    manager: EntityManager,
    { assignment }: AssignmentContext,
    { tally, events }: WorkDay,
    card: Timecard,
  ): Promise<string> {
    const { values, hasOverlap } = await tallyCard(manager, card, events);
    const haveHoursChanged =
      values.exactMinutes !== card.exactMinutes ||
      values.minutesWorked !== card.minutesWorked ||
      !isDeepStrictEqual(values.stints, card.stints);
    const hasNewPunches = events.some((event) => event.timecardId !== card.id);

    if (haveHoursChanged) {
      await manager.update(Timecard, card.id, {
        ...values,
        ...this.startApprovalWindow(),
        isOnClock: false,
        version: card.version + 1,
      });
      await this.log.recordChange(manager, SYSTEM_ACTOR, [card], {
        action: 'timecard.retallied',
        summary: `Updated the hours to ${formatHours(values.minutesWorked)} from the punches`,
      });
    } else if (hasNewPunches || card.isOnClock) {
      await manager.update(Timecard, card.id, { ...values, isOnClock: false });
      await publishTimecardUpdates(manager, [card]);
    }

    const disputeReason = findAutomaticDisputeReason(tally, hasOverlap, assignment.endedAt);
    if (disputeReason && card.status === 'pending')
      await this.disputeCard(manager, card, disputeReason);
    return card.id;
  }

  private async disputeCard(
    manager: EntityManager,
    card: Pick<Timecard, 'id' | 'contractorId'>,
    disputeReason: string,
  ): Promise<void> {
    await manager.update(Timecard, card.id, { status: 'disputed', disputeReason });
    await this.log.recordChange(manager, SYSTEM_ACTOR, [card], {
      action: 'timecard.disputed',
      summary: 'Sent the timecard to an admin',
      note: disputeReason,
    });
  }

  private startApprovalWindow(): Pick<Timecard, 'autoApproveAt' | 'remindedAt'> {
    return { autoApproveAt: addHours(this.clock.now(), AUTO_APPROVAL_HOURS), remindedAt: null };
  }
}
