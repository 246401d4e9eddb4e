import { Injectable } from '@nestjs/common';
import type { ParsedInput, SignInResult } from '@wirehand/core';
import { DataSource, type EntityManager } from 'typeorm';
import { InvalidInputError } from '../../platform/http/errors.ts';
import { RateLimiter } from '../../platform/rate-limits/rate-limiter.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { RegistrationService } from './registration.service.ts';
import { SessionReader } from './session-reader.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { User } from './user.entity.ts';

@Injectable()
export class SignInService {
  // Each attempt is counted first and refunded on success, so that parallel guesses count too.
  private readonly emailLimiter: RateLimiter;
  private readonly ipLimiter: RateLimiter;

  constructor(
    private readonly dataSource: DataSource,
    private readonly codes: SignInCodesService,
    private readonly registration: RegistrationService,
    private readonly sessions: SessionsService,
    private readonly sessionReader: SessionReader,
  ) {
    this.emailLimiter = new RateLimiter(dataSource, {
      name: 'passwords-by-email',
      maxAttempts: 10,
      windowMinutes: 15,
    });
    this.ipLimiter = new RateLimiter(dataSource, {
      name: 'sign-ins-by-ip',
      maxAttempts: 60,
      windowMinutes: 15,
    });
  }

  async signInWithCode(
    { email, code, newPassword }: ParsedInput<'signInWithCode'>,
    ipAddress: string,
  ): Promise<SignInResult> {
    await this.ipLimiter.consumeAttempt(ipAddress);
    await this.codes.consumeCode(email, code);
    await this.ipLimiter.refundAttempt(ipAddress);
    const passwordHash = newPassword === undefined ? null : await hashPassword(newPassword);

    return this.dataSource.transaction(async (manager) => {
      const user =
        (await manager.findOneBy(User, { email })) ??
        (await this.registration.registerUser(manager, email));
      if (passwordHash) {
        await manager.update(User, user.id, { passwordHash });
        await this.sessions.revokeSessions(manager, { userId: user.id });
      }
      return this.startSession(manager, user.id);
    });
  }

  async signInWithPassword(
    { email, password }: ParsedInput<'signInWithPassword'>,
    ipAddress: string,
  ): Promise<SignInResult> {
    await this.ipLimiter.consumeAttempt(ipAddress);
    await this.emailLimiter.consumeAttempt(email);
    const user = await this.dataSource.manager.findOneBy(User, { email });
    const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
    if (!user || !isPasswordCorrect)
      throw new InvalidInputError({ password: "That email and password don't match." });
    await this.ipLimiter.refundAttempt(ipAddress);
    await this.emailLimiter.refundAttempt(email);
    return this.startSession(this.dataSource.manager, user.id);
  }

  private async startSession(manager: EntityManager, userId: string): Promise<SignInResult> {
    return {
      token: await this.sessions.issueToken(manager, userId),
      session: await this.sessionReader.readSession(userId, manager),
    };
  }
}
