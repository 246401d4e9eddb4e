import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@wirehand/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn } from '../../platform/database/columns.ts';

@Entity('notifications')
@Index('notifications_by_user', ['userId', 'createdAt', 'id'])
@Index('notifications_unread', ['userId', 'createdAt', 'id'], { where: 'read_at IS NULL' })
@Index('notifications_unread_messages', ['userId', 'link'], {
  where: `read_at IS NULL AND category = 'messages'`,
})
export class Notification {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @EnumColumn(NOTIFICATION_CATEGORIES) category!: NotificationCategory;
  @Column('text') title!: string;
  @Column('text') body!: string;
  /** A path from `appPaths`. */
  @Column('text') link!: string;
  /** The user whose words `body` quotes, so that their data deletion can erase it. */
  @Column('uuid', { nullable: true }) quotedUserId!: string | null;
  @InstantColumn() createdAt!: Date;
  @InstantColumn({ nullable: true }) readAt!: Date | null;
}
