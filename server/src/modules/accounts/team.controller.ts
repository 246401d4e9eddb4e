import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { InvitesService } from './invites.service.ts';
import { TeamService } from './team.service.ts';

@Controller()
export class TeamController {
  constructor(
    private readonly team: TeamService,
    private readonly invites: InvitesService,
  ) {}

  @Endpoint('getTeam')
  getTeam(@Caller() caller: MemberCaller): Promise<RouteOutput<'getTeam'>> {
    return this.team.getTeam(caller.contractor.id);
  }

  @Endpoint('removeMember')
  removeMember(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'removeMember'>,
  ): Promise<void> {
    return this.team.removeMember(caller, input.userId);
  }

  @Endpoint('inviteMember')
  inviteMember(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'inviteMember'>,
  ): Promise<void> {
    return this.invites.inviteMember(caller, input.email);
  }

  @Endpoint('revokeInvite')
  revokeInvite(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'revokeInvite'>,
  ): Promise<void> {
    return this.invites.revokeInvite(caller, input.inviteId);
  }

  @Endpoint('listReceivedInvites')
  listReceivedInvites(@Caller() caller: MemberCaller): Promise<RouteOutput<'listReceivedInvites'>> {
    return this.invites.listReceivedInvites(caller.email);
  }

  @Endpoint('acceptInvite')
  acceptInvite(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'acceptInvite'>,
  ): Promise<void> {
    return this.invites.acceptInvite(caller, input.inviteId);
  }
}
