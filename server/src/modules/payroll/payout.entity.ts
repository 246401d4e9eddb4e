import { Check, Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { Trainee } from '../trainees/trainee.entity.ts';

/** Gross pay owed to one trainee for one week, less that week's earlier payouts. Frozen once paid. */
@Entity('payouts')
@Index('payouts_by_week', ['weekStart', 'traineeId', 'sequence'], { unique: true })
@Index('payouts_one_unpaid_per_week', ['weekStart', 'traineeId'], {
  unique: true,
  where: 'paid_at IS NULL',
})
@Check('payouts_positive', 'gross_cents > 0')
export class Payout {
  @PrimaryColumn('uuid') id!: string;
  @ReferenceColumn(() => Trainee) traineeId!: string;
  @Column('date') weekStart!: string;
  /** 1 for the week's first payout. Higher numbers are top-ups. */
  @Column('integer') sequence!: number;
  @Column('integer') regularMinutes!: number;
  @Column('integer') overtimeMinutes!: number;
  @Column('integer') doubleTimeMinutes!: number;
  @Column('integer') averageWageCents!: number;
  @Column('integer') adjustmentCents!: number;
  @Column('integer') grossCents!: number;
  /** The paid minutes of each timecard that this payout covers, counted from the card's first. */
  @Column('jsonb') coveredMinutes!: { timecardId: string; from: number; to: number }[];
  @Column('uuid', { array: true }) adjustmentIds!: string[];
  @InstantColumn({ nullable: true }) paidAt!: Date | null;
  @Column('text', { nullable: true }) reference!: string | null;
}
