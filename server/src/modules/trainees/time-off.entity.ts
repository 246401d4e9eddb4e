import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Trainee } from './trainee.entity.ts';

/** An inclusive range of dates on which a trainee cannot be offered work. */
@Entity('time_off')
@Index('time_off_by_trainee', ['traineeId', 'endDate'])
@Check('time_off_date_order', 'end_date >= start_date')
export class TimeOff {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Trainee) traineeId!: string;
  @Column('date') startDate!: string;
  @Column('date') endDate!: string;
}

export const timeOffRecords = new RecordLoader(TimeOff, 'time off');
