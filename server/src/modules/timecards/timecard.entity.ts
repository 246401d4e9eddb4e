import {
  TIMECARD_RESOLUTIONS,
  TIMECARD_STATUSES,
  type TimecardResolution,
  type TimecardStatus,
} from '@wirehand/core';
import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { User } from '../accounts/user.entity.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { Job } from '../jobs/job.entity.ts';
import { Trainee } from '../trainees/trainee.entity.ts';

@Entity('timecards')
@Index('timecards_by_contractor', ['contractorId', 'status', 'workDate', 'id'])
@Index('timecards_by_assignment', ['assignmentId', 'workDate'])
@Index('timecards_by_trainee', ['traineeId', 'workDate'])
@Index('timecards_by_work_date', ['workDate', 'id'])
@Index('timecards_billable', ['contractorId', 'workDate'], {
  where: `status IN ('approved', 'resolved')`,
})
@Check(
  'timecards_not_negative',
  'least(exact_minutes, break_minutes, minutes_worked, paid_minutes, amount_cents) >= 0',
)
export class Timecard {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Assignment) assignmentId!: string;
  @ReferenceColumn(() => Job) jobId!: string;
  @ReferenceColumn(() => Contractor) contractorId!: string;
  @ReferenceColumn(() => Trainee) traineeId!: string;
  @Column('date') workDate!: string;
  @EnumColumn(TIMECARD_STATUSES) status!: TimecardStatus;
  /** Incremented when the hours change. An approval names the version that the user saw. */
  @Column('integer', { default: 1 }) version!: number;

  @InstantColumn({ nullable: true }) clockInAt!: Date | null;
  @InstantColumn({ nullable: true }) clockOutAt!: Date | null;
  @Column('integer') exactMinutes!: number;
  @Column('integer') breakMinutes!: number;
  /** The billed minutes, rounded to the quarter hour. */
  @Column('integer') minutesWorked!: number;
  /** The minutes that earn wages: `exactMinutes` plus breaks under 30 minutes. */
  @Column('integer') paidMinutes!: number;
  /** The ISO intervals that make up `paidMinutes`, in order. Payroll finds meal periods between them. */
  @Column('jsonb', { default: [] }) paidIntervals!: { start: string; end: string }[];

  @Column('integer') rateCents!: number;
  /** The trainee's hourly wage when the card was created. Never sent to shops. */
  @Column('integer') wageCents!: number;
  @Column('integer') amountCents!: number;

  @InstantColumn({ nullable: true }) autoApproveAt!: Date | null;
  /** When the card was approved or resolved. Null while it is pending or disputed. */
  @InstantColumn({ nullable: true }) decidedAt!: Date | null;
  /** Null for an automatic approval. */
  @ReferenceColumn(() => User, { nullable: true }) approvedBy!: string | null;
  @Column('text', { nullable: true }) disputeReason!: string | null;
  @EnumColumn(TIMECARD_RESOLUTIONS, { nullable: true }) resolution!: TimecardResolution | null;
  @InstantColumn() createdAt!: Date;
}
