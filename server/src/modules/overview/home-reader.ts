import { Injectable } from '@nestjs/common';
import {
  getAttendance,
  type Home,
  type InvoiceSummary,
  type JobSummary,
  toSiteTimestamp,
  WORKING_ASSIGNMENT_STATUSES,
} from '@wirehand/core';
import { DataSource } from 'typeorm';
import { toSqlList } from '../../platform/database/columns.ts';
import { type PreparedQuery, prepareQuery } from '../../platform/database/prepared-query.ts';
import { selectExpressions, toSelection } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { selectInvoiceSummaries } from '../invoices/invoice-reader.ts';
import { type AttendanceRow, selectAttendance, selectJobSummaries } from '../jobs/job-queries.ts';
import { LIVE_JOB_STATUSES_SQL } from '../jobs/job.entity.ts';

const PREVIEW_ROW_COUNT = 3;
const MAX_ASSIGNMENT_COUNT = 30;

type HomeTotals = Pick<
  Home,
  'hasJobs' | 'liveJobCount' | 'emptySeatCount' | 'pendingTimecardCount' | 'unpaidCents'
>;
type TodayRow = AttendanceRow & { jobId: string; jobTitle: string };

interface HomeParameters {
  contractorId: string;
  today: string;
}

const LIVE_JOBS_SQL = `FROM jobs WHERE contractor_id = :contractorId AND status IN ${LIVE_JOB_STATUSES_SQL}`;
export const PENDING_TIMECARD_COUNT_SQL = `(SELECT count(*) FROM timecards WHERE contractor_id = :contractorId AND status = 'pending')`;
export const UNPAID_INVOICES_SQL = `FROM invoices WHERE contractor_id = :contractorId AND status <> 'paid'`;

@Injectable()
export class HomeReader {
  private readonly queryTotals: PreparedQuery<HomeParameters, HomeTotals>;
  private readonly queryLiveJobs: PreparedQuery<HomeParameters, JobSummary>;
  private readonly queryToday: PreparedQuery<HomeParameters, TodayRow>;
  private readonly queryUnpaidInvoices: PreparedQuery<HomeParameters, InvoiceSummary>;

  constructor(
    dataSource: DataSource,
    private readonly clock: Clock,
  ) {
    const totals = selectExpressions<HomeTotals>(dataSource, {
      hasJobs: 'EXISTS (SELECT FROM jobs WHERE contractor_id = :contractorId)',
      liveJobCount: `(SELECT count(*) ${LIVE_JOBS_SQL})`,
      emptySeatCount: `(SELECT coalesce(sum(trainees_needed - filled_seat_count), 0) ${LIVE_JOBS_SQL} AND end_date >= :today)`,
      pendingTimecardCount: PENDING_TIMECARD_COUNT_SQL,
      unpaidCents: `(SELECT coalesce(sum(total_cents), 0) ${UNPAID_INVOICES_SQL})`,
    });
    const liveJobs = selectJobSummaries(dataSource)
      .where(`job.contractorId = :contractorId AND job.status IN ${LIVE_JOB_STATUSES_SQL}`)
      .orderBy({ 'job.createdAt': 'DESC', 'job.id': 'DESC' })
      .limit(PREVIEW_ROW_COUNT);
    const todaysAssignments = selectAttendance(dataSource)
      .addSelect(toSelection({ jobId: 'job.id', jobTitle: 'job.title' }))
      .where(
        `assignment.contractorId = :contractorId AND assignment.status IN ${toSqlList(WORKING_ASSIGNMENT_STATUSES)}`,
      )
      .andWhere('job.startDate <= :today')
      .orderBy({ 'job.dailyStart': 'ASC', 'trainee.firstName': 'ASC' })
      .limit(MAX_ASSIGNMENT_COUNT);
    const unpaidInvoices = selectInvoiceSummaries(dataSource)
      .where(`invoice.contractorId = :contractorId AND invoice.status <> 'paid'`)
      .orderBy('invoice.number')
      .limit(PREVIEW_ROW_COUNT);

    this.queryTotals = prepareQuery(dataSource, totals, ['contractorId', 'today']);
    this.queryLiveJobs = prepareQuery(dataSource, liveJobs, ['contractorId']);
    this.queryToday = prepareQuery(dataSource, todaysAssignments, ['contractorId', 'today']);
    this.queryUnpaidInvoices = prepareQuery(dataSource, unpaidInvoices, ['contractorId']);
  }

  async getHome(contractorId: string): Promise<Home> {
    const now = toSiteTimestamp(this.clock.now());
    const parameters = { contractorId, today: now.slice(0, 10) };
    const [[totals], liveJobs, todayRows, unpaidInvoices] = await Promise.all([
      this.queryTotals(parameters),
      this.queryLiveJobs(parameters),
      this.queryToday(parameters),
      this.queryUnpaidInvoices(parameters),
    ]);
    if (!totals)
      throw new Error(`The Home totals query returned no row for contractor ${contractorId}`);

    const todaysAssignments = todayRows.flatMap((row) => {
      const attendance = getAttendance(row, now);
      const { id, jobId, jobTitle, traineeName, dailyStart } = row;
      return attendance
        ? [
            {
              id,
              jobId,
              jobTitle,
              traineeName,
              dailyStart,
              attendance,
              onClockSince: toSiteTimestamp(row.onClockSince),
            },
          ]
        : [];
    });
    return { ...totals, liveJobs, todaysAssignments, unpaidInvoices };
  }
}
