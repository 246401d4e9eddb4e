import { formatTraineeName, getWeekEnd, groupBy } from '@wirehand/core';
import { Any, Between, type EntityManager } from 'typeorm';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import { DECIDED_STATUSES, Timecard, UNDECIDED_STATUSES } from '../timecards/timecard.entity.ts';
import { Trainee } from '../trainees/trainee.entity.ts';
import { PayAdjustment } from './pay-adjustment.entity.ts';
import { Payout } from './payout.entity.ts';

const CARD_COLUMNS = [
  'id',
  'traineeId',
  'contractorId',
  'status',
  'workDate',
  'paidMinutes',
  'paidIntervals',
  'wageCents',
  'amountCents',
  'isInPayroll',
] as const;
export type PayrollCard = Pick<Timecard, (typeof CARD_COLUMNS)[number]>;

/** Everything that determines one trainee's pay for one week, across all shops. */
export interface TraineeWeek {
  traineeId: string;
  traineeName: string;
  weekStart: string;
  decidedCards: PayrollCard[];
  undecidedCards: PayrollCard[];
  adjustments: PayAdjustment[];
  paidPayouts: Payout[];
  unpaidPayout: Payout | null;
}

export interface PayrollScope {
  weekStart: string;
  traineeId?: string;
}

/** Loads the week of every trainee in `scope` who has cards, adjustments or payouts, sorted by name. */
export async function loadTraineeWeeks(
  manager: EntityManager,
  { weekStart, ...traineeFilter }: PayrollScope,
): Promise<TraineeWeek[]> {
  const cards = await manager
    .createQueryBuilder(Timecard, 'card')
    .select(selectColumns('card', CARD_COLUMNS))
    .where({ ...traineeFilter, workDate: Between(weekStart, getWeekEnd(weekStart)) })
    .orderBy({ 'card.workDate': 'ASC', 'card.id': 'ASC' })
    .getRawMany<PayrollCard>();
  const adjustments = await manager.find(PayAdjustment, {
    where: { ...traineeFilter, weekStart },
    order: { id: 'ASC' },
  });
  const payouts = await manager.find(Payout, {
    where: { ...traineeFilter, weekStart },
    order: { sequence: 'ASC' },
  });

  const cardsByTrainee = groupBy(cards, (card) => card.traineeId);
  const adjustmentsByTrainee = groupBy(adjustments, (adjustment) => adjustment.traineeId);
  const payoutsByTrainee = groupBy(payouts, (payout) => payout.traineeId);
  const trainees = await manager.find(Trainee, {
    select: { id: true, firstName: true, lastInitial: true },
    where: {
      id: Any([
        ...cardsByTrainee.keys(),
        ...adjustmentsByTrainee.keys(),
        ...payoutsByTrainee.keys(),
      ]),
    },
    order: { firstName: 'ASC', id: 'ASC' },
  });

  return trainees.map((trainee) => {
    const ownCards: PayrollCard[] = cardsByTrainee.get(trainee.id) ?? [];
    const ownPayouts: Payout[] = payoutsByTrainee.get(trainee.id) ?? [];
    return {
      traineeId: trainee.id,
      traineeName: formatTraineeName(trainee),
      weekStart,
      decidedCards: ownCards.filter(({ status }) => DECIDED_STATUSES.includes(status)),
      undecidedCards: ownCards.filter(({ status }) => UNDECIDED_STATUSES.includes(status)),
      adjustments: adjustmentsByTrainee.get(trainee.id) ?? [],
      paidPayouts: ownPayouts.filter(({ paidAt }) => paidAt !== null),
      unpaidPayout: ownPayouts.find(({ paidAt }) => paidAt === null) ?? null,
    };
  });
}

export function listPayouts({ paidPayouts, unpaidPayout }: TraineeWeek): Payout[] {
  return unpaidPayout ? [...paidPayouts, unpaidPayout] : paidPayouts;
}
