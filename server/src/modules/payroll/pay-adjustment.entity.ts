import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { Trainee } from '../trainees/trainee.entity.ts';

@Entity('pay_adjustments')
@Index('pay_adjustments_by_week', ['weekStart', 'traineeId'])
@Index('pay_adjustments_one_meal_premium_per_day', ['traineeId', 'mealPremiumDate'], {
  unique: true,
})
export class PayAdjustment {
  @PrimaryColumn('uuid') id!: string;
  @ReferenceColumn(() => Trainee) traineeId!: string;
  @Column('date') weekStart!: string;
  @Column('integer') amountCents!: number;
  @Column('text') reason!: string;
  @Column('date', { nullable: true }) mealPremiumDate!: string | null;
}

export const adjustmentRecords = new RecordLoader(PayAdjustment, 'adjustment');
