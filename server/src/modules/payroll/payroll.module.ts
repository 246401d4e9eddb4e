import { Module } from '@nestjs/common';
import { InvoicesModule } from '../invoices/invoices.module.ts';
import { AdjustmentsService } from './adjustments.service.ts';
import { PayAdjustment } from './pay-adjustment.entity.ts';
import { Payout } from './payout.entity.ts';
import { PayoutsService } from './payouts.service.ts';
import { PayrollReader } from './payroll-reader.ts';
import { PayrollController } from './payroll.controller.ts';

export const payrollEntities = [PayAdjustment, Payout];

@Module({
  imports: [InvoicesModule],
  controllers: [PayrollController],
  providers: [AdjustmentsService, PayoutsService, PayrollReader],
})
export class PayrollModule {}
