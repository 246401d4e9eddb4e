import { Injectable } from '@nestjs/common';
import { appPaths, type ParsedInput } from '@wirehand/core';
import { DataSource, IsNull } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { contractorRecords } from '../accounts/contractor.entity.ts';
import { APPROVED_VALUES, type ContractorChange, ContractorWriter } from './contractor-writer.ts';
import { assertSoleLicenseHolder, isLicenseExpired } from './license-checks.ts';

/** An admin's decisions on an account. */
@Injectable()
export class ReviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly contractorWriter: ContractorWriter,
  ) {}

  async approveContractor(admin: UserCaller, contractorId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, {
        id: contractorId,
        deletedAt: IsNull(),
      });
      if (!contractor.agreementSignedAt)
        throw new ConflictError("The agreement isn't signed. Request changes instead.");
      if (isLicenseExpired(contractor.licenseExpiry, this.clock.now()))
        throw new ConflictError('The license on file has expired. Approve a renewal first.');
      await assertSoleLicenseHolder(manager, contractor);

      const isReinstatement = contractor.status === 'suspended';
      await this.contractorWriter.applyChange(manager, contractor, {
        actor: admin,
        action: 'contractor.approved',
        summary: isReinstatement ? 'Reinstated the account' : 'Approved the account',
        values: APPROVED_VALUES,
        ownerNotification: {
          category: 'account',
          title: isReinstatement ? 'Your account is active again' : 'Your shop is approved',
          body: 'You can post jobs now.',
          link: appPaths.home,
        },
      });
    });
  }

  async requestChanges(
    admin: UserCaller,
    { contractorId, note }: ParsedInput<'requestContractorChanges'>,
  ): Promise<void> {
    await this.applyDecision(contractorId, {
      actor: admin,
      action: 'contractor.changes_requested',
      summary: 'Requested changes',
      note,
      values: { status: 'changes_requested', reviewNote: note, suspensionCause: null },
      ownerNotification: {
        category: 'account',
        title: 'Your application needs changes',
        body: note,
        link: appPaths.home,
      },
    });
  }

  async suspendContractor(
    admin: UserCaller,
    { contractorId, note }: ParsedInput<'suspendContractor'>,
  ): Promise<void> {
    await this.applyDecision(contractorId, {
      actor: admin,
      action: 'contractor.suspended',
      summary: 'Suspended the account',
      note,
      values: { status: 'suspended', reviewNote: note, suspensionCause: 'admin' },
      ownerNotification: {
        category: 'account',
        title: 'Your account is suspended',
        body: note,
        link: appPaths.home,
      },
    });
  }

  private applyDecision(contractorId: string, change: ContractorChange): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, {
        id: contractorId,
        deletedAt: IsNull(),
      });
      await this.contractorWriter.applyChange(manager, contractor, change);
    });
  }
}
