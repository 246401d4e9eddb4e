import {
  type MinuteInterval,
  TIMECARD_RESOLUTIONS,
  TIMECARD_STATUSES,
  type TimecardFlag,
  type TimecardHours,
  type TimecardResolution,
  type TimecardStatus,
} from '@wirehand/core';
import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import {
  EnumColumn,
  InstantColumn,
  ReferenceColumn,
  toSqlList,
} from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { User } from '../accounts/user.entity.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { Job } from '../jobs/job.entity.ts';
import { Trainee } from '../trainees/trainee.entity.ts';

export const BILLABLE_STATUSES: readonly TimecardStatus[] = ['approved', 'resolved'];
export const DECIDED_STATUSES: readonly TimecardStatus[] = [...BILLABLE_STATUSES, 'invoiced'];
export const UNDECIDED_STATUSES: readonly TimecardStatus[] = ['pending', 'disputed'];

const IS_DECIDED = `status IN ${toSqlList(DECIDED_STATUSES)}`;
const IS_UNDECIDED = `status IN ${toSqlList(UNDECIDED_STATUSES)}`;

@Entity('timecards')
@Index('timecards_decided_by_contractor', ['contractorId', 'workDate', 'id'], { where: IS_DECIDED })
@Index('timecards_undecided_by_contractor', ['contractorId', 'status', 'workDate', 'id'], {
  where: IS_UNDECIDED,
})
@Index('timecards_undecided', ['status', 'workDate', 'id'], { where: IS_UNDECIDED })
@Index('timecards_by_job', ['jobId', 'workDate', 'id'])
@Index('timecards_one_open_per_day', ['assignmentId', 'workDate'], {
  unique: true,
  where: 'NOT is_frozen',
})
@Index('timecards_by_auto_approval', ['autoApproveAt'], { where: `status = 'pending'` })
@Index('timecards_awaiting_payroll', ['workDate'], { where: `${IS_DECIDED} AND NOT is_in_payroll` })
@Index('timecards_by_trainee', ['traineeId', 'workDate'])
@Index('timecards_by_work_date', ['workDate', 'id'])
@Index('timecards_billable', ['decidedAt'], { where: `status IN ${toSqlList(BILLABLE_STATUSES)}` })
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
  /** Set at the first decision. From then on, new punches for the date start a further card. */
  @Column('boolean', { default: false }) isFrozen!: boolean;
  /** The trainee has clocked in again on this work date, so the hours are not final. */
  @Column('boolean', { default: false }) isOnClock!: boolean;
  /** Set by the payroll batch and cleared by each decision. */
  @Column('boolean', { default: false }) isInPayroll!: boolean;
  @Column('text', { array: true, default: '{}' }) flags!: TimecardFlag[];

  @InstantColumn({ nullable: true }) clockInAt!: Date | null;
  @InstantColumn({ nullable: true }) clockOutAt!: Date | null;
  @Column('integer') exactMinutes!: number;
  @Column('integer') breakMinutes!: number;
  /** The billed minutes, rounded to the quarter hour. */
  @Column('integer') minutesWorked!: number;
  /** The minutes that earn wages: `exactMinutes` plus breaks under 30 minutes. */
  @Column('integer') paidMinutes!: number;
  /** The intervals that make up `paidMinutes`. Payroll finds meal periods between them. */
  @Column('jsonb') paidIntervals!: MinuteInterval[];
  /** The time that this card claims, breaks included. Disjoint across a trainee's cards. */
  @Column('jsonb') stints!: MinuteInterval[];

  @Column('integer') rateCents!: number;
  /** The trainee's hourly wage when the card was created. Never sent to shops. */
  @Column('integer') wageCents!: number;
  @Column('integer') amountCents!: number;

  /** Applies only while the card is pending. */
  @InstantColumn() autoApproveAt!: Date;
  @InstantColumn({ nullable: true }) remindedAt!: Date | null;
  /** Auto-approved without a full reminder period, so the shop may dispute it until it is invoiced. */
  @Column('boolean', { default: false }) hadShortNotice!: boolean;
  /** When the card was approved or resolved. Null while it is pending or disputed. */
  @InstantColumn({ nullable: true }) decidedAt!: Date | null;
  /** Null for an automatic approval. */
  @ReferenceColumn(() => User, { nullable: true }) approvedBy!: string | null;
  @Column('text', { nullable: true }) disputeReason!: string | null;
  @EnumColumn(TIMECARD_RESOLUTIONS, { nullable: true }) resolution!: TimecardResolution | null;
  @Column('text', { nullable: true }) resolutionNote!: string | null;
  @Column('jsonb', { nullable: true }) hoursBeforeResolution!: TimecardHours | null;
  @InstantColumn() createdAt!: Date;
}

export const timecardRecords = new RecordLoader(Timecard, 'timecard');
