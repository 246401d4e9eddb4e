import { Injectable } from '@nestjs/common';
import {
  addCalendarDays,
  type AssignmentActivity,
  getAttendance,
  type JobSite,
  type Page,
  type ParsedInput,
  toInstant,
  toSiteTimestamp,
  WORKING_ASSIGNMENT_STATUSES,
} from '@wirehand/core';
import { And, Any, DataSource, In, LessThan, MoreThanOrEqual } from 'typeorm';
import { getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { toSqlList } from '../../platform/database/columns.ts';
import { mapPage, readPage } from '../../platform/database/pagination.ts';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import type { Assignment } from '../jobs/assignment.entity.ts';
import { type AttendanceRow, selectAttendance } from '../jobs/job-queries.ts';
import { ClockEvent } from './clock-event.entity.ts';
import { toJobSite, toPunchView } from './timecard-views.ts';

type ActivityRow = AttendanceRow & Omit<JobSite, 'id'> & Pick<Assignment, 'jobId' | 'status'>;

@Injectable()
export class ActivityReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listActivity(
    caller: UserCaller,
    { date, ...pageInput }: ParsedInput<'listActivity'>,
  ): Promise<Page<AssignmentActivity>> {
    const scope = getTenantScope(caller);
    const tenantCondition = scope.contractorId ? 'contractor_id = :contractorId' : 'true';
    const builder = selectAttendance(this.dataSource)
      .addSelect(selectColumns('assignment', ['jobId', 'status']))
      .addSelect(selectColumns('job', ['title', 'lat', 'lng', 'geofenceM']))
      .where(
        `assignment.id = ANY (ARRAY(
          SELECT id FROM assignments WHERE ${tenantCondition} AND status IN ${toSqlList(WORKING_ASSIGNMENT_STATUSES)}
          UNION SELECT assignment_id FROM timecards WHERE ${tenantCondition} AND work_date = :date))`,
        { ...scope, date },
      )
      .andWhere('job.startDate <= :date');
    const page = await readPage<ActivityRow>(builder, pageInput, {
      direction: 'ASC',
      key: { 'assignment.id': 'uuid' },
    });

    const events = await this.dataSource.manager.find(ClockEvent, {
      where: {
        assignmentId: Any(page.items.map(({ id }) => id)),
        kind: In(['in', 'out']),
        isSuperseded: false,
        at: And(
          MoreThanOrEqual(toInstant(date, '00:00')),
          LessThan(toInstant(addCalendarDays(date, 1), '00:00')),
        ),
      },
      order: { at: 'ASC' },
    });
    const now = toSiteTimestamp(this.clock.now());
    return mapPage(page, (row) => ({
      id: row.id,
      traineeName: row.traineeName,
      job: toJobSite({ ...row, id: row.jobId }),
      attendance:
        now.startsWith(date) && WORKING_ASSIGNMENT_STATUSES.includes(row.status)
          ? getAttendance(row, now)
          : null,
      punches: events.filter((event) => event.assignmentId === row.id).map(toPunchView),
    }));
  }
}
