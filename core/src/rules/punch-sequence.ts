import type { PunchKind } from '../statuses.ts';
import { type MinuteInterval, toEpochMinute } from './intervals.ts';
import { type Punch, removeRepeatedPunches } from './punch-grouping.ts';

export const MAX_STINT_MINUTES = 16 * 60;

export type SequenceProblem =
  'missing_clock_in' | 'missing_clock_out' | 'unended_break' | 'unstarted_break' | 'stint_too_long';

export interface WorkPeriods {
  /** Each clock-in to its clock-out, breaks included. */
  stints: MinuteInterval[];
  breaks: MinuteInterval[];
}

/** When `problem` is set the periods are empty: hours are never guessed. */
export interface PunchSequence extends WorkPeriods {
  problem: SequenceProblem | null;
}

/** Checks one step of the sequence. The day starts as if after an `out`, and ends as if before an `in`. */
function findStepProblem(previousKind: PunchKind, kind: PunchKind): SequenceProblem | null {
  if (previousKind === 'out') return kind === 'in' ? null : 'missing_clock_in';
  if (previousKind === 'break_start') return kind === 'break_end' ? null : 'unended_break';
  if (kind === 'in') return 'missing_clock_out';
  return kind === 'break_end' ? 'unstarted_break' : null;
}

function createBrokenSequence(problem: SequenceProblem): PunchSequence {
  return { problem, stints: [], breaks: [] };
}

/** Pairs one work day's punches, given in any order, into stints and breaks. */
export function parsePunchSequence(punches: readonly Punch[]): PunchSequence {
  const stints: MinuteInterval[] = [];
  const breaks: MinuteInterval[] = [];
  let previousKind: PunchKind = 'out';
  let stintStart = 0;
  let breakStart = 0;

  for (const punch of removeRepeatedPunches(punches)) {
    const problem = findStepProblem(previousKind, punch.kind);
    if (problem) return createBrokenSequence(problem);

    const minute = toEpochMinute(punch.at);
    if (punch.kind === 'in') stintStart = minute;
    if (punch.kind === 'break_start') breakStart = minute;
    if (punch.kind === 'break_end') breaks.push({ start: breakStart, end: minute });
    if (punch.kind === 'out') stints.push({ start: stintStart, end: minute });
    previousKind = punch.kind;
  }

  const finalProblem = findStepProblem(previousKind, 'in');
  if (finalProblem) return createBrokenSequence(finalProblem);
  if (stints.some(({ start, end }) => end - start > MAX_STINT_MINUTES))
    return createBrokenSequence('stint_too_long');
  return { problem: null, stints, breaks };
}
