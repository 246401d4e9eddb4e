import { canTransition, TIMECARD_TRANSITIONS, type UserRole } from '@wirehand/core';
import { ConflictError } from '../../platform/http/errors.ts';
import type { Timecard } from './timecard.entity.ts';

export function createDecisionValues(
  status: 'approved' | 'resolved',
  approvedBy: string | null,
  decidedAt: Date,
): Partial<Timecard> {
  return { status, approvedBy, decidedAt, isFrozen: true, isInPayroll: false };
}

/** Refuses a decision on hours that are still changing, or that the user has not seen. */
export function assertHoursFinal(card: Timecard, seenVersion: number): void {
  if (card.isOnClock)
    throw new ConflictError('The trainee is back on the clock. Wait for the clock-out.');
  if (card.version !== seenVersion)
    throw new ConflictError('The hours just changed. Check them again first.');
}

/** Admins may reopen any card that is not invoiced. Shops dispute pending ones, or after short notice. */
export function canDispute(
  card: Pick<Timecard, 'status' | 'hadShortNotice'>,
  role: UserRole,
): boolean {
  if (role === 'admin') return canTransition(TIMECARD_TRANSITIONS, card.status, 'disputed');
  return card.status === 'pending' || (card.status === 'approved' && card.hadShortNotice);
}
