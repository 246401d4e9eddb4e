import { Module } from '@nestjs/common';
import { AdminAlert } from './admin-alert.entity.ts';
import { AdminAlertsService } from './admin-alerts.service.ts';
import { InboxService } from './inbox.service.ts';
import { Notification } from './notification.entity.ts';
import { NotificationsController } from './notifications.controller.ts';
import { Notifier } from './notifier.ts';

export const notificationEntities = [AdminAlert, Notification];

@Module({
  controllers: [NotificationsController],
  providers: [AdminAlertsService, InboxService, Notifier],
  exports: [AdminAlertsService, Notifier],
})
export class NotificationsModule {}
