import { Controller, Headers, RawBody } from '@nestjs/common';
import { Endpoint } from '../../platform/http/endpoint.ts';
import { PaymentSyncService } from './payment-sync.service.ts';

@Controller()
export class WebhooksController {
  constructor(private readonly paymentSync: PaymentSyncService) {}

  @Endpoint('receivePaymentWebhook')
  receivePaymentWebhook(
    @RawBody() rawBody: Buffer | undefined,
    @Headers('stripe-signature') signature: string | undefined,
  ): Promise<void> {
    return this.paymentSync.receiveWebhook(rawBody, signature);
  }
}
