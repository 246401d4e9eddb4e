import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { AccountsModule } from '../modules/accounts/accounts.module.ts';
import { ContractorsModule } from '../modules/contractors/contractors.module.ts';
import { DeletionModule } from '../modules/deletion/deletion.module.ts';
import { FilesModule } from '../modules/files/files.module.ts';
import { InvoicesModule } from '../modules/invoices/invoices.module.ts';
import { JobsModule } from '../modules/jobs/jobs.module.ts';
import { MessagesModule } from '../modules/messages/messages.module.ts';
import { NotificationsModule } from '../modules/notifications/notifications.module.ts';
import { OverviewModule } from '../modules/overview/overview.module.ts';
import { PayrollModule } from '../modules/payroll/payroll.module.ts';
import { RealtimeModule } from '../modules/realtime/realtime.module.ts';
import { TimecardsModule } from '../modules/timecards/timecards.module.ts';
import { TraineesModule } from '../modules/trainees/trainees.module.ts';
import { ErrorFilter } from '../platform/http/error.filter.ts';
import { AccessGuard } from './access.guard.ts';

@Module({
  // In dependency order: a module imports only from those before it.
  imports: [
    FilesModule,
    NotificationsModule,
    AccountsModule,
    ContractorsModule,
    TraineesModule,
    JobsModule,
    MessagesModule,
    RealtimeModule,
    TimecardsModule,
    InvoicesModule,
    PayrollModule,
    OverviewModule,
    DeletionModule,
  ],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {}
