import type { Clock } from '@wirehand/server/ports/clock';

/** A clock that runs at real speed from whatever instant it was last set to. */
export class AdjustableClock implements Clock {
  constructor(public offsetMs = 0) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
