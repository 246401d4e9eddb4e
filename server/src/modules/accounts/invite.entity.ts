import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Contractor } from './contractor.entity.ts';

/** An open invitation to join a shop as staff. Accepting or revoking it deletes the row. */
@Entity('invites')
@Index('invites_by_email', ['email', 'contractorId'], { unique: true })
export class Invite {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Contractor) contractorId!: string;
  @Column('text') email!: string;
  @InstantColumn() expiresAt!: Date;
}

export const inviteRecords = new RecordLoader(Invite, 'invite');
