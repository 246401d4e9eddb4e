import { TRAINEE_PREFERENCES, type TraineePreferenceKind } from '@wirehand/core';
import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { EnumColumn } from '../../platform/database/columns.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Trainee } from '../trainees/trainee.entity.ts';

/** A shop's wish to be sent a trainee again, or never again. */
@Entity('trainee_preferences')
export class TraineePreference {
  @PrimaryColumn('uuid') @ForeignKey(() => Contractor) contractorId!: string;
  @PrimaryColumn('uuid') @ForeignKey(() => Trainee) traineeId!: string;
  @EnumColumn(TRAINEE_PREFERENCES) kind!: TraineePreferenceKind;
}
