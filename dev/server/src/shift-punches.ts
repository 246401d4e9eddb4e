import type { Position, Punch, PunchKind } from '@wirehand/core';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** Returns the punches of one shift, with a 30-minute meal after four hours if it lasts over five. */
export function createShiftPunches(
  assignmentId: string,
  position: Partial<Position>,
  clockInAt: Date,
  clockOutAt: Date,
): (Partial<Position> & Punch & { assignmentId: string })[] {
  const times: [PunchKind, Date][] = [['in', clockInAt]];
  if (differenceInMinutes(clockOutAt, clockInAt) > 300)
    times.push(
      ['break_start', addMinutes(clockInAt, 240)],
      ['break_end', addMinutes(clockInAt, 270)],
    );
  times.push(['out', clockOutAt]);
  return times.map(([kind, at]) => ({
    assignmentId,
    kind,
    at: at.toISOString(),
    lat: position.lat,
    lng: position.lng,
  }));
}
