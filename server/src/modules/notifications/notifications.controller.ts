import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { AdminAlertsService } from './admin-alerts.service.ts';
import { InboxService } from './inbox.service.ts';

@Controller()
export class NotificationsController {
  constructor(
    private readonly inbox: InboxService,
    private readonly alerts: AdminAlertsService,
  ) {}

  @Endpoint('listNotifications')
  listNotifications(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'listNotifications'>,
  ): Promise<RouteOutput<'listNotifications'>> {
    return this.inbox.listNotifications(caller.userId, input);
  }

  @Endpoint('markNotificationsRead')
  markNotificationsRead(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'markNotificationsRead'>,
  ): Promise<void> {
    return this.inbox.markRead(caller.userId, input.notificationId);
  }

  @Endpoint('markAlertSeen')
  markAlertSeen(@Input() input: ParsedInput<'markAlertSeen'>): Promise<void> {
    return this.alerts.markAlertSeen(input.alertId);
  }
}
