import { Injectable } from '@nestjs/common';
import { type RouteOutput, toSiteTimestamp } from '@wirehand/core';
import { DataSource, IsNull } from 'typeorm';
import type { MemberCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { Invite } from './invite.entity.ts';
import { SessionsService } from './sessions.service.ts';
import { User, userRecords } from './user.entity.ts';

@Injectable()
export class TeamService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly sessions: SessionsService,
  ) {}

  async getTeam(contractorId: string): Promise<RouteOutput<'getTeam'>> {
    const { manager } = this.dataSource;
    const members = await manager.find(User, {
      where: { contractorId, removedAt: IsNull() },
      order: { role: 'ASC', createdAt: 'ASC' },
    });
    const invites = await manager.find(Invite, {
      where: { contractorId },
      order: { expiresAt: 'DESC' },
    });
    return {
      members: members.map(({ id, name, email, role }) => ({ id, name, email, role })),
      invites: invites.map(({ id, email, expiresAt }) => ({
        id,
        email,
        expiresAt: toSiteTimestamp(expiresAt),
        isExpired: expiresAt <= this.clock.now(),
      })),
    };
  }

  async removeMember(owner: MemberCaller, userId: string): Promise<void> {
    const contractorId = owner.contractor.id;
    await this.dataSource.transaction(async (manager) => {
      const member = await userRecords.lock(manager, {
        id: userId,
        contractorId,
        removedAt: IsNull(),
      });
      if (member.role === 'owner') throw new ConflictError("The owner can't be removed.");
      await manager.update(User, userId, {
        email: null,
        passwordHash: null,
        removedAt: this.clock.now(),
      });
      await this.sessions.revokeSessions(manager, { userId });
      await this.audit.recordChange(manager, owner, {
        action: 'contractor.member_removed',
        summary: 'Removed a team member',
        note: member.email,
        subjectId: contractorId,
        contractorId,
      });
    });
  }
}
