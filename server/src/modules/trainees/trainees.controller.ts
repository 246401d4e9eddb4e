import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { TraineeReader } from './trainee-reader.ts';
import { TraineesService } from './trainees.service.ts';

@Controller()
export class TraineesController {
  constructor(
    private readonly reader: TraineeReader,
    private readonly trainees: TraineesService,
  ) {}

  @Endpoint('listTrainees')
  listTrainees(@Input() input: ParsedInput<'listTrainees'>): Promise<RouteOutput<'listTrainees'>> {
    return this.reader.listTrainees(input);
  }

  @Endpoint('getTrainee')
  getTrainee(@Input() input: ParsedInput<'getTrainee'>): Promise<RouteOutput<'getTrainee'>> {
    return this.reader.getTrainee(input.traineeId);
  }

  @Endpoint('createTrainee')
  createTrainee(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'createTrainee'>,
  ): Promise<RouteOutput<'createTrainee'>> {
    return this.trainees.createTrainee(caller, input);
  }

  @Endpoint('updateTrainee')
  updateTrainee(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'updateTrainee'>,
  ): Promise<void> {
    return this.trainees.updateTrainee(caller, input);
  }

  @Endpoint('issueTraineeToken')
  issueTraineeToken(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'issueTraineeToken'>,
  ): Promise<RouteOutput<'issueTraineeToken'>> {
    return this.trainees.issueToken(caller, input.traineeId);
  }

  @Endpoint('revokeTraineeToken')
  revokeTraineeToken(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'revokeTraineeToken'>,
  ): Promise<void> {
    return this.trainees.revokeToken(caller, input.traineeId);
  }

  @Endpoint('addTimeOff')
  addTimeOff(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'addTimeOff'>,
  ): Promise<void> {
    return this.trainees.addTimeOff(caller, input);
  }

  @Endpoint('removeTimeOff')
  removeTimeOff(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'removeTimeOff'>,
  ): Promise<void> {
    return this.trainees.removeTimeOff(caller, input.timeOffId);
  }
}
