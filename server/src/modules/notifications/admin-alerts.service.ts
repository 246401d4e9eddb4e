import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { NotFoundError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { AdminAlert } from './admin-alert.entity.ts';

@Injectable()
export class AdminAlertsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async markAlertSeen(alertId: string): Promise<void> {
    const { affected } = await this.dataSource.manager.update(AdminAlert, alertId, {
      seenAt: this.clock.now(),
    });
    if (!affected) throw new NotFoundError('alert');
  }

  async raiseAlert(
    manager: EntityManager,
    alert: Pick<AdminAlert, 'contractorId' | 'title' | 'detail' | 'link'>,
  ): Promise<void> {
    await manager.insert(AdminAlert, { ...alert, createdAt: this.clock.now() });
  }
}
