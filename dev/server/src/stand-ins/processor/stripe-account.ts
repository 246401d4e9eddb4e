// The Stripe objects and state changes that Wirehand uses, built from the SDK's types and documented errors.
import { randomBytes } from 'node:crypto';

type Metadata = Record<string, string>;

/** Named after Stripe's own test payment methods. */
const TEST_CARDS = {
  pm_card_visa: { brand: 'visa', last4: '4242', outcome: 'succeed' },
  pm_card_mastercard: { brand: 'mastercard', last4: '4444', outcome: 'succeed' },
  pm_card_chargeCustomerFail: { brand: 'visa', last4: '0341', outcome: 'decline' },
  pm_card_authenticationRequired: { brand: 'visa', last4: '3184', outcome: 'authenticate' },
} as const;
export type TestCardName = keyof typeof TEST_CARDS;
export type ChargeOutcome = (typeof TEST_CARDS)[TestCardName]['outcome'];

interface PaymentMethod {
  id: string;
  customer: string | null;
  card: (typeof TEST_CARDS)[TestCardName];
}

interface SetupIntent {
  id: string;
  client_secret: string;
  customer: string;
  status: 'requires_payment_method' | 'succeeded';
  payment_method: string | null;
}

interface ErrorObject {
  type: string;
  code?: string;
  decline_code?: string;
  message: string;
}

export interface PaymentIntent {
  id: string;
  object: 'payment_intent';
  client_secret: string;
  customer: string;
  amount: number;
  status:
    | 'requires_payment_method'
    | 'requires_confirmation'
    | 'requires_action'
    | 'succeeded'
    | 'canceled';
  payment_method: string | null;
  last_payment_error: ErrorObject | null;
  metadata: Metadata;
}

interface Charge {
  id: string;
  payment_intent: string;
  amount: number;
  status: 'succeeded' | 'failed';
}

export interface AccountState {
  customers: { id: string }[];
  paymentMethods: PaymentMethod[];
  setupIntents: SetupIntent[];
  paymentIntents: PaymentIntent[];
  charges: Charge[];
}

export class StripeApiError extends Error {
  constructor(
    readonly status: number,
    readonly error: ErrorObject,
  ) {
    super(error.message);
  }
}

function createId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

function findById<Item extends { id: string }>(items: Item[], id: string | null): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item)
    throw new StripeApiError(404, {
      type: 'invalid_request_error',
      code: 'resource_missing',
      message: `No such object: '${String(id)}'`,
    });
  return item;
}

export class StripeAccount {
  constructor(
    readonly state: AccountState = {
      customers: [],
      paymentMethods: [],
      setupIntents: [],
      paymentIntents: [],
      charges: [],
    },
  ) {}

  createCustomer(): { id: string } {
    const customer = { id: createId('cus') };
    this.state.customers.push(customer);
    return customer;
  }

  deleteCustomer(id: string): object {
    const customer = findById(this.state.customers, id);
    this.state.customers = this.state.customers.filter((other) => other !== customer);
    for (const paymentMethod of this.state.paymentMethods) {
      if (paymentMethod.customer === id) paymentMethod.customer = null;
    }
    return { id, deleted: true };
  }

  createSetupIntent(customerId: string): SetupIntent {
    const id = createId('seti');
    const setup: SetupIntent = {
      id,
      client_secret: createId(`${id}_secret`),
      customer: findById(this.state.customers, customerId).id,
      status: 'requires_payment_method',
      payment_method: null,
    };
    this.state.setupIntents.push(setup);
    return setup;
  }

  getExpandedSetupIntent(id: string): object {
    const setup = findById(this.state.setupIntents, id);
    return {
      ...setup,
      payment_method:
        setup.payment_method && findById(this.state.paymentMethods, setup.payment_method),
    };
  }

  /** What the processor's sheet does with a setup intent's client secret. */
  saveCard(clientSecret: string, cardName: TestCardName): void {
    const setup = findById(this.state.setupIntents, clientSecret.split('_secret')[0] ?? null);
    const paymentMethod = {
      id: createId('pm'),
      customer: setup.customer,
      card: TEST_CARDS[cardName],
    };
    this.state.paymentMethods.push(paymentMethod);
    setup.payment_method = paymentMethod.id;
    setup.status = 'succeeded';
  }

  detachPaymentMethod(id: string): PaymentMethod {
    return Object.assign(findById(this.state.paymentMethods, id), { customer: null });
  }

  createPaymentIntent(customerId: string, amount: number, metadata: Metadata): PaymentIntent {
    if (!Number.isInteger(amount) || amount < 50)
      throw new StripeApiError(400, {
        type: 'invalid_request_error',
        code: 'amount_too_small',
        message: `Invalid amount: ${amount}`,
      });
    const id = createId('pi');
    const intent: PaymentIntent = {
      id,
      object: 'payment_intent',
      client_secret: createId(`${id}_secret`),
      customer: findById(this.state.customers, customerId).id,
      amount,
      status: 'requires_payment_method',
      payment_method: null,
      last_payment_error: null,
      metadata,
    };
    this.state.paymentIntents.push(intent);
    return intent;
  }

  getPaymentIntent(id: string): PaymentIntent {
    return findById(this.state.paymentIntents, id);
  }

  updatePaymentIntent(id: string, paymentMethodId: string, metadata: Metadata): PaymentIntent {
    const intent = this.getUnfinishedIntent(id);
    if (findById(this.state.paymentMethods, paymentMethodId).customer !== intent.customer) {
      throw new StripeApiError(400, {
        type: 'invalid_request_error',
        message: `${paymentMethodId} is not attached to ${intent.customer}`,
      });
    }
    return Object.assign(intent, {
      status: 'requires_confirmation',
      payment_method: paymentMethodId,
      last_payment_error: null,
      metadata: { ...intent.metadata, ...metadata },
    });
  }

  confirmPaymentIntent(
    id: string,
    isOffSession: boolean,
    forcedOutcome?: ChargeOutcome,
  ): PaymentIntent {
    const intent = this.getUnfinishedIntent(id);
    const outcome =
      forcedOutcome ?? findById(this.state.paymentMethods, intent.payment_method).card.outcome;
    if (outcome === 'succeed') return this.recordCharge(intent, null);
    if (outcome === 'authenticate' && !isOffSession)
      return Object.assign(intent, { status: 'requires_action' });

    const declineCode = outcome === 'decline' ? 'insufficient_funds' : 'authentication_required';
    const error = {
      type: 'card_error',
      code: 'card_declined',
      decline_code: declineCode,
      message: 'Your card was declined.',
    };
    this.recordCharge(intent, error);
    throw new StripeApiError(402, error);
  }

  /** What the bank's challenge does with a payment intent's client secret. */
  completeAuthentication(clientSecret: string, isApproved: boolean): PaymentIntent {
    const intent = this.getUnfinishedIntent(clientSecret.split('_secret')[0] ?? '');
    return this.recordCharge(
      intent,
      isApproved
        ? null
        : {
            type: 'invalid_request_error',
            code: 'payment_intent_authentication_failure',
            message: 'Authentication failed.',
          },
    );
  }

  cancelPaymentIntent(id: string): PaymentIntent {
    return Object.assign(this.getUnfinishedIntent(id), {
      status: 'canceled',
      last_payment_error: null,
    });
  }

  private recordCharge(intent: PaymentIntent, error: ErrorObject | null): PaymentIntent {
    this.state.charges.push({
      id: createId('ch'),
      payment_intent: intent.id,
      amount: intent.amount,
      status: error ? 'failed' : 'succeeded',
    });
    return Object.assign(
      intent,
      error
        ? { status: 'requires_payment_method', payment_method: null, last_payment_error: error }
        : { status: 'succeeded' },
    );
  }

  private getUnfinishedIntent(id: string): PaymentIntent {
    const intent = this.getPaymentIntent(id);
    if (intent.status === 'succeeded' || intent.status === 'canceled') {
      throw new StripeApiError(400, {
        type: 'invalid_request_error',
        code: 'payment_intent_unexpected_state',
        message: `${id} has status ${intent.status}`,
      });
    }
    return intent;
  }
}
