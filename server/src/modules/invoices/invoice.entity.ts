import {
  INVOICE_SETTLEMENTS,
  INVOICE_STATUSES,
  type InvoiceSettlement,
  type InvoiceStatus,
} from '@wirehand/core';
import { Check, Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Contractor } from '../accounts/contractor.entity.ts';

@Entity('invoices')
@Index('invoices_by_number', ['number'], { unique: true })
@Index('invoices_by_contractor', ['contractorId', 'number'])
@Index('invoices_by_week', ['weekStart', 'contractorId'])
@Index('invoices_one_scheduled_per_week', ['contractorId', 'weekStart'], {
  unique: true,
  where: 'is_scheduled',
})
@Index('invoices_unpaid', ['contractorId', 'number'], { where: `status <> 'paid'` })
@Index('invoices_by_retry', ['retryAt'], { where: 'retry_at IS NOT NULL' })
@Index('invoices_by_reminder', ['remindAt'], { where: 'remind_at IS NOT NULL' })
@Index('invoices_by_payment_intent', ['paymentIntentId'], {
  unique: true,
  where: 'payment_intent_id IS NOT NULL',
})
@Check('invoices_total', 'total_cents = subtotal_cents + fee_cents')
@Check('invoices_settled_when_paid', `(status = 'paid') = (settlement IS NOT NULL)`)
export class Invoice {
  @PrimaryColumn('uuid') id!: string;
  /** Counts from 1 across all shops, without gaps. */
  @Column('integer') number!: number;
  @ReferenceColumn(() => Contractor) contractorId!: string;
  @Column('text') billToName!: string;
  @Column('text') billToAddress!: string;
  @Column('date') weekStart!: string;
  /** Made by the Monday run, as opposed to an admin's batch. */
  @Column('boolean') isScheduled!: boolean;
  @Column('integer') subtotalCents!: number;
  @Column('integer') feeCents!: number;
  @Column('integer') totalCents!: number;
  @InstantColumn() issuedAt!: Date;

  @EnumColumn(INVOICE_STATUSES) status!: InvoiceStatus;
  /** Shared by all attempts, so that the processor can succeed only once. Replaced only once cancelled. */
  @Column('text', { nullable: true }) paymentIntentId!: string | null;
  @Column('integer', { default: 0 }) failureCount!: number;
  @Column('text', { nullable: true }) failureReason!: string | null;
  @InstantColumn({ nullable: true }) retryAt!: Date | null;
  @InstantColumn({ nullable: true }) remindAt!: Date | null;
  @EnumColumn(INVOICE_SETTLEMENTS, { nullable: true }) settlement!: InvoiceSettlement | null;
  @InstantColumn({ nullable: true }) paidAt!: Date | null;
}

export const invoiceRecords = new RecordLoader(Invoice, 'invoice');
