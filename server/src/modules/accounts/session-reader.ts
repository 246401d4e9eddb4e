import { Inject, Injectable } from '@nestjs/common';
import { getEarliestJobStart, type Session, toSiteDate, toSiteTimestamp } from '@wirehand/core';
import { DataSource } from 'typeorm';
import { UnauthenticatedError } from '../../platform/http/errors.ts';
import { type Settings, SETTINGS } from '../../platform/settings.ts';
import { Clock } from '../../ports/clock.ts';
import { Contractor } from './contractor.entity.ts';
import { readPlatformSettings } from './platform-settings.entity.ts';
import { User } from './user.entity.ts';

/** Assembles what the app needs to know about the signed-in user. */
@Injectable()
export class SessionReader {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async readSession(userId: string, manager = this.dataSource.manager): Promise<Session> {
    const user = await manager.findOneByOrFail(User, { id: userId });
    if (user.email === null) throw new UnauthenticatedError();
    const contractor = user.contractorId
      ? await manager.findOneByOrFail(Contractor, { id: user.contractorId })
      : null;
    const { MAP_TILE_URL: urlTemplate, MAP_TILE_ATTRIBUTION: attribution } = this.settings;
    return {
      userId,
      role: user.role,
      email: user.email,
      name: user.name,
      hasPassword: user.passwordHash !== null,
      contractor: contractor && {
        id: contractor.id,
        legalName: contractor.legalName,
        status: contractor.status,
        hasSignedAgreement: contractor.agreementSignedAt !== null,
        hasPaymentMethod: contractor.paymentMethodId !== null,
        isPostingBlocked: contractor.isPostingBlocked,
      },
      platform: await readPlatformSettings(manager),
      mapTiles: urlTemplate ? { urlTemplate, attribution } : null,
      deletionRequestedAt: toSiteTimestamp(user.deletionRequestedAt),
      today: toSiteDate(this.clock.now()),
      earliestJobStart: getEarliestJobStart(this.clock.now()),
    };
  }
}
