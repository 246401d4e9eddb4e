import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { ContractorsModule } from '../contractors/contractors.module.ts';
import { InvoiceLine } from './invoice-line.entity.ts';
import { InvoiceReader } from './invoice-reader.ts';
import { InvoiceSweeps } from './invoice-sweeps.ts';
import { InvoiceWriter } from './invoice-writer.ts';
import { Invoice } from './invoice.entity.ts';
import { InvoicesController } from './invoices.controller.ts';
import { InvoicingService } from './invoicing.service.ts';
import { PaymentAttempt } from './payment-attempt.entity.ts';
import { PaymentAttemptsService } from './payment-attempts.service.ts';
import { PaymentMethodsController } from './payment-methods.controller.ts';
import { PaymentMethodsService } from './payment-methods.service.ts';
import { PaymentSweeps } from './payment-sweeps.ts';
import { PaymentSyncService } from './payment-sync.service.ts';
import { PaymentsService } from './payments.service.ts';
import { WebhooksController } from './webhooks.controller.ts';

export const invoiceEntities = [InvoiceLine, Invoice, PaymentAttempt];

@Module({
  imports: [AccountsModule, ContractorsModule],
  controllers: [InvoicesController, PaymentMethodsController, WebhooksController],
  providers: [
    InvoiceReader,
    InvoiceSweeps,
    InvoiceWriter,
    InvoicingService,
    PaymentAttemptsService,
    PaymentMethodsService,
    PaymentSweeps,
    PaymentSyncService,
    PaymentsService,
  ],
  exports: [InvoicingService],
})
export class InvoicesModule {}
