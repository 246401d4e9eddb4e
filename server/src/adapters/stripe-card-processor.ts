import { Logger } from '@nestjs/common';
import Stripe from 'stripe';
import { ignoreError } from '../platform/ignore-error.ts';
import {
  CardProcessor,
  type ChargeRequest,
  type NewCustomer,
  type NewPaymentIntent,
  type PaymentIntentState,
  ProcessorError,
  type SavedCard,
} from '../ports/card-processor.ts';

interface StripeOptions {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  clientConfig?: ConstructorParameters<typeof Stripe>[1];
}

// The SDK's default of 80 seconds would outlast the user's request.
const REQUEST_TIMEOUT_MS = 15_000;

function toIntentStatus(intent: Stripe.PaymentIntent): PaymentIntentState['status'] {
  switch (intent.status) {
    case 'succeeded':
      return 'succeeded';
    case 'canceled':
      return 'cancelled';
    case 'requires_action':
      return 'needs_authentication';
    case 'requires_confirmation':
      return 'unconfirmed';
    case 'requires_payment_method':
      return intent.last_payment_error ? 'declined' : 'unconfirmed';
    default:
      return 'processing';
  }
}

function isMissingResource(error: unknown): boolean {
  return error instanceof Stripe.errors.StripeError && error.code === 'resource_missing';
}

function isDecline(error: unknown): boolean {
  return error instanceof Stripe.errors.StripeCardError;
}

export class StripeCardProcessor implements CardProcessor {
  readonly publishableKey: string;
  private readonly logger = new Logger(StripeCardProcessor.name);
  private readonly stripe: Stripe;
  private readonly webhookSecret: string;

  constructor({ secretKey, publishableKey, webhookSecret, clientConfig }: StripeOptions) {
    this.stripe = new Stripe(secretKey, {
      timeout: REQUEST_TIMEOUT_MS,
      maxNetworkRetries: 1,
      telemetry: false,
      ...clientConfig,
    });
    this.publishableKey = publishableKey;
    this.webhookSecret = webhookSecret;
  }

  async createCustomer({ contractorId, name }: NewCustomer): Promise<string> {
    const customer = await this.awaitResponse(
      this.stripe.customers.create({ name, metadata: { contractor_id: contractorId } }),
    );
    return customer.id;
  }

  async deleteCustomer(customerId: string): Promise<void> {
    await this.awaitResponse(ignoreError(this.stripe.customers.del(customerId), isMissingResource));
  }

  async createCardSetup(customerId: string): Promise<{ setupId: string; clientSecret: string }> {
    const setup = await this.awaitResponse(
      this.stripe.setupIntents.create({
        customer: customerId,
        usage: 'off_session',
        allowed_payment_method_types: ['card'],
      }),
    );
    if (!setup.client_secret) throw new Error(`SetupIntent ${setup.id} has no client_secret`);
    return { setupId: setup.id, clientSecret: setup.client_secret };
  }

  async findSavedCard(setupId: string): Promise<SavedCard | null> {
    const setup = await this.awaitResponse(
      ignoreError(
        this.stripe.setupIntents.retrieve(setupId, { expand: ['payment_method'] }),
        isMissingResource,
      ),
    );
    if (setup?.status !== 'succeeded') return null;
    const { id, card, customer } = setup.payment_method as Stripe.PaymentMethod;
    if (!card || typeof customer !== 'string') return null;
    return { customerId: customer, paymentMethodId: id, brand: card.brand, lastFour: card.last4 };
  }

  async detachCard(paymentMethodId: string): Promise<void> {
    await this.awaitResponse(this.stripe.paymentMethods.detach(paymentMethodId));
  }

  async createPaymentIntent({
    attemptId,
    invoiceId,
    customerId,
    amountCents,
    description,
  }: NewPaymentIntent): Promise<string> {
    const intent = await this.awaitResponse(
      this.stripe.paymentIntents.create(
        {
          amount: amountCents,
          currency: 'usd',
          customer: customerId,
          description,
          allowed_payment_method_types: ['card'],
          metadata: { invoice_id: invoiceId },
        },
        { idempotencyKey: `create-${attemptId}` },
      ),
    );
    return intent.id;
  }

  async confirmPaymentIntent({
    intentId,
    attemptId,
    paymentMethodId,
    isOffSession,
  }: ChargeRequest): Promise<void> {
    // The update clears `last_payment_error` and tags the intent, so that an earlier attempt's
    // decline is not mistaken for this one's when the confirmation is lost.
    await this.awaitResponse(
      this.stripe.paymentIntents.update(
        intentId,
        { payment_method: paymentMethodId, metadata: { attempt_id: attemptId } },
        { idempotencyKey: `prepare-${attemptId}` },
      ),
    );
    const confirmation = this.stripe.paymentIntents.confirm(
      intentId,
      isOffSession ? { off_session: true } : { use_stripe_sdk: true },
      { idempotencyKey: `confirm-${attemptId}` },
    );
    await this.awaitResponse(ignoreError(confirmation, isDecline));
  }

  async getPaymentIntent(intentId: string): Promise<PaymentIntentState> {
    const intent = await this.awaitResponse(this.stripe.paymentIntents.retrieve(intentId));
    return {
      status: toIntentStatus(intent),
      attemptId: intent.metadata.attempt_id ?? null,
      clientSecret: intent.client_secret,
      declineCode:
        intent.last_payment_error?.decline_code ?? intent.last_payment_error?.code ?? null,
    };
  }

  async cancelPaymentIntent(intentId: string): Promise<void> {
    await this.awaitResponse(this.stripe.paymentIntents.cancel(intentId));
  }

  async listSuccessfulChargeAmounts(intentId: string): Promise<number[]> {
    const charges = await this.awaitResponse(
      this.stripe.charges.list({ payment_intent: intentId, limit: 100 }),
    );
    return charges.data
      .filter((charge) => charge.status === 'succeeded')
      .map((charge) => charge.amount);
  }

  verifyWebhook(rawBody: Buffer, signature: string): string | null {
    const { data } = this.stripe.webhooks.constructEvent(rawBody, signature, this.webhookSecret);
    return data.object.object === 'payment_intent' ? data.object.id : null;
  }

  private async awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (!(error instanceof Stripe.errors.StripeError)) throw error;
      this.logger.warn(
        `Stripe request ${error.requestId ?? '(no id)'} failed with ${error.type}, code ${error.code ?? 'none'}`,
      );
      throw new ProcessorError();
    }
  }
}
