import { Injectable } from '@nestjs/common';
import { type DeletionRequest, getWeekStart, toSiteDate, toSiteTimestamp } from '@wirehand/core';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { CardProcessor } from '../../ports/card-processor.ts';
import { Clock } from '../../ports/clock.ts';
import { Contractor, contractorRecords } from '../accounts/contractor.entity.ts';
import { getDisplayName } from '../accounts/display-name.ts';
import { SessionsService } from '../accounts/sessions.service.ts';
import { User } from '../accounts/user.entity.ts';
import { Invoice } from '../invoices/invoice.entity.ts';
import { InvoicingService } from '../invoices/invoicing.service.ts';
import { countUninvoicedCards, listDeletionBlockers } from './deletion-blockers.ts';
import { eraseShop } from './erase-shop.ts';
import { eraseUser } from './erase-user.ts';

const requesterRecords = new RecordLoader(User, 'deletion request');

interface Requester {
  user: User;
  contractor: Contractor;
  coversShop: boolean;
}

/** The admin's side of data deletion. */
@Injectable()
export class DeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly sessions: SessionsService,
    private readonly invoicing: InvoicingService,
    private readonly processor: CardProcessor,
  ) {}

  async getDeletionRequest(
    userId: string,
    manager = this.dataSource.manager,
  ): Promise<DeletionRequest> {
    const { user, contractor, coversShop } = await this.findRequester(manager, userId);
    return {
      requesterName: getDisplayName(user),
      contractorName: contractor.legalName,
      coversShop,
      requestedAt: toSiteTimestamp(user.deletionRequestedAt ?? this.clock.now()),
      blockers: coversShop ? await listDeletionBlockers(manager, contractor.id) : [],
      uninvoicedCardCount: coversShop ? await countUninvoicedCards(manager, contractor.id) : 0,
    };
  }

  async issueFinalInvoice(admin: UserCaller, userId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { contractor, coversShop } = await this.findRequester(manager, userId);
      if (!coversShop) throw new ConflictError("A staff member's request needs no final invoice.");
      const weekStart = getWeekStart(toSiteDate(this.clock.now()));
      await this.invoicing.createInvoices(manager, admin, {
        weekStart,
        isScheduled: false,
        cardFilter: { contractorId: contractor.id },
      });
    });
  }

  async completeDeletion(admin: UserCaller, userId: string): Promise<void> {
    await this.assertUnblocked(this.dataSource.manager, userId);
    const { contractor, coversShop } = await this.findRequester(this.dataSource.manager, userId);
    if (coversShop) await this.deleteSavedCard(contractor);

    await this.dataSource.transaction(async (manager) => {
      const contractorId = contractor.id;
      const users = await manager.find(User, {
        where: coversShop ? { contractorId } : { id: userId },
        lock: ROW_LOCK,
      });
      await this.assertUnblocked(manager, userId);
      for (const user of users) {
        await eraseUser(manager, user, this.clock.now());
        await this.sessions.revokeSessions(manager, { userId: user.id });
      }
      if (coversShop) await eraseShop(manager, contractorId, this.clock.now());
      await this.audit.recordChange(manager, admin, {
        action: 'contractor.deletion_completed',
        summary: 'Completed a data deletion',
        subjectId: contractorId,
        contractorId,
      });
    });
  }

  /** Runs first, because erasing the shop discards the customer id that the processor needs. */
  private async deleteSavedCard({ id, paymentCustomerId }: Contractor): Promise<void> {
    if (paymentCustomerId) await this.processor.deleteCustomer(paymentCustomerId);
    await this.dataSource.transaction(async (manager) => {
      await manager.update(Invoice, { contractorId: id, status: 'failed' }, { retryAt: null });
      await manager.update(Contractor, id, {
        paymentCustomerId: null,
        paymentMethodId: null,
        cardBrand: null,
        cardLastFour: null,
      });
    });
  }

  private async assertUnblocked(manager: EntityManager, userId: string): Promise<void> {
    const { blockers, uninvoicedCardCount } = await this.getDeletionRequest(userId, manager);
    if (blockers.length > 0)
      throw new ConflictError("Settle the shop's live jobs and open timecards first.");
    if (uninvoicedCardCount > 0) throw new ConflictError('Issue the final invoice first.');
  }

  private async findRequester(manager: EntityManager, userId: string): Promise<Requester> {
    const user = await requesterRecords.find(manager, {
      id: userId,
      deletionRequestedAt: Not(IsNull()),
    });
    const contractor = await contractorRecords.find(manager, { id: user.contractorId ?? IsNull() });
    return { user, contractor, coversShop: user.role === 'owner' };
  }
}
