import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { LicensesService } from './licenses.service.ts';
import { ReviewQueueService } from './review-queue.service.ts';
import { ReviewService } from './review.service.ts';

@Controller()
export class ReviewController {
  constructor(
    private readonly queue: ReviewQueueService,
    private readonly review: ReviewService,
    private readonly licenses: LicensesService,
  ) {}

  @Endpoint('listContractors')
  listContractors(
    @Input() input: ParsedInput<'listContractors'>,
  ): Promise<RouteOutput<'listContractors'>> {
    return this.queue.listContractors(input);
  }

  @Endpoint('countContractors')
  countContractors(): Promise<RouteOutput<'countContractors'>> {
    return this.queue.countContractors();
  }

  @Endpoint('getContractor')
  getContractor(
    @Input() input: ParsedInput<'getContractor'>,
  ): Promise<RouteOutput<'getContractor'>> {
    return this.queue.getContractor(input.contractorId);
  }

  @Endpoint('approveContractor')
  approveContractor(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'approveContractor'>,
  ): Promise<void> {
    return this.review.approveContractor(caller, input.contractorId);
  }

  @Endpoint('requestContractorChanges')
  requestContractorChanges(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'requestContractorChanges'>,
  ): Promise<void> {
    return this.review.requestChanges(caller, input);
  }

  @Endpoint('suspendContractor')
  suspendContractor(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'suspendContractor'>,
  ): Promise<void> {
    return this.review.suspendContractor(caller, input);
  }

  @Endpoint('approveLicenseRenewal')
  approveLicenseRenewal(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'approveLicenseRenewal'>,
  ): Promise<void> {
    return this.licenses.approveRenewal(caller, input);
  }

  @Endpoint('rejectLicenseRenewal')
  rejectLicenseRenewal(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'rejectLicenseRenewal'>,
  ): Promise<void> {
    return this.licenses.rejectRenewal(caller, input);
  }
}
