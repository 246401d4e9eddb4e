import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import formBody from '@fastify/formbody';
import fastify, { type FastifyRequest } from 'fastify';
import Stripe from 'stripe';
import {
  type AccountState,
  type PaymentIntent,
  StripeAccount,
  StripeApiError,
} from './stripe-account.ts';

export const STAND_IN_KEYS = {
  secretKey: 'sk_test_standin',
  publishableKey: 'pk_test_standin',
  webhookSecret: 'whsec_standin',
};

export const CHARGE_FAULTS = ['decline', 'authenticate', 'server_error', 'drop_reply'] as const;
type ChargeFault = (typeof CHARGE_FAULTS)[number];

interface StoredResponse {
  status: number;
  body: string;
  /** The request that first used the idempotency key. */
  fingerprint: string;
}

export interface ProcessorState {
  account: AccountState;
  responsesByIdempotencyKey: Record<string, StoredResponse>;
}

type Fields = Record<string, string | undefined>;
type StripeRequest = FastifyRequest<{
  Params: { id?: string };
  Body: Fields | undefined;
  Querystring: Fields;
  Headers: { 'idempotency-key'?: string };
}>;
type Operation = (id: string, fields: Fields) => object;

function readMetadata(fields: Fields): Record<string, string> {
  const entries = Object.entries(fields).filter(([name]) => name.startsWith('metadata['));
  return Object.fromEntries(
    entries.map(([name, value = '']) => [name.slice('metadata['.length, -1), value]),
  );
}

/** A loopback HTTP server that the real Stripe SDK talks to. */
export class ProcessorStandIn {
  readonly account: StripeAccount;
  readonly state: ProcessorState;
  /** Applies to the next confirmation only. */
  nextFault: ChargeFault | null = null;
  /** While true, every connection is dropped before its request is processed. */
  isOffline = false;
  /** Where events are posted after each confirmation. With no address, webhooks are lost. */
  webhookUrl: string | null = null;

  private readonly server = fastify({ forceCloseConnections: true });
  private readonly droppedKeys = new Set<string>();

  constructor(savedState?: ProcessorState) {
    this.account = new StripeAccount(savedState?.account);
    this.state = savedState ?? { account: this.account.state, responsesByIdempotencyKey: {} };
  }

  get port(): number {
    return (this.server.server.address() as AddressInfo).port;
  }

  async start(): Promise<void> {
    const { account } = this;
    await this.server.register(formBody);
    this.addRoute('POST', '/customers', () => account.createCustomer());
    this.addRoute('DELETE', '/customers/:id', (id) => account.deleteCustomer(id));
    this.addRoute('POST', '/setup_intents', (_id, fields) =>
      account.createSetupIntent(fields.customer ?? ''),
    );
    this.addRoute('GET', '/setup_intents/:id', (id) => account.getExpandedSetupIntent(id));
    this.addRoute('POST', '/payment_methods/:id/detach', (id) => account.detachPaymentMethod(id));
    this.addRoute('POST', '/payment_intents', (_id, fields) =>
      account.createPaymentIntent(
        fields.customer ?? '',
        Number(fields.amount),
        readMetadata(fields),
      ),
    );
    this.addRoute('GET', '/payment_intents/:id', (id) => account.getPaymentIntent(id));
    this.addRoute('POST', '/payment_intents/:id', (id, fields) =>
      account.updatePaymentIntent(id, fields.payment_method ?? '', readMetadata(fields)),
    );
    this.addRoute('POST', '/payment_intents/:id/confirm', (id, fields) =>
      this.confirmIntent(id, fields.off_session === 'true'),
    );
    this.addRoute('POST', '/payment_intents/:id/cancel', (id) => account.cancelPaymentIntent(id));
    this.addRoute('GET', '/charges', (_id, fields) => ({
      object: 'list',
      has_more: false,
      data: account.state.charges.filter(
        (charge) => charge.payment_intent === fields.payment_intent,
      ),
    }));
    await this.server.listen({ host: '127.0.0.1', port: 0 });
  }

  async stop(): Promise<void> {
    await this.server.close();
  }

  sendWebhook(url: string, type: string, intent: PaymentIntent): Promise<Response> {
    const payload = JSON.stringify({
      id: `evt_${randomUUID()}`,
      object: 'event',
      type,
      data: { object: intent },
    });
    const signature = Stripe.webhooks.generateTestHeaderString({
      payload,
      secret: STAND_IN_KEYS.webhookSecret,
    });
    return fetch(url, {
      method: 'POST',
      body: payload,
      headers: { 'content-type': 'application/json', 'stripe-signature': signature },
    });
  }

  private confirmIntent(id: string, isOffSession: boolean): PaymentIntent {
    const fault = this.nextFault;
    this.nextFault = null;
    if (fault === 'server_error')
      throw new StripeApiError(500, { type: 'api_error', message: 'Injected server error' });
    try {
      return this.account.confirmPaymentIntent(
        id,
        isOffSession,
        fault === 'decline' || fault === 'authenticate' ? fault : undefined,
      );
    } finally {
      this.announceIntent(this.account.getPaymentIntent(id));
    }
  }

  private announceIntent(intent: PaymentIntent): void {
    if (!this.webhookUrl) return;
    const type = `payment_intent.${intent.last_payment_error ? 'payment_failed' : intent.status}`;
    // A failed delivery is a lost webhook, which the server must tolerate.
    this.sendWebhook(this.webhookUrl, type, intent).catch(() => undefined);
  }

  private addRoute(
    method: 'GET' | 'POST' | 'DELETE',
    routePath: string,
    operation: Operation,
  ): void {
    this.server.route({
      method,
      url: `/v1${routePath}`,
      handler: (request: StripeRequest, reply) => {
        const key = request.headers['idempotency-key'];
        if (key && this.nextFault === 'drop_reply' && routePath.endsWith('/confirm'))
          this.droppedKeys.add(key);
        const response = this.isOffline ? null : this.runIdempotently(request, operation);
        if (!response || (key && this.droppedKeys.has(key))) request.socket.destroy();
        else void reply.status(response.status).type('application/json').send(response.body);
      },
    });
  }

  /** Like Stripe, replays the first response for a key, errors included, and rejects changed parameters. */
  private runIdempotently(request: StripeRequest, operation: Operation): StoredResponse {
    const fields = { ...request.query, ...request.body };
    const fingerprint = JSON.stringify([request.url, fields]);
    const createResponse = (status: number, body: object): StoredResponse => ({
      status,
      body: JSON.stringify(body),
      fingerprint,
    });
    const key = request.headers['idempotency-key'];
    const storedResponse = key ? this.state.responsesByIdempotencyKey[key] : undefined;
    if (storedResponse?.fingerprint === fingerprint) return storedResponse;
    if (storedResponse)
      return createResponse(400, {
        error: {
          type: 'idempotency_error',
          message: 'The key was first used with other parameters',
        },
      });

    let response: StoredResponse;
    try {
      response = createResponse(200, operation(request.params.id ?? '', fields));
    } catch (error) {
      if (!(error instanceof StripeApiError)) throw error;
      response = createResponse(error.status, { error: error.error });
    }
    if (key) this.state.responsesByIdempotencyKey[key] = response;
    return response;
  }
}
