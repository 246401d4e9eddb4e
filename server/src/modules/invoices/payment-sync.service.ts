import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { SYSTEM_ACTOR } from '../../platform/audit/audit.service.ts';
import { InvalidInputError } from '../../platform/http/errors.ts';
import { CardProcessor, type PaymentIntentState } from '../../ports/card-processor.ts';
import { describeDecline } from './decline-reasons.ts';
import { InvoiceWriter } from './invoice-writer.ts';
import { Invoice, invoiceRecords } from './invoice.entity.ts';
import { PaymentAttempt } from './payment-attempt.entity.ts';

/** Brings an invoice in line with its payment intent. The processor is the only source of a result. */
@Injectable()
export class PaymentSyncService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly processor: CardProcessor,
    private readonly invoiceWriter: InvoiceWriter,
  ) {}

  /** Returns the intent as it applies to the open attempt, or null when the invoice has no intent. */
  async syncInvoice(invoiceId: string): Promise<PaymentIntentState | null> {
    const { paymentIntentId } = await invoiceRecords.find(this.dataSource.manager, {
      id: invoiceId,
    });
    if (!paymentIntentId) return null;
    const intent = await this.processor.getPaymentIntent(paymentIntentId);

    return this.dataSource.transaction(async (manager) => {
      const invoice = await invoiceRecords.lock(manager, { id: invoiceId });
      if (invoice.status === 'paid' || invoice.paymentIntentId !== paymentIntentId) return intent;
      const attempt = await manager.findOneBy(PaymentAttempt, { invoiceId, status: 'open' });
      const isEarlierDecline = intent.status === 'declined' && intent.attemptId !== attempt?.id;
      if (isEarlierDecline) return { ...intent, status: 'unconfirmed' };
      await this.applyIntent(manager, invoice, attempt, intent);
      return intent;
    });
  }

  /** Events repeat and arrive out of order, so an event only says which intent to read again. */
  async receiveWebhook(rawBody: Buffer | undefined, signature: string | undefined): Promise<void> {
    let paymentIntentId: string | null;
    try {
      paymentIntentId = this.processor.verifyWebhook(rawBody ?? Buffer.alloc(0), signature ?? '');
    } catch {
      throw new InvalidInputError({
        signature: 'The Stripe-Signature header does not match the body.',
      });
    }
    const invoice = paymentIntentId
      ? await this.dataSource.manager.findOneBy(Invoice, { paymentIntentId })
      : null;
    if (invoice) await this.syncInvoice(invoice.id);
  }

  private async applyIntent(
    manager: EntityManager,
    invoice: Invoice,
    attempt: PaymentAttempt | null,
    intent: PaymentIntentState,
  ): Promise<void> {
    if (intent.status === 'succeeded') {
      if (attempt) await manager.update(PaymentAttempt, attempt.id, { status: 'succeeded' });
      await this.invoiceWriter.markPaid(manager, invoice, {
        actor: SYSTEM_ACTOR,
        settlement: 'card',
        summary: 'Received the card payment',
      });
    } else if (intent.status === 'declined' && attempt) {
      await manager.update(PaymentAttempt, attempt.id, { status: 'failed' });
      await this.invoiceWriter.markFailed(
        manager,
        invoice,
        attempt,
        describeDecline(intent.declineCode),
      );
    } else if (intent.status === 'cancelled' && attempt) {
      await manager.update(PaymentAttempt, attempt.id, { status: 'cancelled' });
      await this.invoiceWriter.markAttemptCancelled(manager, invoice);
    } else if (intent.status === 'cancelled') {
      await manager.update(Invoice, invoice.id, { paymentIntentId: null });
    }
  }
}
