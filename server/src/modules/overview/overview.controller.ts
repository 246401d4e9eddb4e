import { Controller } from '@nestjs/common';
import type { RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint } from '../../platform/http/endpoint.ts';
import { AttentionReader } from './attention-reader.ts';
import { BadgeReader } from './badge-reader.ts';
import { HomeReader } from './home-reader.ts';

@Controller()
export class OverviewController {
  constructor(
    private readonly homeReader: HomeReader,
    private readonly badgeReader: BadgeReader,
    private readonly attentionReader: AttentionReader,
  ) {}

  @Endpoint('getHome')
  getHome(@Caller() caller: MemberCaller): Promise<RouteOutput<'getHome'>> {
    return this.homeReader.getHome(caller.contractor.id);
  }

  @Endpoint('getBadgeCounts')
  getBadgeCounts(@Caller() caller: UserCaller): Promise<RouteOutput<'getBadgeCounts'>> {
    return this.badgeReader.getBadgeCounts(caller);
  }

  @Endpoint('listAttention')
  listAttention(): Promise<RouteOutput<'listAttention'>> {
    return this.attentionReader.listAttention();
  }
}
