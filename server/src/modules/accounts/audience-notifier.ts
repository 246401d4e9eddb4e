import { Injectable } from '@nestjs/common';
import { groupBy, type UserRole } from '@wirehand/core';
import { Any, type EntityManager, In, IsNull } from 'typeorm';
import { type NotificationContent, Notifier } from '../notifications/notifier.ts';
import { User } from './user.entity.ts';

export interface ShopNotification extends NotificationContent {
  contractorId: string;
}

/** Sends notifications to groups of users, inside the caller's transaction. */
@Injectable()
export class AudienceNotifier {
  constructor(private readonly notifier: Notifier) {}

  notifyMembers(manager: EntityManager, notifications: ShopNotification[]): Promise<void> {
    return this.notifyShops(manager, notifications, ['owner', 'staff']);
  }

  notifyOwners(manager: EntityManager, notifications: ShopNotification[]): Promise<void> {
    return this.notifyShops(manager, notifications, ['owner']);
  }

  async notifyAdmins(manager: EntityManager, content: NotificationContent): Promise<void> {
    const admins = await manager.findBy(User, { contractorId: IsNull(), removedAt: IsNull() });
    await this.notifier.deliverNotifications(
      manager,
      admins.map((recipient) => ({ recipient, content })),
    );
  }

  private async notifyShops(
    manager: EntityManager,
    notifications: ShopNotification[],
    roles: UserRole[],
  ): Promise<void> {
    if (notifications.length === 0) return;
    const users = await manager.findBy(User, {
      contractorId: Any(notifications.map(({ contractorId }) => contractorId)),
      role: In(roles),
      removedAt: IsNull(),
    });
    const usersByContractor = groupBy(users, (user) => user.contractorId);
    const deliveries = notifications.flatMap(
      (content) =>
        usersByContractor.get(content.contractorId)?.map((recipient) => ({ recipient, content })) ??
        [],
    );
    await this.notifier.deliverNotifications(manager, deliveries);
  }
}
