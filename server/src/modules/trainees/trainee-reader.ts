import { Injectable } from '@nestjs/common';
import {
  DOCUMENT_KINDS,
  formatTraineeName,
  type Page,
  type ParsedInput,
  toSiteDate,
  type TraineeDetail,
  type TraineeSummary,
} from '@wirehand/core';
import { DataSource, MoreThanOrEqual, type SelectQueryBuilder } from 'typeorm';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { mapPage, readPage } from '../../platform/database/pagination.ts';
import { selectColumns, toContainsPattern } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { TimeOff } from './time-off.entity.ts';
import { TraineeDocumentsService } from './trainee-documents.service.ts';
import { Trainee, TRAINEE_NAME_SQL, traineeRecords } from './trainee.entity.ts';

const SUMMARY_COLUMNS = [
  'id',
  'firstName',
  'lastInitial',
  'eligibility',
  'safetyCourseDoneAt',
  'hourlyPayRateCents',
  'certificatesValidThrough',
] as const;
type SummaryRow = Pick<Trainee, (typeof SUMMARY_COLUMNS)[number]>;

export function toTraineeSummary(trainee: SummaryRow): TraineeSummary {
  return {
    id: trainee.id,
    name: formatTraineeName(trainee),
    eligibility: trainee.eligibility,
    safetyCourseDoneOn: trainee.safetyCourseDoneAt && toSiteDate(trainee.safetyCourseDoneAt),
    hourlyPayRateCents: trainee.hourlyPayRateCents,
    certificatesValidThrough: trainee.certificatesValidThrough,
  };
}

/** Adds a name search to a query whose main alias is `trainee`. */
export function filterByTraineeName(
  builder: SelectQueryBuilder<Trainee>,
  search: string | undefined,
): void {
  if (search)
    builder.andWhere(`${TRAINEE_NAME_SQL} ILIKE :pattern`, { pattern: toContainsPattern(search) });
}

@Injectable()
export class TraineeReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly documents: TraineeDocumentsService,
  ) {}

  async listTrainees({
    search,
    eligibility,
    ...pageInput
  }: ParsedInput<'listTrainees'>): Promise<Page<TraineeSummary>> {
    const builder = this.dataSource
      .createQueryBuilder(Trainee, 'trainee')
      .select(selectColumns('trainee', SUMMARY_COLUMNS));
    if (eligibility) builder.andWhere({ eligibility });
    filterByTraineeName(builder, search);
    const page = await readPage<SummaryRow>(builder, pageInput, {
      direction: 'ASC',
      key: { 'trainee.firstName': 'text', 'trainee.id': 'uuid' },
    });
    return mapPage(page, toTraineeSummary);
  }

  async getTrainee(traineeId: string): Promise<TraineeDetail> {
    const { manager } = this.dataSource;
    const trainee = await traineeRecords.find(manager, { id: traineeId });
    const timeOff = await manager.find(TimeOff, {
      where: { traineeId, endDate: MoreThanOrEqual(toSiteDate(this.clock.now())) },
      order: { startDate: 'ASC' },
    });
    return {
      ...toTraineeSummary(trainee),
      firstName: trainee.firstName,
      lastInitial: trainee.lastInitial,
      phone: trainee.phone,
      hasToken: trainee.tokenHash !== null,
      documents: await this.documents.listDocuments(traineeId, DOCUMENT_KINDS),
      timeOff: timeOff.map(({ id, startDate, endDate }) => ({ id, startDate, endDate })),
      history: await this.audit.listHistory(manager, traineeId),
    };
  }
}
