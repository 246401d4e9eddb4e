import { Injectable } from '@nestjs/common';
import {
  buildRouteRequest,
  type FileContent,
  type FileReference,
  groupBy,
  invoiceTotals,
  type InvoiceTotals,
  type PayrollWeek,
  routes,
  sumBy,
} from '@wirehand/core';
import { DataSource, In } from 'typeorm';
import { toSelection } from '../../platform/database/query-helpers.ts';
import { CSV_CONTENT_TYPE } from '../../platform/documents/csv.ts';
import { Clock } from '../../ports/clock.ts';
import { selectInvoiceSummaries } from '../invoices/invoice-reader.ts';
import { BILLABLE_STATUSES, Timecard } from '../timecards/timecard.entity.ts';
import { draftPayout, isPayoutStale } from './payout-draft.ts';
import { getBatchCardFilter, isWeekClosed } from './payouts.service.ts';
import { renderPayrollCsv } from './payroll-csv.ts';
import { toTraineePay } from './trainee-pay-view.ts';
import { loadTraineeWeeks, type TraineeWeek } from './trainee-weeks.ts';

function describePayrollFile(weekStart: string): FileReference {
  return {
    url: buildRouteRequest(routes.downloadPayroll, { weekStart }).url,
    name: `Gross pay ${weekStart}.csv`,
    contentType: CSV_CONTENT_TYPE,
  };
}

/** Returns what each shop would be invoiced for `cards`, fee included. */
function listShopTotals(cards: Pick<Timecard, 'contractorId' | 'amountCents'>[]): InvoiceTotals[] {
  return [...groupBy(cards, (card) => card.contractorId).values()].map((shopCards) =>
    invoiceTotals(shopCards.map((card) => card.amountCents)),
  );
}

@Injectable()
export class PayrollReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getPayrollWeek(weekStart: string): Promise<PayrollWeek> {
    const weeks = await loadTraineeWeeks(this.dataSource.manager, { weekStart });
    const trainees = weeks.map(toTraineePay);
    const billedCents = sumBy(
      listShopTotals(weeks.flatMap((week) => week.decidedCards)),
      (totals) => totals.totalCents,
    );
    const wagesCents = sumBy(trainees, (trainee) => trainee.grossCents + trainee.overpaidCents);
    return {
      weekStart,
      isClosed: isWeekClosed(weekStart, this.clock.now()),
      preview: await this.previewBatch(weekStart, weeks),
      billedCents,
      wagesCents,
      marginCents: billedCents - wagesCents,
      invoices: await selectInvoiceSummaries(this.dataSource)
        .where({ weekStart })
        .orderBy('invoice.number')
        .getRawMany(),
      trainees,
      csv: describePayrollFile(weekStart),
    };
  }

  async downloadPayroll(weekStart: string): Promise<FileContent> {
    const weeks = await loadTraineeWeeks(this.dataSource.manager, { weekStart });
    return { ...describePayrollFile(weekStart), content: renderPayrollCsv(weeks) };
  }

  private async previewBatch(
    weekStart: string,
    weeks: TraineeWeek[],
  ): Promise<PayrollWeek['preview']> {
    const shopSubtotals = await this.dataSource
      .createQueryBuilder(Timecard, 'card')
      .select(
        toSelection({ contractorId: 'card.contractorId', amountCents: 'sum(card.amountCents)' }),
      )
      .where({ ...getBatchCardFilter(weekStart), status: In(BILLABLE_STATUSES) })
      .groupBy('card.contractorId')
      .getRawMany<Pick<Timecard, 'contractorId' | 'amountCents'>>();
    const payoutCount = weeks.filter((week) =>
      isPayoutStale(week.unpaidPayout, draftPayout(week)),
    ).length;
    const hasNewDecisions = weeks.some((week) =>
      week.decidedCards.some((card) => !card.isInPayroll),
    );
    return {
      invoiceCount: shopSubtotals.length,
      invoiceTotalCents: sumBy(listShopTotals(shopSubtotals), (totals) => totals.totalCents),
      payoutCount,
      needsBuild: shopSubtotals.length > 0 || payoutCount > 0 || hasNewDecisions,
    };
  }
}
