import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { JOB_FILTERS, TIMECARD_FILTERS } from '@wirehand/core';
import { useEffect } from 'react';
import { prefetchPages } from './hook-factories';
import { useHasAccess } from './session-context';

async function prefetchLists(
  queryClient: QueryClient,
  { canWork, isAdmin }: { canWork: boolean; isAdmin: boolean },
): Promise<void> {
  if (canWork) {
    for (const filter of TIMECARD_FILTERS)
      await prefetchPages(queryClient, 'listTimecards', { filter });
    for (const filter of JOB_FILTERS) await prefetchPages(queryClient, 'listJobs', { filter });
    await prefetchPages(queryClient, 'listInvoices', { filter: 'all' });
  }
  if (isAdmin) {
    await prefetchPages(queryClient, 'listContractors', { status: 'pending_review' });
    await prefetchPages(queryClient, 'listMatchingJobs', {});
    await prefetchPages(queryClient, 'listTrainees', {});
  }
  await prefetchPages(queryClient, 'listThreads', {});
  await prefetchPages(queryClient, 'listNotifications', { filter: 'all' });
}

/** Loads each list's first page, one at a time, so that it opens offline without having been visited. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const canWork = useHasAccess('activeMemberOrAdmin');
  const isAdmin = useHasAccess('admin');
  useEffect(() => {
    void prefetchLists(queryClient, { canWork, isAdmin });
  }, [queryClient, canWork, isAdmin]);
}
