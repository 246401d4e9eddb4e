import { Controller } from '@nestjs/common';
import type { FileContent, ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { InvoiceReader } from './invoice-reader.ts';
import { PaymentsService } from './payments.service.ts';

@Controller()
export class InvoicesController {
  constructor(
    private readonly reader: InvoiceReader,
    private readonly payments: PaymentsService,
  ) {}

  @Endpoint('listInvoices')
  listInvoices(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'listInvoices'>,
  ): Promise<RouteOutput<'listInvoices'>> {
    return this.reader.listInvoices(caller, input);
  }

  @Endpoint('getSpending')
  getSpending(@Caller() caller: UserCaller): Promise<RouteOutput<'getSpending'>> {
    return this.reader.getSpending(caller);
  }

  @Endpoint('getInvoice')
  getInvoice(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'getInvoice'>,
  ): Promise<RouteOutput<'getInvoice'>> {
    return this.reader.getInvoice(caller, input.invoiceId);
  }

  @Endpoint('downloadInvoice')
  downloadInvoice(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'downloadInvoice'>,
  ): Promise<FileContent> {
    return this.reader.downloadInvoice(caller, input);
  }

  @Endpoint('payInvoice')
  payInvoice(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'payInvoice'>,
  ): Promise<RouteOutput<'payInvoice'>> {
    return this.payments.payInvoice(caller, input.invoiceId);
  }

  @Endpoint('refreshPayment')
  refreshPayment(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'refreshPayment'>,
  ): Promise<RouteOutput<'refreshPayment'>> {
    return this.payments.refreshPayment(caller, input.invoiceId);
  }

  @Endpoint('settleInvoice')
  settleInvoice(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'settleInvoice'>,
  ): Promise<void> {
    return this.payments.settleInvoice(caller, input);
  }
}
