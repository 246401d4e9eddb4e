import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../platform/database/columns.ts';

/** An Attention row for a one-off event, such as a late cancellation. It stays until marked as seen. */
@Entity('admin_alerts')
@Index('admin_alerts_unseen', ['createdAt'], { where: 'seen_at IS NULL' })
export class AdminAlert {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid', { nullable: true }) contractorId!: string | null;
  @Column('text') title!: string;
  @Column('text') detail!: string;
  /** A path from `appPaths`. */
  @Column('text') link!: string;
  @InstantColumn() createdAt!: Date;
  @InstantColumn({ nullable: true }) seenAt!: Date | null;
}
