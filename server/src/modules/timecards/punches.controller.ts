import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type TraineeCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { ActivityReader } from './activity-reader.ts';
import { CompanionPunchesService } from './companion-punches.service.ts';
import { CorrectionsService } from './corrections.service.ts';

@Controller()
export class PunchesController {
  constructor(
    private readonly companionPunches: CompanionPunchesService,
    private readonly corrections: CorrectionsService,
    private readonly activityReader: ActivityReader,
  ) {}

  @Endpoint('sendPunches')
  sendPunches(
    @Caller() caller: TraineeCaller,
    @Input() input: ParsedInput<'sendPunches'>,
  ): Promise<RouteOutput<'sendPunches'>> {
    return this.companionPunches.recordPunches(caller.traineeId, input.punches);
  }

  @Endpoint('enterPunches')
  enterPunches(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'enterPunches'>,
  ): Promise<void> {
    return this.corrections.enterPunches(caller, input);
  }

  @Endpoint('listActivity')
  listActivity(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'listActivity'>,
  ): Promise<RouteOutput<'listActivity'>> {
    return this.activityReader.listActivity(caller, input);
  }
}
