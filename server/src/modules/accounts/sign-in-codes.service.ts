import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { CODE_LIFETIME_MINUTES } from '@wirehand/core';
import { addMinutes } from 'date-fns/addMinutes';
import { DataSource, LessThan, MoreThan } from 'typeorm';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { InvalidInputError, ServiceUnavailableError } from '../../platform/http/errors.ts';
import { deriveKey } from '../../platform/keys.ts';
import { renderMail } from '../../platform/mail/render-mail.ts';
import { RateLimiter } from '../../platform/rate-limits/rate-limiter.ts';
import { SETTINGS, type Settings } from '../../platform/settings.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { Mailer } from '../../ports/mailer.ts';
import { SignInCode } from './sign-in-code.entity.ts';

const MAX_CODE_ATTEMPTS = 5;

/** One-time codes that prove ownership of an email address, whether or not it has an account. */
@Injectable()
export class SignInCodesService {
  private readonly logger = new Logger(SignInCodesService.name);
  private readonly hashKey: Uint8Array;
  private readonly emailLimiter: RateLimiter;
  private readonly ipLimiter: RateLimiter;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly dataSource: DataSource,
    private readonly mailer: Mailer,
  ) {
    this.hashKey = deriveKey(settings.APP_SECRET, 'sign-in codes');
    this.emailLimiter = new RateLimiter(dataSource, {
      name: 'codes-by-email',
      maxAttempts: 5,
      windowMinutes: 30,
    });
    this.ipLimiter = new RateLimiter(dataSource, {
      name: 'codes-by-ip',
      maxAttempts: 60,
      windowMinutes: 15,
    });
  }

  async sendCode(email: string, ipAddress: string): Promise<void> {
    await this.ipLimiter.consumeAttempt(ipAddress);
    await this.emailLimiter.consumeAttempt(email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await this.dataSource.manager.upsert(
      SignInCode,
      {
        email,
        codeHash: this.hashCode(email, code),
        failedAttemptCount: 0,
        expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
      },
      ['email'],
    );

    // Sent directly instead of queued: the user is waiting and must learn of a failure.
    const mail = renderMail({
      to: email,
      subject: `${code} is your Wirehand code`,
      paragraphs: [
        `Enter ${code} in Wirehand. The code works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ],
    });
    try {
      await this.mailer.sendMail(mail);
    } catch (error) {
      this.logger.error(
        `Sign-in code delivery failed with code ${String((error as NodeJS.ErrnoException).code)}`,
      );
      await this.dataSource.manager.delete(SignInCode, { email });
      await this.emailLimiter.refundAttempt(email);
      throw new ServiceUnavailableError(
        "We couldn't send the email. Check the address and try again in a minute.",
      );
    }
  }

  /** Uses up the code, or throws. It has its own transaction so that a failed attempt is committed. */
  async consumeCode(email: string, code: string): Promise<void> {
    const refusal = await this.dataSource.transaction(async (manager) => {
      const storedCode = await manager.findOne(SignInCode, {
        where: {
          email,
          expiresAt: MoreThan(new Date()),
          failedAttemptCount: LessThan(MAX_CODE_ATTEMPTS),
        },
        lock: ROW_LOCK,
      });
      if (!storedCode) return 'This code no longer works. Send a new one.';
      if (!timingSafeEqual(storedCode.codeHash, this.hashCode(email, code))) {
        await manager.increment(SignInCode, { email }, 'failedAttemptCount', 1);
        return "That code isn't right. Check the newest email.";
      }
      await manager.delete(SignInCode, { email });
      return null;
    });
    if (refusal) throw new InvalidInputError({ code: refusal });
    await this.emailLimiter.refundAttempt(email);
  }

  @Sweep('cleanup')
  async deleteExpiredCodes(): Promise<void> {
    await this.dataSource.manager.delete(SignInCode, { expiresAt: LessThan(new Date()) });
  }

  private hashCode(email: string, code: string): Buffer {
    return createHmac('sha256', this.hashKey).update(`${email}:${code}`).digest();
  }
}
