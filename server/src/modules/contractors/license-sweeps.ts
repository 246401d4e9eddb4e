import { Injectable } from '@nestjs/common';
import { addCalendarDays, appPaths, formatDate, toSiteDate } from '@wirehand/core';
import { Between, DataSource, IsNull, LessThan, MoreThan, Or } from 'typeorm';
import { SYSTEM_ACTOR } from '../../platform/audit/audit.service.ts';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { ContractorWriter } from './contractor-writer.ts';

/** Ascending, so that a shop past several thresholds gets one reminder. */
const REMINDER_DAYS = [7, 30, 60];

@Injectable()
export class LicenseSweeps {
  constructor(
    private readonly dataSource: DataSource,
    private readonly contractorWriter: ContractorWriter,
  ) {}

  @Sweep('accounts')
  async suspendExpiredLicenses(now: Date): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const contractors = await manager.find(Contractor, {
        where: { status: 'approved', licenseExpiry: LessThan(toSiteDate(now)) },
        lock: ROW_LOCK,
      });
      for (const contractor of contractors) {
        await this.contractorWriter.applyChange(manager, contractor, {
          actor: SYSTEM_ACTOR,
          action: 'contractor.suspended',
          summary: 'Suspended because the license expired',
          values: { status: 'suspended', suspensionCause: 'license_expired' },
          ownerNotification: {
            category: 'license',
            title: 'Your license has expired',
            body: 'Your account is suspended until a renewed license is approved. Upload it in Wirehand.',
            link: appPaths.license,
          },
        });
      }
    });
  }

  @Sweep('accounts')
  async sendLicenseReminders(now: Date): Promise<void> {
    const today = toSiteDate(now);
    await this.dataSource.transaction(async (manager) => {
      for (const reminderDays of REMINDER_DAYS) {
        const contractors = await manager.find(Contractor, {
          where: {
            status: 'approved',
            renewalFileId: IsNull(),
            licenseExpiry: Between(today, addCalendarDays(today, reminderDays)),
            licenseReminderDays: Or(IsNull(), MoreThan(reminderDays)),
          },
          lock: ROW_LOCK,
        });
        for (const contractor of contractors) {
          await this.contractorWriter.applyChange(manager, contractor, {
            actor: SYSTEM_ACTOR,
            action: 'contractor.license_reminder_sent',
            summary: `Sent the ${reminderDays}-day license reminder`,
            values: { licenseReminderDays: reminderDays },
            ownerNotification: {
              category: 'license',
              title: `Your license expires ${formatDate(contractor.licenseExpiry ?? today)}`,
              body: 'Upload the renewed license before then to keep your account active.',
              link: appPaths.license,
            },
          });
        }
      }
    });
  }
}
