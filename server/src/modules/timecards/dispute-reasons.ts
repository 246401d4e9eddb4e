import { type DayTally, type SequenceProblem, toEpochMinute } from '@wirehand/core';

const SEQUENCE_REASONS: Record<SequenceProblem, string> = {
  missing_clock_in: 'A clock-in is missing.',
  missing_clock_out: 'A clock-out is missing.',
  unended_break: 'A break was started and never ended.',
  unstarted_break: 'A break was ended without being started.',
  stint_too_long: 'The trainee was on the clock for more than 16 hours.',
};

/** Returns why a finished or overdue work day needs an admin, or null when it does not. */
export function findAutomaticDisputeReason(
  day: DayTally,
  hasOverlap: boolean,
  assignmentEndedAt: Date | null,
): string | null {
  if (day.problem) return SEQUENCE_REASONS[day.problem];
  if (hasOverlap)
    return "These times overlap another of the trainee's timecards. The overlap isn't counted.";
  const endMinute = assignmentEndedAt
    ? toEpochMinute(assignmentEndedAt.toISOString())
    : Number.POSITIVE_INFINITY;
  return day.stints.some(({ start }) => start > endMinute)
    ? 'The trainee clocked in after the assignment ended.'
    : null;
}
