import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { Invoice } from './invoice.entity.ts';

const ATTEMPT_STATUSES = ['open', 'succeeded', 'failed', 'cancelled'] as const;

/** Stored before the processor is called. Its id is the idempotency key of those calls. */
@Entity('payment_attempts')
@Index('payment_attempts_one_open_per_invoice', ['invoiceId'], {
  unique: true,
  where: `status = 'open'`,
})
export class PaymentAttempt {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Invoice) invoiceId!: string;
  @EnumColumn(ATTEMPT_STATUSES) status!: (typeof ATTEMPT_STATUSES)[number];
  @Column('boolean') isAutomatic!: boolean;
  @Column('text') customerId!: string;
  @Column('text') paymentMethodId!: string;
  @Column('text', { nullable: true }) paymentIntentId!: string | null;
  @InstantColumn() startedAt!: Date;
}
