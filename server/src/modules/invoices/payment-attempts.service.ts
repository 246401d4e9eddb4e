import { Injectable } from '@nestjs/common';
import { formatInvoiceNumber } from '@wirehand/core';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { type Actor, SYSTEM_ACTOR } from '../../platform/audit/audit.service.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import {
  CardProcessor,
  ignoreProcessorError,
  type PaymentIntentState,
} from '../../ports/card-processor.ts';
import { Clock } from '../../ports/clock.ts';
import { contractorRecords } from '../accounts/contractor.entity.ts';
import { InvoiceWriter } from './invoice-writer.ts';
import { Invoice, invoiceRecords } from './invoice.entity.ts';
import { PaymentAttempt } from './payment-attempt.entity.ts';
import { PaymentSyncService } from './payment-sync.service.ts';

/** Starts, runs and cancels attempts to charge an invoice. No processor call runs inside a transaction. */
@Injectable()
export class PaymentAttemptsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly processor: CardProcessor,
    private readonly invoiceWriter: InvoiceWriter,
    private readonly paymentSync: PaymentSyncService,
  ) {}

  /** Returns the locked, unpaid invoice's open attempt, starting one on the card on file if needed. */
  async findOrStartAttempt(
    manager: EntityManager,
    invoice: Invoice,
    actor: Actor,
  ): Promise<PaymentAttempt> {
    const openAttempt = await manager.findOneBy(PaymentAttempt, {
      invoiceId: invoice.id,
      status: 'open',
    });
    if (openAttempt) return openAttempt;

    const { paymentCustomerId: customerId, paymentMethodId } = await contractorRecords.find(
      manager,
      { id: invoice.contractorId },
    );
    if (!customerId || !paymentMethodId) throw new ConflictError('Add a card before you pay.');
    await this.invoiceWriter.markPaying(manager, invoice, actor);
    return manager.save(
      manager.create(PaymentAttempt, {
        invoiceId: invoice.id,
        status: 'open',
        isAutomatic: actor === SYSTEM_ACTOR,
        customerId,
        paymentMethodId,
        paymentIntentId: invoice.paymentIntentId,
        startedAt: this.clock.now(),
      }),
    );
  }

  /**
   * Charges the card and records the result. Running one attempt again, or concurrently, charges
   * once. Returns null when the result is unknown, which leaves the invoice `paying`.
   */
  async runAttempt(attempt: PaymentAttempt): Promise<PaymentIntentState | null> {
    await ignoreProcessorError(this.confirmIfUnconfirmed(attempt));
    return ignoreProcessorError(this.paymentSync.syncInvoice(attempt.invoiceId));
  }

  /** Cancels an attempt that the processor shows as neither charged nor being charged. */
  async cancelAttempt({ id, invoiceId, paymentIntentId }: PaymentAttempt): Promise<void> {
    if (paymentIntentId) {
      await this.processor.cancelPaymentIntent(paymentIntentId);
      await this.paymentSync.syncInvoice(invoiceId);
      return;
    }
    await this.dataSource.transaction(async (manager) => {
      const invoice = await invoiceRecords.lock(manager, { id: invoiceId });
      const { affected } = await manager.update(
        PaymentAttempt,
        { id, status: 'open', paymentIntentId: IsNull() },
        { status: 'cancelled' },
      );
      if (affected) await this.invoiceWriter.markAttemptCancelled(manager, invoice);
    });
  }

  private async confirmIfUnconfirmed(attempt: PaymentAttempt): Promise<void> {
    const intentId = attempt.paymentIntentId ?? (await this.createIntent(attempt));
    const intent = await this.paymentSync.syncInvoice(attempt.invoiceId);
    const isStillOpen = await this.dataSource.manager.existsBy(PaymentAttempt, {
      id: attempt.id,
      status: 'open',
      paymentIntentId: intentId,
    });
    if (!isStillOpen || intent?.status !== 'unconfirmed') return;
    await this.processor.confirmPaymentIntent({
      intentId,
      attemptId: attempt.id,
      paymentMethodId: attempt.paymentMethodId,
      isOffSession: attempt.isAutomatic,
    });
  }

  /** The intent is stored before it is confirmed, so that no charge can exist without a record. */
  private async createIntent({
    id: attemptId,
    invoiceId,
    customerId,
  }: PaymentAttempt): Promise<string> {
    const { totalCents, number } = await invoiceRecords.find(this.dataSource.manager, {
      id: invoiceId,
    });
    const paymentIntentId = await this.processor.createPaymentIntent({
      attemptId,
      invoiceId,
      customerId,
      amountCents: totalCents,
      description: `Wirehand invoice ${formatInvoiceNumber(number)}`,
    });
    await this.dataSource.transaction(async (manager) => {
      await invoiceRecords.lock(manager, { id: invoiceId });
      const { affected } = await manager.update(
        PaymentAttempt,
        { id: attemptId, status: 'open', paymentIntentId: IsNull() },
        { paymentIntentId },
      );
      if (affected) await manager.update(Invoice, invoiceId, { paymentIntentId });
    });
    return paymentIntentId;
  }
}
