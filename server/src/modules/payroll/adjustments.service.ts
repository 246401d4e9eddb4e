import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  computeWeekWages,
  formatDay,
  formatMoney,
  formatWeek,
  getWeekStart,
  type ParsedInput,
} from '@wirehand/core';
import { ArrayContains, DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { acquireBillingLock } from '../invoices/invoicing.service.ts';
import { traineeRecords } from '../trainees/trainee.entity.ts';
import { adjustmentRecords, PayAdjustment } from './pay-adjustment.entity.ts';
import { Payout } from './payout.entity.ts';
import { isWeekClosed, PayoutsService } from './payouts.service.ts';
import { listMealFlags } from './trainee-pay-view.ts';
import { loadTraineeWeeks } from './trainee-weeks.ts';

@Injectable()
export class AdjustmentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly payouts: PayoutsService,
  ) {}

  async addAdjustment(
    admin: UserCaller,
    { adjustmentId: id, ...adjustment }: ParsedInput<'addPayAdjustment'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await acquireBillingLock(manager);
      await traineeRecords.find(manager, { id: adjustment.traineeId });
      if (await manager.existsBy(PayAdjustment, { id })) return;
      await this.insertAdjustment(manager, admin, { ...adjustment, id, mealPremiumDate: null });
    });
  }

  async addMealPremium(
    admin: UserCaller,
    { traineeId, workDate }: ParsedInput<'addMealPremium'>,
  ): Promise<void> {
    const weekStart = getWeekStart(workDate);
    await this.dataSource.transaction(async (manager) => {
      await acquireBillingLock(manager);
      const [week] = await loadTraineeWeeks(manager, { weekStart, traineeId });
      const flag = week && listMealFlags(week).find((mealFlag) => mealFlag.workDate === workDate);
      if (!flag) throw new ConflictError('No meal period is flagged on that day.');
      if (flag.hasPremium) return;
      const amountCents = computeWeekWages(week.decidedCards).averageWageCents;
      await this.insertAdjustment(manager, admin, {
        id: randomUUID(),
        traineeId,
        weekStart,
        amountCents,
        reason: `Meal premium, ${formatDay(workDate)}`,
        mealPremiumDate: workDate,
      });
    });
  }

  async removeAdjustment(admin: UserCaller, adjustmentId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await acquireBillingLock(manager);
      const adjustment = await adjustmentRecords.find(manager, { id: adjustmentId });
      const { weekStart, traineeId } = adjustment;
      if (
        await manager.existsBy(Payout, {
          weekStart,
          traineeId,
          paidAt: Not(IsNull()),
          adjustmentIds: ArrayContains([adjustmentId]),
        })
      ) {
        throw new ConflictError("This adjustment has been paid, so it can't be removed.");
      }
      await manager.delete(PayAdjustment, adjustmentId);
      await this.recordAdjustmentChange(manager, admin, adjustment, 'Removed');
    });
  }

  private async insertAdjustment(
    manager: EntityManager,
    admin: UserCaller,
    adjustment: PayAdjustment,
  ): Promise<void> {
    await manager.insert(PayAdjustment, adjustment);
    await this.recordAdjustmentChange(manager, admin, adjustment, 'Added');
  }

  private async recordAdjustmentChange(
    manager: EntityManager,
    admin: UserCaller,
    { weekStart, traineeId, amountCents, reason }: PayAdjustment,
    verb: 'Added' | 'Removed',
  ): Promise<void> {
    if (isWeekClosed(weekStart, this.clock.now()))
      await this.payouts.refreshPayouts(manager, { weekStart, traineeId });
    await this.audit.recordChange(manager, admin, {
      action: `trainee.adjustment_${verb.toLowerCase()}`,
      summary: `${verb} a pay adjustment of ${formatMoney(amountCents)} for ${formatWeek(weekStart)}`,
      note: reason,
      subjectId: traineeId,
      contractorId: null,
    });
  }
}
