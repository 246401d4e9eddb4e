import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { PaymentMethodsService } from './payment-methods.service.ts';

@Controller()
export class PaymentMethodsController {
  constructor(private readonly paymentMethods: PaymentMethodsService) {}

  @Endpoint('getPaymentMethod')
  getPaymentMethod(@Caller() caller: MemberCaller): Promise<RouteOutput<'getPaymentMethod'>> {
    return this.paymentMethods.getPaymentMethod(caller.contractor.id);
  }

  @Endpoint('startCardSetup')
  startCardSetup(@Caller() caller: MemberCaller): Promise<RouteOutput<'startCardSetup'>> {
    return this.paymentMethods.startCardSetup(caller.contractor.id);
  }

  @Endpoint('completeCardSetup')
  completeCardSetup(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'completeCardSetup'>,
  ): Promise<void> {
    return this.paymentMethods.completeCardSetup(caller, input.setupId);
  }
}
