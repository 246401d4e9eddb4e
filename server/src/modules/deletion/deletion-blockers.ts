import {
  appPaths,
  type DeletionRequest,
  formatDay,
  formatInvoiceNumber,
  LIVE_JOB_STATUSES,
} from '@wirehand/core';
import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { Invoice } from '../invoices/invoice.entity.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { Job } from '../jobs/job.entity.ts';
import { BILLABLE_STATUSES, Timecard, UNDECIDED_STATUSES } from '../timecards/timecard.entity.ts';

const MAX_BLOCKERS_PER_KIND = 20;

/** Lists the open work that must be settled before a shop is erased. Unpaid debt is not among it. */
export async function listDeletionBlockers(
  manager: EntityManager,
  contractorId: string,
): Promise<DeletionRequest['blockers']> {
  const take = MAX_BLOCKERS_PER_KIND;
  const jobs = await manager.find(Job, {
    where: { contractorId, status: In(LIVE_JOB_STATUSES) },
    take,
  });
  const openDays = await manager.find(Assignment, {
    where: { contractorId, openDayDeadline: Not(IsNull()) },
    take,
  });
  const cards = await manager.find(Timecard, {
    where: { contractorId, status: In(UNDECIDED_STATUSES) },
    take,
  });
  const invoices = await manager.find(Invoice, { where: { contractorId, status: 'paying' }, take });
  return [
    ...jobs.map((job) => ({ label: `Cancel the job ${job.title}`, link: appPaths.job(job.id) })),
    ...openDays.map((assignment) => ({
      label: 'Wait for a trainee to clock out',
      link: appPaths.job(assignment.jobId),
    })),
    ...cards.map((card) => ({
      label: `Decide the timecard for ${formatDay(card.workDate)}`,
      link: appPaths.timecard(card.id),
    })),
    ...invoices.map((invoice) => ({
      label: `Wait for the payment of ${formatInvoiceNumber(invoice.number)}`,
      link: appPaths.invoice(invoice.id),
    })),
  ];
}

export function countUninvoicedCards(
  manager: EntityManager,
  contractorId: string,
): Promise<number> {
  return manager.countBy(Timecard, { contractorId, status: In(BILLABLE_STATUSES) });
}
