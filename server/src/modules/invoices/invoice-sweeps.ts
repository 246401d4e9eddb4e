import { Injectable } from '@nestjs/common';
import { addCalendarDays, getWeekStart, toInstant, toSiteDate } from '@wirehand/core';
import { Any, DataSource, In, LessThan, LessThanOrEqual, Raw } from 'typeorm';
import { SYSTEM_ACTOR } from '../../platform/audit/audit.service.ts';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { processEach } from '../../platform/sweeps/process-each.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { BILLABLE_STATUSES, Timecard } from '../timecards/timecard.entity.ts';
import { createOverdueNotification } from './invoice-notifications.ts';
import { Invoice } from './invoice.entity.ts';
import { InvoicingService } from './invoicing.service.ts';

const HAS_NO_SCHEDULED_INVOICE_SQL = `NOT EXISTS (
  SELECT FROM invoices WHERE contractor_id = contractor.id AND week_start = :weekStart AND is_scheduled)`;

@Injectable()
export class InvoiceSweeps {
  constructor(
    private readonly dataSource: DataSource,
    private readonly invoicing: InvoicingService,
    private readonly notifier: AudienceNotifier,
  ) {}

  /** Runs each Monday cut-off that has passed since the oldest billable card, per time zone. */
  @Sweep('invoices')
  async createWeeklyInvoices(now: Date): Promise<void> {
    const { manager } = this.dataSource;
    const oldestCard = await manager.findOne(Timecard, {
      where: { status: In(BILLABLE_STATUSES) },
      order: { decidedAt: 'ASC' },
    });
    if (!oldestCard?.decidedAt) return;
    const oldestDecisionAt = oldestCard.decidedAt;
    const zones = await manager
      .createQueryBuilder(Contractor, 'contractor')
      .select('contractor.timeZone', 'timeZone')
      .distinct()
      .getRawMany<{ timeZone: string }>();

    await processEach(zones, async ({ timeZone }) => {
      let monday = getWeekStart(toSiteDate(oldestDecisionAt));
      while (toInstant(monday, '00:00', timeZone) <= now) {
        if (toInstant(monday, '00:00', timeZone) > oldestDecisionAt)
          await this.runCutoff(monday, timeZone);
        monday = addCalendarDays(monday, 7);
      }
    });
  }

  @Sweep('invoices')
  async sendOverdueReminders(now: Date): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const invoices = await manager.find(Invoice, {
        where: { remindAt: LessThanOrEqual(now) },
        order: { id: 'ASC' },
        lock: ROW_LOCK,
      });
      if (invoices.length === 0) return;
      await manager.update(Invoice, { id: Any(invoices.map(({ id }) => id)) }, { remindAt: null });
      await this.notifier.notifyOwners(manager, invoices.map(createOverdueNotification));
    });
  }

  private async runCutoff(monday: string, timeZone: string): Promise<void> {
    const weekStart = addCalendarDays(monday, -7);
    const cardFilter = {
      workDate: LessThan(monday),
      decidedAt: LessThan(toInstant(monday, '00:00', timeZone)),
      contractorId: Raw(
        (column) =>
          `${column} IN (SELECT id FROM contractors contractor WHERE time_zone = :timeZone AND ${HAS_NO_SCHEDULED_INVOICE_SQL})`,
        { timeZone, weekStart },
      ),
    };
    await this.dataSource.transaction((manager) =>
      this.invoicing.createInvoices(manager, SYSTEM_ACTOR, {
        weekStart,
        isScheduled: true,
        cardFilter,
      }),
    );
  }
}
