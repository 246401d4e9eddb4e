import {
  CONTRACTOR_STATUSES,
  type ContractorStatus,
  SITE_TIME_ZONE,
  SUSPENSION_CAUSES,
  type SuspensionCause,
} from '@wirehand/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { StoredFile } from '../files/stored-file.entity.ts';

/** A shop. The profile columns are null until onboarding fills them, and after data deletion. */
@Entity('contractors')
@Index('contractors_by_status', ['status', 'createdAt', 'id'])
@Index('contractors_one_approved_license_holder', ['licenseNo'], {
  unique: true,
  where: `status = 'approved'`,
})
@Index('contractors_by_license_expiry', ['licenseExpiry'], { where: `status = 'approved'` })
export class Contractor {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text', { nullable: true }) legalName!: string | null;
  @Column('text', { nullable: true }) licenseNo!: string | null;
  @Column('date', { nullable: true }) licenseExpiry!: string | null;
  @ReferenceColumn(() => StoredFile, { nullable: true }) licenseFileId!: string | null;
  @Column('text', { nullable: true }) address!: string | null;
  @Column('text', { nullable: true }) phone!: string | null;
  /** The IANA zone of the shop's Monday invoice cut-off. */
  @Column('text', { default: SITE_TIME_ZONE }) timeZone!: string;

  /** The smallest days-before-expiry threshold for which a reminder was sent. */
  @Column('integer', { nullable: true }) licenseReminderDays!: number | null;
  @Column('date', { nullable: true }) renewalExpiry!: string | null;
  @ReferenceColumn(() => StoredFile, { nullable: true }) renewalFileId!: string | null;
  @Column('text', { nullable: true }) renewalRejectionNote!: string | null;

  @EnumColumn(CONTRACTOR_STATUSES) status!: ContractorStatus;
  @Column('text', { nullable: true }) reviewNote!: string | null;
  @EnumColumn(SUSPENSION_CAUSES, { nullable: true }) suspensionCause!: SuspensionCause | null;
  @InstantColumn({ nullable: true }) submittedAt!: Date | null;
  @InstantColumn({ nullable: true }) agreementSignedAt!: Date | null;
  @Column('text', { nullable: true }) agreementVersion!: string | null;

  @Column('text', { nullable: true }) paymentCustomerId!: string | null;
  /** Set only after the processor has confirmed the card. */
  @Column('text', { nullable: true }) paymentMethodId!: string | null;
  @Column('text', { nullable: true }) cardBrand!: string | null;
  @Column('text', { nullable: true }) cardLastFour!: string | null;
  /** True while an unsettled invoice has failed twice. */
  @Column('boolean', { default: false }) isPostingBlocked!: boolean;

  @InstantColumn() createdAt!: Date;
  @InstantColumn({ nullable: true }) deletedAt!: Date | null;
}

export const contractorRecords = new RecordLoader(Contractor, 'shop');
