import { Injectable } from '@nestjs/common';
import {
  addCalendarDays,
  buildRouteRequest,
  type FileContent,
  type FileReference,
  formatInvoiceNumber,
  getWeekStart,
  groupBy,
  type InvoiceDetail,
  type InvoiceJob,
  type InvoiceSummary,
  invoiceSummarySchema,
  type Page,
  type ParsedInput,
  type RouteOutput,
  routes,
  sumBy,
  toSiteDate,
  toSiteTimestamp,
} from '@wirehand/core';
import { DataSource, In, Not, type SelectQueryBuilder } from 'typeorm';
import { getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { readPage } from '../../platform/database/pagination.ts';
import { selectColumns, toSelection } from '../../platform/database/query-helpers.ts';
import { CSV_CONTENT_TYPE } from '../../platform/documents/csv.ts';
import { PDF_CONTENT_TYPE } from '../../platform/documents/pdf.ts';
import { Clock } from '../../ports/clock.ts';
import { FAILURES_THAT_BLOCK_POSTING } from './billing-terms.ts';
import { renderInvoiceCsv } from './invoice-csv.ts';
import { InvoiceLine } from './invoice-line.entity.ts';
import { renderInvoicePdf } from './invoice-pdf.ts';
import { Invoice, invoiceRecords } from './invoice.entity.ts';

const SPENDING_WEEK_COUNT = 8;

/** Starts a query that selects `InvoiceSummary` rows, with the alias `invoice`. */
export function selectInvoiceSummaries(dataSource: DataSource): SelectQueryBuilder<Invoice> {
  return dataSource
    .createQueryBuilder(Invoice, 'invoice')
    .select(selectColumns('invoice', invoiceSummarySchema.keyof().options));
}

function describeInvoiceFile(invoice: Invoice, format: 'pdf' | 'csv'): FileReference {
  return {
    url: buildRouteRequest(routes.downloadInvoice, { invoiceId: invoice.id, format }).url,
    name: `${formatInvoiceNumber(invoice.number)}.${format}`,
    contentType: format === 'pdf' ? PDF_CONTENT_TYPE : CSV_CONTENT_TYPE,
  };
}

@Injectable()
export class InvoiceReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  listInvoices(
    caller: UserCaller,
    { filter, ...pageInput }: ParsedInput<'listInvoices'>,
  ): Promise<Page<InvoiceSummary>> {
    const builder = selectInvoiceSummaries(this.dataSource).where({
      ...getTenantScope(caller),
      ...(filter === 'unpaid' && { status: Not('paid') }),
    });
    return readPage(builder, pageInput, {
      direction: 'DESC',
      key: { 'invoice.number': 'integer' },
    });
  }

  async getSpending(caller: UserCaller): Promise<RouteOutput<'getSpending'>> {
    const scope = getTenantScope(caller);
    const currentWeekStart = getWeekStart(toSiteDate(this.clock.now()));
    const weekStarts = Array.from({ length: SPENDING_WEEK_COUNT }, (_value, index) =>
      addCalendarDays(currentWeekStart, (index - SPENDING_WEEK_COUNT) * 7),
    );
    const weekTotals = await this.dataSource
      .createQueryBuilder(Invoice, 'invoice')
      .select(
        toSelection({ weekStart: 'invoice.weekStart', totalCents: 'sum(invoice.totalCents)' }),
      )
      .where({ ...scope, weekStart: In(weekStarts) })
      .groupBy('invoice.weekStart')
      .getRawMany<{ weekStart: string; totalCents: number }>();
    return {
      unpaidCents:
        (await this.dataSource.manager.sum(Invoice, 'totalCents', {
          ...scope,
          status: Not('paid'),
        })) ?? 0,
      weeks: weekStarts.map(
        (weekStart) =>
          weekTotals.find((week) => week.weekStart === weekStart) ?? { weekStart, totalCents: 0 },
      ),
    };
  }

  async getInvoice(caller: UserCaller, invoiceId: string): Promise<InvoiceDetail> {
    const { manager } = this.dataSource;
    const invoice = await invoiceRecords.find(manager, {
      id: invoiceId,
      ...getTenantScope(caller),
    });
    const maySeePayments = caller.role !== 'staff';
    return {
      ...invoiceSummarySchema.parse(invoice),
      subtotalCents: invoice.subtotalCents,
      feeCents: invoice.feeCents,
      issuedAt: toSiteTimestamp(invoice.issuedAt),
      paidAt: toSiteTimestamp(invoice.paidAt),
      retryAt: toSiteTimestamp(invoice.retryAt),
      isBlockingPosts:
        invoice.status !== 'paid' && invoice.failureCount >= FAILURES_THAT_BLOCK_POSTING,
      failureReason: maySeePayments ? invoice.failureReason : null,
      jobs: await this.listJobs(invoiceId),
      pdf: describeInvoiceFile(invoice, 'pdf'),
      csv: describeInvoiceFile(invoice, 'csv'),
      history: maySeePayments ? await this.audit.listHistory(manager, invoiceId) : [],
    };
  }

  async downloadInvoice(
    caller: UserCaller,
    { invoiceId, format }: ParsedInput<'downloadInvoice'>,
  ): Promise<FileContent> {
    const invoice = await invoiceRecords.find(this.dataSource.manager, {
      id: invoiceId,
      ...getTenantScope(caller),
    });
    const jobs = await this.listJobs(invoiceId);
    const content =
      format === 'pdf' ? await renderInvoicePdf(invoice, jobs) : renderInvoiceCsv(invoice, jobs);
    return { ...describeInvoiceFile(invoice, format), content };
  }

  private async listJobs(invoiceId: string): Promise<InvoiceJob[]> {
    const invoiceLines = await this.dataSource
      .createQueryBuilder(InvoiceLine, 'line')
      .select(
        selectColumns('line', [
          'jobId',
          'jobTitle',
          'poNumber',
          'timecardId',
          'workDate',
          'traineeName',
          'minutesWorked',
          'rateCents',
          'amountCents',
        ]),
      )
      .where({ invoiceId })
      .orderBy({ 'line.workDate': 'ASC', 'line.traineeName': 'ASC', 'line.timecardId': 'ASC' })
      .getRawMany<Omit<InvoiceLine, 'invoiceId'>>();
    return [...groupBy(invoiceLines, (line) => line.jobId)].map(([jobId, lines]) => ({
      jobId,
      jobTitle: lines[0].jobTitle,
      poNumber: lines[0].poNumber,
      amountCents: sumBy(lines, (line) => line.amountCents),
      lines: lines.map(
        ({ jobId: _jobId, jobTitle: _jobTitle, poNumber: _poNumber, ...line }) => line,
      ),
    }));
  }
}
