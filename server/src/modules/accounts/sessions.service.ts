import { createSecretKey, type KeyObject, randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import type { ContractorStanding, UserRole } from '@wirehand/core';
import { addDays } from 'date-fns/addDays';
import { errors as joseErrors, jwtVerify, SignJWT } from 'jose';
import { DataSource, type EntityManager, type FindOperator, LessThan } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { type PreparedQuery, prepareQuery } from '../../platform/database/prepared-query.ts';
import { toSelection } from '../../platform/database/query-helpers.ts';
import { publishEvents } from '../../platform/events/publish-event.ts';
import { deriveKey } from '../../platform/keys.ts';
import { SETTINGS, type Settings } from '../../platform/settings.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { Contractor } from './contractor.entity.ts';
import { getDisplayName } from './display-name.ts';
import { UserSession } from './user-session.entity.ts';
import { User } from './user.entity.ts';

const SESSION_LIFETIME_DAYS = 60;

interface CallerRow extends ContractorStanding {
  userId: string;
  role: UserRole;
  email: string;
  name: string | null;
  contractorId: string | null;
}

/** Issues, verifies and revokes bearer tokens. Token lifetimes use real time. */
@Injectable()
export class SessionsService {
  private readonly signingKey: KeyObject;
  private readonly queryCaller: PreparedQuery<{ sessionId: string }, CallerRow>;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly dataSource: DataSource,
  ) {
    this.signingKey = createSecretKey(deriveKey(settings.APP_SECRET, 'session tokens'));
    const builder = dataSource
      .createQueryBuilder(UserSession, 'session')
      .innerJoin(User, 'user', 'user.id = session.userId AND user.removedAt IS NULL')
      .leftJoin(Contractor, 'contractor', 'contractor.id = user.contractorId')
      .select(
        toSelection<CallerRow>({
          userId: 'user.id',
          role: 'user.role',
          email: 'user.email',
          name: 'user.name',
          contractorId: 'contractor.id',
          status: 'contractor.status',
          hasSignedAgreement: 'contractor.agreementSignedAt IS NOT NULL',
          hasPaymentMethod: 'contractor.paymentMethodId IS NOT NULL',
        }),
      )
      .where('session.id = :sessionId');
    this.queryCaller = prepareQuery(dataSource, builder, ['sessionId']);
  }

  async issueToken(manager: EntityManager, userId: string): Promise<string> {
    const session = {
      id: randomUUID(),
      userId,
      expiresAt: addDays(new Date(), SESSION_LIFETIME_DAYS),
    };
    await manager.insert(UserSession, session);
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setJti(session.id)
      .setExpirationTime(session.expiresAt)
      .sign(this.signingKey);
  }

  /** Returns null for a token that is malformed, expired or revoked. */
  async authenticateToken(token: string): Promise<UserCaller | null> {
    try {
      const { payload } = await jwtVerify<{ jti: string }>(token, this.signingKey, {
        algorithms: ['HS256'],
      });
      return await this.findCaller(payload.jti);
    } catch (error) {
      if (error instanceof joseErrors.JOSEError) return null;
      throw error;
    }
  }

  async findCaller(sessionId: string): Promise<UserCaller | null> {
    const [row] = await this.queryCaller({ sessionId });
    if (!row) return null;
    const { userId, role, email, contractorId, status, hasSignedAgreement, hasPaymentMethod } = row;
    return {
      userId,
      sessionId,
      role,
      email,
      displayName: getDisplayName(row),
      contractor: contractorId
        ? { id: contractorId, status, hasSignedAgreement, hasPaymentMethod }
        : null,
    };
  }

  /** Revokes the matching tokens and closes their sockets on every instance. */
  async revokeSessions(
    manager: EntityManager,
    where: { userId: string; id?: string | FindOperator<string> },
  ): Promise<void> {
    await manager.delete(UserSession, where);
    await publishEvents(manager, [{ kind: 'sessions_revoked', userId: where.userId }]);
  }

  async signOut({ userId, sessionId }: UserCaller, isEverywhere: boolean): Promise<void> {
    const where = isEverywhere ? { userId } : { userId, id: sessionId };
    await this.dataSource.transaction((manager) => this.revokeSessions(manager, where));
  }

  @Sweep('cleanup')
  async deleteExpiredSessions(): Promise<void> {
    await this.dataSource.manager.delete(UserSession, { expiresAt: LessThan(new Date()) });
  }
}
