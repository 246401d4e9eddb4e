import { Injectable } from '@nestjs/common';
import {
  appPaths,
  AUTO_APPROVAL_HOURS,
  formatCount,
  formatDateTime,
  formatHours,
  formatMoney,
  sumBy,
  toSiteTimestamp,
} from '@wirehand/core';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import {
  And,
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  IsNull,
  LessThanOrEqual,
  MoreThan,
} from 'typeorm';
import { SYSTEM_ACTOR } from '../../platform/audit/audit.service.ts';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { processEach } from '../../platform/sweeps/process-each.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { createDecisionValues } from './decision-rules.ts';
import { TimecardLog } from './timecard-log.ts';
import { Timecard } from './timecard.entity.ts';

const REMINDER_HOURS = 24;
/** A reminder this late still counts as full notice: sweeps run on a schedule, not on the instant. */
const REMINDER_TOLERANCE_MINUTES = 15;

function describeCards(cards: Timecard[]): string {
  return `${formatHours(sumBy(cards, (card) => card.minutesWorked))}, ${formatMoney(sumBy(cards, (card) => card.amountCents))}`;
}

function getLink([firstCard, ...otherCards]: [Timecard, ...Timecard[]]): string {
  return otherCards.length === 0 ? appPaths.timecard(firstCard.id) : appPaths.timecards;
}

@Injectable()
export class AutoApprovalSweeps {
  constructor(
    private readonly dataSource: DataSource,
    private readonly log: TimecardLog,
    private readonly notifier: AudienceNotifier,
  ) {}

  @Sweep('timecards')
  sendApprovalReminders(now: Date): Promise<void> {
    const where = {
      remindedAt: IsNull(),
      autoApproveAt: And(MoreThan(now), LessThanOrEqual(addHours(now, REMINDER_HOURS))),
    };
    return this.processDueCardsByShop(where, async (manager, cards) => {
      const [{ contractorId }] = cards;
      await manager.update(
        Timecard,
        cards.map(({ id }) => id),
        { remindedAt: now },
      );

      const earliestDeadline = new Date(
        Math.min(...cards.map((card) => card.autoApproveAt.getTime())),
      );
      const canReview = await manager.existsBy(Contractor, {
        id: contractorId,
        status: 'approved',
      });
      await this.notifier.notifyMembers(manager, [
        {
          contractorId,
          category: 'auto_approval',
          title: `${formatCount(cards.length, 'timecard')} will be approved automatically`,
          body: `${describeCards(cards)}. ${canReview ? 'Approve or dispute' : 'If the hours are wrong, message support'} by ${formatDateTime(toSiteTimestamp(earliestDeadline))}.`,
          link: canReview ? getLink(cards) : appPaths.messages,
        },
      ]);
    });
  }

  @Sweep('timecards')
  autoApproveTimecards(now: Date): Promise<void> {
    return this.processDueCardsByShop(
      { autoApproveAt: LessThanOrEqual(now) },
      async (manager, cards) => {
        for (const card of cards) {
          const noticeMinutes = card.remindedAt
            ? differenceInMinutes(card.autoApproveAt, card.remindedAt)
            : 0;
          const hadShortNotice = noticeMinutes < REMINDER_HOURS * 60 - REMINDER_TOLERANCE_MINUTES;
          await manager.update(Timecard, card.id, {
            ...createDecisionValues('approved', null, card.autoApproveAt),
            hadShortNotice,
          });
          await this.log.recordChange(manager, SYSTEM_ACTOR, [card], {
            action: 'timecard.approved',
            summary: `Approved automatically after ${AUTO_APPROVAL_HOURS} hours`,
            at: card.autoApproveAt,
          });
        }
        await this.notifier.notifyMembers(manager, [
          {
            contractorId: cards[0].contractorId,
            category: 'auto_approval',
            title: `${formatCount(cards.length, 'timecard was', 'timecards were')} approved automatically`,
            body: `${describeCards(cards)} will be on your next invoice.`,
            link: getLink(cards),
          },
        ]);
      },
    );
  }

  /** Locks and processes each shop's due cards in one transaction, so that a shop gets one notification. */
  private async processDueCardsByShop(
    dueCondition: FindOptionsWhere<Timecard>,
    processCards: (manager: EntityManager, cards: [Timecard, ...Timecard[]]) => Promise<void>,
  ): Promise<void> {
    const where: FindOptionsWhere<Timecard> = {
      ...dueCondition,
      status: 'pending',
      isOnClock: false,
    };
    const shops = await this.dataSource
      .createQueryBuilder(Timecard, 'card')
      .select('card.contractorId', 'contractorId')
      .distinct()
      .where(where)
      .getRawMany<{ contractorId: string }>();
    await processEach(shops, ({ contractorId }) =>
      this.dataSource.transaction(async (manager) => {
        const [firstCard, ...otherCards] = await manager.find(Timecard, {
          where: { ...where, contractorId },
          order: { id: 'ASC' },
          lock: ROW_LOCK,
        });
        if (firstCard) await processCards(manager, [firstCard, ...otherCards]);
      }),
    );
  }
}
