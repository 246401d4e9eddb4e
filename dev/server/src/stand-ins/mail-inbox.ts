import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

const MAIL_TIMEOUT_MS = 20_000;

/** A loopback SMTP server that keeps what it receives in memory. */
export class MailInbox {
  readonly messages: ReceivedMail[] = [];
  private readonly events = new EventEmitter();
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback): void => {
      this.storeMail(stream, session.envelope.rcptTo[0]?.address ?? '').then(() => {
        callback();
      }, callback);
    },
  });

  get smtpUrl(): string {
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  async start(port = 0): Promise<void> {
    // A client that disconnects mid-message emits an error, which must not end the process.
    this.server.on('error', () => undefined);
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
  }

  stop(): Promise<void> {
    return new Promise((resolve) => {
      this.server.close(resolve);
    });
  }

  /** Returns the newest matching mail, waiting for one if none has arrived. */
  async waitForMail(to: string, subjectPattern: RegExp): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const mail = this.messages.findLast(
        (message) => message.to === to && subjectPattern.test(message.subject),
      );
      if (mail) return mail;
      await once(this.events, 'mail', { signal }).catch(() => {
        throw new Error(
          `No mail to ${to} matched ${String(subjectPattern)} within ${MAIL_TIMEOUT_MS} ms`,
        );
      });
    }
  }

  async readSignInCode(to: string): Promise<string> {
    const mail = await this.waitForMail(to, /^\d{6} is your Wirehand code$/);
    return mail.subject.slice(0, 6);
  }

  private async storeMail(stream: SMTPServerDataStream, to: string): Promise<void> {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    this.messages.push({ to, subject, text, html, receivedAt: new Date() });
    this.events.emit('mail');
  }
}
