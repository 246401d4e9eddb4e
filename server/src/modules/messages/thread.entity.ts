import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Job } from '../jobs/job.entity.ts';

@Entity('threads')
@Index('threads_by_channel', ['externalChannelId'], { unique: true })
@Index('threads_by_contractor', ['contractorId', 'lastMessageAt', 'id'])
@Index('threads_for_admins', ['isAwaitingAdmin', 'lastMessageAt', 'id'])
export class Thread {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Contractor) contractorId!: string;
  /** Null for the shop's support thread. */
  @ReferenceColumn(() => Job, { nullable: true }) jobId!: string | null;
  /** `support:<contractor id>` or `job:<job id>`. Its uniqueness allows one thread for each. */
  @Column('text') externalChannelId!: string;
  @Column('integer', { default: 0 }) lastSequence!: number;
  @InstantColumn() lastMessageAt!: Date;
  @Column('boolean', { default: false }) isAwaitingAdmin!: boolean;
  /** Admins share one inbox and so one read mark. */
  @Column('integer', { default: 0 }) adminReadSequence!: number;
  /** The furthest that any member has read. Each member's own mark is a `ThreadRead`. */
  @Column('integer', { default: 0 }) shopReadSequence!: number;
}

export const threadRecords = new RecordLoader(Thread, 'conversation');
