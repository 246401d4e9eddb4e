import { ServiceUnavailableError } from '../platform/http/errors.ts';
import { ignoreError } from '../platform/ignore-error.ts';

export interface NewCustomer {
  contractorId: string;
  name: string;
}

export interface NewPaymentIntent {
  attemptId: string;
  invoiceId: string;
  customerId: string;
  amountCents: number;
  description: string;
}

export interface SavedCard {
  customerId: string;
  paymentMethodId: string;
  brand: string;
  lastFour: string;
}

export interface PaymentIntentState {
  status:
    'unconfirmed' | 'needs_authentication' | 'processing' | 'succeeded' | 'declined' | 'cancelled';
  /** The attempt that last prepared the intent. A decline belongs to that attempt only. */
  attemptId: string | null;
  clientSecret: string | null;
  declineCode: string | null;
}

export interface ChargeRequest {
  intentId: string;
  /** The idempotency key: repeating a request never charges twice. */
  attemptId: string;
  paymentMethodId: string;
  isOffSession: boolean;
}

/** The processor could not be reached or gave no usable answer. The call may have taken effect. */
export class ProcessorError extends ServiceUnavailableError {
  constructor() {
    super("The card processor isn't answering. Try again in a few minutes.");
  }
}

/** Every method rejects with `ProcessorError` when the outcome is unknown. */
export abstract class CardProcessor {
  abstract readonly publishableKey: string;

  abstract createCustomer(customer: NewCustomer): Promise<string>;
  /** Deletes the customer and its cards. Succeeds if the customer is already gone. */
  abstract deleteCustomer(customerId: string): Promise<void>;

  abstract createCardSetup(customerId: string): Promise<{ setupId: string; clientSecret: string }>;
  /** Returns null unless the setup succeeded and its card is still attached to a customer. */
  abstract findSavedCard(setupId: string): Promise<SavedCard | null>;
  abstract detachCard(paymentMethodId: string): Promise<void>;

  abstract createPaymentIntent(intent: NewPaymentIntent): Promise<string>;
  /** Resolves on a decline too. The result is read with `getPaymentIntent`. */
  abstract confirmPaymentIntent(request: ChargeRequest): Promise<void>;
  abstract getPaymentIntent(intentId: string): Promise<PaymentIntentState>;
  abstract cancelPaymentIntent(intentId: string): Promise<void>;
  abstract listSuccessfulChargeAmounts(intentId: string): Promise<number[]>;

  /** Returns the id of the payment intent that an event concerns, if any. Throws on a bad signature. */
  abstract verifyWebhook(rawBody: Buffer, signature: string): string | null;
}

/** Resolves to null when the processor gave no answer. The adapter has already logged why. */
export function ignoreProcessorError<Result>(request: Promise<Result>): Promise<Result | null> {
  return ignoreError(request, (error) => error instanceof ProcessorError);
}
