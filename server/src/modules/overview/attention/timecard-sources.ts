import {
  addCalendarDays,
  appPaths,
  type AttentionItem,
  formatDay,
  getWeekStart,
  toSiteDate,
} from '@wirehand/core';
import { type EntityManager, LessThan, type SelectQueryBuilder } from 'typeorm';
import { selectColumns } from '../../../platform/database/query-helpers.ts';
import { Timecard } from '../../timecards/timecard.entity.ts';
import { Trainee, TRAINEE_NAME_SQL } from '../../trainees/trainee.entity.ts';
import { type AttentionSource, MAX_ITEMS_PER_SOURCE } from './attention-source.ts';

const WAGES_OVERDUE_DAYS = 3;

interface CardRow extends Pick<Timecard, 'id' | 'workDate' | 'disputeReason'> {
  traineeName: string;
}

function selectCards(manager: EntityManager): SelectQueryBuilder<Timecard> {
  return manager
    .createQueryBuilder(Timecard, 'card')
    .innerJoin(Trainee, 'trainee', 'trainee.id = card.traineeId')
    .select(selectColumns('card', ['id', 'workDate', 'disputeReason']))
    .addSelect(TRAINEE_NAME_SQL, 'traineeName')
    .orderBy('card.workDate')
    .limit(MAX_ITEMS_PER_SOURCE);
}

function toItem(card: CardRow, heading: string, detail: string): AttentionItem {
  return {
    topic: 'timecard',
    title: `${heading}: ${card.traineeName}, ${formatDay(card.workDate)}`,
    detail,
    link: appPaths.timecard(card.id),
  };
}

/** Undecided cards dated before this are three or more days past the end of their week. */
function getWagesOverdueBefore(now: Date): string {
  return getWeekStart(addCalendarDays(toSiteDate(now), -WAGES_OVERDUE_DAYS));
}

async function listDisputes(manager: EntityManager, now: Date): Promise<AttentionItem[]> {
  const cards = await selectCards(manager).where({ status: 'disputed' }).getRawMany<CardRow>();
  const overdueBefore = getWagesOverdueBefore(now);
  return cards.map((card) =>
    toItem(
      card,
      card.workDate < overdueBefore ? 'Disputed, wages still due' : 'Disputed',
      card.disputeReason ?? '',
    ),
  );
}

async function listOverduePendingCards(
  manager: EntityManager,
  now: Date,
): Promise<AttentionItem[]> {
  const cards = await selectCards(manager)
    .where({ status: 'pending', workDate: LessThan(getWagesOverdueBefore(now)) })
    .getRawMany<CardRow>();
  return cards.map((card) =>
    toItem(card, 'Wages still due', "The trainee can't be paid until this timecard is decided."),
  );
}

async function listCardsOfLockedShops(manager: EntityManager): Promise<AttentionItem[]> {
  const cards = await selectCards(manager)
    .where({ status: 'pending' })
    .andWhere(
      `card.contractorId = ANY (ARRAY(SELECT id FROM contractors WHERE status <> 'approved'))`,
    )
    .getRawMany<CardRow>();
  return cards.map((card) =>
    toItem(card, 'Pending at a locked shop', "The shop can't review this timecard itself."),
  );
}

export const TIMECARD_SOURCES: AttentionSource[] = [
  listDisputes,
  listOverduePendingCards,
  listCardsOfLockedShops,
];
