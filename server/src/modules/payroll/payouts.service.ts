import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  formatMoney,
  formatWeek,
  getWeekEnd,
  type ParsedInput,
  type RouteOutput,
  toSiteDate,
} from '@wirehand/core';
import {
  Any,
  Between,
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  In,
  IsNull,
  LessThanOrEqual,
} from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { insertRows } from '../../platform/database/insert-rows.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { acquireBillingLock, InvoicingService } from '../invoices/invoicing.service.ts';
import { DECIDED_STATUSES, Timecard } from '../timecards/timecard.entity.ts';
import { draftPayout, isPayoutStale } from './payout-draft.ts';
import { Payout } from './payout.entity.ts';
import { loadTraineeWeeks, type PayrollScope } from './trainee-weeks.ts';

/** The admin's batch bills every decided card dated up to the end of the week. */
export function getBatchCardFilter(weekStart: string): FindOptionsWhere<Timecard> {
  return { workDate: LessThanOrEqual(getWeekEnd(weekStart)) };
}

export function isWeekClosed(weekStart: string, now: Date): boolean {
  return getWeekEnd(weekStart) < toSiteDate(now);
}

@Injectable()
export class PayoutsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly invoicing: InvoicingService,
  ) {}

  async buildBatch(
    admin: UserCaller,
    weekStart: string,
  ): Promise<RouteOutput<'buildPayrollBatch'>> {
    if (!isWeekClosed(weekStart, this.clock.now()))
      throw new ConflictError("This week isn't over yet. Build its batch from Monday on.");
    return this.dataSource.transaction(async (manager) => {
      await acquireBillingLock(manager);
      // Marked before payouts are computed: a card decided in between stays flagged for the next batch.
      await manager.update(
        Timecard,
        {
          workDate: Between(weekStart, getWeekEnd(weekStart)),
          status: In(DECIDED_STATUSES),
          isInPayroll: false,
        },
        { isInPayroll: true },
      );
      return {
        invoiceCount: await this.invoicing.createInvoices(manager, admin, {
          weekStart,
          isScheduled: false,
          cardFilter: getBatchCardFilter(weekStart),
        }),
        payoutCount: await this.refreshPayouts(manager, { weekStart }),
      };
    });
  }

  /**
   * Replaces the stale unpaid payouts in `scope` and returns how many were written. A replacement
   * has a new id, so an outdated amount cannot be marked as paid. The caller holds the billing lock.
   */
  async refreshPayouts(manager: EntityManager, scope: PayrollScope): Promise<number> {
    const weeks = await loadTraineeWeeks(manager, scope);
    const changes = weeks
      .map((week) => ({ stored: week.unpaidPayout, draft: draftPayout(week) }))
      .filter(({ stored, draft }) => isPayoutStale(stored, draft));
    const payouts = changes
      .filter(({ draft }) => draft.grossCents > 0)
      .map(({ draft }) => ({ ...draft, id: randomUUID() }));
    await manager.delete(Payout, { id: Any(changes.flatMap(({ stored }) => stored?.id ?? [])) });
    await insertRows(manager, Payout, payouts);
    return payouts.length;
  }

  async markPayoutsPaid(
    admin: UserCaller,
    { payoutIds, reference }: ParsedInput<'markPayoutsPaid'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await acquireBillingLock(manager);
      const where = { id: Any(payoutIds), paidAt: IsNull() };
      const payouts = await manager.findBy(Payout, where);
      if (payouts.length < new Set(payoutIds).size)
        throw new ConflictError(
          'A payout was just changed or marked as paid. Check the amounts again.',
        );
      await manager.update(Payout, where, { paidAt: this.clock.now(), reference });
      await this.audit.recordChanges(
        manager,
        admin,
        payouts.map((payout) => ({
          action: 'trainee.payout_paid',
          summary: `Marked ${formatMoney(payout.grossCents)} as paid for ${formatWeek(payout.weekStart)}`,
          note: reference,
          subjectId: payout.traineeId,
          contractorId: null,
        })),
      );
    });
  }
}
