import { Entity, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { User } from './user.entity.ts';

/** Backs one bearer token. Deleting the row revokes the token. */
@Entity('user_sessions')
@Index('user_sessions_by_user', ['userId'])
@Index('user_sessions_by_expiry', ['expiresAt'])
export class UserSession {
  @PrimaryColumn('uuid') id!: string;
  @ReferenceColumn(() => User) userId!: string;
  @InstantColumn() expiresAt!: Date;
}
