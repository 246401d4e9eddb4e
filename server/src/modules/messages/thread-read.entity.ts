import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../accounts/user.entity.ts';
import { Thread } from './thread.entity.ts';

@Entity('thread_reads')
export class ThreadRead {
  @PrimaryColumn('uuid') @ForeignKey(() => Thread, { onDelete: 'CASCADE' }) threadId!: string;
  @PrimaryColumn('uuid') @ForeignKey(() => User) userId!: string;
  @Column('integer') sequence!: number;
}
