import {
  addCalendarDays,
  appPaths,
  type AttentionItem,
  formatDate,
  formatTraineeName,
  type JobSummary,
  toSiteDate,
} from '@wirehand/core';
import { subHours } from 'date-fns/subHours';
import { type EntityManager, LessThanOrEqual } from 'typeorm';
import { toSelection } from '../../../platform/database/query-helpers.ts';
import { Assignment } from '../../jobs/assignment.entity.ts';
import { selectJobSummaries } from '../../jobs/job-queries.ts';
import { Job, LIVE_JOB_STATUSES_SQL } from '../../jobs/job.entity.ts';
import { TraineeDocument } from '../../trainees/trainee-document.entity.ts';
import { Trainee, TRAINEE_NAME_SQL } from '../../trainees/trainee.entity.ts';
import { type AttentionSource, MAX_ITEMS_PER_SOURCE } from './attention-source.ts';

const OFFER_TIMEOUT_HOURS = 24;
const CERTIFICATE_WARNING_DAYS = 30;

async function listUnansweredOffers(manager: EntityManager, now: Date): Promise<AttentionItem[]> {
  const offers = await manager
    .createQueryBuilder(Assignment, 'assignment')
    .innerJoin(Job, 'job', 'job.id = assignment.jobId')
    .innerJoin(Trainee, 'trainee', 'trainee.id = assignment.traineeId')
    .select(toSelection({ jobId: 'job.id', jobTitle: 'job.title', traineeName: TRAINEE_NAME_SQL }))
    .where({ status: 'offered', offeredAt: LessThanOrEqual(subHours(now, OFFER_TIMEOUT_HOURS)) })
    .orderBy('assignment.offeredAt')
    .limit(MAX_ITEMS_PER_SOURCE)
    .getRawMany<{ jobId: string; jobTitle: string; traineeName: string }>();
  return offers.map(({ jobId, jobTitle, traineeName }) => ({
    topic: 'job',
    title: `No answer from ${traineeName}`,
    detail: `The offer for ${jobTitle} is over ${OFFER_TIMEOUT_HOURS} hours old.`,
    link: appPaths.jobMatching(jobId),
  }));
}

async function listJobsOfLockedShops(manager: EntityManager): Promise<AttentionItem[]> {
  const jobs = await selectJobSummaries(manager.dataSource)
    .where(`contractor.status <> 'approved' AND job.status IN ${LIVE_JOB_STATUSES_SQL}`)
    .orderBy('job.startDate')
    .limit(MAX_ITEMS_PER_SOURCE)
    .getRawMany<JobSummary>();
  return jobs.map((job) => ({
    topic: 'job',
    title: `Live job at a locked shop: ${job.title}`,
    detail: `${job.contractorName} can't manage it. Decide whether it goes on.`,
    link: appPaths.job(job.id),
  }));
}

async function listExpiringCertificates(
  manager: EntityManager,
  now: Date,
): Promise<AttentionItem[]> {
  const today = toSiteDate(now);
  const trainees = await manager.find(Trainee, {
    where: {
      eligibility: 'eligible',
      certificatesValidThrough: LessThanOrEqual(addCalendarDays(today, CERTIFICATE_WARNING_DAYS)),
    },
    order: { certificatesValidThrough: 'ASC' },
    take: MAX_ITEMS_PER_SOURCE,
  });
  return trainees.map((trainee) => {
    const expiry = trainee.certificatesValidThrough ?? today;
    return {
      topic: 'trainee',
      title: `${formatTraineeName(trainee)} needs a renewed certificate`,
      detail: `It ${expiry < today ? 'expired' : 'expires'} ${formatDate(expiry)}.`,
      link: appPaths.trainee(trainee.id),
    };
  });
}

async function listUnverifiedDocuments(manager: EntityManager): Promise<AttentionItem[]> {
  const documents = await manager
    .createQueryBuilder(TraineeDocument, 'document')
    .innerJoin(Trainee, 'trainee', 'trainee.id = document.traineeId')
    .select(
      toSelection({
        traineeId: 'trainee.id',
        traineeName: TRAINEE_NAME_SQL,
        title: 'document.title',
      }),
    )
    .where('NOT document.verified')
    .orderBy('document.createdAt')
    .limit(MAX_ITEMS_PER_SOURCE)
    .getRawMany<{ traineeId: string; traineeName: string; title: string }>();
  return documents.map(({ traineeId, traineeName, title }) => ({
    topic: 'trainee',
    title: `Verify a document from ${traineeName}`,
    detail: title,
    link: appPaths.trainee(traineeId),
  }));
}

export const STAFFING_SOURCES: AttentionSource[] = [
  listUnansweredOffers,
  listJobsOfLockedShops,
  listExpiringCertificates,
  listUnverifiedDocuments,
];
