import type { Attendance } from '../statuses.ts';
import { isWorkDate, toMinuteOfDay, type WorkCalendar } from './schedule.ts';

const CLOCK_IN_GRACE_MINUTES = 15;

export interface AttendanceFacts extends WorkCalendar {
  dailyStart: string;
  onClockSince: Date | null;
  lastWorkDate: string | null;
}

/** Returns today's attendance on an accepted assignment, or null on a day off. `now` is a site timestamp. */
export function getAttendance(facts: AttendanceFacts, now: string): Attendance | null {
  const today = now.slice(0, 10);
  if (facts.onClockSince) return 'on_clock';
  if (facts.lastWorkDate === today) return 'clocked_out';
  if (!isWorkDate(facts, today)) return null;
  const minutesSinceStart = toMinuteOfDay(now.slice(11, 16)) - toMinuteOfDay(facts.dailyStart);
  return minutesSinceStart >= CLOCK_IN_GRACE_MINUTES ? 'not_clocked_in' : 'expected';
}
