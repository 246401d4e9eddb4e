import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ReferenceColumn } from '../../platform/database/columns.ts';
import { Timecard } from '../timecards/timecard.entity.ts';
import { Invoice } from './invoice.entity.ts';

/** A copy of a timecard as billed. The primary key keeps a card on one invoice at most. */
@Entity('invoice_lines')
@Index('invoice_lines_by_invoice', ['invoiceId'])
export class InvoiceLine {
  @PrimaryColumn('uuid') @ForeignKey(() => Timecard) timecardId!: string;
  @ReferenceColumn(() => Invoice) invoiceId!: string;
  @Column('uuid') jobId!: string;
  @Column('text') jobTitle!: string;
  @Column('text') poNumber!: string;
  @Column('text') traineeName!: string;
  @Column('date') workDate!: string;
  @Column('integer') minutesWorked!: number;
  @Column('integer') rateCents!: number;
  @Column('integer') amountCents!: number;
}
