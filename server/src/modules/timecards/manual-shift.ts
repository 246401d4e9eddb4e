import {
  addCalendarDays,
  parsePunchSequence,
  type PunchKind,
  type Shift,
  toInstant,
} from '@wirehand/core';
import { InvalidInputError } from '../../platform/http/errors.ts';
import { toPunch } from './card-values.ts';
import type { ClockEvent } from './clock-event.entity.ts';

type ManualPunch = Pick<ClockEvent, 'kind' | 'at'>;

/** Converts an admin's site times to punches, using the UTC offset of the work date, not of today. */
export function toManualPunches(
  workDate: string,
  { clockIn, clockOut, breaks }: Shift,
  now: Date,
): ManualPunch[] {
  const createPunch = (kind: PunchKind, time: string): ManualPunch => {
    const isNextDay = clockIn !== null && time < clockIn;
    return { kind, at: toInstant(isNextDay ? addCalendarDays(workDate, 1) : workDate, time) };
  };
  if (clockIn === clockOut)
    throw new InvalidInputError({ clockOut: 'Enter a clock-in and a later clock-out.' });

  const punches: ManualPunch[] = [];
  if (clockIn) punches.push(createPunch('in', clockIn));
  for (const { start, end } of breaks)
    punches.push(createPunch('break_start', start), createPunch('break_end', end));
  if (clockOut) punches.push(createPunch('out', clockOut));

  if (clockIn && clockOut) {
    const { problem } = parsePunchSequence(punches.map(toPunch));
    if (problem === 'stint_too_long')
      throw new InvalidInputError({
        clockOut: 'The clock-out must be within 16 hours after the clock-in.',
      });
    if (problem)
      throw new InvalidInputError({
        breaks:
          'Each break must fall inside the shift, end after it starts, and not overlap another.',
      });
  }
  if (punches.some(({ at }) => at > now))
    throw new InvalidInputError({
      [clockOut ? 'clockOut' : 'clockIn']: "That time hasn't come yet.",
    });
  return punches;
}
