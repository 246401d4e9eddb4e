import { PUNCH_KINDS, type PunchKind } from '@wirehand/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { User } from '../accounts/user.entity.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { Timecard } from './timecard.entity.ts';

/** A punch. Its kind, time and position never change; a correction supersedes it. */
@Entity('clock_events')
@Index('clock_events_by_assignment', ['assignmentId', 'at'])
@Index('clock_events_sent_once', ['assignmentId', 'at', 'kind'], {
  unique: true,
  where: 'entered_by IS NULL',
})
@Index('clock_events_by_timecard', ['timecardId', 'assignmentId'])
export class ClockEvent {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Assignment) assignmentId!: string;
  /** Null while the work day is unfinished and has no card. */
  @ReferenceColumn(() => Timecard, { nullable: true }) timecardId!: string | null;
  @EnumColumn(PUNCH_KINDS) kind!: PunchKind;
  @InstantColumn() at!: Date;
  @Column('double precision', { nullable: true }) lat!: number | null;
  @Column('double precision', { nullable: true }) lng!: number | null;
  @Column('integer', { nullable: true }) distanceM!: number | null;
  @Column('boolean', { nullable: true }) insideFence!: boolean | null;
  /** The admin who entered it by hand. Null for a punch from the companion API. */
  @ReferenceColumn(() => User, { nullable: true }) enteredBy!: string | null;
  @Column('boolean', { default: false }) isSuperseded!: boolean;
  @InstantColumn() receivedAt!: Date;
}
