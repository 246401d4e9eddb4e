import { getWeekday } from '../calendar.ts';
import { sumBy } from '../collections.ts';
import { divideRoundingHalfUp } from '../money.ts';

export interface OvertimeSplit {
  regular: number;
  overtime: number;
  doubleTime: number;
}

const HOUR = 60;

/** Splits a week's minutes by California's daily, weekly and seventh-day overtime rules. */
export function splitOvertime(minutesMondayToSunday: readonly number[]): OvertimeSplit {
  const split = { regular: 0, overtime: 0, doubleTime: 0 };
  const hasWorkedEveryDay = minutesMondayToSunday.every((minutes) => minutes > 0);

  minutesMondayToSunday.forEach((minutes, dayIndex) => {
    const isSeventhDay = hasWorkedEveryDay && dayIndex === 6;
    const regularLimit = isSeventhDay ? 0 : Math.min(8 * HOUR, 40 * HOUR - split.regular);
    const doubleTimeThreshold = isSeventhDay ? 8 * HOUR : 12 * HOUR;

    const regular = Math.min(minutes, regularLimit);
    const doubleTime = Math.max(0, minutes - doubleTimeThreshold);
    split.regular += regular;
    split.doubleTime += doubleTime;
    split.overtime += minutes - regular - doubleTime;
  });
  return split;
}

export interface PaidWork {
  workDate: string;
  paidMinutes: number;
  wageCents: number;
}

export interface WeekWages {
  minutes: OvertimeSplit;
  averageWageCents: number;
  wagesCents: number;
}

/** Computes one trainee's gross wages for a week. Premiums use the weighted average wage. */
export function computeWeekWages(cards: readonly PaidWork[]): WeekWages {
  const minutesByWeekday = [0, 0, 0, 0, 0, 0, 0];
  for (const card of cards) {
    const dayIndex = getWeekday(card.workDate) - 1;
    minutesByWeekday[dayIndex] = (minutesByWeekday[dayIndex] ?? 0) + card.paidMinutes;
  }
  const minutes = splitOvertime(minutesByWeekday);
  const totalMinutes = sumBy(cards, (card) => card.paidMinutes);
  if (totalMinutes === 0) return { minutes, averageWageCents: 0, wagesCents: 0 };

  // Multipliers of 1, 1.5 and 2 are doubled to stay in integers until the single rounding.
  const centMinutes = sumBy(cards, (card) => card.paidMinutes * card.wageCents);
  const doubledWeightedMinutes =
    2 * minutes.regular + 3 * minutes.overtime + 4 * minutes.doubleTime;
  return {
    minutes,
    averageWageCents: divideRoundingHalfUp(centMinutes, totalMinutes),
    wagesCents: divideRoundingHalfUp(centMinutes * doubledWeightedMinutes, totalMinutes * 2 * HOUR),
  };
}
