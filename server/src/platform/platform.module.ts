import { type DynamicModule, Module, type OnApplicationShutdown } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { createAdapterProviders, type ServerAdapters } from '../ports/server-adapters.ts';
import { AuditEntry } from './audit/audit-entry.entity.ts';
import { AuditService } from './audit/audit.service.ts';
import { BackgroundWorker } from './background-worker.ts';
import { MailQueue } from './mail/mail-queue.ts';
import { RateLimitCounter } from './rate-limits/rate-limit.entity.ts';
import { type Settings, SETTINGS } from './settings.ts';
import { SweepRunner } from './sweeps/sweep-runner.ts';
import { SystemController } from './system/system.controller.ts';

export const platformEntities = [AuditEntry, RateLimitCounter];

/** Provides the settings, database, adapters and shared services to every module. */
@Module({})
export class PlatformModule implements OnApplicationShutdown {
  constructor(private readonly dataSource: DataSource) {}

  static forRoot(
    settings: Settings,
    adapters: ServerAdapters,
    dataSource: DataSource,
  ): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: DataSource, useValue: dataSource },
      ...createAdapterProviders(adapters),
      AuditService,
      MailQueue,
      SweepRunner,
      BackgroundWorker,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [DiscoveryModule],
      controllers: [SystemController],
      providers,
      exports: providers,
    };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.dataSource.destroy();
  }
}
