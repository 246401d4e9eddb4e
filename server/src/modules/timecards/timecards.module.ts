import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { ActivityReader } from './activity-reader.ts';
import { AutoApprovalSweeps } from './auto-approval-sweeps.ts';
import { CardWriter } from './card-writer.ts';
import { ClockEvent } from './clock-event.entity.ts';
import { CompanionPunchesService } from './companion-punches.service.ts';
import { CorrectionsService } from './corrections.service.ts';
import { DecisionsService } from './decisions.service.ts';
import { JobProgressService } from './job-progress.service.ts';
import { PunchesController } from './punches.controller.ts';
import { RetallyService } from './retally.service.ts';
import { TimecardDetailReader } from './timecard-detail-reader.ts';
import { TimecardListReader } from './timecard-list-reader.ts';
import { TimecardLog } from './timecard-log.ts';
import { Timecard } from './timecard.entity.ts';
import { TimecardsController } from './timecards.controller.ts';

export const timecardEntities = [ClockEvent, Timecard];

@Module({
  imports: [AccountsModule],
  controllers: [PunchesController, TimecardsController],
  providers: [
    ActivityReader,
    AutoApprovalSweeps,
    CardWriter,
    CompanionPunchesService,
    CorrectionsService,
    DecisionsService,
    JobProgressService,
    RetallyService,
    TimecardDetailReader,
    TimecardListReader,
    TimecardLog,
  ],
})
export class TimecardsModule {}
