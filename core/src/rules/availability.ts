import { getWeekEnd, getWeekStart } from '../calendar.ts';
import { sumBy } from '../collections.ts';
import type { Candidate } from '../contract/matching.ts';
import { formatDate, formatDateRange } from '../format.ts';
import type { TraineePreferenceKind } from '../statuses.ts';
import {
  clampCalendar,
  countWorkDates,
  type DateRange,
  doSchedulesOverlap,
  findFirstWorkDate,
  getScheduledMinutes,
  type Schedule,
} from './schedule.ts';

export interface TraineeCommitments {
  preference: TraineePreferenceKind | null;
  certificatesValidThrough: string | null;
  timeOff: DateRange[];
  /** The jobs of the trainee's offered, accepted and active assignments. */
  bookings: (Schedule & { id: string; title: string })[];
}

export type Availability = Pick<Candidate, 'blocker' | 'warning' | 'bookedMinutes'>;

function findBlocker(
  job: Schedule & { id: string },
  trainee: TraineeCommitments,
  today: string,
): string | null {
  if (trainee.bookings.some((booking) => booking.id === job.id)) return 'Already on this job';
  if (trainee.preference === 'blocked') return 'The shop asked not to send this trainee again';
  if (trainee.certificatesValidThrough && trainee.certificatesValidThrough < today) {
    return `Certificate expired ${formatDate(trainee.certificatesValidThrough)}`;
  }
  const timeOff = trainee.timeOff.find((range) => findFirstWorkDate(clampCalendar(job, range)));
  if (timeOff) return `Time off ${formatDateRange(timeOff.startDate, timeOff.endDate)}`;
  const conflict = trainee.bookings.find((booking) => doSchedulesOverlap(job, booking));
  if (conflict)
    return `Booked on ${conflict.title}, ${formatDateRange(conflict.startDate, conflict.endDate)}`;
  return null;
}

/** Judges an eligible trainee against the part of `job` that lies on or after `today`. */
export function assessAvailability(
  job: Schedule & { id: string },
  trainee: TraineeCommitments,
  today: string,
): Availability {
  const remainingJob = clampCalendar(job, { startDate: today });
  const weekStart = getWeekStart(remainingJob.startDate);
  const week = { startDate: weekStart, endDate: getWeekEnd(weekStart) };
  const validThrough = trainee.certificatesValidThrough;
  const expiresMidJob =
    validThrough !== null && validThrough >= today && validThrough < job.endDate;
  return {
    blocker: findBlocker(remainingJob, trainee, today),
    warning: expiresMidJob
      ? `Certificate expires ${formatDate(validThrough)}, before the job ends`
      : null,
    bookedMinutes: sumBy(
      trainee.bookings,
      (booking) => countWorkDates(clampCalendar(booking, week)) * getScheduledMinutes(booking),
    ),
  };
}
