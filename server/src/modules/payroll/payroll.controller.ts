import { Controller } from '@nestjs/common';
import type { FileContent, ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { AdjustmentsService } from './adjustments.service.ts';
import { PayoutsService } from './payouts.service.ts';
import { PayrollReader } from './payroll-reader.ts';

@Controller()
export class PayrollController {
  constructor(
    private readonly reader: PayrollReader,
    private readonly payouts: PayoutsService,
    private readonly adjustments: AdjustmentsService,
  ) {}

  @Endpoint('getPayrollWeek')
  getPayrollWeek(
    @Input() input: ParsedInput<'getPayrollWeek'>,
  ): Promise<RouteOutput<'getPayrollWeek'>> {
    return this.reader.getPayrollWeek(input.weekStart);
  }

  @Endpoint('downloadPayroll')
  downloadPayroll(@Input() input: ParsedInput<'downloadPayroll'>): Promise<FileContent> {
    return this.reader.downloadPayroll(input.weekStart);
  }

  @Endpoint('buildPayrollBatch')
  buildPayrollBatch(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'buildPayrollBatch'>,
  ): Promise<RouteOutput<'buildPayrollBatch'>> {
    return this.payouts.buildBatch(caller, input.weekStart);
  }

  @Endpoint('markPayoutsPaid')
  markPayoutsPaid(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'markPayoutsPaid'>,
  ): Promise<void> {
    return this.payouts.markPayoutsPaid(caller, input);
  }

  @Endpoint('addPayAdjustment')
  addPayAdjustment(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'addPayAdjustment'>,
  ): Promise<void> {
    return this.adjustments.addAdjustment(caller, input);
  }

  @Endpoint('addMealPremium')
  addMealPremium(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'addMealPremium'>,
  ): Promise<void> {
    return this.adjustments.addMealPremium(caller, input);
  }

  @Endpoint('removePayAdjustment')
  removePayAdjustment(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'removePayAdjustment'>,
  ): Promise<void> {
    return this.adjustments.removeAdjustment(caller, input.adjustmentId);
  }
}
