import {
  appPaths,
  type AttentionItem,
  formatInvoiceNumber,
  formatMoney,
  formatWeek,
  getWeekStart,
  type InvoiceSummary,
  toSiteDate,
} from '@wirehand/core';
import { subHours } from 'date-fns/subHours';
import { type EntityManager, IsNull, LessThan, LessThanOrEqual, Not } from 'typeorm';
import { toSqlList } from '../../../platform/database/columns.ts';
import { toSelection } from '../../../platform/database/query-helpers.ts';
import { ATTEMPT_TIMEOUT_HOURS, PAYMENT_TERM_DAYS } from '../../invoices/billing-terms.ts';
import { selectInvoiceSummaries } from '../../invoices/invoice-reader.ts';
import { PaymentAttempt } from '../../invoices/payment-attempt.entity.ts';
import { Payout } from '../../payroll/payout.entity.ts';
import { DECIDED_STATUSES, Timecard } from '../../timecards/timecard.entity.ts';
import { type AttentionSource, MAX_ITEMS_PER_SOURCE } from './attention-source.ts';

function toInvoiceItem(invoice: InvoiceSummary, heading: string): AttentionItem {
  return {
    topic: 'money',
    title: `${heading}: ${formatInvoiceNumber(invoice.number)}`,
    detail: `${invoice.billToName}, ${formatMoney(invoice.totalCents)}`,
    link: appPaths.invoice(invoice.id),
  };
}

async function listOverdueInvoices(manager: EntityManager, now: Date): Promise<AttentionItem[]> {
  const invoices = await selectInvoiceSummaries(manager.dataSource)
    .where({
      status: Not('paid'),
      issuedAt: LessThanOrEqual(subHours(now, PAYMENT_TERM_DAYS * 24)),
    })
    .orderBy('invoice.issuedAt')
    .limit(MAX_ITEMS_PER_SOURCE)
    .getRawMany<InvoiceSummary>();
  return invoices.map((invoice) => toInvoiceItem(invoice, 'Overdue invoice'));
}

async function listUnsettledPayments(manager: EntityManager, now: Date): Promise<AttentionItem[]> {
  const startedBefore = subHours(now, ATTEMPT_TIMEOUT_HOURS);
  const invoices = await selectInvoiceSummaries(manager.dataSource)
    .innerJoin(
      PaymentAttempt,
      'attempt',
      `attempt.invoiceId = invoice.id AND attempt.status = 'open'`,
    )
    .where('attempt.startedAt <= :startedBefore', { startedBefore })
    .orderBy('attempt.startedAt')
    .limit(MAX_ITEMS_PER_SOURCE)
    .getRawMany<InvoiceSummary>();
  return invoices.map((invoice) => toInvoiceItem(invoice, 'Payment result unknown'));
}

/** Lists closed weeks with cards that no batch has covered, latest first, by one index probe each. */
async function listUnbatchedWeeks(manager: EntityManager, now: Date): Promise<string[]> {
  const weekStarts: string[] = [];
  while (weekStarts.length < MAX_ITEMS_PER_SOURCE) {
    const card = await manager
      .createQueryBuilder(Timecard, 'card')
      .where({ workDate: LessThan(weekStarts.at(-1) ?? getWeekStart(toSiteDate(now))) })
      .andWhere(`card.status IN ${toSqlList(DECIDED_STATUSES)} AND NOT card.isInPayroll`)
      .orderBy('card.workDate', 'DESC')
      .limit(1)
      .getOne();
    if (!card) break;
    weekStarts.push(getWeekStart(card.workDate));
  }
  return weekStarts;
}

async function listUnpaidWeeks(manager: EntityManager, now: Date): Promise<AttentionItem[]> {
  const unpaidWeeks = await manager
    .createQueryBuilder(Payout, 'payout')
    .select(toSelection({ weekStart: 'payout.weekStart', grossCents: 'sum(payout.grossCents)' }))
    .where({ paidAt: IsNull() })
    .groupBy('payout.weekStart')
    .orderBy('payout.weekStart')
    .limit(MAX_ITEMS_PER_SOURCE)
    .getRawMany<Pick<Payout, 'weekStart' | 'grossCents'>>();

  const detailsByWeek = new Map(
    unpaidWeeks.map((week) => [
      week.weekStart,
      `${formatMoney(week.grossCents)} in payouts isn't marked as paid.`,
    ]),
  );
  for (const weekStart of await listUnbatchedWeeks(manager, now)) {
    detailsByWeek.set(weekStart, 'Decided hours are waiting for a batch.');
  }
  return [...detailsByWeek].map(([weekStart, detail]) => ({
    topic: 'money',
    title: `Payroll for ${formatWeek(weekStart)}`,
    detail,
    link: appPaths.payrollWeek(weekStart),
  }));
}

export const MONEY_SOURCES: AttentionSource[] = [
  listUnpaidWeeks,
  listUnsettledPayments,
  listOverdueInvoices,
];
