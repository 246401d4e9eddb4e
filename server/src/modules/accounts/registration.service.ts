import { Injectable } from '@nestjs/common';
import { type EntityManager, MoreThan } from 'typeorm';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { Contractor } from './contractor.entity.ts';
import { Invite } from './invite.entity.ts';
import { User } from './user.entity.ts';

@Injectable()
export class RegistrationService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  /** Creates the account for a verified email: staff if it was invited, else the owner of a new shop. */
  async registerUser(manager: EntityManager, email: string): Promise<User> {
    const now = this.clock.now();
    const invite = await manager.findOne(Invite, {
      where: { email, expiresAt: MoreThan(now) },
      order: { expiresAt: 'DESC' },
      lock: ROW_LOCK,
    });
    await manager.delete(Invite, { email });

    const contractorId = invite?.contractorId ?? (await this.createContractor(manager));
    const user = await manager.save(
      manager.create(User, {
        email,
        contractorId,
        role: invite ? 'staff' : 'owner',
        createdAt: now,
      }),
    );
    await this.audit.recordChange(
      manager,
      { userId: user.id, displayName: email },
      {
        action: invite ? 'contractor.member_joined' : 'contractor.created',
        summary: invite ? 'Joined the team' : 'Created the account',
        subjectId: contractorId,
        contractorId,
      },
    );
    return user;
  }

  private async createContractor(manager: EntityManager): Promise<string> {
    const contractor = await manager.save(
      manager.create(Contractor, { status: 'onboarding', createdAt: this.clock.now() }),
    );
    return contractor.id;
  }
}
