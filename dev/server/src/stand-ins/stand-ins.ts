import { createSmtpMailer } from '@wirehand/server/adapters/smtp-mailer';
import type { Clock } from '@wirehand/server/ports/clock';
import type { ServerAdapters } from '@wirehand/server/ports/server-adapters';
import { fixedGeocoder } from './fixed-geocoder.ts';
import { MailInbox } from './mail-inbox.ts';

export interface StandIns {
  inbox: MailInbox;
  /** The argument of `createServer`: production adapters pointed at the loopback servers. */
  adapters: ServerAdapters;
  stop: () => Promise<void>;
}

export async function startStandIns({ clock }: { clock: Clock }): Promise<StandIns> {
  const inbox = new MailInbox();
  await inbox.start();
  return {
    inbox,
    adapters: {
      clock,
      mailer: createSmtpMailer(inbox.smtpUrl, 'Wirehand <mail@wirehand.test>'),
      geocoder: fixedGeocoder,
    },
    stop: () => inbox.stop(),
  };
}
