import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { User } from '../accounts/user.entity.ts';

/** A signed agreement. Rows are never updated, and they outlive data deletion. */
@Entity('signatures')
@Index('signatures_by_contractor', ['contractorId', 'revision'], { unique: true })
export class Signature {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Contractor) contractorId!: string;
  /** Counts the shop's signatures from 1. */
  @Column('integer') revision!: number;
  @ReferenceColumn(() => User) userId!: string;
  @Column('text') email!: string;
  @Column('text') signerName!: string;
  @Column('text') ipAddress!: string;
  @Column('text') agreementVersion!: string;
  @Column('text') textHash!: string;
  @Column('bytea', { select: false }) pdf!: Buffer;
  @InstantColumn() signedAt!: Date;
}
