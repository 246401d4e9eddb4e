import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { getShopName, groupBy, invoiceTotals } from '@wirehand/core';
import { addHours } from 'date-fns/addHours';
import { Any, type EntityManager, type FindOptionsWhere, In } from 'typeorm';
import { type Actor, AuditService, toAuditSubject } from '../../platform/audit/audit.service.ts';
import { acquireTransactionLock } from '../../platform/database/advisory-lock.ts';
import { insertRows } from '../../platform/database/insert-rows.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { BILLABLE_STATUSES, Timecard } from '../timecards/timecard.entity.ts';
import { TRAINEE_NAME_SQL } from '../trainees/trainee.entity.ts';
import { PAYMENT_TERM_DAYS } from './billing-terms.ts';
import { createIssuedNotification } from './invoice-notifications.ts';
import { Invoice } from './invoice.entity.ts';

export interface InvoiceBatch {
  weekStart: string;
  isScheduled: boolean;
  /** Narrows the billable cards. */
  cardFilter: FindOptionsWhere<Timecard>;
}

interface ClaimedCard {
  id: string;
  contractor_id: string;
  amount_cents: number;
}

/** Serializes invoice numbering and the payroll batch, which update many of the same timecards. */
export function acquireBillingLock(manager: EntityManager): Promise<void> {
  return acquireTransactionLock(manager, 'billing');
}

@Injectable()
export class InvoicingService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: AudienceNotifier,
  ) {}

  /** Creates one invoice per shop with billable cards in the batch, and returns how many. */
  async createInvoices(manager: EntityManager, actor: Actor, batch: InvoiceBatch): Promise<number> {
    await acquireBillingLock(manager);
    const cardsByContractor = groupBy(
      await this.claimCards(manager, batch),
      (card) => card.contractor_id,
    );
    if (cardsByContractor.size === 0) return 0;

    const contractors = await manager.find(Contractor, {
      select: { id: true, legalName: true, address: true },
      where: { id: Any([...cardsByContractor.keys()]) },
      order: { legalName: 'ASC' },
    });
    const lastNumber = (await manager.maximum(Invoice, 'number')) ?? 0;
    const drafts = contractors.map((contractor, index) => {
      const cards: ClaimedCard[] = cardsByContractor.get(contractor.id) ?? [];
      return {
        cards,
        invoice: this.draftInvoice(batch, contractor, lastNumber + index + 1, cards),
      };
    });
    const invoices = drafts.map(({ invoice }) => invoice);

    await insertRows(manager, Invoice, invoices);
    await this.insertLines(manager, drafts);
    await this.audit.recordChanges(
      manager,
      actor,
      invoices.map((invoice) => ({
        action: 'invoice.issued',
        summary: 'Issued the invoice',
        ...toAuditSubject(invoice),
      })),
    );
    await this.notifier.notifyOwners(
      manager,
      invoices.filter(({ status }) => status === 'open').map(createIssuedNotification),
    );
    return invoices.length;
  }

  /** Totals come from the rows that this statement changed, so a concurrent approval cannot skew them. */
  private async claimCards(
    manager: EntityManager,
    { cardFilter }: InvoiceBatch,
  ): Promise<ClaimedCard[]> {
    const result = await manager
      .createQueryBuilder()
      .update(Timecard, { status: 'invoiced' })
      .where({ ...cardFilter, status: In(BILLABLE_STATUSES) })
      .returning('id, contractor_id, amount_cents')
      .execute();
    return result.raw as ClaimedCard[];
  }

  private draftInvoice(
    { weekStart, isScheduled }: InvoiceBatch,
    contractor: Contractor,
    number: number,
    cards: ClaimedCard[],
  ): Invoice {
    const totals = invoiceTotals(cards.map((card) => card.amount_cents));
    const issuedAt = this.clock.now();
    const isFree = totals.totalCents === 0;
    return {
      ...totals,
      id: randomUUID(),
      number,
      contractorId: contractor.id,
      billToName: getShopName(contractor),
      billToAddress: contractor.address ?? '',
      weekStart,
      isScheduled,
      issuedAt,
      status: isFree ? 'paid' : 'open',
      settlement: isFree ? 'no_charge' : null,
      paidAt: isFree ? issuedAt : null,
      remindAt: isFree ? null : addHours(issuedAt, PAYMENT_TERM_DAYS * 24),
      paymentIntentId: null,
      failureCount: 0,
      failureReason: null,
      retryAt: null,
    };
  }

  private async insertLines(
    manager: EntityManager,
    drafts: { invoice: Invoice; cards: ClaimedCard[] }[],
  ): Promise<void> {
    const timecardIds = drafts.flatMap(({ cards }) => cards.map(({ id }) => id));
    const invoiceIds = drafts.flatMap(({ cards, invoice }) => cards.map(() => invoice.id));
    await manager.query(
      `INSERT INTO invoice_lines (timecard_id, invoice_id, job_id, job_title, po_number,
         trainee_name, work_date, minutes_worked, rate_cents, amount_cents)
       SELECT card.id, claim.invoice_id, job.id, job.title, job.po_number,
         ${TRAINEE_NAME_SQL}, card.work_date, card.minutes_worked, card.rate_cents, card.amount_cents
       FROM unnest($1::uuid[], $2::uuid[]) AS claim (timecard_id, invoice_id)
       JOIN timecards card ON card.id = claim.timecard_id
       JOIN jobs job ON job.id = card.job_id
       JOIN trainees trainee ON trainee.id = card.trainee_id`,
      [timecardIds, invoiceIds],
    );
  }
}
