import { Injectable } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { DataSource, Not } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { InvalidInputError } from '../../platform/http/errors.ts';
import { RateLimiter } from '../../platform/rate-limits/rate-limiter.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { SessionsService } from './sessions.service.ts';
import { User, userRecords } from './user.entity.ts';

@Injectable()
export class UserSettingsService {
  private readonly passwordLimiter: RateLimiter;

  constructor(
    private readonly dataSource: DataSource,
    private readonly sessions: SessionsService,
  ) {
    this.passwordLimiter = new RateLimiter(dataSource, {
      name: 'password-changes',
      maxAttempts: 10,
      windowMinutes: 15,
    });
  }

  async updateName(userId: string, name: string): Promise<void> {
    await this.dataSource.manager.update(User, userId, { name });
  }

  async changePassword(
    { userId, sessionId }: UserCaller,
    input: ParsedInput<'changePassword'>,
  ): Promise<void> {
    await this.passwordLimiter.consumeAttempt(userId);
    const user = await userRecords.find(this.dataSource.manager, { id: userId });
    if (user.passwordHash && !(await verifyPassword(user.passwordHash, input.currentPassword))) {
      throw new InvalidInputError({ currentPassword: "That isn't your current password." });
    }
    const passwordHash = await hashPassword(input.newPassword);
    await this.dataSource.transaction(async (manager) => {
      await manager.update(User, userId, { passwordHash });
      await this.sessions.revokeSessions(manager, { userId, id: Not(sessionId) });
    });
  }

  async getEmailPreferences(userId: string): Promise<RouteOutput<'getEmailPreferences'>> {
    const user = await userRecords.find(this.dataSource.manager, { id: userId });
    return { mutedCategories: user.mutedEmailCategories };
  }

  async setEmailPreference(
    userId: string,
    { category, isEnabled }: ParsedInput<'setEmailPreference'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const user = await userRecords.lock(manager, { id: userId });
      const otherCategories = user.mutedEmailCategories.filter((muted) => muted !== category);
      await manager.update(User, userId, {
        mutedEmailCategories: isEnabled ? otherCategories : [...otherCategories, category],
      });
    });
  }
}
