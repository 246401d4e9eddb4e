import {
  ASSIGNMENT_STATUSES,
  type AssignmentStatus,
  LIVE_ASSIGNMENT_STATUSES,
} from '@wirehand/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import {
  EnumColumn,
  InstantColumn,
  ReferenceColumn,
  toSqlList,
} from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Trainee } from '../trainees/trainee.entity.ts';
import { Job } from './job.entity.ts';

const IS_LIVE = `status IN ${toSqlList(LIVE_ASSIGNMENT_STATUSES)}`;

@Entity('assignments')
@Index('assignments_by_job', ['jobId'])
@Index('assignments_by_trainee', ['traineeId', 'contractorId'])
@Index('assignments_live_by_trainee', ['traineeId', 'jobId'], { unique: true, where: IS_LIVE })
@Index('assignments_live_by_contractor', ['contractorId'], { where: IS_LIVE })
@Index('assignments_open_offers', ['offeredAt'], { where: `status = 'offered'` })
@Index('assignments_by_no_show_check', ['noShowCheckAt'], { where: 'no_show_check_at IS NOT NULL' })
@Index('assignments_by_open_day', ['openDayDeadline'], { where: 'open_day_deadline IS NOT NULL' })
export class Assignment {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Job) jobId!: string;
  @ReferenceColumn(() => Contractor) contractorId!: string;
  @ReferenceColumn(() => Trainee) traineeId!: string;
  @EnumColumn(ASSIGNMENT_STATUSES) status!: AssignmentStatus;
  @InstantColumn() offeredAt!: Date;
  /** Stays set after the assignment ends: punches are accepted for any once-accepted assignment. */
  @InstantColumn({ nullable: true }) acceptedAt!: Date | null;
  @InstantColumn({ nullable: true }) endedAt!: Date | null;
  @Column('text', { nullable: true }) endReason!: string | null;
  /** One hour into the next scheduled shift. */
  @InstantColumn({ nullable: true }) noShowCheckAt!: Date | null;

  // Written by the timecards module from the assignment's punches.
  @InstantColumn({ nullable: true }) onClockSince!: Date | null;
  @Column('date', { nullable: true }) lastWorkDate!: string | null;
  /** When the unfinished work day becomes a disputed timecard. */
  @InstantColumn({ nullable: true }) openDayDeadline!: Date | null;
}

export const assignmentRecords = new RecordLoader(Assignment, 'assignment');
