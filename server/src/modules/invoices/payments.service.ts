import { Injectable } from '@nestjs/common';
import type { InvoiceStatus, ParsedInput, RouteOutput } from '@wirehand/core';
import { DataSource } from 'typeorm';
import type { MemberCaller, UserCaller } from '../../platform/access/caller.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { CardProcessor } from '../../ports/card-processor.ts';
import { InvoiceWriter } from './invoice-writer.ts';
import { invoiceRecords } from './invoice.entity.ts';
import { PaymentAttemptsService } from './payment-attempts.service.ts';
import { PaymentSyncService } from './payment-sync.service.ts';

const SETTLEMENT_SUMMARIES = {
  other: 'Marked the invoice as paid another way',
  written_off: 'Wrote off the invoice',
};

@Injectable()
export class PaymentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly processor: CardProcessor,
    private readonly attempts: PaymentAttemptsService,
    private readonly paymentSync: PaymentSyncService,
    private readonly invoiceWriter: InvoiceWriter,
  ) {}

  async payInvoice(owner: MemberCaller, invoiceId: string): Promise<RouteOutput<'payInvoice'>> {
    const attempt = await this.dataSource.transaction(async (manager) => {
      const invoice = await invoiceRecords.lock(manager, {
        id: invoiceId,
        contractorId: owner.contractor.id,
      });
      return invoice.status === 'paid'
        ? null
        : this.attempts.findOrStartAttempt(manager, invoice, owner);
    });
    const intent = attempt && (await this.attempts.runAttempt(attempt));

    const { status } = await invoiceRecords.find(this.dataSource.manager, { id: invoiceId });
    const clientSecret = intent?.status === 'needs_authentication' ? intent.clientSecret : null;
    return {
      status,
      authentication: clientSecret
        ? { clientSecret, publishableKey: this.processor.publishableKey }
        : null,
    };
  }

  async refreshPayment(owner: MemberCaller, invoiceId: string): Promise<{ status: InvoiceStatus }> {
    const where = { id: invoiceId, contractorId: owner.contractor.id };
    await invoiceRecords.find(this.dataSource.manager, where);
    await this.paymentSync.syncInvoice(invoiceId);
    const { status } = await invoiceRecords.find(this.dataSource.manager, where);
    return { status };
  }

  async settleInvoice(
    admin: UserCaller,
    { invoiceId, settlement, reason }: ParsedInput<'settleInvoice'>,
  ): Promise<void> {
    // A declined intent can still be confirmed with its client secret, so it is cancelled first.
    await this.paymentSync.syncInvoice(invoiceId);
    const { status, paymentIntentId } = await invoiceRecords.find(this.dataSource.manager, {
      id: invoiceId,
    });
    if (status === 'failed' && paymentIntentId) {
      await this.processor.cancelPaymentIntent(paymentIntentId);
      await this.paymentSync.syncInvoice(invoiceId);
    }

    await this.dataSource.transaction(async (manager) => {
      const invoice = await invoiceRecords.lock(manager, { id: invoiceId });
      if (invoice.status === 'paid') throw new ConflictError('This invoice is already settled.');
      if (invoice.status === 'paying' || invoice.paymentIntentId)
        throw new ConflictError('A card payment is in progress. Wait for its result.');
      await this.invoiceWriter.markPaid(manager, invoice, {
        actor: admin,
        settlement,
        summary: SETTLEMENT_SUMMARIES[settlement],
        note: reason,
      });
    });
  }
}
