import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { DeletionRequestsService } from './deletion-requests.service.ts';
import { DeletionService } from './deletion.service.ts';

@Controller()
export class DeletionController {
  constructor(
    private readonly requests: DeletionRequestsService,
    private readonly deletion: DeletionService,
  ) {}

  @Endpoint('requestDeletion')
  requestDeletion(@Caller() caller: MemberCaller): Promise<void> {
    return this.requests.requestDeletion(caller);
  }

  @Endpoint('withdrawDeletion')
  withdrawDeletion(@Caller() caller: MemberCaller): Promise<void> {
    return this.requests.withdrawDeletion(caller);
  }

  @Endpoint('getDeletionRequest')
  getDeletionRequest(
    @Input() input: ParsedInput<'getDeletionRequest'>,
  ): Promise<RouteOutput<'getDeletionRequest'>> {
    return this.deletion.getDeletionRequest(input.userId);
  }

  @Endpoint('issueFinalInvoice')
  issueFinalInvoice(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'issueFinalInvoice'>,
  ): Promise<void> {
    return this.deletion.issueFinalInvoice(caller, input.userId);
  }

  @Endpoint('completeDeletion')
  completeDeletion(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'completeDeletion'>,
  ): Promise<void> {
    return this.deletion.completeDeletion(caller, input.userId);
  }
}
