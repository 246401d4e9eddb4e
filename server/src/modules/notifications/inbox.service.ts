import { Injectable } from '@nestjs/common';
import {
  type NotificationView,
  type Page,
  type ParsedInput,
  toSiteTimestamp,
} from '@wirehand/core';
import { DataSource, IsNull } from 'typeorm';
import { mapPage, readPage } from '../../platform/database/pagination.ts';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { Notification } from './notification.entity.ts';

type NotificationRow = Omit<NotificationView, 'createdAt'> & { createdAt: Date };

@Injectable()
export class InboxService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listNotifications(
    userId: string,
    input: ParsedInput<'listNotifications'>,
  ): Promise<Page<NotificationView>> {
    const builder = this.dataSource
      .createQueryBuilder(Notification, 'notification')
      .select(
        selectColumns('notification', ['id', 'category', 'title', 'body', 'link', 'createdAt']),
      )
      .addSelect('notification.readAt IS NOT NULL', 'isRead')
      .where({ userId, ...(input.filter === 'unread' && { readAt: IsNull() }) });
    const page = await readPage<NotificationRow>(builder, input, {
      direction: 'DESC',
      key: { 'notification.createdAt': 'instant', 'notification.id': 'uuid' },
    });
    return mapPage(page, (row) => ({ ...row, createdAt: toSiteTimestamp(row.createdAt) }));
  }

  /** Marks one notification as read, or all of them when `notificationId` is undefined. */
  async markRead(userId: string, notificationId: string | undefined): Promise<void> {
    const where = { userId, readAt: IsNull(), ...(notificationId && { id: notificationId }) };
    await this.dataSource.manager.update(Notification, where, { readAt: this.clock.now() });
  }
}
