import {
  addCalendarDays,
  computeCardHours,
  type OtherCards,
  parsePunchSequence,
  type Punch,
  removeRepeatedPunches,
  timecardAmountCents,
  type TimecardFlag,
} from '@wirehand/core';
import { Between, type EntityManager, Not } from 'typeorm';
import type { ClockEvent } from './clock-event.entity.ts';
import { Timecard } from './timecard.entity.ts';

export type TalliedValues = Pick<
  Timecard,
  | 'clockInAt'
  | 'clockOutAt'
  | 'exactMinutes'
  | 'breakMinutes'
  | 'minutesWorked'
  | 'paidMinutes'
  | 'paidIntervals'
  | 'stints'
  | 'amountCents'
  | 'flags'
>;

/** A work day lasts at most a few stints of 16 hours, so cards further apart cannot overlap. */
const OVERLAP_SEARCH_DAYS = 3;

export function toPunch(event: Pick<ClockEvent, 'kind' | 'at'>): Punch {
  return { kind: event.kind, at: event.at.toISOString() };
}

export interface CardTally {
  values: TalliedValues;
  hasOverlap: boolean;
}

type CardIdentity = Pick<Timecard, 'id' | 'assignmentId' | 'traineeId' | 'workDate' | 'rateCents'>;

async function findOtherCards(manager: EntityManager, card: CardIdentity): Promise<OtherCards> {
  const nearbyCards = await manager.findBy(Timecard, {
    id: Not(card.id),
    traineeId: card.traineeId,
    workDate: Between(
      addCalendarDays(card.workDate, -OVERLAP_SEARCH_DAYS),
      addCalendarDays(card.workDate, OVERLAP_SEARCH_DAYS),
    ),
  });
  // The assignment's unfrozen cards are retallied after this one, so their stored stints are stale.
  const settledCards = nearbyCards.filter(
    (other) => other.isFrozen || other.assignmentId !== card.assignmentId,
  );
  return {
    claimedStints: settledCards.flatMap((other) => other.stints),
    sameDayCards: settledCards.filter(
      (other) =>
        other.assignmentId === card.assignmentId &&
        other.workDate === card.workDate &&
        other.resolution !== 'waived',
    ),
  };
}

/** Computes a card's columns from its own punches. The caller holds the trainee's lock. */
export async function tallyCard(
  manager: EntityManager,
  card: CardIdentity,
  events: ClockEvent[],
): Promise<CardTally> {
  const punches = removeRepeatedPunches(events.map(toPunch));
  const { hasOverlap, isLongDay, ...hours } = computeCardHours(
    parsePunchSequence(punches),
    await findOtherCards(manager, card),
  );
  const flags: TimecardFlag[] = [];
  if (isLongDay) flags.push('over_8_hours');
  if (events.some((event) => event.insideFence === false)) flags.push('outside_fence');

  const clockIn = punches.find(({ kind }) => kind === 'in');
  const clockOut = punches.findLast(({ kind }) => kind === 'out');
  return {
    hasOverlap,
    values: {
      ...hours,
      flags,
      clockInAt: clockIn ? new Date(clockIn.at) : null,
      clockOutAt: clockOut ? new Date(clockOut.at) : null,
      amountCents: timecardAmountCents(hours.minutesWorked, card.rateCents),
    },
  };
}
