import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { toSiteDate } from '../site-time.ts';
import type { PunchKind } from '../statuses.ts';

export interface Punch {
  kind: PunchKind;
  /** An ISO 8601 instant. */
  at: string;
}

const TIE_ORDER: PunchKind[] = ['break_end', 'out', 'in', 'break_start'];
export const REPEAT_WINDOW_MS = 2 * millisecondsInMinute;
const SAME_DAY_GAP_MS = 2 * millisecondsInHour;
/** Past this gap, a punch starts its own day instead of joining a stint that was never closed. */
const OPEN_STINT_GAP_MS = 48 * millisecondsInHour;

function getGapMs(earlier: Punch, later: Punch): number {
  return Date.parse(later.at) - Date.parse(earlier.at);
}

function sortPunches<Item extends Punch>(punches: readonly Item[]): Item[] {
  return [...punches].sort(
    (first, second) =>
      getGapMs(second, first) || TIE_ORDER.indexOf(first.kind) - TIE_ORDER.indexOf(second.kind),
  );
}

/** Whether two punches are one action recorded twice. */
function isRepeatedPunch(first: Punch, second: Punch): boolean {
  return first.kind === second.kind && Math.abs(getGapMs(first, second)) <= REPEAT_WINDOW_MS;
}

/** Sorts the punches and keeps the first of each run of repeats. */
export function removeRepeatedPunches<Item extends Punch>(punches: readonly Item[]): Item[] {
  const distinctPunches: Item[] = [];
  for (const punch of sortPunches(punches)) {
    const previous = distinctPunches.at(-1);
    if (!previous || !isRepeatedPunch(previous, punch)) distinctPunches.push(punch);
  }
  return distinctPunches;
}

function continuesWorkDay(previous: Punch, punch: Punch, isStintOpen: boolean): boolean {
  const gapMs = getGapMs(previous, punch);
  if (punch.kind !== 'in') return gapMs <= (isStintOpen ? OPEN_STINT_GAP_MS : SAME_DAY_GAP_MS);
  return isRepeatedPunch(previous, punch) || (previous.kind === 'out' && gapMs <= SAME_DAY_GAP_MS);
}

/** Assigns every punch to the site date of the clock-in that began its work day. Groups are sorted. */
export function groupPunchesByWorkDate<Item extends Punch>(
  punches: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  let previous: Item | null = null;
  let currentGroup: Item[] = [];
  let isStintOpen = false;

  for (const punch of sortPunches(punches)) {
    if (!previous || !continuesWorkDay(previous, punch, isStintOpen)) {
      const workDate = toSiteDate(new Date(punch.at));
      currentGroup = groups.get(workDate) ?? [];
      groups.set(workDate, currentGroup);
      isStintOpen = false;
    }
    currentGroup.push(punch);
    if (punch.kind === 'in') isStintOpen = true;
    if (punch.kind === 'out') isStintOpen = false;
    previous = punch;
  }
  return groups;
}
