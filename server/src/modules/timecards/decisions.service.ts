import { Injectable } from '@nestjs/common';
import {
  appPaths,
  canTransition,
  formatDay,
  type ParsedInput,
  TIMECARD_TRANSITIONS,
} from '@wirehand/core';
import { Any, DataSource, type EntityManager } from 'typeorm';
import {
  getTenantScope,
  type MemberCaller,
  type UserCaller,
} from '../../platform/access/caller.ts';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import type { NotificationContent } from '../notifications/notifier.ts';
import { assertHoursFinal, canDispute, createDecisionValues } from './decision-rules.ts';
import { TimecardLog } from './timecard-log.ts';
import { Timecard, timecardRecords } from './timecard.entity.ts';

@Injectable()
export class DecisionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly log: TimecardLog,
    private readonly notifier: AudienceNotifier,
  ) {}

  async approveTimecard(
    caller: UserCaller,
    { timecardId, version }: ParsedInput<'approveTimecard'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const card = await timecardRecords.lock(manager, {
        id: timecardId,
        ...getTenantScope(caller),
      });
      if (!canTransition(TIMECARD_TRANSITIONS, card.status, 'approved'))
        throw await this.log.createAlreadyDecidedError(manager, card);
      assertHoursFinal(card, version);
      await this.markApproved(manager, caller, [card]);
    });
  }

  approveTimecards(
    member: MemberCaller,
    { timecards }: ParsedInput<'approveTimecards'>,
  ): Promise<{ approvedCount: number }> {
    const seenVersions = new Map(timecards.map(({ timecardId, version }) => [timecardId, version]));
    return this.dataSource.transaction(async (manager) => {
      const cards = await manager.find(Timecard, {
        where: {
          id: Any([...seenVersions.keys()]),
          contractorId: member.contractor.id,
          status: 'pending',
          isOnClock: false,
        },
        order: { id: 'ASC' },
        lock: ROW_LOCK,
      });
      const unchangedCards = cards.filter((card) => card.version === seenVersions.get(card.id));
      await this.markApproved(manager, member, unchangedCards);
      return { approvedCount: unchangedCards.length };
    });
  }

  async disputeTimecard(
    caller: UserCaller,
    { timecardId, reason }: ParsedInput<'disputeTimecard'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const card = await timecardRecords.lock(manager, {
        id: timecardId,
        ...getTenantScope(caller),
      });
      if (!canDispute(card, caller.role))
        throw await this.log.createAlreadyDecidedError(manager, card);
      await manager.update(Timecard, timecardId, {
        status: 'disputed',
        disputeReason: reason,
        decidedAt: null,
        approvedBy: null,
      });
      await this.log.recordChange(manager, caller, [card], {
        action: 'timecard.disputed',
        summary: card.status === 'pending' ? 'Disputed the timecard' : 'Reopened the timecard',
        note: reason,
      });

      const content: NotificationContent = {
        category: 'timecards',
        title: `The timecard for ${formatDay(card.workDate)} is disputed`,
        body: reason,
        link: appPaths.timecard(timecardId),
        quotedUserId: caller.userId,
      };
      if (caller.role === 'admin')
        await this.notifier.notifyMembers(manager, [
          { ...content, contractorId: card.contractorId },
        ]);
      else await this.notifier.notifyAdmins(manager, content);
    });
  }

  private async markApproved(
    manager: EntityManager,
    caller: UserCaller,
    cards: Timecard[],
  ): Promise<void> {
    await manager.update(
      Timecard,
      { id: Any(cards.map(({ id }) => id)) },
      createDecisionValues('approved', caller.userId, this.clock.now()),
    );
    await this.log.recordChange(manager, caller, cards, {
      action: 'timecard.approved',
      summary: 'Approved the timecard',
    });
  }
}
