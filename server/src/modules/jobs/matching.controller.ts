import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type TraineeCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { CompanionAssignmentsReader } from './companion-assignments-reader.ts';
import { MatchingReader } from './matching-reader.ts';
import { OffersService } from './offers.service.ts';

@Controller()
export class MatchingController {
  constructor(
    private readonly reader: MatchingReader,
    private readonly offers: OffersService,
    private readonly companionReader: CompanionAssignmentsReader,
  ) {}

  @Endpoint('listMatchingJobs')
  listMatchingJobs(
    @Input() input: ParsedInput<'listMatchingJobs'>,
  ): Promise<RouteOutput<'listMatchingJobs'>> {
    return this.reader.listMatchingJobs(input);
  }

  @Endpoint('listCandidates')
  listCandidates(
    @Input() input: ParsedInput<'listCandidates'>,
  ): Promise<RouteOutput<'listCandidates'>> {
    return this.reader.listCandidates(input);
  }

  @Endpoint('offerJob')
  offerJob(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'offerJob'>,
  ): Promise<RouteOutput<'offerJob'>> {
    return this.offers.offerJob(caller, input);
  }

  @Endpoint('withdrawOffer')
  withdrawOffer(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'withdrawOffer'>,
  ): Promise<void> {
    return this.offers.withdrawOffer(caller, input.assignmentId);
  }

  @Endpoint('recordOfferAnswer')
  recordOfferAnswer(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'recordOfferAnswer'>,
  ): Promise<void> {
    return this.offers.answerOffer(caller, input);
  }

  @Endpoint('listOwnAssignments')
  listOwnAssignments(
    @Caller() caller: TraineeCaller,
    @Input() input: ParsedInput<'listOwnAssignments'>,
  ): Promise<RouteOutput<'listOwnAssignments'>> {
    return this.companionReader.listOwnAssignments(caller.traineeId, input);
  }

  @Endpoint('answerOwnOffer')
  answerOwnOffer(
    @Caller() caller: TraineeCaller,
    @Input() input: ParsedInput<'answerOwnOffer'>,
  ): Promise<void> {
    return this.offers.answerOffer(caller, input);
  }
}
