import { Inject, Injectable } from '@nestjs/common';
import { getShopName, INVITE_LIFETIME_DAYS, type RouteOutput } from '@wirehand/core';
import { addHours } from 'date-fns/addHours';
import { DataSource, MoreThan } from 'typeorm';
import type { MemberCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { toSelection } from '../../platform/database/query-helpers.ts';
import { ConflictError, InvalidInputError } from '../../platform/http/errors.ts';
import { MailQueue } from '../../platform/mail/mail-queue.ts';
import { RateLimiter } from '../../platform/rate-limits/rate-limiter.ts';
import { type Settings, SETTINGS } from '../../platform/settings.ts';
import { Clock } from '../../ports/clock.ts';
import { Contractor, contractorRecords } from './contractor.entity.ts';
import { Invite, inviteRecords } from './invite.entity.ts';
import { User } from './user.entity.ts';

@Injectable()
export class InvitesService {
  private readonly inviteLimiter: RateLimiter;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly mailQueue: MailQueue,
  ) {
    this.inviteLimiter = new RateLimiter(dataSource, {
      name: 'invites',
      maxAttempts: 30,
      windowMinutes: 60,
    });
  }

  /** The response does not reveal whether the address has an account at another shop. */
  async inviteMember(owner: MemberCaller, email: string): Promise<void> {
    const contractorId = owner.contractor.id;
    await this.inviteLimiter.consumeAttempt(contractorId);
    await this.dataSource.transaction(async (manager) => {
      if (await manager.existsBy(User, { email, contractorId }))
        throw new InvalidInputError({ email: 'This person is already on your team.' });
      const expiresAt = addHours(this.clock.now(), INVITE_LIFETIME_DAYS * 24);
      await manager.upsert(Invite, { email, contractorId, expiresAt }, ['email', 'contractorId']);
      await this.audit.recordChange(manager, owner, {
        action: 'contractor.member_invited',
        summary: 'Invited a team member',
        note: email,
        subjectId: contractorId,
        contractorId,
      });

      const shopName = getShopName(await contractorRecords.find(manager, { id: contractorId }));
      await this.mailQueue.enqueueMails(manager, [
        {
          to: email,
          subject: `Join ${shopName} on Wirehand`,
          paragraphs: [
            `${owner.displayName} invited you to post jobs and review timecards for ${shopName}. Sign in with this email address within ${INVITE_LIFETIME_DAYS} days to join.`,
            'An address can belong to one shop. If this one already does, ask for an invite to another address.',
          ],
          action: { label: 'Join the team', url: this.settings.PUBLIC_URL },
        },
      ]);
    });
  }

  async revokeInvite(owner: MemberCaller, inviteId: string): Promise<void> {
    const contractorId = owner.contractor.id;
    await this.dataSource.transaction(async (manager) => {
      const invite = await inviteRecords.lock(manager, { id: inviteId, contractorId });
      await manager.delete(Invite, inviteId);
      await this.audit.recordChange(manager, owner, {
        action: 'contractor.invite_revoked',
        summary: 'Revoked an invite',
        note: invite.email,
        subjectId: contractorId,
        contractorId,
      });
    });
  }

  listReceivedInvites(email: string): Promise<RouteOutput<'listReceivedInvites'>> {
    return this.dataSource
      .createQueryBuilder(Invite, 'invite')
      .innerJoin(Contractor, 'contractor', 'contractor.id = invite.contractorId')
      .select(toSelection({ id: 'invite.id', contractorName: 'contractor.legalName' }))
      .where({ email, expiresAt: MoreThan(this.clock.now()) })
      .getRawMany();
  }

  /** For someone who signed up before being invited, and so owns a shop that they never set up. */
  async acceptInvite(caller: MemberCaller, inviteId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const now = this.clock.now();
      const { contractorId } = await inviteRecords.lock(manager, {
        id: inviteId,
        email: caller.email,
        expiresAt: MoreThan(now),
      });
      const ownShop = await contractorRecords.lock(manager, { id: caller.contractor.id });
      if (ownShop.legalName)
        throw new ConflictError(
          'This address already has a shop. Ask for an invite to another address.',
        );
      await manager.update(User, caller.userId, { contractorId, role: 'staff' });
      await manager.update(Contractor, ownShop.id, { deletedAt: now });
      await manager.delete(Invite, { email: caller.email });
      await this.audit.recordChange(manager, caller, {
        action: 'contractor.member_joined',
        summary: 'Joined the team',
        subjectId: contractorId,
        contractorId,
      });
    });
  }
}
