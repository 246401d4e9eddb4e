import { Injectable } from '@nestjs/common';
import { type BadgeCounts, getLockReason, toSiteDate } from '@wirehand/core';
import { DataSource } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { type PreparedQuery, prepareQuery } from '../../platform/database/prepared-query.ts';
import { selectExpressions } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { NEEDS_TRAINEES_SQL } from '../jobs/job-queries.ts';
import { PENDING_TIMECARD_COUNT_SQL, UNPAID_INVOICES_SQL } from './home-reader.ts';

/** Badges show at most "9+", so counting further would only cost time. */
function buildBoundedCount(fromClause: string): string {
  return `(SELECT count(*) FROM (SELECT ${fromClause} LIMIT 100) AS bounded)`;
}

const UNREAD_NOTIFICATIONS_SQL = buildBoundedCount(
  'FROM notifications WHERE user_id = :userId AND read_at IS NULL',
);

const LOCKED_MEMBER_COUNTS = {
  notifications: UNREAD_NOTIFICATIONS_SQL,
  messages: `(SELECT coalesce(sum(last_sequence - coalesce(mark.sequence, 0)), 0)
    FROM (SELECT id, last_sequence FROM threads WHERE contractor_id = :contractorId ORDER BY last_message_at DESC LIMIT 100) AS recent
    LEFT JOIN thread_reads mark ON mark.thread_id = recent.id AND mark.user_id = :userId)`,
};

const ACTIVE_MEMBER_COUNTS = {
  ...LOCKED_MEMBER_COUNTS,
  timecards: PENDING_TIMECARD_COUNT_SQL,
  invoices: buildBoundedCount(UNPAID_INVOICES_SQL),
};

const ADMIN_COUNTS = {
  notifications: UNREAD_NOTIFICATIONS_SQL,
  messages: buildBoundedCount(
    'FROM threads WHERE is_awaiting_admin AND admin_read_sequence < last_sequence',
  ),
  timecards: buildBoundedCount(`FROM timecards WHERE status = 'disputed'`),
  invoices: buildBoundedCount(`FROM invoices WHERE status = 'failed'`),
  queue: buildBoundedCount(`FROM contractors WHERE status = 'pending_review'`),
  trainees: buildBoundedCount('FROM trainee_documents WHERE NOT verified'),
  matching: buildBoundedCount(
    `FROM jobs job JOIN contractors contractor ON contractor.id = job.contractor_id WHERE ${NEEDS_TRAINEES_SQL}`,
  ),
};

type CountQuery = PreparedQuery<
  { userId: string; contractorId?: string; today: string },
  BadgeCounts
>;

@Injectable()
export class BadgeReader {
  private readonly queryAdminCounts: CountQuery;
  private readonly queryActiveMemberCounts: CountQuery;
  private readonly queryLockedMemberCounts: CountQuery;

  constructor(
    dataSource: DataSource,
    private readonly clock: Clock,
  ) {
    const prepareCounts = (counts: Record<string, string>): CountQuery =>
      prepareQuery(dataSource, selectExpressions(dataSource, counts), [
        'userId',
        'contractorId',
        'today',
      ]);
    this.queryAdminCounts = prepareCounts(ADMIN_COUNTS);
    this.queryActiveMemberCounts = prepareCounts(ACTIVE_MEMBER_COUNTS);
    this.queryLockedMemberCounts = prepareCounts(LOCKED_MEMBER_COUNTS);
  }

  async getBadgeCounts(caller: UserCaller): Promise<BadgeCounts> {
    const [counts = {}] = await this.selectQuery(caller)({
      userId: caller.userId,
      contractorId: caller.contractor?.id,
      today: toSiteDate(this.clock.now()),
    });
    return counts;
  }

  private selectQuery({ contractor }: UserCaller): CountQuery {
    if (!contractor) return this.queryAdminCounts;
    return getLockReason(contractor) ? this.queryLockedMemberCounts : this.queryActiveMemberCounts;
  }
}
