import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import type { NotificationCategory } from '@wirehand/core';
import type { EntityManager } from 'typeorm';
import { insertRows } from '../../platform/database/insert-rows.ts';
import { publishEvents } from '../../platform/events/publish-event.ts';
import { MailQueue } from '../../platform/mail/mail-queue.ts';
import type { MailContent } from '../../platform/mail/render-mail.ts';
import { type Settings, SETTINGS } from '../../platform/settings.ts';
import { Clock } from '../../ports/clock.ts';
import { Notification } from './notification.entity.ts';

export interface NotificationContent extends Pick<
  Notification,
  'category' | 'title' | 'body' | 'link'
> {
  quotedUserId?: string;
}

interface Delivery {
  recipient: { id: string; email: string | null; mutedEmailCategories: NotificationCategory[] };
  content: NotificationContent;
}

/** Stores notifications, announces them to the users' sockets and queues their emails. */
@Injectable()
export class Notifier {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly mailQueue: MailQueue,
  ) {}

  async deliverNotifications(manager: EntityManager, deliveries: Delivery[]): Promise<void> {
    const createdAt = this.clock.now();
    const notifications = deliveries.map(({ recipient, content }) => ({
      quotedUserId: null,
      ...content,
      id: randomUUID(),
      userId: recipient.id,
      createdAt,
    }));
    await insertRows(manager, Notification, notifications);
    await publishEvents(
      manager,
      notifications.map(({ id, userId }) => ({
        kind: 'user',
        userId,
        event: { type: 'notification.new', notificationId: id },
      })),
    );
    await this.mailQueue.enqueueMails(
      manager,
      deliveries.flatMap((delivery) => this.composeMail(delivery) ?? []),
    );
  }

  private composeMail({ recipient, content }: Delivery): MailContent | null {
    const isMuted = recipient.mutedEmailCategories.includes(content.category);
    if (!recipient.email || isMuted) return null;
    return {
      to: recipient.email,
      subject: content.title,
      paragraphs: [content.body],
      action: { label: 'Open in Wirehand', url: this.settings.PUBLIC_URL + content.link },
    };
  }
}
