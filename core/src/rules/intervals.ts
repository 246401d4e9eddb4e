import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from '../collections.ts';

/** A half-open interval in whole minutes since the Unix epoch. */
export interface MinuteInterval {
  start: number;
  end: number;
}

export function toEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / millisecondsInMinute);
}

export function fromEpochMinute(epochMinute: number): string {
  return new Date(epochMinute * millisecondsInMinute).toISOString();
}

export function sumMinutes(intervals: MinuteInterval[]): number {
  return sumBy(intervals, ({ start, end }) => end - start);
}

export function roundToQuarterHour(minutes: number): number {
  return Math.round(minutes / 15) * 15;
}

/** Returns the parts of `intervals` that no interval in `exclusions` covers. */
export function subtractIntervals(
  intervals: MinuteInterval[],
  exclusions: MinuteInterval[],
): MinuteInterval[] {
  let remaining = intervals;
  for (const exclusion of exclusions) {
    remaining = remaining
      .flatMap(({ start, end }) => [
        { start, end: Math.min(end, exclusion.start) },
        { start: Math.max(start, exclusion.end), end },
      ])
      .filter(({ start, end }) => end > start);
  }
  return remaining;
}
