import { Injectable } from '@nestjs/common';
import { INVOICE_TRANSITIONS, type InvoiceSettlement } from '@wirehand/core';
import { addHours } from 'date-fns/addHours';
import { type EntityManager, MoreThanOrEqual, Not } from 'typeorm';
import {
  type Actor,
  AuditService,
  type RecordChange,
  SYSTEM_ACTOR,
  toAuditSubject,
} from '../../platform/audit/audit.service.ts';
import { assertTransition } from '../../platform/database/records.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Contractor, contractorRecords } from '../accounts/contractor.entity.ts';
import { FAILURES_THAT_BLOCK_POSTING, RETRY_DELAY_HOURS } from './billing-terms.ts';
import { createFailureNotification, createReceiptNotification } from './invoice-notifications.ts';
import { Invoice } from './invoice.entity.ts';
import type { PaymentAttempt } from './payment-attempt.entity.ts';

/** The status changes of a locked invoice, with their history, notifications and posting block. */
@Injectable()
export class InvoiceWriter {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: AudienceNotifier,
  ) {}

  markPaying(manager: EntityManager, invoice: Invoice, actor: Actor): Promise<void> {
    return this.applyChange(manager, invoice, {
      actor,
      action: 'invoice.payment_started',
      summary: 'Started a card payment',
      values: { status: 'paying' },
    });
  }

  async markPaid(
    manager: EntityManager,
    invoice: Invoice,
    {
      settlement,
      ...entry
    }: Pick<RecordChange<Invoice>, 'actor' | 'summary' | 'note'> & {
      settlement: InvoiceSettlement;
    },
  ): Promise<void> {
    const paidAt = this.clock.now();
    await this.applyChange(manager, invoice, {
      ...entry,
      action: 'invoice.paid',
      values: {
        status: 'paid',
        settlement,
        paidAt,
        failureReason: null,
        retryAt: null,
        remindAt: null,
      },
    });
    await this.updatePostingBlock(manager, invoice.contractorId);
    if (settlement !== 'written_off')
      await this.notifier.notifyOwners(manager, [createReceiptNotification(invoice, paidAt)]);
  }

  async markFailed(
    manager: EntityManager,
    invoice: Invoice,
    attempt: PaymentAttempt,
    failureReason: string,
  ): Promise<void> {
    const values = {
      status: 'failed' as const,
      failureCount: invoice.failureCount + 1,
      failureReason,
      retryAt: this.getRetryTime(invoice, attempt),
    };
    await this.applyChange(manager, invoice, {
      actor: SYSTEM_ACTOR,
      action: 'invoice.payment_failed',
      summary: 'The payment failed',
      note: failureReason,
      values,
    });
    await this.updatePostingBlock(manager, invoice.contractorId);
    await this.notifier.notifyOwners(manager, [
      createFailureNotification({ ...invoice, ...values }),
    ]);
  }

  /** A cancelled attempt is no failure: the invoice returns to where it stood. */
  markAttemptCancelled(manager: EntityManager, invoice: Invoice): Promise<void> {
    return this.applyChange(manager, invoice, {
      actor: SYSTEM_ACTOR,
      action: 'invoice.payment_cancelled',
      summary: 'Canceled an unfinished payment. Nothing was charged',
      values: { status: invoice.failureCount > 0 ? 'failed' : 'open', paymentIntentId: null },
    });
  }

  /** The first failure schedules the only automatic retry. */
  private getRetryTime(invoice: Invoice, failedAttempt: PaymentAttempt): Date | null {
    if (invoice.failureCount === 0) return addHours(this.clock.now(), RETRY_DELAY_HOURS);
    return failedAttempt.isAutomatic ? null : invoice.retryAt;
  }

  private async applyChange(
    manager: EntityManager,
    invoice: Invoice,
    { actor, values, ...entry }: RecordChange<Invoice>,
  ): Promise<void> {
    if (values.status) assertTransition(INVOICE_TRANSITIONS, invoice.status, values.status);
    await manager.update(Invoice, invoice.id, values);
    await this.audit.recordChange(manager, actor, { ...entry, ...toAuditSubject(invoice) });
  }

  private async updatePostingBlock(manager: EntityManager, contractorId: string): Promise<void> {
    await contractorRecords.lock(manager, { id: contractorId });
    const isPostingBlocked = await manager.existsBy(Invoice, {
      contractorId,
      status: Not('paid'),
      failureCount: MoreThanOrEqual(FAILURES_THAT_BLOCK_POSTING),
    });
    await manager.update(Contractor, contractorId, { isPostingBlocked });
  }
}
