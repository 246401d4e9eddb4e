import {
  type JobSite,
  type PunchView,
  type TimecardHours,
  type TimecardSummary,
  toSiteTimestamp,
} from '@wirehand/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ClockEvent } from './clock-event.entity.ts';
import type { Timecard } from './timecard.entity.ts';

export const TIMECARD_SUMMARY_COLUMNS = [
  'id',
  'version',
  'status',
  'workDate',
  'flags',
  'isOnClock',
  'clockInAt',
  'clockOutAt',
  'minutesWorked',
  'amountCents',
  'autoApproveAt',
] as const;

export type TimecardSummaryRow = Pick<Timecard, (typeof TIMECARD_SUMMARY_COLUMNS)[number]> &
  Pick<TimecardSummary, 'jobTitle' | 'traineeName'>;

export function toTimecardHours(card: Pick<Timecard, keyof TimecardHours>): TimecardHours {
  return {
    clockInAt: toSiteTimestamp(card.clockInAt),
    clockOutAt: toSiteTimestamp(card.clockOutAt),
    minutesWorked: card.minutesWorked,
    amountCents: card.amountCents,
  };
}

export function toTimecardSummary(row: TimecardSummaryRow, now: Date): TimecardSummary {
  const isCountingDown = row.status === 'pending' && !row.isOnClock;
  return {
    id: row.id,
    version: row.version,
    status: row.status,
    workDate: row.workDate,
    jobTitle: row.jobTitle,
    traineeName: row.traineeName,
    flags: row.flags,
    isOnClock: row.isOnClock,
    minutesUntilAutoApproval: isCountingDown
      ? Math.max(0, differenceInMinutes(row.autoApproveAt, now))
      : null,
    ...toTimecardHours(row),
  };
}

export function toPunchView({
  id,
  kind,
  at,
  enteredBy,
  isSuperseded,
  lat,
  lng,
  distanceM,
  insideFence,
}: ClockEvent): PunchView {
  const hasLocation = lat !== null && lng !== null && distanceM !== null && insideFence !== null;
  return {
    id,
    kind,
    at: toSiteTimestamp(at),
    isManual: enteredBy !== null,
    isSuperseded,
    location: hasLocation ? { lat, lng, distanceM, insideFence } : null,
  };
}

export function toJobSite({
  id,
  title,
  lat,
  lng,
  geofenceM,
  dailyStart,
  dailyEnd,
}: JobSite): JobSite {
  return { id, title, lat, lng, geofenceM, dailyStart, dailyEnd };
}
