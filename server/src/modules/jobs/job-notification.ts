import { appPaths } from '@wirehand/core';
import type { ShopNotification } from '../accounts/audience-notifier.ts';
import type { Job } from './job.entity.ts';

export function createJobNotification(
  job: Job,
  text: { title: string; body: string },
): ShopNotification {
  return { ...text, category: 'jobs', contractorId: job.contractorId, link: appPaths.job(job.id) };
}
