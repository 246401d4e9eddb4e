import { sumBy } from '../collections.ts';
import {
  type MinuteInterval,
  roundToQuarterHour,
  subtractIntervals,
  sumMinutes,
} from './intervals.ts';
import type { WorkPeriods } from './punch-sequence.ts';
import { measureWorkedTime, type WorkedTime } from './tally.ts';

const LONG_DAY_MINUTES = 8 * 60;

export interface OtherCards {
  /** The stints that the trainee's other cards already hold, on any job. */
  claimedStints: MinuteInterval[];
  /** The other billed cards of the same assignment and work date. */
  sameDayCards: { exactMinutes: number; minutesWorked: number }[];
}

export interface CardHours extends WorkedTime {
  stints: MinuteInterval[];
  hasOverlap: boolean;
  isLongDay: boolean;
}

/**
 * Computes one card's hours so that no minute is billed or paid twice: claimed minutes are left
 * out, and the card bills the day's rounded total less what the day's other cards billed.
 */
export function computeCardHours(
  periods: WorkPeriods,
  { claimedStints, sameDayCards }: OtherCards,
): CardHours {
  const stints = subtractIntervals(periods.stints, claimedStints);
  const workedTime = measureWorkedTime({ stints, breaks: periods.breaks });
  const dayMinutes = roundToQuarterHour(
    workedTime.exactMinutes + sumBy(sameDayCards, (card) => card.exactMinutes),
  );
  const unbilledMinutes = dayMinutes - sumBy(sameDayCards, (card) => card.minutesWorked);
  return {
    ...workedTime,
    stints,
    minutesWorked: workedTime.exactMinutes === 0 ? 0 : Math.max(0, unbilledMinutes),
    hasOverlap: sumMinutes(stints) < sumMinutes(periods.stints),
    isLongDay: dayMinutes > LONG_DAY_MINUTES,
  };
}
