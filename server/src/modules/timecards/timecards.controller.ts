import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { CorrectionsService } from './corrections.service.ts';
import { DecisionsService } from './decisions.service.ts';
import { TimecardDetailReader } from './timecard-detail-reader.ts';
import { TimecardListReader } from './timecard-list-reader.ts';

@Controller()
export class TimecardsController {
  constructor(
    private readonly listReader: TimecardListReader,
    private readonly detailReader: TimecardDetailReader,
    private readonly decisions: DecisionsService,
    private readonly corrections: CorrectionsService,
  ) {}

  @Endpoint('listTimecards')
  listTimecards(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'listTimecards'>,
  ): Promise<RouteOutput<'listTimecards'>> {
    return this.listReader.listTimecards(caller, input);
  }

  @Endpoint('getTimecardTotals')
  getTimecardTotals(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'getTimecardTotals'>,
  ): Promise<RouteOutput<'getTimecardTotals'>> {
    return this.listReader.getTotals(caller, input);
  }

  @Endpoint('getTimecard')
  getTimecard(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'getTimecard'>,
  ): Promise<RouteOutput<'getTimecard'>> {
    return this.detailReader.getTimecard(caller, input.timecardId);
  }

  @Endpoint('approveTimecard')
  approveTimecard(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'approveTimecard'>,
  ): Promise<void> {
    return this.decisions.approveTimecard(caller, input);
  }

  @Endpoint('approveTimecards')
  approveTimecards(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'approveTimecards'>,
  ): Promise<RouteOutput<'approveTimecards'>> {
    return this.decisions.approveTimecards(caller, input);
  }

  @Endpoint('disputeTimecard')
  disputeTimecard(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'disputeTimecard'>,
  ): Promise<void> {
    return this.decisions.disputeTimecard(caller, input);
  }

  @Endpoint('resolveTimecard')
  resolveTimecard(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'resolveTimecard'>,
  ): Promise<void> {
    return this.corrections.resolveTimecard(caller, input);
  }
}
