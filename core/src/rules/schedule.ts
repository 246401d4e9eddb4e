import { addCalendarDays, countDaysBetween, getWeekday } from '../calendar.ts';

export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface WorkCalendar extends DateRange {
  /** ISO weekdays: 1 is Monday. */
  workDays: number[];
}

export interface Schedule extends WorkCalendar {
  dailyStart: string;
  dailyEnd: string;
}

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

export function isWorkDate(calendar: WorkCalendar, date: string): boolean {
  return (
    date >= calendar.startDate &&
    date <= calendar.endDate &&
    calendar.workDays.includes(getWeekday(date))
  );
}

/** Restricts `calendar` to the dates that it shares with `range`. */
export function clampCalendar<Calendar extends DateRange>(
  calendar: Calendar,
  { startDate = calendar.startDate, endDate = calendar.endDate }: Partial<DateRange>,
): Calendar {
  return {
    ...calendar,
    startDate: startDate > calendar.startDate ? startDate : calendar.startDate,
    endDate: endDate < calendar.endDate ? endDate : calendar.endDate,
  };
}

export function findFirstWorkDate(calendar: WorkCalendar): string | null {
  for (let dayOffset = 0; dayOffset < 7; dayOffset++) {
    const date = addCalendarDays(calendar.startDate, dayOffset);
    if (isWorkDate(calendar, date)) return date;
  }
  return null;
}

export function countWorkDates({ startDate, endDate, workDays }: WorkCalendar): number {
  const firstWeekday = getWeekday(startDate);
  const lastDayOffset = countDaysBetween(startDate, endDate);
  let workDateCount = 0;
  for (let dayOffset = 0; dayOffset <= lastDayOffset; dayOffset++) {
    if (workDays.includes(((firstWeekday - 1 + dayOffset) % 7) + 1)) workDateCount++;
  }
  return workDateCount;
}

/** Monday to Friday, unless the range holds only weekend days. */
export function getDefaultWorkDays(range: DateRange): number[] {
  const hasWeekday = findFirstWorkDate({ ...range, workDays: MONDAY_TO_FRIDAY }) !== null;
  return hasWeekday || range.endDate < range.startDate ? MONDAY_TO_FRIDAY : WEEKEND;
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The length of a scheduled day, less the 30-minute meal that a day over five hours requires. */
export function getScheduledMinutes({ dailyStart, dailyEnd }: Schedule): number {
  const shiftMinutes = toMinuteOfDay(dailyEnd) - toMinuteOfDay(dailyStart);
  return shiftMinutes > 300 ? shiftMinutes - 30 : shiftMinutes;
}

/** Whether both schedules need the same person at the same moment. */
export function doSchedulesOverlap(first: Schedule, second: Schedule): boolean {
  if (first.dailyStart >= second.dailyEnd || second.dailyStart >= first.dailyEnd) return false;
  const sharedWorkDays = first.workDays.filter((weekday) => second.workDays.includes(weekday));
  return findFirstWorkDate({ ...clampCalendar(first, second), workDays: sharedWorkDays }) !== null;
}
