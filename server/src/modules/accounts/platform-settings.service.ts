import { Injectable } from '@nestjs/common';
import { formatMoney, type ParsedInput } from '@wirehand/core';
import { DataSource } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { PLATFORM_SETTINGS_ID, PlatformSettings } from './platform-settings.entity.ts';

@Injectable()
export class PlatformSettingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly audit: AuditService,
  ) {}

  async updateSettings(
    admin: UserCaller,
    settings: ParsedInput<'updatePlatformSettings'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await manager.update(PlatformSettings, PLATFORM_SETTINGS_ID, settings);
      await this.audit.recordChange(manager, admin, {
        action: 'platform_settings.updated',
        summary: `Saved the platform settings, with a minimum rate of ${formatMoney(settings.minimumRateCents)}`,
        subjectId: admin.userId,
        contractorId: null,
      });
    });
  }
}
