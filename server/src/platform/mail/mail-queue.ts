import { Inject, Injectable } from '@nestjs/common';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { EntityManager } from 'typeorm';
import { Mailer } from '../../ports/mailer.ts';
import { deriveKey } from '../keys.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { type MailContent, renderMail } from './render-mail.ts';

export const SEND_MAIL_TASK = 'send_mail';

export interface MailJobPayload {
  /** Encrypted because graphile-worker retains failed jobs, out of reach of data deletion. */
  encryptedMail: string;
}

/** A transactional outbox. graphile-worker retries a failed delivery with exponential backoff. */
@Injectable()
export class MailQueue {
  private readonly key: Uint8Array;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly mailer: Mailer,
  ) {
    this.key = deriveKey(settings.APP_SECRET, 'mail queue');
  }

  async enqueueMails(manager: EntityManager, mails: MailContent[]): Promise<void> {
    if (mails.length === 0) return;
    const payloads = await Promise.all(
      mails.map(async (mail): Promise<MailJobPayload> => ({
        encryptedMail: await new EncryptJWT({ mail })
          .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
          .encrypt(this.key),
      })),
    );
    const jobSpecs = payloads.map((payload) => ({ identifier: SEND_MAIL_TASK, payload }));
    await manager.query(
      `SELECT FROM graphile_worker.add_jobs(ARRAY(
        SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)))`,
      [JSON.stringify(jobSpecs)],
    );
  }

  async deliverMail({ encryptedMail }: MailJobPayload): Promise<void> {
    const { payload } = await jwtDecrypt<{ mail: MailContent }>(encryptedMail, this.key);
    await this.mailer.sendMail(renderMail(payload.mail));
  }
}
