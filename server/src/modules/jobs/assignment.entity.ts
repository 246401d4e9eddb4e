import { ASSIGNMENT_STATUSES, type AssignmentStatus } from '@wirehand/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Trainee } from '../trainees/trainee.entity.ts';
import { Job } from './job.entity.ts';

const IS_LIVE = `status IN ('offered', 'accepted', 'active')`;

@Entity('assignments')
@Index('assignments_by_job', ['jobId'])
@Index('assignments_by_trainee', ['traineeId', 'contractorId'])
@Index('assignments_live_by_trainee', ['traineeId', 'jobId'], { unique: true, where: IS_LIVE })
@Index('assignments_live_by_contractor', ['contractorId'], { where: IS_LIVE })
@Index('assignments_open_offers', ['offeredAt'], { where: `status = 'offered'` })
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
}
