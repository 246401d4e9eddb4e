import { isDeepStrictEqual } from 'node:util';
import { computeWeekWages, sumBy } from '@wirehand/core';
import type { Payout } from './payout.entity.ts';
import type { TraineeWeek } from './trainee-weeks.ts';

export type PayoutDraft = Omit<Payout, 'id' | 'paidAt' | 'reference'>;

function listUncoveredMinutes({
  decidedCards,
  paidPayouts,
}: TraineeWeek): Payout['coveredMinutes'] {
  const paidRanges = paidPayouts.flatMap((payout) => payout.coveredMinutes);
  return decidedCards.flatMap(({ id: timecardId, paidMinutes }) => {
    const from = Math.max(
      0,
      ...paidRanges.filter((range) => range.timecardId === timecardId).map((range) => range.to),
    );
    return paidMinutes > from ? [{ timecardId, from, to: paidMinutes }] : [];
  });
}

/** Recomputes the whole week and subtracts what was paid. `grossCents` is negative after an overpayment. */
export function draftPayout(week: TraineeWeek): PayoutDraft {
  const { minutes, wagesCents, averageWageCents } = computeWeekWages(week.decidedCards);
  const adjustmentCents = sumBy(week.adjustments, (adjustment) => adjustment.amountCents);
  const { paidPayouts } = week;
  const paidAdjustmentIds = paidPayouts.flatMap((payout) => payout.adjustmentIds);
  return {
    traineeId: week.traineeId,
    weekStart: week.weekStart,
    sequence: paidPayouts.length + 1,
    regularMinutes: minutes.regular - sumBy(paidPayouts, (payout) => payout.regularMinutes),
    overtimeMinutes: minutes.overtime - sumBy(paidPayouts, (payout) => payout.overtimeMinutes),
    doubleTimeMinutes:
      minutes.doubleTime - sumBy(paidPayouts, (payout) => payout.doubleTimeMinutes),
    averageWageCents,
    adjustmentCents: adjustmentCents - sumBy(paidPayouts, (payout) => payout.adjustmentCents),
    grossCents: wagesCents + adjustmentCents - sumBy(paidPayouts, (payout) => payout.grossCents),
    coveredMinutes: listUncoveredMinutes(week),
    adjustmentIds: week.adjustments
      .map(({ id }) => id)
      .filter((id) => !paidAdjustmentIds.includes(id)),
  };
}

/** Whether the stored unpaid payout must be created, replaced or removed to match `draft`. */
export function isPayoutStale(unpaidPayout: Payout | null, draft: PayoutDraft): boolean {
  if (!unpaidPayout) return draft.grossCents > 0;
  const { id: _id, paidAt: _paidAt, reference: _reference, ...storedDraft } = unpaidPayout;
  return !isDeepStrictEqual(storedDraft, draft);
}
