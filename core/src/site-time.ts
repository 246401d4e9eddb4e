// Time zone conversion. Call these on the server only: Hermes lacks the Intl support they need.
import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const SITE_TIME_ZONE = 'America/Los_Angeles';

const MAX_CACHED_OFFSETS = 10_000;
const offsetMinutesByHour = new Map<number, number>();

/** Cached because Intl is slow, and by hour because the site's offset changes only on the hour. */
function getSiteOffsetMinutes(instant: Date): number {
  const epochHour = Math.floor(instant.getTime() / millisecondsInHour);
  const offsetMinutes = offsetMinutesByHour.get(epochHour) ?? tzOffset(SITE_TIME_ZONE, instant);
  if (offsetMinutesByHour.size >= MAX_CACHED_OFFSETS) offsetMinutesByHour.clear();
  offsetMinutesByHour.set(epochHour, offsetMinutes);
  return offsetMinutes;
}

/**
 * Formats an instant as ISO 8601 with the site's offset, such as `2027-01-08T07:00:00.000-08:00`.
 * The API sends every instant this way, so the app reads site time without converting zones.
 */
export function toSiteTimestamp(instant: Date): string;
export function toSiteTimestamp(instant: Date | null): string | null;
export function toSiteTimestamp(instant: Date | null): string | null {
  if (instant === null) return null;
  const offsetMinutes = getSiteOffsetMinutes(instant);
  const wallClock = new Date(instant.getTime() + offsetMinutes * millisecondsInMinute);
  const hoursBehindUtc = String(-offsetMinutes / 60).padStart(2, '0');
  return `${wallClock.toISOString().slice(0, -1)}-${hoursBehindUtc}:00`;
}

/** Returns the `YYYY-MM-DD` date at the site for an instant. */
export function toSiteDate(instant: Date): string {
  return toSiteTimestamp(instant).slice(0, 10);
}

/** Returns the instant at which clocks in `timeZone` show `date` (`YYYY-MM-DD`) and `time` (`HH:mm`). */
export function toInstant(date: string, time: string, timeZone: string = SITE_TIME_ZONE): Date {
  const wallClock = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime());
}
