import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { InvoicesModule } from '../invoices/invoices.module.ts';
import { DeletionRequestsService } from './deletion-requests.service.ts';
import { DeletionController } from './deletion.controller.ts';
import { DeletionService } from './deletion.service.ts';

@Module({
  imports: [AccountsModule, InvoicesModule],
  controllers: [DeletionController],
  providers: [DeletionRequestsService, DeletionService],
})
export class DeletionModule {}
