import { Injectable } from '@nestjs/common';
import type {
  ContractorStatus,
  ContractorSummary,
  Page,
  ParsedInput,
  RouteOutput,
} from '@wirehand/core';
import { DataSource, IsNull, Not } from 'typeorm';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { readPage } from '../../platform/database/pagination.ts';
import {
  selectColumns,
  toContainsPattern,
  toSelection,
} from '../../platform/database/query-helpers.ts';
import { Contractor, contractorRecords } from '../accounts/contractor.entity.ts';
import { User } from '../accounts/user.entity.ts';
import { buildShopView } from './shop-view.ts';

@Injectable()
export class ReviewQueueService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly audit: AuditService,
  ) {}

  listContractors({
    status,
    search,
    ...pageInput
  }: ParsedInput<'listContractors'>): Promise<Page<ContractorSummary>> {
    const builder = this.dataSource
      .createQueryBuilder(Contractor, 'contractor')
      .leftJoin(User, 'owner', `owner.contractorId = contractor.id AND owner.role = 'owner'`)
      .select(
        selectColumns('contractor', ['id', 'legalName', 'licenseNo', 'licenseExpiry', 'status']),
      )
      .addSelect(
        toSelection({
          ownerEmail: 'owner.email',
          hasRenewal: 'contractor.renewalFileId IS NOT NULL',
        }),
      )
      .where({ deletedAt: IsNull(), ...(status && { status }) });
    if (search) {
      builder.andWhere(
        `concat_ws(' ', contractor.legalName, contractor.licenseNo, owner.email) ILIKE :pattern`,
        { pattern: toContainsPattern(search) },
      );
    }
    return readPage(builder, pageInput, {
      direction: 'ASC',
      key: { 'contractor.createdAt': 'instant', 'contractor.id': 'uuid' },
    });
  }

  async countContractors(): Promise<RouteOutput<'countContractors'>> {
    const rows = await this.dataSource
      .createQueryBuilder(Contractor, 'contractor')
      .select(toSelection({ status: 'contractor.status', count: 'count(*)' }))
      .where({ deletedAt: IsNull() })
      .groupBy('contractor.status')
      .getRawMany<{ status: ContractorStatus; count: number }>();
    return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
  }

  async getContractor(contractorId: string): Promise<RouteOutput<'getContractor'>> {
    const { manager } = this.dataSource;
    const contractor = await contractorRecords.find(manager, {
      id: contractorId,
      deletedAt: IsNull(),
    });
    const owner = await manager.findOneBy(User, { contractorId, role: 'owner' });
    const otherHolders = contractor.licenseNo
      ? await manager.findBy(Contractor, {
          licenseNo: contractor.licenseNo,
          id: Not(contractorId),
          deletedAt: IsNull(),
        })
      : [];
    return {
      ...(await buildShopView(manager, contractor)),
      ownerEmail: owner?.email ?? null,
      otherLicenseHolders: otherHolders.map(({ id, legalName, status }) => ({
        id,
        legalName,
        status,
      })),
      history: await this.audit.listHistory(manager, contractorId),
    };
  }
}
