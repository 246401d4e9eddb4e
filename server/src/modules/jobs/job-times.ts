import {
  addCalendarDays,
  clampCalendar,
  findFirstWorkDate,
  JOB_NOTICE_HOURS,
  toInstant,
  toSiteDate,
} from '@wirehand/core';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Job, PostedJob } from './job.entity.ts';

const NO_SHOW_DELAY_MINUTES = 60;

/** Midnight at the end of the job's last day. */
export function getJobEnd(job: PostedJob): Date {
  return toInstant(addCalendarDays(job.endDate, 1), '00:00');
}

export function isCancellationLate({ startDate, dailyStart }: Job, now: Date): boolean {
  return (
    startDate !== null &&
    dailyStart !== null &&
    toInstant(startDate, dailyStart) < addHours(now, JOB_NOTICE_HOURS)
  );
}

/** Returns the first no-show check after `now`, or null when no shift remains. */
export function getNextNoShowCheck(job: PostedJob, now: Date): Date | null {
  const today = toSiteDate(now);
  for (const startDate of [today, addCalendarDays(today, 1)]) {
    const workDate = findFirstWorkDate(clampCalendar(job, { startDate }));
    if (!workDate) return null;
    const checkAt = addMinutes(toInstant(workDate, job.dailyStart), NO_SHOW_DELAY_MINUTES);
    if (checkAt > now) return checkAt;
  }
  return null;
}
