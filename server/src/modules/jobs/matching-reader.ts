import { Injectable } from '@nestjs/common';
import {
  type Candidate,
  type Page,
  type ParsedInput,
  type RouteOutput,
  toSiteDate,
} from '@wirehand/core';
import { DataSource, Not } from 'typeorm';
import { mapPage, readPage } from '../../platform/database/pagination.ts';
import { selectColumns, toSelection } from '../../platform/database/query-helpers.ts';
import { Clock } from '../../ports/clock.ts';
import { filterByTraineeName } from '../trainees/trainee-reader.ts';
import { Trainee, TRAINEE_NAME_SQL } from '../trainees/trainee.entity.ts';
import { NEEDS_TRAINEES_SQL, selectJobSummaries } from './job-queries.ts';
import { postedJobRecords } from './job.entity.ts';
import { loadAvailabilityAssessor, OFFERABLE_TRAINEE } from './trainee-commitments.ts';
import { TraineePreference } from './trainee-preference.entity.ts';

type CandidateRow = Pick<Trainee, 'id' | 'certificatesValidThrough' | 'hourlyPayRateCents'> &
  Pick<Candidate, 'name' | 'isRequested' | 'pastJobCount'>;

const PREFERENCE_RANK_SQL = `CASE preference.kind WHEN 'requested' THEN 0 WHEN 'blocked' THEN 2 ELSE 1 END`;

const OFFER_COUNT_SQL = `(SELECT count(*) FROM assignments WHERE job_id = job.id AND status = 'offered')`;

const PAST_JOB_COUNT_SQL = `(SELECT count(*) FROM assignments
  WHERE trainee_id = trainee.id AND contractor_id = :contractorId AND last_work_date IS NOT NULL)`;

@Injectable()
export class MatchingReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  listMatchingJobs(
    pageInput: ParsedInput<'listMatchingJobs'>,
  ): Promise<RouteOutput<'listMatchingJobs'>> {
    const builder = selectJobSummaries(this.dataSource)
      .addSelect(OFFER_COUNT_SQL, 'offerCount')
      .where(NEEDS_TRAINEES_SQL, { today: toSiteDate(this.clock.now()) });
    return readPage(builder, pageInput, {
      direction: 'ASC',
      key: { 'job.startDate': 'date', 'job.id': 'uuid' },
    });
  }

  async listCandidates({
    jobId,
    search,
    ...pageInput
  }: ParsedInput<'listCandidates'>): Promise<Page<Candidate>> {
    const { manager } = this.dataSource;
    const job = await postedJobRecords.find(manager, { id: jobId, status: Not('draft') });
    const builder = manager
      .createQueryBuilder(Trainee, 'trainee')
      .leftJoin(
        TraineePreference,
        'preference',
        'preference.traineeId = trainee.id AND preference.contractorId = :contractorId',
        { contractorId: job.contractorId },
      )
      .select(selectColumns('trainee', ['id', 'certificatesValidThrough', 'hourlyPayRateCents']))
      .addSelect(
        toSelection({
          name: TRAINEE_NAME_SQL,
          isRequested: `preference.kind IS NOT DISTINCT FROM 'requested'`,
          pastJobCount: PAST_JOB_COUNT_SQL,
        }),
      )
      .where(OFFERABLE_TRAINEE);
    filterByTraineeName(builder, search);
    const page = await readPage<CandidateRow>(builder, pageInput, {
      direction: 'ASC',
      key: { [PREFERENCE_RANK_SQL]: 'integer', 'trainee.firstName': 'text', 'trainee.id': 'uuid' },
    });

    const assessTrainee = await loadAvailabilityAssessor(
      manager,
      job,
      page.items.map(({ id }) => id),
      toSiteDate(this.clock.now()),
    );
    return mapPage(page, ({ id, certificatesValidThrough, ...row }) => ({
      ...row,
      id,
      ...assessTrainee({ id, certificatesValidThrough }),
    }));
  }
}
