import { Injectable } from '@nestjs/common';
import { appPaths, DELETION_DEADLINE_DAYS } from '@wirehand/core';
import { DataSource, IsNull, Not } from 'typeorm';
import type { MemberCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { User } from '../accounts/user.entity.ts';

/** The member's side of data deletion. */
@Injectable()
export class DeletionRequestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: AudienceNotifier,
  ) {}

  async requestDeletion(member: MemberCaller): Promise<void> {
    const contractorId = member.contractor.id;
    await this.dataSource.transaction(async (manager) => {
      const { affected } = await manager.update(
        User,
        { id: member.userId, deletionRequestedAt: IsNull() },
        { deletionRequestedAt: this.clock.now() },
      );
      if (!affected) return;
      await this.audit.recordChange(manager, member, {
        action: 'contractor.deletion_requested',
        summary: 'Requested data deletion',
        subjectId: contractorId,
        contractorId,
      });
      await this.notifier.notifyAdmins(manager, {
        category: 'account',
        title: 'New data deletion request',
        body: `Complete it within ${DELETION_DEADLINE_DAYS} days.`,
        link: appPaths.deletionRequest(member.userId),
      });
    });
  }

  async withdrawDeletion(member: MemberCaller): Promise<void> {
    const contractorId = member.contractor.id;
    await this.dataSource.transaction(async (manager) => {
      const { affected } = await manager.update(
        User,
        { id: member.userId, deletionRequestedAt: Not(IsNull()) },
        { deletionRequestedAt: null },
      );
      if (!affected) return;
      await this.audit.recordChange(manager, member, {
        action: 'contractor.deletion_withdrawn',
        summary: 'Withdrew the deletion request',
        subjectId: contractorId,
        contractorId,
      });
    });
  }
}
