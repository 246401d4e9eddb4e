import { ELIGIBILITIES, type Eligibility } from '@wirehand/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';

@Entity('trainees')
@Index('trainees_by_name', ['firstName', 'id'])
@Index('trainees_by_token', ['tokenHash'], { unique: true })
@Index('trainees_by_certificate_expiry', ['certificatesValidThrough'], {
  where: `eligibility = 'eligible'`,
})
export class Trainee {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') firstName!: string;
  @Column('text') lastInitial!: string;
  @Column('text', { nullable: true }) phone!: string | null;
  @EnumColumn(ELIGIBILITIES) eligibility!: Eligibility;
  @InstantColumn({ nullable: true }) safetyCourseDoneAt!: Date | null;
  @Column('integer') hourlyPayRateCents!: number;
  /** The earliest expiry among unrenewed certificates. Recomputed whenever a document changes. */
  @Column('date', { nullable: true }) certificatesValidThrough!: string | null;
  /** SHA-256 of the companion API token. Null when none is issued. */
  @Column('text', { nullable: true }) tokenHash!: string | null;
  @InstantColumn() createdAt!: Date;
}

export const traineeRecords = new RecordLoader(Trainee, 'trainee');

/** `formatTraineeName` in SQL, for queries that join the table as `trainee`. */
export const TRAINEE_NAME_SQL = `trainee.first_name || ' ' || trainee.last_initial || '.'`;
