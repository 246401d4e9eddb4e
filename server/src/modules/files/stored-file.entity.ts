import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../platform/database/columns.ts';

@Entity('stored_files')
@Index('stored_files_by_contractor', ['contractorId'])
export class StoredFile {
  @PrimaryGeneratedColumn('uuid') id!: string;
  /** The shop that the file belongs to. Null for trainee documents. */
  @Column('uuid', { nullable: true }) contractorId!: string | null;
  @Column('text') name!: string;
  @Column('text') contentType!: string;
  @Column('bytea', { select: false }) content!: Buffer;
  @InstantColumn() createdAt!: Date;
}
