import { Column, Entity, PrimaryColumn } from 'typeorm';

export const RATE_LIMIT_TABLE = 'rate_limits';

/** The table layout that rate-limiter-flexible's PostgreSQL store expects. */
@Entity(RATE_LIMIT_TABLE)
export class RateLimitCounter {
  @PrimaryColumn('varchar', { length: 255 }) key!: string;
  @Column('integer', { default: 0 }) points!: number;
  @Column('bigint', { nullable: true }) expire!: number | null;
}
