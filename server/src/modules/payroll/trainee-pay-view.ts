import {
  computeWeekWages,
  findMealViolation,
  groupBy,
  sumBy,
  toSiteTimestamp,
  type TraineePay,
} from '@wirehand/core';
import { listPayouts, type TraineeWeek } from './trainee-weeks.ts';

export function listMealFlags({ decidedCards, adjustments }: TraineeWeek): TraineePay['mealFlags'] {
  return [...groupBy(decidedCards, (card) => card.workDate)].flatMap(([workDate, cards]) => {
    const violation = findMealViolation(cards.flatMap((card) => card.paidIntervals));
    const hasPremium = adjustments.some((adjustment) => adjustment.mealPremiumDate === workDate);
    return violation ? [{ workDate, violation, hasPremium }] : [];
  });
}

export function toTraineePay(week: TraineeWeek): TraineePay {
  const { minutes, wagesCents } = computeWeekWages(week.decidedCards);
  const grossCents = wagesCents + sumBy(week.adjustments, (adjustment) => adjustment.amountCents);
  const paidCents = sumBy(week.paidPayouts, (payout) => payout.grossCents);
  return {
    traineeId: week.traineeId,
    traineeName: week.traineeName,
    minutes,
    grossCents,
    dueCents: Math.max(0, grossCents - paidCents),
    // A reopened card drops out of the gross only until it is decided again.
    overpaidCents: week.undecidedCards.length === 0 ? Math.max(0, paidCents - grossCents) : 0,
    undecidedCardCount: week.undecidedCards.length,
    undecidedMinutes: sumBy(week.undecidedCards, (card) => card.paidMinutes),
    mealFlags: listMealFlags(week),
    adjustments: week.adjustments.map(({ id, amountCents, reason }) => ({
      id,
      amountCents,
      reason,
      isPaid: week.paidPayouts.some((payout) => payout.adjustmentIds.includes(id)),
    })),
    payouts: listPayouts(week).map((payout) => ({
      id: payout.id,
      grossCents: payout.grossCents,
      isTopUp: payout.sequence > 1,
      paidAt: toSiteTimestamp(payout.paidAt),
      reference: payout.reference,
    })),
  };
}
