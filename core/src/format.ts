// Display formats shared by screens, emails and PDFs.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getWeekEnd } from './calendar.ts';

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** `123450` becomes `$1,234.50`. */
export function formatMoney(cents: number): string {
  return currencyFormat.format(cents / 100);
}

/** `465` becomes `7.75 h`. */
export function formatHours(minutes: number): string {
  return `${Number((minutes / 60).toFixed(2))} h`;
}

/** `formatCount(2, 'job')` returns `2 jobs`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Formats a `YYYY-MM-DD` date, or the date part of a site timestamp, with a date-fns pattern. */
export function formatDate(dateOrTimestamp: string, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(dateOrTimestamp.slice(0, 10)), pattern);
}

/** `2027-01-08` becomes `Fri, Jan 8`. */
export function formatDay(dateOrTimestamp: string): string {
  return formatDate(dateOrTimestamp, 'EEE, MMM d');
}

/** Returns `Jan 4 – Jan 10, 2027`, or a single date when both are equal. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'MMM d' : undefined)} – ${formatDate(endDate)}`;
}

export function formatWeek(weekStart: string): string {
  return formatDateRange(weekStart, getWeekEnd(weekStart));
}

/** Formats an `HH:mm` time, or the time part of a site timestamp, as `3:30 PM`. */
export function formatTime(timeOrTimestamp: string): string {
  const time = timeOrTimestamp.includes('T') ? timeOrTimestamp.slice(11, 16) : timeOrTimestamp;
  // A fixed date keeps the device's daylight saving changes out of the result.
  return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}

/** Formats a site timestamp as `Fri, Jan 8 at 3:30 PM`. */
export function formatDateTime(timestamp: string): string {
  return `${formatDay(timestamp)} at ${formatTime(timestamp)}`;
}

/** `+14155550134` becomes `(415) 555-0134`. */
export function formatPhone(e164Number: string): string {
  return e164Number.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export function formatTraineeName(trainee: { firstName: string; lastInitial: string }): string {
  return `${trainee.firstName} ${trainee.lastInitial}.`;
}

export function formatInvoiceNumber(invoiceNumber: number): string {
  return `WH-${String(invoiceNumber).padStart(5, '0')}`;
}

/** A shop has no legal name until the first onboarding step is saved. */
export function getShopName(shop: { legalName: string | null }): string {
  return shop.legalName ?? 'New shop';
}

export function formatDistance(meters: number): string {
  return meters < 1000 ? `${Math.round(meters)} m` : `${(meters / 1000).toFixed(1)} km`;
}

export function formatTimeRange(startTime: string, endTime: string): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}
