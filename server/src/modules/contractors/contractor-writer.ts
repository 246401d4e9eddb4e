import { Injectable } from '@nestjs/common';
import { appPaths, canTransition, CONTRACTOR_TRANSITIONS } from '@wirehand/core';
import type { EntityManager } from 'typeorm';
import { AuditService, type RecordChange } from '../../platform/audit/audit.service.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import type { NotificationContent } from '../notifications/notifier.ts';

export const APPROVED_VALUES: Partial<Contractor> = {
  status: 'approved',
  reviewNote: null,
  suspensionCause: null,
};

export interface ContractorChange extends RecordChange<Contractor> {
  ownerNotification?: NotificationContent;
  adminNotification?: Pick<NotificationContent, 'title' | 'body'>;
}

@Injectable()
export class ContractorWriter {
  constructor(
    private readonly audit: AuditService,
    private readonly notifier: AudienceNotifier,
  ) {}

  /** Updates a locked contractor, records the change in its history and sends its notifications. */
  async applyChange(
    manager: EntityManager,
    contractor: Contractor,
    { actor, values, ownerNotification, adminNotification, ...entry }: ContractorChange,
  ): Promise<void> {
    if (values.status && !canTransition(CONTRACTOR_TRANSITIONS, contractor.status, values.status)) {
      throw new ConflictError("The account's status has changed, so this can't be done now.");
    }
    const contractorId = contractor.id;
    await manager.update(Contractor, contractorId, values);
    await this.audit.recordChange(manager, actor, {
      ...entry,
      subjectId: contractorId,
      contractorId,
    });
    if (ownerNotification)
      await this.notifier.notifyOwners(manager, [{ ...ownerNotification, contractorId }]);
    if (adminNotification)
      await this.notifier.notifyAdmins(manager, {
        ...adminNotification,
        category: 'account',
        link: appPaths.contractor(contractorId),
      });
  }
}
