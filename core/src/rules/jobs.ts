import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { countDaysBetween } from '../calendar.ts';
import type { JobFields } from '../contract/jobs.ts';
import { formatDateTime, formatMoney } from '../format.ts';
import { MAX_RATE_CENTS } from '../limits.ts';
import { type InvoiceTotals, invoiceTotals, timecardAmountCents } from '../money.ts';
import { toSiteTimestamp } from '../site-time.ts';
import type { JobStatus } from '../statuses.ts';
import { isNearCalifornia } from './geofence.ts';
import { roundToQuarterHour } from './intervals.ts';
import {
  countWorkDates,
  findFirstWorkDate,
  getDefaultWorkDays,
  getScheduledMinutes,
  MONDAY_TO_FRIDAY,
} from './schedule.ts';

/** A job must be posted this long before it starts, and a later cancellation is flagged. */
export const JOB_NOTICE_HOURS = 24;
const MAX_JOB_DAYS = 366;

export const POSTING_BLOCKED_MESSAGE =
  'Posting is paused until an overdue invoice is paid. You can still save a draft.';

type JobErrors = Partial<Record<keyof JobFields, string>>;

export interface JobRuleContext {
  minimumRateCents: number;
  /** False for a draft, which may be incomplete. */
  isPosting: boolean;
  /** The result of `getEarliestJobStart`. */
  earliestJobStart: string;
  /** The job as already posted, if any. An unchanged start is exempt from the notice period. */
  postedJob: Pick<JobFields, 'startDate' | 'dailyStart'> | null;
}

export function isJobEditable(status: JobStatus): boolean {
  return status === 'draft' || status === 'open';
}

export function getEarliestJobStart(now: Date): string {
  return toSiteTimestamp(
    roundToNearestMinutes(addHours(now, JOB_NOTICE_HOURS), { roundingMethod: 'ceil' }),
  );
}

/** Returns the chosen work days, or the default for the job's dates. */
export function resolveWorkDays({
  startDate,
  endDate,
  workDays,
}: Pick<JobFields, 'startDate' | 'endDate' | 'workDays'>): number[] {
  if (workDays) return [...new Set(workDays)].sort((first, second) => first - second);
  return startDate && endDate ? getDefaultWorkDays({ startDate, endDate }) : MONDAY_TO_FRIDAY;
}

/** Rules that apply to every save, drafts included. */
function findValueErrors(job: JobFields, minimumRateCents: number): JobErrors {
  const errors: JobErrors = {};
  const { startDate, endDate, dailyStart, dailyEnd, rateCents, lat, lng } = job;
  if (startDate && endDate) {
    if (endDate < startDate) errors.endDate = 'The end date must be on or after the start date.';
    if (countDaysBetween(startDate, endDate) >= MAX_JOB_DAYS)
      errors.endDate = `A job can last at most ${MAX_JOB_DAYS} days.`;
  }
  if (dailyStart && dailyEnd && dailyEnd <= dailyStart)
    errors.dailyEnd = 'The end time must be after the start time.';
  if (rateCents !== null) {
    if (rateCents < minimumRateCents)
      errors.rateCents = `The minimum rate is ${formatMoney(minimumRateCents)} an hour.`;
    if (rateCents > MAX_RATE_CENTS)
      errors.rateCents = `The maximum rate is ${formatMoney(MAX_RATE_CENTS)} an hour.`;
  }
  if (lat !== null && lng !== null && !isNearCalifornia({ lat, lng }))
    errors.lat = 'The pin must be in California.';
  return errors;
}

const REQUIRED_FIELDS: [keyof JobFields, string][] = [
  ['title', 'Enter a title.'],
  ['address', 'Enter the site address.'],
  ['startDate', 'Choose a start date.'],
  ['endDate', 'Choose an end date.'],
  ['dailyStart', 'Choose a start time.'],
  ['dailyEnd', 'Choose an end time.'],
  ['rateCents', 'Enter an hourly rate.'],
  ['details', 'Describe the work.'],
];

function findPostingErrors(
  job: JobFields,
  { earliestJobStart, postedJob }: JobRuleContext,
): JobErrors {
  const errors: JobErrors = {};
  for (const [field, message] of REQUIRED_FIELDS) {
    if (!job[field]) errors[field] = message;
  }
  if (job.lat === null || job.lng === null) errors.lat = 'Place the pin on the job site.';

  const { startDate, endDate, dailyStart } = job;
  const hasStartChanged = startDate !== postedJob?.startDate || dailyStart !== postedJob.dailyStart;
  if (
    startDate &&
    dailyStart &&
    hasStartChanged &&
    `${startDate}T${dailyStart}` < earliestJobStart.slice(0, 16)
  ) {
    errors.startDate = `Start at least ${JOB_NOTICE_HOURS} hours from now: ${formatDateTime(earliestJobStart)} or later.`;
  }
  if (
    startDate &&
    endDate &&
    startDate <= endDate &&
    !findFirstWorkDate({ startDate, endDate, workDays: resolveWorkDays(job) })
  ) {
    errors.workDays = 'Choose a work day that falls within these dates.';
  }
  return errors;
}

/** The job rules, run by the form and again by the server. */
export function findJobErrors(job: JobFields, context: JobRuleContext): JobErrors {
  return {
    ...(context.isPosting && findPostingErrors(job, context)),
    ...findValueErrors(job, context.minimumRateCents),
  };
}

export interface JobEstimate extends InvoiceTotals {
  workDateCount: number;
  minutesPerDay: number;
}

/** Estimates the cost if every seat is filled. Returns null while the schedule or rate is unusable. */
export function estimateJobCost(job: JobFields): JobEstimate | null {
  const { startDate, endDate, dailyStart, dailyEnd, rateCents } = job;
  if (!startDate || !endDate || !dailyStart || !dailyEnd || !rateCents) return null;
  const errors = findValueErrors(job, 0);
  if (errors.endDate ?? errors.dailyEnd ?? errors.rateCents) return null;

  const schedule = { startDate, endDate, dailyStart, dailyEnd, workDays: resolveWorkDays(job) };
  const workDateCount = countWorkDates(schedule);
  const minutesPerDay = roundToQuarterHour(getScheduledMinutes(schedule));
  const subtotalCents =
    timecardAmountCents(minutesPerDay, rateCents) * workDateCount * job.traineesNeeded;
  return { workDateCount, minutesPerDay, ...invoiceTotals([subtotalCents]) };
}
