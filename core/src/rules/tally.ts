import {
  fromEpochMinute,
  type MinuteInterval,
  roundToQuarterHour,
  subtractIntervals,
  sumMinutes,
  toEpochMinute,
} from './intervals.ts';
import { groupPunchesByWorkDate, type Punch, removeRepeatedPunches } from './punch-grouping.ts';
import {
  MAX_STINT_MINUTES,
  parsePunchSequence,
  type PunchSequence,
  type WorkPeriods,
} from './punch-sequence.ts';

/** A break of this length or more is an unpaid meal period. Shorter ones are paid, though not billed. */
export const MEAL_MINUTES = 30;

export interface WorkedTime {
  exactMinutes: number;
  breakMinutes: number;
  minutesWorked: number;
  paidMinutes: number;
  paidIntervals: MinuteInterval[];
}

export function measureWorkedTime({ stints, breaks }: WorkPeriods): WorkedTime {
  const exactMinutes = sumMinutes(subtractIntervals(stints, breaks));
  const meals = breaks.filter(({ start, end }) => end - start >= MEAL_MINUTES);
  const paidIntervals = subtractIntervals(stints, meals);
  return {
    exactMinutes,
    breakMinutes: sumMinutes(stints) - exactMinutes,
    minutesWorked: roundToQuarterHour(exactMinutes),
    paidMinutes: sumMinutes(paidIntervals),
    paidIntervals,
  };
}

export interface DayTally<Item extends Punch = Punch> extends WorkedTime, PunchSequence {
  workDate: string;
  /** The day's punches in order, repeats included. */
  punches: Item[];
  state: 'on_clock' | 'complete' | 'broken';
  /** The instant at which an `on_clock` day becomes `broken`. */
  deadline: string;
}

function getDeadline(punches: Punch[]): string {
  const clockIns = removeRepeatedPunches(punches).filter(({ kind }) => kind === 'in');
  const anchorMinute =
    clockIns.length > 0
      ? Math.max(...clockIns.map(({ at }) => toEpochMinute(at)))
      : Math.min(...punches.map(({ at }) => toEpochMinute(at)));
  return fromEpochMinute(anchorMinute + MAX_STINT_MINUTES);
}

/** Tallies one assignment's punches per work date, in date order. Only `complete` days have minutes. */
export function tallyPunches<Item extends Punch>(
  punches: readonly Item[],
  now: string,
): DayTally<Item>[] {
  const days = [...groupPunchesByWorkDate(punches)];
  const lastClockInIndex = days.findLastIndex(([, dayPunches]) =>
    dayPunches.some(({ kind }) => kind === 'in'),
  );

  return days.map(([workDate, dayPunches], index) => {
    const sequence = parsePunchSequence(dayPunches);
    const deadline = getDeadline(dayPunches);
    const isOverdue = index < lastClockInIndex || Date.parse(now) >= Date.parse(deadline);
    const unfinishedState = isOverdue ? 'broken' : 'on_clock';
    return {
      workDate,
      punches: dayPunches,
      state: sequence.problem ? unfinishedState : 'complete',
      deadline,
      ...sequence,
      ...measureWorkedTime(sequence),
    };
  });
}
