import { Injectable } from '@nestjs/common';
import {
  DEFAULT_PAGE_SIZE,
  MAX_BULK_APPROVALS,
  MAX_PAGE_SIZE,
  MAX_TIMECARD_COUNT,
  type Page,
  type ParsedInput,
  type RouteOutput,
  sumBy,
  type TimecardFilter,
  type TimecardSummary,
} from '@wirehand/core';
import { DataSource } from 'typeorm';
import { getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { toSqlList } from '../../platform/database/columns.ts';
import { buildPage, decodeCursor, mapPage } from '../../platform/database/pagination.ts';
import { type PreparedQuery, prepareQuery } from '../../platform/database/prepared-query.ts';
import { countUpTo, selectColumns, toSelection } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { Job } from '../jobs/job.entity.ts';
import { Trainee, TRAINEE_NAME_SQL } from '../trainees/trainee.entity.ts';
import {
  TIMECARD_SUMMARY_COLUMNS,
  type TimecardSummaryRow,
  toTimecardSummary,
} from './timecard-views.ts';
import { DECIDED_STATUSES, Timecard } from './timecard.entity.ts';

const STATUS_CONDITIONS: Record<TimecardFilter, string> = {
  pending: `card.status = 'pending'`,
  approved: `card.status IN ${toSqlList(DECIDED_STATUSES)}`,
  disputed: `card.status = 'disputed'`,
};

const SCOPE_CONDITIONS = {
  contractorId: 'card.contractorId = :contractorId',
  jobId: 'card.jobId = :jobId',
  weekStart: 'card.workDate BETWEEN :weekStart AND CAST(:weekStart AS date) + 6',
};
type ScopeName = keyof typeof SCOPE_CONDITIONS;
type Scope = Partial<Record<ScopeName, string>>;

interface ListParameters extends Scope {
  beforeDate: unknown;
  beforeId: unknown;
}

/** Sorts after every real key, so that the first page runs the same statement as later ones. */
const FIRST_PAGE_KEY = ['9999-12-31', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

function listScopeNames(scope: Scope): ScopeName[] {
  return (Object.keys(SCOPE_CONDITIONS) as ScopeName[]).filter((name) => scope[name] !== undefined);
}

function buildCondition(filter: TimecardFilter, scope: Scope): string {
  return [
    STATUS_CONDITIONS[filter],
    ...listScopeNames(scope).map((name) => SCOPE_CONDITIONS[name]),
  ].join(' AND ');
}

@Injectable()
export class TimecardListReader {
  private readonly listQueries = new Map<
    string,
    PreparedQuery<ListParameters, TimecardSummaryRow>
  >();

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listTimecards(
    caller: UserCaller,
    { filter, cursor, limit, jobId, weekStart }: ParsedInput<'listTimecards'>,
  ): Promise<Page<TimecardSummary>> {
    const scope = { ...getTenantScope(caller), jobId, weekStart };
    const [beforeDate, beforeId] =
      cursor === undefined ? FIRST_PAGE_KEY : decodeCursor(cursor, ['date', 'uuid']);
    const rows = await this.getListQuery(filter, scope, limit)({ ...scope, beforeDate, beforeId });
    const now = this.clock.now();
    return mapPage(
      buildPage(rows, limit, (row) => [row.workDate, row.id]),
      (row) => toTimecardSummary(row, now),
    );
  }

  async getTotals(
    caller: UserCaller,
    input: ParsedInput<'getTimecardTotals'>,
  ): Promise<RouteOutput<'getTimecardTotals'>> {
    const scope = { ...input, ...getTenantScope(caller) };
    const unflaggedCards = await this.dataSource
      .createQueryBuilder(Timecard, 'card')
      .select(selectColumns('card', ['id', 'version', 'amountCents']))
      .where(buildCondition('pending', scope), scope)
      .andWhere(`card.flags = '{}' AND NOT card.isOnClock`)
      .orderBy('card.workDate')
      .limit(MAX_BULK_APPROVALS)
      .getRawMany<Pick<Timecard, 'id' | 'version' | 'amountCents'>>();
    return {
      counts: {
        pending: await this.countCards('pending', scope),
        approved: await this.countCards('approved', scope),
        disputed: await this.countCards('disputed', scope),
      },
      unflagged: unflaggedCards.map(({ id, version }) => ({ timecardId: id, version })),
      unflaggedAmountCents: sumBy(unflaggedCards, (card) => card.amountCents),
    };
  }

  private countCards(filter: TimecardFilter, scope: Scope): Promise<number> {
    const builder = this.dataSource
      .createQueryBuilder(Timecard, 'card')
      .where(buildCondition(filter, scope), scope)
      .orderBy('card.workDate', 'DESC');
    return countUpTo(builder, MAX_TIMECARD_COUNT);
  }

  /** Each combination of filters has its own statement, so that each gets the plan that suits it. */
  private getListQuery(
    filter: TimecardFilter,
    scope: Scope,
    limit: number,
  ): PreparedQuery<ListParameters, TimecardSummaryRow> {
    const condition = buildCondition(filter, scope);
    // Two page sizes bound the number of statements. `buildPage` drops the surplus rows.
    const rowLimit = (limit <= DEFAULT_PAGE_SIZE ? DEFAULT_PAGE_SIZE : MAX_PAGE_SIZE) + 1;
    const cacheKey = `${condition} LIMIT ${rowLimit}`;
    const cachedQuery = this.listQueries.get(cacheKey);
    if (cachedQuery) return cachedQuery;

    const builder = this.dataSource
      .createQueryBuilder(Timecard, 'card')
      .innerJoin(Job, 'job', 'job.id = card.jobId')
      .innerJoin(Trainee, 'trainee', 'trainee.id = card.traineeId')
      .select(selectColumns('card', TIMECARD_SUMMARY_COLUMNS))
      .addSelect(toSelection({ jobTitle: 'job.title', traineeName: TRAINEE_NAME_SQL }))
      .where(condition)
      .andWhere('(card.workDate, card.id) < (:beforeDate, :beforeId)')
      .orderBy({ 'card.workDate': 'DESC', 'card.id': 'DESC' })
      .limit(rowLimit);
    const query = prepareQuery<ListParameters, TimecardSummaryRow>(this.dataSource, builder, [
      'beforeDate',
      'beforeId',
      ...listScopeNames(scope),
    ]);
    this.listQueries.set(cacheKey, query);
    return query;
  }
}
