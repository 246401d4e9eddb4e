import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('audit_entries')
@Index('audit_entries_by_subject', ['subjectId', 'id'])
@Index('audit_entries_by_contractor', ['contractorId'])
export class AuditEntry {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: number;
  @InstantColumn() at!: Date;
  /** Null when a timed rule or a trainee acted. */
  @Column('uuid', { nullable: true }) actorUserId!: string | null;
  @Column('text') actorName!: string;
  @Column('uuid', { nullable: true }) contractorId!: string | null;
  @Column('uuid') subjectId!: string;
  /** `<subject type>.<past-tense verb>`, such as `timecard.approved`. */
  @Column('text') action!: string;
  /** The line shown in the subject's history. */
  @Column('text') summary!: string;
  @Column('text', { nullable: true }) note!: string | null;
}
