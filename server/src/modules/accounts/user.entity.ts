import { type NotificationCategory, USER_ROLES, type UserRole } from '@wirehand/core';
import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Contractor } from './contractor.entity.ts';

@Entity('users')
@Index('users_by_email', ['email'], { unique: true })
@Index('users_by_contractor', ['contractorId'])
@Index('users_awaiting_deletion', ['deletionRequestedAt'], {
  where: 'deletion_requested_at IS NOT NULL',
})
@Check('users_only_admins_lack_contractor', `(role = 'admin') = (contractor_id IS NULL)`)
@Check('users_only_removed_lack_email', `(removed_at IS NULL) = (email IS NOT NULL)`)
export class User {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Contractor, { nullable: true }) contractorId!: string | null;
  @EnumColumn(USER_ROLES) role!: UserRole;
  @Column('text', { nullable: true }) email!: string | null;
  @Column('text', { nullable: true }) name!: string | null;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @Column('text', { array: true, default: '{}' }) mutedEmailCategories!: NotificationCategory[];
  @InstantColumn() createdAt!: Date;
  @InstantColumn({ nullable: true }) deletionRequestedAt!: Date | null;
  /** Set on removal from the team or data deletion. The row stays for the records that refer to it. */
  @InstantColumn({ nullable: true }) removedAt!: Date | null;
}

export const userRecords = new RecordLoader(User, 'person');
