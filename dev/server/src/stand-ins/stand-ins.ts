import { createSmtpMailer } from '@wirehand/server/adapters/smtp-mailer';
import { StripeCardProcessor } from '@wirehand/server/adapters/stripe-card-processor';
import type { Clock } from '@wirehand/server/ports/clock';
import type { ServerAdapters } from '@wirehand/server/ports/server-adapters';
import { fixedGeocoder } from './fixed-geocoder.ts';
import { MailInbox } from './mail-inbox.ts';
import {
  ProcessorStandIn,
  type ProcessorState,
  STAND_IN_KEYS,
} from './processor/processor-stand-in.ts';

export interface StandIns {
  inbox: MailInbox;
  processor: ProcessorStandIn;
  adapters: ServerAdapters;
  stop: () => Promise<void>;
}

/** Returns the production mail and Stripe adapters, pointed at the loopback servers. */
export function createLoopbackAdapters(
  clock: Clock,
  smtpUrl: string,
  processorPort: number,
): ServerAdapters {
  return {
    clock,
    geocoder: fixedGeocoder,
    mailer: createSmtpMailer(smtpUrl, 'Wirehand <mail@wirehand.test>'),
    cardProcessor: new StripeCardProcessor({
      ...STAND_IN_KEYS,
      clientConfig: { protocol: 'http', host: '127.0.0.1', port: processorPort },
    }),
  };
}

export async function startStandIns({
  clock,
  processorState,
}: {
  clock: Clock;
  processorState?: ProcessorState;
}): Promise<StandIns> {
  const inbox = new MailInbox();
  const processor = new ProcessorStandIn(processorState);
  await inbox.start();
  await processor.start();
  return {
    inbox,
    processor,
    adapters: createLoopbackAdapters(clock, inbox.smtpUrl, processor.port),
    async stop(): Promise<void> {
      await inbox.stop();
      await processor.stop();
    },
  };
}
