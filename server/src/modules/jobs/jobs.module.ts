import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { TraineesModule } from '../trainees/trainees.module.ts';
import { AddressesController } from './addresses.controller.ts';
import { Assignment } from './assignment.entity.ts';
import { CompanionAssignmentsReader } from './companion-assignments-reader.ts';
import { JobInterruptionsService } from './job-interruptions.service.ts';
import { JobPostingService } from './job-posting.service.ts';
import { JobReader } from './job-reader.ts';
import { Job } from './job.entity.ts';
import { JobsController } from './jobs.controller.ts';
import { MatchingReader } from './matching-reader.ts';
import { MatchingController } from './matching.controller.ts';
import { NoShowSweep } from './no-show-sweep.ts';
import { OffersService } from './offers.service.ts';
import { ShopTraineesService } from './shop-trainees.service.ts';
import { TraineePreference } from './trainee-preference.entity.ts';

export const jobEntities = [Assignment, Job, TraineePreference];

@Module({
  imports: [AccountsModule, NotificationsModule, TraineesModule],
  controllers: [AddressesController, JobsController, MatchingController],
  providers: [
    CompanionAssignmentsReader,
    JobInterruptionsService,
    JobPostingService,
    JobReader,
    MatchingReader,
    NoShowSweep,
    OffersService,
    ShopTraineesService,
  ],
})
export class JobsModule {}
