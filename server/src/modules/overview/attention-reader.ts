import { Injectable } from '@nestjs/common';
import type { AttentionItem } from '@wirehand/core';
import { DataSource } from 'typeorm';
import { Clock } from '../../ports/clock.ts';
import { ACCOUNT_SOURCES } from './attention/account-sources.ts';
import { MONEY_SOURCES } from './attention/money-sources.ts';
import { STAFFING_SOURCES } from './attention/staffing-sources.ts';
import { TIMECARD_SOURCES } from './attention/timecard-sources.ts';

const SOURCES = [...ACCOUNT_SOURCES, ...TIMECARD_SOURCES, ...STAFFING_SOURCES, ...MONEY_SOURCES];

@Injectable()
export class AttentionReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listAttention(): Promise<AttentionItem[]> {
    const itemsBySource = await Promise.all(
      SOURCES.map((listItems) => listItems(this.dataSource.manager, this.clock.now())),
    );
    return itemsBySource.flat();
  }
}
