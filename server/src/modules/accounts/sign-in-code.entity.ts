import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../platform/database/columns.ts';

@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryColumn('text') email!: string;
  @Column('bytea') codeHash!: Buffer;
  @Column('integer') failedAttemptCount!: number;
  @InstantColumn() expiresAt!: Date;
}
