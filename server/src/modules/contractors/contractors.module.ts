import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AgreementService } from './agreement.service.ts';
import { ContractorWriter } from './contractor-writer.ts';
import { LicenseSweeps } from './license-sweeps.ts';
import { LicensesService } from './licenses.service.ts';
import { ReviewQueueService } from './review-queue.service.ts';
import { ReviewController } from './review.controller.ts';
import { ReviewService } from './review.service.ts';
import { ShopProfileService } from './shop-profile.service.ts';
import { ShopController } from './shop.controller.ts';
import { Signature } from './signature.entity.ts';

export const contractorEntities = [Signature];

@Module({
  imports: [AccountsModule],
  controllers: [ReviewController, ShopController],
  providers: [
    AgreementService,
    ContractorWriter,
    LicenseSweeps,
    LicensesService,
    ReviewQueueService,
    ReviewService,
    ShopProfileService,
  ],
  exports: [ContractorWriter],
})
export class ContractorsModule {}
